import { exportItems } from './support/exportItems';
import { fillSetupRow, pickSetupInterval } from './support/quickSetup';
import { expect, test } from './support/test';

async function openQuickSetup(app, query = '') {
  await app.start(query);
  await app.tap('quick-setup');
}

async function fillThreeCosts(app) {
  await fillSetupRow(app, { name: 'Rent', amount: 900 });
  await fillSetupRow(app, { name: 'Electricity', amount: 80 });
  await fillSetupRow(app, { name: 'Heating', amount: 30 });
}

const listRemindedNames = async (app) =>
  (await exportItems(app)).filter(({ remind }) => remind).map(({ name }) => name);

test('the total follows the typed amounts', async ({ app }) => {
  await openQuickSetup(app);
  await fillSetupRow(app, { name: 'Salary', amount: 3000 });
  await fillSetupRow(app, { name: 'Car insurance', amount: 600 });
  await expect(app.get('setup-available')).toHaveText('€2,950.00');
});

test('clearing an amount clears the error of its row', async ({ app }) => {
  await openQuickSetup(app);
  const row = await fillSetupRow(app, { name: 'Car insurance', amount: 600 });
  await app.tap('setup-save');
  await expect(app.get('setup-errors')).toHaveText('Check these: Car insurance');
  await expect(row).toContainText('Choose the month');
  await row.getByTestId('setup-amount').fill('');
  await expect(app.get('setup-errors')).toBeHidden();
});

test('a day above 31 is refused until it is corrected', async ({ app }) => {
  await openQuickSetup(app);
  const row = await fillSetupRow(app, { name: 'Rent', amount: 900, day: 32 });
  await app.tap('setup-save');
  await expect(row).toContainText('Enter a day from 1 to 31.');
  await row.getByTestId('setup-day').fill('3rd');
  await expect(row).not.toContainText('Enter a day');
});

test('a weekly row requires its date', async ({ app }) => {
  await openQuickSetup(app);
  const row = await fillSetupRow(app, { name: 'Salary', amount: 500 });
  await pickSetupInterval(app, row, 'Weekly');
  await app.get('picker-month').waitFor();
  await app.press('Close');
  await app.tap('setup-save');
  await expect(row).toContainText('Choose the date');
});

test('an own row with a name requires an amount', async ({ app }) => {
  await openQuickSetup(app);
  await app.type('setup-name-expense', 'Netflix');
  await app.tap('setup-save');
  await expect(app.get('setup-errors')).toHaveText('Check these: Netflix');
});

test('an own row gets the category that its name suggests', async ({ app }) => {
  await openQuickSetup(app);
  await fillSetupRow(app, { kind: 'expense', name: 'Netflix', amount: 13.99 });
  await expect(app.get('setup-name-expense')).toHaveCount(2);
  await app.tap('setup-save');
  await expect(app.get('legend-row')).toHaveText('Subscriptions€13.99');
});

test('an income without a day names no payday', async ({ app }) => {
  await openQuickSetup(app);
  await fillSetupRow(app, { name: 'Salary', amount: 3000 });
  await fillSetupRow(app, { name: 'Rent', amount: 900 });
  await app.tap('setup-save');
  await expect(app.get('before-payday')).not.toContainText('payday');
});

test('a large cost gets a reminder by default', async ({ app }) => {
  await openQuickSetup(app);
  await fillThreeCosts(app);
  await app.tap('setup-save');
  expect(await listRemindedNames(app)).toEqual(['Rent']);
});

test('the switch turns the default reminders off', async ({ app }) => {
  await openQuickSetup(app);
  await fillThreeCosts(app);
  await app.tap('setup-remind');
  await app.tap('setup-save');
  expect(await listRemindedNames(app)).toEqual([]);
});

test('the notice names a denied notification permission, and keeps Undo', async ({ app }) => {
  await openQuickSetup(app, '?notifications=denied');
  await fillThreeCosts(app);
  await app.tap('setup-save');
  await expect(app.get('notice')).toContainText(/3 items added.*settings.*Undo/i);
});

test('a save from a past month shows a notice with Undo', async ({ app }) => {
  await app.start();
  await app.tap('month-prev');
  await app.tap('quick-setup');
  await fillThreeCosts(app);
  await app.tap('setup-save');
  await expect(app.get('notice')).toContainText('3 items added');
  await app.press('Undo');
  expect(await exportItems(app)).toEqual([]);
});

test('closing asks before it drops a typed amount', async ({ app }) => {
  await openQuickSetup(app);
  await fillSetupRow(app, { name: 'Rent', amount: 900 });
  await app.tap('back');
  await expect(app.text('Discard your changes?')).toBeVisible();
});

test('Save scrolls to a row that lacks its month', async ({ app }) => {
  await openQuickSetup(app);
  const row = await fillSetupRow(app, { name: 'TV licence', amount: 160 });
  await fillSetupRow(app, { name: 'Salary', amount: 3000 });
  await app.tap('setup-save');
  await expect(row.getByRole('alert')).toBeInViewport();
});
