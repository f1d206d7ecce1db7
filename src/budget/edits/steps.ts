// Corrects, moves and removes the steps of `listHistorySteps`. A change of frequency takes its
// prices with it, because a yearly amount must not become a monthly one.
import { rebaseSchedule } from './anchors';
import { changeSchedule, moveScheduleChange, removeScheduleChange } from './schedules';
import { changePlan } from './termsEdit';
import {
  changePayer,
  changeShared,
  correctAmount,
  moveValueChange,
  removeValueChange,
} from './values';
import type { RecurringItem } from '../../types/item';
import { getMonth } from '../calendar';
import { getChangeAt } from '../history';
import type { HistoryStep } from '../historySteps';
import { findOccurrence, type Occurrence } from '../occurrences';
import { moveAnchor } from '../schedule';
import { getTerms, type Terms } from '../terms';

/** Replaces the value of `step` with the field of `terms` that belongs to its history. */
export function correctStep(item: RecurringItem, step: HistoryStep, terms: Terms): RecurringItem {
  switch (step.name) {
    case 'amounts':
      return correctAmount(item, step.from, terms.amountCents);
    case 'payers':
      return changePayer(item, step.from, terms.personId);
    case 'shared':
      return changeShared(item, step.from, terms.isShared);
    case 'schedules':
      return changeSchedule(item, step.first, terms.schedule);
  }
}

/** The payment of `getStepTargets` at which `step` begins. For "shared", its key is the month. */
export function getStepOrigin(item: RecurringItem, step: HistoryStep): Occurrence {
  const { name, from, previousFrom, first } = step;
  if (name === 'shared') return { ...first, key: from };
  if (name !== 'schedules' || !previousFrom) return first;
  const previous = getChangeAt(item.schedules, previousFrom);
  return findOccurrence([previous], getMonth(from), ({ key }) => key >= from) ?? first;
}

/** Lets the previous value continue in place of `step`. */
export function removeStep(item: RecurringItem, step: HistoryStep): RecurringItem {
  const { name, from } = step;
  if (name !== 'schedules') return removeValueChange(item, name, from);
  const origin = getStepOrigin(item, step);
  if (!step.startsFrequency || origin === step.first) return removeScheduleChange(item, from);

  const previousPrice = item.amounts.filter((change) => change.from < from).at(-1);
  return changePlan(
    item,
    { ...step.first, key: from },
    moveAnchor(origin.schedule, origin.scheduledDate),
    (previousPrice ?? item.amounts[0]).value,
  );
}

/** The item whose payments `step` can be moved to. */
export function getStepTargets(item: RecurringItem, step: HistoryStep): RecurringItem {
  return step.name === 'schedules' ? removeStep(item, step) : item;
}

/** Lets `step` begin with `target`, which is a payment of `getStepTargets`. */
export function moveStep(item: RecurringItem, step: HistoryStep, target: Occurrence) {
  const { name, from } = step;
  if (name !== 'schedules') return moveValueChange(item, name, from, target.key);
  if (!step.startsFrequency) return moveScheduleChange(item, from, target);

  const { amountCents, schedule } = getTerms(item, step.first.key);
  const rebased = rebaseSchedule(schedule, getStepOrigin(item, step), target);
  return changePlan(removeStep(item, step), target, rebased, amountCents);
}
