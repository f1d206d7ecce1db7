import {
  cost,
  endOn,
  listBookedAmounts,
  listPaymentRows,
  TODAY,
  yearly,
} from '../../../test/builders';
import {
  changePause,
  convertToDateEnd,
  suggestPauseMonth,
  suggestResumeDate,
} from '../edits/interruptions';
import { pauseItem, resumeItem } from '../edits/lifecycle';

test.each([
  ['2026-01-03', '2027-02'],
  ['2026-01-07', '2027-01'],
])('a pause of a monthly item since %s is offered from %s', (startDate, expected) => {
  expect(suggestPauseMonth(cost('Gym', 30, { startDate }), TODAY)).toBe(expected);
});

test('a changed pause covers its new months alone', () => {
  const paused = pauseItem(cost('Gym', 30), '2027-03', '2027-04');
  const item = changePause(paused, paused.pauses[0], '2027-04', '2027-05');
  expect(listBookedAmounts(item, ['2027-03', '2027-04', '2027-05', '2027-06'])).toEqual([
    30, 0, 0, 30,
  ]);
});

test('extending the pause after a refunded end keeps the refund', () => {
  const fields = { ...yearly, startDate: '2026-03-15', bookingMode: 'spread' };
  const ended = cost('Insurance', 1200, { ...fields, ...endOn('2026-09-30', true) });
  const resumed = resumeItem(ended, '2027-03-15');
  const item = changePause(resumed, resumed.pauses[0], '2026-10', '2027-12');
  expect(listBookedAmounts(item, ['2026-09', '2026-10'])).toEqual([100, 0]);
});

test('a resumption is offered from the next regular date', () => {
  const item = cost('Streaming', 12, { startDate: '2026-01-20', ...endOn('2026-06-30') });
  expect(suggestResumeDate(item, '2026-06-30', TODAY)).toBe('2027-01-20');
});

test('an item that ended by count can be resumed', () => {
  const item = cost('Course', 50, { startDate: '2026-01-20', end: { paymentCount: 2 } });
  const resumed = resumeItem(convertToDateEnd(item), '2027-01-20');
  expect(listPaymentRows(resumed, '2026-01-01', '2027-01-31').map(([date]) => date)).toEqual([
    '2026-01-20',
    '2026-02-20',
    '2027-01-20',
  ]);
});
