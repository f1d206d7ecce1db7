import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '../../types/category';
import { categoryDeleted } from '../events';
import { putRows, withoutRows } from '../rows';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: [] as Category[],
  reducers: {
    categorySaved: (categories, { payload }: PayloadAction<Category>) =>
      putRows(categories, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(categoryDeleted, (categories, { payload }) =>
      withoutRows(categories, 'id', [payload.categoryId]),
    ),
});

export const { categorySaved } = categoriesSlice.actions;
