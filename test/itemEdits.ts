// Random instances of every edit that the screens offer for an item.
import * as fc from 'fast-check';

import {
  anyAmount,
  anyCommonSchedule,
  anyDay,
  anyEnd,
  anyMonth,
  anyPick,
  picked,
  sometimes,
} from './arbitraries';
import { TODAY } from './builders';
import { getCalendarMonth, getMonthIndex, getMonth, shiftMonth } from '../src/budget/calendar';
import { setDueDate } from '../src/budget/edits/anchors';
import { changePause } from '../src/budget/edits/interruptions';
import {
  endItemWithDefaultMode,
  moveStart,
  pauseItem,
  removePause,
  resumeItem,
  unpauseItem,
} from '../src/budget/edits/lifecycle';
import {
  deleteEntry,
  overridePayment,
  restoreEntry,
  setEntryAmount,
} from '../src/budget/edits/overrides';
import { removeSupersededPlans } from '../src/budget/edits/plannedFrequencies';
import { moveScheduleChange, removeScheduleChange } from '../src/budget/edits/schedules';
import { listStartPayments } from '../src/budget/edits/scopes';
import { changePayment } from '../src/budget/edits/singlePayments';
import {
  correctStep,
  getStepOrigin,
  getStepTargets,
  moveStep,
  removeStep,
} from '../src/budget/edits/steps';
import { applyTermsEdit, getDefaultScope } from '../src/budget/edits/termsEdit';
import { moveValueChange, removeValueChange } from '../src/budget/edits/values';
import { listEntries } from '../src/budget/entries';
import { canMoveStep, getStepTerms, listHistorySteps } from '../src/budget/historySteps';
import { isOneOff, isSameFrequency } from '../src/budget/interval';
import { listPayments } from '../src/budget/payments';
import { getReferencePayment } from '../src/budget/terms';

const pickPayment = (item, pick) => picked(listPayments(item, { to: '2028-06-30' }), pick);
const pickEntry = (item, { month, pick }) =>
  picked(listEntries(item, getCalendarMonth(getMonthIndex(month)), 1), pick);

/** An edit in the editor, saved with one of the save sheet's three choices. */
function editTerms(item, { month, pick, scopeName }, history, getFields) {
  const shown = getReferencePayment(item, month);
  const edit = { shown, ...getFields(shown) };
  const defaultScope = getDefaultScope(item, edit);
  const scope =
    { correction: 'correction', other: pickPayment(item, pick) }[scopeName] ?? defaultScope;
  const typedDate = scope === defaultScope ? edit.schedule?.anchorDate : undefined;
  // In place of a payment of another frequency, the form's amount applies with its schedule.
  const isPlanChange = scope.schedule && !isSameFrequency(scope.schedule, shown.schedule);
  return {
    item: applyTermsEdit(item, edit, scope),
    history: isPlanChange ? undefined : history,
    from: scope.key,
    edit,
    typedDate,
  };
}

function editChange(item, { historyName, pick }, apply) {
  const change = picked(item[historyName].slice(1), pick);
  return change && { history: historyName, ...apply(change) };
}

/**
 * Each returns the edited `item`, the `history` that it changes and the key `from` which it applies,
 * as far as it has those. It returns a falsy value if the item does not offer the edit.
 */
const EDITS = {
  amount: (item, step) => editTerms(item, step, 'amounts', () => ({ amountCents: step.cents })),
  payer: (item, step) => editTerms(item, step, 'payers', () => ({ personId: step.personId })),
  shared: (item, step) =>
    editTerms(item, step, 'shared', () => ({ isShared: step.pick % 2 === 0 })),
  dueDate: (item, step) =>
    editTerms(item, step, 'schedules', ({ schedule }) => ({
      schedule: setDueDate(schedule, step.day),
    })),
  schedule: (item, step) => editTerms(item, step, 'schedules', () => ({ schedule: step.schedule })),
  plan: (item, step) =>
    editTerms(item, step, undefined, () => ({ schedule: step.schedule, amountCents: step.cents })),
  replacePlans(item, { month, schedule, cents }) {
    const edit = { shown: getReferencePayment(item, month), schedule, amountCents: cents };
    const edited = applyTermsEdit(removeSupersededPlans(item, edit, TODAY), edit);
    return { item: edited, typedDate: schedule.anchorDate };
  },
  removeChange: (item, step) =>
    editChange(item, step, ({ from }) => ({
      from,
      item:
        step.historyName === 'schedules'
          ? removeScheduleChange(item, from)
          : removeValueChange(item, step.historyName, from),
    })),
  moveChange: (item, step) =>
    editChange(item, step, ({ from }) => {
      const isSchedule = step.historyName === 'schedules';
      const target = pickPayment(isSchedule ? removeScheduleChange(item, from) : item, step.pick);
      if (!target) return { item };
      const to = step.historyName === 'shared' ? getMonth(target.key) : target.key;
      return {
        from: [from, to].sort()[0],
        item: isSchedule
          ? moveScheduleChange(item, from, target)
          : moveValueChange(item, step.historyName, from, to),
      };
    }),
  historyStep(item, { pick, cents, personId, scopeName, day }) {
    const step = picked(listHistorySteps(item), pick);
    if (scopeName === 'correction' || !canMoveStep(step)) {
      const { schedule, isShared } = getStepTerms(item, step);
      const dueDate = `${getMonth(schedule.anchorDate)}-${[day.slice(8), '28'].sort()[0]}`;
      const terms = { amountCents: cents, personId, isShared: !isShared };
      return {
        item: correctStep(item, step, { ...terms, schedule: setDueDate(schedule, dueDate) }),
      };
    }
    if (scopeName === 'other') return { item: removeStep(item, step), from: step.from };
    const targets = listStartPayments(getStepTargets(item, step), getStepOrigin(item, step));
    const target = picked(
      targets.filter(({ key }) => key < '2028-07'),
      pick,
    );
    return (
      target && {
        item: moveStep(
          item,
          step,
          step.name === 'shared' ? { ...target, key: getMonth(target.key) } : target,
        ),
      }
    );
  },
  changePause(item, { month, pick }) {
    const pause = picked(item.pauses, pick);
    const from = pause && pick % 2 === 0 ? getMonth(pause.from) : month;
    return pause && { item: changePause(item, pause, from, shiftMonth(from, pick % 5)) };
  },
  pause: (item, { month, pick }) => ({
    item: pauseItem(item, month, pick % 5 < 4 ? shiftMonth(month, pick % 5) : undefined),
    from: month,
  }),
  unpause: (item, { month }) => ({ item: unpauseItem(item, month), from: month }),
  removePause(item, { pick }) {
    const pause = picked(item.pauses, pick);
    return pause && { item: removePause(item, pause), from: getMonth(pause.from) };
  },
  end: (item, { end }) => ({ item: endItemWithDefaultMode(item, end, TODAY) }),
  resume: (item, { day }) =>
    day > item.end?.date &&
    item.schedules.every(({ value }) => !isOneOff(value)) && {
      item: resumeItem(item, day),
      from: getMonth(item.end.date),
      typedDate: day,
    },
  start: (item, { month }) => ({ item: moveStart(item, month) }),
  mode: (item) => ({
    item: { ...item, bookingMode: item.bookingMode === 'due' ? 'spread' : 'due' },
    from: '9999',
  }),
  payment(item, { pick, override }) {
    const payment = pickPayment(item, pick);
    return payment && { item: overridePayment(item, payment.key, override), from: payment.key };
  },
  paymentForm(item, { pick, cents, day }) {
    const payment = pickPayment(item, pick);
    return (
      payment && {
        item: changePayment(payment, { amountCents: cents, dueDate: day, isPaid: false }),
      }
    );
  },
  entry(item, step) {
    const entry = pickEntry(item, step);
    const operation = picked([deleteEntry, restoreEntry, setEntryAmount], step.pick);
    return entry && { item: operation(entry, step.cents), from: entry.payment.key };
  },
};

export const anyItemEdit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'dueDate', 'amount'),
  scopeName: fc.constantFrom('default', 'default', 'other', 'correction'),
  historyName: fc.constantFrom('amounts', 'schedules', 'schedules', 'payers', 'shared'),
  personId: fc.constantFrom('person-2', 'person-1'),
  pick: anyPick,
  cents: anyAmount,
  day: anyDay,
  month: anyMonth,
  schedule: anyCommonSchedule,
  end: fc.oneof(anyEnd, sometimes(anyEnd)),
  override: fc.oneof(
    fc.record({ amountCents: anyAmount }),
    fc.record({ dueDate: anyDay }),
    fc.constantFrom({ isSkipped: true }, { isPaid: true }),
  ),
});

export const applyItemEdit = (item, step) => EDITS[step.name](item, step) || undefined;
