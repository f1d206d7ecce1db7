// Compares an item before and after an edit.
import { type DroppedChanges, findDroppedChanges } from './droppedChanges';
import { MONTH_REACH } from '../../constants/limits';
import type { Day, Month } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { getCalendarMonth, getMonthIndex } from '../calendar';
import { pickEarlier, subtractRows, sumBy } from '../collections';
import { listEntries, sumEntries } from '../entries';
import { generatePayments, isCounted, listMovedPayments, type Payment } from '../payments';
import { calculateRemainderCents } from '../remainders';

/** A payment whose date, amount or payer changes. One side is absent if it is added or removed. */
export interface PaymentDiff {
  before?: Payment;
  after?: Payment;
}

/** Consecutive months in which the item books the same pair of amounts. */
export interface MonthRun {
  from: Month;
  /** Absent if the run lasts as far as the app shows. */
  to?: Month;
  beforeCents: number;
  afterCents: number;
}

/** A run whose months also have the same rounding remainders, which its amounts include. */
export interface ExactMonthRun extends MonthRun {
  beforeRemainderCents: number;
  afterRemainderCents: number;
}

interface EditPreview {
  /** Ascending by date. */
  payments: PaymentDiff[];
  /** Ascending. They cover every month from the item's start, unchanged ones included. */
  months: ExactMonthRun[];
  dropped: DroppedChanges;
}

const isSamePayment = (first: Payment, second: Payment) =>
  first.dueDate === second.dueDate &&
  first.amountCents === second.amountCents &&
  first.personId === second.personId;

function diffPayments(before: readonly Payment[], after: readonly Payment[]): PaymentDiff[] {
  const [paidBefore = [], paidAfter = []] = [before, after].map((payments) =>
    payments.filter(({ isSkipped }) => !isSkipped),
  );
  const removed = subtractRows(paidBefore, paidAfter, isSamePayment);
  const added = subtractRows(paidAfter, paidBefore, isSamePayment);
  return Array.from({ length: Math.max(removed.length, added.length) }, (_, index) => ({
    before: removed[index],
    after: added[index],
  }));
}

function bookItem(item: RecurringItem, index: number, roundingUnit: number) {
  const calendar = getCalendarMonth(index);
  const entries = listEntries(item, calendar, roundingUnit).filter(({ isDeleted }) => !isDeleted);
  return {
    payments: generatePayments(item, calendar).filter(isCounted),
    cents: sumEntries(entries),
    remainderCents: sumBy(entries, (entry) => calculateRemainderCents(entry, roundingUnit)),
  };
}

const hasSameAmounts = (first: ExactMonthRun, second: ExactMonthRun) =>
  first.beforeCents === second.beforeCents &&
  first.afterCents === second.afterCents &&
  first.beforeRemainderCents === second.beforeRemainderCents &&
  first.afterRemainderCents === second.afterRemainderCents;

/** A payment can be moved by hand to a month before the item's start. */
const getFirstIndex = (item: RecurringItem) =>
  getMonthIndex(
    listMovedPayments(item)
      .map(({ dueDate }) => dueDate)
      .reduce(pickEarlier, item.startDate),
  );

/** The months in which either item can book, within `MONTH_REACH` of `today`. */
function listShownIndexes(before: RecurringItem, after: RecurringItem, today: Day): number[] {
  const todayIndex = getMonthIndex(today);
  const startIndex = Math.min(getFirstIndex(before), getFirstIndex(after), todayIndex);
  const firstIndex = Math.max(startIndex, todayIndex - MONTH_REACH);
  const length = todayIndex + MONTH_REACH - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** Whether two items have the same payments and totals in every month that the app shows. */
export function hasSameBookings(first: RecurringItem, second: RecurringItem, today: Day): boolean {
  // Most edits differ near `today`, so those months are compared first.
  const todayIndex = getMonthIndex(today);
  const indexes = listShownIndexes(first, second, today).sort(
    (left, right) => Math.abs(left - todayIndex) - Math.abs(right - todayIndex),
  );
  return indexes.every((index) => {
    const previous = bookItem(first, index, 1);
    const next = bookItem(second, index, 1);
    return (
      previous.cents === next.cents && diffPayments(previous.payments, next.payments).length === 0
    );
  });
}

/** Covers the months that the app shows. */
export function previewEdit(
  before: RecurringItem,
  after: RecurringItem,
  today: Day,
  roundingUnit: number,
): EditPreview {
  const payments: PaymentDiff[] = [];
  const months: ExactMonthRun[] = [];
  for (const index of listShownIndexes(before, after, today)) {
    const previous = bookItem(before, index, roundingUnit);
    const next = bookItem(after, index, roundingUnit);
    payments.push(...diffPayments(previous.payments, next.payments));

    const run = {
      from: getCalendarMonth(index).month,
      beforeCents: previous.cents,
      afterCents: next.cents,
      beforeRemainderCents: previous.remainderCents,
      afterRemainderCents: next.remainderCents,
    };
    const lastRun = months.at(-1);
    if (lastRun && hasSameAmounts(lastRun, run)) continue;
    if (lastRun) lastRun.to = getCalendarMonth(index - 1).month;
    months.push(run);
  }
  return { payments, months, dropped: findDroppedChanges(before, after) };
}
