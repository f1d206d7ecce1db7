import { cost, endOn, household } from '../builders';
import { expect, test } from './support/test';

async function startWithIncome(app, localeTag, amount) {
  await app.open(`?locale=${localeTag}`);
  await app.type('onboarding-amount', amount);
  await app.tap('onboarding-start');
}

for (const [localeTag, typed, expected] of [
  ['de-CH', '123373,45', "CHF 123'373.45"],
  ['en-CA', '$123373.45', '$123,373.45'],
  ['en-IN', '123373.45', '₹1,23,373.45'],
  ['ja-JP', '299,167', '¥299,167'],
  ['cs-CZ', '120 Kč', '120,00 Kč'],
]) {
  test(`a device set to ${localeTag} shows ${expected}`, async ({ app }) => {
    await startWithIncome(app, localeTag, typed);
    await expect(app.get('available-amount')).toHaveText(expected);
  });
}

test('dollars typed in a household that counts in pounds are refused and kept', async ({ app }) => {
  await startWithIncome(app, 'en-GB', '$20');
  await expect(app.text(/USD \(US Dollar\).*GBP \(British Pound\)/)).toBeVisible();
  await expect(app.get('onboarding-amount')).toHaveValue('$20');
});

test('a currency found by search applies without converting or rounding', async ({ app }) => {
  await startWithIncome(app, 'en-US', '1234.56');
  await app.more('currency');
  await app.type('currency-search', 'korea south');
  await app.tap('currency-row');
  await app.tap('tab-home');
  await expect(app.get('available-amount')).toHaveText('₩1,234.56');
});

test('the hour picker shows the chosen hour without scrolling', async ({ app, page }) => {
  await app.start('?locale=en-US');
  await app.more('reminderHour');
  await app.choose('11 PM');
  await app.tap('more-reminderHour', '11 PM');
  await expect(page.getByRole('radio', { name: '11 PM', checked: true })).toBeInViewport();
});

test.describe('the day picker', () => {
  async function openDayPicker(app, localeTag) {
    await app.start(`?locale=${localeTag}`);
    await app.tap('add-item');
    await app.tap('item-start');
  }

  for (const [localeTag, weekdays] of [
    ['en-US', 'SuMoTuWeThFrSa'],
    ['de-DE', 'MoDiMiDoFrSaSo'],
  ]) {
    test(`starts its weeks as ${localeTag} does`, async ({ app }) => {
      await openDayPicker(app, localeTag);
      await expect(app.get('picker-weekdays')).toHaveText(weekdays);
    });
  }

  test('picks no day on a double tap on a month', async ({ app, page }) => {
    await openDayPicker(app, 'en-US');
    await app.tap('picker-month');
    await app.waitForPressGuard();
    await page.getByRole('radio', { name: 'August 2027' }).dblclick();
    await expect(app.get('picker-month')).toHaveText('August 2027');
  });

  test('opens at the last storable day and returns to this month', async ({ app, page }) => {
    await app.startWith(household([cost('Rent', 900, endOn('9999-12-31'))]));
    await app.openItem('Rent');
    await app.press(/Pause or end/);
    await app.press(/Ends on 31 Dec 9999/);
    await app.press('End date: 31 Dec 9999');
    await expect(page.getByRole('radio', { name: '31 December 9999' })).toBeChecked();
    await app.press('This month');
    await expect(app.get('picker-month')).toHaveText('January 2027');
  });

  test('reaches a date 30 years ahead in six taps', async ({ app }) => {
    await openDayPicker(app, 'en-US');
    await app.tap('picker-month');
    await app.tap('picker-year');
    await app.press('Later years');
    await app.choose('2057');
    await app.choose('March 2057');
    await app.choose('March 15, 2057');
    await expect(app.get('item-start')).toContainText('Mar 15, 2057');
  });
});
