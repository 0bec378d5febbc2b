import { readFile } from 'node:fs/promises';
import {
  addClient,
  grantMembership,
  joinAsClient,
} from '../server/test/fixtures';
import { agree, button, input } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

const statusOf = async (account) => (await account.api.get('/me')).status;

test('a client changes their profile, a toggle and the language', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await openAs(client, '/settings');
  await button(page, /^Celina Client/).waitFor();
  await expectAccessible(page);
  await button(page, /^Celina Client/).click();
  await input(page, 'Your name').fill('Celina Nowak');
  await input(page, 'Phone (optional)').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter a phone number/)).toBeVisible();
  await input(page, 'Phone (optional)').fill('500 000 001');
  await button(page, 'Save').click();
  await expect(button(page, /^Celina Nowak.*\+48 500 000 001/)).toBeVisible();

  await page.getByRole('switch', { name: 'Reminders' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  await expect
    .poll(async () => (await client.api.get('/me')).body)
    .toMatchObject({
      locale: 'pl',
      notifications: { reminders: false, bookingUpdates: true },
    });
});

test('a toggle that the server refuses goes back, and says why', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/settings');
  const toggle = page.getByRole('switch', { name: 'Booking updates' });
  await expect(toggle).toBeChecked();
  await page.route('**/api/me', (route) =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal', message: 'It broke' } },
    }),
  );
  await toggle.click();
  await expect(page.getByText('It broke')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('the data export downloads as JSON', async ({ page, shop, openAs }) => {
  await openAs(shop.a.account, '/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export my data').click(),
  ]);
  expect(download.suggestedFilename()).toBe('my-data.json');
  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')).user.email,
  ).toBe(shop.a.email);
});

test('signing out does not wait for the server, which still ends the token', async ({
  page,
  shop,
  openAs,
}) => {
  let held;
  await page.route('**/api/auth/logout', (route) => (held = route));
  await openAs(shop.owner, '/settings');
  await button(page, 'Sign out').click();
  await expect(button(page, /I run a salon/)).toBeVisible();
  await expect.poll(() => held).toBeDefined();
  await held.continue();
  await expect.poll(() => statusOf(shop.owner)).toBe(401);
});

test('signing out works offline, and ends the token once the server is back', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/settings');
  await expect(button(page, 'Export my data')).toBeEnabled();
  await api.fault('unreachable');
  const lost = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/logout'),
  );
  await button(page, 'Sign out').click();
  await lost;
  await expect(button(page, /I run a salon/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('session')))
    .toBeNull();
  await api.fault('off');
  await expect.poll(() => statusOf(shop.owner)).toBe(401);
});

test('a barber deletes their account', async ({ page, shop, openAs }) => {
  await openAs(shop.a.account, '/settings');
  await button(page, 'Delete account').click();
  await expect(page.getByText(/kept under “Former barber”/)).toBeVisible();
  await expectAccessible(page);
  await agree(page);
  await button(page, 'Delete my account').click();
  await expect(button(page, /I run a salon/)).toBeVisible();
  expect(await statusOf(shop.a.account)).toBe(401);
});

test('an owner closes the salon, lets a membership run out, and then deletes', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await grantMembership(shop, (await addClient(shop)).id);
  await openAs(shop.owner, '/settings');
  await button(page, 'Delete account').click();
  await agree(page);
  await button(page, 'Close the salon').click();
  await expect(page.getByText('Walter Walkin')).toBeVisible();
  await expect(button(page, 'Delete my account')).toHaveCount(0);
  await button(page, 'Not now').click();

  await api.setClock('2027-03-10T09:00:00Z');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await agree(page);
  await button(page, 'Delete my account').click();
  await expect(button(page, /I run a salon/)).toBeVisible();
  expect(await statusOf(shop.owner)).toBe(401);
});
