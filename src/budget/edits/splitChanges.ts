import { MONTH_REACH } from '../../constants/limits';
import type { Month } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { listMonths, getMonth, shiftMonth } from '../calendar';
import { pickLater } from '../collections';
import { getSecondKey } from '../occurrences';
import { getTerms } from '../terms';

/**
 * The first and last month in which an edit changes the payer or "shared". That moves Fair Split,
 * but no total. `to` is absent if the change lasts as far as the app shows.
 */
export function findSplitChange(before: RecurringItem, after: RecurringItem, thisMonth: Month) {
  if (before.payers === after.payers && before.shared === after.shared) return undefined;

  function isChanged(key: string) {
    const [previous, next] = [getTerms(before, key), getTerms(after, key)];
    return previous.personId !== next.personId || previous.isShared !== next.isShared;
  }

  const firstMonth = pickLater(getMonth(after.startDate), shiftMonth(thisMonth, -MONTH_REACH));
  const months = listMonths(firstMonth, shiftMonth(thisMonth, MONTH_REACH + 1));
  const changed = months.filter((month) => isChanged(month) || isChanged(getSecondKey(month)));
  const [from, to] = [changed[0], changed.at(-1)];
  return from ? { from, to: to === months.at(-1) ? undefined : to } : undefined;
}
