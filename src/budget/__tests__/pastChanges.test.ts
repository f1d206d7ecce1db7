import * as fc from 'fast-check';

import { anyItems, anySchedule } from '../../../test/arbitraries';
import {
  booked,
  cost,
  entryEdit,
  fortnightly,
  quarterly,
  THIS_MONTH,
  TODAY,
} from '../../../test/builders';
import { indexEdits, NO_EDITS } from '../edits';
import { applyEdit, createScope } from '../itemEdit';
import { changesPastTotals, findRemovedEntries, findRestartGap } from '../pastChanges';
import { ALL_MONTHS } from '../revise';
import { pickTerms, termsIn } from '../terms';

const FROM_THIS_MONTH = createScope(THIS_MONTH, THIS_MONTH);
const rent = cost('Rent', 900, { startDate: '2025-01-01', yearlyMode: 'due' });

function createRevision(before, termsChange, scope, whole = {}) {
  const terms = { ...pickTerms(termsIn(before, THIS_MONTH)), ...termsChange };
  return { before, terms, after: applyEdit(before, { whole, terms }, THIS_MONTH, scope) };
}

describe('changesPastTotals', () => {
  test.each([
    ['an amount from this month', { amountCents: 1 }, FROM_THIS_MONTH, {}, false],
    ['an amount for all months', { amountCents: 1 }, ALL_MONTHS, {}, true],
    ['the kind', {}, FROM_THIS_MONTH, { kind: 'income' }, true],
    ['the mode of a monthly item', {}, FROM_THIS_MONTH, { yearlyMode: 'spread' }, false],
  ])('after editing %s', (_, termsChange, scope, whole, expected) => {
    const revision = createRevision(rent, termsChange, scope, whole);
    expect(changesPastTotals(revision, THIS_MONTH)).toBe(expected);
  });
});

describe('findRemovedEntries', () => {
  function findAfterEdit(item, termsChange, scope, edits = NO_EDITS) {
    const revision = createRevision(item, termsChange, scope);
    return findRemovedEntries(revision, revision.terms, edits, TODAY);
  }

  test('reports the months before a start date that is set for all months', () => {
    expect(findAfterEdit(rent, { startDate: '2027-01-27' }, ALL_MONTHS)).toEqual({
      entryCount: 24,
      from: '2025-01',
      to: '2026-12',
      scheduleFrom: '2027-01',
    });
  });

  test('reports a payment of this month that precedes a new quarterly schedule', () => {
    expect(
      findAfterEdit(rent, { ...quarterly, startDate: '2027-03-01' }, FROM_THIS_MONTH),
    ).toMatchObject({ entryCount: 1, scheduleFrom: '2027-03' });
  });

  test('reports a payment that precedes a moved fortnightly date', () => {
    const cleaner = cost('Cleaner', 50, {
      ...fortnightly,
      startDate: '2026-12-04',
      yearlyMode: 'due',
    });
    expect(findAfterEdit(cleaner, { startDate: '2027-01-22' }, FROM_THIS_MONTH)).toMatchObject({
      entryCount: 1,
      scheduleFrom: '2027-02',
    });
  });

  test('ignores an entry that moves within its month', () => {
    expect(findAfterEdit(rent, { startDate: '2027-01-27' }, FROM_THIS_MONTH)).toBeUndefined();
  });

  test('ignores an entry that is not due yet', () => {
    const item = { ...rent, startDate: '2025-01-20' };
    expect(
      findAfterEdit(item, { ...quarterly, startDate: '2027-03-01' }, FROM_THIS_MONTH),
    ).toBeUndefined();
  });

  test('ignores a deleted entry', () => {
    const edits = indexEdits([entryEdit('rent', '2025-01', { deleted: true })]);
    expect(findAfterEdit(rent, { startDate: '2025-02-01' }, ALL_MONTHS, edits)).toBeUndefined();
  });

  test('returns a scheduleFrom with which no entry is removed', () => {
    const anyScope = fc.constantFrom(ALL_MONTHS, FROM_THIS_MONTH);
    fc.assert(
      fc.property(anyItems(1), anySchedule, anyScope, ([item], schedule, scope) => {
        const removed = findAfterEdit(item, schedule, scope);
        fc.pre(removed !== undefined);
        const { scheduleFrom } = removed;
        expect(findAfterEdit(item, schedule, { ...scope, scheduleFrom })).toBeUndefined();
      }),
    );
  });
});

describe('findRestartGap', () => {
  const gym = cost('Gym', 30, { startDate: '2026-01-15' });

  test.each([
    ['2026-06-30', undefined, { from: '2026-07', to: '2026-12' }],
    ['2026-06-14', '2027-12-31', { from: '2026-06', to: '2026-12' }],
    ['2026-12-31', undefined, undefined],
    ['2026-06-30', '2026-08-31', undefined],
    ['2027-06-30', undefined, undefined],
  ])('when endDate changes from %s to %s', (previousEndDate, endDate, expected) => {
    const revision = { before: { ...gym, endDate: previousEndDate }, after: { ...gym, endDate } };
    expect(findRestartGap(revision, THIS_MONTH)).toEqual(expected);
  });
});

test('an ended item that restarts on a later date books nothing from this month until then', () => {
  const ended = { ...rent, endDate: '2026-12-31' };
  const { after } = createRevision(ended, { startDate: '2027-03-01' }, FROM_THIS_MONTH, {
    endDate: undefined,
  });
  expect(booked(after, ['2026-12', '2027-01', '2027-02', '2027-03'])).toEqual([900, 0, 0, 900]);
});
