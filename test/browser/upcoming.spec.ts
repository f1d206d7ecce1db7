import { changeAmount } from '../../src/budget/edits/values';
import { cost, fortnightly, household, income, yearly } from '../builders';
import { expect, test } from './support/test';

const salary = income('Salary', 3000, { startDate: '2026-12-25' });
const water = cost('Water', 90, { anchorDate: '2027-01-12', paidManuallyFrom: '2027-01-07' });
const internet = cost('Internet', 40, { anchorDate: '2027-01-20' });

async function startOn27January(app) {
  await app.startWith(
    household([
      income('Wages', 1480, { ...fortnightly, anchorDate: '2027-02-05' }),
      cost('Phone', 45, { anchorDate: '2027-01-28' }),
      cost('Rent', 1350),
      cost('Insurance', 600, { ...yearly, anchorDate: '2027-02-03' }),
      cost('Car loan', 310, { anchorDate: '2027-02-05' }),
    ]),
  );
  await app.comeBackOn('2027-01-27');
}

test('Home adds up the bills before payday, a spread one in full', async ({ app }) => {
  await startOn27January(app);
  await expect(app.get('before-payday')).toContainText('3 bills before payday on 5 Feb€1,995.00');
});

test('Upcoming lists the payments by pay period, across the end of the month', async ({ app }) => {
  await startOn27January(app);
  await app.tap('before-payday');
  await expect(app.get(/^(pay-period|upcoming-row)$/)).toContainText([
    'Before payday€1,995.00',
    'PhoneThu 28 Jan · tomorrow€45.00',
    'RentMon 1 Feb',
    /Insurance.*€600.00/,
    '5 Feb – 18 Feb€1,170.00 leftIncome €1,480.00 · Bills €310.00',
    'WagesFri 5 Feb+€1,480.00',
    'Car loanFri 5 Feb',
  ]);
});

test('Home names the first pay period that does not cover its bills', async ({ app }) => {
  await startOn27January(app);
  await expect(app.get('period-shortfall')).toContainText('22 Jan – 4 Feb is €515.00 short');
});

test('the warning of a later shortfall opens Upcoming at that period', async ({ app }) => {
  const roof = cost('Roof', 3500, { intervalUnit: 'once', startDate: '2027-03-30' });
  await app.startWith(household([salary, roof]));
  await app.tap('period-shortfall');
  await expect(app.get('pay-period').first()).toContainText('25 Mar – 24 Apr€500.00 short');
  await app.press('Show everything from today');
  await expect(app.get('pay-period').first()).toContainText('Before payday');
});

test('a row of Upcoming opens its entry', async ({ app }) => {
  await startOn27January(app);
  await app.tap('before-payday');
  await app.tap('upcoming-row', 'Rent');
  await expect(app.get('entry-amount')).toHaveValue('1350.00');
});

test('without a regular income, the row counts to the end of the month', async ({ app }) => {
  await app.startWith(household([internet, cost('Rent', 900)]));
  await expect(app.get('before-payday')).toContainText('1 bill until the end of January€40.00');
});

test('a payment is still to pay on its day, and made on the next', async ({ app }) => {
  await app.startWith(household([salary, internet]));
  await app.comeBackOn('2027-01-20');
  await expect(app.get('before-payday')).toContainText('€40.00');
  await app.comeBackOn('2027-01-21');
  await expect(app.get('before-payday')).toContainText('Nothing before payday on 25 Jan');
});

test('another income can be chosen as payday', async ({ app }) => {
  const benefit = income('Benefit', 250, { anchorDate: '2027-01-15' });
  await app.startWith(household([salary, benefit, water, internet]));
  await app.tap('before-payday');
  await app.tap('choose-payday');
  await app.tap('payday-income', 'Benefit');
  await app.tap('sheet-submit');
  await app.relaunch();
  await expect(app.get('before-payday')).toContainText('1 bill before payday on 15 Jan€90.00');
});

test('an early tick on Home lasts through a relaunch', async ({ app }) => {
  await app.startWith(household([salary, water, internet]));
  await app.tap('payment-tick');
  await app.relaunch();
  await expect(app.get('payment-tick')).toBeChecked();
  await expect(app.get('before-payday')).toContainText('€40.00');
});

test('an overdue payment is still to pay in later months, until it is ticked', async ({ app }) => {
  await app.startWith(household([salary, water]));
  await app.comeBackOn('2027-02-02');
  await app.tap('before-payday', '€180.001 overdue');
  await expect(app.get('upcoming-row').first()).toContainText('Tue 12 Jan · overdue');
  await app.tap('payment-tick');
  await expect(app.get('upcoming-row').first()).toContainText('✓ Tue 12 Jan');
  await expect(app.get('pay-period').first()).toContainText('Before payday€90.00');
});

test('the first payment at a new price is marked', async ({ app }) => {
  await app.startWith(household([salary, changeAmount(internet, '2027-02', 4500)]));
  await app.tap('before-payday');
  await expect(app.get('upcoming-row', 'new price')).toHaveText([/20 Feb.*€45.00was €40.00/]);
});

const contract = {
  termEndDate: '2027-03-14',
  renewalMonths: 12,
  noticeCount: 1,
  noticeUnit: 'month',
};

test('Upcoming lists a last day to cancel in date order', async ({ app }) => {
  await app.startWith(household([salary, { ...internet, contract }]));
  await app.tap('before-payday');
  await expect(app.get('upcoming-row').nth(2)).toContainText('Sun 14 Feb · last day to cancel');
});

test('Home names a last day to cancel from 30 days before', async ({ app }) => {
  await app.startWith(household([salary, { ...internet, contract }]));
  await expect(app.get('cancel-deadline')).toBeHidden();
  await app.comeBackOn('2027-01-15');
  await expect(app.get('cancel-deadline')).toContainText('Internet: last day to cancel is 14 Feb');
});

test('scrolling Upcoming reaches twelve months ahead', async ({ app, page }) => {
  await app.startWith(household([salary, water, internet]));
  await app.tap('before-payday');
  await app.waitForPressGuard();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.get('upcoming-end')).toBeInViewport({ timeout: 200 });
    await expect(app.get('pay-period').last()).toContainText('25 Dec – 24 Jan 2028', {
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});
