import type { Driver } from './Driver';

/** Types as a person does: the Next key if it leads to `field`, and otherwise a tap on it. */
export async function typeInto(app: Driver, field, text) {
  const { page } = app;
  await field.waitFor();
  await app.waitForPressGuard();
  const isFocused = () => field.evaluate((input) => input === document.activeElement);
  const hasNextKey = (await page.locator('input[enterkeyhint="next"]:focus').count()) > 0;
  if (hasNextKey && !(await isFocused())) await page.keyboard.press('Enter');
  if (!(await isFocused())) await field.click();
  await page.keyboard.insertText(String(text));
}

/** Fills a preset's row, or with `kind` the blank row of that kind. Returns the row. */
export async function fillSetupRow(
  app: Driver,
  { name, amount, day = undefined, kind = undefined },
) {
  const { page } = app;
  if (kind)
    await typeInto(app, app.get(`setup-name-${kind}`).and(page.locator('[value=""]')), name);
  const title = kind ? page.locator(`[value="${name}"]`) : page.getByText(name, { exact: true });
  const row = app.get('setup-row').filter({ has: title });
  await typeInto(app, row.getByTestId('setup-amount'), amount);
  if (day) await typeInto(app, row.getByTestId('setup-day'), day);
  return row;
}

export async function pickSetupInterval(app: Driver, row, label) {
  await row.getByTestId('setup-interval').click();
  await app.tap('repeat-option', label);
}
