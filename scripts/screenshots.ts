// Pictures of every screen, sheet and dialog in dist/screenshots, and the README's in docs/images.

import { test } from '../test/browser/support/test';
import { startWithTourHousehold, TAB_TOURS, tourEmpty } from '../test/browser/support/tour';

const LOCALES = { en: 'en-IE', de: 'de-DE' };
const DISPLAYS = {
  320: { viewport: { width: 320, height: 640 }, query: '' },
  390: { viewport: { width: 390, height: 844 }, query: '' },
  'large-text': { viewport: { width: 390, height: 844 }, query: 'fontScale=2' },
};

for (const [language, locale] of Object.entries(LOCALES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const [display, { viewport, query }] of Object.entries(DISPLAYS)) {
      test.describe(() => {
        test.use({ locale, colorScheme, viewport });
        test.describe.configure({ timeout: 600_000 });

        for (const content of ['empty', 'full', 'extreme']) {
          const folder = `${language}-${colorScheme}-${display}-${content}`;
          test(folder, async ({ app, page }) => {
            let count = 0;
            const saveScreenshot = async (name) => {
              count += 1;
              await page.waitForTimeout(120);
              await app.waitForPressGuard();
              await page.screenshot({
                path: `dist/screenshots/${folder}/${String(count).padStart(2, '0')}-${name}.png`,
              });
            };
            if (content === 'empty') return tourEmpty(app, saveScreenshot, { query });
            await startWithTourHousehold(app, {
              language,
              isExtreme: content === 'extreme',
              query,
            });
            for (const tourTab of Object.values(TAB_TOURS)) await tourTab(app, saveScreenshot);
          });
        }
      });
    }
  }
}

test.describe(() => {
  test.use({ deviceScaleFactor: 1.5 });

  test('readme', async ({ app, page }) => {
    const saveScreenshot = async (name) => {
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `docs/images/${name}.png` });
    };
    await app.open('?sample=usual&pro=1');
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
    await app.fillItem({ amount: '720' });
    await app.tap('item-save');
    await saveScreenshot('save');
  });
});
