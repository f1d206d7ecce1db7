// These months are set by the action that causes them, so that its Undo reverts them too.
import { findFirstMonth } from '../budget/creationDates';
import { findCouple, updateSplitStart } from '../budget/split';
import type { Day } from '../types/calendar';
import type { StoredState } from '../types/household';

interface State extends StoredState {
  session: { today: Day };
}

/** Sets `settings.firstMonth` once the household has an item. */
export function recordFirstMonth<Root extends State>(state: Root, previous: Root): Root {
  if (state.settings.firstMonth || state.recurringItems === previous.recurringItems) return state;
  const firstMonth = findFirstMonth(state.recurringItems);
  return firstMonth ? { ...state, settings: { ...state.settings, firstMonth } } : state;
}

/** Switches Fair Split on in the first month in which the household has two people and Pro. */
export function recordSplitStart<Root extends State>(state: Root): Root {
  if (!state.device.proOwned || !findCouple(state.people)) return state;
  const splitSettings = updateSplitStart(state.splitSettings, state.session.today);
  return splitSettings === state.splitSettings ? state : { ...state, splitSettings };
}
