import { FIRST_DAY } from '../../constants/limits';
import type { Month } from '../../types/calendar';
import type { Change, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { compareText, subtractRows } from '../collections';
import { findPayment, type Payment } from '../payments';
import { isSameSchedule } from '../schedule';

/** What the user had set and an edit discards. */
export interface DroppedChanges {
  amounts: Change<number>[];
  schedules: Change<Schedule>[];
  /** Payments that were corrected, moved or skipped. */
  payments: Payment[];
  /** The months whose shares were changed or deleted. */
  shareMonths: Month[];
}

/** Like `subtractRows`, but rows that are also equal by `getKey` cancel each other first. */
function listDropped<Row>(
  before: readonly Row[],
  after: readonly Row[],
  getKey: (row: Row) => string,
  isEqual: (a: Row, b: Row) => boolean,
): Row[] {
  const isUnmoved = (a: Row, b: Row) => getKey(a) === getKey(b) && isEqual(a, b);
  return subtractRows(
    subtractRows(before, after, isUnmoved),
    subtractRows(after, before, isUnmoved),
    isEqual,
  );
}

/** A change whose `from` survives with another value is edited, not dropped. */
function listDroppedValues<Value>(
  before: readonly Change<Value>[],
  after: readonly Change<Value>[],
  isEqual: (a: Value, b: Value) => boolean,
): Change<Value>[] {
  return listDropped(
    before,
    after,
    ({ from }) => from,
    (a, b) => isEqual(a.value, b.value),
  ).filter((change) => !after.some(({ from }) => from === change.from));
}

const serializeOverride = ({ override }: Pick<Payment, 'override'>) =>
  [override?.amountCents, override?.dueDate, override?.isSkipped].join('');

/** Includes those before the start, in a pause and after the end, whose overrides stay stored. */
function listOverriddenPayments(item: RecurringItem): Payment[] {
  const unbounded = { ...item, startDate: FIRST_DAY, pauses: [], end: undefined };
  return Object.entries(item.paymentOverrides ?? {})
    .filter(([, override]) => serializeOverride({ override }) !== '')
    .flatMap(([key]) => findPayment(unbounded, key) ?? [])
    .sort((a, b) => compareText(a.key, b.key));
}

export function findDroppedChanges(before: RecurringItem, after: RecurringItem): DroppedChanges {
  return {
    amounts: listDroppedValues(before.amounts, after.amounts, Object.is),
    schedules: listDroppedValues(before.schedules, after.schedules, isSameSchedule),
    payments: listDropped(
      listOverriddenPayments(before),
      listOverriddenPayments(after),
      ({ key }) => key,
      (a, b) => serializeOverride(a) === serializeOverride(b),
    ),
    shareMonths: Object.keys(before.shareOverrides ?? {})
      .filter((month) => !after.shareOverrides?.[month])
      .sort(),
  };
}
