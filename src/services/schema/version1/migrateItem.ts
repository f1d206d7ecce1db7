import type { EntryV1, ItemV1, StepV1 } from './readers';
import {
  getCalendarMonth,
  getFirstDay,
  getLastDay,
  getMonthIndex,
  getMonth,
  shiftDay,
} from '../../../budget/calendar';
import { type NonEmpty, pickLater } from '../../../budget/collections';
import { buildHistory, findIndexAt } from '../../../budget/history';
import { canSpread, getCycleLength, isDayBased } from '../../../budget/interval';
import { mergePauses } from '../../../budget/pauses';
import { findScheduledDate, listScheduledDates, moveAnchor } from '../../../budget/schedule';
import { FIRST_MONTH } from '../../../constants/limits';
import type { Day } from '../../../types/calendar';
import type { PaymentOverride, RecurringItem, ShareOverride } from '../../../types/item';
import type { Schedule } from '../../../types/schedule';

const toSchedule = ({ intervalUnit, intervalCount, startDate }: StepV1): Schedule => ({
  intervalUnit,
  intervalCount,
  anchorDate: startDate,
});

const isSpread = (item: ItemV1, step: StepV1) =>
  item.yearlyMode === 'spread' && canSpread(toSchedule(step));

function extractHistory<Value>(
  [initial, ...later]: NonEmpty<StepV1>,
  getValue: (step: StepV1) => Value,
) {
  const toChange = (step: StepV1) => ({ from: step.from, value: getValue(step) });
  return buildHistory(toChange(initial), later.map(toChange));
}

/** The first day that `step` counts. Early spreading adds shares, but never a payment. */
function getCountedDate(step: StepV1): Day {
  const { from, startDate, spreadFrom } = step;
  const schedule = toSchedule(step);
  if (!spreadFrom || spreadFrom >= getMonth(startDate) || !canSpread(schedule)) {
    return pickLater(startDate, getFirstDay(from));
  }
  const cycleLength = getCycleLength(schedule);
  const [previousDate = startDate] = isDayBased(schedule)
    ? [shiftDay(startDate, -cycleLength)]
    : listScheduledDates(schedule, [getCalendarMonth(getMonthIndex(startDate) - cycleLength)]);
  return pickLater(shiftDay(previousDate, 1), getFirstDay(pickLater(spreadFrom, from)));
}

function migrateSchedules(steps: NonEmpty<StepV1>): Pick<RecurringItem, 'startDate' | 'schedules'> {
  const serialize = (step: StepV1 | undefined) => step && Object.values(toSchedule(step)).join();
  // Leading steps that were replaced before they booked anything leave no trace.
  const firstIndex = steps.findIndex((step, index) => {
    const next = steps[index + 1];
    return !next || getMonth(getCountedDate(step)) < next.from;
  });
  const [initial = steps[0], ...later] = steps.filter(
    (step, index) =>
      index === firstIndex ||
      (index > firstIndex && serialize(step) !== serialize(steps[index - 1])),
  );

  const changes = later.map((step) => {
    const schedule = toSchedule(step);
    const firstDate = findScheduledDate(
      schedule,
      pickLater(step.startDate, getFirstDay(step.from)),
    );
    return { from: step.from, value: moveAnchor(schedule, firstDate ?? step.startDate) };
  });
  return {
    startDate: getCountedDate(initial),
    schedules: [{ from: FIRST_MONTH, value: toSchedule(initial) }, ...changes],
  };
}

function migrateEntries(item: ItemV1, steps: NonEmpty<StepV1>, entries: readonly EntryV1[]) {
  const payments = new Map<string, PaymentOverride>();
  const shares = new Map<string, ShareOverride>();

  for (const { id, month, dueDate, amountCents, overridden, deleted } of entries) {
    const step = steps[findIndexAt(steps, month)] ?? steps[0];
    const isKeyedByDate = isDayBased(step) && !isSpread(item, step);
    // Version 1 ignored an entry whose id was left over from another mode or interval.
    const isOrphaned = id === `${item.id}@${isKeyedByDate ? month : dueDate}`;
    if (isOrphaned || !(overridden || deleted)) continue;

    const amount = overridden ? { amountCents } : {};
    if (!isSpread(item, step)) {
      payments.set(
        isKeyedByDate ? dueDate : month,
        deleted ? { ...amount, isSkipped: true } : amount,
      );
      continue;
    }
    // Deleting a share in a due month also removed that month's payments.
    const skippedDates = listScheduledDates(toSchedule(step), [
      getCalendarMonth(getMonthIndex(month)),
    ]).filter((date) => deleted && date >= step.startDate);
    for (const date of skippedDates)
      payments.set(isDayBased(step) ? date : month, { isSkipped: true });
    if (deleted) shares.set(month, { ...amount, isDeleted: true });
    else shares.set(month, amount);
  }
  return {
    paymentOverrides: payments.size > 0 ? Object.fromEntries(payments) : undefined,
    shareOverrides: shares.size > 0 ? Object.fromEntries(shares) : undefined,
  };
}

/** Keeps the date, amount and payer of every payment. `entries` are the item's stored entries. */
export function migrateItem(item: ItemV1, entries: readonly EntryV1[]): RecurringItem {
  const { id, kind, name, categoryId, remind, remindDaysBefore, createdAt, updatedAt } = item;
  const steps: NonEmpty<StepV1> = [{ ...item, from: FIRST_MONTH }, ...item.changes];
  return {
    id,
    kind,
    name,
    categoryId,
    bookingMode: item.yearlyMode,
    ...migrateSchedules(steps),
    amounts: extractHistory(steps, (step) => step.amountCents),
    payers: extractHistory(steps, (step) => step.personId),
    shared: extractHistory(steps, (step) => step.shared),
    pauses: mergePauses(
      item.pauses.map(({ from, to }) => ({ from: getFirstDay(from), to: to && getLastDay(to) })),
    ),
    end: item.endDate ? { date: item.endDate, isRefunded: true } : undefined,
    ...migrateEntries(item, steps, entries),
    remind,
    remindDaysBefore,
    createdAt,
    updatedAt,
  };
}
