import { cost, household, income } from '../builders';
import { expect, test } from './support/test';

const mine = household([income('Salary', 3000), cost('Rent', 100, { categoryId: 'housing' })]);

test('a theme applies at once, light or dark, and a Pro theme needs Pro', async ({ app }) => {
  await app.startWith(mine);
  await app.more('themes');
  await app.tap('theme-gold');
  await expect(app.get('unlock-offer')).toBeVisible();
  await app.press('Close');
  await app.tap('theme-ocean');
  await expect(app.get('tab-more').getByText('More')).toHaveCSS('color', 'rgb(23, 99, 184)');
  await app.tap('appearance-dark');
  await app.tap('tab-home');
  await expect(app.get('add-item')).toHaveCSS('background-color', 'rgb(130, 184, 250)');
  await expect(app.get('available-amount')).toHaveCSS('color', 'rgb(107, 216, 138)');
});

test('German and another currency apply at once to texts, dates and amounts', async ({ app }) => {
  await app.startWith(mine);
  await app.more('language');
  await app.choose('Deutsch');
  await app.tap('more-currency');
  await app.tap('currency-row', 'Britisches Pfund');
  await app.tap('tab-home');
  await expect(app.get('month-title')).toHaveText('Januar 2027');
  await expect(app.get('available-amount')).toHaveText('2.900,00 £');
  await expect(app.get('entry-row', 'Rent')).toContainText('1. Jan.');
  await expect(app.get('legend-row')).toContainText('Wohnen');
});

test('each licence shows its text', async ({ app }) => {
  await app.start();
  await app.more('licences');
  await app.tap('licence-row', 'base64-js');
  await expect(app.get('licence-text')).toContainText('Permission is hereby granted');
});

test.describe('reminders', () => {
  const firstReminder = (app) => async () =>
    JSON.parse((await app.system('reminders')) ?? '[]').sort((a, b) => a.at.localeCompare(b.at))[0];

  test('a large expense gets one by default, and an edit and the hour move it', async ({ app }) => {
    await app.startWith(mine);
    await app.addItem({ name: 'Small', amount: '149.99' });
    await app.addItem({
      name: 'Insurance',
      amount: '187.50',
      interval: 'yearly',
      start: '2027-03-15',
    });
    await expect
      .poll(firstReminder(app))
      .toMatchObject({ at: '2027-03-12T08:00:00.000Z', title: 'Insurance', body: 'Due in 3 days' });

    await app.openItem('Insurance');
    await app.fillItem({ start: '2027-06-20' });
    await app.tap('item-extras');
    await app.type('item-remind-days', '1');
    await app.saveItem();
    await expect
      .poll(firstReminder(app))
      .toMatchObject({ at: '2027-06-19T07:00:00.000Z', body: 'Due tomorrow' });
    await app.more('reminderHour');
    await app.choose('18:00');
    await expect.poll(firstReminder(app)).toMatchObject({ at: '2027-06-19T16:00:00.000Z' });
  });

  test('a denied permission gets a hint that leads to the system settings', async ({ app }) => {
    await app.startWith(mine, '?notifications=denied');
    await app.openItem('Rent');
    await app.tap('item-extras');
    await app.tap('item-remind');
    await expect(app.get('reminder-hint')).toContainText('Allow them in the system settings');
    await app.press('Open system settings');
    await expect(app.get('reminder-hint')).toBeHidden();
    await app.tap('item-save');
    await expect.poll(firstReminder(app)).toMatchObject({ title: 'Rent' });
  });
});
