import { getLaterMonth, monthOf } from './calendar';
import { isMonthly } from './interval';
import type { Month } from '../types/calendar';
import type { RecurringItem, Terms } from '../types/item';

/** The terms by which a month books. */
export function termsIn(item: RecurringItem, month: Month): Terms {
  for (let at = item.changes.length - 1; at >= 0; at -= 1) {
    const change = item.changes[at];
    if (change && change.from <= month) return change;
  }
  return item;
}

/** The terms alone, without the other fields of the item or change that holds them. */
export function pickTerms(source: Terms): Terms {
  const { amountCents, startDate, spreadFrom, intervalUnit, intervalCount, personId, shared } =
    source;
  return { amountCents, startDate, spreadFrom, intervalUnit, intervalCount, personId, shared };
}

/** A monthly item has nothing to spread, whatever its mode says. */
export function isSpread(item: RecurringItem, terms: Terms): boolean {
  return item.yearlyMode === 'spread' && !isMonthly(terms);
}

/** The first month that these terms would book if they had always been in force. */
export function firstMonthUnder(item: RecurringItem, terms: Terms): Month {
  const dueMonth = monthOf(terms.startDate);
  const { spreadFrom = dueMonth } = terms;
  return isSpread(item, terms) && spreadFrom < dueMonth ? spreadFrom : dueMonth;
}

/** The month in which an item begins. */
export function firstMonthOf(item: RecurringItem): Month {
  let first = firstMonthUnder(item, item);
  for (const change of item.changes) {
    if (first < change.from) break;
    first = getLaterMonth(firstMonthUnder(item, change), change.from);
  }
  return first;
}

export function endsBeforeMonth({ endDate }: RecurringItem, month: Month): boolean {
  return endDate !== undefined && monthOf(endDate) < month;
}
