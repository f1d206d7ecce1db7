// Named operations on the amount, payer and shared histories. Each touches one history.
import { FIRST_MONTH } from '../../constants/limits';
import type { Month } from '../../types/calendar';
import type { PaymentKey, RecurringItem } from '../../types/item';
import { getMonth } from '../calendar';
import { createHistory, getChangeAt, removeChange, setValue } from '../history';
import { getFirstOccurrence } from '../terms';

/** Returns `FIRST_MONTH` if nothing is booked before `from`, so that no unused value remains. */
function resolveFrom(item: RecurringItem, from: PaymentKey): PaymentKey {
  const isFirst =
    from <= getFirstOccurrence(item).key && getMonth(from) <= getMonth(item.startDate);
  return isFirst ? FIRST_MONTH : from;
}

/** Applies from the payment `from`. Changes up to `through` are overwritten; later ones stay. */
export function changeAmount(item: RecurringItem, from: PaymentKey, cents: number, through = from) {
  return { ...item, amounts: setValue(item.amounts, resolveFrom(item, from), cents, through) };
}

/** Applies from the payment `from`. Changes up to `through` are overwritten; later ones stay. */
export function changePayer(
  item: RecurringItem,
  from: PaymentKey,
  personId: string,
  through = from,
) {
  return { ...item, payers: setValue(item.payers, resolveFrom(item, from), personId, through) };
}

/** Applies from the month `from`. Changes up to `through` are overwritten; later ones stay. */
export function changeShared(item: RecurringItem, from: Month, isShared: boolean, through = from) {
  const start = from <= getMonth(item.startDate) ? FIRST_MONTH : from;
  return { ...item, shared: setValue(item.shared, start, isShared, through) };
}

/** Corrects every payment that has the same price step as the payment `key`. */
export function correctAmount(item: RecurringItem, key: PaymentKey, cents: number): RecurringItem {
  return changeAmount(item, getChangeAt(item.amounts, key).from, cents);
}

type ValueHistoryName = 'amounts' | 'payers' | 'shared';

export function removeValueChange(
  item: RecurringItem,
  name: ValueHistoryName,
  from: PaymentKey,
): RecurringItem {
  return { ...item, [name]: removeChange<unknown>(item[name], from) };
}

/** Lets the change at `from` begin at `to` instead. The initial value cannot be moved. */
export function moveValueChange(
  item: RecurringItem,
  name: ValueHistoryName,
  from: PaymentKey,
  to: PaymentKey,
): RecurringItem {
  if (from === FIRST_MONTH) return item;
  const { value } = getChangeAt<unknown>(item[name], from);
  return { ...item, [name]: setValue(removeChange<unknown>(item[name], from), to, value) };
}

/** Gives every payment, past ones included, to one person. */
export function assignAllPayments(item: RecurringItem, personId: string): RecurringItem {
  if (item.payers.every(({ value }) => value === personId)) return item;
  return { ...item, payers: createHistory(personId) };
}
