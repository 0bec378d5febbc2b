import { DAY, toIso } from '@barbershop/core';
import { describe, expect, test, vi } from 'vitest';
import { startJobs } from '.';
import { memberships } from '../models';
import {
  act,
  confirmedCut,
  inboxOf,
  mailTo,
  openShop,
  pushesTo,
  readMembership,
  requestCut,
  sellAtDesk,
  TUESDAY_AT_TEN,
} from '../test/commerce';
import { grantMembership, succeeds } from '../test/fixtures';
import { START_OF_TESTS } from '../test/stand-in';
import { useShop } from '../test/use-shop';
import { NOTIFICATIONS_KEPT_DAYS } from './clean-up';

const { standIn, shop } = useShop({}, openShop);

/** Runs the jobs twice, since a second run must add nothing. */
async function pushesAt(now: string, kind = 'reminder') {
  await standIn.api.setClock(now);
  await standIn.api.runJobs();
  return pushesTo(shop.client, kind);
}

const grant = (terms) =>
  grantMembership(shop, shop.client.clientProfile.id, terms);
const move = (booking, startAt) =>
  act(shop.owner, booking, 'reschedule', { startAt });

describe('appointment reminders', () => {
  test('go out once, a day ahead, by push and e-mail', async () => {
    const { id } = await confirmedCut(shop);
    expect(await pushesAt('2027-02-08T08:59:59Z')).toEqual([]);
    expect(await pushesAt('2027-02-08T09:00:00Z')).toEqual([
      {
        kind: 'reminder',
        refId: id,
        title: 'Appointment reminder',
        body: 'Cut with A at Sharp Corner, Tue 9 Feb, 10:00.',
      },
    ]);
    expect(await pushesAt('2027-02-09T08:00:00Z')).toHaveLength(1);
    expect((await mailTo(shop.client)).at(-1).subject).toContain('reminder');
  });

  test("follow the salon's own notice", async () => {
    await succeeds(
      shop.owner.api.patch(`/salons/${shop.salon.id}`, {
        reminderHoursBefore: 2,
      }),
    );
    await confirmedCut(shop);
    expect(await pushesAt('2027-02-09T06:59:00Z')).toEqual([]);
    expect(await pushesAt('2027-02-09T07:00:00Z')).toHaveLength(1);
  });

  test('skip a cancelled booking, and give a moved one its current time', async () => {
    const cancelled = await confirmedCut(shop, '2027-02-09T08:00:00Z');
    const moved = await confirmedCut(shop, '2027-02-09T08:30:00Z');
    const left = await confirmedCut(shop, '2027-02-09T10:00:00Z');
    await act(shop.owner, cancelled, 'cancel', { reason: 'Ill' });
    await move(moved, '2027-02-11T09:00:00Z');
    await pushesAt('2027-02-08T12:00:00Z');
    expect(await pushesAt('2027-02-10T12:00:00Z')).toMatchObject([
      { refId: left.id, body: expect.stringContaining('Tue 9 Feb, 11:00') },
      { refId: moved.id, body: expect.stringContaining('Thu 11 Feb, 10:00') },
    ]);
  });

  test("tell the salon's time, as the move does, in summer too", async () => {
    await move(await confirmedCut(shop), '2027-03-30T08:00:00Z');
    await pushesAt('2027-03-29T12:00:00Z');
    const body = expect.stringContaining('Tue 30 Mar, 10:00');
    expect((await pushesTo(shop.client)).slice(-2)).toMatchObject([
      { title: 'Appointment moved', body },
      { kind: 'reminder', body },
    ]);
  });

  test('go out again for a booking moved after its first', async () => {
    const booking = await confirmedCut(shop);
    await pushesAt('2027-02-08T12:00:00Z');
    await move(booking, '2027-02-12T09:00:00Z');
    expect(await pushesAt('2027-02-11T12:00:00Z')).toHaveLength(2);
  });

  test('never go out for a pending booking, or after the start', async () => {
    await succeeds(requestCut(shop));
    await confirmedCut(shop, '2027-02-11T09:00:00Z');
    expect(await pushesAt('2027-02-08T12:00:00Z')).toEqual([]);
    expect(await pushesAt('2027-02-11T09:00:00Z')).toEqual([]);
  });

  test('do not follow a booking made, confirmed or moved inside the window', async () => {
    const pending = await succeeds(requestCut(shop));
    const far = await confirmedCut(shop, '2027-02-20T09:00:00Z');
    await standIn.api.setClock('2027-02-08T15:00:00Z');
    await act(shop.owner, pending, 'confirm');
    await move(far, '2027-02-09T10:00:00Z');
    await confirmedCut(shop, '2027-02-09T11:00:00Z');
    expect(await pushesAt('2027-02-09T08:00:00Z')).toEqual([]);
  });

  test('pass over a client with no account', async () => {
    await succeeds(
      requestCut({ ...shop, client: shop.owner }, '2027-02-09T08:00:00Z', {
        newClient: { name: 'Walk In' },
      }),
    );
    await confirmedCut(shop);
    expect(await pushesAt('2027-02-08T12:00:00Z')).toHaveLength(1);
  });
});

describe('membership jobs', () => {
  const EXPIRING = 'membership_expiring';

  test('the expiry reminder goes out once, 7 days ahead', async () => {
    const { id } = await succeeds(sellAtDesk(shop));
    expect(await pushesAt('2027-02-24T08:59:59Z', EXPIRING)).toEqual([]);
    expect(await pushesAt('2027-02-24T09:00:00Z', EXPIRING)).toEqual([
      {
        kind: EXPIRING,
        refId: id,
        title: 'Your membership ends soon',
        body: 'Five visits at Sharp Corner ends on Wed 3 Mar, 10:00. You have 5 visits left.',
      },
    ]);
    expect(await pushesAt('2027-02-27T09:00:00Z', EXPIRING)).toHaveLength(1);
  });

  test('it needs visits left on a membership that is still running', async () => {
    const booked = await grant({ visits: 1 });
    await confirmedCut(shop, '2027-03-01T09:00:00Z', {
      membershipId: booked.id,
    });
    await shop.owner.api.post(`/memberships/${(await grant({})).id}/refund`);
    await grant({ validityDays: 10 });
    expect(await pushesAt('2027-02-25T09:00:00Z', EXPIRING)).toEqual([]);
  });

  test.each([
    ['en', { 1: 'You have 1 visit left.', 2: 'You have 2 visits left.' }],
    [
      'pl',
      {
        1: 'Została Ci 1 wizyta.',
        2: 'Zostały Ci 2 wizyty.',
        5: 'Zostało Ci 5 wizyt.',
        12: 'Zostało Ci 12 wizyt.',
        21: 'Zostało Ci 21 wizyt.',
        22: 'Zostały Ci 22 wizyty.',
      },
    ],
  ])('it counts the visits in good %s', async (locale, sentences) => {
    await shop.client.api.patch('/me', { locale });
    const expected = {};
    for (const [visits, sentence] of Object.entries(sentences))
      expected[(await grant({ visits: Number(visits) })).id] =
        expect.stringContaining(sentence);
    const pushes = await pushesAt('2027-02-25T09:00:00Z', EXPIRING);
    expect(
      Object.fromEntries(pushes.map(({ refId, body }) => [refId, body])),
    ).toEqual(expected);
  });

  test('using the last visit sends the exhausted notice', async () => {
    const { id } = await grant({ visits: 1 });
    const booking = await confirmedCut(shop, TUESDAY_AT_TEN, {
      membershipId: id,
    });
    expect(
      await pushesAt('2027-02-09T10:00:00Z', 'membership_exhausted'),
    ).toEqual([]);
    await act(shop.owner, booking, 'complete');
    expect(await pushesTo(shop.client, 'membership_exhausted')).toMatchObject([
      {
        refId: id,
        body: 'You have used the last visit of Five visits at Sharp Corner.',
      },
    ]);
  });

  test('expiry is stored, and a visit booked before it can still be completed', async () => {
    const membership = await succeeds(sellAtDesk(shop));
    const booking = await confirmedCut(shop, '2027-03-03T08:30:00Z', {
      membershipId: membership.id,
    });
    const storedAt = async (now) => {
      await pushesAt(now);
      return (await standIn.context.db.select().from(memberships))[0].status;
    };
    expect(await storedAt('2027-03-03T08:59:59Z')).toBe('active');
    expect(await storedAt(membership.expiresAt)).toBe('expired');
    await act(shop.owner, booking, 'complete');
    expect(await readMembership(shop.client, membership)).toMatchObject({
      status: 'expired',
      visitsUsed: 1,
      visitsReserved: 0,
    });
  });
});

describe('running jobs', () => {
  test('old notifications are pruned', async () => {
    await confirmedCut(shop);
    const lastKept = Date.parse(START_OF_TESTS) + NOTIFICATIONS_KEPT_DAYS * DAY;
    await pushesAt(toIso(lastKept));
    expect(await inboxOf(shop.client)).toHaveLength(1);
    await pushesAt(toIso(lastKept + 1));
    expect(await inboxOf(shop.client)).toEqual([]);
  });

  test('a scheduled server needs no asking, and a hanging processor holds up no reminder', async () => {
    await confirmedCut(shop);
    await standIn.api.setClock('2027-02-08T12:00:00Z');
    let answer;
    vi.spyOn(standIn.context.processor, 'resendEvents').mockReturnValue(
      new Promise((resolve) => (answer = resolve)),
    );
    const stop = startJobs(standIn.context, { scheduled: true });
    try {
      await expect
        .poll(() => standIn.api.pushes(shop.client.user.id))
        .toMatchObject([{}, { kind: 'reminder' }]);
    } finally {
      answer();
      await stop();
    }
  });
});
