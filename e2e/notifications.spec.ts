import { book, joinAsClient } from '../server/test/fixtures';
import { TUESDAY_AT_TEN, act, openListening } from './support/customer';
import { button, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

/** Stands in for the system's tray, which a test can neither read nor click. */
const fakeTray = (page, permission) =>
  page.addInitScript((permission) => {
    window.tray = [];
    window.Notification = class {
      static permission = permission;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        window.tray.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);

const trayTitles = (page) => page.evaluate('tray.map(({ title }) => title)');

let client;

test.beforeEach(async ({ api, shop }) => {
  client = await joinAsClient(api, shop.salon);
});

test('lists notifications as they come, and opens the booking of one', async ({
  shop,
  page,
  openAs,
}) => {
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await openListening(page, () => openAs(client));
  await button(page, 'Notifications').click();
  await expect(shown(page, 'No notifications yet')).toBeVisible();
  await act(shop.owner, booking, 'confirm');
  const entry = button(page, /^Appointment confirmed/);
  await expect(entry).toContainText('10:00');
  await expectAccessible(page);
  await entry.click();
  await expect(sheet(page)).toContainText(/Confirmed.*Tue 9 Feb, 10:00–10:30/);
  await button(page, 'Close').click();
  await expect(shown(page, 'My appointments')).toBeVisible();
});

test('uses a system notification where allowed, whose tap opens the booking', async ({
  shop,
  page,
  openAs,
}) => {
  await fakeTray(page, 'granted');
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await openListening(page, () => openAs(client));
  await button(page, 'Switch salon').click();
  await act(shop.owner, booking, 'confirm');
  await expect.poll(() => trayTitles(page)).toEqual(['Appointment confirmed']);
  await expect(page.getByRole('status')).toHaveCount(0);
  await page.evaluate('tray[0].onclick()');
  await expect(sheet(page)).toHaveText([/Confirmed/]);
  await expect(page.getByText('My salons')).toHaveCount(0);
});

test('tells staff of a request by system notification', async ({
  shop,
  page,
  openAs,
}) => {
  await fakeTray(page, 'granted');
  await openListening(page, () => openAs(shop.a.account, '/clients'));
  await book(client, shop, TUESDAY_AT_TEN);
  await expect.poll(() => trayTitles(page)).toEqual(['New booking request']);
  await page.evaluate('tray[0].onclick()');
  await expect(sheet(page, 'Celina Client')).toBeVisible();
});

test('shows staff no toast, and opens a request from their list', async ({
  shop,
  page,
  openAs,
}) => {
  await fakeTray(page, 'denied');
  await openListening(page, () => openAs(shop.owner, '/notifications'));
  await book(client, shop, TUESDAY_AT_TEN);
  const entry = button(page, /^New booking request/);
  await expect(entry).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await entry.click();
  await expect(sheet(page, 'Celina Client')).toBeVisible();
});

test('shows a banner in Settings when permission is denied', async ({
  page,
  openAs,
}) => {
  await fakeTray(page, 'denied');
  await openAs(client, '/settings');
  await expect(page.getByRole('alert')).toContainText(
    'Notifications are blocked',
  );
  await expectAccessible(page);
});

test('asks a browser for permission only on a click', async ({
  page,
  openAs,
}) => {
  await fakeTray(page, 'default');
  await openAs(client, '/settings');
  await button(page, 'Turn on notifications').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await page.evaluate('Notification.permission')).toBe('granted');
});
