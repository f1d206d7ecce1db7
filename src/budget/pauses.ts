import { monthsBetween, shiftMonth } from './calendar';
import { ascending } from './collections';
import { LAST_MONTH } from '../constants/limits';
import type { Month } from '../types/calendar';
import type { Pause, RecurringItem } from '../types/item';

const endOf = (pause: Pause): Month => pause.to ?? LAST_MONTH;

const covers = (pause: Pause, month: Month) => pause.from <= month && month <= endOf(pause);

export function pauseIn(item: RecurringItem, month: Month): Pause | undefined {
  return item.pauses.find((pause) => covers(pause, month));
}

/** Sorts pauses, and joins those that touch or overlap. */
export function joinPauses(pauses: readonly Pause[]): Pause[] {
  const joined: Pause[] = [];
  for (const pause of [...pauses].sort((a, b) => ascending(a.from, b.from))) {
    const last = joined[joined.length - 1];
    if (!last || monthsBetween(endOf(last), pause.from) > 1) joined.push({ ...pause });
    else if (endOf(pause) > endOf(last)) last.to = pause.to;
  }
  return joined;
}

/** Lets `month` book again, and keeps the paused months before it as they were. */
export function resumeIn(pauses: readonly Pause[], month: Month): Pause[] {
  return pauses.flatMap((pause) => {
    if (!covers(pause, month)) return [pause];
    return pause.from < month ? [{ from: pause.from, to: shiftMonth(month, -1) }] : [];
  });
}
