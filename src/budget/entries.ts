import { calculateAverage } from './averages';
import { type CalendarMonth, getFirstDay, getMonthIndex, getMonth } from './calendar';
import { groupBy, sumBy } from './collections';
import { getChangeAt } from './history';
import { canSpread, isDayBased } from './interval';
import { memoizeByIdentity } from './memoize';
import { calculateProportion } from './money';
import { forEachOccurrence } from './occurrences';
import {
  findNextPayment,
  getPaymentFactory,
  isCounted,
  listMovedPayments,
  type Payment,
} from './payments';
import { getPaymentId } from './paymentStatus';
import { listShares, type Share } from './shares';
import type { Day, Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** What a month books for an item: one payment in full, or its share of a spread item. */
export interface Entry {
  /** Unique within the month. */
  id: string;
  item: RecurringItem;
  month: Month;
  basis: 'payment' | 'share' | 'average';
  amountCents: number;
  /** The amount without this entry's own override. */
  plannedCents: number;
  isOverridden: boolean;
  isDeleted: boolean;
  /** The latest payment behind the entry. That of a share can precede the item's start. */
  payment: Payment;
  /** Unless `basis` is `payment`: every payment behind the entry, with `cents` as its weight. */
  sources?: Share[];
}

export const isSpread = ({ item, schedule }: Payment): boolean =>
  item.bookingMode === 'spread' && canSpread(schedule);

/** The month whose entry holds `payment`. Only a manual move in due mode changes it. */
export function getBookingMonth(payment: Payment): Month {
  const movedDate = isSpread(payment) ? undefined : payment.override?.dueDate;
  return getMonth(movedDate ?? payment.scheduledDate);
}

/** The id of the entry that holds `payment` in its booking month. */
export const getEntryId = (payment: Payment): string =>
  isSpread(payment) ? payment.item.id : getPaymentId(payment);

const addShare = (sum: number, { cents }: Share) => sum + cents;
const isSkippedShare = ({ payment }: Share) => payment.isSkipped;

function createPaymentEntry(payment: Payment, month: Month): Entry {
  const { item } = payment;
  return {
    id: getPaymentId(payment),
    item,
    month,
    basis: 'payment',
    amountCents: payment.amountCents,
    plannedCents: payment.plannedCents,
    isOverridden: payment.override?.amountCents !== undefined,
    isDeleted: payment.isSkipped,
    payment,
    sources: undefined,
  };
}

/** What every month needs to know of an item. Computing it once keeps a month cheap. */
const getBookingPlan = memoizeByIdentity((item: RecurringItem) => {
  const schedules = item.schedules.map(({ value }) => value);
  const spreadSchedules = item.bookingMode === 'spread' ? schedules.filter(canSpread) : [];
  const movedPayments = listMovedPayments(item).filter((payment) => !isSpread(payment));
  return {
    createPayment: getPaymentFactory(item),
    shareOverrides: item.shareOverrides && new Map(Object.entries(item.shareOverrides)),
    startIndex: getMonthIndex(item.startDate),
    hasDueSchedule: spreadSchedules.length < schedules.length,
    hasSpreadSchedule: spreadSchedules.length > 0,
    hasAverage: spreadSchedules.some(isDayBased),
    shareSchedules: spreadSchedules.filter((schedule) => !isDayBased(schedule)),
    movedByMonth: movedPayments.length > 0 ? groupBy(movedPayments, getBookingMonth) : undefined,
  };
});

function createSpreadEntry(
  item: RecurringItem,
  calendar: CalendarMonth,
  { shareSchedules, shareOverrides, hasAverage }: ReturnType<typeof getBookingPlan>,
  roundingUnit: number,
): Entry | undefined {
  const sources = listShares(item, shareSchedules, calendar.index, roundingUnit);
  let plannedCents = sources.reduce(addShare, 0);

  const average = hasAverage && calculateAverage(item, calendar, roundingUnit);
  if (average) {
    plannedCents += average.cents;
    sources.push(...average.sources);
  }

  const payment = sources[sources.length - 1]?.payment;
  if (!payment) return undefined;
  const override = shareOverrides?.get(calendar.month);
  return {
    id: item.id,
    item,
    month: calendar.month,
    basis: average ? 'average' : 'share',
    amountCents: override?.amountCents ?? plannedCents,
    plannedCents,
    isOverridden: override?.amountCents !== undefined,
    isDeleted: !!override?.isDeleted || (payment.isSkipped && sources.every(isSkippedShare)),
    payment,
    sources,
  };
}

/** Appends what `item` books in one month to `entries`, deleted entries included. */
export function appendEntries(
  entries: Entry[],
  item: RecurringItem,
  calendar: CalendarMonth,
  roundingUnit: number,
): void {
  const { month } = calendar;
  const plan = getBookingPlan(item);
  if (plan.hasDueSchedule) {
    forEachOccurrence(item.schedules, calendar, (key, date, schedule) => {
      const payment = date >= item.startDate && plan.createPayment(key, date, schedule);
      if (!payment || payment.override?.dueDate) return;
      if (!plan.hasSpreadSchedule || !isSpread(payment))
        entries.push(createPaymentEntry(payment, month));
    });
  }
  if (plan.movedByMonth) {
    for (const payment of plan.movedByMonth.get(month) ?? [])
      entries.push(createPaymentEntry(payment, month));
  }
  if (plan.hasSpreadSchedule && calendar.index >= plan.startIndex) {
    const entry = createSpreadEntry(item, calendar, plan, roundingUnit);
    if (entry) entries.push(entry);
  }
}

export function listEntries(item: RecurringItem, calendar: CalendarMonth, roundingUnit: number) {
  const entries: Entry[] = [];
  appendEntries(entries, item, calendar, roundingUnit);
  return entries;
}

/** The payments that `entry` holds, skipped ones included. A share holds none after its due month. */
export function listEntryPayments({ payment, sources, month }: Entry): Payment[] {
  if (!sources) return [payment];
  return sources
    .map((source) => source.payment)
    .filter((source) => isCounted(source) && getMonth(source.scheduledDate) === month);
}

export const isEntryShared = ({ item, month }: Entry): boolean =>
  getChangeAt(item.shared, month).value;

/** The part of `entry` that one person pays. It has two payers only if its sources do. */
export function getCentsPaidBy({ amountCents, payment, sources }: Entry, personId: string): number {
  const hasOnePayer = !sources?.some((source) => source.payment.personId !== payment.personId);
  const totalWeight = sources && !hasOnePayer ? sumBy(sources, ({ cents }) => cents) : 0;
  if (!sources || totalWeight === 0) return payment.personId === personId ? amountCents : 0;
  const weight = sumBy(sources, (source) =>
    source.payment.personId === personId ? source.cents : 0,
  );
  return calculateProportion(amountCents, weight, totalWeight);
}

/** The due date of the entry's first payment, or for a later share that of the next bill. */
export function findBillDueDate(entry: Entry): Day | undefined {
  return (listEntryPayments(entry)[0] ?? findNextPayment(entry.item, getFirstDay(entry.month)))
    ?.dueDate;
}
