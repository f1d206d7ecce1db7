import { getDayOfMonth, getMonth, shiftMonth } from './calendar';
import { sumBy } from './collections';
import { type Entry, getCentsPaidBy, isEntryShared } from './entries';
import { calculatePercent, calculateProportion } from './money';
import type { BookedMonth } from './month';
import type { Day, Month } from '../types/calendar';
import type { Person } from '../types/household';
import type { RecurringItem } from '../types/item';
import type { SplitRule, SplitSettings } from '../types/split';

type Couple = readonly [Person, Person];

interface PersonShare {
  person: Person;
  percent: number;
  shareCents: number;
  paidCents: number;
}

export interface MonthSplit {
  month: Month;
  sharedCents: number;
  shares: [PersonShare, PersonShare];
  /** What the second person owes the first. Negative if the first owes the second. */
  balanceCents: number;
}

export const findCouple = ([first, second]: readonly Person[]): Couple | undefined =>
  first && second && [first, second];

export const isEverShared = ({ kind, shared }: RecurringItem): boolean =>
  kind === 'expense' && shared.some(({ value }) => value);

/** Whether `item` can enter the result of `splitMonth`. */
export const affectsSplit = (item: RecurringItem): boolean =>
  item.kind === 'income' || isEverShared(item);

/** Whether the clock has run on from the pending start to `today`, instead of being set forward. */
function isPendingStartConfirmed(settings: SplitSettings, startMonth: Month, today: Day): boolean {
  const { pendingStartMonth, pendingStartDay = 1 } = settings;
  if (!pendingStartMonth) return false;
  const [month, day] = [getMonth(today), getDayOfMonth(today)];
  if (shiftMonth(pendingStartMonth, 1) < startMonth) {
    return month > pendingStartMonth && month < startMonth;
  }
  // No month lies between the two, so the clock must show a later day within less than a month.
  return month === startMonth
    ? day < pendingStartDay
    : month === pendingStartMonth && day > pendingStartDay;
}

/**
 * Returns the settings of a split that is on `today`, or `settings` if nothing changes.
 * If `today` precedes `startMonth`, the clock was ahead then or is behind now. The start moves back
 * only once the clock has run on from there, so a clock that is briefly behind leaves no settlement.
 */
export function updateSplitStart(settings: SplitSettings, today: Day): SplitSettings {
  const { startMonth, pendingStartMonth, pendingStartDay, ...rules } = settings;
  const thisMonth = getMonth(today);
  if (!startMonth) return { ...rules, startMonth: thisMonth };
  if (isPendingStartConfirmed(settings, startMonth, today)) {
    return { ...rules, startMonth: pendingStartMonth };
  }
  if (thisMonth >= startMonth) return pendingStartMonth ? { ...rules, startMonth } : settings;
  if (thisMonth === pendingStartMonth) return settings;
  return { ...settings, pendingStartMonth: thisMonth, pendingStartDay: getDayOfMonth(today) };
}

export function getSplitRule(settings: SplitSettings, month: Month): SplitRule {
  const { mode, customPercentPerson1 } =
    settings.pastRules?.find(({ through }) => month <= through) ?? settings;
  return { mode, customPercentPerson1 };
}

/** Applies `change` from `month` on. Earlier months keep their rules. */
export function changeSplitRule(
  settings: SplitSettings,
  month: Month,
  change: Partial<SplitRule>,
): SplitSettings {
  // Without a settled month, the rule also applies if `updateSplitStart` moves the start back.
  const isFirstMonth = !!settings.startMonth && month <= settings.startMonth;
  if (isFirstMonth && !settings.pastRules?.length) return { ...settings, ...change };

  const through = shiftMonth(month, -1);
  const pastRules = [
    ...(settings.pastRules ?? []).filter((rule) => rule.through < through),
    { ...getSplitRule(settings, through), through },
  ];
  return { ...settings, ...getSplitRule(settings, month), ...change, pastRules };
}

const sumPaidBy = (entries: readonly Entry[], person: Person) =>
  sumBy(entries, (entry) => getCentsPaidBy(entry, person.id));

function getFirstPersonRatio(booked: BookedMonth, first: Person, rule: SplitRule) {
  if (rule.mode === 'custom') return { numerator: rule.customPercentPerson1, denominator: 100 };
  if (rule.mode === 'equal' || booked.incomeCents === 0) return { numerator: 1, denominator: 2 };
  return { numerator: sumPaidBy(booked.income, first), denominator: booked.incomeCents };
}

/** Splits the shared costs of `booked` by the rule that applies to its month. */
export function splitMonth(
  booked: BookedMonth,
  [first, second]: Couple,
  settings: SplitSettings,
  roundingUnit: number,
): MonthSplit {
  const shared = booked.expenses.filter(isEntryShared);
  const sharedCents = sumBy(shared, ({ amountCents }) => amountCents);
  const rule = getSplitRule(settings, booked.month);
  const { numerator, denominator } = getFirstPersonRatio(booked, first, rule);

  const percent = calculatePercent(numerator, denominator) ?? 0;
  const shareUnits = calculateProportion(sharedCents, numerator, denominator * roundingUnit);
  // After a change of currency, `sharedCents` need not be a multiple of `roundingUnit`.
  const shareCents = Math.min(shareUnits * roundingUnit, sharedCents);
  const paidCents = sumPaidBy(shared, first);

  return {
    month: booked.month,
    sharedCents,
    shares: [
      { person: first, percent, shareCents, paidCents },
      {
        person: second,
        percent: 100 - percent,
        shareCents: sharedCents - shareCents,
        paidCents: sharedCents - paidCents,
      },
    ],
    balanceCents: paidCents - shareCents,
  };
}
