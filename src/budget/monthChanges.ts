import { groupBy } from './collections';
import { sumEntries } from './entries';
import type { BookedMonth } from './month';
import { isRoundingDifference } from './remainders';
import type { RecurringItem } from '../types/item';

interface MonthChange {
  item: RecurringItem;
  beforeCents: number;
  afterCents: number;
  /** The effect on the available amount: negative for less income and for a higher cost. */
  effectCents: number;
}

const groupByItem = ({ income, expenses }: BookedMonth) =>
  groupBy([...income, ...expenses], ({ item }) => item.id);

/** Lists the items whose amounts differ other than by rounding, largest effect first. */
export function listMonthChanges(
  before: BookedMonth,
  after: BookedMonth,
  roundingUnit: number,
): MonthChange[] {
  const beforeByItem = groupByItem(before);
  const afterByItem = groupByItem(after);
  const changes: MonthChange[] = [];
  for (const [itemId, [{ item }]] of new Map([...beforeByItem, ...afterByItem])) {
    const beforeEntries = beforeByItem.get(itemId) ?? [];
    const afterEntries = afterByItem.get(itemId) ?? [];
    const beforeCents = sumEntries(beforeEntries);
    const afterCents = sumEntries(afterEntries);
    if (beforeCents === afterCents) continue;
    if (isRoundingDifference(beforeEntries[0], afterEntries[0], roundingUnit)) continue;
    const effectCents =
      item.kind === 'income' ? afterCents - beforeCents : beforeCents - afterCents;
    changes.push({ item, beforeCents, afterCents, effectCents });
  }
  return changes.sort((a, b) => Math.abs(b.effectCents) - Math.abs(a.effectCents));
}
