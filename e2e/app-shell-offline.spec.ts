import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { writePrecacheList } from '../scripts/lib/precache.js';
import { openSalon } from '../server/test/fixtures';
import { startServerProcess } from '../server/test/launch';
import { seedSession } from './support/browser';
import { test as base, expect } from './support/test';

const BUILD =
  process.env.WEB_DIR ??
  fileURLToPath(new URL('../client/dist', import.meta.url));

/** A server to kill and a build to change, with the app opened once as its owner. */
const test = base.extend({
  site: async ({ page }, use, testInfo) => {
    const folder = testInfo.outputPath('web');
    cpSync(BUILD, folder, {
      recursive: true,
      filter: (path) => !/\.(br|gz)$|precache\.js$/.test(path),
    });
    writePrecacheList(folder);
    const server = await startServerProcess({ web: folder });
    const { owner } = await openSalon(server.api);
    await seedSession(page, owner);
    await page.goto(server.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.waitForFunction(() =>
      /^(?=.*getMe)(?=.*listMySalons)/.test(Object.keys(localStorage).join()),
    );
    await use({ ...server, folder });
    await server.kill();
    rmSync(folder, { recursive: true });
  },
});

test.use({ serviceWorkers: 'allow' });

const cacheNames = (page) => page.evaluate(() => caches.keys());

/** Leaves the browser with nothing but what the service worker kept. */
async function loseServer(page, site) {
  await site.kill();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.clearBrowserCache');
}

test('the app starts on any screen with the server gone', async ({
  page,
  site,
}) => {
  await loseServer(page, site);
  await page.goto(`${site.url}/salon`);
  await expect(
    page.getByRole('heading', { name: 'Sharp Corner' }),
  ).toBeVisible();
  await expect(page.getByText("You're offline").first()).toBeVisible();
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map((font) => font.load())).then(
      ({ length }) => length,
    ),
  );
  // Four weights in two subsets, and the icons.
  expect(fonts).toBe(9);
});

test('the API and the payment pages never pass through the worker', async ({
  page,
  site,
}) => {
  for (const path of ['/api/health', '/processor/onboarding/unknown']) {
    const answer = await page.goto(site.url + path);
    expect(answer.fromServiceWorker()).toBe(false);
  }
  expect((await page.goto(site.url)).fromServiceWorker()).toBe(true);
});

test('a new build shows on the next load, and replaces the kept one', async ({
  page,
  site,
}) => {
  const [oldBuild] = await cacheNames(page);
  const index = join(site.folder, 'index.html');
  const html = readFileSync(index, 'utf8');
  writeFileSync(index, html.replace('<body', '<body data-build="new"'));
  rmSync(join(site.folder, 'precache.js'));
  writePrecacheList(site.folder);

  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  // The browser would look for a new worker by itself, but when it sees fit.
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await expect.poll(() => cacheNames(page)).not.toContain(oldBuild);

  await loseServer(page, site);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  await expect(page.getByRole('tab', { name: 'Clients' })).toBeVisible();
});
