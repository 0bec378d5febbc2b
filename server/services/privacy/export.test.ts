import { beforeEach, expect, it } from 'vitest';
import {
  addClient,
  book,
  grantMembership,
  joinAsClient,
  openSalon,
  succeeds,
} from '../../test/fixtures';
import { START_OF_TESTS, useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;
let client;
let card;
let records;

beforeEach(async () => {
  shop = await openSalon(standIn.api);
  client = await joinAsClient(standIn.api, shop.salon);
  const clientProfileId = client.clientProfile.id;
  card = `/salons/${shop.salon.id}/clients/${clientProfileId}`;
  await succeeds(shop.owner.api.patch(card, { notes: 'Often late' }));
  const membership = await grantMembership(shop, clientProfileId);
  const booking = await book(shop.owner, shop, '2027-02-09T10:00:00Z', {
    clientProfileId,
  });
  await grantMembership(shop, (await addClient(shop)).id);
  records = {
    exportedAt: START_OF_TESTS,
    salons: [{ name: 'Sharp Corner' }],
    clientProfiles: [{ id: clientProfileId, notes: 'Often late' }],
    memberships: [{ id: membership.id }],
    mail: [],
    membershipCorrections: [],
    payments: [{ amountMinor: 25000, method: 'desk' }],
    appointments: [{ id: booking.id, serviceName: 'Cut', staffName: 'A' }],
  };
});

it('gives a client all that is kept about them, notes included, and no secret', async () => {
  const { body } = await client.api.get('/me/export');
  expect(body).toMatchObject({
    ...records,
    user: client.user,
    notifications: [{ kind: 'booking_update' }],
  });
  expect(JSON.stringify(body)).not.toMatch(
    /passwordHash|\$2b\$|requestKey|Walter/,
  );
});

it("gives the owner one client's records in this salon only", async () => {
  const other = await openSalon(standIn.api);
  await succeeds(client.api.post('/salons/join', { salonId: other.salon.id }));
  await book(client, other, '2027-02-10T10:00:00Z');
  const { body } = await shop.owner.api.get(`${card}/export`);
  expect(body).toMatchObject(records);
  expect(Object.keys(body).sort()).toEqual(Object.keys(records).sort());
});

it('gives a barber their own work and nothing about clients, also once deactivated', async () => {
  await succeeds(
    shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
      active: false,
    }),
  );
  const { body } = await shop.a.account.api.get('/me/export');
  expect(body).toMatchObject({
    user: { email: shop.a.email },
    staffMembers: [{ id: shop.a.id, email: shop.a.email }],
    appointments: [{ startAt: '2027-02-09T10:00:00.000Z', serviceName: 'Cut' }],
  });
  expect(JSON.stringify(body)).not.toMatch(
    new RegExp(`Celina|${client.clientProfile.id}`),
  );
});

it("holds the staff's note on a booking", async () => {
  const { api, clientProfile } = await joinAsClient(standIn.api, shop.salon);
  await book(shop.owner, shop, '2027-02-15T10:00:00Z', {
    clientProfileId: clientProfile.id,
    note: 'Brings a photo',
  });
  expect((await succeeds(api.get('/me/export'))).appointments).toMatchObject([
    { note: 'Brings a photo' },
  ]);
});
