import { monthOf } from './calendar';
import { ascending, type NonEmpty } from './collections';
import { isMonthly, sameInterval } from './interval';
import { firstMonthUnder, pickTerms, termsIn } from './terms';
import { FIRST_MONTH, LAST_MONTH } from '../constants/limits';
import type { Month } from '../types/calendar';
import type { RecurringItem, Terms, TermsChange } from '../types/item';

type Aspect = readonly (keyof Terms)[];

const AMOUNT: Aspect = ['amountCents'];
const SCHEDULE: Aspect = ['startDate', 'spreadFrom', 'intervalUnit', 'intervalCount'];
/** What can change independently of the rest. */
const ASPECTS: readonly Aspect[] = [AMOUNT, SCHEDULE, ['personId'], ['shared']];

const agree = (aspect: Aspect, a: Terms, b: Terms) => aspect.every((key) => a[key] === b[key]);

export const sameTerms = (a: Terms, b: Terms) => ASPECTS.every((aspect) => agree(aspect, a, b));

/** The months on which an edit is imposed, whatever they held. */
export interface Reach {
  from: Month;
  through: Month;
}

export const ALL_MONTHS: Reach = { from: FIRST_MONTH, through: LAST_MONTH };

/** An item's history as steps. The first holds the terms that it began with. */
export function stepsOf(item: RecurringItem): NonEmpty<TermsChange> {
  return [{ ...pickTerms(item), from: FIRST_MONTH }, ...item.changes];
}

/** The item with this history, less the steps that change nothing or never book. */
function withSteps(item: RecurringItem, steps: readonly TermsChange[]): RecurringItem {
  const [first = item, ...changes] = steps.filter((step, at) => {
    const previous = steps[at - 1];
    return !previous || !sameTerms(previous, step);
  });
  const [second] = changes;
  if (second && [first, second].every((terms) => firstMonthUnder(item, terms) >= second.from)) {
    return withSteps(item, changes);
  }
  return { ...item, ...pickTerms(first), changes };
}

/** Sets one aspect within the reach, and after it until a step that has a change of its own. */
function impose(
  item: RecurringItem,
  aspect: Aspect,
  edited: Terms,
  { from, through }: Reach,
  spares: (step: TermsChange) => boolean = () => false,
): RecurringItem {
  const values = Object.fromEntries(aspect.map((key) => [key, edited[key]]));
  const steps: TermsChange[] = stepsOf(item).filter((step) => step.from !== from);
  steps.push({ ...pickTerms(termsIn(item, from)), from });
  steps.sort((a, b) => ascending(a.from, b.from));

  const inherited = termsIn(item, through);
  const stop = steps.find((step) => step.from > through && !agree(aspect, step, inherited));
  const takesIt = (step: TermsChange) =>
    step.from >= from && (!stop || step.from < stop.from) && !spares(step);
  return withSteps(
    item,
    steps.map((step) => (takesIt(step) ? { ...step, ...values } : step)),
  );
}

/**
 * Applies what the user changed in the terms of `shownMonth`. Months before `reach.from` never
 * move, and what the user left alone keeps its own history.
 */
export function reviseTerms(
  item: RecurringItem,
  shownMonth: Month,
  edited: Terms,
  reach: Reach,
): RecurringItem {
  const shown = termsIn(item, shownMonth);
  const keepsInterval = sameInterval(shown, edited);

  return ASPECTS.filter((aspect) => !agree(aspect, shown, edited)).reduce((revised, aspect) => {
    if (aspect === AMOUNT && keepsInterval) {
      // A yearly amount is no correction of what was once paid monthly.
      const spares = (step: TermsChange) => step.from < shownMonth && !sameInterval(step, shown);
      return impose(revised, aspect, edited, reach, spares);
    }
    const dueMonth = monthOf(edited.startDate);
    const movesDueDay = aspect === SCHEDULE && keepsInterval && isMonthly(edited);
    if (movesDueDay && reach.from !== FIRST_MONTH && dueMonth > reach.from) {
      // Until the new due day first comes the old one holds, so that no month goes unpaid.
      const through = dueMonth > reach.through ? dueMonth : reach.through;
      return impose(revised, aspect, edited, { from: dueMonth, through });
    }
    return impose(revised, aspect, edited, reach);
  }, item);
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
