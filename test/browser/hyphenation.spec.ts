import { cost, household } from '../builders';
import { listBrokenWords } from './support/listBrokenWords';
import { expect, test } from './support/test';

test.use({ locale: 'de-CH', viewport: { width: 320, height: 640 } });

async function openItems(app, name, query = '') {
  const data = household([cost(name, 1234, { startDate: '2026-01-01' })]);
  await app.startWith(
    { ...data, settings: { ...data.settings, language: 'de', currency: 'CHF' } },
    query,
  );
  await app.tap('tab-items');
}

test('a name that is wider than its row can break at its syllables', async ({ app }) => {
  await openItems(app, 'Haftpflichtversicherung');
  await expect
    .poll(() => app.get('item-row').textContent())
    .toContain('Haft\u00ADpflicht\u00ADver\u00ADsi\u00ADche\u00ADrung');
});

test('a name that fits gets no soft hyphens', async ({ app }) => {
  await openItems(app, 'Internet');
  expect(await app.get('item-row').textContent()).toContain('Internet');
});

test('a screen reader gets a hyphenated name as it was typed', async ({ app }) => {
  await openItems(app, 'Haftpflichtversicherung');
  await expect(app.get('item-row').locator('[aria-label="Haftpflichtversicherung"]')).toBeVisible();
});

test('at double text size, no word in a sheet breaks without a hyphen', async ({ app, page }) => {
  await openItems(app, 'Berufsunfähigkeitsversicherung', '?fontScale=2');
  await app.tap('item-row');
  await app.tap('delete');
  await page.getByRole('dialog').waitFor();
  await expect.poll(() => listBrokenWords(page)).toEqual([]);
});
