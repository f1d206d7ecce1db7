import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

const INTERVAL_LABELS = {
  monthly: /^Monthly/,
  quarterly: /^Quarterly/,
  halfYearly: /^Half-yearly/,
  yearly: /^Yearly/,
};

/** Uses the app as a person would. Whatever it looks for must be in view and within reach. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  private reachable(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  get(testId, hasText?) {
    return this.reachable(this.page.getByTestId(testId).filter({ hasText }));
  }

  text(text) {
    return this.reachable(this.page.getByText(text));
  }

  /** A click waits for the press guard by itself, but retries at intervals of up to 500 ms. */
  async waitForPressGuard() {
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid="press-guard"]')].every(
        (guard) => !guard.checkVisibility(),
      ),
    );
  }

  private async click(locator) {
    await locator.waitFor();
    await this.waitForPressGuard();
    await locator.click();
  }

  tap(testId, hasText?) {
    return this.click(this.get(testId, hasText).first());
  }

  press(name) {
    return this.click(this.page.getByRole('button', { name, exact: true }));
  }

  choose(name) {
    return this.click(this.page.getByRole('radio', { name, exact: true }));
  }

  type(testId, text) {
    return this.get(testId).fill(text);
  }

  async open(query = '') {
    await this.page.goto(`${this.origin}/${query}`);
  }

  /** A fresh install, past the first-launch form. */
  async start(query = '') {
    await this.open(query);
    await this.tap('onboarding-skip');
  }

  /** A fresh install into which a household is imported. */
  async startWith(household, query = '') {
    await this.open(query);
    const file = { format: 'fixedcosts-backup', version: 2, encrypted: false, payload: household };
    await this.pickFile('onboarding-import', JSON.stringify(file));
    await this.tap('import-confirm');
    await this.dismissNotice();
  }

  async dismissNotice() {
    await this.click(this.get('notice').getByRole('status'));
  }

  /** Closes and opens the app, as soon after the last tap as a person could. */
  async relaunch(query?) {
    await this.page.waitForTimeout(300);
    await (query === undefined ? this.page.reload() : this.open(query));
  }

  async setVisibility(state) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  /** Leaves the app in the background until noon of a day. */
  async comeBackOn(day) {
    await this.setVisibility('hidden');
    await this.page.clock.setSystemTime(`${day}T12:00:00+01:00`);
    await this.setVisibility('visible');
  }

  async more(row) {
    await this.tap('tab-more');
    await this.tap(`more-${row}`);
  }

  /** Picks in the month grid that is open. */
  async pickMonth(month) {
    const [year, number] = month.split('-').map(Number);
    const shown = Number(await this.get('picker-year').textContent());
    for (let step = 0; step < Math.abs(year - shown); step += 1) {
      await this.press(year > shown ? /Next year|Nächstes Jahr/ : /Previous year|Vorheriges Jahr/);
    }
    await this.page
      .getByRole('dialog')
      .getByRole('radio')
      .nth(number - 1)
      .click();
  }

  /** Picks in the day grid that is open. */
  async pickDay(day) {
    await this.tap('picker-month');
    await this.pickMonth(day);
    await this.page
      .getByRole('dialog')
      .getByRole('radio')
      .nth(Number(day.slice(8)) - 1)
      .click();
  }

  async showMonth(month) {
    await this.tap('tab-home');
    await this.tap('month-title');
    await this.pickMonth(month);
  }

  /** Picks in the open payment picker. `label` is a date such as "1 April 2027". */
  async pickPayment(label) {
    await this.page.getByRole('dialog').getByRole('radio').first().waitFor();
    await this.waitForPressGuard();
    const year = Number(label.slice(-4));
    const [shown = year] = (await this.get('picker-year').allTextContents()).map(Number);
    for (let step = 0; step < Math.abs(year - shown); step += 1) {
      await this.press(year > shown ? 'Next year' : 'Previous year');
    }
    await this.choose(label);
  }

  /** Picks the first "Repeats" choice that matches `label`. */
  async pickSchedule(label) {
    await this.tap('item-repeats');
    await this.tap('repeat-option', label);
  }

  /** Fills in the open item form. `repeats` is part of a choice's label; `every` is "2 Weeks". */
  async fillItem(fields: Record<string, string>) {
    const { kind, name, amount, start, interval, repeats, every, mode, category, person } = fields;
    await this.get('item-repeats').waitFor();
    const isStored = (await this.get('item-history').count()) > 0;
    if (isStored && (kind || person)) await this.tap('item-extras');
    if (kind) await this.tap(`item-kind-${kind}`);
    if (person) await this.choose(person);
    if (name) await this.type('item-name', name);
    if (amount) await this.type('item-amount', amount);
    if (start) await this.tap('item-start').then(() => this.pickDay(start));
    if (interval || repeats) await this.pickSchedule(repeats ?? INTERVAL_LABELS[interval]);
    if (every) {
      const [count, unit] = every.split(' ');
      await this.pickSchedule('Custom');
      await this.type('item-count', count);
      await this.choose(unit);
      await this.tap('sheet-submit');
    }
    if (mode) await this.tap(`item-mode-${mode}`);
    if (category) await this.tap('item-category').then(() => this.choose(category));
  }

  /** Saves the open item form. It takes a save sheet's default, and answers `running` if asked. */
  async saveItem(running = 'no') {
    await this.tap('item-save');
    await expect(this.get('item-save')).toBeHidden();
    await this.waitForPressGuard();
    for (const testId of ['sheet-submit', `running-${running}`]) {
      if ((await this.page.getByTestId(testId).count()) > 0) await this.tap(testId);
    }
    await expect(this.page.getByTestId('item-save')).toBeHidden();
  }

  async addItem(fields) {
    await this.tap('add-item');
    await this.fillItem(fields);
    await this.saveItem(fields.running);
  }

  async openItem(name) {
    await this.tap('tab-items');
    await this.tap('item-row', name);
  }

  async editItem(name, fields) {
    await this.openItem(name);
    await this.fillItem(fields);
    await this.saveItem();
  }

  /** Checks one of Home's figures in several months. */
  async expectByMonth(testId, figures: Record<string, string>) {
    for (const [month, figure] of Object.entries(figures)) {
      await this.showMonth(month);
      await expect(this.get(testId), month).toHaveText(figure);
    }
  }

  async pickFile(testId, content) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(testId)]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    });
  }

  async download(action) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return readFile(await download.path(), 'utf8');
  }

  async submitPassphrase(passphrase, again = passphrase) {
    await this.type('passphrase', passphrase);
    await this.type('passphrase-again', again);
    await this.tap('sheet-submit');
  }

  /** What one of the stand-ins for the phone's system holds. */
  system(key) {
    return this.page.evaluate((name) => localStorage.getItem(`own:system:${name}`), key);
  }
}
