import { cost, endOn, fortnightly, household, yearly } from '../builders';
import { expectCosts, openItemScreen } from './support/itemScreens';
import { expect, test } from './support/test';

const insurance = cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15' });
const createStreaming = (fields = {}) =>
  cost('Streaming', 12, { startDate: '2026-01-20', ...fields });
const openLifecycle = (app, item) => openItemScreen(app, item, 'item-lifecycle');

test.describe('1,200 yearly, spread, paid on 15 March 2026', () => {
  test('ends on the day before its renewal, without a refund question', async ({ app }) => {
    await openLifecycle(app, insurance);
    await app.tap('end-row');
    await expect(app.get('end-date')).toContainText('14 Mar 2027');
    await expect(app.get('refund-no')).toBeHidden();
    await app.tap('sheet-submit');
    await expectCosts(app, { '2027-02': '€100.00', '2027-03': '€0.00' });
  });

  for (const [answer, expected] of Object.entries({ no: '€600.00', yes: '€100.00' })) {
    test(`ended on 30 September with refund "${answer}", books ${expected}`, async ({ app }) => {
      await openLifecycle(app, insurance);
      await app.tap('end-row');
      await app.tap('end-date');
      await app.pickDay('2026-09-30');
      await app.tap(`refund-${answer}`);
      await app.tap('sheet-submit');
      await expectCosts(app, { '2026-09': expected, '2026-10': '€0.00' });
    });
  }

  test('books nothing for the cycle whose due month is paused', async ({ app }) => {
    await openLifecycle(app, insurance);
    await app.tap('pause-add');
    await app.tap('pause-to');
    await app.pickMonth('2027-03');
    await app.tap('sheet-submit');
    await expectCosts(app, {
      '2027-02': '€100.00',
      '2027-03': '€0.00',
      '2028-02': '€0.00',
      '2028-03': '€100.00',
    });
  });

  test('is offered the same ending when it is deleted', async ({ app }) => {
    await app.startWith(household([insurance]));
    await app.openItem('Insurance');
    await app.tap('delete');
    await app.press('End it instead');
    await app.tap('sheet-submit');
    await app.expectByMonth('expense-total', { '2027-02': '€100.00', '2027-03': '€0.00' });
  });
});

test.describe('12 monthly on the 20th since January 2026', () => {
  const pauses = [{ from: '2026-12-01', to: '2027-03-31' }];

  test('ends after a number of payments', async ({ app }) => {
    await openLifecycle(app, createStreaming());
    await app.tap('end-row');
    await app.tap('end-type-count');
    await app.type('end-count', '14');
    await app.tap('sheet-submit');
    await expect(app.get('end-row')).toContainText('Last payment on 20 Feb 2027');
  });

  test('runs on when its end is undone', async ({ app }) => {
    await openLifecycle(app, createStreaming());
    await app.tap('end-row');
    await app.tap('sheet-submit');
    await app.press('Undo');
    await expectCosts(app, { '2027-02': '€12.00' });
  });

  test('books the months since its end when that is removed', async ({ app }) => {
    await openLifecycle(app, createStreaming(endOn('2026-06-30')));
    await app.tap('end-row');
    await app.tap('end-type-never');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2026-07': '€12.00' });
  });

  test('ended in June and resumed from 20 April, books nothing between', async ({ app }) => {
    await openLifecycle(app, createStreaming(endOn('2026-06-30')));
    await app.tap('end-resume');
    await app.tap('resume-date');
    await app.pickDay('2027-04-20');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2026-07': '€0.00', '2027-03': '€0.00', '2027-04': '€12.00' });
  });

  test('keeps the past months of a pause when it is resumed', async ({ app }) => {
    await openLifecycle(app, createStreaming({ pauses }));
    await app.tap('pause-resume');
    await expectCosts(app, { '2026-12': '€0.00', '2027-01': '€12.00' });
  });

  test('has its pause shortened', async ({ app }) => {
    await openLifecycle(app, createStreaming({ pauses }));
    await app.tap('pause-row');
    await app.tap('pause-to');
    await app.pickMonth('2027-02');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2027-02': '€0.00', '2027-03': '€12.00' });
  });

  test('has its pause removed', async ({ app }) => {
    await openLifecycle(app, createStreaming({ pauses }));
    await app.tap('pause-row');
    await app.tap('action-remove');
    await app.tap('sheet-submit');
    await expectCosts(app, { '2026-12': '€12.00' });
  });
});

test('100 every 2 weeks books 400 if it is ended after four payments once it is saved', async ({
  app,
}) => {
  await openLifecycle(app, cost('Sofa', 100, { ...fortnightly, startDate: '2027-01-25' }));
  await app.tap('end-row');
  await app.tap('end-type-count');
  await app.type('end-count', '4');
  await app.tap('sheet-submit');
  await expectCosts(app, { '2027-01': '€100.00', '2027-02': '€200.00', '2027-03': '€100.00' });
});

test('instalments that are paused until further notice name no last payment', async ({ app }) => {
  await openLifecycle(app, createStreaming({ end: { paymentCount: 48 } }));
  await app.tap('pause-add');
  await app.tap('sheet-submit');
  await expect(app.get('end-row')).toContainText('The remaining payments follow the pause');
});
