import { previewFile, runAppInRegion } from '../../../../test/spreadsheets';

async function listItems(text) {
  const { items } = await previewFile(await runAppInRegion('en-GB'), text);
  return items.map(({ name, kind, amounts, schedules }) => {
    const { intervalUnit, anchorDate } = schedules[0].value;
    return `${name} ${kind} ${amounts[0].value} ${intervalUnit} ${anchorDate}`;
  });
}

test.each(
  Object.entries({
    'below each other': 'Income,Amount\nGrant,900\nBill,Due,Amount\nChoir,15,12',
    'below titles': 'Income\nSource,Amount\nGrant,900\nBills\nName,Due,Cost\nChoir,15,12',
    'side by side': 'Income,Amount,,Bill,Due,Amount\nGrant,900,,Choir,15,12',
    'side by side with the day first': 'Income,Amount,,Due,Bill,Amount\nGrant,900,,15,Choir,12',
  }),
)('two lists with different columns are read %s', async (_, text) => {
  expect(await listItems(text)).toEqual([
    'Grant income 90000 month 2027-01-01',
    'Choir expense 1200 month 2027-01-15',
  ]);
});

test.each(
  Object.entries({
    headings: 'Monthly\nChoir,12\nYearly\nLocker,60',
    'titles above headers': 'Monthly\nName,Amount\nChoir,12\nJahreskosten\nName,Amount\nLocker,60',
    'name titles': 'Monthly bills,Amount\nChoir,12\nAnnual bills,Amount\nLocker,60',
    'amount titles': 'Hobby,Per month\nChoir,12\nSport,Per year\nLocker,60',
    'headings side by side': 'Monthly,,,Yearly,\nChoir,12,,Locker,60',
  }),
)('sections take their interval from %s', async (_, text) => {
  expect(await listItems(text)).toEqual([
    'Choir expense 1200 month 2027-01-01',
    'Locker expense 6000 year 2027-01-01',
  ]);
});

test('a monthly title does not repeat a bill that names one month', async () => {
  expect(await listItems('Monthly bills\nName,Amount,Due\nLocker,60,March')).toEqual([
    'Locker expense 6000 year 2027-03-01',
  ]);
});

test('an interval can be a subheading of the income section', async () => {
  const items = await listItems('Income\nGrant,900\nYearly\nPrize,60\nExpenses\nChoir,12');
  expect(items[1]).toContain('Prize income 6000 year');
});

test('lists side by side need no known title', async () => {
  expect(await listItems('Hobby,Planned,,Sport,Planned\nChoir,12,,Locker,5')).toHaveLength(2);
});

test('a heading applies across the repeated header below it', async () => {
  const items = await listItems('Name,Amount\nChoir,12\nIncome\nName,Amount\nGrant,900');
  expect(items[1]).toContain('Grant income');
});

test.each(['Water,,yearly', 'Semester,,'])('the row %s starts no section', async (line) => {
  expect(await listItems(`Name,Amount,Frequency\n${line}\nChoir,12,`)).toEqual([
    'Choir expense 1200 month 2027-01-01',
  ]);
});

test.each([
  'Our budget',
  'Family budget',
  'Fixed costs',
  'January',
  'Unser Haushaltsplan',
  'Kostenübersicht',
])('the year beside the title %s is not an amount', async (title) => {
  expect(await listItems(`${title},2027\nChoir,12\nLocker,5`)).toEqual([
    'Choir expense 1200 month 2027-01-01',
    'Locker expense 500 month 2027-01-01',
  ]);
});

test.each(['Rent', 'Household', 'Food budget', 'Phone plan', 'Income'])(
  'a first item %s can have the amount 2027',
  async (name) => {
    const [firstItem] = await listItems(`${name},2027\nChoir,12`);
    expect(firstItem).toContain('202700');
  },
);

test('the year beside a title does not turn a column of due days into amounts', async () => {
  const [firstItem] = await listItems('Our budget,2027\nRent,1,900\nGym,15,30\nWater,3,42');
  expect(firstItem).toBe('Rent expense 90000 month 2027-01-01');
});

test('a title with a year can name the interval', async () => {
  expect(await listItems('Annual bills,2027\nLocker,60')).toEqual([
    'Locker expense 6000 year 2027-01-01',
  ]);
});
