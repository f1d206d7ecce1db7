import { getCalendarMonth, countDaysBetween, getMonthIndex, shiftDay } from './calendar';
import { compareText } from './collections';
import { isLongerThanAMonth, isOneOff } from './interval';
import { findNextPayment, isUndated, listPayments, type Payment } from './payments';
import { calculateMonthlyCents } from './rates';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** Exceeds the longest gap of a monthly schedule: five weeks plus a weekend shift. */
const MAX_GAP_DAYS = 42;
/** Exceeds the longest gap of a yearly schedule. A more distant payment bounds no pay period. */
const MAX_PERIOD_DAYS = 375;

const compareDueDates = (first: Payment, second: Payment) =>
  compareText(first.dueDate, second.dueDate);

function sortByMonthlyAmount(payments: readonly Payment[]): Payment[] {
  return payments
    .map((payment) => ({
      payment,
      cents: calculateMonthlyCents(payment.plannedCents, payment.schedule, 1),
    }))
    .sort((a, b) => b.cents - a.cents)
    .map(({ payment }) => payment);
}

/** Lists the next payment after `day` of each repeating income, largest monthly amount first. */
export function listPaydayCandidates(items: readonly RecurringItem[], day: Day): Payment[] {
  const from = shiftDay(day, 1);
  const to = shiftDay(day, MAX_PERIOD_DAYS);
  return sortByMonthlyAmount(
    items
      .filter(({ kind }) => kind === 'income')
      .flatMap((item) => findNextPayment(item, from) ?? [])
      .filter(({ schedule, dueDate }) => !isOneOff(schedule) && dueDate <= to),
  );
}

/** False if the income of `next` is interrupted after `day`, or starts over a month after it. */
function isRunning(next: Payment, day: Day): boolean {
  const hasStarted = next.item.startDate <= day;
  const maxGapDays = hasStarted ? MAX_GAP_DAYS : getCalendarMonth(getMonthIndex(day)).length;
  return countDaysBetween(day, next.dueDate) <= maxGapDays;
}

/** Returns the candidate of the largest running income that is paid at least monthly. */
export function findDefaultPayday(candidates: readonly Payment[], day: Day): Payment | undefined {
  const regular = candidates.filter(({ schedule }) => !isLongerThanAMonth(schedule));
  return regular.find((next) => isRunning(next, day)) ?? regular.sort(compareDueDates)[0];
}

/**
 * Returns the first payment after `day` of an income with `isPayday`, or else the default. Returns
 * undefined if that payment is undated.
 */
export function findNextPayday(items: readonly RecurringItem[], day: Day): Payment | undefined {
  const candidates = listPaydayCandidates(items, day);
  const selected = candidates.filter((next) => next.item.isPayday && !isUndated(next));
  const payday = selected.sort(compareDueDates)[0] ?? findDefaultPayday(candidates, day);
  return payday && isUndated(payday) ? undefined : payday;
}

/** Lists the incomes whose payments are paydays on `day`. */
function listPaydayIncomes(items: readonly RecurringItem[], day: Day): RecurringItem[] {
  const next = findNextPayday(items, day);
  if (!next) return [];
  if (!next.item.isPayday) return [next.item];
  return items.filter(({ kind, isPayday }) => kind === 'income' && isPayday);
}

/** Returns the date of the last payday up to and including `day`. */
export function findLastPaydayDate(items: readonly RecurringItem[], day: Day): Day | undefined {
  const range = { from: shiftDay(day, -MAX_PERIOD_DAYS), to: day };
  return listPaydayIncomes(items, day)
    .flatMap((item) => listPayments(item, range))
    .filter((payment) => !isUndated(payment))
    .sort(compareDueDates)
    .at(-1)?.dueDate;
}
