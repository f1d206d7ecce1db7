import * as fc from 'fast-check';

import { anyItems } from '../../../test/arbitraries';
import { cost, endOn, TODAY, yearly } from '../../../test/builders';
import { shiftDay } from '../calendar';
import { listPayments } from '../payments';
import { planReminders } from '../reminderPlan';

const TOMORROW = '2027-01-08';

const createBill = (name, fields) =>
  cost(name, 100, { remind: true, remindDaysBefore: 3, ...fields });

const createPlan = (items, sentIds = []) =>
  planReminders(items, { today: TODAY, firstDay: TOMORROW, sentIds: new Set(sentIds) });

const listDays = (items, sentIds?) => createPlan(items, sentIds).reminders.map(({ day }) => day);

test('a spread bill is announced before its real due date', () => {
  const insurance = createBill('Insurance', { ...yearly, startDate: '2027-07-15' });
  expect(listDays([insurance, cost('Rent', 900)])).toEqual(['2027-07-12', '2028-07-12']);
});

test('paused and skipped payments, and those after the end, get none', () => {
  const gym = createBill('Gym', {
    startDate: '2027-02-10',
    ...endOn('2027-06-09'),
    paymentOverrides: { '2027-04': { isSkipped: true } },
    pauses: [{ from: '2027-03-01', to: '2027-03-31' }],
  });
  expect(listDays([gym])).toEqual(['2027-02-07', '2027-05-07']);
});

test('a ticked payment gets none', () => {
  const paymentOverrides = { '2027-02': { isPaid: true } };
  const water = createBill('Water', { paidManuallyFrom: TODAY, paymentOverrides });
  expect(listDays([water])[0]).toBe('2027-02-26');
});

describe('a reminder whose day has passed', () => {
  const bill = createBill('Bill', { intervalUnit: 'once', startDate: '2027-01-09' });

  test('shows at the next reminder hour', () => {
    expect(listDays([bill])).toEqual([TOMORROW]);
  });

  test('is not repeated once it was sent', () => {
    expect(listDays([bill], [createPlan([bill]).reminders[0].id])).toEqual([]);
  });

  test('does not show after the due date', () => {
    expect(listDays([createBill('Bill', { intervalUnit: 'once', startDate: TODAY })])).toEqual([]);
  });
});

describe('a last day to cancel', () => {
  const contract = { termEndDate: '2027-12-31', noticeCount: 1, noticeUnit: 'month' };

  test('is announced 30 and 7 days before, without a payment reminder', () => {
    expect(listDays([cost('Insurance', 50, { contract })])).toEqual(['2027-10-31', '2027-11-23']);
  });

  test('is not announced once the item is cancelled', () => {
    expect(listDays([cost('Insurance', 50, { contract, ...endOn('2027-12-31') })])).toEqual([]);
  });

  test.each([
    ['2027-01-27', ['2027-01-20']],
    ['2027-01-10', [TOMORROW]],
  ])('of a trial that ends on %s is announced once', (trialEndDate, expected) => {
    const streaming = cost('Streaming', 10, { startDate: '2027-02-01', trialEndDate });
    expect(listDays([streaming])).toEqual(expected);
  });
});

describe('expiryDay', () => {
  test('is the day of the 60th reminder of 15 monthly bills', () => {
    const bills = Array.from({ length: 15 }, (_, index) =>
      createBill(`Bill ${index}`, { startDate: `2027-01-${11 + index}` }),
    );
    const { reminders, expiryDay } = createPlan(bills);
    expect([reminders.length, expiryDay]).toEqual([59, '2027-04-22']);
  });

  test('is the day of the first reminder after the planned months', () => {
    const insurance = createBill('Insurance', { ...yearly, startDate: '2027-07-15' });
    expect(createPlan([insurance]).expiryDay).toBe('2029-07-12');
  });

  test('is undefined if every reminder is planned', () => {
    expect(createPlan([createBill('Gym', endOn('2027-06-30'))]).expiryDay).toBeUndefined();
  });
});

test('the plan holds the nearest reminders of all items', () => {
  fc.assert(
    fc.property(anyItems(30), (unreminded) => {
      const items = unreminded.map((item, index) => ({
        ...item,
        startDate: '2027-03-01',
        remind: true,
        remindDaysBefore: index,
      }));
      const expected = items
        .flatMap((item) =>
          listPayments(item, { to: '2029-12-31' }).map(({ dueDate }) =>
            shiftDay(dueDate, -item.remindDaysBefore),
          ),
        )
        .filter((day) => day < '2029-02-01')
        .sort()
        .slice(0, 59);
      expect(listDays(items)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});
