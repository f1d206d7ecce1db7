import { cost, entryEdit, fortnightly, household, income, yearly } from '../builders';
import { expect, test } from './support/test';

const rent = cost('Rent', 900, { startDate: '2025-01-01' });
const deletedJune = { entries: [entryEdit('rent', '2027-06', { deleted: true })] };

test('a rent rise from April keeps March, and its step can be corrected and removed', async ({
  app,
}) => {
  await app.startWith(household([rent]));
  await app.editItem('Rent', { amount: '950' });
  await app.press('From another month');
  await app.pickMonth('2027-04');
  await app.expectByMonth('expense-total', { '2027-03': '€900.00', '2027-04': '€950.00' });
  await expect(app.get('month-changes')).toContainText('Rent +€50.00');

  await app.openItem('Rent');
  await expect(app.get('price-step')).toHaveText([/From Apr 2027€950.00/, /From Jan 2025€900.00/]);
  await app.type('item-name', 'Flat');
  await app.tap('price-step', 'Jan 2025');
  await app.type('step-amount', '910');
  await app.tap('sheet-submit');
  await expect(app.get('item-amount')).toHaveValue('910.00');
  await app.dismissNotice();
  await app.tap('price-step', 'Apr 2027');
  await app.press('Remove this step');
  await app.tap('item-save');
  await app.showMonth('2027-04');
  await expect(app.get('entry-row')).toHaveText(/Flat€910.00/);
});

test('a moved due day leaves one entry this month, and a deleted June deleted', async ({ app }) => {
  await app.startWith(household([rent], deletedJune));
  await app.editItem('Rent', { start: '2027-01-27' });
  await app.press('From this month');
  await app.expectByMonth('expense-total', {
    '2026-12': '€900.00',
    '2027-06': '€0.00',
    '2027-01': '€900.00',
  });
  await expect(app.get('entry-row')).toHaveText([/27 Jan/]);
});

test('a save that would strand a single change asks first', async ({ app }) => {
  await app.startWith(household([rent], deletedJune));
  await app.editItem('Rent', { interval: 'quarterly', mode: 'due' });
  await app.press('From this month');
  await expect(app.text(/no longer occurs \(Jun 2027\)/)).toBeVisible();
  await app.press('Save and keep my changes');
  await app.editItem('Rent', { interval: 'monthly' });
  await app.press('From this month');
  await app.expectByMonth('expense-total', { '2027-05': '€900.00', '2027-06': '€0.00' });
});

test('a pause books nothing, and a paused item can be found and resumed', async ({ app }) => {
  await app.startWith(household([cost('Gym', 30)]));
  await app.openItem('Gym');
  await app.tap('pause-add');
  await app.tap('pause-from');
  await app.pickMonth('2027-06');
  await app.tap('pause-to');
  await app.pickMonth('2027-08');
  await app.tap('sheet-submit');
  await app.tap('back');
  await app.dismissNotice();
  await app.expectByMonth('expense-total', {
    '2027-05': '€30.00',
    '2027-06': '€0.00',
    '2027-08': '€0.00',
    '2027-09': '€30.00',
  });

  await app.comeBackOn('2027-07-10');
  await app.openItem('Paused');
  await app.press('Resume from this month');
  await app.tap('back');
  await app.dismissNotice();
  await app.expectByMonth('expense-total', { '2027-06': '€0.00', '2027-07': '€30.00' });
});

test('a single entry is changed, reset, deleted and brought back', async ({ app }) => {
  await app.startWith(household([rent]));
  await app.tap('entry-row');
  await app.type('entry-amount', '850,5');
  await app.tap('entry-save');
  await expect(app.get('entry-row')).toHaveText(/€850.50.*Changed this month/);
  await app.expectByMonth('expense-total', { '2027-02': '€900.00', '2027-01': '€850.50' });

  await app.tap('entry-row');
  await app.tap('entry-delete');
  await app.tap('deleted-entries');
  await app.text('Bring back').click();
  await app.tap('entry-row', '€850.50');
  await app.press('Reset to €900.00');
  await expect(app.get('entry-row')).toHaveText(/€900.00Uncategorised · 1 Jan$/);
});

test('several payments are one row that opens', async ({ app }) => {
  await app.startWith(household([income('Pay', 1000, fortnightly)]));
  await app.tap('entry-row', '3 payments');
  await app.tap('entry-row', '15 Jan');
  await app.tap('entry-delete');
  await expect(app.get('entry-row')).toHaveText([/1 Jan/, /29 Jan/]);
  await app.press('Undo');
  await expect(app.get('entry-row')).toHaveCount(3);
});

test('Home says what to set aside and what is really due', async ({ app }) => {
  await app.startWith(household([rent]));
  await expect(app.get(/^(set-aside|really-due|month-changes)$/)).toHaveCount(0);
  await app.addItem({ name: 'Insurance', amount: '1200', interval: 'yearly', start: '2027-03-15' });
  await app.expectByMonth('set-aside', {
    '2027-01': /€1,100.00/,
    '2027-02': /€1,200.00/,
    '2027-03': /€100.00/,
  });
  await expect(app.get('really-due')).toContainText('€2,100.00');
  await app.tap('set-aside');
  await expect(app.get('insight-row')).toHaveText([/Insurance€100.00due 15 Mar 2028of €1,200.00/]);
});

test('one income and 12 fixed costs take at most 25 taps from the first launch', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  const enter = (field, amount) => field.click().then(() => page.keyboard.type(amount));
  const fieldOf = (name) => page.getByRole('textbox', { name, exact: true });

  await enter(app.get('onboarding-amount'), '3000');
  await app.tap('onboarding-start');
  await app.tap('quick-setup');
  for (const name of [
    'Rent',
    'Electricity',
    'Heating',
    'Internet',
    'Mobile phone',
    'Travel pass',
    'Streaming',
    'Gym',
  ])
    await enter(fieldOf(name), '100');
  await expect(app.get('setup-available')).toHaveText('€2,200.00');

  const dueMonths = {
    Water: 'March',
    'Home insurance': 'January',
    'Car insurance': 'June',
    'Vehicle tax': 'December',
  };
  for (const [name, month] of Object.entries(dueMonths)) {
    await enter(fieldOf(name), '120');
    await app.press('Next due in: Choose a month');
    await app.choose(`${month} 2027`);
  }
  await app.press('Add 12 items');

  await expect(app.get('available-amount')).toHaveText('€2,130.00');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(25);
});

test('the editor suggests presets, and duplicates an item without its past', async ({ app }) => {
  await app.startWith(household([cost('Tax', 120, { ...yearly, startDate: '2025-05-01' })]));
  await app.tap('add-item');
  await app.fillItem({ name: 'car', amount: '600' });
  await app.press('Fill in as Car insurance');
  await app.tap('item-save');
  await expect(app.get('entry-row', 'Car insurance')).toHaveText(/€50.00Insurance/);

  await app.openItem('Tax');
  await app.press('Duplicate');
  await expect(app.text('New item')).toBeVisible();
  await app.tap('item-save');
  await app.expectByMonth('expense-total', { '2026-12': '€10.00', '2027-01': '€70.00' });
});

test('today moves on at midnight while the app is open', async ({ app, page }) => {
  await app.startWith(household([rent]));
  await app.comeBackOn('2027-01-31');
  await page.clock.fastForward('12:01:00');
  await expect(app.get('month-title')).toHaveText('February 2027');
  await expect(app.get('entry-row')).toHaveText(/1 Febtoday/);
});

test('three years of one household', async ({ app }) => {
  await app.start();
  await app.addItem({
    kind: 'income',
    name: 'Pay',
    amount: '1400',
    every: '2 Weeks',
    start: '2027-01-08',
  });
  await app.addItem({ name: 'Rent', amount: '900' });
  await app.addItem({ name: 'Gym', amount: '30' });
  await app.addItem({ name: 'Phone', amount: '250' });
  await app.addItem({
    name: 'Car insurance',
    amount: '600',
    interval: 'yearly',
    start: '2027-09-01',
  });

  await app.comeBackOn('2027-03-02');
  await app.editItem('Phone', { amount: '25' });
  await app.press('All months (a correction)');

  await app.comeBackOn('2028-02-10');
  await app.editItem('Rent', { amount: '950' });
  await app.press('From another month');
  await app.pickMonth('2028-05');

  await app.comeBackOn('2028-09-03');
  await app.editItem('Car insurance', { amount: '720' });
  await app.press('From this month');

  await app.comeBackOn('2029-06-20');
  await app.openItem('Gym');
  await app.tap('delete');
  await app.press('End it instead');
  await app.pickDay('2029-07-31');
  await app.relaunch();

  await app.comeBackOn('2030-01-07');
  await app.expectByMonth('available-amount', {
    '2027-01': '€1,795.00',
    '2027-04': '€3,195.00',
    '2028-04': '€1,795.00',
    '2028-05': '€1,745.00',
    '2028-10': '€1,735.00',
    '2029-07': '€1,735.00',
    '2030-01': '€1,765.00',
  });
  await app.tap('tab-items');
  await expect(app.get('item-row', 'Gym')).toContainText('Ended');
});
