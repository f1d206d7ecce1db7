// The changes of an item's four histories as one list.
import { compareText } from './collections';
import { isSameFrequency } from './interval';
import type { Occurrence } from './occurrences';
import { moveAnchor } from './schedule';
import { findFirstOccurrence, getFirstOccurrence, getTerms, type Terms } from './terms';
import type { PaymentKey, RecurringItem } from '../types/item';

const HISTORY_NAMES = ['schedules', 'amounts', 'payers', 'shared'] as const;

/** The initial value of one history, or one of its changes. */
export interface HistoryStep {
  name: (typeof HISTORY_NAMES)[number];
  from: PaymentKey;
  /** The `from` of the step before it in the same history. Undefined for the initial value. */
  previousFrom: PaymentKey | undefined;
  /** The first counted occurrence that it applies to. */
  first: Occurrence;
  /** Whether `first` is the first occurrence of another frequency, whose price it then sets. */
  startsFrequency: boolean;
}

function listFrequencyStartKeys(item: RecurringItem) {
  return item.schedules
    .filter(
      ({ value }, index) => !isSameFrequency(value, item.schedules[index - 1]?.value ?? value),
    )
    .map(({ from }) => findFirstOccurrence(item, from)?.key);
}

/** False for a schedule that was replaced before the item's start. */
const hasOwnOccurrence = (item: RecurringItem, { from, first }: HistoryStep) =>
  first.schedule === getTerms(item, from).schedule;

/** Lists the steps, latest first. Of the histories without a change, only the amount is listed. */
export function listHistorySteps(item: RecurringItem): HistoryStep[] {
  const frequencyStartKeys = listFrequencyStartKeys(item);
  return HISTORY_NAMES.filter((name) => name === 'amounts' || item[name].length > 1)
    .flatMap((name) =>
      item[name].map(({ from }, index): HistoryStep => {
        const first = findFirstOccurrence(item, from) ?? getFirstOccurrence(item);
        const startsFrequency = index > 0 && frequencyStartKeys.includes(first.key);
        return { name, from, previousFrom: item[name][index - 1]?.from, first, startsFrequency };
      }),
    )
    .filter((step) => step.name !== 'schedules' || hasOwnOccurrence(item, step))
    .sort((a, b) => compareText(b.from, a.from));
}

/** False for an initial value, and for the first price of a frequency, which follows its schedule. */
export function canMoveStep({ name, previousFrom, startsFrequency }: HistoryStep): boolean {
  return previousFrom !== undefined && !(name === 'amounts' && startsFrequency);
}

/** The terms from `step` on, with their schedule anchored on its first occurrence. */
export function getStepTerms(item: RecurringItem, { from, first }: HistoryStep): Terms {
  return { ...getTerms(item, from), schedule: moveAnchor(first.schedule, first.scheduledDate) };
}
