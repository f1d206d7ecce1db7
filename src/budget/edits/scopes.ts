// The ways in which an edit of an item's terms can be applied.
import { setDueDate } from './anchors';
import { hasSameBookings } from './preview';
import { changeSchedule } from './schedules';
import { applyTermsEdit, getDefaultScope, type TermsEdit } from './termsEdit';
import { MONTH_REACH } from '../../constants/limits';
import type { Day, Month } from '../../types/calendar';
import type { History, RecurringItem } from '../../types/item';
import { getCalendarMonth, getMonthIndex, getMonth } from '../calendar';
import { pickEarlier, pickLater } from '../collections';
import { getChangeAt } from '../history';
import { isSameFrequency } from '../interval';
import { findRunningOption, resolveStart } from '../newItem';
import type { Occurrence } from '../occurrences';
import { generatePayments, isCounted, type Payment } from '../payments';
import { LAST_MONTH_INDEX } from '../schedule';
import { getCreationMonth, getFirstOccurrence, startsWithFirstPayment } from '../terms';

/**
 * Lists the payments within `MONTH_REACH` of `shown` from which a change can start. They have its
 * frequency, so that a monthly price never applies to a yearly bill.
 */
export function listStartPayments(item: RecurringItem, shown: Occurrence): Payment[] {
  const shownIndex = getMonthIndex(shown.key);
  const firstIndex = Math.max(shownIndex - MONTH_REACH, getMonthIndex(item.startDate));
  const lastIndex = Math.min(shownIndex + MONTH_REACH, LAST_MONTH_INDEX);
  const payments: Payment[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    payments.push(...generatePayments(item, getCalendarMonth(index)));
  }
  return payments.filter(
    (payment) => isCounted(payment) && isSameFrequency(payment.schedule, shown.schedule),
  );
}

/** The first month that a correction reaches: the earliest start of the edited values. */
export function getCorrectionStart(item: RecurringItem, edit: TermsEdit, corrected = item): Month {
  const { shown, amountCents, schedule, personId, isShared } = edit;
  const getStart = (history: History<unknown>, editedValue: unknown) =>
    editedValue === undefined ? shown.key : getChangeAt(history, shown.key).from;
  const from = [
    getStart(item.amounts, amountCents),
    getStart(item.schedules, schedule),
    getStart(item.payers, personId),
    getStart(item.shared, isShared),
  ].reduce(pickEarlier);
  return getMonth(pickLater(from, pickEarlier(item.startDate, corrected.startDate)));
}

/** Applies `edit` with its due date as the first payment, if it shows that one and skips it. */
function postponeStart(item: RecurringItem, edit: TermsEdit): RecurringItem | undefined {
  const first = getFirstOccurrence(item);
  const skipsFirst = edit.shown.key === first.key && getDefaultScope(item, edit).key > first.key;
  if (!edit.schedule || !skipsFirst) return undefined;

  const startDate = edit.schedule.anchorDate;
  const moved = {
    ...changeSchedule(item, first, setDueDate(first.schedule, startDate)),
    startDate,
  };
  return applyTermsEdit(moved, { ...edit, shown: getFirstOccurrence(moved) });
}

/** Another frequency at the same price, typed at the first payment, corrects how the item was entered. */
function correctsFrequency(item: RecurringItem, { shown, schedule, amountCents }: TermsEdit) {
  const isNewFrequency = !!schedule && !isSameFrequency(shown.schedule, schedule);
  return isNewFrequency && amountCents === undefined && shown.key === getFirstOccurrence(item).key;
}

function startsAtFirstPayment(item: RecurringItem, edit: TermsEdit): boolean {
  const { key } = getFirstOccurrence(item);
  return edit.shown.key === key && getDefaultScope(item, edit).key === key;
}

/**
 * Whether `corrected` has the edited payment as its first, and counts from an earlier month. Those
 * months rest on a bill that the user never entered, whose terms are assumed to be that payment's.
 */
function correctsAssumedBill(item: RecurringItem, edit: TermsEdit, corrected: RecurringItem) {
  const { scheduledDate } = getFirstOccurrence(corrected);
  return (
    startsAtFirstPayment(item, edit) &&
    scheduledDate === (edit.schedule?.anchorDate ?? edit.shown.scheduledDate) &&
    getMonth(corrected.startDate) < getMonth(scheduledDate)
  );
}

/**
 * Applies `edit` as a correction. If an item that was entered this month starts later only because
 * of its wrong schedule, it gets the start that the right one would have had.
 */
function applyCorrection(item: RecurringItem, edit: TermsEdit, today: Day): RecurringItem {
  const corrected = applyTermsEdit(item, edit, 'correction');
  const thisMonth = getMonth(today);
  const isNew = getCreationMonth(item) === thisMonth && getMonth(item.startDate) > thisMonth;
  if (!isNew || !edit.schedule || !startsAtFirstPayment(item, edit)) return corrected;

  const hasChosenStart = startsWithFirstPayment(item) || !!findRunningOption(item, today);
  return hasChosenStart
    ? corrected
    : resolveStart(corrected, today, findRunningOption(corrected, today)?.isDefault);
}

export interface ScopeOptions {
  /** The item with the edit applied from its default payment. */
  default: RecurringItem;
  /** Absent if it has the same figures as `default`. */
  correction?: RecurringItem;
  /** Present if the typed date can be the item's new start. */
  postponed?: RecurringItem;
  hasOtherPayments: boolean;
  preselected: 'default' | 'postponed' | 'correction';
}

/** Returns `undefined` if `edit` leaves nothing to choose. */
export function findScopeOptions(
  item: RecurringItem,
  edit: TermsEdit,
  today: Day,
): ScopeOptions | undefined {
  function hasSameFigures(first: RecurringItem, second: RecurringItem): boolean {
    if (first === second) return true;
    const hasSameSharing = JSON.stringify(first.shared) === JSON.stringify(second.shared);
    return hasSameSharing && hasSameBookings(first, second, today);
  }

  const edited = applyTermsEdit(item, edit);
  const postponed = postponeStart(item, edit);
  if (hasSameFigures(item, edited)) {
    const hasBegun = getFirstOccurrence(item).scheduledDate <= today;
    const preselected = hasBegun ? 'default' : 'postponed';
    return postponed && { default: edited, postponed, hasOtherPayments: false, preselected };
  }

  const corrected = applyCorrection(item, edit, today);
  const correction = hasSameFigures(edited, corrected) ? undefined : corrected;
  const hasOtherPayments = listStartPayments(item, edit.shown).length > 1;
  if (!correction && !postponed && !hasOtherPayments) return undefined;

  const isAssumed = correctsAssumedBill(item, edit, corrected);
  const hasPastMonths = getMonth(item.startDate) < getMonth(today);
  const correctsInput = correctsFrequency(item, edit) || (isAssumed && !hasPastMonths);
  let preselected: ScopeOptions['preselected'] = 'default';
  if (correction && correctsInput) preselected = 'correction';
  if (postponed && startsWithFirstPayment(item) && edit.shown.scheduledDate >= today) {
    preselected = 'postponed';
  }
  return {
    // Assumed terms that book nothing now must not remain for a later switch to spread.
    default: isAssumed && !correction ? corrected : edited,
    correction,
    postponed,
    hasOtherPayments,
    preselected,
  };
}
