import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Person } from '../../types/household';
import { spreadsheetImported } from '../events';
import { putRows, withoutRows } from '../rows';

const MAX_PEOPLE = 2;

/** Adds or replaces `rows`, unless the table would then exceed `MAX_PEOPLE`. */
function putPeople(people: Person[], rows: Person[]): Person[] {
  const next = putRows(people, ...rows);
  return next.length <= MAX_PEOPLE ? next : people;
}

export const peopleSlice = createSlice({
  name: 'people',
  initialState: [] as Person[],
  reducers: {
    personSaved: (people, { payload }: PayloadAction<Person>) => putPeople(people, [payload]),
    /** The first person cannot be removed. The root reducer repairs the other tables. */
    personRemoved: (people, { payload: { personId } }: PayloadAction<{ personId: string }>) =>
      people[0]?.id === personId ? people : withoutRows(people, 'id', [personId]),
  },
  extraReducers: (builder) =>
    builder.addCase(spreadsheetImported, (people, { payload }) =>
      putPeople(people, payload.people),
    ),
});

export const { personSaved, personRemoved } = peopleSlice.actions;
