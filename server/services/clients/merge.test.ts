import { describe, expect, it } from 'vitest';
import {
  addClient,
  book,
  grantMembership,
  joinAsClient,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { clientsOf } from '../../test/imports';
import { brokenInvariants } from '../../test/invariants';
import { findEverywhere } from '../../test/tables';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop();

const EMAIL = 'lukasz@example.com';
const REGULAR = {
  name: 'Żółć Łukasz',
  phone: '+48500000001',
  email: EMAIL,
  notes: 'No. 2',
};

const join = (displayName = 'lukasz zolc', email = EMAIL) =>
  joinAsClient(standIn.api, shop.salon, { displayName, email });
const merge = (kept, other, more = {}) =>
  shop.owner.api.post(path(`clients/${kept.id}/merge`), {
    fromId: other.id,
    ...more,
  });
const pairs = async () =>
  (await asOwner(path('duplicates'))).items.map(({ joined, other }) => [
    joined.id,
    other.id,
  ]);
const ownRecords = async ({ api }) => ({
  bookings: (await succeeds(api.get('/me/appointments?when=upcoming'))).items
    .length,
  memberships: (await succeeds(api.get('/me/memberships'))).items.length,
});

async function addRegular(details = {}) {
  const client = await addClient(shop, { ...REGULAR, ...details });
  const membership = await grantMembership(shop, client.id);
  await book(shop.owner, shop, '2027-02-09T09:00:00Z', {
    clientProfileId: client.id,
    membershipId: membership.id,
  });
  return client;
}

describe('a regular who signs up', () => {
  it('finds their bookings and membership, by their address and name', async () => {
    const regular = await addRegular();
    const account = await join();
    expect(account.clientProfile).toMatchObject({
      id: regular.id,
      phone: REGULAR.phone,
    });
    expect(account.clientProfile).not.toHaveProperty('notes');
    expect(await ownRecords(account)).toEqual({ bookings: 1, memberships: 1 });
    expect(await pairs()).toEqual([]);
  });

  it.each([
    ['only the address', { name: 'Anna Żółć' }],
    ['only the name', { email: null }],
  ])('is a possible duplicate when %s matches', async (_what, details) => {
    const regular = await addRegular(details);
    const account = await join();
    expect(await ownRecords(account)).toEqual({ bookings: 0, memberships: 0 });
    expect(await pairs()).toEqual([[account.clientProfile.id, regular.id]]);
  });

  it('is never linked by a phone', async () => {
    const regular = await addRegular({ email: null });
    const account = await signUp(standIn.api, 'client', {
      displayName: REGULAR.name,
    });
    await succeeds(account.api.patch('/me', { phone: REGULAR.phone }));
    const { clientProfile } = await succeeds(
      account.api.post('/salons/join', { salonId: shop.salon.id }),
    );
    expect(await pairs()).toEqual([[clientProfile.id, regular.id]]);
  });

  it('gets neither of two records that fit, and the owner settles each pair', async () => {
    const records = [
      await addClient(shop, REGULAR),
      await addClient(shop, REGULAR),
    ];
    const { clientProfile } = await join();
    expect(await pairs()).toHaveLength(2);
    await succeeds(merge(records[0], clientProfile));
    expect(await pairs()).toEqual([records.map(({ id }) => id)]);
    const [{ id }] = (
      await asOwner(path(`duplicates?clientId=${records[1].id}`))
    ).items;
    await succeeds(shop.owner.api.delete(path(`duplicates/${id}`)));
    expect(await pairs()).toEqual([]);
  });
});

describe('merging', () => {
  const OLD = { name: 'Luki', email: 'old@example.com' };

  it.each(['the account', 'the older record'])(
    'into %s keeps everything of both',
    async (which) => {
      const regular = await addRegular(OLD);
      const account = await join();
      const { clientProfile: joined } = account;
      await succeeds(
        shop.owner.api.patch(path(`clients/${joined.id}`), {
          notes: 'Allergy',
        }),
      );
      const [kept, other] =
        which === 'the account' ? [joined, regular] : [regular, joined];

      const { status, body } = await merge(kept, other);
      expect(status).toBe(200);
      expect(body).toMatchObject({
        id: kept.id,
        name: kept.name,
        email: kept.email,
        phone: REGULAR.phone,
        userId: account.user.id,
      });
      for (const text of ['No. 2', 'Allergy', other.email, other.name])
        expect(body.notes).toContain(text);
      expect(await clientsOf(shop)).toHaveLength(1);
      expect(await ownRecords(account)).toEqual({
        bookings: 1,
        memberships: 1,
      });
      const theirs = [{ clientProfileId: kept.id }];
      expect(await asOwner(path(`clients/${kept.id}/export`))).toMatchObject({
        appointments: theirs,
        memberships: theirs,
        payments: theirs,
      });
      expect(await brokenInvariants(standIn.context.db)).toEqual([]);
    },
  );

  it('keeps a block, a stop on mail, and two notes of full length', async () => {
    const kept = await addClient(shop, { notes: 'a'.repeat(2000) });
    const other = await addClient(shop, { notes: 'b'.repeat(2000) });
    await succeeds(
      shop.owner.api.patch(path(`clients/${other.id}`), {
        blocked: true,
        mail: false,
      }),
    );
    const { body } = await merge(kept, other);
    expect(body).toMatchObject({
      blocked: true,
      mail: false,
      notes: `${kept.notes}\n${other.notes}`,
    });
  });

  it('refuses two accounts, one record, an erased one and a stale preview', async () => {
    const { clientProfile: one } = await join();
    const { clientProfile: two } = await join('Anna', 'anna@example.com');
    const [walkIn, erased] = [await addClient(shop), await addClient(shop)];
    await succeeds(shop.owner.api.delete(path(`clients/${erased.id}`)));
    const before = await clientsOf(shop);
    const terms = { keptVersion: walkIn.version + 1, fromVersion: 1 };
    const codeOf = async (request) => (await request).body.error.code;
    expect(await codeOf(merge(one, two))).toBe('both_have_accounts');
    expect(await codeOf(merge(walkIn, walkIn))).toBe('invalid');
    expect(await codeOf(merge(erased, walkIn))).toBe('not_found');
    expect(await codeOf(merge(walkIn, one, { terms }))).toBe('terms_changed');
    expect(await clientsOf(shop)).toEqual(before);
  });

  it('leaves nothing of either record after an erasure', async () => {
    const regular = await addRegular(OLD);
    await standIn.api.runJobs();
    const account = await join();
    await succeeds(merge(account.clientProfile, regular));
    await succeeds(account.api.delete('/me'));
    const traces = ['Luki', 'lukasz', OLD.email, REGULAR.phone, REGULAR.notes];
    expect(await findEverywhere(standIn.context.db, traces)).toEqual([]);
  });
});
