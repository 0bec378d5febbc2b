import { LIMITS } from '@barbershop/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addClient,
  book,
  everyDay,
  grantMembership,
  openSalon,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

describe('a new salon', () => {
  const input = {
    name: 'Brzytwa',
    city: 'Łódź',
    timeZone: 'Europe/Warsaw',
    openingHours: everyDay(),
  };
  let owner;
  beforeEach(async () => {
    owner = await signUp(standIn.api, 'owner');
  });

  it('has the defaults, and an owner who is bookable once there is a service', async () => {
    const salon = await succeeds(owner.api.post('/salons', input));
    expect(salon).toMatchObject({
      ...input,
      currency: 'PLN',
      country: 'PL',
      cancelCutoffHours: 12,
      reminderHoursBefore: 24,
      payoutStatus: 'none',
      myRole: 'owner',
      inviteCode: expect.stringMatching(/^[^0O1IL2Z5S8B]{6}$/),
    });
    expect((await owner.api.get('/salons')).body.items).toEqual([salon]);
    const cut = await succeeds(
      owner.api.post(`/salons/${salon.id}/services`, {
        name: 'Cut',
        durationMin: 30,
        priceMinor: 6000,
      }),
    );
    const slots = await owner.api.get(
      `/salons/${salon.id}/slots?serviceId=${cut.id}&date=2027-02-09`,
    );
    expect(slots.body.items[0]).toEqual({
      startAt: '2027-02-09T08:00:00.000Z',
      staffIds: [salon.myStaffId],
    });
  });

  it.each([
    [{ name: 'x'.repeat(81) }, 'name'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ country: 'ZZ' }, 'country'],
    [{ currency: 'zł' }, 'currency'],
    [{ cancelCutoffHours: -1 }, 'cancelCutoffHours'],
    [
      { openingHours: [{ weekday: 1, open: '18:00', close: '09:00' }] },
      'openingHours.0.close',
    ],
  ])('is refused with %j, on that field', async (overrides, name) => {
    const { status, body } = await owner.api.post('/salons', {
      ...input,
      ...overrides,
    });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
  });

  it("is refused past one account's limit", async () => {
    const answers = await Promise.all(
      Array.from({ length: LIMITS.salonsPerUser + 1 }, () =>
        owner.api.post('/salons', input),
      ),
    );
    const refusals = answers.flatMap(({ body }) => body.error?.code ?? []);
    expect(refusals).toEqual(['limit_reached']);
  });
});

describe('changing a salon', () => {
  let shop;
  const change = (input) =>
    shop.owner.api.patch(`/salons/${shop.salon.id}`, input);
  const hoursOfTeam = async () =>
    (await shop.owner.api.get(`/salons/${shop.salon.id}/staff`)).body.items.map(
      ({ workingHours }) => workingHours[0].close,
    );

  beforeEach(async () => {
    shop = await openSalon(standIn.api);
  });

  it('keeps what is not sent, and what is not the owner to set', async () => {
    const { body } = await change({
      city: 'Kraków',
      payoutStatus: 'active',
      inviteCode: 'AAAAAA',
    });
    expect(body).toEqual({ ...shop.salon, city: 'Kraków', version: 2 });
    expect((await change({})).body).toEqual(body);
    expect(
      (await shop.owner.api.get('/salons?q=krakow sharp')).body.items,
    ).toHaveLength(1);
  });

  it("carries the owner's hours along until they set their own", async () => {
    await change({ openingHours: everyDay('09:00', '20:00').reverse() });
    await change({ openingHours: everyDay('09:00', '21:00') });
    expect(await hoursOfTeam()).toEqual(['21:00', '18:00', '18:00']);
    await shop.owner.api.patch(
      `/salons/${shop.salon.id}/staff/${shop.salon.myStaffId}`,
      {
        workingHours: everyDay('09:00', '12:00'),
      },
    );
    await change({ openingHours: everyDay('09:00', '22:00') });
    expect(await hoursOfTeam()).toEqual(['12:00', '18:00', '18:00']);
  });

  it.each([
    [{ openingHours: everyDay('12:00') }, true],
    [{ timeZone: 'America/New_York' }, false],
  ])(
    'keeps a booking, flagged for new hours but not for a new zone',
    async (input, needsAttention) => {
      const { id } = await book(shop.owner, shop, '2027-02-09T09:00:00Z', {
        newClient: { name: 'Jan' },
      });
      await succeeds(change(input));
      expect(
        (await shop.owner.api.get(`/appointments/${id}`)).body,
      ).toMatchObject({
        status: 'confirmed',
        needsAttention,
      });
    },
  );

  it('locks the currency at the first sale', async () => {
    expect((await change({ currency: 'eur' })).body.currency).toBe('EUR');
    await grantMembership(shop, (await addClient(shop)).id);
    expect((await change({ currency: 'PLN' })).body.error.code).toBe(
      'currency_locked',
    );
    expect((await change({ currency: 'EUR', name: 'Renamed' })).status).toBe(
      200,
    );
  });

  it('closes once, however often it is asked', async () => {
    const close = () =>
      succeeds(shop.owner.api.post(`/salons/${shop.salon.id}/close`));
    const { closedAt } = await close();
    await standIn.api.setClock('2027-02-02T09:00:00Z');
    expect([closedAt, (await close()).closedAt]).toEqual(
      Array(2).fill('2027-02-01T09:00:00.000Z'),
    );
  });
});
