import { cost, household } from '../builders';
import { expect, test } from './support/test';

const rent = cost('Rent', 900, { startDate: '2025-01-01' });

test('a later first due date for all months offers to keep the earlier entries', async ({
  app,
}) => {
  await app.startWith(household([rent]));
  await app.editItem('Rent', { start: '2027-01-27' });
  await app.press('All months (a correction)');
  await expect(app.text(/remove 24 entries before it \(Jan 2025 – Dec 2026\)/)).toBeVisible();
  await app.press('Keep, and switch in Jan 2027');
  await app.expectByMonth('entry-row', { '2026-12': /1 Dec/, '2027-01': /27 Jan/ });
});

test('a switch to a quarterly bill can keep the monthly payments until it starts', async ({
  app,
}) => {
  await app.startWith(household([rent]));
  await app.editItem('Rent', {
    amount: '2700',
    interval: 'quarterly',
    mode: 'due',
    start: '2027-03-01',
  });
  await app.press('From this month');
  await app.press('Keep, and switch in Mar 2027');
  await app.expectByMonth('expense-total', {
    '2027-01': '€900.00',
    '2027-02': '€900.00',
    '2027-03': '€2,700.00',
    '2027-04': '€0.00',
  });
});

test('removing a past end date offers a pause for the months since', async ({ app }) => {
  await app.startWith(household([{ ...rent, endDate: '2026-06-30' }]));
  await app.openItem('Rent');
  await app.press('Remove the end date');
  await app.tap('item-save');
  await app.press('Leave it empty, as a pause');
  await app.expectByMonth('expense-total', {
    '2026-06': '€900.00',
    '2026-12': '€0.00',
    '2027-01': '€900.00',
  });
});

test('a correction of all months can be undone', async ({ app }) => {
  await app.startWith(household([rent]));
  await app.editItem('Rent', { amount: '950' });
  await app.press('All months (a correction)');
  await expect(app.get('item-row')).toContainText('€950.00');
  await app.press('Undo');
  await app.expectByMonth('expense-total', { '2026-12': '€900.00' });
});

test('the editor says that a new type changes earlier months', async ({ app }) => {
  await app.startWith(household([rent]));
  await app.openItem('Rent');
  await expect(app.get('past-months-note')).toBeHidden();
  await app.tap('item-kind-income');
  await expect(app.get('past-months-note')).toContainText('earlier months change too');
});
