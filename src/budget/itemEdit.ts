import { getLaterMonth, monthOf } from './calendar';
import { INTERVAL_PRESETS, isMonthly } from './interval';
import { type EditScope, reviseTerms } from './revise';
import { endsBeforeMonth, firstMonthOf, termsIn } from './terms';
import { DEFAULT_REMINDER_DAYS } from '../constants/defaults';
import { FIRST_MONTH } from '../constants/limits';
import type { Month, Timestamp } from '../types/calendar';
import type { BookingMode, ItemKind, RecurringItem, Terms } from '../types/item';

/** What the editor holds: the fields of the whole item, and the terms of this month. */
export interface ItemEdit {
  whole: Pick<
    RecurringItem,
    'kind' | 'name' | 'categoryId' | 'yearlyMode' | 'endDate' | 'remind' | 'remindDaysBefore'
  >;
  terms: Terms;
}

/** Income waits for its month, so that a bonus is not counted before it comes. */
export const defaultMode = (kind: ItemKind): BookingMode => (kind === 'income' ? 'due' : 'spread');

export const defaultCategory = (kind: ItemKind) => (kind === 'income' ? 'work' : 'uncategorised');

/** A monthly item that still lacks its name and amount. */
export function blankItem(
  given: Pick<RecurringItem, 'id' | 'kind' | 'categoryId' | 'personId' | 'startDate'>,
  now: Timestamp,
): RecurringItem {
  return {
    ...given,
    ...INTERVAL_PRESETS.monthly,
    name: '',
    amountCents: 0,
    shared: false,
    yearlyMode: defaultMode(given.kind),
    remind: false,
    remindDaysBefore: DEFAULT_REMINDER_DAYS,
    changes: [],
    pauses: [],
    createdAt: now,
    updatedAt: now,
  };
}

export const hasPast = (item: RecurringItem, thisMonth: Month) => firstMonthOf(item) < thisMonth;

/** The scope starts at `from` and includes `thisMonth`, because the editor showed its terms. */
export function createScope(from: Month, thisMonth: Month): EditScope {
  return { from, through: getLaterMonth(from, thisMonth) };
}

/** Starts at `thisMonth`, or covers the whole item if it has no earlier entries. */
export function getDefaultScope(item: RecurringItem, thisMonth: Month): EditScope {
  return createScope(hasPast(item, thisMonth) ? thisMonth : FIRST_MONTH, thisMonth);
}

export function applyEdit(
  item: RecurringItem,
  { whole, terms }: ItemEdit,
  thisMonth: Month,
  scope: EditScope,
): RecurringItem {
  const updated = { ...item, ...whole };
  if (scope.from === FIRST_MONTH) return reviseTerms(updated, thisMonth, terms, scope);

  // Both adjustments prevent empty months between the previous schedule and the edited one.
  const current = termsIn(item, thisMonth);
  const spreadStartsLate =
    terms.spreadFrom !== current.spreadFrom && scope.from < (terms.spreadFrom ?? FIRST_MONTH);
  const spreadFrom = spreadStartsLate ? scope.from : terms.spreadFrom;

  const staysMonthly = !endsBeforeMonth(item, thisMonth) && isMonthly(current) && isMonthly(terms);
  const scheduleFrom = scope.scheduleFrom ?? (staysMonthly ? monthOf(terms.startDate) : undefined);

  return reviseTerms(updated, thisMonth, { ...terms, spreadFrom }, { ...scope, scheduleFrom });
}
