import { beforeEach, expect, it } from 'vitest';
import { book, openSalon, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;

beforeEach(async () => {
  await standIn.api.setClock('2027-02-01T09:00:00Z');
  shop = await openSalon(standIn.api);
});

const bookFor = (startAt, overrides) =>
  book(shop.owner, shop, startAt, overrides);

const search = (text, { api } = shop.owner) =>
  succeeds(
    api.get(
      `/salons/${shop.salon.id}/calendar/search?q=${encodeURIComponent(text)}`,
    ),
  );

const idsFound = async (...args) =>
  (await search(...args)).items.map(({ id }) => id);

it("lists a client's next bookings for a few letters or digits", async () => {
  const newClient = { name: 'Łukasz Żak', phone: '601 234 567' };
  const { clientProfileId } = await bookFor('2027-02-01T09:00:00Z', {
    newClient,
  });
  const later = await bookFor('2027-02-10T09:00:00Z', { clientProfileId });
  const underWay = await bookFor('2027-02-02T09:00:00Z', { clientProfileId });
  const dropped = await bookFor('2027-02-04T09:00:00Z', { clientProfileId });
  await succeeds(
    shop.owner.api.patch(`/appointments/${dropped.id}`, {
      action: 'cancel',
      reason: 'Ill',
    }),
  );
  await bookFor('2027-02-03T09:00:00Z', { newClient: { name: 'Other' } });
  await standIn.api.setClock('2027-02-02T09:10:00Z');

  for (const text of ['luk', ' ZAK łuk', '234 5', '+48 601', '0048601'])
    expect(await idsFound(text), text).toEqual([underWay.id, later.id]);
  for (const text of ['%', 'lukasz other', '999'])
    expect(await idsFound(text), text).toEqual([]);
});

it("keeps a colleague's bookings from a barber", async () => {
  const own = await bookFor('2027-02-02T09:00:00Z', {
    newClient: { name: 'Marek' },
  });
  await bookFor('2027-02-03T09:00:00Z', {
    clientProfileId: own.clientProfileId,
    staffId: shop.b.id,
  });
  expect(await idsFound('mar', shop.a.account)).toEqual([own.id]);
});

it('says when more match than it lists', async () => {
  for (let day = 2; day <= 22; day++) {
    const startAt = new Date(Date.UTC(2027, 1, day, 9)).toISOString();
    await bookFor(startAt, { newClient: { name: `Nowak ${day}` } });
  }
  const { items, hasMore } = await search('nowak');
  expect([items.length, hasMore]).toEqual([20, true]);
  expect((await search('nowak 22')).hasMore).toBe(false);
});
