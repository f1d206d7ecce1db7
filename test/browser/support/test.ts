import { test as base, expect } from '@playwright/test';

import { Driver } from './Driver';
import { serveBuild } from './server';

/** Every test starts on 7 January 2027, and fails on a console error or a request to elsewhere. */
export const test = base.extend<{ app: Driver }, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await serveBuild();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, origin }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('websocket', (socket) => faults.push(`A socket to ${socket.url()}`));
    await page.route(
      (url) => url.origin !== origin,
      (route) => {
        faults.push(`A request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.install({ time: '2027-01-07T18:00:00+01:00' });
    await provide(new Driver(page, origin));
    expect(faults).toEqual([]);
  },
});

export { expect };
