import { createAction } from '@reduxjs/toolkit';

import type { Category } from '../types/category';
import type { Household, Person, StoredState } from '../types/household';
import type { RecurringItem } from '../types/item';
import type { Scenario, ScenarioAdjustment } from '../types/scenario';

// Events that several slices answer. One that concerns a single table lives in that table's slice.

/** A restore, an import or an undo puts every table in place at once. */
export const householdReplaced = createAction<Household | StoredState>('household/replaced');

/** Adds or replaces items. */
export const itemsSaved = createAction<{ items: RecurringItem[] }>('items/saved');

/** Adds items together with the new categories and people that they refer to. */
export const spreadsheetImported = createAction<{
  items: RecurringItem[];
  categories: Category[];
  people: Person[];
}>('spreadsheet/imported');

export const itemsDeleted = createAction<{ itemIds: string[] }>('items/deleted');

/** Its items, also scenario-only ones, move to `replacementId`. Uncategorised is only emptied. */
export const categoryDeleted = createAction<{ categoryId: string; replacementId: string }>(
  'categories/deleted',
);

export const scenarioCreated = createAction<{
  scenario: Scenario;
  adjustments: ScenarioAdjustment[];
}>('scenarios/created');

export const scenarioDeleted = createAction<{ scenarioId: string }>('scenarios/deleted');

export const proRefunded = createAction('pro/refunded');
