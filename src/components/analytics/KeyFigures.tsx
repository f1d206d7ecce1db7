import { calculateKeyFigures } from '../../budget/analytics';
import type { MonthTotals } from '../../budget/month';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { Wrap } from '../common/layout';
import { Tile } from '../common/Tile';

export function KeyFigures({ months }: { months: readonly MonthTotals[] }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { incomeCents, expenseCents, availableCents, fixedShare } = calculateKeyFigures(months);
  return (
    <Wrap $rowGap="sm">
      <Tile
        label={t('common.kinds.income')}
        value={money(incomeCents)}
        tone="income"
        testID="average-income"
      />
      <Tile
        label={t('common.kinds.expense')}
        value={money(expenseCents)}
        tone="expense"
        testID="average-expenses"
      />
      <Tile
        label={t('common.available')}
        value={money(availableCents)}
        tone={availableCents < 0 ? 'expense' : 'primary'}
        testID="average-available"
      />
      <Tile
        label={t('analytics.ratio')}
        value={percent(fixedShare)}
        tone="primary"
        testID="average-ratio"
      />
    </Wrap>
  );
}
