import { MINUTE, clockAt, dateAt, toIso } from '@barbershop/core';
import { describe, expect, it, vi } from 'vitest';
import { Refusal } from '../../errors';
import { salons } from '../../models';
import { act } from '../../test/commerce';
import {
  addClient,
  addPlan,
  book,
  grantMembership,
  succeeds,
} from '../../test/fixtures';
import { useShop } from '../../test/use-shop';

const { standIn, shop, path, asOwner } = useShop();

const edit = (body) => shop.owner.api.patch(`/salons/${shop.salon.id}`, body);
const walkIn = (startAt, more = {}) =>
  book(shop.owner, shop, startAt, { newClient: { name: 'Ewa' }, ...more });
const stored = ({ id }) => asOwner(`/appointments/${id}`);

describe('a new time zone', () => {
  async function wallTimes(zone) {
    const wall = (instant) =>
      `${dateAt(Date.parse(instant), zone)} ${clockAt(Date.parse(instant), zone)}`;
    const months = await Promise.all(
      ['from=2027-02-01&to=2027-02-28', 'from=2027-03-01&to=2027-03-31'].map(
        (range) => asOwner(path(`calendar?${range}`)),
      ),
    );
    return months
      .flatMap(({ appointments, blocks }) => [...appointments, ...blocks])
      .map(({ startAt, endAt, needsAttention }) => [
        wall(startAt),
        wall(endAt),
        needsAttention,
      ]);
  }

  it.each([
    'Europe/London',
    'Europe/Kyiv',
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Honolulu',
  ])('keeps the wall times of bookings and blocks in %s', async (timeZone) => {
    // Earlier today, an hour apart, and on each side of Europe's and America's clock changes.
    for (const start of [
      '02-01T08',
      '02-09T12',
      '02-09T13',
      '02-09T14',
      '03-20T10',
      '03-30T10',
    ])
      await walkIn(`2027-${start}:00:00Z`);
    const holiday = {
      staffId: null,
      startAt: '2027-03-26T23:00:00Z',
      endAt: '2027-03-28T22:00:00Z',
    };
    await succeeds(shop.owner.api.post(path('blocks'), holiday));
    const before = await wallTimes('Europe/Warsaw');
    expect(before).toHaveLength(7);
    await succeeds(edit({ timeZone }));
    expect(await wallTimes(timeZone)).toEqual(before);
  });

  /** More than one step's worth, back to back, on each side of the clock changes. */
  async function fillDiary() {
    for (const opening of ['2027-03-02T08:00:00Z', '2027-03-30T07:00:00Z']) {
      for (let index = 0; index < 28; index++) {
        const start = Date.parse(opening) + (index % 14) * 30 * MINUTE;
        await walkIn(toIso(start), {
          staffId: (index < 14 ? shop.a : shop.b).id,
        });
      }
    }
    return wallTimes('Europe/Warsaw');
  }

  it('moves a full diary later, earlier, and both ways at once', async () => {
    const before = await fillDiary();
    // Newfoundland is behind Argentina in winter, and ahead of it in summer.
    for (const timeZone of [
      'America/St_Johns',
      'America/Argentina/Buenos_Aires',
      'America/Noronha',
    ]) {
      const { version } = await succeeds(edit({ timeZone }));
      expect(await wallTimes(timeZone)).toEqual(before);
      expect((await asOwner(`/salons/${shop.salon.id}`)).version).toBe(version);
    }
  });

  it('finishes after a crash, by itself or before the next booking', async () => {
    const before = await fillDiary();
    async function crashAfterFirstStep(timeZone) {
      const { db } = standIn.context;
      const transact = db.transaction.bind(db);
      const crash = vi
        .spyOn(db, 'transaction')
        .mockImplementation(async (work) => {
          const [{ conversions }] = await db.select().from(salons);
          if (conversions.length > 0) throw new Refusal('unavailable');
          return transact(work);
        });
      expect((await edit({ timeZone })).status).toBe(503);
      crash.mockRestore();
      expect(await wallTimes(timeZone)).not.toEqual(before);
    }

    await crashAfterFirstStep('Europe/Kyiv');
    await standIn.api.runJobs();
    expect(await wallTimes('Europe/Kyiv')).toEqual(before);

    await crashAfterFirstStep('Europe/London');
    await expect(walkIn('2027-03-02T09:00:00Z')).rejects.toThrow('slot_taken');
    expect(await wallTimes('Europe/London')).toEqual(before);
  });

  it("leaves earlier days alone, and keeps a move's history true", async () => {
    const past = await walkIn('2027-02-01T10:00:00Z');
    await standIn.api.setClock('2027-02-02T09:00:00Z');
    const moved = await walkIn('2027-02-09T10:00:00Z');
    await act(shop.owner, moved, 'reschedule', {
      startAt: '2027-02-09T13:00:00Z',
    });
    await succeeds(edit({ timeZone: 'Europe/London' }));
    expect((await stored(past)).startAt).toBe(past.startAt);
    const { startAt, history } = await stored(moved);
    expect(startAt).toBe('2027-02-09T14:00:00.000Z');
    expect(
      history.find(({ action }) => action === 'reschedule').before.startAt,
    ).toBe('2027-02-09T11:00:00.000Z');
  });

  it("keeps the wall time of a membership's end", async () => {
    const { id } = await grantMembership(shop, (await addClient(shop)).id);
    await succeeds(edit({ timeZone: 'Europe/London' }));
    expect((await asOwner(`/memberships/${id}`)).expiresAt).toMatch('T10:00');
  });

  it("is refused on its field when a booking would land on yesterday's open one", async () => {
    await walkIn('2027-02-01T16:00:00Z');
    const today = await walkIn('2027-02-02T03:00:00Z', { overtime: true });
    await standIn.api.setClock('2027-02-02T09:00:00Z');
    const { body } = await edit({ timeZone: 'Pacific/Fiji' });
    expect(body.error.fields.timeZone).toContain('overlap');
    expect((await stored(today)).startAt).toBe(today.startAt);
  });
});

describe('a new currency', () => {
  const priceCut = (priceMinor) =>
    succeeds(
      shop.owner.api.patch(path(`services/${shop.cut.id}`), { priceMinor }),
    );
  const firstPrice = async (list) =>
    (await asOwner(path(list))).items[0].priceMinor;

  it.each([
    ['JPY', 6000, 60],
    ['HUF', 6050, 61],
    ['JPY', 10, 1],
    ['KWD', 6050, 60_500],
    ['EUR', 6050, 6050],
  ])('%s turns %d grosze into %d', async (currency, priceMinor, converted) => {
    await priceCut(priceMinor);
    await addPlan(shop, { priceMinor });
    const plain = await walkIn('2027-02-09T10:00:00Z');
    const free = await walkIn('2027-02-10T10:00:00Z', {
      serviceId: shop.combo.id,
      extraServiceIds: [shop.cut.id],
      toPayMinor: 0,
    });
    await succeeds(edit({ currency }));
    expect([await firstPrice('services'), await firstPrice('plans')]).toEqual([
      converted,
      converted,
    ]);
    expect(await stored(plain)).toMatchObject({
      priceMinor: converted,
      toPayMinor: converted,
    });
    expect(await stored(free)).toMatchObject({
      toPayMinor: 0,
      extras: [{ priceMinor: converted }],
    });
  });

  it.each([
    ['PLZ', 6000],
    ['KWD', 100_000_000],
  ])(
    '%s is refused on its field, with a price of %d',
    async (currency, price) => {
      await priceCut(price);
      const { status, body } = await edit({ currency });
      expect([status, Object.keys(body.error.fields)]).toEqual([
        400,
        ['currency'],
      ]);
      expect(await firstPrice('services')).toBe(price);
    },
  );

  it('can replace a mistyped code in old data, also after a sale', async () => {
    await standIn.context.db.update(salons).set({ currency: 'PNL' });
    const { id } = await grantMembership(shop, (await addClient(shop)).id);
    await succeeds(edit({ currency: 'PLN' }));
    expect((await asOwner(`/memberships/${id}`)).payment.currency).toBe('PLN');
  });
});

it('takes UK for the United Kingdom', async () => {
  expect((await succeeds(edit({ country: 'uk' }))).country).toBe('GB');
});

it.each([{ currency: 'JPY' }, { timeZone: 'Europe/London' }])(
  'lets no undo bring back what a booking was before %o',
  async (conversion) => {
    const booking = await walkIn('2027-02-09T10:00:00Z');
    const change = (body) =>
      shop.owner.api.patch(`/appointments/${booking.id}`, body);
    await succeeds(change({ action: 'cancel', reason: 'Ill' }));
    await succeeds(edit(conversion));
    const converted = await stored(booking);
    expect(converted.undoableUntil).toBeNull();
    expect((await change({ action: 'undo' })).status).toBe(422);
    expect(await stored(booking)).toEqual(converted);
  },
);
