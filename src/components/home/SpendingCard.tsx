import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { LEGEND_LABEL_WIDTH, LegendRow } from './LegendRow';
import { useOtherLabel } from './useOtherLabel';
import { isSameLegend } from '../../budget/legend';
import { calculateIncomeShares, type MonthTotals } from '../../budget/month';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectLegend } from '../../store/selectors/months';
import { Donut, DONUT_SIZE } from '../charts/Donut';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { estimateLongestWordWidth } from '../common/textFit';
import { useWindow } from '../common/WindowProvider';

const PADDING = 12;
/** The screen's margins, the card's borders and padding, and the donut with its gap. */
const WIDTH_BESIDE_LEGEND = 2 * (space.md + 1 + PADDING) + DONUT_SIZE + PADDING;
/** The longest percentage that fits the donut's centre in large type, such as "150 %". */
const MAX_LARGE_SHARE_LENGTH = 5;

/** The donut of a month's fixed costs. Its legend is beside it if it fits, and otherwise below. */
export function SpendingCard({ totals }: { totals: MonthTotals }) {
  const { month } = totals;
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { colors } = useTheme();
  const { width, fontScale } = useWindow();
  const navigation = useNavigation();
  const otherLabel = useOtherLabel();
  const { top, other } = useRootSelector((state) => selectLegend(state, month), isSameLegend);

  const slices = top.map(({ category: { id, name, color }, cents }) => ({
    name,
    color,
    value: cents,
    categoryIds: [id],
    isOther: false,
  }));
  if (other) {
    const { cents, categoryIds } = other;
    slices.push({
      name: otherLabel,
      color: colors.outline,
      value: cents,
      categoryIds,
      isOther: true,
    });
  }

  const shares = calculateIncomeShares(totals);
  const share = percent(shares?.fixed);
  const label = shares ? t('home.donutSpoken', { share }) : t('home.donutSpokenWithoutIncome');
  const amountWidth = estimateLongestWordWidth(money(totals.expenseCents), 'label');
  const isStacked = (LEGEND_LABEL_WIDTH + amountWidth) * fontScale > width - WIDTH_BESIDE_LEGEND;

  return (
    <Card flush style={isStacked ? styles.stacked : styles.sideBySide}>
      <Donut slices={slices} label={label}>
        <Text
          variant={share.length > MAX_LARGE_SHARE_LENGTH ? 'tag' : 'title'}
          numberOfLines={1}
          allowFontScaling={false}
          testID="donut-share"
        >
          {share}
        </Text>
        <Text variant="small" tone="secondary" allowFontScaling={false} style={styles.donutCaption}>
          {t('home.fixedCosts')}
        </Text>
      </Donut>
      <View style={!isStacked && styles.legendBesideDonut}>
        {slices.map(({ name, color, value, categoryIds, isOther }, index) => (
          <LegendRow
            key={index}
            name={name}
            color={color}
            amount={money(value)}
            onPress={() => navigation.navigate('CategoryEntries', { month, categoryIds, isOther })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { padding: PADDING, paddingBottom: space.xs, gap: space.xs },
  sideBySide: {
    minHeight: DONUT_SIZE + 2 * PADDING,
    paddingVertical: space.xs,
    paddingHorizontal: PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
  },
  legendBesideDonut: { flex: 1 },
  donutCaption: { marginTop: -space.xs, marginBottom: 2 },
});
