import {
  grantMembership,
  joinAsClient,
  succeeds,
} from '../server/test/fixtures';
import { checkbox } from './support/booking';
import {
  TOMORROW,
  at,
  card,
  request,
  stored,
  storedDay,
  toast,
  walkIn,
} from './support/calendar';
import { button, radio, sheet } from './support/locators';
import { expect, test as base } from './support/test';

const test = base.extend({
  /** A client with an account and five prepaid visits. */
  member: async ({ api, shop }, use) => {
    const client = await joinAsClient(api, shop.salon);
    const clientProfileId = client.clientProfile.id;
    const membership = await grantMembership(shop, clientProfileId);
    await use({
      ...client,
      membership,
      book: (startAt) =>
        walkIn(shop, '', startAt, {
          clientProfileId,
          membershipId: membership.id,
        }),
      visits: async () => {
        const { visitsUsed, visitsReserved } = await succeeds(
          client.api.get(`/memberships/${membership.id}`),
        );
        return { used: visitsUsed, reserved: visitsReserved };
      },
    });
  },
});

const openBooking = (page) => card(page, 'Celina Client').first().click();

test('the detail tells all about a request, and two taps confirm it', async ({
  page,
  api,
  shop,
  member,
  openAs,
}) => {
  const details = { notes: 'No. 2 on the sides', phone: '500 000 001' };
  await succeeds(
    shop.owner.api.patch(
      `/salons/${shop.salon.id}/clients/${member.clientProfile.id}`,
      details,
    ),
  );
  const missed = await walkIn(shop, '', at('09:00'), {
    clientProfileId: member.clientProfile.id,
    staffId: shop.b.id,
  });
  await succeeds(
    shop.owner.api.patch(`/appointments/${missed.id}`, { action: 'no-show' }),
  );
  const booking = await request(shop, member, at('12:00'), {
    membershipId: member.membership.id,
  });
  await openAs(shop.a.account);

  await openBooking(page);
  for (const fact of [
    'Cut',
    '30 min',
    'Prepaid',
    'Today, 12:00–12:30',
    'with A',
    'Five visits',
    '4 of 5 left',
    '1 no-show',
    details.notes,
    'requested in the app',
  ]) {
    await expect(sheet(page)).toContainText(fact);
  }
  await expect(button(page, 'Call Celina Client')).toBeVisible();
  await expect(button(page, 'Mark completed')).toHaveCount(0);

  await button(page, 'Confirm').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
  await api.runJobs();
  expect((await api.pushes(member.user.id)).at(-1)).toMatchObject({
    kind: 'booking_update',
    refId: booking.id,
  });

  await openBooking(page);
  await expect(
    sheet(page).getByRole('group', { name: 'History' }),
  ).toContainText('Today 10:00 · confirmed · A');
  await expect(button(page, 'Confirm')).toHaveCount(0);
});

test('a slip of the thumb on No-show or Completed costs no visit', async ({
  page,
  shop,
  member,
  openAs,
}) => {
  await member.book(at('10:00'));
  await openAs(shop.owner);
  await openBooking(page);
  await button(page, 'No-show').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/No-show/);
  expect(await member.visits()).toEqual({ used: 1, reserved: 0 });
  await button(toast(page), 'Undo').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);

  await openBooking(page);
  await button(page, 'Mark completed').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Completed/);
  await openBooking(page);
  // The sheet's own comes before the toast's.
  await button(sheet(page), 'Undo').first().click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(/Confirmed/);
  expect(await member.visits()).toEqual({ used: 0, reserved: 1 });
});

test('once Undo has lapsed, the owner gives a visit back', async ({
  page,
  api,
  shop,
  member,
  openAs,
}) => {
  const booking = await member.book(at('10:00'));
  await succeeds(
    shop.owner.api.patch(`/appointments/${booking.id}`, { action: 'no-show' }),
  );
  await api.setClock(at('10:11'));
  await openAs(shop.owner);
  await openBooking(page);
  await expect(sheet(page)).toContainText('This visit was used');
  await expect(button(page, 'Undo')).toHaveCount(0);
  await button(page, 'Give the visit back').click();
  await expect(toast(page)).toContainText('Visit given back');
  expect(await member.visits()).toEqual({ used: 0, reserved: 0 });
});

test('cancelling needs a reason, and says whom to call when the client has no account', async ({
  page,
  shop,
  openAs,
}) => {
  const booking = await walkIn(shop, '', at('12:00'), {
    newClient: { name: 'Old School', phone: '500 000 002' },
  });
  await openAs(shop.owner);
  await card(page, 'Old School').click();
  await button(page, 'Cancel').click();
  await radio(page, 'The salon').click();
  await button(page, 'Cancel booking').click();
  await expect(sheet(page)).toContainText('Give a reason');
  await page.getByRole('radio', { name: 'Barber is ill' }).click();
  await button(page, 'Cancel booking').click();
  await expect(toast(page)).toContainText(
    'Not notified: no account. Call +48 500 000 002',
  );
  await expect(card(page, 'Old School')).toHaveCount(0);
  expect(await stored(shop, booking)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Barber is ill',
  });

  await button(toast(page), 'Undo').click();
  await expect(card(page, 'Old School')).toBeVisible();
});

test('the reschedule picker offers only free times', async ({
  page,
  shop,
  member,
  openAs,
}) => {
  const booking = await member.book(at('12:00'));
  await walkIn(shop, 'In The Way', at('10:00', TOMORROW), {
    staffId: shop.b.id,
  });
  await openAs(shop.owner);
  await openBooking(page);
  await button(page, 'Reschedule').click();
  await button(page, 'Barber, A').click();
  await radio(sheet(page), 'B').click();
  await button(page, 'Day, Today').click();
  await sheet(page)
    .getByRole('radio', { name: 'Tuesday 2 February 2027' })
    .click();
  const times = page
    .getByRole('group', { name: 'Free times · Tomorrow' })
    .getByRole('radio');
  await expect(times.nth(3)).toHaveText('10:30');
  await times.nth(3).click();
  await button(page, 'Move to Tomorrow 10:30 with B').click();
  await expect(toast(page)).toContainText('Moved to Tomorrow 10:30 with B');
  expect(await stored(shop, booking)).toMatchObject({
    startAt: at('10:30', TOMORROW),
    staffId: shop.b.id,
    visitState: 'reserved',
  });
});

test("a move past the membership's end says so, and switches to paying in the salon", async ({
  page,
  shop,
  member,
  openAs,
}) => {
  const booking = await member.book(at('12:00'));
  await openAs(shop.owner);
  await openBooking(page);
  await expect(sheet(page)).toContainText('Five visits');
  await button(page, 'Reschedule').click();
  await button(page, 'Day, Today').click();
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: 'Wednesday 10 March 2027' }).click();
  await page
    .getByRole('group', { name: /10 Mar/ })
    .getByRole('radio', { name: '09:00' })
    .click();
  await expect(sheet(page)).toContainText('the client pays in the salon');
  await page.getByRole('button', { name: /^Move to/ }).click();
  await expect(toast(page)).toContainText('Moved');
  expect((await stored(shop, booking)).membershipId).toBeNull();
  expect(await member.visits()).toEqual({ used: 0, reserved: 0 });
});

test('staff change the service and the payment of a booking under way', async ({
  page,
  api,
  shop,
  member,
  openAs,
}) => {
  const booking = await member.book(at('10:00'));
  await api.setClock(at('10:20'));
  await openAs(shop.a.account);
  await openBooking(page);
  await button(page, /^Edit/).click();
  await checkbox(page, 'Combo · 60').click();
  await checkbox(page, 'Cut · 30').click();
  await page.getByRole('radio', { name: 'Pay in salon' }).click();
  await button(page, 'Save').click();
  await expect(card(page, 'Celina Client')).toHaveAccessibleName(
    /Combo, 10:00–11:00/,
  );
  expect(await stored(shop, booking)).toMatchObject({
    priceMinor: 10000,
    membershipId: null,
  });
  expect(await member.visits()).toEqual({ used: 0, reserved: 0 });
});

test('Book again takes the same time some weeks on, or the nearest free one', async ({
  page,
  shop,
  member,
  openAs,
}) => {
  await member.book(at('12:00'));
  await walkIn(shop, 'In The Way', at('12:00', '2027-02-15'));
  await openAs(shop.owner);
  await openBooking(page);
  await button(page, 'Book again').click();
  await expect(button(page, 'Book Mon 1 Mar 12:00')).toBeEnabled();
  await page.getByRole('radio', { name: 'In 2 weeks' }).click();
  await expect(sheet(page)).toContainText('Mon 15 Feb 12:00 is not free');
  await button(page, 'Book Mon 15 Feb 12:30').click();
  await expect(toast(page)).toContainText('Booked Celina Client');
  expect((await storedDay(shop, '2027-02-15')).appointments[1]).toMatchObject({
    clientProfileId: member.clientProfile.id,
    staffId: shop.a.id,
    serviceId: shop.cut.id,
    membershipId: member.membership.id,
  });
});
