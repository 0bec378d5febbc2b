import { LIMITS } from '@barbershop/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { staffMembers } from '../../models';
import {
  book,
  everyDay,
  joinAsClient,
  mailedCode,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { mailThroughSmtp } from '../../test/smtp';
import { useStandIn } from '../../test/stand-in';
import { findEverywhere } from '../../test/tables';

const standIn = useStandIn();
const email = 'cezary@example.com';
let shop;
let team;

beforeEach(async () => {
  shop = await openSalon(standIn.api);
  team = `/salons/${shop.salon.id}/staff`;
});

const add = (overrides = {}) =>
  shop.owner.api.post(team, {
    name: 'C',
    email,
    serviceIds: [shop.cut.id],
    workingHours: everyDay(),
    ...overrides,
  });
const change = (id, input) => shop.owner.api.patch(`${team}/${id}`, input);
const signUpAsBarber = (address = email) =>
  signUp(standIn.api, 'staff', { email: address });
const subjects = async (to = email) =>
  (await standIn.api.mail(to)).map(({ subject }) => subject);

describe('an invitation', () => {
  it('leads the barber to their own column, which is bookable meanwhile', async () => {
    const member = await succeeds(add({ email: ' Cezary@Example.com' }));
    expect(await subjects()).toEqual(['Join the team at Sharp Corner']);
    const booking = await book(shop.owner, shop, '2027-02-09T09:00:00Z', {
      staffId: member.id,
      newClient: { name: 'Jan' },
    });
    const barber = await signUpAsBarber();
    const { body } = await barber.api.get(
      `/salons/${shop.salon.id}/calendar?from=2027-02-09&to=2027-02-09`,
    );
    expect(body).toMatchObject({
      staff: [{ id: member.id, userId: barber.user.id }],
      appointments: [{ id: booking.id }],
    });
  });

  it('does not tell the owner that an address has an account', async () => {
    const { a } = await openSalon(standIn.api);
    const seen = async (address) => {
      const { id, ...added } = await succeeds(add({ email: address }));
      await standIn.api.runJobs();
      const listed = (await shop.owner.api.get(team)).body.items.at(-1);
      const { status } = await change(id, { email: '' });
      return [{ ...added, email: '' }, listed.userId, status];
    };
    expect(await seen(a.email)).toEqual(await seen(email));
    expect((await a.account.api.get('/salons')).body.items).toHaveLength(1);
  });

  it.each([
    ['opens the app', ({ api }) => api.get('/salons')],
    [
      'signs in',
      ({ api, email, password }) =>
        api.post('/auth/login', { email, password }),
    ],
    [
      'resets their password',
      async ({ api, email, password }) =>
        api.post('/auth/reset', {
          email,
          password,
          code: await mailedCode(api, email),
        }),
    ],
  ])('links an existing barber who %s', async (_, arrive) => {
    const { a } = await openSalon(standIn.api);
    const { id } = await succeeds(add({ email: a.email }));
    await succeeds(arrive(a.account));
    expect((await shop.owner.api.get(team)).body.items.at(-1)).toMatchObject({
      id,
      userId: a.userId,
    });
  });

  it('shows an existing barber the salon at once, and writes in their language', async () => {
    const { a } = await openSalon(standIn.api);
    await a.account.api.patch('/me', { locale: 'pl' });
    const { id } = await succeeds(add({ email: a.email }));
    const { items } = await succeeds(a.account.api.get('/salons'));
    expect(items.map(({ myStaffId }) => myStaffId).sort()).toEqual(
      [a.id, id].sort(),
    );
    expect((await subjects(a.email)).at(-1)).toBe(
      'Dołącz do zespołu: Sharp Corner',
    );
  });

  it('gives an existing barber the front desk in the first answer', async () => {
    const { a } = await openSalon(standIn.api);
    const { id } = await succeeds(add({ email: a.email, frontDesk: true }));
    const { items } = await succeeds(a.account.api.get('/salons'));
    expect(items.find(({ myStaffId }) => myStaffId === id).myRole).toBe(
      'front_desk',
    );
  });

  it('is erased with the account of a barber who never saw it', async () => {
    const { a } = await openSalon(standIn.api);
    await succeeds(add({ email: a.email }));
    await succeeds(a.account.api.delete('/me'));
    expect(await findEverywhere(standIn.context.db, [a.email])).toEqual([]);
  });

  it("gives nothing to a client's account at that address", async () => {
    const client = await signUp(standIn.api, 'client', { email });
    expect((await add()).body.userId).toBeNull();
    expect((await client.api.get('/salons')).body.items).toEqual([]);
  });

  it('is kept while the mail server is down, and sent once when it is back', async () => {
    const send = vi
      .spyOn(standIn.context.mail, 'send')
      .mockRejectedValue(new Error('down'));
    expect((await succeeds(add())).invitation).toBe('queued');
    await standIn.api.runJobs();
    send.mockRestore();
    await standIn.api.setClock('2027-02-01T09:01:00Z');
    await standIn.api.runJobs();
    await standIn.api.runJobs();
    expect(await subjects()).toHaveLength(1);
  });

  it("crosses a real SMTP server with the salon's name as plain text", async () => {
    const smtp = await mailThroughSmtp(standIn);
    const name = 'Żyleta <b>\r\nBcc: eve@example.com';
    await succeeds(shop.owner.api.patch(`/salons/${shop.salon.id}`, { name }));
    await succeeds(add());
    expect(smtp.received).toMatchObject([
      {
        to: email,
        subject: 'Join the team at Żyleta <b> Bcc: eve@example.com',
      },
    ]);
  });

  it('moves to a corrected address, and is not repeated by other changes', async () => {
    const { id } = await succeeds(add({ email: 'typo@example.com' }));
    await succeeds(change(id, { email }));
    await succeeds(change(id, { email, name: 'Cezary' }));
    expect(await subjects()).toHaveLength(1);
    await expect(signUpAsBarber('typo@example.com')).rejects.toThrow(
      'invitation_needed',
    );
    await signUpAsBarber();
  });

  it('is withdrawn by deactivation, and sent again on reactivation', async () => {
    const { id } = await succeeds(add());
    await succeeds(change(id, { active: false }));
    await expect(signUpAsBarber()).rejects.toThrow('invitation_needed');
    await succeeds(change(id, { active: true }));
    expect((await subjects()).at(-1)).toBe('Join the team at Sharp Corner');
    await signUpAsBarber();
  });

  it('cannot go to an address on the team, or replace one that has signed up', async () => {
    for (const refused of [
      await add({ email: shop.a.email.toUpperCase() }),
      await add({ email: shop.owner.email }),
      await change(shop.a.id, { email }),
    ]) {
      expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([
        400,
        ['email'],
      ]);
    }
    expect((await change(shop.a.id, { email: shop.a.email })).status).toBe(200);
  });
});

describe('the team', () => {
  it('is listed in joining order, with addresses only for the owner', async () => {
    const client = await joinAsClient(standIn.api, shop.salon);
    await succeeds(change(shop.b.id, { active: false }));
    await succeeds(change(shop.a.id, {}));
    const list = async ({ api }) =>
      (await api.get(team)).body.items.map((m) => [m.name, m.email]);
    expect(await list(shop.owner)).toEqual([
      ['Olga Owner', shop.owner.email],
      ['A', shop.a.email],
      ['B', shop.b.email],
    ]);
    expect(await list(shop.a.account)).toEqual([
      ['Olga Owner', undefined],
      ['A', undefined],
      ['B', undefined],
    ]);
    expect(await list(client)).toEqual([
      ['Olga Owner', undefined],
      ['A', undefined],
    ]);
  });

  it('shuts a deactivated barber out at once, and flags their bookings', async () => {
    const { id } = await book(shop.owner, shop, '2027-02-09T09:00:00Z', {
      newClient: { name: 'Jan' },
    });
    const read = ({ api }) => api.get(`/appointments/${id}`);
    await succeeds(change(shop.a.id, { active: false }));
    expect((await read(shop.a.account)).status).toBe(404);
    expect((await read(shop.owner)).body).toMatchObject({
      staffName: 'A',
      needsAttention: true,
    });
    await succeeds(change(shop.a.id, { active: true }));
    expect((await read(shop.a.account)).body.needsAttention).toBe(false);
  });

  it('keeps its owner', async () => {
    const { body } = await change(shop.salon.myStaffId, { active: false });
    expect(body.error.code).toBe('owner_stays_active');
  });

  it('takes no role or account from the request', async () => {
    const { body } = await add({ role: 'owner', userId: shop.b.userId });
    expect(body).toMatchObject({ role: 'barber', userId: null });
  });

  it('does not grow past its limit', async () => {
    const filler = {
      salonId: shop.salon.id,
      name: 'X',
      serviceIds: [],
      workingHours: [],
    };
    await standIn.context.db
      .insert(staffMembers)
      .values(Array(LIMITS.staffPerSalon - 4).fill(filler));
    expect((await add({ email: '' })).status).toBe(201);
    expect((await add()).body.error.code).toBe('limit_reached');
  });
});
