import {
  addClient,
  book,
  hireBarber,
  newEmail,
  openSalon,
  signUp,
} from '../server/test/fixtures';
import { chooseTimeZone, setUpSalon, signUpInApp } from './support/accounts';
import { pickSoonest } from './support/booking';
import { button, input, openTab, radio, sheet } from './support/locators';
import { expect, expectAccessible, test } from './support/test';

const listOf = async ({ owner, salon }, name) =>
  (await owner.api.get(`/salons/${salon.id}/${name}`)).body.items;

test('a new owner goes from the welcome screen to a first walk-in', async ({
  page,
  api,
}) => {
  await signUpInApp(page, api, 'owner');
  await setUpSalon(page);
  await button(page, 'New booking').click();
  await pickSoonest(page);
  await input(sheet(page), 'Client').fill('Marek Walk');
  await button(page, 'Add “Marek Walk”').click();
  await button(page, /^Book 10:00–10:30/).click();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, /Marek Walk/)).toBeVisible();
});

test('set-up checks each step, keeps it on going back, and saves split shifts', async ({
  page,
  api,
  openAs,
}) => {
  const owner = await signUp(api, 'owner');
  await openAs(owner);
  await expect(page.getByText('Pacific/Honolulu')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Enter 1 to 80 characters')).toHaveCount(2);
  await expectAccessible(page);
  await input(page, 'Salon name').fill('Brzytwa');
  await input(page, 'City').fill('Leeds');
  await chooseTimeZone(page, 'London');
  await button(page, 'Continue').click();

  await input(page, 'Monday until').selectOption('08:00');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Closing must come after/,
    /need correcting/,
  ]);
  await expectAccessible(page);
  await input(page, 'Monday until').selectOption('13:00');
  await button(page, 'Add a shift on Monday').click();
  await input(page, 'Monday, shift 2 until').selectOption('24:00');
  await button(page, 'Copy to all open days').click();
  await button(page, 'Back').click();
  await expect(input(page, 'Salon name')).toHaveValue('Brzytwa');
  await button(page, 'Continue').click();
  await expect(input(page, 'Saturday, shift 2 from')).toHaveValue('14:00');
  await button(page, 'Continue').click();

  await input(page, 'Currency').fill('gbp');
  await input(page, 'Country').fill('XX');
  await button(page, 'Create salon').click();
  await expect(page.getByText(/2-letter country code/)).toBeVisible();
  await input(page, 'Country').fill('GB');
  await button(page, 'Create salon').click();
  await expect(
    page.getByRole('heading', { name: 'Connect payouts' }),
  ).toBeVisible();

  const [salon, ...others] = (await owner.api.get('/salons')).body.items;
  expect(others).toEqual([]);
  expect(salon).toMatchObject({
    timeZone: 'Europe/London',
    currency: 'GBP',
    country: 'GB',
  });
  expect(salon.openingHours).toEqual(
    [1, 2, 3, 4, 5, 6].flatMap((weekday) => [
      { weekday, open: '09:00', close: '13:00' },
      { weekday, open: '14:00', close: '24:00' },
    ]),
  );
});

test('an invited barber signs up and lands in their own column', async ({
  page,
  api,
  shop,
  openElsewhere,
}) => {
  const email = newEmail('staff');
  const desk = await openElsewhere(shop.owner, '/salon/team');
  await button(desk, 'Add barber').click();
  await input(desk, 'Name').fill('Darek');
  await input(desk, 'E-mail (optional)').fill(shop.a.email);
  await button(desk, 'Save').click();
  await expect(
    desk.getByText('This address is on the team already'),
  ).toBeVisible();
  await expectAccessible(desk);
  await input(desk, 'E-mail (optional)').fill(email);
  await button(desk, 'Save').click();
  await expect(button(desk, /Darek.*Invited/)).toBeVisible();

  const darek = (await listOf(shop, 'staff')).at(-1);
  for (const [name, staffId] of [
    ['Mine', darek.id],
    ['Theirs', shop.a.id],
  ]) {
    const { id } = await addClient(shop, { name });
    await book(shop.owner, shop, '2027-02-01T10:00:00Z', {
      clientProfileId: id,
      staffId,
    });
  }
  await signUpInApp(page, api, 'staff', { email });
  await expect(button(page, /Mine/)).toBeVisible();
  await expect(button(page, /Theirs/)).toHaveCount(0);

  await openTab(page, 'Salon');
  await expect(page.getByText(shop.salon.inviteCode)).toBeVisible();
  await expect(button(page, /Opening hours|Payouts/)).toHaveCount(0);
  await button(page, /^Services/).click();
  await expect(page.getByText('Combo')).toBeVisible();
  await expect(button(page, /Combo|Add service/)).toHaveCount(0);
});

test('deactivating a barber shuts them out and points to their bookings', async ({
  page,
  shop,
  openAs,
  openElsewhere,
}) => {
  const { id } = await addClient(shop);
  await book(shop.owner, shop, '2027-02-02T10:00:00Z', { clientProfileId: id });
  const barber = await openElsewhere(shop.a.account);
  await expect(button(barber, 'New booking')).toBeVisible();

  await openAs(shop.owner, '/salon/team');
  await button(page, /^A 2 services/).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^A Deactivated/)).toBeVisible();
  await button(page, 'Review in the calendar').click();
  await expect(button(page, /to move/)).toBeVisible();

  await expect(barber.getByText('You are not on a team')).toBeVisible();
  await button(barber, 'Settings').click();
  await expect(button(barber, 'Delete account')).toBeVisible();
});

test('an owner takes up a column and drops it again', async ({
  page,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/salon/team');
  for (const [before, after] of [
    ['Takes no clients', '2 services'],
    ['2 services', 'Takes no clients'],
  ]) {
    await button(page, new RegExp(`^Olga Owner ${before}`)).click();
    await page.getByRole('switch', { name: 'I take clients' }).click();
    await button(page, 'Save').click();
    await expect(
      button(page, new RegExp(`^Olga Owner ${after}`)),
    ).toBeVisible();
  }
  expect((await listOf(shop, 'staff'))[0].serviceIds).toEqual([]);
});

test('a service is checked, kept through a lost connection, and saved', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  await openAs(shop.owner, '/salon/services');
  await button(page, 'Add service').click();
  await input(page, 'Service name').fill('Beard');
  await input(page, 'Duration').fill('17');
  await input(page, 'Price').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /steps of 5/,
    /greater than 0/,
  ]);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await input(page, 'Duration').fill('15');
  await input(page, 'Price').fill('45,50');
  await page.getByRole('checkbox', { name: 'B', exact: true }).click();
  // Once the save has left: an app that knows it is offline sends nothing.
  await page.route(
    '**/services',
    async (route) => {
      await api.fault('unreachable');
      await route.continue();
    },
    { times: 1 },
  );
  await input(page, 'Price').press('Enter');
  await expect(sheet(page).getByText("You're offline").first()).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await api.fault('off');
  await expect(button(page, /^Beard 15 min · A PLN\s45.50/)).toBeVisible();
});

test('the owner copies the invitation and edits the rules', async ({
  page,
  context,
  shop,
  openAs,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(shop.owner, '/salon');
  await button(page, /^Booking rules/).waitFor();
  await expectAccessible(page);
  await button(page, /^Booking rules/).click();
  await input(page, 'Cancellation cutoff').fill('6');
  await button(page, 'Save').click();
  await expect(button(page, /cancel up to 6 h before/)).toBeVisible();
  await button(page, 'Copy invitation').click();
  await expect(page.getByText('Invitation copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    shop.salon.inviteCode,
  );
});

test('a barber at two salons switches between them', async ({
  page,
  api,
  shop,
  openAs,
}) => {
  const other = await openSalon(api, { name: 'Zenith' });
  const barber = await hireBarber(shop);
  await other.owner.api.post(`/salons/${other.salon.id}/staff`, {
    name: barber.name,
    email: barber.email,
    serviceIds: [],
    workingHours: [],
  });
  await openAs(barber.account, '/salon');
  await button(page, 'Switch salon').click();
  await radio(page, /Zenith/).click();
  await expect(page.getByText(other.salon.inviteCode)).toBeVisible();
});

test('set-up leaves payouts out on a server without card payments', async ({
  page,
  api,
  openAs,
}) => {
  await page.route('**/api/features', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), cardPayments: false },
    });
  });
  await openAs(await signUp(api, 'owner'));
  await input(page, 'Salon name').fill('Brzytwa');
  await input(page, 'City').fill('Łódź');
  await button(page, 'Continue').click();
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Create salon').click();
  await button(page, 'Add services later').click();
  await expect(button(page, 'Add a service')).toBeVisible();
});
