import { endpoints, LIMITS } from '@barbershop/core';
import { describe, expect, test, vi } from 'vitest';
import { BOOKING_TOPICS, MEMBERSHIP_TOPICS, deliveries } from '../../models';
import {
  act,
  confirmedCut,
  inboxOf,
  mailTo,
  openShop,
  pushesTo,
  requestCut,
  sellAtDesk,
} from '../../test/commerce';
import { signUp, succeeds } from '../../test/fixtures';
import { START_OF_TESTS } from '../../test/stand-in';
import { useShop } from '../../test/use-shop';
import { queueBookingNotices } from './booking-notices';
import { queueMembershipNotices } from './membership-notices';
import { TOKENS_PER_USER } from './push-tokens';

const { standIn, shop } = useShop({}, openShop);

const queue = (news) =>
  queueBookingNotices(standIn.context.db, news, standIn.context.clock.now());

describe('booking updates', () => {
  test('a confirmation reaches the client by itself: by push, by e-mail and in the list', async () => {
    const booking = await succeeds(requestCut(shop));
    const confirmed = await act(shop.a.account, booking, 'confirm');
    const push = {
      kind: 'booking_update',
      refId: booking.id,
      title: 'Appointment confirmed',
      body: 'Cut with A at Sharp Corner, Tue 9 Feb, 10:00.',
    };
    expect(confirmed.status).toBe('confirmed');
    await expect
      .poll(() => standIn.api.pushes(shop.client.user.id))
      .toEqual([push]);
    expect(await mailTo(shop.client)).toMatchObject([
      {
        subject: 'Sharp Corner: Appointment confirmed',
        text: expect.stringContaining(push.body),
      },
    ]);
    const { body } = await shop.client.api.get('/me/notifications');
    expect(body).toEqual(endpoints.listNotifications.response.parse(body));
    expect(body.items).toMatchObject([{ ...push, sentAt: START_OF_TESTS }]);
  });

  test('a request and a cancellation reach the barber and the owner only', async () => {
    await act(shop.client, await succeeds(requestCut(shop)), 'cancel');
    const body = 'Celina Client: Cut with A, Tue 9 Feb, 10:00.';
    for (const account of [shop.owner, shop.a.account]) {
      expect(await pushesTo(account)).toMatchObject([
        { title: 'New booking request', body },
        { title: 'A client cancelled', body },
      ]);
      expect(JSON.stringify(await mailTo(account))).toMatch(
        /New booking request.*A client cancelled/,
      );
    }
    expect(await pushesTo(shop.b.account)).toEqual([]);
  });

  test("a salon's cancellation tells its reason, in the client's language", async () => {
    await shop.client.api.patch('/me', { locale: 'pl' });
    await act(shop.owner, await confirmedCut(shop), 'cancel', {
      reason: 'Awaria prądu',
    });
    expect((await pushesTo(shop.client)).at(-1)).toMatchObject({
      title: 'Wizyta odwołana',
      body: 'Cut (A) w salonie Sharp Corner, wt. 9 lut, 10:00. Powód: Awaria prądu',
    });
  });

  test.each(['en', 'pl'])(
    'every topic has its own whole text in %s',
    async (locale) => {
      for (const { api } of [shop.owner, shop.client])
        await api.patch('/me', { locale });
      const membership = await succeeds(sellAtDesk(shop));
      const { id } = await succeeds(requestCut(shop));
      const { db, clock } = standIn.context;
      const listed = BOOKING_TOPICS.filter((topic) => topic !== 'withdrawn');
      await db.transaction(async (tx) => {
        await queueBookingNotices(
          tx,
          listed.map((topic) => ({ id, topic })),
          clock.now(),
        );
        for (const topic of MEMBERSHIP_TOPICS)
          await queueMembershipNotices(tx, topic, [membership.id], clock.now());
        // Delivery would drop those that are not true of this booking.
        await tx.delete(deliveries);
      });
      const items = [
        ...(await inboxOf(shop.owner)),
        ...(await inboxOf(shop.client)),
      ];
      expect(new Set(items.map(({ title }) => title)).size).toBe(
        listed.length + MEMBERSHIP_TOPICS.length,
      );
      for (const { body } of items)
        expect(body).toMatch(/^(Cut|Celina|.*Five visits).*\.$/);
    },
  );

  test("an erased client's name leaves the staff's lists", async () => {
    await succeeds(requestCut(shop));
    await succeeds(shop.client.api.delete('/me'));
    expect(JSON.stringify(await inboxOf(shop.owner))).not.toContain('Celina');
  });

  test('a deactivated barber no longer reads about bookings', async () => {
    await succeeds(requestCut(shop));
    await succeeds(
      shop.owner.api.patch(`/salons/${shop.salon.id}/staff/${shop.a.id}`, {
        active: false,
      }),
    );
    const { body } = await shop.a.account.api.get('/me/notifications');
    expect(JSON.stringify(body)).not.toContain('Celina');
  });

  test('the list pages, newest first', async () => {
    const booking = await confirmedCut(shop);
    const notice = { id: booking.id, topic: 'moved' };
    await queue(Array(LIMITS.pageSize).fill(notice));
    const first = await succeeds(shop.client.api.get('/me/notifications'));
    const second = await succeeds(
      shop.client.api.get(`/me/notifications?cursor=${first.next}`),
    );
    expect(first.items).toHaveLength(LIMITS.pageSize);
    expect(second).toEqual({
      items: [expect.objectContaining({ title: 'Appointment confirmed' })],
    });
    expect(await pushesTo(shop.client)).toHaveLength(LIMITS.pageSize + 1);
  });
});

describe('the Settings toggles', () => {
  const KINDS = ['booking_update', 'reminder', 'membership_expiring'];

  test.each([
    ['bookingUpdates', ['reminder', 'membership_expiring'], 2],
    ['reminders', ['booking_update', 'membership_expiring'], 2],
    ['memberships', ['booking_update', 'reminder'], 2],
    ['email', KINDS, 0],
  ])(
    '%s off silences only that, and the list keeps everything',
    async (toggle, pushed, mailed) => {
      await shop.client.api.patch('/me', {
        notifications: { [toggle]: false },
      });
      await sellAtDesk(shop);
      await confirmedCut(shop, '2027-02-26T09:00:00Z');
      await standIn.api.setClock('2027-02-25T10:00:00Z');
      const kindsOf = (items) => items.map(({ kind }) => kind);
      expect(kindsOf(await pushesTo(shop.client))).toEqual(pushed);
      expect(await mailTo(shop.client)).toHaveLength(mailed);
      expect(kindsOf(await inboxOf(shop.client)).reverse()).toEqual(KINDS);
    },
  );
});

describe('an open app', () => {
  const wait = (since?) =>
    succeeds(
      shop.client.api.get(
        `/me/pushes${since === undefined ? '' : `?since=${since}`}`,
      ),
    );

  test('gets each push once, and none from before it opened', async () => {
    const booking = await confirmedCut(shop);
    await standIn.api.runJobs();
    const opened = await wait();
    expect(opened.items).toEqual([]);

    const waiting = wait(opened.position);
    await act(shop.owner, booking, 'reschedule', {
      startAt: '2027-02-09T10:00:00Z',
    });
    const moved = await waiting;
    expect(moved.items).toMatchObject([
      { title: 'Appointment moved', refId: booking.id },
    ]);

    await act(shop.owner, booking, 'cancel', { reason: 'Ill' });
    expect((await wait(moved.position)).items).toMatchObject([
      { title: 'Appointment cancelled' },
    ]);
  });

  test('gets nothing that its user has switched off', async () => {
    await shop.client.api.patch('/me', {
      notifications: { bookingUpdates: false },
    });
    await confirmedCut(shop);
    await standIn.api.setClock('2027-02-08T10:00:00Z');
    await standIn.api.runJobs();
    expect((await wait(0)).items).toMatchObject([{ kind: 'reminder' }]);
  });
});

describe('push tokens', () => {
  const register = ({ api }, token) =>
    succeeds(api.post('/me/push-tokens', { token }));
  const tokensOf = async ({ api }) => (await api.get('/me')).body.pushTokens;

  test('go to the transport, once each', async () => {
    const send = vi.spyOn(standIn.context.push, 'send');
    await register(shop.client, 'phone');
    await register(shop.client, 'phone');
    await confirmedCut(shop);
    await standIn.api.runJobs();
    expect(send).toHaveBeenCalledWith(
      expect.objectContaining({
        userId: shop.client.user.id,
        tokens: ['phone'],
      }),
    );
  });

  test('belong to one account at a time', async () => {
    await register(shop.client, 'shared');
    await register(shop.owner, 'shared');
    expect([await tokensOf(shop.client), await tokensOf(shop.owner)]).toEqual([
      [],
      ['shared'],
    ]);

    const accounts = [
      shop.client,
      shop.owner,
      await signUp(standIn.api, 'client'),
    ];
    await Promise.all(
      accounts.flatMap((account) =>
        ['one', 'two', 'shared'].map((token) => register(account, token)),
      ),
    );
    expect((await Promise.all(accounts.map(tokensOf))).flat().sort()).toEqual([
      'one',
      'shared',
      'two',
    ]);
  });

  test('push out the oldest at the limit', async () => {
    const tokens = Array.from(
      { length: TOKENS_PER_USER + 1 },
      (_, index) => `device ${index}`,
    );
    for (const token of tokens) await register(shop.client, token);
    expect(await tokensOf(shop.client)).toEqual(tokens.slice(1));
  });
});
