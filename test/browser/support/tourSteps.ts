import type { Driver } from './Driver';

/** Called on each screen and sheet of a tour, to scan it or take its picture. */
export type Inspect = (name: string) => Promise<void>;

export function createTourSteps(app: Driver, inspect: Inspect) {
  const { page } = app;
  /** With large text, a virtualised list mounts few rows. */
  const scrollUntilMounted = async (locator) => {
    const isMounted = () =>
      locator.waitFor({ timeout: 2000 }).then(
        () => true,
        () => false,
      );
    for (let attempt = 0; attempt < 10 && !(await isMounted()); attempt += 1) {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, 900);
    }
  };
  const click = async (target) => {
    const locator = typeof target === 'string' ? app.get(target).first() : target;
    await scrollUntilMounted(locator);
    await app.waitForPressGuard();
    await locator.click();
  };
  /** The first button closes the sheet, and the next ones are a dialog's answers. */
  const clickSheetButton = (index) =>
    click(page.getByRole('dialog').last().getByRole('button').nth(index));
  const closeSheet = () => clickSheetButton(0);
  const createVisitor = (leave) => async (name, opener, visitChildren?) => {
    await click(opener);
    await inspect(name);
    await visitChildren?.();
    await leave();
  };
  const inspectEnd = async (name) => {
    await app.waitForPressGuard();
    // On the web, a list hidden within 100 ms of scrolling records offset 0 until it scrolls again.
    for (const deltaY of [-50, 5000, 5000]) {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, deltaY);
      await page.waitForTimeout(200);
    }
    await inspect(name);
  };
  return {
    closeSheet,
    confirmDiscard: () => clickSheetButton(1),
    inspectEnd,
    scrollUntilMounted,
    visitSheet: createVisitor(closeSheet),
    visitScreen: createVisitor(() => app.tap('back')),
  };
}
