import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '../../types/category';
import { categoryDeleted, spreadsheetImported } from '../events';
import { putRows, withoutRows } from '../rows';

const isSystemCategory = (categories: readonly Category[], categoryId: string) =>
  categories.some(({ id, isSystem }) => isSystem && id === categoryId);

/** No action adds or removes a system category, so there is always exactly one. */
export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: [] as Category[],
  reducers: {
    categorySaved: (categories, { payload }: PayloadAction<Category>) =>
      putRows(categories, { ...payload, isSystem: isSystemCategory(categories, payload.id) }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(spreadsheetImported, (categories, { payload }) =>
        putRows(categories, ...payload.categories),
      )
      .addCase(categoryDeleted, (categories, { payload: { categoryId, replacementId } }) =>
        categoryId === replacementId || isSystemCategory(categories, categoryId)
          ? categories
          : withoutRows(categories, 'id', [categoryId]),
      ),
});

export const { categorySaved } = categoriesSlice.actions;
