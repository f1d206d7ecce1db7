import { cost, household } from '../builders';
import { expect, test } from './support/test';

async function dragSheetDown(app, distance) {
  await app.waitForPressGuard();
  await app.get('sheet-header').hover();
  const { x, y, width, height } = await app.get('sheet-header').boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await app.page.mouse.up();
}

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.start();
    await app.tap('month-title');
  });

  test('moves the focus to its title', async ({ page }) => {
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeFocused();
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    await dragSheetDown(app, 150);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('the return key moves to the next field', async ({ app }) => {
  await app.start();
  await app.tap('add-item');
  await expect(app.get('item-name')).toHaveAttribute('enterkeyhint', 'next');
  await app.get('item-name').press('Enter');
  await expect(app.get('item-amount')).toBeFocused();
});

test.describe('the add button', () => {
  test.beforeEach(async ({ app }) => {
    await app.startWith(household([cost('Rent', 900)]));
    await app.showMonth('2027-06');
  });

  test('starts an item in the month that Home shows', async ({ app }) => {
    await app.addItem({ name: 'Gym', amount: '30' });
    await app.showMonth('2027-05');
    await expect(app.get('available-amount')).toContainText('900.00');
  });

  test('ignores that month on another tab', async ({ app }) => {
    await app.tap('tab-more');
    await app.addItem({ name: 'Gym', amount: '30' });
    await app.showMonth('2027-05');
    await expect(app.get('available-amount')).toContainText('930.00');
  });
});

test('a paused tab shows the changes that it missed', async ({ app, page }) => {
  await app.startWith(household([cost('Rent', 900)]));
  await app.tap('tab-items');
  // After a render that no store change caused, React would not check the selectors again.
  await app.type('item-search', 'e');
  await app.tap('tab-home');
  await page.clock.runFor(1000);
  await app.addItem({ name: 'Internet', amount: '30' });
  await app.tap('tab-items');
  await expect(app.get('item-row')).toHaveCount(2);
});

test('a list that is covered while it scrolls keeps its rows', async ({ app }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Cost ${100 + index}`);
  await app.startWith(household(names.map((name) => cost(name, 10))));
  const list = app.get('screen-content').locator('[tabindex="0"]').first();
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop += element.clientHeight));
    await expect(app.get('entry-row', 'Cost 150')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await list.evaluate(async (element) => {
    element.scrollTop += 1;
    await new Promise((resolve) => element.addEventListener('scroll', resolve));
    document.querySelector('[data-testid="add-item"]').click();
  });
  await app.tap('back');
  await app.waitForPressGuard();
  await expect(app.get('entry-row', 'Cost 150')).toBeInViewport();
});

test('a short swipe returns the row to its place', async ({ app, page }) => {
  await app.startWith(household([cost('Rent', 900)]));
  await app.tap('tab-items');
  await app.waitForPressGuard();
  const row = app.get('item-row');
  const initialBox = await row.boundingBox();

  // A drag with the mouse would end in a click, which a drag with a finger does not.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const y = initialBox.y + initialBox.height / 2;
  await dispatchTouch('touchStart', [{ x: 200, y }]);
  for (let x = 195; x >= 145; x -= 5) await dispatchTouch('touchMove', [{ x, y }]);
  await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(initialBox.x);

  await dispatchTouch('touchEnd', []);
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});
