import { zipSync } from 'fflate';

import { buildWorkbook } from '../../../../test/workbook';
import { readFileTables, readPastedTables } from '../readTables';

// Hermes has no workers. fflate's Node build would otherwise start one for a large worksheet.
jest.mock('worker_threads', () => ({}));

function readFile(content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return readFileTables({ size: bytes.length, read: async () => bytes });
}

const listCells = ([table]) => table.rows.map(({ cells }) => cells);
const repeatRow = (count) => `Name,Amount\n${'Locker,5\n'.repeat(count)}`;

describe('encodings', () => {
  const ENCODERS = {
    'UTF-8': (text) => Buffer.from(text),
    'UTF-8 with a byte order mark': (text) => Buffer.from(`\uFEFF${text}`),
    'UTF-16LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    'UTF-16BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    'Windows-1252': (text) => Buffer.from(text.replace('€', '\x80'), 'latin1'),
  };

  describe.each(Object.entries(ENCODERS))('%s', (_, encode) => {
    test.each([
      ['The rent and the heating at the café', '£640.00'],
      ['Müll', '5'],
      ['Fußball', '9 €'],
    ])('%s, %s', async (name, amount) => {
      const bytes = encode(`Name,Amount\r\n${name},${amount}`);
      expect(listCells(await readFile(bytes))).toEqual([[name, amount]]);
    });
  });

  test('an accent far into a file is decoded', async () => {
    const tables = await readFile(`${repeatRow(1500)}Bügelservice,20`);
    expect(listCells(tables).at(-1)).toEqual(['Bügelservice', '20']);
  });
});

describe('delimiters', () => {
  test.each([';', '\t', '|'])('%j is found below a title with a comma', async (delimiter) => {
    const text = 'Kosten, Stand Mai\n\nWas;Preis\nGarage;45,50\nChor;12,00'.replace(
      /;/g,
      delimiter,
    );
    expect(listCells(await readFile(text)).at(-1)).toEqual(['Chor', '12,00']);
  });

  test('decimal commas do not split rows of different lengths', async () => {
    expect(listCells(await readFile('Garage;45,50\nChor;12,00;jährlich'))).toEqual([
      ['Garage', '45,50'],
      ['Chor', '12,00', 'jährlich'],
    ]);
  });

  test('an unreadable amount does not make the decimal comma the delimiter', async () => {
    expect(listCells(await readFile('Garage;ca. 45,50\nChor;12,00'))[1]).toEqual(['Chor', '12,00']);
  });

  test('a semicolon in a note is not the delimiter', async () => {
    expect(listCells(await readFile('Name,Amount,Note\nChoir,12,room; 5'))).toEqual([
      ['Choir', '12', 'room; 5'],
    ]);
  });

  test('a thousands comma does not win over a tab', async () => {
    expect(listCells(await readFile('Flat\t1,200.00'))).toEqual([['Flat', '1,200.00']]);
  });

  test('a Markdown table has no row for its ruling', async () => {
    const text = '```md\n| Name | Amount |\n| :-- | --: |\n| Choir | 12 |\n```';
    expect(listCells(await readFile(text))).toEqual([['', 'Choir', '12', '']]);
  });

  test('the lines of a pasted note need none', async () => {
    expect(listCells(await readPastedTables('- Garage 2: 45,50 €\nChoir 120 a year', ','))).toEqual(
      [
        ['Garage 2', '45,50 €'],
        ['Choir', '120 a year'],
      ],
    );
  });

  test.each(['.', ','])('pasted CSV is not a note where the decimal sign is %j', async (sign) => {
    const tables = await readPastedTables('Name,Amount\nLocker 1,10\nLocker 2,15', sign);
    expect(listCells(tables)[0]).toEqual(['Locker 1', '10']);
  });
});

describe('column roles', () => {
  test.each([
    [
      'Nr.;Bezeichnung;Kosten;Zahlweise;Konto\n1;Chor;12;jährlich;Giro',
      'ignored name amount interval ignored',
    ],
    ['Expense,Type,Monthly cost,Paid by\nChoir,Hobby,12,Kim', 'name category amount person'],
    ['Description,Name,Price\nTuesdays at 8,Choir,12', 'note name amount'],
    ['Was;Betrag;Fälligkeit\nChor;12;jährlich', 'name amount interval'],
    [
      'service,fee,every,unit,nextPayment\nChoir,12,3,months,2027-02-01',
      'name amount intervalCount interval due',
    ],
    [
      'Name,Price,Last paid,Next due,Renewal\nChoir,12,2026-12-03,2027-02-01,Automatic',
      'name amount ignored due ignored',
    ],
    ['Bill,2026,2027\nChoir,10,12', 'name ignored amount'],
    ['Who to,What for,Amount\nTown hall,Choir,12', 'note name amount'],
    ['Details,Description,Amount\nDEBIT,Choir,-12', 'note name amount'],
    ['Transaction Type,Description,Amount\nDD,Choir,12', 'ignored name amount'],
    ['Name,Amount,,Category,Amount\nChoir,12,,Hobby,12', 'name amount ignored category ignored'],
    ['Category,Budget\nChoir,12', 'name amount'],
    ['Item,Amount,Per year,Total\nChoir,12,144,144', 'name amount ignored ignored'],
    ['Loan,Balance,Payment,Number of payments\nBike,900,75,12', 'name ignored amount paymentCount'],
    [
      '1,Choir,12.50,quarterly,3 Feb 2027,expense\n2,Locker,5,monthly,9 Feb 2027,expense',
      'ignored name amount interval due kind',
    ],
    ['Choir,12.50,3 months', 'name amount interval'],
    ['Choir,12 monthly\nLocker,60 yearly', 'name amount'],
    ['15,Choir,120\n3,Locker,5', 'due name amount'],
    ['Choir,12.50,3,months\nLocker,5,1,year', 'name amount intervalCount interval'],
    ['Hobby,Choir,12\nHobby,Locker,5', 'category name amount'],
  ])('%j', async (text, expected) => {
    const [{ roles }] = await readFile(text);
    expect(roles.join(' ')).toBe(expected);
  });
});

describe('workbooks', () => {
  test('numbers and dates are read without a regional format', async () => {
    const rows = [
      ['Name', 'Amount', 'Due'],
      ['Choir', 1234.5, new Date('2027-03-04')],
    ];
    expect(listCells(await readFile(buildWorkbook({ Bills: rows })))).toEqual([
      ['Choir', '1234.50', '2027-03-04'],
    ]);
  });

  test('each sheet with a list is offered, the most detailed first', async () => {
    const workbook = buildWorkbook({
      Cover: [['Our budget']],
      Overview: [['Hobbies', 12]],
      Bills: [['Choir', 12, 'yearly']],
    });
    expect((await readFile(workbook)).map(({ sheetName }) => sheetName)).toEqual([
      'Bills',
      'Overview',
    ]);
  });

  test('rows of empty text do not count towards the row limit', async () => {
    const workbook = buildWorkbook({ Bills: [['Choir', 12], ...Array(3000).fill([''])] });
    expect(listCells(await readFile(workbook))).toHaveLength(1);
  });

  test('a worksheet over 512 KB is read without a worker', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => [
      `Item ${index}`,
      5.5,
      'note '.repeat(110),
    ]);
    expect(listCells(await readFile(buildWorkbook({ Bills: rows })))).toHaveLength(1000);
  });
});

describe('limits and refusals', () => {
  test('2,000 rows are accepted', async () => {
    expect(listCells(await readFile(repeatRow(2000)))).toHaveLength(2000);
  });

  test('a million empty rows below a list are ignored', async () => {
    expect(listCells(await readFile(repeatRow(2) + ',\n'.repeat(1e6)))).toHaveLength(2);
  });

  test('a row below a million empty ones is not dropped silently', async () => {
    const content = `${repeatRow(2)}${',\n'.repeat(1e6)}Choir,12`;
    await expect(readFile(content)).rejects.toMatchObject({ problem: 'tooManyRows' });
  });

  test('a file over 5 MB is refused before it is read', async () => {
    const read = jest.fn();
    await expect(readFileTables({ size: 5_000_001, read })).rejects.toMatchObject({
      problem: 'tooLarge',
    });
    expect(read).not.toHaveBeenCalled();
  });

  test.each([
    ['tooManyRows', repeatRow(2001)],
    ['tooManyColumns', `Choir${',1'.repeat(100)}`],
    ['tooManyRows', buildWorkbook({ Bills: Array(2001).fill(['Locker', 5]) })],
    ['tooLargeUnpacked', zipSync({ 'xl/workbook.xml': new Uint8Array(10_000_001) }, { level: 1 })],
    ['empty', ' \r\n'],
    ['json', '{"format": "fixedcosts-backup", "version": 1}'],
    ['unsupported', '%PDF-1.7\nChoir,12'],
    ['unknownEncoding', Buffer.from('Name,Amount\nChoir,12 €', 'utf16le')],
    ['legacyWorkbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1]],
    ['unreadableWorkbook', buildWorkbook({ Bills: [['Choir', 12]] }).slice(0, 200)],
    ['unclosedQuote', 'Name,Amount\n"Choir,12\nLocker,5'],
    ['noTable', 'Dear Kim,\nthe rent is due.'],
    ['noTable', 'Name,Amount'],
  ])('%s', async (problem, content) => {
    await expect(readFile(content)).rejects.toMatchObject({ problem });
  });
});
