import { beforeEach, describe, expect, test } from 'vitest';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { joinAsClient, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, owner, client;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  ({ owner, client } = desk);
});

const attempt = (...request) => outcome(desk.post(...request));
const NOT_VALID = '422 membership_not_valid';

async function counts(covered) {
  const { visitsUsed, visitsReserved, status } = await desk.visits(covered);
  return `${visitsUsed} used, ${visitsReserved} reserved, ${status}`;
}

describe('a membership', () => {
  test('is used only when it is sent', async () => {
    const covered = await desk.cover();
    await desk.request(at('09:00'));
    expect(await counts(covered)).toBe('0 used, 0 reserved, active');
    await desk.request(at('10:00'), covered);
    expect(await counts(covered)).toBe('0 used, 1 reserved, active');
  });

  test('covers only its holder, its services and starts before its expiry', async () => {
    const covered = await desk.cover({
      validityDays: 8,
      serviceIds: [desk.cut.id],
    });
    const other = await joinAsClient(standIn.api, desk.salon);
    expect(await attempt(other, at('09:00'), covered)).toBe(NOT_VALID);
    expect(
      await attempt(client, at('09:00'), {
        ...covered,
        serviceId: desk.combo.id,
      }),
    ).toBe(NOT_VALID);
    expect(await attempt(client, at('10:00'), covered)).toBe(NOT_VALID);
    expect(await attempt(client, at('09:45'), covered)).toBe('201');
  });

  test('gives its last visit to one of two bookings at once', async () => {
    const covered = await desk.cover({ visits: 1 });
    const outcomes = await Promise.all(
      ['10:00', '12:00'].map((clock) => attempt(client, at(clock), covered)),
    );
    expect(outcomes.sort()).toEqual(['201', NOT_VALID]);
    expect((await desk.visits(covered)).visitsLeft).toBe(0);
  });

  test('loses nothing to a race for the same time', async () => {
    const covered = await desk.cover();
    const outcomes = await Promise.all(
      ['10:00', '10:15'].map((clock) => attempt(client, at(clock), covered)),
    );
    expect(outcomes.sort()).toEqual(['201', '409 slot_taken']);
    expect(await counts(covered)).toBe('0 used, 1 reserved, active');
  });

  test('shows the same balance everywhere after early and late cancellations', async () => {
    const covered = await desk.cover();
    const balances = async (booking) => [
      (await succeeds(client.api.get('/me/memberships'))).items[0].visitsLeft,
      (await desk.read(`/clients/${client.clientProfile.id}`)).memberships[0]
        .visitsLeft,
      (await desk.detail(booking)).membership.visitsLeft,
    ];
    await standIn.api.setClock(at('03:00'));
    const early = await desk.act(
      await desk.request(at('16:00'), covered),
      'cancel',
      {},
      client,
    );
    expect(await balances(early)).toEqual([5, 5, 5]);
    const late = await desk.act(
      await desk.request(at('09:00'), covered),
      'cancel',
      {},
      client,
    );
    expect(await balances(late)).toEqual([4, 4, 4]);
    await desk.book(at('12:00'));
    expect(await attempt(client, at('12:00'), covered)).toBe('409 slot_taken');
    expect(await balances(late)).toEqual([4, 4, 4]);
  });

  test('gets the visit back exactly at the cutoff, and always from the salon', async () => {
    const covered = await desk.cover();
    const first = await desk.request(at('09:00'), covered);
    const second = await desk.request(at('10:00'), covered);
    await standIn.api.setClock(at('21:00', '2027-02-08'));
    await desk.act(first, 'cancel', {}, client);
    await standIn.api.setClock(at('11:00'));
    await desk.act(second, 'cancel', { reason: 'Never answered' });
    expect(await counts(covered)).toBe('0 used, 0 reserved, active');
  });

  test('is exhausted by its last visit, which its holder hears once', async () => {
    const covered = await desk.cover({ visits: 2 });
    await desk.act(await desk.book(at('09:00', TODAY), covered), 'no-show');
    const last = await desk.book(at('09:30', TODAY), covered);
    for (const action of ['complete', 'undo', 'complete'])
      await desk.act(last, action);
    expect(await counts(covered)).toBe('2 used, 0 reserved, exhausted');
    const pushes = await desk.pushes();
    expect(
      pushes.filter(({ kind }) => kind === 'membership_exhausted'),
    ).toMatchObject([{ refId: covered.membershipId }]);
  });

  test('lets a visit booked in time be completed after its expiry', async () => {
    const covered = await desk.cover({ validityDays: 8 });
    const booking = await desk.book(at('09:45'), covered);
    await standIn.api.setClock(at('12:00'));
    expect(await attempt(owner, at('09:00'), covered)).toBe(NOT_VALID);
    await desk.act(booking, 'complete');
    expect(await counts(covered)).toBe('1 used, 0 reserved, expired');
  });

  test('still books a retired service, and at a closed salon', async () => {
    const covered = await desk.cover();
    await desk.change(`/services/${desk.cut.id}`, { active: false });
    expect(await attempt(owner, at('09:00'))).toBe('422 service_unavailable');
    expect(await attempt(client, at('09:00'), covered)).toBe('201');
    await succeeds(owner.api.post(`${desk.path}/close`));
    const combo = { serviceId: desk.combo.id };
    expect(await attempt(client, at('12:00'), combo)).toBe('422 salon_closed');
    expect(await attempt(client, at('12:00'), { ...combo, ...covered })).toBe(
      '201',
    );
  });
});

describe('giving a visit back', () => {
  const giveBack = (booking, who) =>
    outcome(desk.patch(booking, 'return-visit', {}, who));

  test('is for the owner, at any later time, and counts once', async () => {
    const covered = await desk.cover({ visits: 1 });
    const booking = await desk.act(
      await desk.book(at('09:00', TODAY), covered),
      'no-show',
    );
    await standIn.api.setClock(at('09:00'));
    expect(await giveBack(booking, desk.a.account)).toBe('403 forbidden');
    expect(await giveBack(booking, client)).toBe('403 forbidden');
    expect([await giveBack(booking), await giveBack(booking)]).toEqual([
      '200',
      '200',
    ]);
    expect(await counts(covered)).toBe('0 used, 0 reserved, active');
    expect(await desk.detail(booking)).toMatchObject({
      status: 'no_show',
      visitState: 'returned',
      version: 3,
    });
  });

  test('works for a late cancellation, but not for a completed or unpaid visit', async () => {
    const covered = await desk.cover();
    const late = await desk.act(
      await desk.request(at('12:00', TODAY), covered),
      'cancel',
      {},
      client,
    );
    const done = await desk.act(
      await desk.book(at('09:00', TODAY), covered),
      'complete',
    );
    const unpaid = await desk.act(
      await desk.book(at('09:00', TODAY)),
      'no-show',
    );
    expect(await giveBack(late)).toBe('200');
    expect(await giveBack(done)).toBe('422 invalid_transition');
    expect(await giveBack(unpaid)).toBe('422 invalid_transition');
    expect(await counts(covered)).toBe('1 used, 0 reserved, active');
  });
});

describe('an edit', () => {
  test('changes length and price with the service, also after the start', async () => {
    const covered = await desk.cover({ visits: 1 });
    const booking = await desk.book(at('09:00', TODAY), covered);
    expect(
      await desk.act(booking, 'edit', { serviceId: desk.combo.id }),
    ).toMatchObject({
      endAt: at('10:00', TODAY),
      priceMinor: 10000,
      ...covered,
    });
    expect(await counts(covered)).toBe('0 used, 1 reserved, active');
  });

  test('checks overlap, hours and coverage again', async () => {
    const toCombo = (booking) =>
      outcome(desk.patch(booking, 'edit', { serviceId: desk.combo.id }));
    const cutsOnly = await desk.cover({ serviceIds: [desk.cut.id] });
    const squeezed = await desk.book(at('10:00'));
    expect(await toCombo(await desk.book(at('10:30'), cutsOnly))).toBe(
      NOT_VALID,
    );
    expect(await toCombo(squeezed)).toBe('409 slot_taken');
    expect(await toCombo(await desk.book(at('17:30')))).toBe(
      '422 outside_hours',
    );
    await desk.change(`/services/${desk.combo.id}`, { active: false });
    expect(await toCombo(await desk.book(at('13:00')))).toBe(
      '422 service_unavailable',
    );
  });

  test('moves the visit between memberships, and off them', async () => {
    const [first, second] = [
      await desk.cover(),
      await desk.cover({ visits: 1 }),
    ];
    const booking = await desk.book(at('10:00'));
    const reserved = async () => [
      (await desk.visits(first)).visitsReserved,
      (await desk.visits(second)).visitsReserved,
    ];
    await desk.act(booking, 'edit', first);
    expect(await reserved()).toEqual([1, 0]);
    await desk.act(booking, 'edit', second);
    expect(await reserved()).toEqual([0, 1]);
    expect(
      await outcome(desk.patch(await desk.book(at('12:00')), 'edit', second)),
    ).toBe(NOT_VALID);
    await desk.act(booking, 'edit', { membershipId: null });
    expect(await reserved()).toEqual([0, 0]);
  });
});
