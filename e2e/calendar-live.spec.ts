import { REQUESTS_PER_MINUTE } from '../server/http/guards';
import { everyDay, joinAsClient, succeeds } from '../server/test/fixtures';
import {
  at,
  card,
  column,
  gridScroller,
  request,
  stored,
  walkIn,
} from './support/calendar';
import { button, sheet } from './support/locators';
import { expect, test } from './support/test';

const offlineNotice = (page) =>
  page.getByRole('alert').filter({ hasText: "You're offline" }).first();
const deviceStorage = (page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('a change on one device shows on another, which keeps its place and its sheet', async ({
  page,
  api,
  shop,
  openAs,
  openElsewhere,
}) => {
  await request(shop, await joinAsClient(api, shop.salon), at('14:00'));
  await walkIn(shop, 'Being Read', at('15:00'));
  await openAs(shop.a.account);
  await expect(card(page, 'Being Read')).toBeVisible();
  await gridScroller(page).evaluate((grid) => (grid.scrollTop = 100));
  await card(page, 'Being Read').click();

  const desk = await openElsewhere(shop.owner);
  await card(desk, 'Celina Client').click();
  await button(desk, 'Confirm').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
  await expect(sheet(page, 'Being Read')).toBeVisible();
  expect(await gridScroller(page).evaluate((grid) => grid.scrollTop)).toBe(100);
});

test('twenty devices can follow sixty changes a minute within the rate limit', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner);
  await expect(page.getByTestId('grid')).toBeVisible();
  let requests = 0;
  page.on(
    'request',
    (sent) => (requests += Number(sent.url().includes('/api/'))),
  );
  for (let change = 0; change < 20; change++) {
    const clock = `${13 + Math.floor(change / 4)}:${change % 4 < 2 ? '00' : '30'}`;
    const staffId = change % 2 ? shop.a.id : shop.b.id;
    await walkIn(shop, `Client ${change}`, at(clock), { staffId });
    await expect(card(page, `Client ${change}`)).toBeAttached();
  }
  expect(20 * 3 * requests).toBeLessThan(REQUESTS_PER_MINUTE);
});

test('earlier opening hours leave the time in view where it was', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Landmark', at('12:00'));
  await openAs(shop.owner);
  const before = await card(page, 'Landmark').boundingBox();
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}`, {
      openingHours: everyDay('07:00', '18:00'),
    }),
  );
  await expect(page.getByText('7:00', { exact: true })).toBeAttached();
  expect(await card(page, 'Landmark').boundingBox()).toEqual(before);
});

test('an action on a booking that someone has just changed is refused, and shows the change', async ({
  page,
  shop,
  openAs,
  openElsewhere,
}) => {
  const booking = await walkIn(shop, 'Contested', at('12:00'));
  await openAs(shop.a.account);
  await card(page, 'Contested').click();
  await button(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'The salon' }).click();
  await page.getByLabel('Reason', { exact: true }).fill('Typed with care');

  const desk = await openElsewhere(shop.owner);
  await card(desk, 'Contested').click();
  await button(desk, 'Reschedule').click();
  await desk.getByRole('radio', { name: '16:00' }).click();
  await button(desk, 'Move to Today 16:00 with A').click();
  await expect(card(desk, 'Contested')).toHaveAccessibleName(/16:00/);

  await button(page, 'Cancel booking').click();
  await expect(sheet(page)).toContainText('Nothing was done');
  await expect(sheet(page)).toContainText(
    'moved from Today 12:00 with A · Olga Owner',
  );
  await expect(page.getByLabel('Reason', { exact: true })).toHaveValue(
    'Typed with care',
  );
  expect((await stored(shop, booking)).status).toBe('confirmed');

  await button(page, 'Cancel booking').click();
  await expect(card(desk, 'Contested')).toHaveCount(0);
});

test('it catches up after a lost connection, and its actions come back by themselves', async ({
  page,
  context,
  api,
  shop,
  openAs,
}) => {
  await request(shop, await joinAsClient(api, shop.salon), at('12:00'));
  await openAs(shop.owner);
  await card(page, 'Celina Client').click();
  await context.setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await walkIn(shop, 'Meanwhile', at('11:00'));

  await context.setOffline(false);
  await expect(button(page, 'Confirm')).toBeEnabled();
  await expect(card(page, 'Meanwhile')).toBeAttached();
});

test('it catches up on its return from the background', async ({
  page,
  shop,
  openAs,
}) => {
  const setHidden = (hidden) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      Object.defineProperty(document, 'visibilityState', {
        value: value ? 'hidden' : 'visible',
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, hidden);
  const waiting = page.waitForRequest(/changes\?since=\d/);
  await openAs(shop.owner);
  await waiting;
  const hungUp = page.waitForEvent('requestfailed', (failed) =>
    failed.url().includes('/changes'),
  );
  await setHidden(true);
  await hungUp;
  await walkIn(shop, 'Meanwhile', at('11:00'));
  await setHidden(false);
  await expect(card(page, 'Meanwhile')).toBeVisible();
});

test("it rolls over at the salon's midnight", async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await api.setClock('2027-02-01T22:59:00Z');
  await page.clock.install();
  await openAs(shop.owner);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Mon 1 Feb');
  await api.setClock('2027-02-01T23:00:30Z');
  await page.clock.fastForward(90_000);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Tue 2 Feb');
});

test('this week and next are readable after a cold start with the server unreachable', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  // The device's clock is wrong, and the app remembers by how much.
  await page.clock.install({ time: at('15:00', '2026-11-20') });
  await walkIn(shop, 'This Week', at('11:00'));
  await walkIn(shop, 'Next Week', at('11:00', '2027-02-08'));
  await openAs(shop.owner);
  await expect
    .poll(() => deviceStorage(page))
    .toMatch(/^(?=.*This Week)(?=.*Next Week)(?=.*listStaff)/);

  await api.fault('unreachable');
  await page.reload();
  await expect(offlineNotice(page)).toContainText('Last updated 10:00');
  await expect(button(page, 'New booking')).toBeDisabled();
  await card(page, 'This Week').click();
  await expect(sheet(page)).toContainText(/11:00–11:30\s*with A/);
  await expect(button(page, 'Reschedule')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Next week').click();
  await expect(card(page, 'Next Week')).toBeVisible();
  await button(page, 'Next week').click();
  await expect(page.getByText('Not loaded yet')).toBeVisible();

  await api.fault('off');
  await expect(page.getByText('Not loaded yet')).toHaveCount(0);
  await expect(button(page, 'New booking')).toBeEnabled();
});

test('signing out wipes what the device kept', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Private Person', at('11:00'));
  await openAs(shop.owner);
  await expect.poll(() => deviceStorage(page)).toContain('Private Person');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect.poll(() => deviceStorage(page)).toBe('{"seeded":"yes"}');
});

test('a slow server disables the button until the action has happened, once', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await request(shop, client, at('12:00'));
  await openAs(shop.owner);
  await card(page, 'Celina Client').click();
  await expect(sheet(page)).toContainText('First visit');
  await api.fault('slow');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await api.fault('off');
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
  await api.runJobs();
  expect(await api.pushes(client.user.id)).toHaveLength(1);
});

test('a refusing server gives an error and keeps the calendar', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await request(shop, await joinAsClient(api, shop.salon), at('12:00'));
  await openAs(shop.owner);
  await card(page, 'Celina Client').click();
  await expect(sheet(page)).toContainText('First visit');
  await api.fault('refusing');
  await button(page, 'Confirm').click();
  await expect(sheet(page)).toContainText('The service is unavailable');
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Pending/);

  await api.fault('off');
  await button(page, 'Confirm').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
});

test('a refused reload is said, and tried again until it works', async ({
  page,
  shop,
  openAs,
}) => {
  await walkIn(shop, 'Known', at('11:00'));
  await openAs(shop.owner);
  await expect(card(page, 'Known')).toBeVisible();
  await page.route('**/calendar?*', (route) =>
    route.fulfill({
      status: 503,
      json: { error: { code: 'unavailable', message: 'Down' } },
    }),
  );
  // A new name is among the few changes that make a calendar load again.
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
      name: 'Missed',
    }),
  );
  await expect(page.getByText('This may be out of date')).toBeVisible();
  await expect(card(page, 'Known')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(column(page, 'Missed')).toBeVisible();
  await expect(page.getByText('This may be out of date')).toHaveCount(0);
});
