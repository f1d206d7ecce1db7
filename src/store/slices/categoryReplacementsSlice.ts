import { createSlice } from '@reduxjs/toolkit';

import { categoryDeleted } from '../events';

export type CategoryReplacement = ReturnType<typeof categoryDeleted>['payload'];

/** The deletions since launch, oldest first, for forms that still hold a deleted id. Not stored. */
export const categoryReplacementsSlice = createSlice({
  name: 'categoryReplacements',
  initialState: [] as CategoryReplacement[],
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(categoryDeleted, (replacements, { payload }) => [
      ...replacements.filter(({ categoryId }) => categoryId !== payload.categoryId),
      payload,
    ]),
});
