// Pictures of every screen, sheet and dialog in dist/screenshots, and the README's in docs/images.

import { listBrokenWords } from '../test/browser/support/listBrokenWords';
import { expect, test } from '../test/browser/support/test';
import { startWithTourHousehold, TAB_TOURS, tourEmpty } from '../test/browser/support/tour';
import { cost, household, income, quarterly, yearly } from '../test/builders';

const LOCALES = { en: 'en-IE', de: 'de-DE' };
const DISPLAYS = {
  320: { viewport: { width: 320, height: 640 }, query: '' },
  390: { viewport: { width: 390, height: 844 }, query: '' },
  '320-large': { viewport: { width: 320, height: 640 }, query: 'fontScale=2' },
  '390-large': { viewport: { width: 390, height: 844 }, query: 'fontScale=2' },
};

/** Returns a function that saves the screen in light and dark, and checks its line breaks. */
function createInspector({ app, page }, folder) {
  let count = 0;
  return async (name) => {
    count += 1;
    const fileName = `${String(count).padStart(2, '0')}-${name}.png`;
    await page.waitForTimeout(120);
    await app.waitForPressGuard();
    expect.soft(await listBrokenWords(page), fileName).toEqual([]);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(120);
      await page.screenshot({ path: `dist/screenshots/${folder}-${colorScheme}/${fileName}` });
    }
  };
}

for (const [language, locale] of Object.entries(LOCALES)) {
  for (const [display, { viewport, query }] of Object.entries(DISPLAYS)) {
    test.describe(() => {
      test.use({ locale, viewport });
      test.describe.configure({ timeout: 600_000 });

      for (const content of ['empty', 'full', 'extreme']) {
        const folder = `${language}-${display}-${content}`;
        test(folder, async ({ app, page }) => {
          const inspect = createInspector({ app, page }, folder);
          if (content === 'empty') return tourEmpty(app, inspect, { query });
          await startWithTourHousehold(app, { language, isExtreme: content === 'extreme', query });
          for (const tourTab of Object.values(TAB_TOURS)) await tourTab(app, inspect);
        });
      }
    });
  }
}

const README_HOUSEHOLD = household([
  income('Salary', 3200, { startDate: '2026-01-25', categoryId: 'work' }),
  cost('Rent', 1050, { startDate: '2026-01-01', categoryId: 'housing' }),
  cost('Gym', 29, { startDate: '2026-01-03', categoryId: 'health' }),
  cost('Electricity', 92, { startDate: '2026-01-10', categoryId: 'utilities' }),
  cost('Water', 90, {
    ...quarterly,
    startDate: '2026-01-12',
    categoryId: 'utilities',
    paidManuallyFrom: '2027-01-01',
  }),
  cost('Travel pass', 63, { startDate: '2026-01-15', categoryId: 'transport' }),
  cost('Internet', 39.99, { startDate: '2026-01-20', categoryId: 'communication' }),
  cost('Streaming', 13.99, { startDate: '2026-01-22', categoryId: 'subscriptions' }),
  cost('Childcare', 240, { startDate: '2026-01-05', categoryId: 'family' }),
  cost('Car insurance', 1200, { ...yearly, startDate: '2026-03-15', categoryId: 'insurance' }),
]);

test.describe(() => {
  test.use({ deviceScaleFactor: 2 });

  test('readme', async ({ app, page }) => {
    const saveScreenshot = async (name) => {
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `docs/images/${name}.png` });
    };
    await app.startWith(README_HOUSEHOLD);
    await app.get('before-payday').waitFor();
    await saveScreenshot('home');

    await app.tap('before-payday');
    await saveScreenshot('upcoming');
    await app.tap('back');

    await page.emulateMedia({ colorScheme: 'dark' });
    await app.tap('tab-items');
    await saveScreenshot('items');

    await page.emulateMedia({ colorScheme: 'light' });
    await app.openItem('Car insurance');
    await app.fillItem({ amount: '1440' });
    await app.tap('item-save');
    await saveScreenshot('save');
  });
});
