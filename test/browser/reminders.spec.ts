import { cost, household } from '../builders';
import { expect, test } from './support/test';

const reminded = household([cost('Rent', 1000, { remind: true })]);

const tapRentReminder = (app) =>
  app.page.evaluate(() => {
    const detail = { itemId: 'rent', paymentKey: '2027-02' };
    window.dispatchEvent(new CustomEvent('remindertap', { detail }));
  });

test('More says that notifications are off until they are allowed', async ({ app }) => {
  await app.startWith(reminded, '?notifications=denied');
  await app.tap('tab-more');
  await expect(app.get('reminder-hint')).toContainText('Notifications are off');
  await app.press('Open system settings');
  await expect(app.get('reminder-hint')).toBeHidden();
});

test('a tapped reminder opens its entry, after the lock', async ({ app }) => {
  await app.startWith(reminded);
  await app.tap('tab-more');
  await app.tap('lock-toggle');
  await expect(app.get('lock-toggle')).toBeChecked();
  await app.comeBackOn('2027-01-29');
  await tapRentReminder(app);
  await expect(app.get('lock-screen')).toBeVisible();
  await expect(app.get('entry-amount')).toBeHidden();
  await app.press('Unlock');
  await expect(app.get('entry-amount')).toHaveValue('1000.00');
});
