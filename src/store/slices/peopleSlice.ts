import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Person } from '../../types/household';
import { personRemoved } from '../events';
import { putRows, withoutRows } from '../rows';

export const peopleSlice = createSlice({
  name: 'people',
  initialState: [] as Person[],
  reducers: {
    personSaved: (people, { payload }: PayloadAction<Person>) => putRows(people, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(personRemoved, (people, { payload }) =>
      withoutRows(people, 'id', [payload.personId]),
    ),
});

export const { personSaved } = peopleSlice.actions;
