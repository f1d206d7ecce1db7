import * as fc from 'fast-check';

import { anyDay, anyItems } from '../../../test/arbitraries';
import { cost, endOn, fortnightly, income, quarterly, TODAY, yearly } from '../../../test/builders';
import { shiftDay } from '../calendar';
import { overridePayment } from '../edits/overrides';
import { listMonthPayments } from '../monthPayments';
import { findNextPayment, listPayments } from '../payments';
import { getPaymentId } from '../paymentStatus';
import { createPayPeriods, findFirstShortfall } from '../payPeriods';
import { listUpcomingSections } from '../upcoming';

const salary = income('Salary', 3000, { startDate: '2026-11-25' });
const benefit = income('Benefit', 250, { startDate: '2026-11-10' });

const createPeriods = (items, today = TODAY, firstMonth = '2025-01') =>
  createPayPeriods(items, today, firstMonth, (month) => listMonthPayments(items, month));

function listPeriods(items, today = TODAY) {
  const { getPeriod } = createPeriods(items, today);
  const periods = [];
  while (getPeriod(periods.length)) periods.push(getPeriod(periods.length));
  return periods;
}

describe('the first three periods start on', () => {
  test.each([
    [
      'the paydays of the largest income',
      [benefit, salary],
      ['2026-12-25', '2027-01-25', '2027-02-25'],
    ],
    [
      'the paydays of the income that is largest by the month',
      [salary, income('Wages', 1480, fortnightly)],
      ['2027-01-01', '2027-01-15', '2027-01-29'],
    ],
    [
      'the paydays of every selected income',
      [salary, benefit].map((item) => ({ ...item, isPayday: true })),
      ['2026-12-25', '2027-01-10', '2027-01-25'],
    ],
    [
      'the paydays of a selected quarterly income',
      [salary, income('Grant', 900, { ...quarterly, isPayday: true })],
      ['2027-01-01', '2027-04-01', '2027-07-01'],
    ],
    [
      'the default paydays once the selected income has ended',
      [salary, { ...benefit, isPayday: true, ...endOn('2026-12-31') }],
      ['2026-12-25', '2027-01-25', '2027-02-25'],
    ],
    [
      'the paydays of the current job until a larger one starts',
      [{ ...salary, ...endOn('2027-01-31') }, income('New job', 4000, { startDate: '2027-02-28' })],
      ['2026-12-25', '2027-01-25', '2027-02-28'],
    ],
    [
      'the day to which a payday was moved',
      [overridePayment(salary, '2027-01', { dueDate: '2027-01-20' })],
      ['2026-12-25', '2027-01-20', '2027-02-25'],
    ],
    [
      'the first of each month without a regular income',
      [
        income('Bonus', 9000, yearly),
        income('Gift', 50, { intervalUnit: 'once', startDate: '2027-01-20' }),
      ],
      ['2027-01-01', '2027-02-01', '2027-03-01'],
    ],
  ])('%s', (_, items, expected) => {
    expect(
      listPeriods(items)
        .slice(0, 3)
        .map(({ from }) => from),
    ).toEqual(expected);
  });
});

test('an income that was entered with its next date is already the payday', () => {
  const items = [benefit, income('Salary', 3000, { startDate: '2027-02-05' })];
  expect(createPeriods(items).current).toMatchObject({ nextPayday: '2027-02-05', isPartial: true });
});

test('a period that began before the first month is partial', () => {
  expect(createPeriods([salary], TODAY, '2027-01').current.isPartial).toBe(true);
});

test('on payday, the current period is the one that begins', () => {
  expect(createPeriods([salary], '2027-01-25').current).toMatchObject({
    from: '2027-01-25',
    to: '2027-02-24',
  });
});

test('a period counts a spread bill in full', () => {
  const insurance = cost('Insurance', 600, { ...yearly, anchorDate: '2027-02-03' });
  expect(createPeriods([salary, insurance]).getPeriod(1)).toMatchObject({
    incomeCents: 300_000,
    expenseCents: 60_000,
    balanceCents: 240_000,
  });
});

test('the last period contains the day twelve months ahead', () => {
  expect(listPeriods([salary]).at(-1)).toMatchObject({ from: '2027-12-25', to: '2028-01-24' });
});

test.each([
  ['2027-04-24', '2027-03-25'],
  ['2027-04-25', undefined],
])('for a large bill on %s, the shortfall within three months starts on %s', (day, expected) => {
  const items = [salary, cost('Roof', 3500, { intervalUnit: 'once', startDate: day })];
  expect(findFirstShortfall(createPeriods(items), TODAY)?.from).toBe(expected);
});

test('a period whose payday is unknown is no shortfall', () => {
  const items = [
    income('Salary', 3000, { startDate: '2027-01-25' }),
    cost('Rent', 900, { startDate: '2027-01-10' }),
  ];
  expect(findFirstShortfall(createPeriods(items), TODAY)).toBeUndefined();
});

test('only the months of the requested rows are computed', () => {
  const items = [salary, cost('Rent', 900)];
  const getMonthPayments = jest.fn((month) => listMonthPayments(items, month));
  const periods = createPayPeriods(items, TODAY, '2025-01', getMonthPayments);
  listUpcomingSections({ items, today: TODAY, periods, pendingPayments: [] }, 0, 4);
  expect(getMonthPayments).toHaveBeenLastCalledWith('2027-02');
});

/** Some incomes are selected as paydays, and some payments are moved to another day. */
const anyHousehold = fc
  .tuple(anyItems(8), fc.array(fc.boolean()), fc.array(anyDay, { maxLength: 4 }))
  .map(([items, paydayFlags, movedDates]) =>
    items.map((original, index) => {
      const item = { ...original, isPayday: paydayFlags[index] };
      const payment = findNextPayment(item, TODAY);
      return payment ? overridePayment(item, payment.key, { dueDate: movedDates[index] }) : item;
    }),
  );

test('the pay periods hold every payment exactly once', () => {
  fc.assert(
    fc.property(anyHousehold, anyDay, (items, today) => {
      const periods = listPeriods(items, today);
      const range = { from: periods[0].from, to: periods.at(-1).to };
      const expectedIds = items.flatMap((item) => listPayments(item, range)).map(getPaymentId);
      const actualIds = periods.flatMap(({ payments }) => payments).map(getPaymentId);
      expect(actualIds.sort()).toEqual(expectedIds.sort());
    }),
  );
});

test('the pay periods span the year from today', () => {
  fc.assert(
    fc.property(anyHousehold, anyDay, (items, today) => {
      const periods = listPeriods(items, today);
      expect(periods[0].from <= today && periods[0].to >= today).toBe(true);
      expect(periods.at(-1).to >= shiftDay(today, 365)).toBe(true);
    }),
  );
});
