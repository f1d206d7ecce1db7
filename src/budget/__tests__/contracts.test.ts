import { cost, endOn, listBookedAmounts, TODAY, yearly } from '../../../test/builders';
import { listMonthsFrom } from '../calendar';
import {
  cancelContract,
  findCancelDeadline,
  findPassedDeadline,
  listCancelDeadlines,
} from '../contracts';

function createInsurance(contract, fields = {}) {
  return cost('Insurance', 1200, {
    ...yearly,
    startDate: '2026-03-15',
    contract: {
      termEndDate: '2027-03-14',
      renewalMonths: 12,
      noticeCount: 1,
      noticeUnit: 'month',
      ...contract,
    },
    ...fields,
  });
}

const listDates = (item, from, to) => listCancelDeadlines(item, from, to).map(({ date }) => date);

test.each([
  ['2027-12-31', 1, 'month', '2027-11-30'],
  ['2027-05-31', 3, 'month', '2027-02-28'],
  ['2027-03-14', 1, 'month', '2027-02-14'],
  ['2027-04-30', 1, 'month', '2027-03-31'],
  ['2027-03-31', 6, 'week', '2027-02-17'],
  ['2027-03-31', 30, 'day', '2027-03-01'],
  ['2027-03-31', 0, 'day', '2027-03-31'],
])(
  'a term to %s with a notice of %d × %s must be cancelled by %s',
  (termEndDate, noticeCount, noticeUnit, expected) => {
    const item = createInsurance({ termEndDate, noticeCount, noticeUnit });
    expect(findCancelDeadline(item, TODAY).date).toBe(expected);
  },
);

test.each([
  ['2027-02-14', '2027-02-14'],
  ['2027-02-15', '2028-02-14'],
  ['2040-06-01', '2041-02-14'],
])('on %s, a yearly renewal must be cancelled by %s', (today, expected) => {
  expect(findCancelDeadline(createInsurance({}), today).date).toBe(expected);
});

test.each([
  ['2027-02-14', undefined],
  ['2027-02-15', '2027-02-14'],
  ['2027-03-14', '2027-02-14'],
  ['2027-03-15', undefined],
])('on %s, the passed deadline of the running term is %s', (today, expected) => {
  expect(findPassedDeadline(createInsurance({}), today)?.date).toBe(expected);
});

test('a monthly renewal keeps the end of the month', () => {
  const item = createInsurance({ termEndDate: '2026-02-28', renewalMonths: 1 });
  expect(listDates(item, TODAY, '2027-03-31')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('a contract that does not renew has one deadline', () => {
  const item = createInsurance({ renewalMonths: undefined });
  expect(listDates(item, TODAY, '2030-12-31')).toEqual(['2027-02-14']);
});

test('a contract changes no figure', () => {
  expect(listBookedAmounts(createInsurance({ renewalMonths: undefined }), ['2027-04'])).toEqual([
    100,
  ]);
});

test('a cancellation ends the item with its term', () => {
  const item = cancelContract(findCancelDeadline(createInsurance({}), TODAY));
  expect(listBookedAmounts(item, ['2027-02', '2027-03'])).toEqual([100, 0]);
});

test.each([
  ['is cancelled', endOn('2027-03-14')],
  ['has ended by date', endOn('2026-09-30')],
  ['has ended by count', { end: { paymentCount: 1 } }],
])('an item that %s has no deadline', (_, fields) => {
  expect(listDates(createInsurance({}, fields), TODAY, '2030-12-31')).toEqual([]);
});

describe('a trial', () => {
  const createStreaming = (fields = {}) =>
    cost('Streaming', 12, { startDate: '2027-01-21', trialEndDate: '2027-01-20', ...fields });

  test('can be cancelled through its last day', () => {
    expect(listDates(createStreaming(), TODAY, '2030-12-31')).toEqual(['2027-01-20']);
  });

  test('has no deadline once it is cancelled', () => {
    const item = cancelContract(findCancelDeadline(createStreaming(), TODAY));
    expect(findCancelDeadline(item, TODAY)).toBeUndefined();
  });

  test.each([
    ['monthly', {}],
    ['yearly', yearly],
    ['weekly', { intervalUnit: 'week' }],
    ['first due on its last day', { trialEndDate: '2027-01-21' }],
  ])('books nothing once it is cancelled, if %s', (_, fields) => {
    const item = cancelContract(findCancelDeadline(createStreaming(fields), TODAY));
    expect(listBookedAmounts(item, listMonthsFrom('2027-01', 3))).toEqual([0, 0, 0]);
  });
});
