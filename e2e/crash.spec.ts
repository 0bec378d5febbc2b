import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { succeeds } from '../server/test/fixtures';
import { startCommand } from '../server/test/launch';
import { seedSession } from './support/browser';
import { button } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

/** The app cannot draw this answer. */
const breakSalons = (page) =>
  page.route('**/api/salons', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );

const crashTitle = (page) =>
  page.getByRole('heading', { name: 'This screen stopped working' });

test('a crashed screen leads back to the start', async ({
  page,
  shop,
  openAs,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await breakSalons(page);
  await openAs(shop.owner, '/settings');
  await expect(crashTitle(page)).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Back to the start').click();
  await expect(
    page.getByRole('tab', { name: 'Calendar', selected: true }),
  ).toBeVisible();
  expect(requested.join()).not.toContain('sentry');
});

test('an account that keeps crashing can sign out, in Polish too', async ({
  page,
  shop,
  openAs,
}) => {
  await succeeds(shop.owner.api.patch('/me', { locale: 'pl' }));
  await breakSalons(page);
  await openAs(shop.owner);
  await button(page, 'Wróć na początek').click();
  await button(page, 'Wyloguj się').click();
  await expect(button(page, 'English')).toBeVisible();
});

/** Trial mode with a DSN that leads to a collector on this machine. */
const withSentry = test.extend({
  site: async ({}, use, testInfo) => {
    const reports = [];
    const collector = createServer(async (request, response) => {
      const body = await text(request);
      reports.push({ body, headers: request.headers });
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end();
    }).listen(0, '127.0.0.1');
    await once(collector, 'listening');
    const server = await startCommand([], {
      env: {
        PORT: '0',
        DATA_DIR: testInfo.outputPath('data'),
        SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1`,
      },
    });
    await use({ ...server, reports });
    await server.kill();
    collector.close().closeAllConnections();
  },
});

withSentry(
  'reports say where the app failed, and nothing about anyone',
  async ({ context, site }) => {
    const { token, user } = await succeeds(
      site.api.post('/auth/demo', { role: 'owner' }),
    );
    const secrets = ['4242424242424242', 'Kowalska', '600100200', token];
    // Not the usual page, which fails its test on any uncaught error.
    const page = await context.newPage();
    await seedSession(page, { token, user });
    await breakSalons(page);
    await page.goto(`${site.url}/clients?q=Kowalska`);
    await expect(crashTitle(page)).toBeVisible();
    await expect.poll(() => site.reports.length).toBe(1);

    await page.evaluate((typed) => {
      console.log(typed);
      setTimeout(() => {
        throw new RangeError(`${typed}\n    at ${typed} (/${typed}:1:1)`);
      });
      Promise.reject({ status: 422, typed });
    }, secrets.join(' '));
    await expect.poll(() => site.reports.length).toBe(3);

    const sent = JSON.stringify(site.reports);
    for (const secret of [...secrets, user.displayName, user.email, user.id])
      expect(sent).not.toContain(secret);
    expect(sent).toContain('RangeError');
    const event = JSON.parse(site.reports[0].body.split('\n')[2]);
    const [{ type, stacktrace }] = event.exception.values;
    expect(type).toBe('TypeError');
    expect(stacktrace.frames.at(-1).filename).toMatch(/index-\w+\.js$/);
  },
);
