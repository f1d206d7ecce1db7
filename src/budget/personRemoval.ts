import { getFirstDay, getMonth, shiftDay } from './calendar';
import { pickLater } from './collections';
import { endItem } from './edits/lifecycle';
import { getChangeAt } from './history';
import { listPayments } from './payments';
import { LAST_DAY } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** More than the payments of one month, in the middle of which a payer can change. */
const SEARCH_LIMIT = 32;

/**
 * Returns the items whose last payer is `personId` and that have a payment of theirs after `today`,
 * each ended on the day before that payment. No earlier payment changes.
 */
export function endItemsOfPerson(items: readonly RecurringItem[], personId: string, today: Day) {
  return items.flatMap((item) => {
    const lastChange = getChangeAt(item.payers, LAST_DAY);
    if (lastChange.value !== personId) return [];
    const from = pickLater(shiftDay(today, 1), getFirstDay(getMonth(lastChange.from)));
    const next = listPayments(item, { from, limit: SEARCH_LIMIT }).find(
      ({ key }) => key >= lastChange.from,
    );
    if (!next) return [];
    return [endItem(item, { date: shiftDay(next.scheduledDate, -1), isRefunded: false })];
  });
}
