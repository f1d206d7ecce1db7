import { lruMemoize } from '@reduxjs/toolkit';

import { getMonth } from '../../budget/calendar';
import { pickEarlier } from '../../budget/collections';
import { getRoundingUnit } from '../../constants/currencies';
import { LAST_MONTH } from '../../constants/limits';
import { createFormat } from '../../i18n/format';
import type { Household, Person, StoredState } from '../../types/household';
import type { ItemKind } from '../../types/item';
import type { RootState } from '../rootReducer';

export const selectItems = (state: RootState) => state.recurringItems;
export const selectPeople = (state: RootState) => state.people;
export const selectSettings = (state: RootState) => state.settings;
export const selectDevice = (state: RootState) => state.device;
export const selectLanguage = (state: RootState) => state.settings.language;
export const selectProOwned = (state: RootState) => state.device.proOwned;
export const selectToday = (state: RootState) => state.session.today;
export const selectThisMonth = (state: RootState) => getMonth(state.session.today);

export const selectRoundingUnit = (state: RootState) => getRoundingUnit(state.settings.currency);

/** The household's first complete month. It is never after this month, whatever the clock said. */
export const selectFirstMonth = (state: RootState) =>
  pickEarlier(state.settings.firstMonth ?? LAST_MONTH, selectThisMonth(state));

export const selectItem = (state: RootState, itemId: string | undefined) =>
  state.recurringItems.find(({ id }) => id === itemId);

export function selectFirstPerson({ people: [first] }: RootState): Person {
  if (!first) throw new Error('A household always has a person.');
  return first;
}

const formatFor = lruMemoize(createFormat);

export const selectFormat = ({ settings, locale }: RootState) =>
  formatFor(settings.language, settings.currency, locale);

/** The tables that a backup holds. The result is a new object, so compare it table by table. */
export function pickHousehold(state: Household): Household {
  return {
    people: state.people,
    categories: state.categories,
    recurringItems: state.recurringItems,
    scenarios: state.scenarios,
    scenarioAdjustments: state.scenarioAdjustments,
    splitSettings: state.splitSettings,
    settlements: state.settlements,
    settings: state.settings,
  };
}

export const pickStored = (state: StoredState): StoredState => ({
  ...pickHousehold(state),
  device: state.device,
});

export const selectHasItems = (state: RootState, kind: ItemKind) =>
  selectItems(state).some((item) => item.kind === kind);
