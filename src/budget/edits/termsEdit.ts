// Applies the editor's form as named operations.
import { findReplacedOccurrence, rebaseSchedule } from './anchors';
import { resetOverrides } from './overrides';
import { changeSchedule, createScheduleChange, findFrequencyEnd, getAnchorKey } from './schedules';
import { changeAmount, changePayer, changeShared } from './values';
import type { History, PaymentKey, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { getFirstDay, getMonthIndex, getMonth } from '../calendar';
import { pickEarlier, pickLater } from '../collections';
import { getChangeAt } from '../history';
import { isSameFrequency } from '../interval';
import type { Occurrence } from '../occurrences';
import { findScheduledDate, includesMonth, moveAnchor } from '../schedule';
import { findFirstOccurrence, getFirstOccurrence, type Terms } from '../terms';

/** The fields that the user changed while the form showed the payment `shown`. */
export interface TermsEdit extends Partial<Terms> {
  shown: Occurrence;
}

/** The first payment that an edit applies to, or all payments that have the shown values. */
type EditScope = Occurrence | 'correction';

/** The shown payment, or the one that an edited due date replaces. */
export function getDefaultScope(item: RecurringItem, { shown, schedule }: TermsEdit): Occurrence {
  if (!schedule) return shown;
  // Leaving out the shown month moves the date to the next chosen one. The payments between must go.
  const omitsShown =
    !includesMonth(schedule, getMonthIndex(shown.key)) &&
    findScheduledDate(schedule, shown.scheduledDate) === schedule.anchorDate;
  return omitsShown ? shown : findReplacedOccurrence(item, shown, schedule.anchorDate);
}

/** The first counted occurrence of the schedule that `shown` belongs to. */
function findScheduleStart(item: RecurringItem, shown: Occurrence): Occurrence {
  return findFirstOccurrence(item, getChangeAt(item.schedules, shown.key).from) ?? shown;
}

/**
 * Switches to another frequency at another price. The later prices and overrides of the old
 * frequency are dropped, because a monthly amount must not become a yearly one.
 */
export function changePlan(
  item: RecurringItem,
  replaced: Occurrence,
  schedule: Schedule,
  cents: number,
) {
  const { from } = createScheduleChange(replaced.key, schedule);
  const endKey = findFrequencyEnd(item, pickLater(replaced.key, getAnchorKey(schedule)));
  const isKept = (key: PaymentKey) => key < from || (!!endKey && key >= endKey);
  const [initial, ...later] = item.amounts;
  const amounts: History<number> = [initial, ...later.filter((change) => isKept(change.from))];
  const repriced = changeAmount({ ...resetOverrides(item, isKept), amounts }, from, cents);
  const changed = changeSchedule(repriced, replaced, schedule);

  // A later plan that survives keeps the price that it had.
  return endKey && findFrequencyEnd(changed, from)
    ? changeAmount(changed, endKey, getChangeAt(item.amounts, endKey).value)
    : changed;
}

/** Anchors the edited `schedule` so that it begins in place of the payment `start`. */
function anchorAtStart(
  item: RecurringItem,
  edit: TermsEdit,
  schedule: Schedule,
  scope: EditScope,
  start: Occurrence,
) {
  if (scope !== 'correction' || isSameFrequency(start.schedule, schedule)) {
    return rebaseSchedule(schedule, getDefaultScope(item, edit), start);
  }
  // A corrected frequency keeps the typed date, and extends back from it.
  const isFirst = start.key === getFirstOccurrence(item).key;
  const minDate = isFirst ? getFirstDay(getMonth(item.startDate)) : start.scheduledDate;
  const firstDate = findScheduledDate(schedule, pickEarlier(minDate, schedule.anchorDate));
  return moveAnchor(schedule, firstDate ?? schedule.anchorDate);
}

/** Without `cents`, the prices stay. */
function changeFrequency(
  item: RecurringItem,
  replaced: Occurrence,
  schedule: Schedule,
  cents: number | undefined,
): RecurringItem {
  return cents === undefined
    ? changeSchedule(item, replaced, schedule)
    : changePlan(item, replaced, schedule, cents);
}

/** Like `changeFrequency`, but an initial schedule leaves no shares before its first payment. */
const correctFrequency: typeof changeFrequency = (item, replaced, schedule, cents) => {
  const isInitial = replaced.schedule === item.schedules[0].value;
  if (!isInitial || getMonth(item.startDate) === getMonth(replaced.key)) {
    return changeFrequency(item, replaced, schedule, cents);
  }
  const fromFirstPayment = { ...item, startDate: replaced.scheduledDate };
  const corrected = changeFrequency(fromFirstPayment, replaced, schedule, cents);
  return { ...corrected, startDate: pickEarlier(item.startDate, corrected.startDate) };
};

/** Returns `item` with `edit` applied. The preview and the save both use this result. */
export function applyTermsEdit(
  item: RecurringItem,
  edit: TermsEdit,
  scope: EditScope = getDefaultScope(item, edit),
): RecurringItem {
  const { shown, schedule, amountCents, personId, isShared } = edit;
  const isCorrection = scope === 'correction';
  const start = isCorrection ? findScheduleStart(item, shown) : scope;
  const anchored = schedule && anchorAtStart(item, edit, schedule, scope, start);
  const isNewFrequency = !!anchored && !isSameFrequency(start.schedule, anchored);
  const hasNewKeys = anchored && (isNewFrequency || anchored.anchorDate < item.startDate);
  const startKey = hasNewKeys ? createScheduleChange(start.key, anchored).from : start.key;
  const getFrom = (history: History<unknown>) =>
    isCorrection ? getChangeAt(history, shown.key).from : startKey;
  // From an earlier payment, the typed value holds at least through the one that showed it.
  const through = pickLater(start.key, shown.key);

  let edited = item;
  if (personId !== undefined) edited = changePayer(edited, getFrom(item.payers), personId, through);
  if (isShared !== undefined) {
    edited = changeShared(edited, getMonth(getFrom(item.shared)), isShared, getMonth(through));
  }

  // The shown amount also applies if the replaced payment belongs to another plan.
  const cents = amountCents ?? getChangeAt(item.amounts, shown.key).value;
  const isNewPrice = amountCents !== undefined || !isSameFrequency(start.schedule, shown.schedule);
  if (isNewFrequency) {
    const applyFrequency = isCorrection ? correctFrequency : changeFrequency;
    return applyFrequency(edited, start, anchored, isNewPrice ? cents : undefined);
  }
  if (amountCents !== undefined)
    edited = changeAmount(edited, getFrom(item.amounts), cents, through);
  return anchored ? changeSchedule(edited, start, anchored) : edited;
}
