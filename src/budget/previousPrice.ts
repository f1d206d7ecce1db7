import { getCalendarMonth, getMonthIndex } from './calendar';
import { findIndexAt } from './history';
import { generatePayments, type Payment } from './payments';
import { getFirstOccurrence } from './terms';

/** Returns the earlier price in cents if `payment` is the first one at a new price. */
export function findPreviousPrice({ item, key }: Payment): number | undefined {
  const changeIndex = findIndexAt(item.amounts, key);
  const change = item.amounts[changeIndex];
  const previous = item.amounts[changeIndex - 1];
  if (!change || !previous || change.from <= getFirstOccurrence(item).key) return undefined;

  const isEarlierAtNewPrice = (other: Payment) =>
    other.key >= change.from && other.key < key && !other.isSkipped;
  for (let index = getMonthIndex(change.from); index <= getMonthIndex(key); index += 1) {
    if (generatePayments(item, getCalendarMonth(index)).some(isEarlierAtNewPrice)) return undefined;
  }
  return previous.value;
}
