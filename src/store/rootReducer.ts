import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { repairCategoryReferences } from './categoryReferences';
import { householdReplaced } from './events';
import { adjustmentsSlice } from './slices/adjustmentsSlice';
import { categoriesSlice } from './slices/categoriesSlice';
import { categoryReplacementsSlice } from './slices/categoryReplacementsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { entriesSlice } from './slices/entriesSlice';
import { itemsSlice } from './slices/itemsSlice';
import { localeSlice } from './slices/localeSlice';
import { peopleSlice } from './slices/peopleSlice';
import { scenariosSlice } from './slices/scenariosSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { settlementsSlice } from './slices/settlementsSlice';
import { splitSlice } from './slices/splitSlice';

const slices = combineReducers({
  people: peopleSlice.reducer,
  categories: categoriesSlice.reducer,
  recurringItems: itemsSlice.reducer,
  entries: entriesSlice.reducer,
  scenarios: scenariosSlice.reducer,
  scenarioAdjustments: adjustmentsSlice.reducer,
  splitSettings: splitSlice.reducer,
  settlements: settlementsSlice.reducer,
  settings: settingsSlice.reducer,
  device: deviceSlice.reducer,
  categoryReplacements: categoryReplacementsSlice.reducer,
  locale: localeSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const next = slices(state, action);
  if (householdReplaced.match(action)) return { ...next, ...action.payload };
  return repairCategoryReferences(next, state);
}
