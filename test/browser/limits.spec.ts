import { cost, household } from '../builders';
import { ACCEPTED_PAYLOADS, encodeVersion1 } from '../extremeFiles';
import { expect, test } from './support/test';
import { MAX_AMOUNT_CENTS } from '../../src/constants/limits';

async function importPayload(app, name) {
  await app.open('?pro=1');
  await app.pickFile('onboarding-import', encodeVersion1(ACCEPTED_PAYLOADS[name]()));
  await app.tap('import-confirm');
  await app.dismissNotice();
}

test('a file beyond a limit gets a message that names the limit', async ({ app }) => {
  await app.open();
  await app.pickFile('onboarding-import', encodeVersion1({ scenarios: Array(501).fill({}) }));
  await expect(app.get('import-error')).toHaveText(
    'The file holds too much. The limit is 500 scenarios.',
  );
});

test('an item that would exceed a limit is reported as not saved', async ({ app }) => {
  const createItem = (_, index) => cost(`Item ${index}`, 0, { amountCents: MAX_AMOUNT_CENTS });
  await app.startWith(household(Array.from({ length: 83 }, createItem)));
  await app.addItem({ name: 'Gym', amount: '999999999.99' });
  await expect(app.get('notice')).toContainText('Not saved. The limit for all amounts together');
});

test('an imported item that ends on 9999-12-31 can be saved', async ({ app }) => {
  await importPayload(app, 'an item that ends on 9999-12-31');
  await app.editItem('Item 0', { name: 'Renamed' });
  await app.relaunch();
  await expect(app.get('entry-row', 'Renamed').first()).toBeVisible();
});

test('a split that is open since 1900 launches', async ({ app }) => {
  await importPayload(app, 'a split that is open since 1900');
  await app.relaunch();
  await expect(app.get('available-amount')).toContainText('4,000.00');
});
