import { sumBy } from './collections';
import { type Entry, getCentsPaidBy, isEntryShared } from './entries';
import { percentOf, proportionOf } from './money';
import type { BookedMonth } from './month';
import type { Month } from '../types/calendar';
import type { Person } from '../types/household';
import type { SplitSettings } from '../types/split';

export type Couple = readonly [Person, Person];

export interface Transfer {
  fromPersonId: string;
  toPersonId: string;
  amountCents: number;
}

interface Part {
  person: Person;
  percent: number;
  shareCents: number;
  paidCents: number;
}

export interface MonthSplit {
  month: Month;
  sharedCents: number;
  parts: [Part, Part];
  /** What evens the month out. There is none when each has paid their share. */
  transfer?: Transfer;
}

const centsOf = (entries: readonly Entry[], person?: Person) =>
  sumBy(entries, (entry) => (person ? getCentsPaidBy(entry, person.id) : entry.amountCents));

function firstPersonRatio(booked: BookedMonth, first: Person, settings: SplitSettings) {
  if (settings.mode === 'custom') return { part: settings.customPercentPerson1, whole: 100 };
  if (settings.mode === 'equal' || booked.incomeCents === 0) return { part: 1, whole: 2 };
  return { part: centsOf(booked.income, first), whole: booked.incomeCents };
}

export function splitMonth(
  booked: BookedMonth,
  couple: Couple,
  settings: SplitSettings,
): MonthSplit {
  const [first, second] = couple;
  const shared = booked.expenses.filter(isEntryShared);
  const sharedCents = centsOf(shared);
  const { part, whole } = firstPersonRatio(booked, first, settings);

  const percent = percentOf(part, whole) ?? 0;
  const shareCents = proportionOf(sharedCents, part, whole);
  const paidCents = centsOf(shared, first);
  const [from, to] = paidCents > shareCents ? [second, first] : couple;
  const amountCents = Math.abs(paidCents - shareCents);

  return {
    month: booked.month,
    sharedCents,
    parts: [
      { person: first, percent, shareCents, paidCents },
      {
        person: second,
        percent: 100 - percent,
        shareCents: sharedCents - shareCents,
        paidCents: sharedCents - paidCents,
      },
    ],
    transfer: amountCents ? { fromPersonId: from.id, toPersonId: to.id, amountCents } : undefined,
  };
}
