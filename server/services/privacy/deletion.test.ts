import { beforeEach, describe, expect, it } from 'vitest';
import { connectPayouts, pay } from '../../test/commerce';
import {
  addClient,
  addPlan,
  book,
  grantMembership,
  hireBarber,
  joinAsClient,
  mailedCode,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { findEverywhere, readTables } from '../../test/tables';

const standIn = useStandIn({ rateLimits: true });

const PERSON = {
  displayName: 'Żaneta (Zizi) Quąrk',
  email: 'zq77@example.org',
};
const PHONE = '500123987';
const MENTION =
  'About ŻANETA (zizi) quąrk, 500 123-987, ZQ77@example.org. Keep this';
const TRACES = [
  'aneta',
  'zizi',
  'quąrk',
  'quark',
  'zq77',
  PHONE,
  '123-987',
  'her-device',
];

let shop;
beforeEach(async () => {
  shop = await openSalon(standIn.api);
});

const path = (rest) => `/salons/${shop.salon.id}/${rest}`;
const asOwner = (url) => succeeds(shop.owner.api.get(url));
const traces = (more = []) =>
  findEverywhere(standIn.context.db, [...TRACES, ...more]);
const cancel = ({ api }, { id }, reason) =>
  succeeds(api.patch(`/appointments/${id}`, { action: 'cancel', reason }));

async function useAccount({ api, email }) {
  await succeeds(api.patch('/me', { phone: PHONE }));
  await succeeds(api.post('/me/push-tokens', { token: 'her-device' }));
  await api.post('/auth/login', { email, password: 'a wrong one' });
  await mailedCode(api, email);
}

/** Writes the person into each kind of free text that is about something else. */
async function mentionElsewhere() {
  const relative = await addClient(shop, { notes: MENTION });
  const booking = await book(shop.owner, shop, '2027-02-20T10:00:00Z', {
    clientProfileId: relative.id,
  });
  await cancel(shop.owner, booking, MENTION);
  const day = {
    startAt: '2027-02-21T00:00:00Z',
    endAt: '2027-02-22T00:00:00Z',
  };
  await succeeds(
    shop.owner.api.post(path('blocks'), {
      staffId: null,
      ...day,
      note: MENTION,
    }),
  );
  return relative;
}

async function giveHistory(clientProfileId) {
  await succeeds(
    shop.owner.api.patch(path(`clients/${clientProfileId}`), {
      notes: 'Zizi likes a fade',
    }),
  );
  const membership = await grantMembership(shop, clientProfileId);
  const bookAt = (startAt) =>
    book(shop.owner, shop, startAt, {
      clientProfileId,
      membershipId: membership.id,
    });
  await cancel(shop.owner, await bookAt('2027-02-09T10:00:00Z'), 'Zizi is ill');
  const past = await bookAt('2027-02-01T08:00:00Z');
  await succeeds(
    shop.owner.api.patch(`/appointments/${past.id}`, { action: 'complete' }),
  );
  // Inside the cancellation cutoff, where a client's own cancellation would use the visit.
  return { past, soon: await bookAt('2027-02-01T12:00:00Z') };
}

async function expectErased(clientProfileId, { past, soon }) {
  const card = await asOwner(path(`clients/${clientProfileId}`));
  expect(card).toMatchObject({
    name: 'Deleted client',
    userId: null,
    phone: null,
    email: null,
    notes: '',
    memberships: [{ visitsUsed: 1, visitsReserved: 0 }],
  });
  const calendar = await asOwner(
    path('calendar?from=2027-02-01&to=2027-02-01'),
  );
  expect(calendar.appointments).toMatchObject([
    { id: past.id, status: 'completed', clientName: 'Deleted client' },
    { id: soon.id, status: 'cancelled', clientName: 'Deleted client' },
  ]);
  const { payment } = await asOwner(`/memberships/${card.memberships[0].id}`);
  expect(payment).toMatchObject({ status: 'succeeded', amountMinor: 25000 });
}

async function unpaidPurchase(client) {
  await connectPayouts(shop);
  const plan = await addPlan(shop);
  const { clientSecret } = await succeeds(
    client.api.post('/memberships', {
      salonId: shop.salon.id,
      planId: plan.id,
    }),
  );
  return clientSecret;
}

async function expectUnpayable(secret) {
  expect((await pay(standIn.api, secret)).body.status).not.toBe('succeeded');
  await standIn.api.runJobs();
  expect(await readTables(standIn.context.db)).toMatchObject({
    memberships: [],
    payments: [{ status: 'failed' }],
  });
}

describe('a client who deletes their account', () => {
  let client;
  beforeEach(async () => {
    client = await joinAsClient(standIn.api, shop.salon, PERSON);
  });

  it('leaves no trace in any table of any salon, and their payments stay', async () => {
    await useAccount(client);
    const second = await openSalon(standIn.api);
    await succeeds(
      client.api.post('/salons/join', { salonId: second.salon.id }),
    );
    await cancel(
      client,
      await book(client, second, '2027-02-09T10:00:00Z'),
      'Zizi again',
    );
    const relative = await mentionElsewhere();
    const history = await giveHistory(client.clientProfile.id);
    expect(await traces()).toEqual(
      expect.arrayContaining([
        'users.email',
        'mailed_codes.email',
        'blocks.note',
        'appointments.cancel_reason',
      ]),
    );

    expect((await client.api.delete('/me')).status).toBe(204);
    await standIn.api.runJobs();

    expect((await client.api.get('/me')).status).toBe(401);
    expect(await traces()).toEqual([]);
    await expectErased(client.clientProfile.id, history);
    expect((await asOwner(path(`clients/${relative.id}`))).notes).toBe(
      'About […], […], […]. Keep this',
    );
    expect((await standIn.api.pushes(shop.a.userId)).at(-1).refId).toBe(
      history.soon.id,
    );
  });

  it('can sign up again at once, with no history', async () => {
    await giveHistory(client.clientProfile.id);
    for (let count = 0; count < 4; count++)
      await mailedCode(standIn.api, client.email);
    await succeeds(client.api.delete('/me'));
    const again = await joinAsClient(standIn.api, shop.salon, PERSON);
    expect(again.clientProfile.id).not.toBe(client.clientProfile.id);
    expect((await again.api.get('/me/export')).body).toMatchObject({
      appointments: [],
      memberships: [],
      notifications: [],
    });
  });

  it("cannot wipe a word from other clients' notes by taking it as a name", async () => {
    const other = await addClient(shop, { notes: 'Allergic to dye' });
    await succeeds(client.api.patch('/me', { displayName: 'Allergic' }));
    await succeeds(client.api.delete('/me'));
    expect((await asOwner(path(`clients/${other.id}`))).notes).toBe(
      'Allergic to dye',
    );
  });

  it('can no longer pay for a purchase that they had started', async () => {
    const secret = await unpaidPurchase(client);
    await succeeds(client.api.delete('/me'));
    await expectUnpayable(secret);
  });
});

describe('a client whom the owner erases', () => {
  const erase = (id) => shop.owner.api.delete(path(`clients/${id}`));

  it('leaves no trace when they had no account', async () => {
    const { id } = await addClient(shop, {
      name: PERSON.displayName,
      email: PERSON.email,
      phone: PHONE,
    });
    await mentionElsewhere();
    const history = await giveHistory(id);
    expect([(await erase(id)).status, (await erase(id)).status]).toEqual([
      204, 204,
    ]);
    expect(await traces()).toEqual([]);
    await expectErased(id, history);
  });

  it('stays in the list, but cannot be found, edited or booked', async () => {
    const { id } = await addClient(shop);
    await succeeds(erase(id));
    expect((await asOwner(path('clients'))).items).toMatchObject([
      { name: 'Deleted client' },
    ]);
    expect((await asOwner(path('clients?q=client'))).items).toEqual([]);
    expect(
      (await shop.owner.api.patch(path(`clients/${id}`), { name: 'Back' }))
        .status,
    ).toBe(422);
    await expect(
      book(shop.owner, shop, '2027-02-09T10:00:00Z', { clientProfileId: id }),
    ).rejects.toThrow(/got 4/);
  });

  it('keeps their account, with nothing that ties it to the salon', async () => {
    const client = await joinAsClient(standIn.api, shop.salon, PERSON);
    await giveHistory(client.clientProfile.id);
    const request = {
      salonId: shop.salon.id,
      serviceId: shop.cut.id,
      staffId: 'any',
      startAt: '2027-02-12T10:00:00Z',
    };
    await succeeds(
      client.api.post('/appointments', request, {
        headers: { 'idempotency-key': 'key-0001' },
      }),
    );
    await succeeds(erase(client.clientProfile.id));
    expect(await traces([client.user.id])).toEqual([
      'sessions.user_id',
      'users.display_name',
      'users.email',
      'users.id',
    ]);
    expect((await client.api.get('/salons')).body.items).toEqual([]);
  });

  it('can no longer pay for a purchase that they had started', async () => {
    const client = await joinAsClient(standIn.api, shop.salon);
    const secret = await unpaidPurchase(client);
    await succeeds(erase(client.clientProfile.id));
    await expectUnpayable(secret);
  });
});

describe('a barber who deletes their account', () => {
  it('leaves no trace, and their bookings wait for the owner', async () => {
    const barber = await hireBarber(shop, {
      name: PERSON.displayName,
      email: PERSON.email,
      serviceIds: [shop.cut.id],
    });
    const { account } = barber;
    await useAccount(account);
    await mentionElsewhere();
    const client = await joinAsClient(standIn.api, shop.salon);
    const bookAt = (startAt) =>
      book(client, shop, startAt, { staffId: barber.id });
    const kept = await bookAt('2027-02-09T10:00:00Z');
    await cancel(account, await bookAt('2027-02-10T10:00:00Z'), 'Zizi is ill');
    const day = {
      startAt: '2027-02-10T00:00:00Z',
      endAt: '2027-02-11T00:00:00Z',
    };
    await succeeds(
      account.api.post(path('blocks'), {
        staffId: barber.id,
        ...day,
        note: 'Zizi at the doctor',
      }),
    );

    await succeeds(account.api.delete('/me'));

    expect(await traces()).toEqual([]);
    expect((await asOwner(path('staff'))).items.at(-1)).toMatchObject({
      name: 'Former barber',
      userId: null,
      email: null,
      active: false,
    });
    expect(await asOwner(`/appointments/${kept.id}`)).toMatchObject({
      status: 'pending',
      staffName: 'Former barber',
      needsAttention: true,
    });
    await expect(signUp(standIn.api, 'staff', PERSON)).rejects.toThrow(
      'invitation_needed',
    );
  });
});

describe('an owner who deletes their account', () => {
  const close = () => succeeds(shop.owner.api.post(path('close')));
  const refusal = async () =>
    (await shop.owner.api.delete('/me')).body?.error.code;

  it.each([
    [
      'refunded',
      ({ id }) =>
        succeeds(shop.owner.api.post(`/memberships/${id}/refund`, {})),
    ],
    ['run out', ({ expiresAt }) => standIn.api.setClock(expiresAt)],
  ])(
    'must first close the salon, and see its memberships %s',
    async (_, settle) => {
      const membership = await grantMembership(
        shop,
        (await addClient(shop)).id,
      );
      expect(await refusal()).toBe('salon_still_open');
      await close();
      expect(await refusal()).toBe('memberships_running');
      await settle(membership);
      expect(await refusal()).toBeUndefined();
    },
  );

  it('loses nothing while another of their salons is open', async () => {
    await addClient(shop);
    await succeeds(shop.owner.api.post('/salons', shop.salon));
    await close();
    await standIn.api.runJobs();
    const before = await readTables(standIn.context.db);
    expect(await refusal()).toBe('salon_still_open');
    expect(await readTables(standIn.context.db)).toEqual(before);
  });

  it('stops purchases that were under way by closing', async () => {
    const secret = await unpaidPurchase(
      await joinAsClient(standIn.api, shop.salon),
    );
    await close();
    await expectUnpayable(secret);
  });

  it("takes the salon's clients and team along, and tells who was booked", async () => {
    await useAccount(shop.owner);
    await succeeds(
      shop.owner.api.patch('/me', { displayName: PERSON.displayName }),
    );
    await mentionElsewhere();
    const client = await joinAsClient(standIn.api, shop.salon);
    const booking = await book(client, shop, '2027-02-09T10:00:00Z');
    await close();

    await succeeds(shop.owner.api.delete('/me'));
    await standIn.api.runJobs();

    expect(await traces(['Olga', shop.owner.email, 'Walter'])).toEqual([]);
    expect(await traces(['Celina', client.email, shop.a.email])).toEqual([
      'users.display_name',
      'users.email',
    ]);
    expect((await standIn.api.pushes(client.user.id)).at(-1)).toMatchObject({
      refId: booking.id,
      title: expect.stringMatching(/cancelled/i),
    });
    for (const { api } of [client, shop.a.account]) {
      expect((await api.get('/salons')).body.items).toEqual([]);
    }
  });
});
