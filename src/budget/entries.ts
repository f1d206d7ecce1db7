import { calculateAverage } from './averages';
import { type CalendarMonth, firstDayOf, monthOf } from './calendar';
import { sumBy } from './collections';
import { getChangeAt } from './history';
import { canSpread, isDayBased } from './interval';
import { proportionOf } from './money';
import {
  findNextPayment,
  generatePayments,
  isCounted,
  listMovedPayments,
  type Payment,
} from './payments';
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
  return monthOf(movedDate ?? payment.scheduledDate);
}

/** The id of the entry that holds `payment` in its booking month. */
export const getEntryId = (payment: Payment): string =>
  isSpread(payment) ? payment.item.id : `${payment.item.id}@${payment.key}`;

function createPaymentEntry(payment: Payment, month: Month): Entry {
  return {
    id: getEntryId(payment),
    item: payment.item,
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

function createSpreadEntry(
  item: RecurringItem,
  calendar: CalendarMonth,
  generated: readonly Payment[],
  roundingUnit: number,
): Entry | undefined {
  const sources = listShares(item, calendar, roundingUnit);
  let plannedCents = 0;
  for (const { cents } of sources) plannedCents += cents;

  const average =
    item.schedules.some(({ value }) => isDayBased(value)) &&
    calculateAverage(item, calendar, generated, roundingUnit);
  if (average) {
    plannedCents += average.cents;
    for (const payment of average.payments) {
      sources.push({ payment, cents: payment.isSkipped ? 0 : payment.amountCents });
    }
  }

  const latest = sources[sources.length - 1];
  if (!latest || calendar.month < monthOf(item.startDate)) return undefined;
  const override = item.shareOverrides?.[calendar.month];
  return {
    id: item.id,
    item,
    month: calendar.month,
    basis: average ? 'average' : 'share',
    amountCents: override?.amountCents ?? plannedCents,
    plannedCents,
    isOverridden: override?.amountCents !== undefined,
    isDeleted: !!override?.isDeleted || sources.every(({ payment }) => payment.isSkipped),
    payment: latest.payment,
    sources,
  };
}

/** Lists what `item` books in one month, deleted entries included. */
export function listEntries(item: RecurringItem, calendar: CalendarMonth, roundingUnit: number) {
  const { month } = calendar;
  const generated = generatePayments(item, calendar);
  const entries: Entry[] = [];
  for (const payment of generated) {
    if (isCounted(payment) && !isSpread(payment) && !payment.override?.dueDate) {
      entries.push(createPaymentEntry(payment, month));
    }
  }
  if (item.paymentOverrides) {
    for (const payment of listMovedPayments(item)) {
      if (!isSpread(payment) && getBookingMonth(payment) === month) {
        entries.push(createPaymentEntry(payment, month));
      }
    }
  }
  if (item.bookingMode === 'spread' && item.schedules.some(({ value }) => canSpread(value))) {
    const entry = createSpreadEntry(item, calendar, generated, roundingUnit);
    if (entry) entries.push(entry);
  }
  return entries;
}

/** The payments that `entry` holds, skipped ones included. A share holds none after its due month. */
export function listEntryPayments({ payment, sources, month }: Entry): Payment[] {
  if (!sources) return [payment];
  return sources
    .map((source) => source.payment)
    .filter((source) => isCounted(source) && monthOf(source.scheduledDate) === month);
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
  return proportionOf(amountCents, weight, totalWeight);
}

/** The due date of the entry's first payment, or for a later share that of the next bill. */
export function findBillDueDate(entry: Entry): Day | undefined {
  return (listEntryPayments(entry)[0] ?? findNextPayment(entry.item, firstDayOf(entry.month)))
    ?.dueDate;
}
