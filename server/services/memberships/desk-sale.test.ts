import { endpoints, LIMITS } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { keyed } from '../../test/bookings';
import {
  act,
  openShop,
  readMembership,
  refusal,
  requestCut,
  sellAtDesk,
  soldCount,
  TUESDAY_AT_TEN,
} from '../../test/commerce';
import {
  addPlan,
  grantMembership,
  joinAsClient,
  succeeds,
} from '../../test/fixtures';
import { START_OF_TESTS, useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;

beforeEach(async () => {
  shop = await openShop(standIn.api);
});

describe('a desk sale', () => {
  test('is active at once without payouts, and says who recorded it', async () => {
    const { status, body } = await sellAtDesk(shop);
    const salon = await succeeds(
      shop.owner.api.get(`/salons/${shop.salon.id}`),
    );
    expect(status).toBe(201);
    expect(body).toEqual(endpoints.sellAtDesk.response.parse(body));
    expect(body).toMatchObject({
      status: 'active',
      visitsLeft: 5,
      startsAt: START_OF_TESTS,
      expiresAt: '2027-03-03T09:00:00.000Z',
      paymentId: body.payment.id,
      payment: {
        method: 'desk',
        status: 'succeeded',
        amountMinor: 25000,
        currency: 'PLN',
        recordedBy: salon.myStaffId,
      },
    });
    expect(await soldCount(shop)).toBe(1);
  });

  test('expires at the same wall time across a clock change', async () => {
    await standIn.api.setClock('2027-03-20T09:00:00Z');
    expect((await sellAtDesk(shop)).body.expiresAt).toBe(
      '2027-04-19T08:00:00.000Z',
    );
  });

  test('works for a client with no account, until they are erased', async () => {
    const path = `/salons/${shop.salon.id}/clients`;
    const clientProfile = await succeeds(
      shop.owner.api.post(path, { name: 'Walk In' }),
    );
    const offline = { ...shop, client: { clientProfile } };
    expect((await sellAtDesk(offline)).status).toBe(201);
    await succeeds(shop.owner.api.delete(`${path}/${clientProfile.id}`));
    expect((await sellAtDesk(offline)).status).toBe(404);
  });

  test('is for the owner, within their own salon', async () => {
    const other = await openShop(standIn.api);
    const statusWith = async (swap) =>
      (await sellAtDesk({ ...shop, ...swap })).status;
    expect(await statusWith({ owner: shop.a.account })).toBe(403);
    expect(await statusWith({ owner: shop.client })).toBe(403);
    expect(await statusWith({ plan: other.plan })).toBe(404);
    expect(await statusWith({ client: other.client })).toBe(404);
  });

  test('happens once for one idempotency key', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => sellAtDesk(shop, keyed('one'))),
    );
    expect(second.body).toEqual(first.body);
    expect(await soldCount(shop)).toBe(1);
    const plan = await addPlan(shop);
    expect(await sellAtDesk({ ...shop, plan }, keyed('one'))).toMatchObject(
      refusal(422, 'key_reused'),
    );
  });

  test('locks the currency', async () => {
    await sellAtDesk(shop);
    expect(
      await shop.owner.api.patch(`/salons/${shop.salon.id}`, {
        currency: 'EUR',
      }),
    ).toMatchObject(refusal(422, 'currency_locked'));
  });
});

describe('reading memberships', () => {
  test('only the holder and the staff see one', async () => {
    const path = `/memberships/${(await sellAtDesk(shop)).body.id}`;
    const neighbour = await joinAsClient(standIn.api, shop.salon);
    const { owner: rival } = await openShop(standIn.api);
    const accounts = [
      shop.client,
      shop.owner,
      shop.a.account,
      neighbour,
      rival,
    ];
    const answers = await Promise.all(accounts.map(({ api }) => api.get(path)));
    expect(answers.map(({ status }) => status)).toEqual([
      200, 200, 200, 404, 404,
    ]);
    expect((await neighbour.api.get('/me/memberships')).body.items).toEqual([]);
    expect((await shop.owner.api.get('/me/memberships')).body.items).toEqual(
      [],
    );
  });

  test("a client's list covers their salons, newest first, or one of them", async () => {
    const here = await succeeds(sellAtDesk(shop));
    const other = await openShop(standIn.api);
    const { api } = shop.client;
    const { clientProfile } = await succeeds(
      api.post('/salons/join', { salonId: other.salon.id }),
    );
    const there = await grantMembership(other, clientProfile.id);
    expect((await api.get('/me/memberships')).body.items).toEqual([
      there,
      here,
    ]);
    expect(
      (await api.get(`/me/memberships?salonId=${shop.salon.id}`)).body.items,
    ).toEqual([here]);
  });

  test('both lists page without gaps when every time ties', async () => {
    const sold: string[] = [];
    while (sold.length <= LIMITS.pageSize)
      sold.push((await sellAtDesk(shop)).body.id);
    for (const [{ api }, path] of [
      [shop.client, '/me/memberships'],
      [shop.owner, `/salons/${shop.salon.id}/memberships`],
    ]) {
      const first = await succeeds(api.get(path));
      const second = await succeeds(api.get(`${path}?cursor=${first.next}`));
      const ids = [...first.items, ...second.items].map(({ id }) => id);
      expect(ids.sort()).toEqual(sold.toSorted());
      expect(second.next).toBeUndefined();
      expect((await api.get(`${path}?cursor=nonsense`)).status).toBe(400);
    }
  });

  test("the owner's list has the active ones only, judged by the clock", async () => {
    const short = await grantMembership(shop, shop.client.clientProfile.id, {
      validityDays: 7,
    });
    const long = await succeeds(sellAtDesk(shop));
    await standIn.api.setClock(short.expiresAt);
    const { items } = await succeeds(
      shop.owner.api.get(`/salons/${shop.salon.id}/memberships`),
    );
    expect(items).toMatchObject([{ id: long.id, clientName: 'Celina Client' }]);
    expect((await readMembership(shop.client, short)).status).toBe('expired');
  });

  test('every screen agrees on the visits left after cancellations and a conflict', async () => {
    const membership = await succeeds(sellAtDesk(shop));
    const { salon, owner, client } = shop;
    const onIt = { membershipId: membership.id };
    const leftEverywhere = async (booking) => {
      const home = await client.api.get('/me/memberships');
      const card = await owner.api.get(
        `/salons/${salon.id}/clients/${client.clientProfile.id}`,
      );
      const detail = await owner.api.get(`/appointments/${booking.id}`);
      return [
        home.body.items[0],
        card.body.memberships[0],
        detail.body.membership,
      ].map(({ visitsLeft }) => visitsLeft);
    };
    const bookAndCancelAt = async (now) => {
      const booking = await succeeds(requestCut(shop, TUESDAY_AT_TEN, onIt));
      await standIn.api.setClock(now);
      return act(client, booking, 'cancel');
    };

    const inTime = await bookAndCancelAt('2027-02-08T20:00:00Z');
    expect(await leftEverywhere(inTime)).toEqual([5, 5, 5]);
    const late = await bookAndCancelAt('2027-02-09T03:00:00Z');
    expect(await leftEverywhere(late)).toEqual([4, 4, 4]);
    await succeeds(requestCut(shop));
    expect((await requestCut(shop, TUESDAY_AT_TEN, onIt)).status).toBe(409);
    expect(await leftEverywhere(late)).toEqual([4, 4, 4]);
  });
});
