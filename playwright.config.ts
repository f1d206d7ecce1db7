import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: '75%',
  // A test that passes on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
  ],
});
