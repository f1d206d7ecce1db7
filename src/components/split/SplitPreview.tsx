import { useDebtText } from './useDebtText';
import { listMonthsFrom, shiftMonth } from '../../budget/calendar';
import type { MonthSplit } from '../../budget/split';
import { useFormat } from '../../hooks/store';
import type { Month } from '../../types/calendar';
import { FigureTable } from '../common/FigureTable';

const PREVIEW_MONTH_COUNT = 12;

interface Props {
  current: MonthSplit;
  getSplit(month: Month): MonthSplit;
}

/** The shares and settlements of the twelve months after `current`. */
export function SplitPreview({ current, getSplit }: Props) {
  const format = useFormat();
  const getDebtText = useDebtText();
  const rows = listMonthsFrom(shiftMonth(current.month, 1), PREVIEW_MONTH_COUNT).map((month) => {
    const { shares, balanceCents } = getSplit(month);
    const debtText = getDebtText(balanceCents);
    return {
      title: format.shortMonth(month),
      note: balanceCents ? `${debtText}: ${format.money(Math.abs(balanceCents))}` : debtText,
      cells: [format.money(shares[0].shareCents), format.money(shares[1].shareCents)] as const,
    };
  });
  return (
    <FigureTable
      headings={[current.shares[0].person.name, current.shares[1].person.name]}
      rows={rows}
      rowID="preview-row"
    />
  );
}
