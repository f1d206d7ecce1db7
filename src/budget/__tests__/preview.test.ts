import { cost, quarterly, TODAY, yearly } from '../../../test/builders';
import { setDueDate } from '../edits/anchors';
import { endItem, moveStart, pauseItem } from '../edits/lifecycle';
import { summarizeEdit } from '../edits/previewSummary';
import { applyTermsEdit } from '../edits/termsEdit';
import { changeAmount } from '../edits/values';
import { getReferencePayment } from '../terms';

const rent = cost('Rent', 1000, { startDate: '2026-01-01' });
const summarize = (before, after, today = TODAY) => summarizeEdit(before, after, today, 1);

test('the summary counts the earlier months that change', () => {
  expect(summarize(rent, changeAmount(rent, '2026-10', 110_000)).changedPastMonthCount).toBe(3);
});

test('the summary leads up to the first changed month from the current one', () => {
  expect(summarize(rent, changeAmount(rent, '2027-04', 110_000)).months).toEqual([
    { from: '2027-01', to: '2027-03', beforeCents: 100_000, afterCents: 100_000 },
    { from: '2027-04', beforeCents: 100_000, afterCents: 110_000 },
  ]);
});

test('the summary treats another kind as a change of every month', () => {
  expect(summarize(rent, { ...rent, kind: 'income' }).changedPastMonthCount).toBe(12);
});

describe('overrides', () => {
  const water = cost('Water', 90, {
    ...quarterly,
    startDate: '2026-01-01',
    paymentOverrides: { '2027-04': { amountCents: 9900 }, '2027-10': { isSkipped: true } },
    shareOverrides: { '2027-05': { isDeleted: true } },
  });

  test.each([
    ['a pause', pauseItem(water, '2027-02')],
    ['an end', endItem(water, { date: '2027-03-31', isRefunded: false })],
    ['an end by count', endItem(water, { paymentCount: 5 })],
    ['a later start', moveStart(water, '2028-01')],
    ['another mode', { ...water, bookingMode: 'due' }],
  ])('are not named as dropped by %s, which keeps them', (_, edited) => {
    expect(summarize(water, edited).dropped).toMatchObject({ payments: [], shareMonths: [] });
  });

  test('are named as dropped by another plan, also within a pause', () => {
    const paused = pauseItem(water, '2027-04', '2027-06');
    const shown = getReferencePayment(paused, '2027-01');
    const schedule = setDueDate({ ...shown.schedule, ...yearly }, shown.scheduledDate);
    const edited = applyTermsEdit(paused, { shown, schedule, amountCents: 36_000 });
    expect(summarize(paused, edited).dropped).toMatchObject({
      payments: [{ key: '2027-04' }, { key: '2027-10' }],
      shareMonths: ['2027-05'],
    });
  });
});

describe('a rounding remainder', () => {
  const insurance = cost('Insurance', 487, { ...yearly, startDate: '2025-03-15' });
  const raised = changeAmount(insurance, '2027-03', 50_000);

  test('has no row of its own', () => {
    expect(summarize(insurance, raised).months).toEqual([
      { from: '2027-01', to: '2027-02', beforeCents: 4058, afterCents: 4058, omitsRemainder: true },
      { from: '2027-03', beforeCents: 4058, afterCents: 4166, omitsRemainder: true },
    ]);
  });

  test('has no row of its own in a bill in chosen months', () => {
    const months = [1, 4, 5, 6, 7, 8, 9, 10, 11, 12];
    const tax = cost('Tax', 100, { startDate: '2025-04-01', months, bookingMode: 'spread' });
    expect(summarize(tax, changeAmount(tax, '2025-04', 11_000)).months).toMatchObject([
      { from: '2025-04', beforeCents: 8333, afterCents: 9166 },
    ]);
  });

  test('is shown if its month is the whole row', () => {
    expect(summarize(insurance, raised, '2027-02-07').months[0]).toEqual({
      from: '2027-02',
      to: '2027-02',
      beforeCents: 4062,
      afterCents: 4062,
    });
  });

  test('counts as a change of an earlier month', () => {
    const corrected = changeAmount(insurance, '2025-03', 48_701);
    expect(summarize(insurance, corrected).changedPastMonthCount).toBe(1);
  });

  test('does not hide a share that the user changed by a cent', () => {
    const changed = { ...insurance, shareOverrides: { '2027-05': { amountCents: 4059 } } };
    expect(summarize(insurance, changed).months[1]).toMatchObject({ afterCents: 4059 });
  });
});
