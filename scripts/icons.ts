// Draws the app's icons and splash picture from assets/icon.svg.

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from '../test/browser/support/chromium';

const MARK_ALONE = 'rect { display: none }';
const PICTURES = {
  // iOS rounds the corners itself.
  icon: { size: 1024, css: 'rect { rx: 0 }' },
  // Android crops an adaptive icon to its middle two thirds.
  'icon-foreground': { size: 1024, css: `${MARK_ALONE} svg { scale: 0.68 }` },
  'icon-notification': { size: 96, css: `${MARK_ALONE} svg { scale: 1.35 }` },
  splash: { size: 512, css: '' },
};

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, css }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } ${css}</style>${readFileSync('assets/icon.svg', 'utf8')}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
