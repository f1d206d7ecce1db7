// The first launch and Quick setup. Both describe a household that is already running.
import type { AppThunk } from '..';
import { draftItem } from './items';
import { createHistory } from '../../budget/history';
import { summarizeItem } from '../../budget/itemList';
import { cleanName } from '../../budget/names';
import { countAsRunning } from '../../budget/newItem';
import { calculateReminderThreshold } from '../../budget/reminders';
import type { ItemKind, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { itemsSaved } from '../events';
import { selectDefaultCategoryId } from '../selectors/categories';
import {
  selectDevice,
  selectFirstPerson,
  selectRoundingUnit,
  selectToday,
} from '../selectors/household';
import { selectItemSummaries } from '../selectors/items';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { personSaved } from '../slices/peopleSlice';

export interface ItemInput {
  kind: ItemKind;
  name: string;
  amountCents: number;
  schedule: Schedule;
  /** Defaults to the category that `name` suggests. */
  categoryId?: string;
}

export const draftRunningItem =
  ({ kind, name, amountCents, schedule, categoryId }: ItemInput): AppThunk<RecurringItem> =>
  (dispatch, getState) => {
    const item = {
      ...dispatch(draftItem(kind, schedule)),
      name: cleanName(name),
      amounts: createHistory(amountCents),
      categoryId: categoryId ?? selectDefaultCategoryId(getState(), name, kind),
    };
    return countAsRunning(item, selectToday(getState()));
  };

/** Sets `remind` on the large expenses among `newItems`. The median includes the stored items. */
export const addDefaultReminders =
  (newItems: readonly RecurringItem[]): AppThunk<RecurringItem[]> =>
  (_, getState) => {
    const state = getState();
    const summaries = newItems.map((item) =>
      summarizeItem(item, selectToday(state), selectRoundingUnit(state)),
    );
    const threshold = calculateReminderThreshold([...selectItemSummaries(state), ...summaries]);
    return summaries.map(({ item, terms }) => ({
      ...item,
      remind: item.kind === 'expense' && terms.amountCents >= threshold,
    }));
  };

/** Does nothing the second time, so that a double tap adds one income. */
export const finishOnboarding =
  (personName: string, income?: ItemInput): AppThunk =>
  (dispatch, getState) => {
    if (selectDevice(getState()).onboarded) return;
    const person = selectFirstPerson(getState());
    if (income) dispatch(itemsSaved({ items: [dispatch(draftRunningItem(income))] }));
    if (personName !== person.name) dispatch(personSaved({ ...person, name: personName }));
    dispatch(deviceSettingsChanged({ onboarded: true }));
  };
