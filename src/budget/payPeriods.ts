import {
  getDayOfMonth,
  getFirstDay,
  getLastDay,
  listMonths,
  getMonth,
  shiftDay,
  shiftMonth,
} from './calendar';
import { findLastPaydayDate, findNextPayday } from './paydays';
import type { Payment } from './payments';
import { sumPayments } from './paymentTotals';
import type { Day, Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

const UPCOMING_MONTH_COUNT = 12;
const SHORTFALL_MONTH_COUNT = 3;

interface PeriodBounds {
  from: Day;
  /** Inclusive. It is the day before `nextPayday`, or without one the last day of a month. */
  to: Day;
  nextPayday?: Day;
  /** True if the period began on an unknown day or in an incomplete month. `from` is then today. */
  isPartial: boolean;
}

export interface PayPeriod extends PeriodBounds {
  /** 0 for the period that contains today. */
  index: number;
  /** Income and bills, in full and unsorted. */
  payments: Payment[];
  incomeCents: number;
  expenseCents: number;
  balanceCents: number;
}

export interface PayPeriods {
  current: PayPeriod;
  /** Returns undefined for a period that begins over twelve months ahead. */
  getPeriod(index: number): PayPeriod | undefined;
}

/** Whether `day` is at most `monthCount` months after `today`. */
function isWithinMonths(day: Day, today: Day, monthCount: number): boolean {
  const lastMonth = shiftMonth(getMonth(today), monthCount);
  return getMonth(day) === lastMonth ? getDayOfMonth(day) <= getDayOfMonth(today) : day < lastMonth;
}

function getBoundsFrom(items: readonly RecurringItem[], from: Day): PeriodBounds {
  const nextPayday = findNextPayday(items, from)?.dueDate;
  const to = nextPayday ? shiftDay(nextPayday, -1) : getLastDay(getMonth(from));
  return { from, to, nextPayday, isPartial: false };
}

function getCurrentBounds(
  items: readonly RecurringItem[],
  today: Day,
  firstMonth: Month,
): PeriodBounds {
  const bounds = getBoundsFrom(items, today);
  const from = bounds.nextPayday ? findLastPaydayDate(items, today) : getFirstDay(getMonth(today));
  return from && getMonth(from) >= firstMonth
    ? { ...bounds, from }
    : { ...bounds, isPartial: true };
}

/**
 * Divides the time from `today` on into consecutive pay periods, each computed when it is first
 * requested. `getMonthPayments` returns `listMonthPayments` for `items`, so the caller can cache it.
 */
export function createPayPeriods(
  items: readonly RecurringItem[],
  today: Day,
  firstMonth: Month,
  getMonthPayments: (month: Month) => Payment[],
): PayPeriods {
  function createPeriod(index: number, bounds: PeriodBounds): PayPeriod {
    const { from, to } = bounds;
    const payments = listMonths(getMonth(from), shiftMonth(getMonth(to), 1)).flatMap((month) =>
      getMonthPayments(month).filter(({ dueDate }) => dueDate >= from && dueDate <= to),
    );
    const incomeCents = sumPayments(payments.filter(({ item }) => item.kind === 'income'));
    const expenseCents = sumPayments(payments.filter(({ item }) => item.kind === 'expense'));
    const balanceCents = incomeCents - expenseCents;
    return { ...bounds, index, payments, incomeCents, expenseCents, balanceCents };
  }

  const current = createPeriod(0, getCurrentBounds(items, today, firstMonth));
  const periods = [current];

  function getPeriod(index: number): PayPeriod | undefined {
    while (periods.length <= index) {
      const from = shiftDay((periods.at(-1) ?? current).to, 1);
      if (!isWithinMonths(from, today, UPCOMING_MONTH_COUNT)) return undefined;
      periods.push(createPeriod(periods.length, getBoundsFrom(items, from)));
    }
    return periods[index];
  }

  return { current, getPeriod };
}

/**
 * Returns the first period within three months whose bills exceed its income. Returns undefined for
 * a household without a payday, whose income is not meant to last one period.
 */
export function findFirstShortfall({ current, getPeriod }: PayPeriods, today: Day) {
  if (!current.nextPayday) return undefined;
  for (let index = 0; ; index += 1) {
    const period = getPeriod(index);
    if (!period || !isWithinMonths(period.from, today, SHORTFALL_MONTH_COUNT)) return undefined;
    if (!period.isPartial && period.balanceCents < 0) return period;
  }
}
