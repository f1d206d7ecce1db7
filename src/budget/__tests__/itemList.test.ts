import { cost, endOn, fortnightly, household, income, TODAY, yearly } from '../../../test/builders';
import { filterItems, sumMonthlyCents, sortItems, summarizeItem } from '../itemList';
import { cleanName, countCharacters, isSameName } from '../names';

const summaries = [
  cost('Straßenbahn', 600, { ...yearly, startDate: '2027-03-01', categoryId: 'transport' }),
  cost('Café', 30, { ...fortnightly, personId: 'person-2' }),
  cost('Ärzte', 55, { pauses: [{ from: '2026-12-01' }] }),
  cost('Zoo', 100, { startDate: '2026-01-01', ...endOn('2027-01-06') }),
  income('Pay', 20, {
    note: 'Baker’s shop',
    dayRules: [1, 15].map((day) => ({ type: 'dayOfMonth', day })),
  }),
].map((item) => summarizeItem(item, TODAY, 1));

const namesOf = (rows) => rows.map(({ item }) => item.name).join(' ');

test.each([
  ['amount', 'Café Ärzte Straßenbahn Pay Zoo'],
  ['name', 'Ärzte Café Pay Straßenbahn Zoo'],
  ['nextDue', 'Café Pay Straßenbahn Ärzte Zoo'],
])('sorting by %s', (sort, names) => {
  expect(namesOf(sortItems(summaries, sort))).toBe(names);
});

test.each([
  [{ search: ' CAFE ' }, 'Café'],
  [{ search: 'bahn strasse' }, 'Straßenbahn'],
  [{ search: 'transport' }, 'Straßenbahn'],
  [{ search: "baker's" }, 'Pay'],
  [{ search: '.*' }, ''],
  [{ kind: 'income' }, 'Pay'],
  [{ categoryId: 'transport' }, 'Straßenbahn'],
  [{ personId: 'person-2', interval: 'twoWeekly' }, 'Café'],
  [{ interval: 'twiceAMonth' }, 'Pay'],
  [{ interval: 'monthly' }, 'Ärzte Zoo'],
  [{ status: 'paused' }, 'Ärzte'],
  [{ status: 'ended' }, 'Zoo'],
])('filtering by %j', (filter, names) => {
  expect(namesOf(filterItems(summaries, { search: '', ...filter }, household().categories))).toBe(
    names,
  );
});

test('the monthly total leaves out paused and ended items', () => {
  expect(sumMonthlyCents(summaries, 'expense')).toBe(5000 + 6522);
});

test.each([
  ['a cancelled trial', { startDate: '2027-01-21', ...endOn('2027-01-20') }, 0],
  ['a monthly cost that starts next month', { startDate: '2027-02-01' }, 0],
  ['a yearly bill that is first due in two years', { ...yearly, startDate: '2029-03-01' }, 0],
  ['a yearly bill that is next due in March', { ...yearly, startDate: '2027-03-01' }, 5000],
])('the monthly total of %s', (_, fields, expectedCents) => {
  const summary = summarizeItem(cost('Flat', 600, fields), TODAY, 1);
  expect(sumMonthlyCents([summary], 'expense')).toBe(expectedCents);
});

test('an item is active until a payment that a weekend moved past its end is due', () => {
  const item = cost('Rent', 900, {
    startDate: '2026-01-02',
    weekendShift: 'after',
    ...endOn('2027-01-02'),
  });
  expect(summarizeItem(item, '2027-01-04', 1).status).toBe('active');
});

test('names are compared and counted as people see them', () => {
  expect(cleanName('  Cafe\u0301 \n Bar ')).toBe('Café Bar');
  expect(isSameName('CAFE\u0301', 'café')).toBe(true);
  expect(isSameName('Straße', 'STRASSE')).toBe(true);
  expect(isSameName('Cafe', 'Café')).toBe(false);
  expect(['👩‍👩‍👧', '🇩🇪', '👍🏽', '❤️', '家賃', ' '].map(countCharacters)).toEqual([1, 1, 1, 1, 2, 0]);
});
