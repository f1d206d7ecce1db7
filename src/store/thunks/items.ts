import type { AppThunk } from '..';
import { firstDayOf } from '../../budget/calendar';
import { NO_EDITS } from '../../budget/edits';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { blankItem, defaultCategory } from '../../budget/itemEdit';
import { searchKey } from '../../budget/names';
import { nextPayment } from '../../budget/payments';
import { startsWithinACycle } from '../../budget/schedule';
import { pickTerms, termsIn } from '../../budget/terms';
import { ITEM_PRESETS } from '../../constants/presets';
import type { Day } from '../../types/calendar';
import type { ItemKind, RecurringItem } from '../../types/item';
import { itemsSaved } from '../events';
import { selectStarterCategory } from '../selectors/categories';
import { selectFirstPerson, selectThisMonth, selectToday } from '../selectors/household';
import { selectItemSummaries } from '../selectors/items';

/** A new item for a form to fill in. Nothing is stored yet. */
export const draftItem =
  (kind: ItemKind, startDate?: Day): AppThunk<RecurringItem> =>
  (_, getState, { newId, clock }) => {
    const state = getState();
    const given = {
      id: newId(),
      kind,
      categoryId: selectStarterCategory(state, defaultCategory(kind)).id,
      personId: selectFirstPerson(state).id,
      startDate: startDate ?? selectToday(state),
    };
    return blankItem(given, clock.now().toISOString());
  };

/** A new item like another as it stands today. It begins this month, and has no past. */
export const draftCopy =
  (original: RecurringItem): AppThunk<RecurringItem> =>
  (dispatch, getState) => {
    const thisMonth = selectThisMonth(getState());
    const { kind, name, categoryId, yearlyMode, remind, remindDaysBefore } = original;
    const next = nextPayment(
      { ...original, endDate: undefined, pauses: [] },
      NO_EDITS,
      firstDayOf(thisMonth),
    );
    const draft = dispatch(draftItem(kind, next?.dueDate));
    const { startDate } = draft;
    const terms = { ...pickTerms(termsIn(original, thisMonth)), startDate };
    const spreadFrom = startsWithinACycle(terms, selectToday(getState())) ? thisMonth : undefined;
    return {
      ...draft,
      ...terms,
      spreadFrom,
      name,
      categoryId,
      yearlyMode,
      remind,
      remindDaysBefore,
    };
  };

/** The common items that the household does not have yet, each still without its amount. */
export const draftPresets = (): AppThunk<RecurringItem[]> => (dispatch, getState) => {
  const state = getState();
  const taken = new Set(selectItemSummaries(state).map((summary) => summary.searchKey));
  return ITEM_PRESETS[state.settings.language]
    .filter(({ name }) => !taken.has(searchKey(name)))
    .map(({ kind, name, category, interval }) => ({
      ...dispatch(draftItem(kind)),
      ...INTERVAL_PRESETS[interval],
      name,
      categoryId: selectStarterCategory(state, category).id,
    }));
};

export const saveItem =
  (item: RecurringItem, droppedEntryIds?: string[]): AppThunk =>
  (dispatch, _, { clock }) => {
    dispatch(
      itemsSaved({ items: [{ ...item, updatedAt: clock.now().toISOString() }], droppedEntryIds }),
    );
  };
