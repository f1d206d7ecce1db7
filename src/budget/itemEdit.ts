import { INTERVAL_PRESETS } from './interval';
import { type Reach, reviseTerms } from './revise';
import { firstMonthOf, termsIn } from './terms';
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

/** From a month on, and at least through this month, whose terms the editor showed. */
export function reachFrom(from: Month, thisMonth: Month): Reach {
  return { from, through: from > thisMonth ? from : thisMonth };
}

/** An edit applies from this month, or from the start to an item that has no past to keep. */
export function usualReach(item: RecurringItem, thisMonth: Month): Reach {
  return reachFrom(hasPast(item, thisMonth) ? thisMonth : FIRST_MONTH, thisMonth);
}

export function applyEdit(item: RecurringItem, edit: ItemEdit, thisMonth: Month, reach: Reach) {
  const { spreadFrom } = edit.terms;
  // A new schedule that is spread ahead of its first due date leaves no gap after the old one.
  const wouldLeaveGap =
    reach.from !== FIRST_MONTH &&
    spreadFrom !== termsIn(item, thisMonth).spreadFrom &&
    reach.from < (spreadFrom ?? FIRST_MONTH);
  const terms = wouldLeaveGap ? { ...edit.terms, spreadFrom: reach.from } : edit.terms;
  return reviseTerms({ ...item, ...edit.whole }, thisMonth, terms, reach);
}
