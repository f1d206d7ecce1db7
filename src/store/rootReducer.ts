import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { repairCategoryReferences } from './categoryReferences';
import { householdReplaced } from './events';
import {
  repairPersonReferences,
  repairScenarioReferences,
  resetSplitForNewCouple,
} from './references';
import { recordSettlementCorrections } from './settlementCorrections';
import { adjustmentsSlice } from './slices/adjustmentsSlice';
import { categoriesSlice } from './slices/categoriesSlice';
import { categoryReplacementsSlice } from './slices/categoryReplacementsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { itemsSlice } from './slices/itemsSlice';
import { localeSlice } from './slices/localeSlice';
import { peopleSlice } from './slices/peopleSlice';
import { scenariosSlice } from './slices/scenariosSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { settlementsSlice } from './slices/settlementsSlice';
import { splitSlice } from './slices/splitSlice';
import { recordFirstMonth, recordSplitStart } from './startMonths';

const slices = combineReducers({
  people: peopleSlice.reducer,
  categories: categoriesSlice.reducer,
  recurringItems: itemsSlice.reducer,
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

/** Rules that span several tables. Each takes the new and the previous state. */
const CROSS_TABLE_REDUCERS: ((state: RootState, previous: RootState) => RootState)[] = [
  repairCategoryReferences,
  repairPersonReferences,
  repairScenarioReferences,
  resetSplitForNewCouple,
  recordFirstMonth,
  recordSplitStart,
  recordSettlementCorrections,
];

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const next = slices(state, action);
  if (householdReplaced.match(action)) return recordSplitStart({ ...next, ...action.payload });
  if (!state) return next;
  return CROSS_TABLE_REDUCERS.reduce((result, reducer) => reducer(result, state), next);
}
