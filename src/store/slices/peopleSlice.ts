import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Person } from '../../types/household';
import { personRemoved, spreadsheetImported } from '../events';
import { putRows, withoutRows } from '../rows';

export const peopleSlice = createSlice({
  name: 'people',
  initialState: [] as Person[],
  reducers: {
    personSaved: (people, { payload }: PayloadAction<Person>) => putRows(people, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(spreadsheetImported, (people, { payload }) => putRows(people, ...payload.people))
      .addCase(personRemoved, (people, { payload }) =>
        withoutRows(people, 'id', [payload.personId]),
      ),
});

export const { personSaved } = peopleSlice.actions;
