import { MENTION_KINDS } from '@barbershop/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addClient,
  book,
  grantMembership,
  joinAsClient,
  mailedCode,
  openSalon,
  succeeds,
} from '../../test/fixtures';
import {
  PERSON,
  PHONE,
  cancel,
  exerciseAccount,
  expectUnpayable,
  mentionElsewhere,
  rewordMentions,
  traces,
  unpaidPurchase,
} from '../../test/person';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop({ rateLimits: true });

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
      note: 'Zizi wants it short',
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

describe('a client who deletes their account', () => {
  let client;
  beforeEach(async () => {
    client = await joinAsClient(standIn.api, shop.salon, PERSON);
  });

  it('leaves no trace in any table of any salon, and their payments stay', async () => {
    await exerciseAccount(client);
    const second = await openSalon(standIn.api);
    await succeeds(
      client.api.post('/salons/join', { salonId: second.salon.id }),
    );
    await cancel(
      client,
      await book(client, second, '2027-02-09T10:00:00Z'),
      'Zizi again',
    );
    const relative = await mentionElsewhere(shop);
    const history = await giveHistory(client.clientProfile.id);
    expect(await traces(standIn)).toEqual(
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
    expect(await rewordMentions(shop)).toEqual(MENTION_KINDS);
    expect(await traces(standIn)).toEqual([]);
    await expectErased(client.clientProfile.id, history);
    expect((await asOwner(path(`clients/${relative.id}`))).notes).toBe(
      'Keep this',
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

  it('can no longer pay for a purchase that they had started', async () => {
    const secret = await unpaidPurchase(shop, client);
    await succeeds(client.api.delete('/me'));
    await expectUnpayable(standIn, secret);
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
    await mentionElsewhere(shop);
    const history = await giveHistory(id);
    expect([(await erase(id)).status, (await erase(id)).status]).toEqual([
      204, 204,
    ]);
    await rewordMentions(shop);
    expect(await traces(standIn)).toEqual([]);
    await expectErased(id, history);
  });

  it('leaves the list, and cannot be found, edited or booked', async () => {
    const { id } = await addClient(shop);
    await succeeds(erase(id));
    expect((await asOwner(path('clients'))).items).toEqual([]);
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
    expect(await traces(standIn, [client.user.id])).toEqual([
      'sessions.user_id',
      'users.display_name',
      'users.email',
      'users.id',
    ]);
    expect((await client.api.get('/salons')).body.items).toEqual([]);
  });

  it('can no longer pay for a purchase that they had started', async () => {
    const client = await joinAsClient(standIn.api, shop.salon);
    const secret = await unpaidPurchase(shop, client);
    await succeeds(erase(client.clientProfile.id));
    await expectUnpayable(standIn, secret);
  });
});
