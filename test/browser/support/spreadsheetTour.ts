import type { Driver } from './Driver';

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
export async function tourSpreadsheet(app: Driver, look) {
  await app.tap('spreadsheet-start');
  await look('spreadsheet-source');
  await app.tap('spreadsheet-paste');
  await look('spreadsheet-paste');
  await app.page.getByRole('dialog').getByRole('button').first().click();

  await app.tap('spreadsheet-start');
  await app.pickFile('spreadsheet-import', LIST);
  await app.get('spreadsheet-confirm').waitFor();
  await look('spreadsheet-preview');
  await app.tap('spreadsheet-columns');
  await look('spreadsheet-columns');
  await app.tap('sheet-submit');
  await app.tap('spreadsheet-row', 'Car insurance');
  await look('spreadsheet-row');
  await app.tap('sheet-submit');
  await app.get('spreadsheet-left-out', 'Total').scrollIntoViewIfNeeded();
  await look('spreadsheet-left-out');
  await app.tap('back');
  await app.page.getByRole('button', { name: /^(Discard|Verwerfen)$/ }).click();
}
