import { endpoints } from '@barbershop/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { payments } from '../../models';
import { keyed } from '../../test/bookings';
import {
  buyByCard,
  connectPayouts,
  DECLINED_CARD,
  openShop,
  pay,
  readMembership,
  refusal,
  requestCut,
  sellAtDesk,
  soldCount,
  startPurchase,
  TUESDAY_AT_TEN,
} from '../../test/commerce';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;

beforeEach(async () => {
  shop = await openShop(standIn.api);
  await connectPayouts(shop);
});

describe('buying by card', () => {
  test('the membership is pending until the event comes by itself, and then runs from that moment', async () => {
    const { status, body } = await startPurchase(shop);
    expect(status).toBe(201);
    expect(body).toEqual(endpoints.buyMembership.response.parse(body));
    expect(body.membership).toMatchObject({
      status: 'pending_payment',
      expiresAt: null,
      payment: { status: 'requires_payment', method: 'card' },
    });

    await standIn.api.setClock('2027-02-01T12:00:00Z');
    expect((await pay(standIn.api, body.clientSecret)).body).toEqual({
      status: 'succeeded',
    });
    await expect
      .poll(() => readMembership(shop.client, body.membership))
      .toMatchObject({
        status: 'active',
        visitsLeft: 5,
        visitsTotal: 5,
        startsAt: '2027-02-01T12:00:00.000Z',
        expiresAt: '2027-03-03T12:00:00.000Z',
        payment: { status: 'succeeded' },
      });
    expect(await soldCount(shop)).toBe(1);
  });

  test('a declined card fails the payment, and another card can still pay it', async () => {
    const { membership, clientSecret } = await succeeds(startPurchase(shop));
    expect((await pay(standIn.api, clientSecret, DECLINED_CARD)).body).toEqual({
      status: 'failed',
    });
    await standIn.api.runJobs();
    expect(await readMembership(shop.client, membership)).toMatchObject({
      status: 'pending_payment',
      payment: { status: 'failed' },
    });
    expect(await soldCount(shop)).toBe(0);
    expect(
      await requestCut(shop, TUESDAY_AT_TEN, { membershipId: membership.id }),
    ).toMatchObject(refusal(422, 'membership_not_valid'));

    await pay(standIn.api, clientSecret);
    await standIn.api.runJobs();
    expect(await readMembership(shop.client, membership)).toMatchObject({
      status: 'active',
      payment: { status: 'succeeded' },
    });
  });

  test('the price and status come from the plan, never from the request', async () => {
    const { membership } = await succeeds(
      shop.client.api.post('/memberships', {
        salonId: shop.salon.id,
        planId: shop.plan.id,
        priceMinor: 1,
        amountMinor: 1,
        status: 'active',
      }),
    );
    expect(membership).toMatchObject({
      status: 'pending_payment',
      payment: { amountMinor: 25000 },
    });
  });

  test('the terms are those shown when the purchase began', async () => {
    const { membership, clientSecret } = await succeeds(startPurchase(shop));
    await shop.owner.api.patch(
      `/salons/${shop.salon.id}/plans/${shop.plan.id}`,
      { visits: 1, validityDays: 7, active: false },
    );
    await pay(standIn.api, clientSecret);
    await standIn.api.runJobs();
    expect(await readMembership(shop.client, membership)).toMatchObject({
      visitsLeft: 5,
      expiresAt: '2027-03-03T09:00:00.000Z',
    });
  });

  test('one idempotency key gives one membership and one secret', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => succeeds(startPurchase(shop, keyed('one')))),
    );
    expect(second).toEqual(first);
    expect(
      (await shop.client.api.get('/me/memberships')).body.items,
    ).toHaveLength(1);
  });

  test('a repeat finishes a purchase that the processor cut off', async () => {
    vi.spyOn(standIn.context.processor, 'createIntent').mockRejectedValueOnce(
      new Error('down'),
    );
    expect(await startPurchase(shop, keyed('one'))).toMatchObject(
      refusal(503, 'unavailable'),
    );
    const { clientSecret } = await succeeds(startPurchase(shop, keyed('one')));
    await pay(standIn.api, clientSecret);
    await standIn.api.runJobs();
    expect(
      (await shop.client.api.get('/me/memberships')).body.items,
    ).toMatchObject([{ status: 'active' }]);
  });

  test("only a salon's own clients buy its own plans", async () => {
    const other = await openShop(standIn.api);
    const statusWith = async (swap) =>
      (await startPurchase({ ...shop, ...swap })).status;
    expect(await statusWith({ client: shop.owner })).toBe(403);
    expect(await statusWith({ client: other.client })).toBe(404);
    expect(await statusWith({ plan: other.plan })).toBe(404);
  });

  test('without a processor, card sales are off and desk sales work', async () => {
    const paid = await buyByCard(shop);
    standIn.context.processor = null;
    const off = refusal(422, 'card_payments_off');
    const { api } = shop.owner;
    expect(await startPurchase(shop)).toMatchObject(off);
    expect(await api.post(`/salons/${shop.salon.id}/payouts`)).toMatchObject(
      off,
    );
    expect(await api.post(`/memberships/${paid.id}/refund`)).toMatchObject(off);
    const sold = await succeeds(sellAtDesk(shop));
    expect((await api.post(`/memberships/${sold.id}/refund`)).status).toBe(200);
    await standIn.api.runJobs();
  });
});

describe('an unpaid membership', () => {
  test('is deleted after 24 hours, leaving a failed payment that cannot be paid', async () => {
    const { membership, clientSecret } = await succeeds(startPurchase(shop));
    const statusAt = async (now) => {
      await standIn.api.setClock(now);
      await standIn.api.runJobs();
      return (await shop.client.api.get(`/memberships/${membership.id}`))
        .status;
    };
    expect(await statusAt('2027-02-02T08:59:59Z')).toBe(200);
    expect(await statusAt('2027-02-02T09:00:00Z')).toBe(404);
    expect(await standIn.context.db.select().from(payments)).toMatchObject([
      { status: 'failed', membershipId: null },
    ]);
    expect(await pay(standIn.api, clientSecret)).toMatchObject(
      refusal(422, 'payment_cancelled'),
    );
  });

  test('stays while its intent cannot be cancelled', async () => {
    const { membership } = await succeeds(startPurchase(shop));
    vi.spyOn(standIn.context.processor, 'cancelIntent').mockRejectedValueOnce(
      new Error('down'),
    );
    const path = `/memberships/${membership.id}`;
    await standIn.api.setClock('2027-02-03T09:00:00Z');
    await standIn.api.runJobs();
    expect((await shop.client.api.get(path)).status).toBe(200);
    await standIn.api.runJobs();
    expect((await shop.client.api.get(path)).status).toBe(404);
  });
});
