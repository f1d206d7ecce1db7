import { household, income } from '../builders';
import { expect, test } from './support/test';

async function startLocked(app) {
  await app.startWith(household([income('Salary', 3000)]));
  await app.tap('tab-more');
  await app.tap('lock-toggle');
  await expect(app.get('lock-toggle')).toBeChecked();
  await app.tap('tab-home');
}

async function stayAway(app, seconds) {
  const now = await app.page.evaluate(() => Date.now());
  await app.page.clock.setFixedTime(now);
  await app.setVisibility('hidden');
  await expect(app.get('lock-cover')).toBeVisible();
  await app.page.clock.setFixedTime(now + seconds * 1000);
  await app.setVisibility('visible');
}

test('check 10: two minutes in the background lock the app, and 59 seconds do not', async ({
  app,
  page,
}) => {
  await startLocked(app);
  await expect(page.locator('body')).toHaveAttribute('data-guarded');
  await stayAway(app, 59);
  await expect(app.get('available-amount')).toBeVisible();

  await stayAway(app, 120);
  await expect(app.get('lock-screen')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain('€');
  await app.tap('lock-unlock');
  await expect(app.get('available-amount')).toBeVisible();
});

test('a clock set back locks, and a half-filled form and its sheet wait under the lock', async ({
  app,
  page,
}) => {
  await startLocked(app);
  await app.tap('add-item');
  await app.fillItem({ name: 'Gym', amount: '30' });
  await app.tap('item-category');
  await stayAway(app, -5);
  await expect(app.get('lock-screen')).toBeVisible();
  await expect(page.getByRole('dialog', { includeHidden: true })).toBeHidden();

  await app.tap('lock-unlock');
  await app.choose('Family');
  await app.tap('item-save');
  await expect(app.get('legend-row', 'Family')).toContainText('€30.00');
});

test('on launch no figure is ever drawn, and a failed attempt stays locked', async ({
  app,
  page,
}) => {
  await startLocked(app);
  await page.addInitScript(() => {
    window.sawFigure = false;
    new MutationObserver(
      () => (window.sawFigure ||= !!document.getElementById('root')?.textContent.includes('€')),
    ).observe(document, { childList: true, subtree: true });
  });
  await app.relaunch('?auth=fail');
  await app.tap('lock-unlock');
  await expect(app.get('lock-screen')).toBeVisible();
  expect(await page.evaluate(() => window.sawFigure)).toBe(false);
});

test('a phone without a lock of its own lets the user in with a notice, and cannot enable it', async ({
  app,
}) => {
  await startLocked(app);
  await app.relaunch('?auth=none');
  await app.press('Continue without the lock');
  await app.tap('tab-more');
  await app.tap('lock-toggle');
  await expect(app.get('notice')).toContainText('Set up a passcode or biometrics');
  await expect(app.get('lock-toggle')).not.toBeChecked();
});
