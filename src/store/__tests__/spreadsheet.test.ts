import { cost, income, yearly } from '../../../test/builders';
import { captureExport, previewFile, runAppInRegion } from '../../../test/spreadsheets';
import { exportItemsAsCsv, exportYearAsCsv } from '../thunks/spreadsheet';
import { runUndoable, undo } from '../thunks/undo';

const LIST = 'Name,Amount,Category,Who\nChoir,12,Hobby,Kim\nClay,5,Hobby,Robin';

const exportLines = async (app, action) =>
  (await captureExport(app, action)).toString().split('\r\n');

describe('an import', () => {
  const runProApp = () => runAppInRegion('en-GB', [cost('Rent', 900)], {}, { proOwned: true });

  test('adds to the items and survives a relaunch', async () => {
    const app = await runProApp();
    app.dispatch((await previewFile(app, LIST)).action);
    await app.saver.flush();
    const { recurringItems } = (await app.relaunch()).household();
    expect(recurringItems.map(({ name }) => name)).toEqual(['Rent', 'Choir', 'Clay']);
  });

  test('is undone in one step, with its category and person', async () => {
    const app = await runProApp();
    const before = app.household();
    app.dispatch(undo(app.dispatch(runUndoable((await previewFile(app, LIST)).action))));
    expect(app.household()).toEqual(before);
  });

  test("sets an empty household's first month", async () => {
    const app = await runAppInRegion('en-GB', [], { settings: { firstMonth: undefined } });
    app.dispatch((await previewFile(app, LIST)).action);
    expect(app.state().settings.firstMonth).toBe('2027-01');
  });

  test('adds nothing when it is repeated', async () => {
    const app = await runProApp();
    app.dispatch((await previewFile(app, LIST)).action);
    expect((await previewFile(app, LIST)).items).toEqual([]);
  });
});

describe('an export', () => {
  test.each([
    ['en-US', 'Rent,Fixed cost,1234.50,Monthly,2027-02-01'],
    ['de-DE', 'Rent;Fixkosten;1234,50;Monatlich;2027-02-01'],
    ['de-CH', 'Rent;Fixkosten;1234.50;Monatlich;2027-02-01'],
  ])('has the separator and decimal sign of %s', async (localeTag, expected) => {
    const app = await runAppInRegion(localeTag, [cost('Rent', 1234.5)]);
    expect((await exportLines(app, exportItemsAsCsv()))[1]).toContain(expected);
  });

  test('starts with a byte order mark', async () => {
    const [header] = await exportLines(await runAppInRegion('en-US'), exportItemsAsCsv());
    expect(header).toMatch(/^\uFEFFName,/);
  });

  test.each(['=SUM(A1)', '+Gym', '-5', '@home'])('keeps the name %s as text', async (name) => {
    const app = await runAppInRegion('en-US', [cost(name, 5)]);
    for (const action of [exportItemsAsCsv(), exportYearAsCsv(2027)]) {
      expect((await exportLines(app, action))[1].split(',')[0]).toBe(`'${name}`);
    }
  });

  test('of a year has the entries and totals of each month', async () => {
    const app = await runAppInRegion('de-DE', [
      cost('Chor', 487, { ...yearly, startDate: '2027-01-15' }),
      income('Bonus', 100, { ...yearly, startDate: '2027-02-01' }),
    ]);
    const lines = await exportLines(app, exportYearAsCsv(2027));
    expect(lines.slice(1, -1)).toEqual([
      `Bonus;Einnahme;Ohne Kategorie;0,00;100,00;${'0,00;'.repeat(10)}100,00`,
      `Chor;Fixkosten;Ohne Kategorie;${'40,58;'.repeat(11)}40,62;487,00`,
      `Summe Einnahmen;;;0,00;100,00;${'0,00;'.repeat(10)}100,00`,
      `Summe Fixkosten;;;${'40,58;'.repeat(11)}40,62;487,00`,
      `Verfügbar;;;-40,58;59,42;${'-40,58;'.repeat(9)}-40,62;-387,00`,
    ]);
  });
});
