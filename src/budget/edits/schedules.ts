// Named operations on the schedule history.
import { rebaseSchedule } from './anchors';
import { filterOverrides } from './overrides';
import { rekeyOverridesByDate, shiftPaymentKeys } from './paymentKeys';
import { FIRST_MONTH } from '../../constants/limits';
import type { Day } from '../../types/calendar';
import type { Change, History, PaymentKey, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { getCalendarMonth, getFirstDay, getMonthIndex, getMonth } from '../calendar';
import { pickEarlier, pickLater } from '../collections';
import { buildHistory, findIndexAt, getChangeAt } from '../history';
import {
  getCycleLength,
  isDayBased,
  isLongerThanAMonth,
  isOneOff,
  isSameFrequency,
} from '../interval';
import { findOccurrence, getSecondKey, listOccurrences, type Occurrence } from '../occurrences';
import { findScheduledDate, isSameSchedule, listScheduledDates, moveAnchor } from '../schedule';
import { getCreationMonth, getFirstOccurrence, startsWithFirstPayment } from '../terms';

export function getAnchorKey(schedule: Schedule): PaymentKey {
  const { anchorDate } = schedule;
  if (isDayBased(schedule)) return anchorDate;
  const [firstDate] = listScheduledDates(schedule, [getCalendarMonth(getMonthIndex(anchorDate))]);
  return anchorDate === firstDate ? getMonth(anchorDate) : getSecondKey(getMonth(anchorDate));
}

/** Creates the change by which `schedule` replaces the payments from `replacedKey`. */
export function createScheduleChange(
  replacedKey: PaymentKey,
  schedule: Schedule,
): Change<Schedule> {
  const anchorMonth = getMonth(schedule.anchorDate);
  if (isDayBased(schedule) || anchorMonth !== getMonth(replacedKey)) {
    return { from: pickEarlier(replacedKey, getAnchorKey(schedule)), value: { ...schedule } };
  }
  const [firstDate, secondDate] = listScheduledDates(schedule, [
    getCalendarMonth(getMonthIndex(anchorMonth)),
  ]);
  // Twice a month replaces the whole month, unless an earlier payment in it stays.
  const replacesMonth = replacedKey === anchorMonth || schedule.anchorDate === firstDate;
  return firstDate && secondDate && replacesMonth
    ? { from: anchorMonth, value: moveAnchor(schedule, firstDate) }
    : { from: replacedKey, value: { ...schedule } };
}

const isMonthly = (schedule: Schedule) =>
  !isDayBased(schedule) && !isOneOff(schedule) && getCycleLength(schedule) === 1;

/** Whether `previous`, if it continued, would generate exactly the payments of `change`. */
function isRedundant(previous: Change<Schedule>, change: Change<Schedule>): boolean {
  if (!isSameSchedule(previous.value, change.value)) return false;
  const continued = findOccurrence(
    [previous],
    getMonth(change.from),
    ({ key }) => key >= change.from,
  );
  return continued?.scheduledDate === change.value.anchorDate;
}

/** Builds the history from `change` and the `others` around it. */
function insertChange(
  others: readonly Change<Schedule>[],
  change: Change<Schedule>,
): History<Schedule> {
  const earlier = others.filter(({ from }) => from < change.from);
  const [next, ...rest] = others.filter(({ from }) => from > change.from);
  // After a monthly schedule, the next one takes over in its own first month: no gap, no overlap.
  const successor =
    next && isMonthly(change.value) && !isDayBased(next.value)
      ? { ...next, from: pickLater(getMonth(next.value.anchorDate), change.from) }
      : next;
  const changes = [...earlier, change, ...(successor ? [successor] : []), ...rest];
  const [initial = change, ...later] = changes.filter((current, index) => {
    const previous = changes[index - 1];
    return !previous || !isRedundant(previous, current);
  });
  return buildHistory(initial, later);
}

/** Removes the overrides from `from` on whose payments no schedule generates. */
function removeOrphanedOverrides(item: RecurringItem, from: PaymentKey): RecurringItem {
  const isScheduled = (key: PaymentKey) =>
    listOccurrences(item.schedules, getCalendarMonth(getMonthIndex(key))).some(
      (other) => other.key === key,
    );
  return {
    ...item,
    paymentOverrides: filterOverrides(
      item.paymentOverrides,
      (key) => key < from || isScheduled(key),
    ),
  };
}

/** The `from` of the first change after `key` that has another frequency, if there is one. */
export function findFrequencyEnd({ schedules }: RecurringItem, key: PaymentKey) {
  const { value: schedule } = getChangeAt(schedules, key);
  return schedules.find(({ from, value }) => from > key && !isSameFrequency(value, schedule))?.from;
}

/**
 * The start of `item` once the anchor of `schedule` is its first payment. A bill that counted in the
 * month of its creation goes on counting there, provided that this adds no payment.
 */
function getMovedStart(item: RecurringItem, schedule: Schedule): Day {
  const { anchorDate } = schedule;
  const creationMonth = getCreationMonth(item);
  const isRunning = !startsWithFirstPayment(item) && getMonth(item.startDate) <= creationMonth;
  const skipsMonths = isLongerThanAMonth(schedule) || !!schedule.months;
  if (!isRunning || !skipsMonths) return anchorDate;
  const startDate = pickLater(item.startDate, getFirstDay(creationMonth));
  return findScheduledDate(schedule, startDate) === anchorDate ? startDate : anchorDate;
}

/**
 * Replaces the payments from `replaced` on with those of `schedule`, which begin on its anchor.
 * With the same frequency, each payment keeps its price, payer and override. With another, later
 * changes of the due day go with the frequency that they belong to.
 */
export function changeSchedule(
  item: RecurringItem,
  replaced: Occurrence,
  schedule: Schedule,
): RecurringItem {
  const keepsFrequency = isSameFrequency(replaced.schedule, schedule);
  const change = createScheduleChange(replaced.key, schedule);
  const { anchorDate } = change.value;
  const overwrittenThrough = pickLater(replaced.key, getAnchorKey(schedule));
  const frequencyEnd = findFrequencyEnd(item, overwrittenThrough);
  const isLater = ({ from }: Change<Schedule>) =>
    from > overwrittenThrough && (keepsFrequency || (!!frequencyEnd && from >= frequencyEnd));
  const later = item.schedules.filter(isLater);

  // Without an earlier payment, the initial schedule is corrected instead of being continued.
  const first = getFirstOccurrence(item);
  const hasEarlierMonths = getMonth(item.startDate) < getMonth(first.scheduledDate);
  const isInitial =
    change.from <= first.key &&
    (keepsFrequency || !hasEarlierMonths || anchorDate <= item.startDate);
  const earlier = isInitial ? [] : item.schedules.filter(({ from }) => from < change.from);
  const addsEarlierPayment = findScheduledDate(change.value, item.startDate) !== anchorDate;
  const movesStart = isInitial && (!hasEarlierMonths || addsEarlierPayment);
  const startDate = movesStart
    ? getMovedStart(item, change.value)
    : pickEarlier(item.startDate, anchorDate);

  const schedules = insertChange(
    [...earlier, ...later],
    isInitial ? { ...change, from: FIRST_MONTH } : change,
  );
  const rekeyed = keepsFrequency
    ? shiftPaymentKeys(item, replaced, anchorDate, later[0]?.from)
    : rekeyOverridesByDate(item, schedules);
  return removeOrphanedOverrides({ ...rekeyed, startDate, schedules }, change.from);
}

/** Lets the previous schedule continue in place of the change at `from`. */
export function removeScheduleChange(item: RecurringItem, from: PaymentKey): RecurringItem {
  const index = findIndexAt(item.schedules, from);
  const [previous, removed, next] = [-1, 0, 1].map((offset) => item.schedules[index + offset]);
  if (!previous || !removed) return item;

  const others = item.schedules.filter((change) => change !== removed);
  const isAffected = ({ key }: Occurrence) => key >= removed.from;
  const before = findOccurrence(item.schedules, getMonth(removed.from), isAffected);
  const after = findOccurrence([previous], getMonth(removed.from), isAffected);
  const rekeyed =
    before?.schedule === removed.value && after && isSameFrequency(previous.value, removed.value)
      ? shiftPaymentKeys(item, before, after.scheduledDate, next?.from)
      : item;
  return removeOrphanedOverrides(
    { ...rekeyed, schedules: insertChange(others, previous) },
    removed.from,
  );
}

/** Lets the change at `from` begin with the payment `target` of the previous schedule instead. */
export function moveScheduleChange(item: RecurringItem, from: PaymentKey, target: Occurrence) {
  const { value: schedule } = getChangeAt(item.schedules, from);
  const without = removeScheduleChange(item, from);
  const origin = findOccurrence(without.schedules, getMonth(from), ({ key }) => key >= from);
  return changeSchedule(without, target, rebaseSchedule(schedule, origin ?? target, target));
}
