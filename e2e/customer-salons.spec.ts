import {
  book,
  grantMembership,
  joinAsClient,
  openSalon,
  signUp,
} from '../server/test/fixtures';
import { TUESDAY_AT_TEN, act, member } from './support/customer';
import { button, openTab, radio, sheet, shown } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

const title = (page, name) => page.getByRole('heading', { name, level: 1 });

test('finds a salon by a city typed without accents, and joins it', async ({
  api,
  page,
  openAs,
}) => {
  const name = `Brzytwa ${crypto.randomUUID().slice(0, 8)}`;
  await openSalon(api, { name, city: 'Łódź' });
  await openAs(await signUp(api, 'client'));
  await expect(title(page, 'Find salon')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search by name or city').fill('nowhere at all');
  await expect(shown(page, 'No salon found')).toBeVisible();
  await page.getByLabel('Search by name or city').fill('lodz');
  await expect(button(page, `Join ${name}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Join ${name}`).click();
  await expect(title(page, name)).toBeVisible();
  await expect(shown(page, 'Nothing booked')).toBeVisible();
  await expectAccessible(page);
});

test('says what is wrong with an invite code, and takes one in lower case with spaces', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  await openAs(await signUp(api, 'client'));
  const code = page.getByLabel('invite code');
  for (const [typed, message] of [
    ['abc', 'An invite code has 6 letters and digits'],
    ['000000', 'No salon has this invite code'],
  ]) {
    await code.fill(typed);
    await code.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await code.fill([...shop.salon.inviteCode.toLowerCase()].join(' '));
  await code.press('Enter');
  await expect(title(page, 'Sharp Corner')).toBeVisible();
});

test('gives a client with no salon every tab', async ({
  api,
  page,
  openAs,
}) => {
  await openAs(await signUp(api, 'client'), '/book');
  await openTab(page, 'Appointments');
  await expect(shown(page, 'No upcoming appointments')).toBeVisible();
  await openTab(page, 'Memberships');
  await expect(shown(page, 'No memberships yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(button(page, /^Delete account/)).toBeVisible();
});

test('joins a second salon, and keeps each on its own clock', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const { client } = await member(api, shop);
  await book(client, shop, TUESDAY_AT_TEN);
  const london = await openSalon(api, {
    name: 'Soho Shave',
    timeZone: 'Europe/London',
  });
  await openAs(client);
  await button(page, 'Switch salon').click();
  await expectAccessible(page);
  await button(page, 'Join another salon').click();
  await page.getByLabel('invite code').fill(london.salon.inviteCode);
  await button(page, 'Join').click();
  await expect(title(page, 'Soho Shave')).toBeVisible();
  await expect(shown(page, 'No memberships')).toBeVisible();
  await expect(shown(page, 'Nothing booked')).toBeVisible();

  await book(client, london, '2027-02-10T09:00:00.000Z');
  await openTab(page, 'Appointments');
  await expect(button(page, /^Cut/)).toHaveText([
    /10:00–10:30.*Sharp Corner/,
    /09:00–09:30.*Soho Shave/,
  ]);
  await openTab(page, 'Home');
  await button(page, 'Switch salon').click();
  await radio(page, /^Sharp Corner/).click();
  await expect(shown(page, '5/5 visits left')).toBeVisible();
});

test('shows a change that sent no push when a tab is opened again', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const client = await joinAsClient(api, shop.salon);
  await openAs(client);
  await expect(shown(page, 'No memberships')).toBeVisible();
  await openTab(page, 'Settings');
  await grantMembership(shop, client.clientProfile.id);
  await openTab(page, 'Home');
  await expect(shown(page, '5/5 visits left')).toBeVisible();
});

test('keeps memberships and appointments readable after a start with no connection', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const { client, membershipId } = await member(api, shop);
  await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  const dropped = await book(client, shop, '2027-02-10T09:00:00.000Z');
  await act(client, dropped, 'cancel');
  await openAs(client);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(
      new RegExp(
        `^(?=.*${dropped.id})(?=.*planSnapshot)(?=.*${TUESDAY_AT_TEN})`,
      ),
    );

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(shown(page, '4/5 visits left')).toBeVisible();
  await openTab(page, 'Appointments');
  await button(page, /^Cut/).click();
  await expect(sheet(page)).toContainText('10:00–10:30');
  await expect(button(page, 'Cancel appointment')).toBeDisabled();
  await button(page, 'Close').click();
  await openTab(page, 'Past');
  await expect(button(page, /^Cut/)).toContainText('Cancelled');
  await openTab(page, 'Memberships');
  await expect(shown(page, 'Ends 3 Mar')).toBeVisible();
});
