// Pictures of every screen, sheet and dialog, in dist/screenshots.

import { test } from '../test/browser/support/test';
import { tourEmpty, tourFull } from '../test/browser/support/tour';

const LOCALES = { en: 'en-IE', de: 'de-DE' };
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

for (const [language, locale] of Object.entries(LOCALES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const viewport of VIEWPORTS) {
      test.describe(() => {
        test.use({ locale, colorScheme, viewport });

        for (const content of ['empty', 'full', 'extreme']) {
          const folder = `${language}-${colorScheme}-${viewport.width}-${content}`;
          test(folder, async ({ app, page }) => {
            let count = 0;
            const look = async (name) => {
              count += 1;
              await page.waitForTimeout(120);
              await page.screenshot({
                path: `dist/screenshots/${folder}/${String(count).padStart(2, '0')}-${name}.png`,
              });
            };
            await (content === 'empty'
              ? tourEmpty(app, look)
              : tourFull(app, look, { language, isExtreme: content === 'extreme' }));
          });
        }
      });
    }
  }
}

test.describe(() => {
  test.use({ deviceScaleFactor: 1.5 });

  test('readme', async ({ app, page }) => {
    const shoot = async (name) => {
      await page.waitForTimeout(300);
      await page.screenshot({ path: `docs/images/${name}.png` });
    };
    await app.open('?sample=usual&pro=1');
    for (const tab of ['home', 'items', 'analytics']) {
      await page.emulateMedia({ colorScheme: tab === 'items' ? 'dark' : 'light' });
      await app.tap(`tab-${tab}`);
      await shoot(tab);
    }
    await app.more('categories');
    await app.tap('category-row', 'Insurance');
    await shoot('category');
  });
});
