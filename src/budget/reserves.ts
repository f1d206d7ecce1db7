import {
  getDayNumber,
  getFirstDay,
  getMonthIndex,
  getMonthIndexOfDayNumber,
  getMonth,
  shiftMonth,
} from './calendar';
import { compareText } from './collections';
import { getCycleLength, isDayBased, isLongerThanAMonth } from './interval';
import { sumParts } from './money';
import type { Ledger } from './month';
import { findNextPayment, type Payment } from './payments';
import { getCreationMonth } from './terms';
import type { Day, Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

interface Reserve {
  bill: Payment;
  /** What should be in hand. */
  cents: number;
  /** The part of `cents` for the months before the item was counted, while it is being caught up. */
  catchUp?: { remainingCents: number; monthlyCents: number };
}

/** The months from the due month of the previous cycle to that of `bill`. */
function countCycleMonths({ schedule, scheduledDate }: Payment): number {
  const cycleLength = getCycleLength(schedule);
  return isDayBased(schedule)
    ? getMonthIndex(scheduledDate) -
        getMonthIndexOfDayNumber(getDayNumber(scheduledDate) - cycleLength)
    : cycleLength;
}

/** Saving begins with the item's start or with the month of `createdAt`, whichever is earlier. */
function getSavingStartIndex(item: RecurringItem): number {
  const startIndex = getMonthIndex(item.startDate);
  if (getMonth(item.startDate) < getMonth(item.createdAt)) return startIndex;
  return Math.min(startIndex, getMonthIndex(getCreationMonth(item)));
}

function calculateReserve(bill: Payment, index: number, roundingUnit: number): Reserve | undefined {
  const cycleMonths = countCycleMonths(bill);
  const dueIndex = Math.min(getMonthIndex(bill.dueDate), getMonthIndex(bill.scheduledDate));
  const cycleStartIndex = dueIndex - cycleMonths;
  const savingStartIndex = getSavingStartIndex(bill.item);
  if (index < cycleStartIndex || index < savingStartIndex) return undefined;

  const sumSavedBefore = (endIndex: number) =>
    sumParts(bill.amountCents, cycleMonths, 0, endIndex - cycleStartIndex, roundingUnit);
  const cents = sumSavedBefore(index + 1);
  if (savingStartIndex <= cycleStartIndex || index >= dueIndex) return { bill, cents };

  const missedCents = sumSavedBefore(savingStartIndex);
  const monthCount = dueIndex - savingStartIndex;
  const sumCaughtUp = (count: number) => sumParts(missedCents, monthCount, 0, count, roundingUnit);
  const caughtUpCents = sumCaughtUp(index - savingStartIndex);
  const catchUp = {
    remainingCents: missedCents - caughtUpCents,
    monthlyCents: sumCaughtUp(index - savingStartIndex + 1) - caughtUpCents,
  };
  return { bill, cents, catchUp };
}

/**
 * Calculates what should be in hand for each bill with a cycle over a month, so that it is fully
 * saved when its due month begins. The result is as of `today` in the current month, and otherwise
 * as of the end of `month`. It is ascending by due date.
 */
export function calculateReserves(ledger: Ledger, month: Month, today: Day): Reserve[] {
  const minDueDate = month === getMonth(today) ? today : getFirstDay(shiftMonth(month, 1));
  const index = getMonthIndex(month);
  const reserves: Reserve[] = [];
  for (const item of ledger.items) {
    if (item.kind === 'income') continue;
    if (!item.schedules.some(({ value }) => isLongerThanAMonth(value))) continue;
    const bill = findNextPayment(item, minDueDate);
    if (!bill || !isLongerThanAMonth(bill.schedule)) continue;
    const reserve = calculateReserve(bill, index, ledger.roundingUnit);
    if (reserve) reserves.push(reserve);
  }
  return reserves.sort((a, b) => compareText(a.bill.dueDate, b.bill.dueDate));
}
