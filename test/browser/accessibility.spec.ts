import { source as axeSource } from 'axe-core';

import { test as base, expect } from './support/test';
import { startWithTourHousehold, TAB_TOURS, tourEmpty } from './support/tour';

/** Longer than the press guard of a new screen or sheet. */
const SKIPPED_MS = 400;

/** A tour opens some hundred screens, so it advances the clock instead of waiting for each guard. */
const test = base.extend({
  app: async ({ app, page }, provide) => {
    const waitForPressGuard = app.waitForPressGuard.bind(app);
    app.waitForPressGuard = () => page.clock.fastForward(SKIPPED_MS).then(waitForPressGuard);
    await page.addInitScript(axeSource);
    await provide(app);
  },
});
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs in the page. Axe's serious findings, text that leaves the screen, and small targets. */
async function findFaults() {
  // Axe takes a soft hyphen for a character that is missing from a control's name.
  const hasSoftHyphen = [...document.querySelectorAll('button[aria-label]')].some((button) =>
    button.textContent.includes('\u00AD'),
  );
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    selectors: false,
    rules: { 'label-content-name-mismatch': { enabled: !hasSoftHyphen } },
  });
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  const listReachable = (selector) => [
    ...document.querySelectorAll(`:is(${selector}):not([aria-hidden="true"] *)`),
  ];
  for (const text of listReachable('[dir="auto"]:not([data-testid^="filter-"] *)')) {
    if (text.getBoundingClientRect().right > window.innerWidth)
      faults.push(`cut off: ${text.textContent}`);
  }

  const getMinSize = (testId = '') => {
    if (testId === 'legend-row') return { width: 44, height: 32 };
    // Twelve months share a chart, and have full-size arrows beneath them.
    if (testId.endsWith('-column')) return { width: 0, height: 44 };
    return { width: 44, height: 44 };
  };
  for (const target of listReachable(
    '[role="button"], [role="radio"], [role="switch"], [role="checkbox"]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    const minSize = getMinSize(target.dataset.testid);
    if (Math.round(width) < minSize.width || Math.round(height) < minSize.height)
      faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
  }
  return faults;
}

const createScanner = (app) => async (name) => {
  await app.waitForPressGuard();
  // A control that was just pressed is faded for a moment.
  await expect
    .configure({ soft: true })
    .poll(() => app.page.evaluate(findFaults), { message: name })
    .toEqual([]);
};

const VARIANTS = [
  { language: 'en', isExtreme: false, use: { colorScheme: 'light' } },
  {
    language: 'de',
    isExtreme: true,
    use: { colorScheme: 'dark', locale: 'de-DE', viewport: { width: 320, height: 640 } },
  },
];

for (const { use, ...content } of VARIANTS) {
  test.describe(`every screen is accessible in ${content.language}, ${use.colorScheme}`, () => {
    test.use(use);
    test.describe.configure({ timeout: 300_000 });

    test('without items', ({ app }) => tourEmpty(app, createScanner(app)));

    for (const [tab, tourTab] of Object.entries(TAB_TOURS)) {
      test(`from ${tab}`, async ({ app }) => {
        await startWithTourHousehold(app, content);
        await tourTab(app, createScanner(app));
      });
    }
  });
}
