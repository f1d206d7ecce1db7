import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry } from '../../types/entry';
import { itemsDeleted, itemsSaved, monthsSettled, personRemoved } from '../events';
import { putRows, withoutRows } from '../rows';

export const entriesSlice = createSlice({
  name: 'entries',
  initialState: [] as Entry[],
  reducers: {
    entryEdited(entries, { payload: entry }: PayloadAction<Entry>) {
      const isAsGenerated = entry.kind === 'regular' && !entry.overridden && !entry.deleted;
      return isAsGenerated ? withoutRows(entries, 'id', [entry.id]) : putRows(entries, entry);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemsSaved, (entries, { payload }) =>
        withoutRows(entries, 'id', payload.droppedEntryIds ?? []),
      )
      .addCase(monthsSettled, (entries, { payload }) =>
        putRows(entries, ...payload.booked.map(({ entry }) => entry)),
      )
      .addCase(personRemoved, (entries) => withoutRows(entries, 'kind', ['settlement']))
      .addMatcher(isAnyOf(itemsDeleted, personRemoved), (entries, { payload }) =>
        withoutRows(entries, 'itemId', payload.itemIds),
      ),
});

export const { entryEdited } = entriesSlice.actions;
