import { listMonthsFrom } from '../../src/budget/calendar';
import { cost, couple, PARTNER } from '../builders';
import { expectCosts, openItemScreen } from './support/itemScreens';
import { expect, test } from './support/test';

const addChange = (item, name, from, value) => ({
  ...item,
  [name]: [...item[name], { from, value }],
});
const openHistory = (app, item) =>
  openItemScreen(app, item, 'item-history', { people: couple().people }, '?pro=1');

async function moveStep(app, title, day) {
  await app.tap('history-step', title);
  await app.tap('action-move');
  await app.tap('step-start');
  await app.choose(day);
  await app.tap('sheet-submit');
}

async function removeStep(app, title) {
  await app.tap('history-step', title);
  await app.tap('action-remove');
  await app.tap('sheet-submit');
}

test.describe('rent of 1,000 on the 1st, with 1,100 planned from April', () => {
  const initial = cost('Rent', 1000, { startDate: '2026-01-01' });
  const rent = addChange(initial, 'amounts', '2027-04', 110_000);
  const onThe3rd = { intervalUnit: 'month', intervalCount: 1, anchorDate: '2027-04-03' };
  const withOtherChanges = addChange(
    addChange(rent, 'payers', '2027-04', PARTNER.id),
    'schedules',
    '2027-04',
    onThe3rd,
  );

  test('has its rise planned in the history', async ({ app }) => {
    await openHistory(app, initial);
    await app.tap('price-add');
    await app.type('step-amount', '1100');
    await app.tap('step-start');
    await app.choose('1 April 2027');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2027-03': '€1,000.00', '2027-04': '€1,100.00' });
  });

  test('keeps the rise when its first price is corrected', async ({ app }) => {
    await openHistory(app, rent);
    await app.tap('history-step', '€1,000.00');
    await app.type('step-amount', '1010');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2026-01': '€1,010.00', '2027-04': '€1,100.00' });
  });

  test('has its rise moved to January', async ({ app }) => {
    await openHistory(app, withOtherChanges);
    await moveStep(app, '€1,100.00', '1 January 2027');
    await expectCosts(app, {
      '2026-12': '€1,000.00',
      '2027-01': '€1,100.00',
      '2027-04': '€1,100.00',
    });
  });

  test('keeps its due day and payer when the rise is moved to July', async ({ app }) => {
    await openHistory(app, withOtherChanges);
    await moveStep(app, '€1,100.00', '3 July 2027');
    await expect(app.get('history-step', 'Planned')).toContainText([
      '€1,100.00Planned from 3 Jul 2027',
      'Monthly on the 3rdPlanned from 3 Apr 2027',
      'Who pays: PartnerPlanned from 3 Apr 2027',
    ]);
  });

  test('has its rise removed', async ({ app }) => {
    await openHistory(app, withOtherChanges);
    await removeStep(app, '€1,100.00');
    await expectCosts(app, { '2027-03': '€1,000.00', '2027-04': '€1,000.00' });
  });

  test('shows the effect of a removal before it is saved', async ({ app }) => {
    await openHistory(app, rent);
    await app.tap('history-step', '€1,100.00');
    await app.tap('action-remove');
    await expect(app.get('edit-preview-row', 'From April')).toContainText('€1,100.00€1,000.00');
  });

  test('names the months that a moved "shared" affects', async ({ app }) => {
    await openHistory(app, addChange(rent, 'shared', '2026-10', true));
    await app.tap('history-step', 'From Oct 2026');
    await app.tap('action-move');
    await app.tap('step-start');
    await app.pickMonth('2027-01');
    await expect(app.get('edit-preview')).toContainText('changes for Oct 2026 – Dec 2026');
  });

  test('gets a removed rise back with Undo', async ({ app }) => {
    await openHistory(app, rent);
    await removeStep(app, '€1,100.00');
    await app.press('Undo');
    await expect(app.get('history-step', '€1,100.00')).toBeVisible();
  });

  test('has its new due day corrected', async ({ app }) => {
    await openHistory(app, withOtherChanges);
    await app.tap('history-step', 'Monthly on the 3rd');
    await app.tap('step-date');
    await app.choose('5 April 2027');
    await app.tap('sheet-submit');
    await expect(app.get('history-step', 'Monthly on the 5th')).toContainText('5 Apr 2027');
  });

  test('books two more years when its start is moved back', async ({ app }) => {
    await openHistory(app, rent);
    await app.tap('history-start');
    await app.tap('start-month');
    await app.pickMonth('2024-01');
    await app.tap('sheet-submit');
    await expect(app.get('history-total')).toHaveText('€37,000.00');
    await expectCosts(app, { '2024-01': '€1,000.00' });
  });
});

test('a switch from monthly to yearly moves with its price', async ({ app }) => {
  const monthly = cost('Streaming', 12, { startDate: '2026-01-20', bookingMode: 'due' });
  const schedule = { intervalUnit: 'year', intervalCount: 1, anchorDate: '2027-04-20' };
  const priced = addChange(monthly, 'amounts', '2027-04', 12_000);
  await openHistory(app, addChange(priced, 'schedules', '2027-04', schedule));
  await moveStep(app, 'Yearly', '20 June 2027');
  await expectCosts(app, { '2027-05': '€12.00', '2027-06': '€120.00', '2027-07': '€0.00' });
});

test('48 instalments of 289 from June 2024 have 4,913 left', async ({ app }) => {
  await openHistory(app, cost('Loan', 289, { startDate: '2024-06-15', end: { paymentCount: 48 } }));
  await expect(app.text('31 payments since 15 Jun 2024')).toBeVisible();
  await expect(app.get('history-remaining')).toHaveText('€4,913.00');
});

test('twenty years of a daily item are summed without mounting every row', async ({ app }) => {
  await openHistory(app, cost('Parking', 2, { intervalUnit: 'day', startDate: '2007-01-07' }));
  await expect(app.get('history-total')).toHaveText('€14,610.00');
  expect(await app.get('payment-row').count()).toBeLessThan(100);
});

test('an item with 1,000 price changes mounts only the rows in view', async ({ app }) => {
  const amounts = listMonthsFrom('1900-01', 1000).map((from, index) => ({
    from,
    value: 100 + index,
  }));
  await openItemScreen(app, cost('Rent', 1, { startDate: '1900-01-01', amounts }), 'item-history');
  await app.get('history-step').first().waitFor();
  expect(await app.get('history-step').count()).toBeLessThan(100);
});
