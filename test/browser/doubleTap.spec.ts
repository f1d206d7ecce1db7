import { cost, household } from '../builders';
import { expect, test } from './support/test';

const rent = cost('Rent', 900, { startDate: '2025-01-01' });

/** Clicks the same coordinates twice, the second time after the dialog has opened. */
async function doubleTap(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.getByRole('dialog').waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a double tap on Save does not answer the prompt that follows', async ({ app }) => {
  await app.startWith(household([rent]));
  await app.openItem('Rent');
  await app.type('item-amount', '950');
  await doubleTap(app.get('item-save'));
  await expect(app.get('price-step')).toHaveText([/€900.00/]);
});
