import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  memberships,
  payments,
  processorEvents,
  processorIntents,
} from '../../models';
import { sign, SIGNATURE_HEADER } from '../../processor/signature';
import { PAYMENT_WEBHOOK_PATH } from '../../routes/payment-webhook';
import {
  connectPayouts,
  openShop,
  pay,
  readMembership,
  soldCount,
  startPurchase,
} from '../../test/commerce';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop, membership, clientSecret;

beforeEach(async () => {
  shop = await openShop(standIn.api);
  await connectPayouts(shop);
  ({ membership, clientSecret } = await succeeds(startPurchase(shop)));
  // From here on, each test posts the events itself.
  await standIn.context.processor.stop();
});

const eventOf = (type, intentId = membership.payment.processorIntentId) =>
  JSON.stringify({ type, intentId });
const signed = (body) => ({
  [SIGNATURE_HEADER]: sign(body, standIn.context.signingKey),
});

async function post(body, headers: Record<string, string> = signed(body)) {
  const response = await fetch(standIn.api.baseUrl + PAYMENT_WEBHOOK_PATH, {
    method: 'POST',
    body,
    headers,
  });
  await response.text();
  return response.status;
}

const current = () => readMembership(shop.owner, membership);
const rowsOf = (table) => standIn.context.db.select().from(table);

describe('processor events', () => {
  test('a successful card activates nothing until its event arrives', async () => {
    await pay(standIn.api, clientSecret);
    await standIn.api.runJobs();
    expect((await current()).status).toBe('pending_payment');
    const [{ body }] = await rowsOf(processorEvents);
    expect(await post(body)).toBe(204);
    expect((await current()).status).toBe('active');
  });

  test('repeats, at once or days later, activate and count once', async () => {
    const success = eventOf('payment_succeeded');
    expect(await Promise.all([1, 2, 3].map(() => post(success)))).toEqual([
      204, 204, 204,
    ]);
    const activated = await current();
    await standIn.api.setClock('2027-02-05T09:00:00Z');
    await post(success);
    expect(await current()).toEqual(activated);
    expect(await soldCount(shop)).toBe(1);
  });

  test('a decline that arrives after the success changes nothing', async () => {
    await post(eventOf('payment_succeeded'));
    expect(await post(eventOf('payment_failed'))).toBe(204);
    expect(await current()).toMatchObject({
      status: 'active',
      payment: { status: 'succeeded' },
    });
  });

  test('a success repeated after a refund does not bring the membership back', async () => {
    await pay(standIn.api, clientSecret);
    await post(eventOf('payment_succeeded'));
    const refunded = await succeeds(
      shop.owner.api.post(`/memberships/${membership.id}/refund`, {
        amountMinor: 100,
      }),
    );
    await post(eventOf('payment_succeeded'));
    expect(await current()).toMatchObject(refunded);
  });

  test('a paid membership outlives the 24 hours while its event is late', async () => {
    await pay(standIn.api, clientSecret);
    await standIn.api.setClock('2027-02-03T09:00:00Z');
    await standIn.api.runJobs();
    await post(eventOf('payment_succeeded'));
    expect(await current()).toMatchObject({
      status: 'active',
      startsAt: '2027-02-03T09:00:00.000Z',
    });
  });

  test('an event without the signature of its exact bytes is refused', async () => {
    const success = eventOf('payment_succeeded');
    for (const headers of [
      {},
      { [SIGNATURE_HEADER]: 'é' },
      { [SIGNATURE_HEADER]: '0'.repeat(64) },
      signed(eventOf('payment_failed')),
      signed(`${success} `),
    ])
      expect(await post(success, headers)).toBe(403);
    expect(await post(undefined, {})).toBe(403);
    expect(await post('x'.repeat(100_000))).toBe(413);
    expect((await current()).status).toBe('pending_payment');
  });

  test('events about unknown intents and accounts are taken and ignored', async () => {
    expect(await post(eventOf('payment_succeeded', randomUUID()))).toBe(204);
    const { salon, owner } = await openShop(standIn.api);
    const event = {
      type: 'account_activated',
      salonId: salon.id,
      accountId: 'not theirs',
    };
    expect(await post(JSON.stringify(event))).toBe(204);
    expect((await owner.api.get(`/salons/${salon.id}`)).body.payoutStatus).toBe(
      'none',
    );
  });

  test('a server with no processor has no webhook', async () => {
    standIn.context.processor = null;
    expect(await post(eventOf('payment_succeeded'))).toBe(404);
  });
});

describe('money that can no longer buy a membership goes back in full', () => {
  test.each([
    [
      'the client has deleted their account',
      () => succeeds(shop.client.api.delete('/me')),
    ],
    [
      'the owner has erased the client',
      () =>
        succeeds(
          shop.owner.api.delete(
            `/salons/${shop.salon.id}/clients/${shop.client.clientProfile.id}`,
          ),
        ),
    ],
    [
      'the salon has closed',
      () => succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`)),
    ],
    [
      'the membership was removed as unpaid',
      async () => {
        vi.spyOn(standIn.context.processor, 'cancelIntent').mockResolvedValue(
          'cancelled',
        );
        await standIn.api.setClock('2027-02-03T09:00:00Z');
        await standIn.api.runJobs();
      },
    ],
  ])('when %s', async (_, happen) => {
    await pay(standIn.api, clientSecret);
    await happen();
    await post(eventOf('payment_succeeded'));
    await post(eventOf('payment_succeeded'));
    expect(await rowsOf(payments)).toMatchObject([
      { status: 'refunded', refundedMinor: 25000, refundOwed: false },
    ]);
    expect(await rowsOf(processorIntents)).toMatchObject([
      { refundedMinor: 25000 },
    ]);
    expect(
      (await rowsOf(memberships)).filter(({ status }) => status !== 'refunded'),
    ).toEqual([]);
    expect(await soldCount(shop)).toBe(0);
  });
});
