import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useReserveLabel } from './useReserveLabel';
import { shiftMonth } from '../../budget/calendar';
import { sumBy } from '../../budget/collections';
import { sumPayments } from '../../budget/paymentTotals';
import type { Tone } from '../../constants/themes';
import { radius, space } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RootState } from '../../store/rootReducer';
import {
  selectDueBills,
  selectMonth,
  selectMonthChanges,
  selectReserves,
} from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { createThemedStyles } from '../common/createThemedStyles';
import { getBalanceTone } from '../common/FigureCard';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  month: Month;
}

/**
 * Really due, the reserve and the changes, each only if it has something to show. After a month
 * switch, they keep their previous values and size until the rest of Home has been painted.
 */
export function InsightTiles({ month }: Props) {
  return <TileRow month={useDeferredValue(month)} />;
}

/** The amount of a tile that has nothing to show is `undefined`. */
function selectTileAmounts(state: RootState, month: Month) {
  const dueCents = sumPayments(selectDueBills(state, month));
  const showsDue = dueCents > 0 && dueCents !== selectMonth(state, month).expenseCents;
  const reserves = selectReserves(state, month);
  const changes = selectMonthChanges(state, month);
  return {
    dueCents: showsDue ? dueCents : undefined,
    reserveCents: reserves.length > 0 ? sumBy(reserves, ({ cents }) => cents) : undefined,
    effectCents: changes.length > 0 ? sumBy(changes, (change) => change.effectCents) : undefined,
  };
}

const TileRow = memo(function TileRow({ month }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const reserveLabel = useReserveLabel(month);
  const { dueCents, reserveCents, effectCents } = useRootSelector(
    (state) => selectTileAmounts(state, month),
    shallowEqual,
  );
  if ((dueCents ?? reserveCents ?? effectCents) === undefined) return null;

  return (
    <View style={styles.row}>
      {dueCents !== undefined && (
        <InsightTile
          label={t('insights.due.title')}
          value={format.money(dueCents)}
          testID="really-due"
          onPress={() => navigation.navigate('Insight', { month, topic: 'due' })}
        />
      )}
      {reserveCents !== undefined && (
        <InsightTile
          label={reserveLabel}
          value={format.money(reserveCents)}
          testID="set-aside"
          onPress={() => navigation.navigate('Insight', { month, topic: 'reserve' })}
        />
      )}
      {effectCents !== undefined && (
        <InsightTile
          label={t('insights.changes.since', {
            month: format.shortMonthName(shiftMonth(month, -1)),
          })}
          value={format.signedMoney(effectCents)}
          tone={getBalanceTone(effectCents)}
          testID="month-changes"
          onPress={() => navigation.navigate('Insight', { month, topic: 'changes' })}
        />
      )}
    </View>
  );
});

interface TileProps {
  label: string;
  value: string;
  tone?: Tone;
  testID: string;
  onPress(): void;
}

function InsightTile({ label, value, tone, ...touchableProps }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="label" tone={tone}>
          {value}
        </Text>
        <Icon name="chevron-forward" size={14} tone="secondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
