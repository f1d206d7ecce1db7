import {
  cost,
  createLedger,
  listBookedAmounts,
  listPaymentRows,
  THIS_MONTH,
  TODAY,
  yearly,
} from '../../../test/builders';
import { listMonthsFrom } from '../calendar';
import { setDueDate } from '../edits/anchors';
import {
  calculateUnusedCents,
  endItem,
  moveStart,
  pauseItem,
  resumeItem,
  suggestEndDate,
} from '../edits/lifecycle';
import { overridePayment } from '../edits/overrides';
import { previewEdit } from '../edits/preview';
import { removeScheduleChange } from '../edits/schedules';
import { applyTermsEdit } from '../edits/termsEdit';
import { changeAmount, changePayer, moveValueChange, removeValueChange } from '../edits/values';
import { getCentsPaidBy } from '../entries';
import { bookMonth } from '../month';
import { findPayment } from '../payments';
import { getReferencePayment } from '../terms';

const FIRST_HALF = listMonthsFrom('2027-01', 6);

/** Applies `fields` as the editor does. `dueDate` and `interval` make up an edited schedule. */
function edit(item, { dueDate, interval, month = THIS_MONTH, ...fields }, scope?) {
  const shown = getReferencePayment(item, month);
  const schedule =
    (dueDate || interval) &&
    setDueDate({ ...shown.schedule, ...interval }, dueDate ?? shown.scheduledDate);
  return applyTermsEdit(item, { shown, schedule, ...fields }, scope);
}

describe('1,200 yearly, spread, paid on 15 March 2026', () => {
  const insurance = cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15' });

  test('takes a new amount from its next payment', () => {
    expect(listBookedAmounts(edit(insurance, { amountCents: 144_000 }), FIRST_HALF)).toEqual([
      100, 100, 120, 120, 120, 120,
    ]);
  });

  test('spreads a corrected bill over its own cycle', () => {
    const item = overridePayment(insurance, '2027-03', { amountCents: 125_000 });
    expect(
      listBookedAmounts(item, ['2027-02', '2027-03', '2028-01', '2028-02', '2028-03']),
    ).toEqual([100, 104.16, 104.16, 104.24, 100]);
  });

  test('suggests an end on the day before its renewal', () => {
    expect(suggestEndDate(insurance, TODAY)).toBe('2027-03-14');
  });

  test('books nothing after an end on the day before its renewal', () => {
    const item = endItem(insurance, { date: '2027-03-14', isRefunded: false });
    expect(listBookedAmounts(item, ['2027-02', '2027-03'])).toEqual([100, 0]);
  });

  test.each([
    [false, 600],
    [true, 100],
  ])('ended in mid-cycle with isRefunded %s, books %d in its end month', (isRefunded, expected) => {
    const item = endItem(insurance, { date: '2026-09-30', isRefunded });
    expect(listBookedAmounts(item, ['2026-09', '2026-10'])).toEqual([expected, 0]);
  });

  test.each([
    ['2026-09-30', 50_000],
    ['2027-03-14', 0],
  ])('ended on %s, leaves %d cents unused', (date, expectedCents) => {
    expect(calculateUnusedCents(insurance, date, 1)).toBe(expectedCents);
  });

  test('keeps a refund when it is resumed', () => {
    const item = resumeItem(
      endItem(insurance, { date: '2026-09-30', isRefunded: true }),
      '2027-02-01',
    );
    expect(
      listBookedAmounts(item, ['2026-09', '2026-10', '2027-01', '2027-02', '2027-03']),
    ).toEqual([100, 0, 0, 100, 100]);
  });

  test('books nothing for the cycle of a paused payment', () => {
    const item = pauseItem(insurance, '2027-01', '2027-03');
    expect(
      listBookedAmounts(item, ['2027-01', '2027-02', '2027-03', '2028-02', '2028-03']),
    ).toEqual([100, 100, 0, 0, 100]);
  });

  test('takes a new payer from its next payment', () => {
    const ledger = createLedger([edit(insurance, { personId: 'person-2' })]);
    const getPartnerCents = (month) =>
      getCentsPaidBy(bookMonth(ledger, month).expenses[0], 'person-2');
    expect(['2027-02', '2027-03'].map(getPartnerCents)).toEqual([0, 10_000]);
  });

  test.each(['2027-02-10', '2027-04-10'])(
    'keeps planned prices with their payments when moved to %s',
    (dueDate) => {
      const item = overridePayment(changeAmount(insurance, '2028-03', 130_000), '2027-03', {
        amountCents: 125_000,
      });
      expect(listPaymentRows(edit(item, { dueDate }), '2026-01-01', '2028-12-31')).toEqual([
        ['2026-03-15', 1200],
        [dueDate, 1250],
        [dueDate.replace('2027', '2028'), 1300],
      ]);
    },
  );

  test('is as before when a moved due date is removed again', () => {
    const item = changeAmount(insurance, '2028-03', 130_000);
    const moved = edit(item, { dueDate: '2027-04-10' });
    expect(removeScheduleChange(moved, moved.schedules[1].from)).toEqual(item);
  });
});

test('a corrected due date leaves no gap in a spread bill without an earlier payment', () => {
  const item = cost('Insurance', 1200, { ...yearly, anchorDate: '2027-03-15' });
  expect(listBookedAmounts(edit(item, { dueDate: '2027-05-15' }), FIRST_HALF)).toEqual(
    Array(6).fill(100),
  );
});

test('a due date over a cycle ahead adds no payment before it', () => {
  const item = edit(cost('Insurance', 1200, { ...yearly, anchorDate: '2027-03-15' }), {
    dueDate: '2028-02-15',
  });
  expect(listPaymentRows(item, '2027-01-01', '2028-12-31')).toEqual([['2028-02-15', 1200]]);
});

describe('12 monthly on the 20th since January 2026', () => {
  const streaming = cost('Streaming', 12, { startDate: '2026-01-20' });
  const withPlans = overridePayment(changeAmount(streaming, '2027-06', 1500), '2027-04', {
    amountCents: 900,
  });
  const toYearly = { amountCents: 12_000, interval: yearly };
  const toYearlyInApril = { ...toYearly, dueDate: '2027-04-20' };

  test.each([
    ['from the April payment', edit(streaming, toYearly, findPayment(streaming, '2027-04'))],
    ['with the date set to April', edit(streaming, toYearlyInApril)],
    ['despite a planned price and a changed entry', edit(withPlans, toYearlyInApril)],
  ])('switches to yearly %s', (_, item) => {
    expect(listPaymentRows(item, '2027-02-01', '2028-12-31')).toEqual([
      ['2027-02-20', 12],
      ['2027-03-20', 12],
      ['2027-04-20', 120],
      ['2028-04-20', 120],
    ]);
  });

  test('names what the switch to yearly drops', () => {
    expect(
      previewEdit(withPlans, edit(withPlans, toYearlyInApril), TODAY, 1).dropped,
    ).toMatchObject({
      amounts: [{ from: '2027-06', value: 1500 }],
      payments: [{ key: '2027-04', amountCents: 900 }],
    });
  });

  test('books nothing between its end and its resumption', () => {
    const item = resumeItem(
      endItem(streaming, { date: '2026-06-30', isRefunded: false }),
      '2027-04-20',
    );
    expect(listPaymentRows(item, '2026-06-01', '2027-04-30')).toEqual([
      ['2026-06-20', 12],
      ['2027-04-20', 12],
    ]);
  });
});

describe('rent of 1,000 on the 1st, with 1,100 planned from April', () => {
  const createRent = (startDate) =>
    changeAmount(cost('Rent', 1000, { startDate }), '2027-04', 110_000);
  const rent = createRent('2026-01-01');

  test('keeps the rise when its price is corrected', () => {
    expect(
      listBookedAmounts(edit(rent, { amountCents: 101_000 }, 'correction'), [
        '2026-01',
        '2027-03',
        '2027-04',
      ]),
    ).toEqual([1010, 1010, 1100]);
  });

  test.each(['2026-01-01', '2027-01-01'])(
    'since %s, keeps January and a deleted June when its date is set to 15 February',
    (startDate) => {
      const item = overridePayment(createRent(startDate), '2027-06', { isSkipped: true });
      expect(
        listPaymentRows(edit(item, { dueDate: '2027-02-15' }), '2027-01-01', '2027-06-30'),
      ).toEqual([
        ['2027-01-01', 1000],
        ['2027-02-15', 1000],
        ['2027-03-15', 1000],
        ['2027-04-15', 1100],
        ['2027-05-15', 1100],
      ]);
    },
  );

  test.each([
    [
      'moved to January',
      (item) => moveValueChange(item, 'amounts', '2027-04', '2027-01'),
      [1000, 1100, 1100, 1100],
    ],
    [
      'moved to July',
      (item) => moveValueChange(item, 'amounts', '2027-04', '2027-07'),
      [1000, 1000, 1000, 1100],
    ],
    ['removed', (item) => removeValueChange(item, 'amounts', '2027-04'), [1000, 1000, 1000, 1000]],
  ])('changes only its price when the rise is %s', (_, operation, expected) => {
    const before = changePayer(edit(rent, { dueDate: '2027-04-03' }), '2027-04', 'person-2');
    const after = operation(before);
    expect(listBookedAmounts(after, ['2026-12', '2027-01', '2027-04', '2027-07'])).toEqual(
      expected,
    );
    expect({ ...after, amounts: before.amounts }).toEqual(before);
  });

  test('takes an amount from June when edited from the June entry', () => {
    expect(
      listBookedAmounts(edit(rent, { amountCents: 120_000, month: '2027-06' }), [
        '2027-05',
        '2027-06',
      ]),
    ).toEqual([1100, 1200]);
  });

  test('keeps the rise in April when a date before its start is typed', () => {
    expect(
      listBookedAmounts(edit(rent, { dueDate: '2024-01-01' }), ['2024-01', '2027-03', '2027-04']),
    ).toEqual([1000, 1000, 1100]);
  });

  test('books the earlier months when its start is moved back', () => {
    expect(
      listBookedAmounts(moveStart(rent, '2024-01'), ['2023-12', '2024-01', '2025-12']),
    ).toEqual([0, 1000, 1000]);
  });
});

test('a weekly item keeps a skipped week when its weekday moves', () => {
  const item = overridePayment(
    cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-01-04' }),
    '2027-01-18',
    { isSkipped: true },
  );
  const dates = listPaymentRows(
    edit(item, { dueDate: '2027-01-13' }),
    '2027-01-01',
    '2027-01-31',
  ).map(([date]) => date);
  expect(dates).toEqual(['2027-01-04', '2027-01-13', '2027-01-27']);
});

test('weekly payments keep their price when a monthly plan takes over in mid-month', () => {
  const item = cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-01-04' });
  const monthly = edit(item, {
    amountCents: 60_000,
    dueDate: '2027-01-18',
    interval: { intervalUnit: 'month' },
  });
  expect(listBookedAmounts(monthly, ['2027-01', '2027-02'])).toEqual([900, 600]);
});
