import { HOUR, MINUTE, toIso } from '@barbershop/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLog } from '../../adapters/log';
import { deliveries } from '../../models';
import {
  act,
  confirmedCut,
  inboxOf,
  mailTo,
  openShop,
  pushesTo,
  requestCut,
  TUESDAY_AT_TEN,
} from '../../test/commerce';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { FIRST_RETRY, LEASE, MOST_ATTEMPTS } from './deliveries';

let logged = '';
const standIn = useStandIn({
  log: createLog('warn', { write: (line) => (logged += line) }),
});
let shop;

beforeEach(async () => {
  logged = '';
  shop = await openShop(standIn.api);
});

const breakChannel = (channel: 'mail' | 'push') =>
  vi
    .spyOn(standIn.context[channel], 'send')
    .mockRejectedValue(new Error(`Cannot reach ${shop.client.email}`));

async function runJobsAfter(delay: number) {
  await standIn.api.setClock(toIso(standIn.context.clock.now() + delay));
  await standIn.api.runJobs();
}

/** Booked by staff, so that the client alone is told. */
const walkIn = () =>
  succeeds(
    requestCut({ ...shop, client: shop.owner }, TUESDAY_AT_TEN, {
      clientProfileId: shop.client.clientProfile.id,
    }),
  );

describe('delivery', () => {
  test('a mail outage fails no booking and repeats no push, and the mail follows once', async () => {
    const outage = breakChannel('mail');
    await confirmedCut(shop);
    expect(await pushesTo(shop.client)).toHaveLength(1);
    await runJobsAfter(HOUR);
    expect(await mailTo(shop.client)).toEqual([]);

    outage.mockRestore();
    await runJobsAfter(HOUR);
    await runJobsAfter(HOUR);
    expect(await mailTo(shop.client)).toHaveLength(1);
    expect(await pushesTo(shop.client)).toHaveLength(1);
    expect(logged).toContain('not taken');
    expect(logged).not.toContain(shop.client.email);
  });

  test('a mail server that hangs does not delay pushes', async () => {
    let answer;
    const hanging = new Promise<void>((resolve) => (answer = resolve));
    const send = vi
      .spyOn(standIn.context.mail, 'send')
      .mockReturnValue(hanging);
    const booking = await walkIn();
    await expect.poll(() => send.mock.calls).toHaveLength(1);
    await act(shop.owner, booking, 'cancel', { reason: 'Ill' });
    await expect
      .poll(() => standIn.api.pushes(shop.client.user.id))
      .toHaveLength(2);
    answer();
  });

  test('a push outage repeats no mail', async () => {
    const outage = breakChannel('push');
    await walkIn();
    expect(await mailTo(shop.client)).toHaveLength(1);
    outage.mockRestore();
    await runJobsAfter(HOUR);
    expect(await pushesTo(shop.client)).toHaveLength(1);
    expect(await mailTo(shop.client)).toHaveLength(1);
  });

  test('each retry waits twice as long as the last', async () => {
    const outage = breakChannel('mail');
    await walkIn();
    const attempts: number[] = [];
    for (const delay of [0, FIRST_RETRY - 1, 1, 2 * FIRST_RETRY - 1, 1]) {
      await runJobsAfter(delay);
      attempts.push(outage.mock.calls.length);
    }
    expect(attempts).toEqual([1, 1, 2, 2, 3]);
  });

  test('gives up in the end, and the list still has the notification', async () => {
    breakChannel('mail');
    await walkIn();
    await standIn.api.runJobs();
    await standIn.context.db
      .update(deliveries)
      .set({ attempts: MOST_ATTEMPTS - 1 });
    await runJobsAfter(HOUR);
    expect(await standIn.context.db.$count(deliveries)).toBe(0);
    expect(logged).toContain('Gave up');
    expect(await inboxOf(shop.client)).toHaveLength(1);
  });

  test('a retry does not put an older message after a newer one', async () => {
    const outage = breakChannel('mail');
    const booking = await walkIn();
    await standIn.api.runJobs();
    outage.mockRestore();
    await act(shop.owner, booking, 'cancel', { reason: 'Ill' });
    await standIn.api.runJobs();
    await runJobsAfter(MINUTE);
    expect((await mailTo(shop.client)).map(({ subject }) => subject)).toEqual([
      'Sharp Corner: Appointment booked',
      'Sharp Corner: Appointment cancelled',
    ]);
  });

  test('one address that is refused holds up nobody else', async () => {
    const { mail } = standIn.context;
    const { send } = mail;
    mail.send = (message) =>
      message.to === shop.owner.email
        ? Promise.reject(new Error('550'))
        : send(message);
    await confirmedCut(shop);
    expect(await mailTo(shop.a.account)).toHaveLength(1);
    expect(await mailTo(shop.client)).toHaveLength(1);
  });

  test('what a dead process had claimed is sent once its lease is over', async () => {
    const outage = breakChannel('push');
    await walkIn();
    await standIn.api.runJobs();
    outage.mockRestore();
    const retryAt = toIso(standIn.context.clock.now() + LEASE);
    await standIn.context.db.update(deliveries).set({ retryAt });
    await runJobsAfter(LEASE - 1);
    expect(await pushesTo(shop.client)).toEqual([]);
    await runJobsAfter(1);
    expect(await pushesTo(shop.client)).toHaveLength(1);
  });

  test('a clock that has gone back holds nothing up', async () => {
    await walkIn();
    await runJobsAfter(-1000 * HOUR);
    expect(await standIn.api.pushes(shop.client.user.id)).toHaveLength(1);
  });

  test.each([
    [
      'moved',
      (booking) =>
        act(shop.owner, booking, 'reschedule', {
          startAt: '2027-02-09T12:00:00Z',
        }),
    ],
    ['been cancelled', (booking) => act(shop.client, booking, 'cancel')],
    ['started', () => standIn.api.setClock(TUESDAY_AT_TEN)],
  ])(
    'a waiting reminder is dropped once the booking has %s',
    async (_, happen) => {
      const booking = await walkIn();
      await standIn.api.runJobs();
      const outages = [breakChannel('push'), breakChannel('mail')];
      await standIn.api.setClock('2027-02-08T13:00:00Z');
      await standIn.api.runJobs();
      expect((await inboxOf(shop.client))[0].kind).toBe('reminder');

      await happen(booking);
      outages.forEach((outage) => outage.mockRestore());
      await runJobsAfter(HOUR);
      expect(await pushesTo(shop.client, 'reminder')).toEqual([]);
      expect(
        JSON.stringify([await mailTo(shop.client), await inboxOf(shop.client)]),
      ).not.toContain('reminder');
    },
  );
});
