import { layOutMonth, listPageYears } from '../calendarLayout';

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 4],
  ['Saturday', 6, 6],
])('Friday 1 January 2027 is in the right column of weeks from %s', (_, firstWeekday, expected) => {
  expect(layOutMonth('2027-01', firstWeekday).emptyCellCount).toBe(expected);
});

test.each(['1900-02-28', '2028-02-29', '9999-12-31'])('%s is the last day of its month', (day) => {
  expect(layOutMonth(day.slice(0, 7), 1).days.at(-1)).toBe(day);
});

test('a page of years ends at maxYear at the latest', () => {
  const years = listPageYears(9991, 1900, 9999);
  expect([years[0], years.at(-1)]).toEqual([9976, 9999]);
});

test('a range that is shorter than a page is listed in full', () => {
  expect(listPageYears(2019, 2026, 2028)).toEqual([2026, 2027, 2028]);
});
