import { cost, household, yearly } from '../builders';
import { expect, test } from './support/test';

async function saveAmount(app, amount) {
  await app.type('entry-amount', amount);
  await app.tap('entry-save');
}

test.describe('one payment of a monthly rent', () => {
  const createRent = (fields = {}) => cost('Rent', 900, { startDate: '2025-01-01', ...fields });

  async function openEntry(app, fields?) {
    await app.startWith(household([createRent(fields)]));
    await app.tap('entry-row');
  }

  test('takes another amount in its month alone', async ({ app }) => {
    await openEntry(app);
    await saveAmount(app, '850,5');
    await app.expectByMonth('expense-total', { '2027-02': '€900.00', '2027-01': '€850.50' });
  });

  test('can be 0', async ({ app }) => {
    await openEntry(app);
    await saveAmount(app, '0');
    await expect(app.get('entry-row')).toContainText('€0.00');
  });

  test('keeps an invalid amount in its field, with a message', async ({ app, page }) => {
    await openEntry(app);
    await saveAmount(app, '12,3,4');
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(app.get('entry-amount')).toHaveValue('12,3,4');
  });

  test('gets its amount back with Undo', async ({ app }) => {
    await openEntry(app);
    await saveAmount(app, '850');
    await app.press('Undo');
    await expect(app.get('expense-total')).toHaveText('€900.00');
  });

  test('can be undone after a double tap on Save', async ({ app }) => {
    await openEntry(app);
    await app.type('entry-amount', '850');
    await app.waitForPressGuard();
    await app.get('entry-save').dblclick({ delay: 40 });
    await app.press('Undo');
    await expect(app.get('expense-total')).toHaveText('€900.00');
  });

  test('is booked in the month that it is moved to', async ({ app }) => {
    await openEntry(app);
    await app.tap('entry-date');
    await app.pickDay('2027-02-03');
    await app.tap('entry-save');
    await app.expectByMonth('expense-total', { '2027-02': '€1,800.00', '2027-03': '€900.00' });
  });

  test('is reset to its planned amount and date', async ({ app }) => {
    const override = { amountCents: 85_000, dueDate: '2027-01-20' };
    await openEntry(app, { paymentOverrides: { '2027-01': override } });
    await app.press('Reset to €900.00 on 1 Jan');
    await app.tap('entry-save');
    await expect(app.get('entry-row')).toContainText(/\b1 Jan.*€900.00/);
  });

  test('is skipped, and brought back from the deleted entries', async ({ app }) => {
    await openEntry(app);
    await app.tap('entry-delete');
    await app.tap('deleted-entries');
    await app.tap('deleted-entry', '€900.00');
    await expect(app.get('expense-total')).toHaveText('€900.00');
  });

  test('is ticked if it is paid by hand', async ({ app }) => {
    await openEntry(app, { paidManuallyFrom: '2027-01-01' });
    await app.tap('entry-paid');
    await app.tap('entry-save');
    await app.tap('entry-row');
    await expect(app.get('entry-paid')).toBeChecked();
  });

  test('opens the editor at its own date', async ({ app }) => {
    await app.startWith(household([createRent()]));
    await app.showMonth('2027-06');
    await app.tap('entry-row');
    await app.tap('entry-edit-item');
    await expect(app.get('item-start')).toContainText('1 Jun 2027');
  });
});

test.describe('1,200 yearly, spread, paid on 15 March 2026', () => {
  async function openEntry(app, month) {
    await app.startWith(
      household([cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15' })]),
    );
    await app.showMonth(month);
    await app.tap('entry-row');
  }

  test('spreads a bill of 1,250 that is typed in its due month', async ({ app }) => {
    await openEntry(app, '2027-03');
    await saveAmount(app, '1250');
    await expect(app.get('really-due')).toContainText('€1,250.00');
    await app.expectByMonth('expense-total', {
      '2027-03': '€104.16',
      '2028-02': '€104.24',
      '2028-03': '€100.00',
    });
  });

  test('books no share of a skipped bill', async ({ app }) => {
    await openEntry(app, '2027-03');
    await app.tap('entry-delete');
    await app.expectByMonth('expense-total', { '2028-02': '€0.00', '2028-03': '€100.00' });
  });

  test("changes one month alone under the share's name", async ({ app }) => {
    await openEntry(app, '2027-03');
    await app.tap('entry-share', 'Only this month’s share');
    await saveAmount(app, '80');
    await app.expectByMonth('expense-total', { '2027-03': '€80.00', '2027-04': '€100.00' });
  });

  test('offers the share first outside its due month', async ({ app }) => {
    await openEntry(app, '2027-02');
    await expect(app.get('entry-share')).toBeChecked();
    await expect(app.get('entry-amount')).toHaveValue('100.00');
  });

  test('lets the next bill be corrected from the month before', async ({ app }) => {
    await openEntry(app, '2027-02');
    await app.tap('entry-bill', '15 Mar 2027');
    await saveAmount(app, '1440');
    await app.expectByMonth('expense-total', { '2027-02': '€100.00', '2027-03': '€120.00' });
  });

  test('asks before another choice drops a typed amount', async ({ app }) => {
    await openEntry(app, '2027-03');
    await app.type('entry-amount', '1250');
    await app.tap('entry-share');
    await app.press('Keep editing');
    await expect(app.get('entry-amount')).toHaveValue('1250');
  });
});

test.describe('150 weekly, spread', () => {
  test.beforeEach(async ({ app }) => {
    const nanny = cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-01-04' });
    await app.startWith(household([nanny]));
    await app.tap('entry-row');
  });

  test('is called an average, and lists its payments', async ({ app }) => {
    await expect(app.get('entry-average')).toContainText('€652.23 is an average');
    await expect(app.get('payment-row')).toContainText(['4 Jan', '11 Jan', '18 Jan', '25 Jan']);
  });

  test('books 502.23 with one week skipped', async ({ app }) => {
    await app.tap('payment-row', '18 Jan');
    await app.tap('entry-delete');
    await expect(app.get('payment-row', '18 Jan')).toContainText('Skipped');
    await app.tap('back');
    await app.expectByMonth('expense-total', { '2027-01': '€502.23', '2027-02': '€652.23' });
  });

  test('moves by the difference of one changed week', async ({ app }) => {
    await app.tap('payment-row', '18 Jan');
    await expect(app.get('entry-amount')).toHaveValue('150.00');
    await saveAmount(app, '180');
    await expect(app.get('entry-amount')).toHaveValue('682.23');
  });

  test('names the number of payments that deleting it skips', async ({ app }) => {
    await app.tap('entry-delete', 'Skip all 4 payments');
    await expect(app.get('expense-total')).toHaveText('€0.00');
  });
});
