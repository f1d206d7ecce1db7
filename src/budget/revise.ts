import { getLaterMonth } from './calendar';
import { ascending, type NonEmpty } from './collections';
import { sameInterval } from './interval';
import { firstMonthUnder, pickTerms, termsIn } from './terms';
import { FIRST_MONTH, LAST_MONTH } from '../constants/limits';
import type { Month } from '../types/calendar';
import type { RecurringItem, Terms, TermsChange } from '../types/item';

/** Fields of `Terms` that are compared and written as one unit. */
type FieldGroup = readonly (keyof Terms)[];

const AMOUNT_FIELDS: FieldGroup = ['amountCents'];
const SCHEDULE_FIELDS: FieldGroup = ['startDate', 'spreadFrom', 'intervalUnit', 'intervalCount'];
const OWNERSHIP_GROUPS: readonly FieldGroup[] = [['personId'], ['shared']];

const areFieldsEqual = (fields: FieldGroup, a: Terms, b: Terms) =>
  fields.every((key) => a[key] === b[key]);

export const areTermsEqual = (a: Terms, b: Terms) =>
  [AMOUNT_FIELDS, SCHEDULE_FIELDS, ...OWNERSHIP_GROUPS].every((fields) =>
    areFieldsEqual(fields, a, b),
  );

/** The inclusive range of months in which an edit overwrites the stored terms. */
export interface EditScope {
  from: Month;
  through: Month;
  /** Delays an edited schedule until this month, if that is later than `from`. */
  scheduleFrom?: Month;
}

export const ALL_MONTHS: EditScope = { from: FIRST_MONTH, through: LAST_MONTH };

/** An item's history as steps. The first holds the terms that it began with. */
export function stepsOf(item: RecurringItem): NonEmpty<TermsChange> {
  return [{ ...pickTerms(item), from: FIRST_MONTH }, ...item.changes];
}

/** The item with this history, less the steps that change nothing or never book. */
function withSteps(item: RecurringItem, steps: readonly TermsChange[]): RecurringItem {
  const [first = item, ...changes] = steps.filter((step, at) => {
    const previous = steps[at - 1];
    return !previous || !areTermsEqual(previous, step);
  });
  const [second] = changes;
  if (second && [first, second].every((terms) => firstMonthUnder(item, terms) >= second.from)) {
    return withSteps(item, changes);
  }
  return { ...item, ...pickTerms(first), changes };
}

/**
 * Copies `fields` from `edited` to every step in the scope, and to later steps up to the first
 * one that has its own value for them. Steps that match `isExcluded` keep their values.
 */
function overwriteFields(
  item: RecurringItem,
  fields: FieldGroup,
  edited: Terms,
  { from, through }: EditScope,
  isExcluded: (step: TermsChange) => boolean = () => false,
): RecurringItem {
  const values = Object.fromEntries(fields.map((key) => [key, edited[key]]));
  const steps: TermsChange[] = stepsOf(item).filter((step) => step.from !== from);
  steps.push({ ...pickTerms(termsIn(item, from)), from });
  steps.sort((a, b) => ascending(a.from, b.from));

  const inherited = termsIn(item, through);
  const stopStep = steps.find(
    (step) => step.from > through && !areFieldsEqual(fields, step, inherited),
  );
  const isOverwritten = (step: TermsChange) =>
    step.from >= from && (!stopStep || step.from < stopStep.from) && !isExcluded(step);
  return withSteps(
    item,
    steps.map((step) => (isOverwritten(step) ? { ...step, ...values } : step)),
  );
}

function getScheduleScope({ from, through, scheduleFrom = from }: EditScope): EditScope {
  return { from: getLaterMonth(from, scheduleFrom), through: getLaterMonth(through, scheduleFrom) };
}

/**
 * Applies the fields in which `edited` differs from the terms of `shownMonth`. Months before
 * `scope.from` never change, and unedited fields keep their history.
 */
export function reviseTerms(
  item: RecurringItem,
  shownMonth: Month,
  edited: Terms,
  scope: EditScope,
): RecurringItem {
  const shown = termsIn(item, shownMonth);
  const isEdited = (fields: FieldGroup) => !areFieldsEqual(fields, shown, edited);
  let revised = item;

  if (isEdited(AMOUNT_FIELDS) && !sameInterval(shown, edited)) {
    // Written as one unit, so that a later step's monthly amount cannot become a yearly one.
    const fields = [...AMOUNT_FIELDS, ...SCHEDULE_FIELDS];
    revised = overwriteFields(revised, fields, edited, getScheduleScope(scope));
  } else {
    if (isEdited(AMOUNT_FIELDS)) {
      const hadOtherInterval = (step: TermsChange) =>
        step.from < shownMonth && !sameInterval(step, shown);
      revised = overwriteFields(revised, AMOUNT_FIELDS, edited, scope, hadOtherInterval);
    }
    if (isEdited(SCHEDULE_FIELDS)) {
      revised = overwriteFields(revised, SCHEDULE_FIELDS, edited, getScheduleScope(scope));
    }
  }
  for (const fields of OWNERSHIP_GROUPS.filter(isEdited)) {
    revised = overwriteFields(revised, fields, edited, scope);
  }
  return revised;
}

function changeAt(item: RecurringItem, month: Month, change: Partial<Terms>): RecurringItem {
  const edited = { ...termsIn(item, month), ...change };
  return reviseTerms(item, month, edited, { from: month, through: month });
}

/** Corrects the amount of the step that begins in a month, or begins a step there. */
export function setAmountFrom(item: RecurringItem, from: Month, amountCents: number) {
  return changeAt(item, from, { amountCents });
}

/** Lets the terms before a step go on, in the later steps that took over from it too. */
export function removeStep(item: RecurringItem, from: Month): RecurringItem {
  const previous = stepsOf(item)
    .filter((step) => step.from < from)
    .pop();
  return previous ? changeAt(item, from, pickTerms(previous)) : item;
}

export function setSharedFrom(item: RecurringItem, from: Month, shared: boolean) {
  return changeAt(item, from, { shared });
}

/** Gives an item to one person in all of its months. */
export function assignTo(item: RecurringItem, personId: string): RecurringItem {
  const steps = stepsOf(item);
  if (steps.every((step) => step.personId === personId)) return item;
  return withSteps(
    item,
    steps.map((step) => ({ ...step, personId })),
  );
}

/** Lets a step begin in another month between its neighbours. */
export function moveStep(item: RecurringItem, from: Month, to: Month): RecurringItem {
  return withSteps(
    item,
    stepsOf(item).map((step) => (step.from === from ? { ...step, from: to } : step)),
  );
}
