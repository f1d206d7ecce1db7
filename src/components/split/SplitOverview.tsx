import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettlementRow, TransferRow, useParties } from './SettlementRow';
import { SplitModeFields } from './SplitModeFields';
import { monthsFrom, shiftMonth } from '../../budget/calendar';
import type { MonthSplit } from '../../budget/split';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { selectBookedSettlements } from '../../store/selectors/split';
import type { Month } from '../../types/calendar';
import { CardRow, MenuRow } from '../common/CardRow';
import { FigureTable } from '../common/FigureTable';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { List } from '../common/scrolling';
import { Segmented } from '../common/Segmented';

const VIEWS = ['now', 'preview', 'history'] as const;
const MONTHS_PREVIEWED = 12;

interface Props {
  split(month: Month): MonthSplit;
}

export function SplitOverview({ split }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const history = useRootSelector(selectBookedSettlements);
  const current = split(useThisMonth());
  const [view, setView] = useState<(typeof VIEWS)[number]>('now');

  const header = (
    <Column $gap="sm">
      <SplitModeFields />
      <MenuRow
        icon="link"
        title={t('split.shared')}
        detail={t('split.sharedThisMonth', { amount: money(current.sharedCents) })}
        testID="shared-items"
        onPress={() => navigation.navigate('SharedItems')}
      />
      <Segmented
        label={t('split.title')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`split.views.${value}`),
          testID: `split-${value}`,
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'now' && <Shares {...current} />}
      {view === 'preview' && <Preview current={current} split={split} />}
      {view === 'history' && history.length === 0 && <Note>{t('split.noHistory')}</Note>}
    </Column>
  );

  return (
    <List
      data={view === 'history' ? history : []}
      keyExtractor={({ settlement }) => settlement.id}
      renderItem={({ item }) => <SettlementRow {...item} />}
      ListHeaderComponent={header}
    />
  );
}

function Shares({ month, parts, transfer }: MonthSplit) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  return (
    <>
      {parts.map((part) => (
        <CardRow
          key={part.person.id}
          icon="person"
          color={part.person.color}
          title={part.person.name}
          detail={t('split.pays', { amount: money(part.paidCents) })}
          value={money(part.shareCents)}
          valueDetail={t('split.share', { percent: percent(part.percent) })}
          testID="share-row"
        />
      ))}
      {transfer ? (
        <TransferRow month={month} transfer={transfer} valueDetail={t('common.forecast')} />
      ) : (
        <Note>{t('split.even')}</Note>
      )}
    </>
  );
}

function Preview({ current, split }: Props & { current: MonthSplit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const partiesOf = useParties();
  const rows = monthsFrom(shiftMonth(current.month, 1), MONTHS_PREVIEWED)
    .map(split)
    .map(({ month, parts: [first, second], transfer }) => ({
      title: format.shortMonth(month),
      note: transfer
        ? `${t('split.owes', partiesOf(transfer))}: ${format.money(transfer.amountCents)}`
        : t('split.even'),
      cells: [format.money(first.shareCents), format.money(second.shareCents)] as const,
    }));
  return (
    <FigureTable
      headings={[current.parts[0].person.name, current.parts[1].person.name]}
      rows={rows}
      rowID="preview-row"
    />
  );
}
