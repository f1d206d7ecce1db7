import {
  cost,
  fortnightly,
  income,
  listBookedAmounts,
  TODAY,
  yearly,
} from '../../../test/builders';
import { countAsRunning, findRunningOption, resolveStart } from '../newItem';
import { findEndDate } from '../terms';

const getJanuaryAmount = (item) => listBookedAmounts(item, ['2027-01'])[0];
const insurance = cost('Insurance', 1200, { ...yearly, startDate: '2027-03-15' });

describe('a running item', () => {
  test.each([
    ['2027-01-20', income('Pay', 1480, { ...fortnightly, startDate: '2027-01-22' }), 2960],
    ['2027-01-27', income('Pay', 2100, { startDate: '2027-02-25' }), 2100],
  ])('entered on %s counts the whole month', (today, item, expected) => {
    expect(getJanuaryAmount(countAsRunning(item, today))).toBe(expected);
  });

  test('cannot be one that is first due over a cycle after this month', () => {
    const item = cost('Rent', 900, { startDate: '2027-03-01' });
    expect(countAsRunning(item, TODAY)).toBe(item);
  });

  test('keeps its last instalment', () => {
    const item = cost('Sofa', 50, { startDate: '2027-02-01', end: { paymentCount: 3 } });
    expect(findEndDate(countAsRunning(item, TODAY))).toBe('2027-04-01');
  });
});

describe('the running option', () => {
  test('is the default for a spread bill that is due within one cycle', () => {
    const option = findRunningOption(insurance, TODAY);
    expect([option.isDefault, getJanuaryAmount(option.item)]).toEqual([true, 100]);
  });

  test('is a question that names the date for rent due on 1 February', () => {
    expect(findRunningOption(cost('Rent', 1000, { startDate: '2027-02-01' }), TODAY)).toMatchObject(
      {
        isDefault: false,
        addedPayments: [{ dueDate: '2027-01-01' }],
      },
    );
  });

  test('is a question for a weekly cost', () => {
    const item = cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-02-01' });
    expect(findRunningOption(item, '2027-01-28').isDefault).toBe(false);
    expect(getJanuaryAmount(resolveStart(item, '2027-01-28', false))).toBe(0);
  });

  test('does not exist for a monthly cost that is due this month', () => {
    expect(findRunningOption(cost('Rent', 1000, { startDate: TODAY }), TODAY)).toBeUndefined();
  });
});

test('a yearly bill entered in due mode books this month after a switch to spread', () => {
  const stored = resolveStart({ ...insurance, bookingMode: 'due' }, TODAY);
  expect([stored, { ...stored, bookingMode: 'spread' }].map(getJanuaryAmount)).toEqual([0, 100]);
});
