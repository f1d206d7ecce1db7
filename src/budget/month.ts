import { getCalendarMonth, getMonthIndex } from './calendar';
import { compileItems } from './compiledItem';
import { type Entry, forEachEntry } from './entries';
import { calculatePercent } from './money';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** All that months are generated from: the real household's, or a scenario's. */
export interface Ledger {
  items: readonly RecurringItem[];
  /** Shares are multiples of this many cents: 100 for a currency without decimals. */
  roundingUnit: number;
}

export interface MonthTotals {
  month: Month;
  incomeCents: number;
  expenseCents: number;
  availableCents: number;
}

export interface BookedMonth extends MonthTotals {
  income: Entry[];
  expenses: Entry[];
  /** Entries that the user deleted. They count nowhere. */
  deleted: Entry[];
}

/** The month generator. */
export function bookMonth({ items, roundingUnit }: Ledger, month: Month): BookedMonth {
  const calendar = getCalendarMonth(getMonthIndex(month));
  const income: Entry[] = [];
  const expenses: Entry[] = [];
  const deleted: Entry[] = [];
  let incomeCents = 0;
  let expenseCents = 0;

  function addEntry(entry: Entry): void {
    if (entry.isDeleted) {
      deleted.push(entry);
    } else if (entry.item.kind === 'income') {
      income.push(entry);
      incomeCents += entry.amountCents;
    } else {
      expenses.push(entry);
      expenseCents += entry.amountCents;
    }
  }

  compileItems(items).forEach((compiled) =>
    forEachEntry(compiled, calendar, roundingUnit, addEntry),
  );
  const availableCents = incomeCents - expenseCents;
  return { month, income, expenses, deleted, incomeCents, expenseCents, availableCents };
}

/** Percentages of income that always add up to 100. There are none without income. */
export function calculateIncomeShares(totals: Pick<MonthTotals, 'incomeCents' | 'expenseCents'>) {
  const fixed = calculatePercent(totals.expenseCents, totals.incomeCents);
  return fixed === undefined ? undefined : { fixed, available: 100 - fixed };
}
