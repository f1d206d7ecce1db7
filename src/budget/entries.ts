import { calculateAverage } from './averages';
import { type CalendarMonth, getFirstDay, getMonth } from './calendar';
import { groupBy, sumBy } from './collections';
import { type CompiledItem, compileItem } from './compiledItem';
import { getChangeAt } from './history';
import { canSpread } from './interval';
import { memoizeByIdentity } from './memoize';
import { calculateProportion } from './money';
import {
  findNextPayment,
  createPayment,
  isCounted,
  listMovedPayments,
  type Payment,
} from './payments';
import { getPaymentId } from './paymentStatus';
import { listDueDays } from './schedule';
import { listShares, type Share } from './shares';
import type { Day, Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** What a month books for an item: one payment in full, or its share of a spread item. */
export interface Entry {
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
  sources?: readonly Share[];
}

export const isSpread = ({ item, schedule }: Payment): boolean =>
  item.bookingMode === 'spread' && canSpread(schedule);

/** The month whose entry holds `payment`. Only a manual move in due mode changes it. */
export function getBookingMonth(payment: Payment): Month {
  const movedDate = isSpread(payment) ? undefined : payment.override?.dueDate;
  return getMonth(movedDate ?? payment.scheduledDate);
}

/** Identifies the entry that holds `payment`, or a share of it, within a month. */
export const getEntryId = (payment: Payment): string =>
  isSpread(payment) ? payment.item.id : getPaymentId(payment);

const addShare = (sum: number, { cents }: Share) => sum + cents;
const isSkippedShare = ({ payment }: Share) => payment.isSkipped;

function createPaymentEntry(payment: Payment, month: Month): Entry {
  const { item } = payment;
  return {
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

function createSpreadEntry(
  compiled: CompiledItem,
  calendar: CalendarMonth,
  hasAverage: boolean,
  roundingUnit: number,
): Entry | undefined {
  const { item } = compiled;
  let sources = listShares(compiled, calendar.index, roundingUnit);
  let plannedCents = sources.reduce(addShare, 0);

  const average = hasAverage && calculateAverage(item, calendar, roundingUnit);
  if (average) {
    plannedCents += average.cents;
    sources = sources.length > 0 ? [...sources, ...average.sources] : average.sources;
  }

  const payment = sources[sources.length - 1]?.payment;
  if (!payment) return undefined;
  const override = compiled.shareOverrides?.get(calendar.month);
  return {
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

const groupMovedPayments = memoizeByIdentity((item: RecurringItem) =>
  groupBy(
    listMovedPayments(item).filter((payment) => !isSpread(payment)),
    getBookingMonth,
  ),
);

/** Calls `visit` with each entry that an item books in one month, deleted ones included. */
export function forEachEntry(
  compiled: CompiledItem,
  calendar: CalendarMonth,
  roundingUnit: number,
  visit: (entry: Entry) => void,
): void {
  const { periods } = compiled;
  let hasSpread = false;
  let hasAverage = false;
  // Without a JIT, `for...of` would cost more than the bodies of these loops.
  for (let index = 0, period = periods[0]; period; period = periods[(index += 1)]) {
    if (period.canSpread && compiled.isSpread) {
      hasSpread = true;
      hasAverage ||= period.grid.usesDays;
      continue;
    }
    const days = listDueDays(period.grid, calendar);
    for (let position = 0, day = days[0]; day; day = days[(position += 1)]) {
      const payment = createPayment(compiled, period, calendar, day, position);
      if (payment && payment.scheduledDate >= compiled.startDate && !payment.override?.dueDate) {
        visit(createPaymentEntry(payment, calendar.month));
      }
    }
  }
  if (compiled.hasMovedPayment) {
    for (const payment of groupMovedPayments(compiled.item).get(calendar.month) ?? [])
      visit(createPaymentEntry(payment, calendar.month));
  }
  if (hasSpread && calendar.index >= compiled.startIndex) {
    const entry = createSpreadEntry(compiled, calendar, hasAverage, roundingUnit);
    if (entry) visit(entry);
  }
}

export function listEntries(item: RecurringItem, calendar: CalendarMonth, roundingUnit: number) {
  const entries: Entry[] = [];
  forEachEntry(compileItem(item), calendar, roundingUnit, (entry) => entries.push(entry));
  return entries;
}

/** The payments that `entry` holds, skipped ones included. A share holds none after its due month. */
export function listEntryPayments({ payment, sources, month }: Entry): Payment[] {
  if (!sources) return [payment];
  return sources
    .map((source) => source.payment)
    .filter((source) => isCounted(source) && getMonth(source.scheduledDate) === month);
}

const addEntryAmount = (sum: number, { amountCents }: Entry) => sum + amountCents;

export const sumEntries = (entries: readonly Entry[]): number => entries.reduce(addEntryAmount, 0);

export const isEntryShared = ({ item, month }: Entry): boolean =>
  getChangeAt(item.shared, month).value;

/** The part of `entry` that one person pays. It has two payers only if its sources do. */
export function getCentsPaidBy({ amountCents, payment, sources }: Entry, personId: string): number {
  const hasTwoPayers =
    sources &&
    sources.length > 1 &&
    sources.some((source) => source.payment.personId !== payment.personId);
  const totalWeight = hasTwoPayers ? sources.reduce(addShare, 0) : 0;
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
