import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { localProcessor } from '.';
import { createLog } from '../adapters/log';
import { processorEvents } from '../models';
import { PAYMENT_WEBHOOK_PATH } from '../routes/payment-webhook';
import {
  connectPayouts,
  DECLINED_CARD,
  GOOD_CARD,
  openShop,
  pay,
  readMembership,
  refusal,
  startPurchase,
} from '../test/commerce';
import { succeeds } from '../test/fixtures';
import { useStandIn } from '../test/stand-in';

let logged = '';
const standIn = useStandIn({
  log: createLog('trace', { write: (line) => (logged += line) }),
});
let shop;

beforeEach(async () => {
  logged = '';
  shop = await openShop(standIn.api);
});

describe('onboarding', () => {
  const start = async (account = shop.owner) =>
    (await succeeds(account.api.post(`/salons/${shop.salon.id}/payouts`))).url;
  const payoutStatus = async () =>
    (await shop.owner.api.get(`/salons/${shop.salon.id}`)).body.payoutStatus;
  const page = async (url, method = 'GET') => {
    const response = await fetch(url, { method });
    return {
      status: response.status,
      headers: response.headers,
      html: await response.text(),
    };
  };

  test('payouts go from none to pending, and to active by an event', async () => {
    expect(await payoutStatus()).toBe('none');
    const url = await start();
    expect((await page(url)).html).toContain('<form method="post">');
    await standIn.api.runJobs();
    expect(await payoutStatus()).toBe('pending');
    expect(await page(url, 'POST')).toMatchObject({
      status: 200,
      html: expect.not.stringContaining('<form'),
    });
    await expect.poll(payoutStatus).toBe('active');
    expect(await start()).toBe(url);
    expect(await payoutStatus()).toBe('active');
    expect(logged).not.toContain(new URL(url).pathname);
  });

  test('the page says that it is a test, has no script, and only its own origin may frame it', async () => {
    const { html, headers } = await page(await start());
    expect(html).toContain('<html lang="en">');
    expect(html).toContain('This is a test.');
    expect(html).not.toContain('<script');
    expect(headers.get('content-type')).toContain('text/html');
    expect(headers.get('content-security-policy')).toContain(
      "frame-ancestors 'self'",
    );
  });

  test("the page is in the owner's language", async () => {
    await shop.owner.api.patch('/me', { locale: 'pl' });
    const { html } = await page(await start());
    expect(html).toContain('<html lang="pl">');
    expect(html).toContain('To jest test.');
  });

  test('only the owner gets the link, and a wrong link finishes nothing', async () => {
    await expect(start(shop.a.account)).rejects.toThrow('403');
    const url = await start();
    for (const wrong of [url.replace('?', 'x?'), url.replace('?', '%00?')])
      expect((await page(wrong, 'POST')).status).toBe(404);
    await standIn.api.runJobs();
    expect(await payoutStatus()).toBe('pending');
  });
});

describe('confirming a payment', () => {
  let membership, secret;
  const status = async () =>
    (await readMembership(shop.client, membership)).status;

  beforeEach(async () => {
    await connectPayouts(shop);
    ({ membership, clientSecret: secret } = await succeeds(
      startPurchase(shop),
    ));
  });

  test('takes a number with spaces or dashes', async () => {
    expect(
      (await pay(standIn.api, secret, '4000-0000-0000-0002')).body.status,
    ).toBe('failed');
    expect(
      (await pay(standIn.api, secret, ' 4242 4242 4242 4242 ')).body.status,
    ).toBe('succeeded');
  });

  test('refuses all but the test cards, in the language asked for', async () => {
    for (const card of ['4111111111111111', '', null, { number: GOOD_CARD }]) {
      const answer = await pay(standIn.api, secret, card);
      expect(answer).toMatchObject(
        refusal(400, 'invalid', {
          cardNumber: expect.stringContaining('test cards only'),
        }),
      );
    }
    const { body } = await pay(standIn.api, secret, '1', {
      'accept-language': 'pl',
    });
    expect(body.error.fields.cardNumber).toContain('karty testowe');
  });

  test('refuses an unknown or malformed secret', async () => {
    expect((await pay(standIn.api, 'unknown')).status).toBe(404);
    for (const malformed of [undefined, 7, 'a\0b'])
      expect((await pay(standIn.api, malformed)).status).toBe(400);
  });

  test('charges once, however often it is confirmed', async () => {
    await standIn.context.processor.stop();
    await Promise.all([1, 2, 3].map(() => pay(standIn.api, secret)));
    expect((await pay(standIn.api, secret, DECLINED_CARD)).body.status).toBe(
      'succeeded',
    );
    expect(await standIn.context.db.$count(processorEvents)).toBe(1);
  });

  test('neither stores nor logs a card number', async () => {
    const cards = ['4111111111111111', DECLINED_CARD, GOOD_CARD];
    for (const card of cards) await pay(standIn.api, secret, card);
    const broken = await fetch(`${standIn.api.baseUrl}/processor/confirm`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"cardNumber": x${GOOD_CARD}`,
    });
    expect(broken.status).toBe(400);
    const { rows } = await standIn.context.db.execute(sql`
      select query_to_xml('table ' || quote_ident(tablename), false, false, '')::text
      from pg_tables where schemaname = 'public'`);
    const stored = JSON.stringify(rows);
    expect(stored).toContain(secret);
    expect(logged).not.toBe('');
    for (const card of cards) expect(stored + logged).not.toContain(card);
  });

  test('sends its event again until the backend takes it', async () => {
    const fail = () => {
      throw new Error('not now');
    };
    const readEvent = vi
      .spyOn(standIn.context.processor, 'readEvent')
      .mockImplementationOnce(fail)
      .mockImplementationOnce(fail);
    await pay(standIn.api, secret);
    await expect.poll(status).toBe('active');
    await standIn.api.runJobs();
    expect(readEvent).toHaveBeenCalledTimes(3);
  });

  test('sends an event that a restart had cut off', async () => {
    await standIn.context.processor.stop();
    await pay(standIn.api, secret);
    const restarted = localProcessor(standIn.context);
    restarted.start(standIn.api.baseUrl + PAYMENT_WEBHOOK_PATH);
    await expect.poll(status).toBe('active');
    await restarted.stop();
  });
});
