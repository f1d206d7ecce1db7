// Compares an item before and after an edit.
import { MONTH_REACH } from '../../constants/limits';
import type { Day, Month } from '../../types/calendar';
import type { Change, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { getCalendarMonth, getMonthIndex } from '../calendar';
import { pickEarlier, sumBy } from '../collections';
import { type Entry, listEntries } from '../entries';
import { generatePayments, isCounted, listMovedPayments, type Payment } from '../payments';
import { isSameSchedule } from '../schedule';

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

/** What the user had set and the edit discards. */
export interface DroppedChanges {
  amounts: Change<number>[];
  schedules: Change<Schedule>[];
  /** Payments that were corrected, moved or skipped. */
  payments: Payment[];
  /** Shares that were changed or deleted. */
  shares: Entry[];
}

interface EditPreview {
  /** Ascending by date. */
  payments: PaymentDiff[];
  /** Ascending. They cover every month from the item's start, unchanged ones included. */
  months: MonthRun[];
  dropped: DroppedChanges;
}

const isSamePayment = (first: Payment, second: Payment) =>
  first.dueDate === second.dueDate &&
  first.amountCents === second.amountCents &&
  first.personId === second.personId;

/** Returns the rows of `rows` that remain after each row of `others` cancels one equal row. */
function subtract<Row>(
  rows: readonly Row[],
  others: readonly Row[],
  isEqual: (a: Row, b: Row) => boolean,
) {
  const unmatched = [...others];
  return rows.filter((row) => {
    const index = unmatched.findIndex((other) => isEqual(row, other));
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0;
  });
}

/** Like `subtract`, but rows that are also equal by `getKey` cancel each other first. */
function listDropped<Row>(
  before: readonly Row[],
  after: readonly Row[],
  getKey: (row: Row) => string,
  isEqual: (a: Row, b: Row) => boolean,
): Row[] {
  const isUnmoved = (a: Row, b: Row) => getKey(a) === getKey(b) && isEqual(a, b);
  return subtract(subtract(before, after, isUnmoved), subtract(after, before, isUnmoved), isEqual);
}

function diffPayments(before: readonly Payment[], after: readonly Payment[]): PaymentDiff[] {
  const [paidBefore = [], paidAfter = []] = [before, after].map((payments) =>
    payments.filter(({ isSkipped }) => !isSkipped),
  );
  const removed = subtract(paidBefore, paidAfter, isSamePayment);
  const added = subtract(paidAfter, paidBefore, isSamePayment);
  return Array.from({ length: Math.max(removed.length, added.length) }, (_, index) => ({
    before: removed[index],
    after: added[index],
  }));
}

const serializeOverride = ({ override }: Payment) =>
  [override?.amountCents, override?.dueDate, override?.isSkipped].join('');

function bookItem(item: RecurringItem, indexes: readonly number[], roundingUnit: number) {
  const calendars = indexes.map(getCalendarMonth);
  const payments = calendars.map((calendar) => generatePayments(item, calendar).filter(isCounted));
  const entries = calendars.map((calendar) => listEntries(item, calendar, roundingUnit));
  return {
    payments,
    monthCents: entries.map((booked) =>
      sumBy(booked, (entry) => (entry.isDeleted ? 0 : entry.amountCents)),
    ),
    overriddenPayments: payments.flat().filter((payment) => serializeOverride(payment) !== ''),
    overriddenShares: entries
      .flat()
      .filter(({ basis, month }) => basis !== 'payment' && item.shareOverrides?.[month]),
  };
}

/** A payment can be moved by hand to a month before the item's start. */
const getFirstIndex = (item: RecurringItem) =>
  getMonthIndex(
    listMovedPayments(item)
      .map(({ dueDate }) => dueDate)
      .reduce(pickEarlier, item.startDate),
  );

/** Covers the months that the app shows: `MONTH_REACH` either side of `today`. */
export function previewEdit(
  before: RecurringItem,
  after: RecurringItem,
  today: Day,
  roundingUnit: number,
): EditPreview {
  const todayIndex = getMonthIndex(today);
  const startIndex = Math.min(getFirstIndex(before), getFirstIndex(after), todayIndex);
  const firstIndex = Math.max(startIndex, todayIndex - MONTH_REACH);
  const length = todayIndex + MONTH_REACH - firstIndex + 1;
  const indexes = Array.from({ length }, (_, offset) => firstIndex + offset);
  const previous = bookItem(before, indexes, roundingUnit);
  const next = bookItem(after, indexes, roundingUnit);

  const months: MonthRun[] = [];
  indexes.forEach((index, offset) => {
    const beforeCents = previous.monthCents[offset] ?? 0;
    const afterCents = next.monthCents[offset] ?? 0;
    const run = months.at(-1);
    if (run?.beforeCents === beforeCents && run.afterCents === afterCents) return;
    if (run) run.to = getCalendarMonth(index - 1).month;
    months.push({ from: getCalendarMonth(index).month, beforeCents, afterCents });
  });

  const getFrom = ({ from }: Change<unknown>) => from;
  // A change whose `from` survives with another value is edited, not dropped.
  const isRemovedFrom = (history: readonly Change<unknown>[]) => (change: Change<unknown>) =>
    !history.some(({ from }) => from === change.from);
  return {
    payments: previous.payments.flatMap((payments, offset) =>
      diffPayments(payments, next.payments[offset] ?? []),
    ),
    months,
    dropped: {
      amounts: listDropped(
        before.amounts,
        after.amounts,
        getFrom,
        (a, b) => a.value === b.value,
      ).filter(isRemovedFrom(after.amounts)),
      schedules: listDropped(before.schedules, after.schedules, getFrom, (a, b) =>
        isSameSchedule(a.value, b.value),
      ).filter(isRemovedFrom(after.schedules)),
      payments: listDropped(
        previous.overriddenPayments,
        next.overriddenPayments,
        ({ key }) => key,
        (a, b) => serializeOverride(a) === serializeOverride(b),
      ),
      shares: subtract(
        previous.overriddenShares,
        next.overriddenShares,
        (a, b) => a.month === b.month,
      ),
    },
  };
}
