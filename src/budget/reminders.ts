import type { ItemSummary } from './itemList';
import { median } from './money';

/** The amount from which a new expense gets a reminder: 1.5 times the median expense. */
export function calculateReminderThreshold(summaries: readonly ItemSummary[]): number {
  const amounts = summaries
    .filter(({ item, status }) => item.kind === 'expense' && status !== 'ended')
    .map(({ terms }) => terms.amountCents);
  return (median(amounts) ?? Infinity) * 1.5;
}
