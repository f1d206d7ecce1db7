import { changeAmount } from '../../src/budget/edits/values';
import { cost, couple, fortnightly, household, yearly } from '../builders';
import { exportItems } from './support/exportItems';
import { expect, test } from './support/test';

/** Edits the only item of a household, up to the tap on Save. */
async function startEdit(app, item, fields, tables = {}) {
  await app.startWith(household([item], tables), '?pro=1');
  await app.openItem(item.name);
  await app.fillItem(fields);
  await app.tap('item-save');
}

test.describe('1,200 yearly, spread, paid on 15 March 2026', () => {
  const insurance = cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15' });

  test('opens at its next payment', async ({ app }) => {
    await app.startWith(household([insurance]));
    await app.openItem('Insurance');
    await expect(app.get('item-start')).toHaveText('15 Mar 2027');
    await expect(app.get('item-repeats')).toContainText('Yearly on 15 March');
  });

  test('previews the payment and months that 1,440 moves', async ({ app }) => {
    await startEdit(app, insurance, { amount: '1440' });
    await expect(app.get('scope-default')).toContainText('From 15 Mar 2027The next payment');
    await expect(app.get('edit-preview-row')).toHaveText([
      'Payment on 15 Mar€1,200.00€1,440.00',
      'Jan – Feb€100.00€100.00',
      'From March€100.00€120.00',
    ]);
    await expect(app.get('edit-preview')).toContainText('No earlier month changes.');
  });

  test('updates the preview for a correction', async ({ app }) => {
    await startEdit(app, insurance, { amount: '1440' });
    await app.tap('scope-correction', 'All at €1,200.00, since Mar 2026');
    await expect(app.get('edit-preview')).toContainText('10 earlier months change.');
  });

  test('takes 1,440 from its next payment by default', async ({ app }) => {
    await startEdit(app, insurance, { amount: '1440' });
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', {
      '2027-01': '€100.00',
      '2027-02': '€100.00',
      '2027-03': '€120.00',
    });
  });

  test('is handed to the partner from its payment in March', async ({ app }) => {
    await startEdit(app, insurance, { person: 'Partner' }, { people: couple().people });
    await expect(app.get('edit-preview-row')).toHaveText(['Paid byMePartner']);
    await app.tap('sheet-submit');
    const [{ payers }] = await exportItems(app);
    expect(payers).toEqual([insurance.payers[0], { from: '2027-03', value: 'person-2' }]);
  });

  test('shows the earlier months that another mode moves', async ({ app }) => {
    await startEdit(app, insurance, { mode: 'due' });
    await expect(app.get('edit-preview-row').first()).toHaveText('Mar 2026€100.00€1,200.00');
    await expect(app.get('scope-default')).toBeHidden();
  });
});

test.describe('12 monthly on the 20th since January 2026, switched to 120 yearly', () => {
  const streaming = cost('Streaming', 12, { startDate: '2026-01-20' });
  const toYearly = { amount: '120', interval: 'yearly', mode: 'due' };
  const expectedCosts = {
    '2027-03': '€12.00',
    '2027-04': '€120.00',
    '2027-06': '€0.00',
    '2028-04': '€120.00',
  };

  test("switches with April's payment if the date is untouched", async ({ app }) => {
    await startEdit(app, streaming, toYearly);
    await app.tap('scope-other');
    await app.pickPayment('20 April 2027');
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', expectedCosts);
  });

  test('switches in April by default if the date is set to 20 April', async ({ app }) => {
    await startEdit(app, streaming, { ...toYearly, start: '2027-04-20' });
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', expectedCosts);
  });

  test('is spread only from April', async ({ app }) => {
    await startEdit(app, streaming, { amount: '120', interval: 'yearly', start: '2027-04-20' });
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', { '2027-03': '€12.00', '2027-04': '€10.00' });
  });

  test('names the planned price and the changed entry that it drops', async ({ app }) => {
    const item = {
      ...changeAmount(streaming, '2027-06', 1500),
      paymentOverrides: { '2027-04': { amountCents: 900 } },
    };
    await startEdit(app, item, { ...toYearly, start: '2027-04-20' });
    await expect(app.get('edit-dropped')).toHaveText(
      /€15.00 from June 2027.*the payment on 20 Apr 2027/,
    );
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', expectedCosts);
  });
});

test.describe('rent of 1,000 on the 1st, with 1,100 planned from April', () => {
  const createRent = (fields) => changeAmount(cost('Rent', 1000, fields), '2027-04', 110_000);
  const rent = createRent({ startDate: '2026-01-01' });

  test('keeps the rise when its price is corrected', async ({ app }) => {
    await startEdit(app, rent, { amount: '1010' });
    await app.tap('scope-correction');
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', { '2026-01': '€1,010.00', '2027-04': '€1,100.00' });
  });

  test('has a correction undone', async ({ app }) => {
    await startEdit(app, rent, { amount: '1010' });
    await app.tap('scope-correction');
    await app.tap('sheet-submit');
    await app.press('Undo');
    await app.expectByMonth('expense-total', { '2026-01': '€1,000.00' });
  });

  for (const startDate of ['2026-01-01', '2027-01-01']) {
    test(`since ${startDate}, keeps January and a deleted June when due on 15 February`, async ({
      app,
    }) => {
      const item = createRent({ startDate, paymentOverrides: { '2027-06': { isSkipped: true } } });
      await startEdit(app, item, { start: '2027-02-15' });
      await app.tap('sheet-submit');
      await app.expectByMonth('entry-row', {
        '2027-01': /1 Jan/,
        '2027-02': /15 Feb/,
        '2027-03': /15 Mar/,
      });
      await app.expectByMonth('expense-total', { '2027-06': '€0.00' });
    });
  }

  test("takes an amount from June when it is opened from June's entry", async ({ app }) => {
    await app.startWith(household([rent]));
    await app.showMonth('2027-06');
    await app.tap('entry-row');
    await app.tap('entry-edit-item');
    await app.fillItem({ amount: '1200' });
    await app.saveItem();
    await app.tap('back');
    await app.expectByMonth('expense-total', { '2027-05': '€1,100.00', '2027-06': '€1,200.00' });
  });

  test('applies unsaved input on top of a pause that was saved meanwhile', async ({ app }) => {
    await app.startWith(household([rent]));
    await app.openItem('Rent');
    await app.fillItem({ name: 'Flat', amount: '1050' });
    await app.tap('item-lifecycle');
    await app.tap('pause-add');
    await app.tap('sheet-submit');
    await app.tap('back');
    await app.saveItem();
    const [{ name, amounts, pauses }] = await exportItems(app);
    expect([name, amounts.map(({ value }) => value), pauses.length]).toEqual([
      'Flat',
      [100_000, 105_000, 110_000],
      1,
    ]);
  });

  test('follows a price corrected in the history, and keeps a typed name', async ({ app }) => {
    await app.startWith(household([rent]));
    await app.openItem('Rent');
    await app.fillItem({ name: 'Flat' });
    await app.tap('item-history');
    await app.tap('history-step', '€1,000.00');
    await app.type('step-amount', '1010');
    await app.tap('sheet-submit');
    await app.tap('back');
    await expect(app.get('item-amount')).toHaveValue('1010.00');
    await app.tap('item-save');
    await app.tap('tab-home');
    await expect(app.get('entry-row')).toHaveText(/Flat.*€1,010.00/);
  });

  test('keeps its form when the save sheet is closed', async ({ app, page }) => {
    await startEdit(app, rent, { amount: '1010' });
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(app.get('item-amount')).toHaveValue('1010');
  });

  test('shows the earlier months that another type moves', async ({ app }) => {
    await startEdit(app, rent, { kind: 'income' });
    await expect(app.get('edit-preview')).toHaveText(
      /€1,000.00\+€1,000.00.*12 earlier months change/,
    );
  });
});

test.describe('a yearly bill of 1,200 that is entered today', () => {
  const bill = { name: 'Policy', amount: '1200', start: '2027-03-15', interval: 'yearly' };

  for (const [name, wrongValue] of [
    ['amount', '120'],
    ['interval', 'monthly'],
    ['interval', 'quarterly'],
    ['start', '2028-03-15'],
  ]) {
    test(`books 100 in January once its ${name} is corrected from ${wrongValue}`, async ({
      app,
    }) => {
      await app.start();
      await app.addItem({ ...bill, [name]: wrongValue });
      await app.editItem('Policy', { [name]: bill[name] });
      await app.expectByMonth('expense-total', { '2027-01': '€100.00' });
    });
  }

  test('as due on 15 March 2026 takes 1,440 from its next payment', async ({ app }) => {
    await app.start();
    await app.addItem({ ...bill, start: '2026-03-15' });
    await app.editItem('Policy', { amount: '1440' });
    await app.expectByMonth('expense-total', { '2027-02': '€100.00', '2027-03': '€120.00' });
  });
});

test('pay that was entered as a cost books its real payments as an income', async ({ app }) => {
  const pay = cost('Pay', 1480, { ...fortnightly, startDate: '2027-01-08' });
  await startEdit(app, pay, { kind: 'income' });
  await app.expectByMonth('available-amount', { '2027-01': '€2,960.00' });
});

test('an item that has not begun can start later', async ({ app }) => {
  await startEdit(app, cost('Gym', 30, { startDate: '2027-03-01' }), { start: '2027-05-15' });
  await app.tap('scope-postponed');
  await app.tap('sheet-submit');
  await app.expectByMonth('expense-total', { '2027-04': '€0.00', '2027-05': '€30.00' });
});

test('a coming one-off takes another amount without a sheet', async ({ app }) => {
  const item = cost('Repair', 240, { intervalUnit: 'once', startDate: '2027-03-20' });
  await startEdit(app, item, { amount: '260' });
  await app.expectByMonth('expense-total', { '2027-03': '€260.00' });
});

test.describe('items with unusual schedules', () => {
  const items = [
    cost('Twelve', 487, { intervalCount: 12, startDate: '2027-03-31' }),
    cost('Ahead', 90, { ...yearly, startDate: '2026-09-01', anchorDate: '2027-05-01' }),
    cost('Plan', 100, { ...fortnightly, weekendShift: 'after', end: { paymentCount: 4 } }),
    cost('Endless', 5, { intervalUnit: 'day', end: { date: '9999-12-31', isRefunded: false } }),
  ];

  test('are unchanged by opening and saving', async ({ app }) => {
    await app.startWith(household(items));
    for (const { name } of items) await app.editItem(name, {});
    expect(await exportItems(app)).toEqual(items);
  });

  test('change only their name when they are renamed', async ({ app }) => {
    await app.startWith(household(items));
    for (const { name } of items) await app.editItem(name, { name: `${name} 2` });
    expect(await exportItems(app)).toEqual(
      items.map((item) => ({
        ...item,
        name: `${item.name} 2`,
        updatedAt: expect.stringMatching(/^2027-01-07/),
      })),
    );
  });
});

test('"I pay this by hand" applies from the day that it is switched on', async ({ app }) => {
  await app.startWith(household([cost('Water', 90, { startDate: '2026-01-12' })]));
  await app.openItem('Water');
  await app.tap('item-extras');
  await app.tap('item-manual');
  await app.saveItem();
  expect(await exportItems(app)).toMatchObject([{ paidManuallyFrom: '2027-01-07' }]);
});

test('the hint for a denied permission scrolls into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWith(household([cost('Rent', 1000)]), '?notifications=denied');
  await app.openItem('Rent');
  await app.tap('item-extras');
  await app.tap('item-remind');
  await expect(app.get('reminder-hint')).toBeInViewport({ ratio: 1 });
});

test('edits over three years leave every month right', async ({ app }) => {
  await app.startWith(
    household([
      cost('Rent', 900),
      cost('Phone', 250),
      cost('Insurance', 600, { ...yearly, anchorDate: '2027-09-01' }),
    ]),
  );
  await app.comeBackOn('2027-03-02');
  await app.openItem('Phone');
  await app.fillItem({ amount: '25' });
  await app.tap('item-save');
  await app.tap('scope-correction');
  await app.tap('sheet-submit');
  await app.comeBackOn('2028-05-10');
  await app.editItem('Rent', { amount: '950' });
  await app.comeBackOn('2029-06-20');
  await app.editItem('Insurance', { amount: '720' });
  await app.relaunch();

  await app.expectByMonth('expense-total', {
    '2027-01': '€975.00',
    '2028-04': '€975.00',
    '2028-05': '€1,025.00',
    '2029-08': '€1,025.00',
    '2029-09': '€1,035.00',
  });
});
