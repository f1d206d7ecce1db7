import { cost, household } from '../builders';
import { expect, test } from './support/test';

const getUndoButton = (page) => page.getByRole('button', { name: 'Undo', includeHidden: true });

test.describe('after an entry is deleted', () => {
  test.beforeEach(async ({ app }) => {
    const items = Array.from({ length: 20 }, (_, index) => cost(`Bill${index}`, 100));
    await app.startWith(household(items));
    await app.tap('entry-row');
    await app.tap('entry-delete');
    await app.get('notice').waitFor();
  });

  test('the notice covers no control', async ({ app }) => {
    const coveredCount = await app.get('notice').evaluate((notice) => {
      const { x, y, width, height } = notice.getBoundingClientRect();
      return [y + 1, y + height / 2, y + height - 1]
        .flatMap((top) => document.elementsFromPoint(x + width / 2, top))
        .filter((element) => element.matches('button') && !notice.contains(element)).length;
    });
    expect(coveredCount).toBe(0);
  });

  test('Undo is unavailable while a sheet is open', async ({ app, page }) => {
    await app.tap('month-title');
    await page.getByRole('dialog').waitFor();
    expect(await getUndoButton(page).count()).toBe(0);
  });

  test('Undo returns when the sheet closes', async ({ app }) => {
    await app.tap('month-title');
    await app.press('Close');
    await app.press('Undo');
    await expect(app.get('available-amount')).toContainText('2,000.00');
  });

  test('a second tap on Undo does not open the row that takes its place', async ({ app, page }) => {
    await app.waitForPressGuard();
    const { x, y, width, height } = await getUndoButton(page).boundingBox();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(250);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.resume();
    await expect(app.get('available-amount')).toContainText('2,000.00');
  });
});

test('a notice raised by a sheet shows above that sheet', async ({ app, page }) => {
  await app.start('?store=unreachable');
  await app.more('themes');
  await app.tap('theme-gold');
  await app.tap('pro-buy');
  const notice = await app.get('notice').boundingBox();
  const sheet = await page.getByRole('dialog').boundingBox();
  expect(notice.y + notice.height).toBeLessThanOrEqual(sheet.y);
});
