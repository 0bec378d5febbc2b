import {
  book,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import {
  TUESDAY_AT_TEN,
  act,
  appointmentsOf,
  askToCancel,
  goToReview,
  next,
  requestBooking,
} from './support/customer';
import { button, radio, sheet, shown } from './support/locators';
import { loseAnswer, stayBehind } from './support/mishaps';
import { expect, expectAccessible, test } from './support/test';

let client;
let grant;

test.beforeEach(async ({ api, shop }) => {
  client = await joinAsClient(api, shop.salon);
  grant = (plan) => grantMembership(shop, client.clientProfile.id, plan);
});

test('books with any barber, opening on the first day that has a free time', async ({
  shop,
  page,
  openAs,
}) => {
  await succeeds(
    shop.owner.api.post(`/salons/${shop.salon.id}/blocks`, {
      staffId: null,
      startAt: '2027-02-01T00:00:00.000Z',
      endAt: '2027-02-03T00:00:00.000Z',
    }),
  );
  await openAs(client, '/book');
  await expect(button(page, 'Continue')).toBeDisabled();
  await radio(page, /^Combo/).click();
  await expectAccessible(page);
  await next(page);
  await expect(radio(page, /^Any barber/)).toBeChecked();
  await expectAccessible(page);
  await next(page);
  await expect(radio(page, 'Wednesday 3 February 2027')).toBeChecked();
  await expect(radio(page, 'Tuesday 2 February 2027')).toBeDisabled();
  await radio(page, '17:00').click();
  await expectAccessible(page);
  await next(page);
  await expect(radio(page, /^Pay in salon/)).toBeChecked();
  await expect(shown(page, 'Wed 3 Feb, 17:00–18:00')).toBeVisible();
  await expectAccessible(page);
  await requestBooking(page);
  expect(await appointmentsOf(client)).toMatchObject([
    { startAt: '2027-02-03T16:00:00.000Z', membershipId: null },
  ]);
});

test('goes back one step at a time, with the choices kept', async ({
  page,
  openAs,
}) => {
  await openAs(client);
  await goToReview(page, { barber: 'B' });
  await button(page, 'Back').click();
  await expect(radio(page, '10:00')).toBeChecked();
  await page.goBack();
  await expect(radio(page, 'B')).toBeChecked();
  await button(page, 'Back').click();
  await expect(radio(page, /^Cut/)).toBeChecked();
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing booked')).toBeVisible();
});

test('preselects the covering membership that expires first', async ({
  shop,
  page,
  openAs,
}) => {
  await grant({ name: 'Too short', validityDays: 7 });
  await grant({
    name: 'Other service',
    validityDays: 10,
    serviceIds: [shop.combo.id],
  });
  const sooner = await grant({ name: 'Sooner', validityDays: 20 });
  await grant({ name: 'Later', validityDays: 60 });
  await openAs(client);
  await goToReview(page);
  await expect(page.getByRole('radio')).toHaveText([
    /Sooner/,
    /Later/,
    /Pay in salon/,
  ]);
  await requestBooking(page);
  expect(await appointmentsOf(client)).toMatchObject([
    { membershipId: sooner.id },
  ]);
});

test('says why a membership that ends before the visit is not offered', async ({
  page,
  openAs,
}) => {
  await grant({ validityDays: 7 });
  await openAs(client);
  await goToReview(page);
  await expect(radio(page, /^Pay in salon/)).toBeChecked();
  await expect(
    shown(page, 'Five visits ends 8 Feb, before this visit.'),
  ).toBeVisible();
});

test('offers a retired service only on a membership that covers it', async ({
  shop,
  page,
  openAs,
}) => {
  await grant({ serviceIds: [shop.cut.id] });
  for (const { id } of [shop.cut, shop.combo]) {
    const path = `/salons/${shop.salon.id}/services/${id}`;
    await succeeds(shop.owner.api.patch(path, { active: false }));
  }
  await openAs(client, '/book');
  await expect(page.getByRole('radio')).toHaveText([
    /Cut.*With your membership only/,
  ]);
  await button(page, 'Back').click();
  await goToReview(page);
  await expect(page.getByRole('radio')).toHaveText([/Five visits/]);
  await requestBooking(page);
});

test('keeps the service, barber and payment when the time is taken', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  await grant();
  await openAs(client);
  await goToReview(page, { service: 'Combo', barber: 'B' });
  await radio(page, /^Pay in salon/).click();
  await book(await joinAsClient(api, shop.salon), shop, TUESDAY_AT_TEN, {
    staffId: shop.b.id,
  });
  await button(page, 'Request booking').click();
  await radio(page, '10:30').click();
  await next(page);
  await requestBooking(page);
  expect(await appointmentsOf(client)).toMatchObject([
    {
      serviceId: shop.combo.id,
      staffId: shop.b.id,
      startAt: '2027-02-09T09:30:00.000Z',
      membershipId: null,
    },
  ]);
});

test('keeps showing the last visit that it sent while the answer is lost', async ({
  page,
  openAs,
}) => {
  const { id: membershipId } = await grant({ visits: 1 });
  await openAs(client);
  await goToReview(page, { barber: 'Any barber' });
  const { release } = await loseAnswer(page);
  const reloaded = page.waitForResponse('**/api/me/memberships');
  await button(page, 'Request booking').click();
  await reloaded;
  await expect(radio(page, /^Five visits/)).toBeChecked();
  release();
  await expect(page.getByText('Booking requested')).toBeVisible();
  expect(await appointmentsOf(client)).toMatchObject([{ membershipId }]);
});

test('asks how to pay when the last visit was taken on another device', async ({
  shop,
  page,
  openAs,
}) => {
  const { id: membershipId } = await grant({ visits: 1 });
  await stayBehind(page);
  await openAs(client);
  await goToReview(page, { time: '11:00' });
  await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  await button(page, 'Request booking').click();
  await expect(shown(page, 'no longer covers this visit')).toBeVisible();
  await expect(button(page, 'Request booking')).toBeDisabled();
  await radio(page, /^Pay in salon/).click();
  await requestBooking(page);
});

test('asks again when the salon has moved the booking meanwhile', async ({
  shop,
  page,
  openAs,
}) => {
  const booking = await book(client, shop, TUESDAY_AT_TEN);
  await page.route('**/api/me/pushes?*', () => {});
  await openAs(client, '/appointments');
  const read = page.waitForResponse(`**/api/appointments/${booking.id}`);
  await askToCancel(page);
  await read;
  await expectAccessible(page);
  await act(shop.owner, booking, 'reschedule', {
    startAt: '2027-02-09T11:00:00.000Z',
  });
  await button(page, 'Yes, cancel').click();
  await expect(page.getByRole('alert')).toContainText('just changed this');
  await expect(sheet(page)).toContainText('12:00–12:30');
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'No upcoming appointments')).toBeVisible();
});

test('warns of a late cancellation only once the cutoff has passed', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const { id: membershipId } = await grant();
  await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  for (const [now, outcome] of [
    ['2027-02-08T20:59:59.000Z', 'The visit goes back to your membership.'],
    ['2027-02-08T21:00:01.000Z', 'This visit will count as used'],
  ]) {
    await api.setClock(now);
    await page.clock.setFixedTime(now);
    await openAs(client, '/appointments');
    await askToCancel(page);
    await expect(sheet(page)).toContainText(outcome);
  }
});

test('offers no cancellation once the visit has started', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  await act(shop.owner, await book(client, shop, TUESDAY_AT_TEN), 'confirm');
  await api.setClock('2027-02-09T09:10:00.000Z');
  await openAs(client, '/appointments');
  await button(page, /^Cut/).click();
  await expect(sheet(page)).toContainText('Today, 10:00–10:30');
  await expect(button(page, 'Cancel appointment')).toHaveCount(0);
  await expectAccessible(page);
});

test('withdraws an unanswered request after its start, and keeps the visit', async ({
  api,
  shop,
  page,
  openAs,
}) => {
  const { id: membershipId } = await grant();
  await book(client, shop, TUESDAY_AT_TEN, { membershipId });
  await api.setClock('2027-02-09T09:10:00.000Z');
  await openAs(client, '/appointments');
  await askToCancel(page);
  await expect(sheet(page)).toContainText('The visit goes back');
  await button(page, 'Yes, cancel').click();
  await expect(sheet(page)).toHaveCount(0);
  expect(await appointmentsOf(client)).toMatchObject([
    { visitState: 'released' },
  ]);
});

test('counts 5, 4 and 4 visits alike on Salon home, the client card and the appointment', async ({
  api,
  shop,
  page,
  openAs,
  openElsewhere,
}) => {
  // 20:00 in the salon, so that 09:00 tomorrow is 13 hours ahead.
  await api.setClock('2027-02-01T19:00:00.000Z');
  await grant();
  await openAs(client);
  const desk = await openElsewhere(shop.owner);
  const day = 'Tuesday 2 February 2027';

  async function expectLeft(left) {
    const count = new RegExp(`${left}(/| of )5 (visits )?left`);
    await expect(shown(page, count)).toBeVisible();
    await desk.goto(`/clients/${client.clientProfile.id}`);
    await expect(shown(desk, count)).toBeVisible();
    const [latest] = await appointmentsOf(client);
    await desk.goto(`/calendar?booking=${latest.id}`);
    await expect(sheet(desk)).toContainText(count);
  }
  async function bookAndCancel(time) {
    await goToReview(page, { day, time });
    await requestBooking(page);
    await askToCancel(page);
    await button(page, 'Yes, cancel').click();
    await expect(shown(page, 'Nothing booked')).toBeVisible();
  }

  await bookAndCancel('09:00');
  await expectLeft(5);

  await api.setClock('2027-02-02T03:00:00.000Z');
  await bookAndCancel('10:00');
  await expectLeft(4);

  await goToReview(page, { day, time: '12:00' });
  await book(
    await joinAsClient(api, shop.salon),
    shop,
    '2027-02-02T11:00:00.000Z',
  );
  await button(page, 'Request booking').click();
  await expect(page.getByRole('alert')).toContainText(
    'That time was just taken',
  );
  await page.goto('/');
  await expectLeft(4);
});

test('books at a closed salon only on a membership', async ({
  shop,
  page,
  openAs,
}) => {
  await grant({ serviceIds: [shop.cut.id] });
  await succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`));
  await openAs(client);
  await expect(shown(page, 'This salon has closed')).toBeVisible();
  await expect(button(page, 'Buy membership')).toBeDisabled();
  await goToReview(page);
  await expect(page.getByRole('radio')).toHaveText([/Five visits/]);
  await requestBooking(page);
});
