// The lines of an Items row.
import type { TFunction } from 'i18next';

import { shiftDay } from '../../budget/calendar';
import { groupBy } from '../../budget/collections';
import { listCancelDeadlines } from '../../budget/contracts';
import { canSpread, isSameFrequency } from '../../budget/interval';
import type { ItemSummary } from '../../budget/itemList';
import {
  calculatePlanProgress,
  listPlannedChanges,
  type PlannedChange,
  type PlanProgress,
} from '../../budget/itemOutlook';
import { findPause } from '../../budget/pauses';
import { isUndated } from '../../budget/payments';
import { findPreviousPrice } from '../../budget/previousPrice';
import { findEndDate } from '../../budget/terms';
import type { Format } from '../../i18n/format';
import type { Day } from '../../types/calendar';
import type { Person } from '../../types/household';

const NEAR_DEADLINE_DAYS = 60;

interface Context {
  t: TFunction;
  format: Format;
  today: Day;
  people: readonly Person[];
  categoryName: string;
}

const joinParts = (parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

function describeTiming(summary: ItemSummary, { t, format, today }: Context): string | undefined {
  const { item, status, frequency, nextPayment } = summary;
  if (status === 'paused') {
    const lastDay = findPause(item, today)?.to;
    return lastDay
      ? t('items.row.pausedUntil', { day: format.shortDay(lastDay, today) })
      : t('items.status.paused');
  }
  if (nextPayment && isUndated(nextPayment)) return t('schedule.undated');

  const date = nextPayment?.dueDate ?? (status === 'ended' ? findEndDate(item) : undefined);
  if (!date) return undefined;
  const day = format.shortDay(date, today);
  if (frequency === 'once') return day;
  if (!nextPayment) return date < today ? t('items.row.ended', { day }) : undefined;
  return t(status === 'upcoming' ? 'items.row.first' : 'items.row.next', { day });
}

/** A plan's total, the year of a monthly item, or the month of any other interval. */
function describeCost(
  summary: ItemSummary,
  plan: PlanProgress | undefined,
  { t, format }: Context,
) {
  const { terms, status, frequency, monthlyCents, yearlyCents, nextPayment } = summary;
  if (frequency === 'once') return undefined;
  if (plan?.totalCents) return t('items.row.total', { amount: format.money(plan.totalCents) });
  if (!nextPayment && status !== 'paused') return undefined;
  return canSpread(terms.schedule) && !terms.schedule.months
    ? t('common.aMonth', { amount: format.money(monthlyCents) })
    : t('common.aYear', { amount: format.money(yearlyCents) });
}

function describeProgress(plan: PlanProgress | undefined, { t, format }: Context) {
  if (!plan?.remainingCents) return undefined;
  const { madeCount, paymentCount, remainingCents } = plan;
  return t('items.row.progress', { madeCount, paymentCount, amount: format.money(remainingCents) });
}

/** Explains a next payment whose amount is overridden or new. */
function describePrice({ item, nextPayment }: ItemSummary, { t, format }: Context) {
  if (!nextPayment) return undefined;
  if (nextPayment.amountCents !== nextPayment.plannedCents) {
    return t('items.row.usualPrice', { amount: format.money(nextPayment.plannedCents) });
  }
  const previousCents = findPreviousPrice(nextPayment);
  if (previousCents === undefined) return undefined;
  const key = item.kind === 'income' ? 'items.row.previousIncome' : 'items.row.previousPrice';
  return t(key, { amount: format.money(previousCents) });
}

/** Changes that start on the same day share one date: "Yearly, €120.00 from 20 Apr". */
function describeChanges({ item, terms, nextPayment }: ItemSummary, context: Context): string[] {
  const { t, format, today, people } = context;

  function describeValue(change: PlannedChange): string | undefined {
    if (change.type === 'amount') return format.money(change.payment.plannedCents);
    if (change.type === 'payer')
      return people.find(({ id }) => id === change.payment.personId)?.name;
    if (change.type !== 'schedule') return t('items.status.paused');
    const { schedule } = change.payment;
    return isSameFrequency(schedule, terms.schedule)
      ? format.schedule(schedule)
      : format.frequency(schedule);
  }

  const changesByDate = groupBy(listPlannedChanges(item, nextPayment, today), ({ date }) => date);
  return [...changesByDate].map(([date, changes]) => {
    const day = format.shortDay(date, today);
    return changes.some(({ type }) => type === 'end')
      ? t('items.row.end', { day })
      : t('items.row.change', { value: changes.map(describeValue).join(', '), day });
  });
}

export function describeItem(summary: ItemSummary, context: Context) {
  const { item, terms } = summary;
  const { t, format, today, categoryName } = context;
  const plan = calculatePlanProgress(item, today);
  const [deadline] = listCancelDeadlines(item, today, shiftDay(today, NEAR_DEADLINE_DAYS), 1);

  return {
    detail: joinParts([format.frequency(terms.schedule), describeTiming(summary, context)]),
    footnote: joinParts([categoryName, describeCost(summary, plan, context)]),
    highlight: joinParts([
      deadline && t('contracts.cancelBy', { day: format.shortDay(deadline.date, today) }),
      item.end?.paymentCount ? describeProgress(plan, context) : undefined,
      describePrice(summary, context),
      ...describeChanges(summary, context),
    ]),
    highlightTone: deadline ? 'expense' : 'primary',
  } as const;
}
