import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

import { incomeShares, type MonthTotals } from '../../budget/month';
import { sameName } from '../../budget/names';
import { size } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import { selectLegend } from '../../store/selectors/months';
import { Donut } from '../charts/Donut';
import { Card } from '../common/Card';
import { Disc } from '../common/Icon';
import { Between } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The donut of a month's fixed costs, and its legend. */
export function SpendingCard({ totals }: { totals: MonthTotals }) {
  const { month } = totals;
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { top, other } = useRootSelector((state) => selectLegend(state, month));
  const categories = useRootSelector(selectCategories);

  const slices = top.map(({ category: { id, name, color }, cents }) => ({
    key: id,
    name,
    color,
    value: cents,
    categoryIds: [id],
  }));
  if (other) {
    const isNameTaken = categories.some(({ name }) => sameName(name, t('home.other')));
    const name = t(isNameTaken ? 'home.remaining' : 'home.other');
    slices.push({
      key: '',
      name,
      color: colors.outline,
      value: other.cents,
      categoryIds: other.categoryIds,
    });
  }
  const share = percent(incomeShares(totals)?.fixed);

  return (
    <Card>
      <Donut slices={slices} label={t('home.donutSpoken', { share })}>
        <Text
          variant={share.length > 6 ? 'label' : 'figure'}
          maxFontSizeMultiplier={1.2}
          testID="donut-share"
        >
          {share}
        </Text>
        <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.2}>
          {t('home.fixedCosts')}
        </Text>
      </Donut>
      {slices.map(({ name, color, value, categoryIds }, place) => (
        <LegendRow
          key={place}
          testID="legend-row"
          onPress={() => navigation.navigate('CategoryEntries', { month, categoryIds })}
        >
          <Disc color={color} size={16} />
          <Words>
            <Name numberOfLines={2}>{name}</Name>
            <Text variant="strong">{money(value)}</Text>
          </Words>
        </LegendRow>
      ))}
    </Card>
  );
}

const LegendRow = styled(Touchable)`
  min-height: ${size.target}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Words = styled(Between)`
  flex: 1;
`;

const Name = styled(Text)`
  flex: 1 1 96px;
`;
