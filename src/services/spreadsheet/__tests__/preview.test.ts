import { cost, PARTNER, TODAY } from '../../../../test/builders';
import { previewFile, runAppInRegion } from '../../../../test/spreadsheets';
import { bookMonth } from '../../../budget/month';
import { listPayments } from '../../../budget/payments';
import { toScheduleCorrection } from '../buildSchedule';

const preview = async (text, localeTag = 'en-GB') =>
  previewFile(await runAppInRegion(localeTag), text);

const listDueDates = (item, limit = 3) =>
  listPayments(item, { from: TODAY, limit }).map(({ dueDate }) => dueDate);
const getAvailable = (items, month = '2027-01') =>
  bookMonth({ items, roundingUnit: 1 }, month).availableCents;
const listKinds = ({ items }) => items.map(({ name, kind }) => `${name}: ${kind}`);
const getReason = ({ exclusion, problems, item }) =>
  exclusion ?? problems[0]?.type ?? (item ? 'none' : 'over');

describe('a list gives the same items however it is saved', () => {
  const rows = [
    ['Bezeichnung', 'Typ', 'Preis', 'Rhythmus', 'Nächste Zahlung'],
    ['Stipendium', 'Einnahme', '1.800,00', 'monatlich', '26.01.2027'],
    ['Garage', 'Ausgabe', '45,50', 'monatlich', '03.02.2027'],
    ['Chor', 'Ausgabe', '90,00', 'halbjährlich', '05.04.2027'],
  ];
  const join = (delimiter, cellRows = rows) =>
    cellRows.map((cells) => cells.join(delimiter)).join('\n');
  const clean = join(';');
  const respellDates = (pattern) => clean.replace(/(\d\d)\.(\d\d)\.20(\d\d)/g, pattern);

  test.each(
    Object.entries({
      clean,
      tabs: join('\t'),
      'quoted cells and commas': join(
        ',',
        rows.map((cells) => cells.map((cell) => `"${cell}"`)),
      ),
      'padded cells': join(' ; '),
      'upper case': clean.toUpperCase(),
      'Windows-1252': Buffer.from(clean, 'latin1'),
      'carriage returns': clean.replace(/\n/g, '\r'),
      'title rows': `sep=;\nHaushalt 2027\nStand;07.01.2027\n\n${clean}`,
      'empty rows': clean.replace(/\n/g, '\n;;;;\n\n'),
      'an empty first column': join(
        ';',
        rows.map((cells) => ['', ...cells]),
      ),
      'reversed columns': join(
        ';',
        rows.map((cells) => [...cells].reverse()),
      ),
      'no header': join(';', rows.slice(1)),
      'ISO dates': respellDates('20$3-$2-$1'),
      'month-first dates': respellDates('$2/$1/$3'),
      'decimal points': clean.replace(/,/g, '.').replace('1.800', '1,800'),
    }),
  )('%s', async (_, content) => {
    const { items } = await preview(content, 'de-DE');
    expect(items.map((item) => listDueDates(item, 1)[0])).toEqual([
      '2027-01-26',
      '2027-02-03',
      '2027-04-05',
    ]);
    expect(getAvailable(items)).toBe(173_950);
  });
});

describe('a row that is not added has a reason', () => {
  test.each([
    ['Subtotal,17', 'sum'],
    ['Total per month,17', 'sum'],
    [',17', 'sum'],
    ['Outgoings', 'heading'],
    ['Name,Amount,Frequency', 'heading'],
    ['Pilates,30,,,,Cancelled', 'inactive'],
    ['Pilates,30,,,30/11/2026', 'over'],
    ['Pilates,', 'noAmount'],
    ['Pilates,0.00', 'noAmount'],
    ['Pilates,about 30', 'amount'],
    ['Pilates,$30', 'currency'],
    ['Pilates,30,termly', 'interval'],
    ['Pilates,30,,31/02/2027', 'date'],
    [',30', 'noName'],
    [`${'x'.repeat(61)},30`, 'longName'],
    ['Pilates,1,030.00,,,,active', 'extraCells'],
    ['Total Fitness,30,monthly,12th', 'none'],
  ])('%s: %s', async (row, expected) => {
    const { rows } = await preview(
      `Name,Amount,Frequency,Due,Ends,Status\nChoir,12,monthly,1st,,\nLocker,5,monthly,2nd,,\n${row}`,
    );
    expect(rows.map(getReason)).toEqual(['none', 'none', expected]);
  });

  test('an item that the household has is a duplicate', async () => {
    const app = await runAppInRegion('en-GB', [cost('Choir', 10)]);
    expect((await previewFile(app, 'CHOIR,12\nLocker,5')).rows.map(getReason)).toEqual([
      'duplicate',
      'none',
    ]);
  });

  test('a currency in the header applies to every row', async () => {
    const { rows } = await preview('Name,Price (USD)\nChoir,12');
    expect(rows[0].problems).toEqual([{ type: 'currency', value: 'USD' }]);
  });

  test('a monthly figure is not taken as a yearly payment', async () => {
    const { rows } = await preview('Name,Monthly cost,Billed\nChoir,12,yearly');
    expect(getReason(rows[0])).toBe('intervalConflict');
  });
});

describe('income is told from costs', () => {
  test.each(
    Object.entries({
      'by mixed signs': 'Grant,900\nChoir,-12',
      'by section headings': 'Income,\nGrant,900\nExpenses,\nChoir,12',
      'by headings over two headers':
        'Income\nName,Amount\nGrant,900\nBills\nName,Amount\nChoir,12',
      'by two amount columns': 'Name,Income,Expense\nGrant,900,\nChoir,,12',
      'by lists side by side': 'Income,Amount,,Bills,Amount\nGrant,900,,Choir,12',
      'by headings side by side': 'Income,,,Bills,\nGrant,900,,Choir,12',
      'by the columns of a bank statement': 'Name,Paid in,Paid out\nGrant,900,\nChoir,,12',
      'by the category': 'Name,Amount,Category\nGrant,900,Income\nChoir,12,Hobby',
    }),
  )('%s', async (_, text) => {
    expect(listKinds(await preview(text))).toEqual(['Grant: income', 'Choir: expense']);
  });

  test('by the name, which the row then says', async () => {
    const { rows } = await preview('Bill,Cost\nSalary,900\nChoir,12');
    expect(rows.map(({ assumptions }) => assumptions.includes('incomeByName'))).toEqual([
      true,
      false,
    ]);
  });

  test('a negative amount among positive costs is a refund', async () => {
    expect(listKinds(await preview('Name,Cost\nChoir,12\nClay,5\nRebate,-3'))).toEqual([
      'Choir: expense',
      'Clay: expense',
      'Rebate: income',
    ]);
  });

  test('one rebate does not turn many positive costs into income', async () => {
    const { items } = await preview('Salary,900\nChoir,12\nClay,5\nFlat,600\nRebate,-3');
    expect(getAvailable(items)).toBe(28_600);
  });

  test('a row without an amount stays a cost among mixed signs', async () => {
    const { rows } = await preview('Grant,900\nChoir,-12\nWater,');
    expect(rows[2].draft.kind).toBe('expense');
  });

  test('a negative sum does not turn costs into income', async () => {
    expect(listKinds(await preview('Choir,12\nTotal,-12'))).toEqual(['Choir: expense']);
  });
});

describe('an assumed interval is marked', () => {
  test('on each row that lacks one', async () => {
    const { rows, isEveryIntervalAssumed } = await preview(
      'Name,Amount,Frequency,Due\nChoir,12,monthly,\nClay,5,,\nLocker,60,,March',
    );
    expect(rows.map(({ assumptions }) => assumptions)).toEqual([[], ['monthly'], ['yearly']]);
    expect(isEveryIntervalAssumed).toBe(false);
  });

  test.each([
    ['Amount', true],
    ['Monthly cost', false],
  ])('once for a whole list under the title %s: %s', async (title, expected) => {
    expect((await preview(`Name,${title}\nChoir,12`)).isEveryIntervalAssumed).toBe(expected);
  });
});

test('a bank statement gives the payments of its latest month for each name', async () => {
  const { rows } = await preview(
    'Date,Payee,Amount\n2026-12-03,Choir,-10\n2027-01-03,Choir,-12\n2027-01-05,Choir,-3',
  );
  expect(rows.map(getReason)).toEqual(['earlierPayment', 'none', 'none']);
});

describe('conventions that the column leaves open', () => {
  test.each([
    ['en-US', 'mdy', '2027-04-05'],
    ['en-GB', 'dmy', '2027-05-04'],
  ])('dates in %s are read as %s', async (localeTag, order, expected) => {
    const { items, assumedDateOrder } = await preview('Choir,12,yearly,04/05/2027', localeTag);
    expect([assumedDateOrder, ...listDueDates(items[0], 1)]).toEqual([order, expected]);
  });

  test('the user can choose the decimal sign', async () => {
    const app = await runAppInRegion('en-GB');
    const { items } = await previewFile(app, 'Flat;1.200', { decimalSign: ',' });
    expect(getAvailable(items)).toBe(-120_000);
  });
});

describe('a spreadsheet describes a running household', () => {
  test('a cost that is next due in February counts in January', async () => {
    expect(getAvailable((await preview('Choir,12,2027-02-03')).items)).toBe(-1200);
  });

  test('a stated start is kept', async () => {
    expect(getAvailable((await preview('Name,Amount,Starts\nChoir,12,2027-02-03')).items)).toBe(0);
  });

  test('an outdated due date adds no past months', async () => {
    const { items } = await preview('Choir,12,2025-06-03');
    expect([getAvailable(items, '2026-12'), getAvailable(items)]).toEqual([0, -1200]);
  });

  test('payments left are counted from the next due date', async () => {
    const { items } = await preview('Name,Amount,Due,Payments left\nBike,50,2027-02-03,2');
    expect(listDueDates(items[0])).toEqual(['2027-02-03', '2027-03-03']);
  });

  test('a total number of payments is counted from the first', async () => {
    const { items } = await preview('Name,Amount,Start,Instalments\nBike,50,2026-11-20,4');
    expect(listDueDates(items[0])).toEqual(['2027-01-20', '2027-02-20']);
  });

  test('a yearly income without a date is spread', async () => {
    expect(getAvailable((await preview('Bonus,1200,yearly,income')).items)).toBe(10_000);
  });
});

describe('the header can hold the interval', () => {
  test('a column for each period', async () => {
    const { items } = await preview('Name,Monthly,Yearly\nChoir,12,144\nLocker,,60');
    expect(items.map(({ schedules }) => schedules[0].value.intervalUnit)).toEqual([
      'month',
      'year',
    ]);
  });

  test('a column for each month', async () => {
    const { items } = await preview(
      'Name,Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec,Total\nChoir,,,90,,,,,,90,,,,180',
    );
    expect(listDueDates(items[0])).toEqual(['2027-03-01', '2027-09-01', '2028-03-01']);
  });
});

test.each([
  ['Choir (yearly),120,', -1000],
  ['Choir,120,paid annually in March', -1000],
  ['Gardening Weekly,120,', -12_000],
])('without a column for it, the interval of %s makes January %i', async (row, expected) => {
  expect(getAvailable((await preview(`Name,Amount,Note\n${row}`)).items)).toBe(expected);
});

test('a corrected schedule keeps the instalments that were already paid', async () => {
  const {
    rows: [row],
    correctRow,
  } = await preview('Name,Amount,Due,Instalments\nBike,50,2026-11-20,4');
  const schedule = { intervalUnit: 'month', intervalCount: 1, anchorDate: '2027-01-15' };
  const { item } = correctRow(row, toScheduleCorrection(row.draft, schedule, TODAY));
  expect(listDueDates(item)).toEqual(['2027-01-15', '2027-02-15']);
});

describe('categories', () => {
  test('a starter is matched in either language', async () => {
    const { items } = await preview('Name,Amount,Category\nLoft,12,WOHNEN\nShed,5,housing');
    expect(items.map(({ categoryId }) => categoryId)).toEqual(['housing', 'housing']);
  });

  test.each([
    ['Versicherung', 'insurance'],
    ['Phone/Internet.', 'communication'],
  ])('%s is matched despite its spelling', async (name, expected) => {
    expect((await preview(`Name,Amount,Category\nLoft,12,${name}`)).items[0].categoryId).toBe(
      expected,
    );
  });

  test('an unknown one is created once, and only for an added row', async () => {
    const { categories } = await preview(
      'Name,Amount,Category\nChoir,12,Hobby\nClay,5,hobby\nShed,,Garden',
    );
    expect(categories.map(({ name }) => name)).toEqual(['Hobby']);
  });

  test('a row without one gets the suggestion for its name', async () => {
    expect((await preview('Electricity,80')).items[0].categoryId).toBe('utilities');
  });
});

describe('people', () => {
  const text = 'Name,Amount,Who\nChoir,12,Kim\nClay,5,partner';
  const listPayers = ({ selectedRows }) => selectedRows.map(({ person }) => person.name);

  test('a person is matched by name', async () => {
    const me = { ...PARTNER, id: 'person-1', name: 'Robin', order: 1 };
    const app = await runAppInRegion('en-GB', [], { people: [me, PARTNER] });
    expect(listPayers(await previewFile(app, text))).toEqual(['Robin', 'Partner']);
  });

  test('a new household with Pro takes both names', async () => {
    const app = await runAppInRegion('en-GB', [], {}, { proOwned: true });
    expect((await previewFile(app, text)).people).toMatchObject([
      { id: 'person-1', name: 'Kim' },
      { name: 'partner', order: 2 },
    ]);
  });

  test('without Pro, every item goes to the first person', async () => {
    expect(listPayers(await preview(text))).toEqual(['Me', 'Me']);
  });
});

test.each(['Nanny wages', 'Lohn Putzhilfe'])('%s is a cost', async (name) => {
  const { items } = await preview(`Name,Amount\n${name},400`);
  expect(items[0].kind).toBe('expense');
});
