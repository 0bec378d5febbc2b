import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openSalon } from '../../server/test/fixtures';
import { startServerProcess } from '../../server/test/launch';
import { DESK, seedSession } from './browser';

/** Monday, 10:00 in the salon. */
export const NOW = '2027-02-01T09:00:00.000Z';

/** Each worker has a stand-in of its own; each test makes its own people and salon in it. */
export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startServerProcess({ web: process.env.WEB_DIR });
      await use(server);
      await server.kill();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  api: [
    async ({ server }, use) => {
      await server.api.fault('off');
      await server.api.setClock(NOW);
      await use(server.api);
    },
    { auto: true },
  ],

  shop: async ({ api }, use) => use(await openSalon(api)),

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    // A handler that is still fetching would fail the test as the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(crashes).toEqual([]);
  },

  /** Opens the app in the test's page, signed in. */
  openAs: ({ page }, use) =>
    use(async (account, path = '/') => {
      await seedSession(page, account);
      await page.goto(path);
    }),

  /** Opens the app in a second browser, as on another device. */
  openElsewhere: async ({ browser, baseURL }, use) => {
    const contexts = [];
    await use(async (account, path = '/', device = DESK) => {
      const context = await browser.newContext({ ...device, baseURL });
      contexts.push(context);
      const page = await context.newPage();
      await seedSession(page, account);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`,
    );
}

/** It looks again after a failure, since a toast lacks contrast while it fades. */
export const expectAccessible = (page) =>
  expect.poll(() => seriousViolations(page), { timeout: 45_000 }).toEqual([]);

export { expect };
