import { source as axeSource } from 'axe-core';

import { expect, test } from './support/test';
import { tourEmpty, tourFull } from './support/tour';

/** Runs in the page. Axe's serious findings, text that leaves the screen, and small targets. */
async function findFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  const inReach = (selector) => [
    ...document.querySelectorAll(`:is(${selector}):not([aria-hidden="true"] *)`),
  ];
  for (const text of inReach('[dir="auto"]:not([data-testid^="filter-"] *)')) {
    if (text.getBoundingClientRect().right > window.innerWidth)
      faults.push(`cut off: ${text.textContent}`);
  }
  // A chart's twelve columns are narrower, and have full-size arrows beneath them.
  for (const target of inReach(
    '[role="button"], [role="radio"], [role="switch"], [role="checkbox"]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    const minSize = target.dataset.testid === 'legend-row' ? 31.5 : 43.5;
    const isSmall =
      Math.min(width, height) < minSize && !target.dataset.testid?.endsWith('-column');
    if (isSmall) faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
  }
  return faults;
}

const scanner = (page) => async (name) => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  // A control that was just pressed is faded for a moment.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findFaults), { message: name })
    .toEqual([]);
};

const LOOKS = [
  { language: 'en', isExtreme: false, use: { colorScheme: 'light' } },
  {
    language: 'de',
    isExtreme: true,
    use: { colorScheme: 'dark', locale: 'de-DE', viewport: { width: 320, height: 640 } },
  },
];

for (const { use, ...content } of LOOKS) {
  test.describe(`every screen is accessible in ${content.language}, ${use.colorScheme}`, () => {
    test.use(use);
    test.describe.configure({ timeout: 600_000 });
    test('when empty', ({ app, page }) => tourEmpty(app, scanner(page)));
    test('when full', ({ app, page }) => tourFull(app, scanner(page), content));
  });
}
