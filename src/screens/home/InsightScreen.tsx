import { useTranslation } from 'react-i18next';

import { sumBy } from '../../budget/collections';
import { Column } from '../../components/common/layout';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { NoEntries } from '../../components/entries/NoEntries';
import { ItemCardRow } from '../../components/items/ItemCardRow';
import { useFormat, useRootSelector } from '../../hooks/store';
import { selectChanges, selectDuePayments, selectReserves } from '../../store/selectors/months';
import type { RecurringItem } from '../../types/item';
import type { ScreenProps } from '../../types/routes';

interface Line {
  item: RecurringItem;
  detail: string;
  cents: number;
  valueDetail?: string;
}

/** The items behind one of the lines that explain Available. */
export function InsightScreen({ route, navigation }: ScreenProps<'Insight'>) {
  const { month, topic } = route.params;
  const { t } = useTranslation();
  const { money, signedMoney, shortDay, month: monthName } = useFormat();
  const payments = useRootSelector((state) => selectDuePayments(state, month));
  const reserves = useRootSelector((state) => selectReserves(state, month));
  const changes = useRootSelector((state) => selectChanges(state, month));

  const linesOf: Record<typeof topic, () => Line[]> = {
    due: () =>
      payments.map(({ item, dueDate, amountCents }) => ({
        item,
        detail: shortDay(dueDate, month),
        cents: amountCents,
      })),
    setAside: () =>
      reserves.map(({ bill, cents }) => ({
        item: bill.item,
        detail: t('entries.due', { day: shortDay(bill.dueDate, month) }),
        cents,
        valueDetail: t('entries.shareOf', { amount: money(bill.amountCents) }),
      })),
    changes: () =>
      changes.map(({ item, beforeCents, afterCents, cents }) => ({
        item,
        detail: t('insights.changes.fromTo', {
          before: money(beforeCents),
          after: money(afterCents),
        }),
        cents,
      })),
  };
  const lines = linesOf[topic]();
  const isSum = topic !== 'changes';

  return (
    <StackedScreen title={t(`insights.${topic}.title`)}>
      <List
        data={lines}
        ListHeaderComponent={
          <Column $gap="sm">
            <Note>{t(`insights.${topic}.explanation`)}</Note>
            <SectionTitle
              title={monthName(month)}
              note={isSum ? money(sumBy(lines, ({ cents }) => cents)) : undefined}
            />
          </Column>
        }
        ListEmptyComponent={NoEntries}
        renderItem={({ item: { cents, ...line } }) => (
          <ItemCardRow
            {...line}
            value={isSum ? money(cents) : signedMoney(cents)}
            valueTone="text"
            testID="insight-row"
            onPress={() => navigation.navigate('ItemEditor', { itemId: line.item.id })}
          />
        )}
      />
    </StackedScreen>
  );
}
