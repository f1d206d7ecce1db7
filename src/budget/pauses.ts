import { countDaysBetween } from './calendar';
import { compareText } from './collections';
import { findIndexAt } from './history';
import { LAST_DAY } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { Pause, RecurringItem } from '../types/item';

export const getPauseEnd = (pause: Pause): Day => pause.to ?? LAST_DAY;

export function findPause({ pauses }: RecurringItem, day: Day): Pause | undefined {
  if (pauses.length === 0) return undefined;
  const pause = pauses[findIndexAt(pauses, day)];
  return pause && day <= getPauseEnd(pause) ? pause : undefined;
}

/** `item` as if its open-ended pause, if it has one, had not been set. */
export function removeOpenPause(item: RecurringItem): RecurringItem {
  return findPause(item, LAST_DAY) ? { ...item, pauses: item.pauses.slice(0, -1) } : item;
}

/** Sorts `pauses`, and merges those that overlap or are adjacent. */
export function mergePauses(pauses: readonly Pause[]): Pause[] {
  const merged: Pause[] = [];
  for (const pause of [...pauses].sort((a, b) => compareText(a.from, b.from))) {
    const last = merged.at(-1);
    if (!last || countDaysBetween(getPauseEnd(last), pause.from) > 1) {
      merged.push({ ...pause });
    } else {
      if (getPauseEnd(pause) > getPauseEnd(last)) last.to = pause.to;
      if (pause.formerEnd) last.formerEnd ??= pause.formerEnd;
    }
  }
  return merged;
}
