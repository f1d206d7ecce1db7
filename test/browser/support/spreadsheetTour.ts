import type { Driver } from './Driver';
import { createTourSteps, type Inspect } from './tourSteps';

const LIST = [
  'Bill;Cost;How often;Due;Category',
  'Salary;3200;monthly;25th;',
  'Rent;1050;monthly;1st;',
  'Car insurance;1200;yearly;03/04/2027;',
  'Mobile;29.99;;;',
  'Dog tax;120;yearly;;Pets',
  'Water;;quarterly;;',
  'Choir;45;termly;;',
  'Total;5644.99;;;',
].join('\n');

/** Starts and ends on a screen that has the `spreadsheet-start` button. */
export async function tourSpreadsheet(app: Driver, inspect: Inspect) {
  const { closeSheet, confirmDiscard, scrollUntilMounted, visitSheet } = createTourSteps(
    app,
    inspect,
  );
  await app.tap('spreadsheet-start');
  await inspect('spreadsheet-source');
  await app.tap('spreadsheet-paste');
  await inspect('spreadsheet-paste');
  await closeSheet();

  await app.tap('spreadsheet-start');
  await app.pickFile('spreadsheet-import', LIST);
  await app.get('spreadsheet-confirm').waitFor();
  await inspect('spreadsheet-preview');
  await visitSheet('spreadsheet-columns', 'spreadsheet-columns', () =>
    visitSheet('spreadsheet-column', 'spreadsheet-column'),
  );
  await visitSheet('spreadsheet-date-order', 'spreadsheet-date-order');
  await app.tap('spreadsheet-row', 'Car insurance');
  await inspect('spreadsheet-row');
  await app.tap('sheet-submit');
  const sumRow = app.get('spreadsheet-left-out', 'Total');
  await scrollUntilMounted(sumRow);
  await sumRow.scrollIntoViewIfNeeded();
  await inspect('spreadsheet-left-out');
  await app.tap('back');
  await confirmDiscard();
}
