import { expect, it, vi } from 'vitest';
import { attempts } from '../../models';
import {
  PASSWORD,
  mailedCode,
  newEmail,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { RATE_LIMITS, countAttempt, networkOf } from './rate-limits';

const standIn = useStandIn({ rateLimits: true });

// From a range that is kept for documentation; it is only ever header text.
const NETWORK = '192.0.2.1';
const proxied = { headers: { 'x-forwarded-for': NETWORK } };

const signIn = (email, password = 'a wrong one') =>
  standIn.api.post('/auth/login', { email, password }, proxied);
const askForCode = (email) => standIn.api.post('/auth/code', { email });

/** How many of `count` requests at once got each status. */
async function tally(count, request) {
  const statuses = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, request),
  )) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

async function waitAfter(request) {
  const { status, headers } = await request;
  return [status, headers.get('retry-after')];
}

async function leaveOneAttempt(limit, subject) {
  for (let count = 1; count < RATE_LIMITS[limit].max; count++) {
    await countAttempt(standIn.context, { [limit]: subject });
  }
}

it('locks an address for a quarter hour after ten wrong passwords, known or not', async () => {
  const { email } = await signUp(standIn.api, 'client');
  expect(await tally(13, () => signIn(email))).toEqual({ 401: 10, 429: 3 });
  expect(await tally(13, () => signIn('nobody@example.com'))).toEqual({
    401: 10,
    429: 3,
  });
  await standIn.api.setClock('2027-02-01T09:05:00Z');
  expect(await waitAfter(signIn(email, PASSWORD))).toEqual([429, '600']);
  await standIn.api.setClock('2027-02-01T09:15:00Z');
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

it('lets many devices sign in to one account at once', async () => {
  const { email } = await signUp(standIn.api, 'owner');
  expect(await tally(60, () => signIn(email, PASSWORD))).toEqual({ 200: 60 });
});

it('lifts a lock on a password reset', async () => {
  const { api, email } = await signUp(standIn.api, 'client');
  await leaveOneAttempt('wrongPasswordsByAsker', email);
  expect(await tally(2, () => signIn(email))).toEqual({ 401: 1, 429: 1 });
  const code = await mailedCode(api, email);
  await succeeds(api.post('/auth/reset', { email, code, password: PASSWORD }));
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

it('counts only wrong passwords against a network', async () => {
  const { email } = await signUp(standIn.api, 'client');
  await leaveOneAttempt('wrongPasswordsByNetwork', NETWORK);
  for (let count = 0; count < 3; count++)
    await succeeds(signIn(email, PASSWORD));
  expect(await tally(3, () => signIn(newEmail()))).toEqual({ 401: 1, 429: 2 });
});

it('limits the codes for one address, by quarter hour and by day', async () => {
  for (const hour of [10, 11, 12, 13]) {
    await standIn.api.setClock(`2027-02-01T${hour}:00:00Z`);
    expect(await tally(6, () => askForCode('jan@example.com'))).toEqual({
      204: 5,
      429: 1,
    });
  }
  await standIn.api.setClock('2027-02-01T14:00:00Z');
  expect(await waitAfter(askForCode('jan@example.com'))).toEqual([
    429,
    String(20 * 3600),
  ]);
  expect(await standIn.api.mail('jan@example.com')).toHaveLength(20);
});

it('limits the codes, and the wrong guesses, of one network', async () => {
  expect(await tally(102, () => askForCode(newEmail()))).toEqual({
    204: 100,
    429: 2,
  });
  const guess = () =>
    standIn.api.post(
      '/auth/reset',
      {
        email: newEmail(),
        code: '123456',
        password: PASSWORD,
      },
      proxied,
    );
  expect(await tally(52, guess)).toEqual({ 400: 50, 429: 2 });
});

it('does not count codes that the mail server refused', async () => {
  const send = vi
    .spyOn(standIn.context.mail, 'send')
    .mockRejectedValue(new Error('down'));
  for (let count = 0; count < 6; count++) {
    expect((await askForCode('jan@example.com')).status).toBe(503);
  }
  send.mockRestore();
  expect((await askForCode('jan@example.com')).status).toBe(204);
});

it("limits an owner's invitations, and saves nothing past the limit", async () => {
  const { salon, owner } = await openSalon(standIn.api);
  await standIn.api.setClock('2027-02-03T09:00:00Z');
  await leaveOneAttempt('dailyInvitationsBySender', owner.email);
  const team = `/salons/${salon.id}/staff`;
  const invite = () =>
    owner.api.post(team, {
      name: 'C',
      email: newEmail(),
      serviceIds: [],
      workingHours: [],
    });
  expect(await tally(2, invite)).toEqual({ 201: 1, 429: 1 });
  expect((await owner.api.get(team)).body.items).toHaveLength(4);
});

it('stores no address, and clears counters away once they lapse', async () => {
  const { api, context } = standIn;
  await askForCode('jan@example.com');
  const stored = await context.db.select().from(attempts);
  expect(stored).toHaveLength(3);
  expect(JSON.stringify(stored)).not.toMatch(/example\.com|127\.0/);
  await api.setClock('2027-02-02T09:00:00Z');
  await api.runJobs();
  expect(await context.db.$count(attempts)).toBe(0);
});

it('counts an IPv6 subnet as one network', () => {
  const [first, sibling, stranger] = [
    '2001:db8::1',
    '2001:db8:0:1::2',
    '2001:db9::1',
  ].map((address) => networkOf({ address }));
  expect(first).toBe(sibling);
  expect(first).not.toBe(stranger);
});
