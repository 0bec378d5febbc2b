import { beforeEach, describe, expect, test, vi } from 'vitest';
import { processorIntents } from '../../models';
import {
  act,
  buyByCard,
  confirmedCut,
  connectPayouts,
  openShop,
  pushesTo,
  readMembership,
  refusal,
  requestCut,
  sellAtDesk,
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

const refund = ({ id }, body = {}, account = shop.owner) =>
  account.api.post(`/memberships/${id}/refund`, body);

const refundedByProcessor = async () =>
  (await standIn.context.db.select().from(processorIntents)).map(
    ({ refundedMinor }) => refundedMinor,
  );

describe('a refund', () => {
  test('returns the unused share through the processor and cancels future bookings', async () => {
    const membership = await buyByCard(shop);
    const onIt = { membershipId: membership.id };
    const done = await confirmedCut(shop, '2027-02-02T09:00:00Z', onIt);
    const future = await confirmedCut(shop, TUESDAY_AT_TEN, onIt);
    const paidInSalon = await confirmedCut(shop, '2027-02-10T09:00:00Z');
    await standIn.api.setClock('2027-02-02T10:00:00Z');
    await act(shop.owner, done, 'complete');

    expect(await succeeds(refund(membership))).toMatchObject({
      status: 'refunded',
      visitsUsed: 1,
      visitsReserved: 0,
      payment: { status: 'refunded', refundedMinor: 20000 },
    });
    expect(await refundedByProcessor()).toEqual([20000]);
    const read = ({ id }) =>
      succeeds(shop.client.api.get(`/appointments/${id}`));
    expect(await read(future)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'salon',
    });
    expect((await read(paidInSalon)).status).toBe('confirmed');
    expect((await pushesTo(shop.client)).at(-1)).toMatchObject({
      refId: future.id,
      body: expect.stringContaining(
        'The membership for this visit was refunded.',
      ),
    });
    expect(await requestCut(shop, TUESDAY_AT_TEN, onIt)).toMatchObject(
      refusal(422, 'membership_not_valid'),
    );
  });

  test('leaves a booking that has started, which can still be completed', async () => {
    const membership = await succeeds(sellAtDesk(shop));
    const started = await confirmedCut(shop, TUESDAY_AT_TEN, {
      membershipId: membership.id,
    });
    await standIn.api.setClock('2027-02-09T09:10:00Z');
    expect((await succeeds(refund(membership))).visitsReserved).toBe(1);
    await act(shop.owner, started, 'complete');
    expect(await readMembership(shop.client, membership)).toMatchObject({
      status: 'refunded',
      visitsReserved: 0,
      visitsUsed: 1,
    });
  });

  test('can be any amount from nothing to the price', async () => {
    const [first, second] = [await buyByCard(shop), await buyByCard(shop)];
    expect(await refund(first, { amountMinor: 25001 })).toMatchObject(
      refusal(400, 'invalid', { amountMinor: expect.any(String) }),
    );
    expect((await refund(first, { amountMinor: -1 })).status).toBe(400);
    expect((await readMembership(shop.client, first)).status).toBe('active');
    await succeeds(refund(first, { amountMinor: 25000 }));
    expect((await succeeds(refund(second, { amountMinor: 0 }))).status).toBe(
      'refunded',
    );
    expect((await refundedByProcessor()).sort()).toEqual([25000, null]);
  });

  test('happens once, however many requests race or repeat', async () => {
    const membership = await buyByCard(shop);
    const answers = await Promise.all(
      [100, 200, 300, 400].map((amountMinor) =>
        succeeds(refund(membership, { amountMinor })),
      ),
    );
    answers.push(await succeeds(refund(membership)));
    const amounts = new Set(
      answers.map(({ payment }) => payment.refundedMinor),
    );
    expect([...amounts]).toEqual(await refundedByProcessor());
  });

  test('leaves no booking behind when they race with it', async () => {
    const membership = await succeeds(sellAtDesk(shop));
    const book = (day) =>
      requestCut(shop, `2027-02-${day}T09:00:00Z`, {
        membershipId: membership.id,
      });
    await Promise.all([
      book(10),
      book(11),
      refund(membership),
      book(12),
      book(13),
    ]);
    const { items } = await succeeds(
      shop.client.api.get('/me/appointments?when=upcoming'),
    );
    expect(items.filter(({ status }) => status !== 'cancelled')).toEqual([]);
    expect((await readMembership(shop.client, membership)).visitsReserved).toBe(
      0,
    );
  });

  test('reaches the processor later when it is down', async () => {
    const membership = await buyByCard(shop);
    const call = vi
      .spyOn(standIn.context.processor, 'refund')
      .mockRejectedValueOnce(new Error('down'));
    expect((await succeeds(refund(membership))).status).toBe('refunded');
    expect(await refundedByProcessor()).toEqual([null]);
    await standIn.api.runJobs();
    await standIn.api.runJobs();
    expect(await refundedByProcessor()).toEqual([25000]);
    expect(call).toHaveBeenCalledTimes(2);
  });

  test('is for the owner, and for paid memberships', async () => {
    const membership = await succeeds(sellAtDesk(shop));
    const { owner: rival } = await openShop(standIn.api);
    expect((await refund(membership, {}, shop.client)).status).toBe(403);
    expect((await refund(membership, {}, shop.a.account)).status).toBe(403);
    expect((await refund(membership, {}, rival)).status).toBe(404);
    const unpaid = (await succeeds(startPurchase(shop))).membership;
    expect(await refund(unpaid)).toMatchObject(
      refusal(422, 'invalid_transition'),
    );
  });
});
