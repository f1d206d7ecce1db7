import type { ItemSummary } from './itemList';
import { calculateMedian } from './money';

/** The amount from which a new expense gets a reminder: 1.5 times the median expense. */
export function calculateReminderThreshold(summaries: readonly ItemSummary[]): number {
  const amounts = summaries
    .filter(({ item, status }) => item.kind === 'expense' && status !== 'ended')
    .map(({ terms }) => terms.amountCents);
  return (calculateMedian(amounts) ?? Infinity) * 1.5;
}
