import { cost, couple, household } from '../builders';
import { expect, test } from './support/test';

async function openItems(app, data, query = '') {
  await app.startWith(data, query);
  await app.tap('tab-items');
}

async function sortByName(app) {
  await app.tap('item-sort');
  await app.choose('Name');
}

const twoCosts = household([cost('Rent', 900), cost('Gym', 30)]);

test('the sort survives a relaunch', async ({ app }) => {
  await openItems(app, twoCosts);
  await sortByName(app);
  await app.relaunch();
  await app.tap('tab-items');
  await expect(app.get('item-row')).toHaveText([/Gym/, /Rent/]);
});

test('a scrolled list shows the same rows after its tab was paused', async ({ app, page }) => {
  await app.open('?sample=usual');
  await app.tap('tab-items');
  await app.get('item-row').nth(14).scrollIntoViewIfNeeded();
  await app.get('item-row').nth(22).scrollIntoViewIfNeeded();
  const rowText = await app.get('item-row').nth(22).textContent();
  await app.tap('tab-home');
  await page.clock.runFor(1000);
  await app.tap('tab-items');
  await expect(app.get('item-row', rowText)).toBeInViewport();
});

test('sorting scrolls to the top', async ({ app }) => {
  const items = Array.from({ length: 30 }, (_, index) => cost(`Cost ${index}`, index + 1));
  await openItems(app, household(items));
  await app.get('item-row').nth(14).scrollIntoViewIfNeeded();
  await expect(app.get('item-search')).not.toBeInViewport();
  await sortByName(app);
  await expect(app.get('item-search')).toBeInViewport();
});

test('the Person chip is hidden with one person', async ({ app }) => {
  await openItems(app, twoCosts);
  await app.get('filter-status').waitFor();
  await expect(app.get('filter-personId')).toHaveCount(0);
});

test('the Person chip shows with two people', async ({ app }) => {
  await openItems(app, couple(), '?pro=1');
  await expect(app.get('filter-personId')).toHaveCount(1);
});

test('an item that is saved while the search hides it is confirmed', async ({ app }) => {
  await openItems(app, twoCosts);
  await app.type('item-search', 'rent');
  await app.addItem({ name: 'Water', amount: '25' });
  await expect(app.get('notice')).toContainText('Water');
  await app.press('Show 2 hidden items');
  await expect(app.get('item-row')).toHaveCount(3);
});

test('amounts in francs line up at a width of 320', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const data = household([cost('Haftpflichtversicherung', 12345.5), cost('Gym', 9)]);
  await openItems(app, { ...data, settings: { ...data.settings, currency: 'CHF' } });

  async function measureAmountPosition(name) {
    const row = app.get('item-row', name);
    const title = await row.getByText(name).boundingBox();
    const amount = await row.getByText(/^CHF\s[\d,.]+$/).boundingBox();
    return { right: Math.round(amount.x + amount.width), top: Math.round(amount.y - title.y) };
  }
  expect(await measureAmountPosition('Haftpflicht')).toEqual(await measureAmountPosition('Gym'));
});
