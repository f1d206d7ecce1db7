import { View } from 'react-native';

import { EntryFacts } from './EntryFacts';
import { PaymentLinkRow } from './PaymentLinkRow';
import { ShareForm } from './ShareForm';
import { type Entry, listEntryPayments } from '../../budget/entries';
import { sumPayments } from '../../budget/paymentTotals';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { Column, Panel } from '../common/layout';
import { getRowPosition } from '../common/ListRow';
import { Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

/** The entry of a spread item with a day or week unit, and the payments behind its average. */
export function AverageEntry({ entry }: { entry: Entry }) {
  const { month, payment, plannedCents } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const payments = listEntryPayments(entry);
  const count = payments.filter(({ isSkipped }) => !isSkipped).length;

  const header = (
    <>
      <EntryFacts payment={payment} month={month} />
      <Panel accessible testID="entry-average">
        <Text variant="label">{t('entries.average', { amount: format.money(plannedCents) })}</Text>
        <Note>{t('entries.averageNote')}</Note>
      </Panel>
      <Column $gap="sm">
        <SectionTitle
          title={t('entries.paymentCount', { count })}
          note={format.money(sumPayments(payments))}
        />
        <View>
          {payments.map((row, index) => (
            <PaymentLinkRow
              key={row.key}
              payment={row}
              title={format.weekdayAndDay(row.dueDate, month)}
              position={getRowPosition(index, payments.length)}
            />
          ))}
        </View>
      </Column>
    </>
  );
  return <ShareForm entry={entry} title={format.month(month)} renderHeader={() => header} />;
}
