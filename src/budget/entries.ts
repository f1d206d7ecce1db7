import { type CalendarMonth, firstDayOf, monthIndex } from './calendar';
import type { EntryEdits } from './edits';
import { countsInDays, cycleLength, monthlyShare } from './interval';
import { firstParts } from './money';
import { pauseIn } from './pauses';
import { dueDatesIn } from './schedule';
import { endsBeforeMonth, firstMonthUnder, isSpread, termsIn } from './terms';
import type { Day, Month } from '../types/calendar';
import type { RegularEntry } from '../types/entry';
import type { RecurringItem, Terms } from '../types/item';

/** A generated entry, with what it was generated from. */
export interface BookedEntry extends RegularEntry {
  item: RecurringItem;
  terms: Terms;
  /** Whether it is a month's share of a bill rather than a payment. */
  spread: boolean;
  /** The amount without any override. */
  plannedCents: number;
  /** The days of this month on which money really moves. A share may have none, or several. */
  paymentDates: Day[];
}

export const entryId = (itemId: string, slot: Month | Day): string => `${itemId}@${slot}`;

/** An entry goes by its month, unless the item can have several in one. */
export function goesByDate(item: RecurringItem, terms: Terms): boolean {
  return countsInDays(terms) && !isSpread(item, terms);
}

function shareIn(terms: Terms, { index }: CalendarMonth): number {
  if (countsInDays(terms)) return monthlyShare(terms);
  const cycle = cycleLength(terms);
  const endsCycle = (index + 1 - monthIndex(terms.startDate)) % cycle === 0;
  return endsCycle
    ? terms.amountCents - firstParts(terms.amountCents, cycle, cycle - 1)
    : monthlyShare(terms);
}

/** What one item books in one month, deleted entries included. Every figure starts here. */
export function itemEntriesIn(
  item: RecurringItem,
  calendar: CalendarMonth,
  edits: EntryEdits,
): BookedEntry[] {
  const { month } = calendar;
  const { endDate } = item;
  if (endsBeforeMonth(item, month) || pauseIn(item, month)) return [];

  const terms = termsIn(item, month);
  const spread = isSpread(item, terms);
  const scheduled = dueDatesIn(terms, [calendar]);
  const dueDates = endDate ? scheduled.filter((date) => date <= endDate) : scheduled;

  const book = (dueDate: Day, plannedCents: number, paymentDates: Day[]): BookedEntry => {
    const id = entryId(item.id, goesByDate(item, terms) ? dueDate : month);
    const edit = edits.of(item.id, month)?.find((candidate) => candidate.id === id);
    return {
      id,
      kind: 'regular',
      itemId: item.id,
      month,
      dueDate,
      amountCents: edit?.overridden ? edit.amountCents : plannedCents,
      overridden: edit?.overridden ?? false,
      deleted: edit?.deleted ?? false,
      item,
      terms,
      spread,
      plannedCents,
      paymentDates,
    };
  };

  if (!spread) return dueDates.map((date) => book(date, terms.amountCents, [date]));
  if (month < firstMonthUnder(item, terms)) return [];
  return [book(dueDates[0] ?? firstDayOf(month), shareIn(terms, calendar), dueDates)];
}

/** The row that stores a generated entry. */
export function toStoredEntry(entry: RegularEntry): RegularEntry {
  const { id, kind, itemId, month, dueDate, amountCents, overridden, deleted } = entry;
  return { id, kind, itemId, month, dueDate, amountCents, overridden, deleted };
}
