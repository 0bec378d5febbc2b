import { beforeEach, describe, expect, it } from 'vitest';
import { outcome } from '../../test/bookings';
import {
  PASSWORD,
  everyDay,
  newEmail,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { RATE_LIMITS } from './rate-limits';

const standIn = useStandIn({ rateLimits: true });

// From a range that is kept for documentation; they are only ever header text.
const from = (host) => ({ headers: { 'x-forwarded-for': `192.0.2.${host}` } });

async function repeat(count, request) {
  const statuses = [];
  for (let index = 0; index < count; index++)
    statuses.push((await request(index)).status);
  return statuses;
}

describe("a stranger who knows the owner's address", () => {
  const email = 'olga@example.com';
  const password = 'a brand new password';
  const post = (step, body, options?) =>
    standIn.api.post(`/auth/${step}`, { email, ...body }, options);
  const latest = async (pattern) =>
    (await standIn.api.mail(email)).at(-1).text.match(pattern)?.[0];
  const longCode = () => latest(/\b[\da-f]{40}\b/);
  const guessCodes = () =>
    repeat(5, (index) => post('reset', { code: `00000${index}`, password }));
  let deviceTokens;

  beforeEach(async () => {
    await signUp(standIn.api, 'owner', { email });
    const session = await succeeds(post('login', { password: PASSWORD }));
    deviceTokens = [session.deviceToken];
  });

  it('cannot keep a known device from signing in, whose own guesses are bounded too', async () => {
    await repeat(10, () => post('login', { password: 'a guess' }));
    expect((await post('login', { password: PASSWORD })).status).toBe(429);
    await succeeds(post('login', { password: PASSWORD, deviceTokens }));

    const guess = () => post('login', { password: 'a guess', deviceTokens });
    expect((await repeat(11, guess)).slice(-2)).toEqual([401, 429]);
  });

  it("gains no guesses by a forged header, a tag or their own account's device token", async () => {
    const other = await signUp(standIn.api, 'client');
    const { deviceToken } = await succeeds(
      post('login', { email: other.email, password: PASSWORD }),
    );
    const guess = (index) =>
      post(
        'login',
        { password: 'a guess', deviceTokens: [deviceToken] },
        from(index),
      );
    expect((await repeat(11, guess)).slice(-2)).toEqual([401, 429]);
    const tagged = { email: 'olga+1@example.com', password: 'a guess' };
    expect((await post('login', tagged)).status).toBe(429);
  });

  it("can neither replace nor use up a known device's code", async () => {
    await succeeds(post('code', { deviceTokens }));
    const code = await latest(/\b\d{6}\b/);
    expect(await repeat(6, () => post('code'))).toContain(429);
    await guessCodes();
    await succeeds(post('reset', { code, password, deviceTokens }));
    await succeeds(post('code', { deviceTokens }));
  });

  it('cannot spoil the long code, which works once on any device', async () => {
    await succeeds(post('code'));
    const code = await longCode();
    await repeat(5, () => post('code'));
    await guessCodes();
    const short = await latest(/\b\d{6}\b/);
    expect((await post('reset', { code: short, password })).status).toBe(400);
    expect(await repeat(2, () => post('reset', { code, password }))).toEqual([
      200, 400,
    ]);
  });

  it("cannot bar a reset by using up the day's codes, or flood the mailbox", async () => {
    for (const hour of [10, 11, 12, 13]) {
      await standIn.api.setClock(`2027-02-01T${hour}:00:00Z`);
      await repeat(5, (tag) =>
        post('code', { email: `olga+${tag}@example.com` }),
      );
    }
    await standIn.api.setClock('2027-02-01T20:00:00Z');
    const before = (await standIn.api.mail(email)).length;
    expect(await repeat(3, () => post('code'))).toEqual([429, 429, 429]);
    expect(await standIn.api.mail(email)).toHaveLength(before + 1);
    await succeeds(post('reset', { code: await longCode(), password }));
  });

  it("cannot use a long code that is old, stretched or another account's", async () => {
    const other = await signUp(standIn.api, 'client');
    await succeeds(post('code'));
    const code = await longCode();
    expect(
      (await post('reset', { email: other.email, code, password })).status,
    ).toBe(400);
    await standIn.api.setClock('2027-02-01T11:00:00Z');
    for (const tried of [code, `f${code.slice(1)}`])
      expect((await post('reset', { code: tried, password })).status).toBe(400);
  });

  it.each([
    ['names each caller', from(1), from(2)],
    ['names nobody', {}, {}],
  ])(
    'locks nobody out behind a local proxy that %s',
    async (_, stranger, owner) => {
      const guess = () =>
        post('login', { email: newEmail(), password }, stranger);
      await Promise.all(Array.from({ length: 51 }, guess));
      expect((await post('login', { password: PASSWORD }, owner)).status).toBe(
        200,
      );
    },
  );
});

describe('signing up as an owner', () => {
  const tryAs = (role, email = newEmail()) =>
    signUp(standIn.api, role, { email }).then(
      () => 'taken',
      ({ message }) => message.match(/"code":"(\w+)"/)[1],
    );

  it('is free for the first only, also when several try at once', async () => {
    standIn.context.owners = [];
    const results = await Promise.all([1, 2, 3].map(() => tryAs('owner')));
    expect(results.sort()).toEqual([
      'owner_not_listed',
      'owner_not_listed',
      'taken',
    ]);
    expect(await tryAs('client')).toBe('taken');
  });

  it('stays closed after the first has left, but for listed addresses', async () => {
    standIn.context.owners = ['second@example.com'];
    await succeeds((await signUp(standIn.api, 'owner')).api.delete('/me'));
    expect(await tryAs('owner')).toBe('owner_not_listed');
    expect(await tryAs('owner', 'Second@Example.com')).toBe('taken');
  });
});

describe('invitations', () => {
  async function newOwner(email = newEmail()) {
    const { api } = await signUp(standIn.api, 'owner', { email });
    const salon = await succeeds(
      api.post('/salons', {
        name: 'Any text',
        city: 'Łódź',
        timeZone: 'UTC',
        openingHours: everyDay(),
      }),
    );
    const team = `/salons/${salon.id}/staff`;
    const barber = await succeeds(
      api.post(team, { name: 'C', serviceIds: [], workingHours: [] }),
    );
    return {
      invite: (email) => api.patch(`${team}/${barber.id}`, { email }),
      async leave() {
        await succeeds(api.post(`/salons/${salon.id}/close`));
        await succeeds(api.delete('/me'));
      },
    };
  }

  it("are limited by the sender's mailbox, across deletion", async () => {
    const first = await newOwner('spam@example.com');
    const { max } = RATE_LIMITS.dailyInvitationsBySender;
    const statuses = await repeat(max + 1, () => first.invite(newEmail()));
    expect(statuses.slice(-2)).toEqual([200, 429]);
    await first.leave();
    const again = await newOwner('spam+2@example.com');
    expect(await outcome(again.invite(newEmail()))).toBe('429 rate_limited');
  });

  it("are limited by the recipient's mailbox, whoever sends them", async () => {
    const first = await newOwner();
    await repeat(5, (tag) => first.invite(`jan+${tag}@example.com`));
    const second = await newOwner();
    expect(await outcome(second.invite('jan@example.com'))).toBe(
      '429 rate_limited',
    );
    expect(await outcome(second.invite(newEmail()))).toBe('200');
  });

  it('tell an address with a client account why it cannot join', async () => {
    const { email } = await signUp(standIn.api, 'client');
    await succeeds((await newOwner()).invite(email));
    expect((await standIn.api.mail(email)).at(-1).text).toContain(
      'cannot join a team',
    );
    await expect(signUp(standIn.api, 'staff', { email })).rejects.toThrow(
      'cannot_join_team',
    );
  });
});
