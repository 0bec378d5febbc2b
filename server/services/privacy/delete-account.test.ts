import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  addClient,
  book,
  grantMembership,
  hireBarber,
  joinAsClient,
  signUp,
  succeeds,
} from '../../test/fixtures';
import {
  PERSON,
  cancel,
  exerciseAccount,
  expectUnpayable,
  mentionElsewhere,
  rewordMentions,
  traces,
  unpaidPurchase,
} from '../../test/person';
import { readTables } from '../../test/tables';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop({ rateLimits: true });

describe('a barber who deletes their account', () => {
  it('leaves no trace, and their bookings wait for the owner', async () => {
    const barber = await hireBarber(shop, {
      name: PERSON.displayName,
      email: PERSON.email,
      serviceIds: [shop.cut.id],
    });
    const { account } = barber;
    await exerciseAccount(account);
    await mentionElsewhere(shop);
    const client = await joinAsClient(standIn.api, shop.salon);
    const bookAt = (startAt) =>
      book(client, shop, startAt, { staffId: barber.id });
    const kept = await bookAt('2027-02-09T10:00:00Z');
    await cancel(
      account,
      await bookAt('2027-02-10T10:00:00Z'),
      `${PERSON.displayName} is ill`,
    );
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

    expect(await rewordMentions(shop)).toHaveLength(6);
    expect(await traces(standIn)).toEqual([]);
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
      shop,
      await joinAsClient(standIn.api, shop.salon),
    );
    await close();
    await expectUnpayable(standIn, secret);
  });

  it("takes the salon's clients and team along, and tells who was booked", async () => {
    await exerciseAccount(shop.owner);
    await succeeds(
      shop.owner.api.patch('/me', { displayName: PERSON.displayName }),
    );
    await mentionElsewhere(shop);
    const client = await joinAsClient(standIn.api, shop.salon);
    const booking = await book(client, shop, '2027-02-09T10:00:00Z');
    await close();

    await succeeds(shop.owner.api.delete('/me'));
    await standIn.api.runJobs();

    expect(await traces(standIn, ['Olga', shop.owner.email, 'Walter'])).toEqual(
      [],
    );
    expect(
      await traces(standIn, ['Celina', client.email, shop.a.email]),
    ).toEqual(['users.display_name', 'users.email']);
    expect((await standIn.api.pushes(client.user.id)).at(-1)).toMatchObject({
      refId: booking.id,
      title: expect.stringMatching(/cancelled/i),
    });
    for (const { api } of [client, shop.a.account]) {
      expect((await api.get('/salons')).body.items).toEqual([]);
    }
  });

  it('is finished by the jobs when it breaks off part of the way', async () => {
    const { db } = standIn.context;
    const client = await joinAsClient(standIn.api, shop.salon);
    const booking = await book(client, shop, '2027-02-09T10:00:00Z');
    await addClient(shop);
    await close();
    vi.spyOn(standIn.context.log, 'error').mockReturnValue();
    await db.execute(
      sql`alter table client_profiles add constraint breaks check (erased_at is null)`,
    );
    const { status } = await shop.owner.api.delete('/me');
    await db.execute(sql`alter table client_profiles drop constraint breaks`);
    expect(status).toBe(500);
    expect((await shop.owner.api.get('/me')).status).toBe(401);
    expect(await traces(standIn, ['Walter'])).not.toEqual([]);

    await standIn.api.runJobs();
    expect(await traces(standIn, ['Olga', 'Walter'])).toEqual([]);
    expect(
      (await succeeds(client.api.get('/me/notifications'))).items,
    ).toMatchObject([
      { refId: booking.id, title: expect.stringMatching(/cancelled/i) },
    ]);
  });
});
