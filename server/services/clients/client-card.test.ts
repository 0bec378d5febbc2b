import { shiftDate } from '@barbershop/core';
import { beforeEach, expect, it } from 'vitest';
import { act } from '../../test/commerce';
import {
  addClient,
  allPages,
  book,
  grantMembership,
  openSalon,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;
let client;
let card;

beforeEach(async () => {
  shop = await openSalon(standIn.api);
  client = await addClient(shop, { notes: 'Fade' });
  card = `/salons/${shop.salon.id}/clients/${client.id}`;
});

const bookOn = (date, overrides = {}) =>
  book(shop.owner, shop, `${date}T10:00:00Z`, {
    clientProfileId: client.id,
    ...overrides,
  });

it('is empty for a new client', async () => {
  expect((await shop.owner.api.get(card)).body).toMatchObject({
    notes: 'Fade',
    visits: 0,
    noShows: 0,
    lastVisit: null,
    usualServiceId: null,
    memberships: [],
    appointments: [],
  });
});

it('sums up visits, no-shows, the usual service and memberships', async () => {
  const membership = await grantMembership(shop, client.id);
  const combo = { serviceId: shop.combo.id };
  const bookings = [
    [
      await bookOn('2027-02-02', { ...combo, membershipId: membership.id }),
      'complete',
    ],
    [await bookOn('2027-02-03', { ...combo, staffId: shop.b.id }), 'complete'],
    [await bookOn('2027-02-04'), 'no-show'],
    [await bookOn('2027-02-05'), 'cancel'],
  ];
  await standIn.api.setClock('2027-02-06T09:00:00Z');
  for (const [booking, action] of bookings)
    await act(shop.owner, booking, action, { reason: 'Ill' });
  expect((await shop.owner.api.get(card)).body).toMatchObject({
    visits: 2,
    noShows: 1,
    lastVisit: {
      startAt: '2027-02-03T10:00:00.000Z',
      serviceName: 'Combo',
      staffName: 'B',
    },
    usualServiceId: shop.combo.id,
    memberships: [{ id: membership.id, visitsLeft: 4, status: 'active' }],
    appointments: bookings.map(([{ id }]) => ({ id })).reverse(),
  });
  await standIn.api.setClock(membership.expiresAt);
  expect((await shop.owner.api.get(card)).body.memberships[0].status).toBe(
    'expired',
  );
});

it('has no last visit when the client never came', async () => {
  const booking = await bookOn('2027-02-02');
  await standIn.api.setClock(booking.endAt);
  await act(shop.owner, booking, 'no-show');
  expect((await shop.owner.api.get(card)).body).toMatchObject({
    noShows: 1,
    lastVisit: null,
  });
});

it('shows a barber only their own appointments', async () => {
  const own = await bookOn('2027-02-02');
  await bookOn('2027-02-03', { staffId: shop.b.id });
  const { api } = shop.a.account;
  expect((await api.get(card)).body.appointments).toMatchObject([
    { id: own.id, staffName: 'A' },
  ]);
  expect(await allPages(api, `${card}/appointments`)).toMatchObject([
    { id: own.id },
  ]);
});

it('continues a long history on further pages', async () => {
  const ids = [];
  for (let day = 0; day < 53; day++)
    ids.unshift((await bookOn(shiftDate('2027-02-02', day))).id);
  const { appointments, appointmentsNext } = (await shop.owner.api.get(card))
    .body;
  const rest = await allPages(
    shop.owner.api,
    `${card}/appointments`,
    appointmentsNext,
  );
  expect([...appointments, ...rest].map(({ id }) => id)).toEqual(ids);
});
