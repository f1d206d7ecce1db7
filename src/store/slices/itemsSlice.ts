import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecurringItem } from '../../types/item';
import { categoryDeleted, itemsDeleted, itemsSaved, spreadsheetImported } from '../events';
import { mapRows, putRows, withoutRows } from '../rows';

export const itemsSlice = createSlice({
  name: 'items',
  initialState: [] as RecurringItem[],
  reducers: {
    itemsMoved(items, { payload }: PayloadAction<{ itemIds: string[]; categoryId: string }>) {
      const moved = new Set(payload.itemIds);
      return mapRows(items, (item) =>
        moved.has(item.id) ? { ...item, categoryId: payload.categoryId } : item,
      );
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsSaved, (items, { payload }) => putRows(items, ...payload.items))
      .addCase(spreadsheetImported, (items, { payload }) => putRows(items, ...payload.items))
      .addCase(categoryDeleted, (items, { payload: { categoryId, replacementId } }) =>
        mapRows(items, (item) =>
          item.categoryId === categoryId ? { ...item, categoryId: replacementId } : item,
        ),
      )
      .addCase(itemsDeleted, (items, { payload }) => withoutRows(items, 'id', payload.itemIds)),
});

export const { itemsMoved } = itemsSlice.actions;
