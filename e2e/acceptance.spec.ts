/** The product's twelve acceptance checks, each through the real screens. */
import { book, joinAsClient, signUp } from '../server/test/fixtures';
import { setUpSalon, signUpInApp } from './support/accounts';
import { PHONE } from './support/browser';
import {
  DECLINED_CARD,
  GOOD_CARD,
  TUESDAY_AT_TEN,
  act,
  appointmentsOf,
  askToCancel,
  goToReview,
  goToTimes,
  member,
  membershipsOf,
  openListening,
  openPaymentSheet,
  pay,
  readyToBuy,
  requestBooking,
} from './support/customer';
import {
  agree,
  button,
  openTab,
  radio,
  sheet,
  shown,
} from './support/locators';
import { expect, test } from './support/test';

const TUESDAY = '/calendar?date=2027-02-09';

async function openBooking(staffPage) {
  await button(staffPage, /^Celina/).click();
  return sheet(staffPage);
}

test('1. New owner setup', async ({ api, page, openElsewhere }) => {
  await signUpInApp(page, api, 'owner');
  await setUpSalon(page);
  await openTab(page, 'Salon');
  await button(page, /^Services/).click();
  await expect(shown(page, /30 min/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Membership plans/).click();
  await button(page, 'Add plan').click();
  await page.getByLabel('Name').fill('Five visits');
  await page.getByLabel('Visits').fill('5');
  await page.getByLabel('Valid for (days)').fill('30');
  await page.getByLabel('Price').fill('250');
  await button(page, 'Save').click();
  const plan = button(page, /^Five visits/);
  await expect(plan).toContainText('5 visits · 30 days');
  await expect(plan).toContainText('0 sold');

  const { token } = JSON.parse(await page.evaluate('localStorage.session'));
  const [salon] = (await api.as(token).get('/salons')).body.items;
  const phone = await openElsewhere(await joinAsClient(api, salon), '/', PHONE);
  await expect(button(phone, 'Buy membership')).toBeDisabled();
  await expect(shown(phone, /does not take card payments yet/)).toBeVisible();

  await button(page, /^Clients cannot buy/).click();
  await button(page, 'Connect payouts').click();
  await button(page.frameLocator('iframe'), 'Finish onboarding').click();
  await expect(
    shown(page, 'Clients can buy memberships by card.'),
  ).toBeVisible();
  await openTab(phone, 'Memberships');
  await openTab(phone, 'Home');
  await expect(button(phone, 'Buy membership')).toBeEnabled();
});

test('2. Joining a salon', async ({ api, shop, page, openAs }) => {
  await openAs(await signUp(api, 'client'));
  await page.getByLabel('invite code').fill(shop.salon.inviteCode);
  await button(page, 'Join').click();
  await expect(
    page.getByRole('heading', { name: 'Sharp Corner' }),
  ).toBeVisible();
  await expect(shown(page, 'No memberships')).toBeVisible();
});

test('3. Buying a membership', async ({ api, shop, page, openAs }) => {
  const { client } = await readyToBuy(api, shop);
  await openAs(client);
  await openPaymentSheet(page);
  // The processor's event comes so soon that "Processing" could be missed.
  let answer;
  const seen = new Promise((resolve) => (answer = resolve));
  await page.route('**/api/memberships/*', (route) =>
    seen.then(() => route.continue()),
  );
  await pay(page, GOOD_CARD);
  await expect(shown(page, 'Processing')).toBeVisible();
  answer();

  await expect(shown(page, 'Your membership is active')).toBeVisible();
  await button(page, 'Done').click();
  const card = button(page, /^Five visits/);
  await expect(card).toContainText('Active');
  await expect(card).toContainText('5/5 visits');
  await expect(card).toContainText('Ends 3 Mar');
});

test('4. Declined card', async ({ api, shop, page, openAs }) => {
  const { client } = await readyToBuy(api, shop);
  await openAs(client);
  await openPaymentSheet(page);
  await pay(page, DECLINED_CARD);
  await expect(page.getByRole('alert')).toContainText('The card was declined');
  await expect
    .poll(() => membershipsOf(client))
    .toMatchObject([
      { status: 'pending_payment', payment: { status: 'failed' } },
    ]);
  await page.goto('/');
  await expect(shown(page, 'No memberships')).toBeVisible();
});

test('5. Booking within a membership', async ({
  api,
  shop,
  page,
  openAs,
  openElsewhere,
}) => {
  const { client } = await member(api, shop);
  await openAs(client);
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await goToReview(page);
  await expect(radio(page, /^Five visits/)).toBeChecked();
  await requestBooking(page);
  await expect(button(page, /^Cut/)).toContainText('Pending');
  await expect(shown(page, '4/5 visits left')).toBeVisible();

  const other = await openElsewhere(
    await joinAsClient(api, shop.salon),
    '/',
    PHONE,
  );
  await goToTimes(other);
  await expect(other.getByText('Free times · Tue 9 Feb')).toBeVisible();
  await expect(radio(other, '10:30')).toBeVisible();
  await expect(radio(other, '10:00')).toHaveCount(0);
});

test('6. Slot conflict', async ({ api, shop, page, openAs, openElsewhere }) => {
  const { client: second } = await member(api, shop);
  const first = await openElsewhere(
    await joinAsClient(api, shop.salon),
    '/',
    PHONE,
  );
  await openAs(second);
  await goToReview(first);
  await goToReview(page);
  await requestBooking(first);
  await button(page, 'Request booking').click();

  await expect(page.getByRole('alert')).toContainText(
    'That time was just taken',
  );
  await expect(radio(page, 'Tuesday 9 February 2027')).toBeChecked();
  await expect(radio(page, '10:30')).toBeVisible();
  await expect(radio(page, '10:00')).toHaveCount(0);
  expect(await appointmentsOf(second)).toEqual([]);
});

test('7. Confirmation', async ({ api, shop, page, openAs, openElsewhere }) => {
  const client = await joinAsClient(api, shop.salon);
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await openListening(page, () => openAs(client));
  const card = button(page, /^Cut/);
  await expect(card).toContainText('Pending');

  const detail = await openBooking(
    await openElsewhere(shop.a.account, TUESDAY),
  );
  await button(detail, 'Confirm').click();
  await expect(page.getByRole('status')).toContainText('Appointment confirmed');
  await expect(card).toContainText('Confirmed');
  expect(await api.pushes(client.user.id)).toMatchObject([
    { kind: 'booking_update', refId: booking.id },
  ]);
});

test('8. Salon cancellation', async ({
  api,
  shop,
  page,
  openAs,
  openElsewhere,
}) => {
  const { client, membershipId } = await member(api, shop);
  const booking = await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  await act(shop.owner, booking, 'confirm');
  await openListening(page, () => openAs(client));
  await expect(shown(page, '4/5 visits left')).toBeVisible();

  const detail = await openBooking(await openElsewhere(shop.owner, TUESDAY));
  await button(detail, 'Cancel').click();
  await detail.getByRole('radio', { name: 'The salon' }).click();
  await detail.getByText('Barber is ill').click();
  await button(detail, 'Cancel booking').click();
  await expect(shown(page, '5/5 visits left')).toBeVisible();

  await openTab(page, 'Appointments');
  await openTab(page, 'Past');
  await button(page, /^Cut/).click();
  await expect(sheet(page)).toContainText('Reason: Barber is ill');
});

test('9. Late client cancellation', async ({ api, shop, page, openAs }) => {
  const { client, membershipId } = await member(api, shop);
  await book(client, shop, '2027-02-01T15:00:00.000Z', { membershipId });
  await openAs(client, '/appointments');
  await askToCancel(page);
  await expect(page.getByRole('alert')).toContainText(
    'This visit will count as used',
  );
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'No upcoming appointments')).toBeVisible();

  await openTab(page, 'Past');
  await button(page, /^Cut/).click();
  await expect(sheet(page)).toContainText('Cancelled');
  await expect(sheet(page)).toContainText('A membership visit was used');
  await expect(sheet(page)).toContainText('4/5 visits left');
  expect(await membershipsOf(client)).toMatchObject([
    { visitsUsed: 1, visitsReserved: 0 },
  ]);
});

test('10. Expiry reminder', async ({ api, shop, page, openAs }) => {
  const { client, membershipId } = await member(api, shop);
  await api.setClock('2027-02-24T09:00:00.000Z');
  await openListening(page, () => openAs(client));
  await api.runJobs();
  await expect(page.getByRole('status')).toContainText(
    'Your membership ends soon',
  );
  expect(await api.pushes(client.user.id)).toMatchObject([
    { kind: 'membership_expiring', refId: membershipId },
  ]);
  await button(page, 'View').click();
  await expect(sheet(page)).toContainText('Ends 3 Mar');
});

test('11. Offline', async ({ api, shop, page, context, openAs }) => {
  const { client } = await member(api, shop);
  await openAs(client);
  await expect(shown(page, '5/5 visits left')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Book').click();
  await expect(shown(page, 'Choose a service')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(button(page, 'Continue')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Back').click();
  await goToReview(page);
  await expect(button(page, 'Request booking')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(button(page, 'Request booking')).toBeDisabled();
});

test('12. Account deletion', async ({
  api,
  shop,
  page,
  openAs,
  openElsewhere,
}) => {
  const client = await joinAsClient(api, shop.salon);
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await openAs(client, '/settings');
  await button(page, /^Delete account/).click();
  await agree(page);
  await button(page, 'Delete my account').click();
  await expect(button(page, /I'm a client/)).toBeVisible();
  expect((await client.api.get('/me')).status).toBe(401);

  const desk = await openElsewhere(
    shop.owner,
    `${TUESDAY}&booking=${booking.id}`,
  );
  const detail = sheet(desk, 'Deleted client');
  await expect(detail).toContainText('Cancelled');
  await expect(desk.getByText('Celina')).toHaveCount(0);
});
