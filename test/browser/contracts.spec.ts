import { cost, yearly } from '../builders';
import { expectCosts, openItemScreen } from './support/itemScreens';
import { expect, test } from './support/test';

const contract = {
  termEndDate: '2027-03-14',
  renewalMonths: 12,
  noticeCount: 1,
  noticeUnit: 'month',
};
const createInsurance = (fields = {}) =>
  cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15', ...fields });
const openContract = (app, item, query?) => openItemScreen(app, item, 'item-contract', {}, query);

async function saveTerm(app, endDate, noticeMonths) {
  await app.tap('contract-term');
  await app.tap('contract-end');
  await app.pickDay(endDate);
  await app.type('contract-notice', noticeMonths);
  await app.tap('sheet-submit');
}

for (const [endDate, noticeMonths, expected] of [
  ['2027-12-31', '1', '30 Nov 2027'],
  ['2027-05-31', '3', '28 Feb 2027'],
  ['2027-03-14', '1', '14 Feb 2027'],
]) {
  test(`a term to ${endDate} must be cancelled by ${expected}`, async ({ app }) => {
    await openContract(app, createInsurance());
    await saveTerm(app, endDate, noticeMonths);
    await expect(app.get('cancel-deadline')).toHaveText(expected);
  });
}

test("the next term's deadline applies from the day after a deadline", async ({ app }) => {
  await openContract(app, createInsurance({ contract }));
  await app.comeBackOn('2027-02-15');
  await expect(app.get('cancel-deadline')).toHaveText('14 Feb 2028');
});

test('"I have cancelled" ends the item with its term', async ({ app }) => {
  await openContract(app, createInsurance({ contract }));
  await app.press('I have cancelled');
  await expectCosts(app, { '2027-02': '€100.00', '2027-03': '€0.00' });
});

test('a timely cancellation can be recorded after its deadline', async ({ app }) => {
  await openContract(app, createInsurance({ contract }));
  await app.comeBackOn('2027-02-20');
  await app.tap('contract-cancel-earlier', '14 Feb 2027');
  await expect(app.get('end-row')).toContainText('Ends on 14 Mar 2027');
});

test('a cancellation in the middle of a paid year asks about a refund', async ({ app }) => {
  await openContract(
    app,
    createInsurance({ contract: { ...contract, termEndDate: '2027-12-31' } }),
  );
  await app.press('I have cancelled');
  await expect(app.text('€200.00 of the last payment')).toBeVisible();
});

test('a cancelled trial has no payment', async ({ app }) => {
  const trial = cost('Streaming', 12, { startDate: '2027-01-21', trialEndDate: '2027-01-20' });
  await openContract(app, trial);
  await app.press('I have cancelled');
  await expect(app.get('end-row')).toContainText('Before its first payment');
});

test('a deadline says so if notifications are off', async ({ app }) => {
  await openContract(app, createInsurance({ contract }), '?notifications=denied');
  await expect(app.get('reminder-hint')).toContainText('Notifications are off');
});

test("a note survives a later save of the item's editor", async ({ app }) => {
  await openContract(app, createInsurance());
  await app.tap('contract-note-row');
  await app.type('contract-note', 'Policy 4711');
  await app.tap('sheet-submit');
  await app.tap('back');
  await app.type('item-name', 'Car insurance');
  await app.tap('item-save');
  await app.relaunch();
  await app.openItem('Car insurance');
  await expect(app.get('item-contract')).toContainText('Policy 4711');
});
