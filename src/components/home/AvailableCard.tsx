import { calculateIncomeShares, type MonthTotals } from '../../budget/month';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { getBalanceTone, FigureCard } from '../common/FigureCard';
import { Wrap } from '../common/layout';
import { Tile } from '../common/Tile';

export function AvailableCard({ totals }: { totals: MonthTotals }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const amount = money(totals.availableCents);
  const shares = calculateIncomeShares(totals);
  const note = shares
    ? t('home.ofIncome', { share: percent(shares.available) })
    : t('home.withoutIncome');

  return (
    <>
      <FigureCard
        label={t('common.available')}
        value={amount}
        tone={getBalanceTone(totals.availableCents)}
        note={note}
        spoken={t('home.availableSpoken', { amount, note })}
        testID="available-amount"
      />
      <Wrap $rowGap="sm">
        <Tile
          label={t('common.kinds.income')}
          value={money(totals.incomeCents)}
          tone="income"
          testID="income-total"
        />
        <Tile
          label={t('common.kinds.expense')}
          value={money(totals.expenseCents)}
          tone="expense"
          testID="expense-total"
        />
      </Wrap>
    </>
  );
}
