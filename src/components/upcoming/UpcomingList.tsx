import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DeadlineRow } from './DeadlineRow';
import { CurrentPeriodHeading, PeriodHeading } from './PeriodHeading';
import type { PayPeriod } from '../../budget/payPeriods';
import type { UpcomingEvent, UpcomingSection } from '../../budget/upcoming';
import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectUpcomingSections } from '../../store/selectors/upcoming';
import { LinkButton } from '../common/Button';
import { getRowPosition, ListRow, type RowPosition } from '../common/ListRow';
import { SlotList } from '../common/SlotList';
import { Text } from '../common/Text';
import { PaymentListRow } from '../entries/PaymentListRow';

/** Somewhat more than the tallest phone shows. */
const PAGE_ROW_COUNT = 20;

interface Props {
  /** The index of the first pay period to list. */
  firstIndex: number;
  onShowFromToday(): void;
}

type Row =
  | { type: 'currentHeading' | 'heading'; period: PayPeriod }
  | { type: 'empty' }
  | (UpcomingEvent & { position: RowPosition });

function listRows({ period, events }: UpcomingSection): Row[] {
  const heading: Row = { type: period.index === 0 ? 'currentHeading' : 'heading', period };
  if (events.length === 0) return [heading, { type: 'empty' }];
  return [
    heading,
    ...events.map((event, index) => ({ ...event, position: getRowPosition(index, events.length) })),
  ];
}

function renderRow(row: Row) {
  switch (row.type) {
    case 'currentHeading':
      return <CurrentPeriodHeading period={row.period} />;
    case 'heading':
      return <PeriodHeading period={row.period} />;
    case 'empty':
      return <EmptyPeriodRow />;
    case 'payment':
      return <PaymentListRow payment={row.payment} position={row.position} testID="upcoming-row" />;
    case 'deadline':
      return <DeadlineRow deadline={row.deadline} position={row.position} />;
  }
}

/** Payments by pay period. Later periods are computed as the user scrolls towards them. */
export function UpcomingList({ firstIndex, onShowFromToday }: Props) {
  const { t } = useTranslation();
  const [minRowCount, setMinRowCount] = useState(PAGE_ROW_COUNT);
  const { sections, isComplete } = useRootSelector((state) =>
    selectUpcomingSections(state, firstIndex, minRowCount),
  );
  const rows = sections.flatMap(listRows);
  const showNextPage = useCallback(
    () => setMinRowCount(rows.length + PAGE_ROW_COUNT),
    [rows.length],
  );

  return (
    <SlotList
      rows={rows}
      renderRow={renderRow}
      initialNumToRender={14}
      header={
        firstIndex > 0 ? (
          <LinkButton
            icon="arrow-up"
            label={t('upcoming.showFromToday')}
            onPress={onShowFromToday}
          />
        ) : undefined
      }
      footer={isComplete && <EndNote />}
      onEndReachedThreshold={1}
      onEndReached={showNextPage}
    />
  );
}

function EmptyPeriodRow() {
  const { t } = useTranslation();
  return <ListRow title={t('upcoming.nothingDue')} isMuted />;
}

function EndNote() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="secondary" align="center" style={styles.end} testID="upcoming-end">
      {t('upcoming.end')}
    </Text>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: space.md },
});
