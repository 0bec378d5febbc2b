import { LIMITS } from '@barbershop/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addClient,
  allPages,
  everyDay,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let shop;
let client;

beforeEach(async () => {
  shop = await openSalon(standIn.api, { name: 'Żyleta 100%', city: 'Łódź' });
  client = await signUp(standIn.api, 'client');
});

const join = (input = { salonId: shop.salon.id }) =>
  client.api.post('/salons/join', input);
const search = async (q) =>
  (await client.api.get(`/salons?${new URLSearchParams({ q })}`)).body.items;
const close = () =>
  succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`));

async function addSalons(owner, count) {
  const input = {
    name: 'Chain',
    city: 'Gdańsk',
    timeZone: 'UTC',
    openingHours: everyDay(),
  };
  return Promise.all(
    Array.from({ length: count }, () =>
      succeeds(owner.api.post('/salons', input)),
    ),
  );
}

describe('finding a salon', () => {
  it('goes by name or city, and shows no more than those', async () => {
    for (const q of ['lodz', 'ZYLETA', 'łódź żyl', '100%']) {
      expect(await search(q)).toEqual([
        { id: shop.salon.id, name: 'Żyleta 100%', city: 'Łódź' },
      ]);
    }
    for (const q of ['z%a', '_', 'lodz chain'])
      expect(await search(q)).toEqual([]);
  });

  it('leaves out closed salons', async () => {
    await close();
    expect(await search('lodz')).toEqual([]);
  });

  it('pages through salons of one name', async () => {
    const other = await signUp(standIn.api, 'owner');
    await addSalons(shop.owner, 30);
    await addSalons(other, 30);
    const found = await allPages(client.api, '/salons?q=chain');
    expect([found.length, new Set(found.map(({ id }) => id)).size]).toEqual([
      60, 60,
    ]);
  });
});

describe('joining', () => {
  it('takes the invite code in any case and spacing', async () => {
    const inviteCode = ` ${[...shop.salon.inviteCode.toLowerCase()].join(' ')} `;
    const { status, body } = await join({ inviteCode });
    expect(status).toBe(201);
    expect(body.clientProfile).toMatchObject({
      name: 'Celina Client',
      email: client.email,
    });
    expect(body.salon).toMatchObject({
      myRole: 'client',
      myClientProfileId: body.clientProfile.id,
    });
    expect((await client.api.get('/salons')).body.items).toEqual([body.salon]);
  });

  it('says on the field that no salon has a code', async () => {
    const { status, body } = await join({ inviteCode: '000000' });
    expect([status, body.error.fields]).toEqual([
      404,
      { inviteCode: 'No salon has this invite code' },
    ]);
    expect((await join({})).status).toBe(400);
  });

  it('makes one profile however often it is asked, and never shows its notes', async () => {
    const answers = await Promise.all([join(), join(), join()]);
    const ids = [...new Set(answers.map(({ body }) => body.clientProfile.id))];
    expect(ids).toHaveLength(1);
    await shop.owner.api.patch(`/salons/${shop.salon.id}/clients/${ids[0]}`, {
      notes: 'Talks a lot',
    });
    expect((await join()).body.clientProfile).not.toHaveProperty('notes');
  });

  it('leaves an offline record with the same address alone', async () => {
    const offline = await addClient(shop, { email: client.email });
    expect((await join()).body.clientProfile.id).not.toBe(offline.id);
  });

  it("hides the salon's payout account from clients and barbers", async () => {
    await succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/payouts`));
    await join();
    const accountFor = async ({ api }) =>
      (await api.get(`/salons/${shop.salon.id}`)).body.payoutAccountId;
    expect(
      await Promise.all([shop.owner, shop.a.account, client].map(accountFor)),
    ).toEqual([expect.any(String), null, null]);
  });

  it('is refused by a closed salon', async () => {
    await close();
    expect((await join()).body.error.code).toBe('salon_closed');
  });

  it("is refused past one account's limit", async () => {
    const chain = await addSalons(
      await signUp(standIn.api, 'owner'),
      LIMITS.salonsPerUser,
    );
    for (const { id } of chain) await succeeds(join({ salonId: id }));
    expect((await join()).body.error.code).toBe('limit_reached');
  });
});
