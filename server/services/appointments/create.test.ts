import { endpoints } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { TODAY, at, keyed, openDesk, outcome } from '../../test/bookings';
import { joinAsClient, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, owner, client;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  ({ owner, client } = desk);
});

const attempt = (...request) => outcome(desk.post(...request));
const newClient = (input) => ({ clientProfileId: undefined, newClient: input });

describe('a booking', () => {
  test('by a client is pending, and tells the barber and the owner', async () => {
    const { status, body } = await desk.post(client, at('10:00'), {
      endAt: at('17:00'),
    });
    expect(status).toBe(201);
    expect(body).toStrictEqual(
      endpoints.createAppointment.response.parse(body),
    );
    expect(body).toMatchObject({
      status: 'pending',
      source: 'client',
      endAt: at('10:30'),
      priceMinor: 6000,
      membershipId: null,
      version: 1,
    });
    const told = [];
    for (const who of [owner, desk.a.account, desk.b.account, client]) {
      told.push((await desk.pushes(who)).length);
    }
    expect(told).toEqual([1, 1, 0, 0]);
  });

  test('by staff is confirmed, and tells the client', async () => {
    const booking = await desk.book(at('10:00'));
    expect(booking).toMatchObject({ status: 'confirmed', source: 'staff' });
    expect(await desk.pushes()).toMatchObject([
      { kind: 'booking_update', refId: booking.id },
    ]);
    expect(await desk.pushes(owner)).toEqual([]);
  });

  test('keeps its length and price when the service is edited', async () => {
    const booking = await desk.book(at('10:00'), { serviceId: desk.combo.id });
    await desk.change(`/services/${desk.combo.id}`, {
      durationMin: 75,
      priceMinor: 15000,
      active: false,
    });
    expect(await desk.detail(booking)).toMatchObject({
      endAt: at('11:00'),
      priceMinor: 10000,
    });
  });

  test('is refused on a taken time or a day off, and nothing changes', async () => {
    await desk.book(at('10:00'));
    const other = await desk.book(at('12:00'));
    await desk.change(`/staff/${desk.a.id}`, {
      workingHours: [{ weekday: 2, open: '09:00', close: '18:00' }],
    });
    const before = await desk.calendar();
    expect(await attempt(owner, at('10:15'), newClient({ name: 'Lost' }))).toBe(
      '409 slot_taken',
    );
    expect(
      await outcome(desk.patch(other, 'reschedule', { startAt: at('10:15') })),
    ).toBe('409 slot_taken');
    expect(await attempt(owner, at('10:00', '2027-02-10'))).toBe(
      '422 outside_hours',
    );
    expect(await desk.calendar()).toEqual(before);
    expect((await desk.read('/clients', { q: 'Lost' })).items).toEqual([]);
  });

  test('needs a quarter hour, and an active barber who performs the service', async () => {
    expect(await attempt(client, at('10:05'))).toBe('400 invalid');
    await desk.change(`/staff/${desk.a.id}`, { serviceIds: [desk.combo.id] });
    await desk.change(`/staff/${desk.b.id}`, { active: false });
    for (const staffId of [desk.a.id, desk.b.id, 'any']) {
      expect(await attempt(client, at('10:00'), { staffId })).toBe(
        '422 staff_unavailable',
      );
    }
  });

  test('can take the time of one that is cancelled, completed or a no-show', async () => {
    for (const action of ['cancel', 'complete', 'no-show']) {
      await desk.act(await desk.book(at('10:00', TODAY)), action, {
        reason: 'Ill',
      });
    }
    expect(await attempt(owner, at('10:00', TODAY))).toBe('201');
  });

  test('falls within the window of whoever makes it', async () => {
    expect(await attempt(client, at('10:45', TODAY))).toBe(
      '422 outside_window',
    );
    expect(await attempt(client, at('11:00', TODAY))).toBe('201');
    expect(await attempt(owner, at('09:00', TODAY))).toBe('201');
    expect(await attempt(owner, at('17:00', '2027-01-31'))).toBe(
      '422 outside_window',
    );
    expect(await attempt(owner, '2027-04-02T09:15:00Z')).toBe(
      '422 outside_window',
    );
    expect(await attempt(client, '2027-04-02T09:00:00Z')).toBe('201');
  });

  test('can add its client, with the phone as typed', async () => {
    const bad = await desk.post(
      owner,
      at('10:00'),
      newClient({ name: 'Jan', phone: 'abc' }),
    );
    expect(Object.keys(bad.body.error.fields)).toEqual(['newClient.phone']);
    const booking = await desk.book(
      at('10:00'),
      newClient({ name: 'Jan', phone: '500-000-001' }),
    );
    expect((await desk.detail(booking)).client).toMatchObject({
      name: 'Jan',
      phone: '+48500000001',
    });
  });

  test('by staff names exactly one client, who has not been erased', async () => {
    expect(
      await attempt(owner, at('10:00'), { clientProfileId: undefined }),
    ).toBe('400 invalid');
    expect(
      await attempt(owner, at('10:00'), { newClient: { name: 'Jan' } }),
    ).toBe('400 invalid');
    await succeeds(
      owner.api.delete(`${desk.path}/clients/${client.clientProfile.id}`),
    );
    expect(await attempt(owner, at('10:00'))).toBe('404 not_found');
  });

  test("cannot be made in someone else's name or column", async () => {
    const other = await joinAsClient(standIn.api, desk.salon);
    const clientProfileId = client.clientProfile.id;
    expect(await attempt(other, at('10:00'), { clientProfileId })).toBe(
      '403 forbidden',
    );
    expect(await attempt(other, at('10:00'), newClient({ name: 'Jan' }))).toBe(
      '403 forbidden',
    );
    expect(await attempt(desk.b.account, at('10:00'))).toBe('403 forbidden');
  });

  test("does not find another salon's records", async () => {
    const other = await openDesk(standIn.api);
    for (const foreign of [
      { salonId: other.salon.id },
      { serviceId: other.cut.id },
      { staffId: other.a.id },
      { clientProfileId: other.client.clientProfile.id },
      await other.cover(),
    ]) {
      expect(await attempt(owner, at('10:00'), foreign)).toBe('404 not_found');
    }
  });
});

describe('"any" barber', () => {
  const any = { staffId: 'any' };
  const barberAt = async (clock) => (await desk.book(at(clock), any)).staffId;

  test('is one who is free', async () => {
    await desk.book(at('10:00'));
    await desk.book(at('14:00'), { staffId: desk.b.id });
    expect(await barberAt('10:00')).toBe(desk.b.id);
    expect(await attempt(client, at('10:00'), any)).toBe('409 slot_taken');
    expect(await attempt(client, at('08:00'), any)).toBe('422 outside_hours');
  });

  test('has the fewest bookings that day, and on a tie joined first', async () => {
    await desk.book(at('09:00', '2027-02-10'));
    await desk.act(await desk.book(at('09:00')), 'cancel', { reason: 'Ill' });
    expect([
      await barberAt('10:00'),
      await barberAt('11:00'),
      await barberAt('12:00'),
    ]).toEqual([desk.a.id, desk.b.id, desk.a.id]);
  });

  test('counts completed visits', async () => {
    await desk.act(await desk.book(at('09:00', TODAY)), 'complete');
    expect((await desk.book(at('12:00', TODAY), any)).staffId).toBe(desk.b.id);
  });

  test('is the barber themselves when a barber books', async () => {
    const { body } = await desk.post(desk.b.account, at('10:00'), any);
    expect(body.staffId).toBe(desk.b.id);
  });
});

describe('a taken time', () => {
  const alternatives = async (who, startAt, input) =>
    (await desk.post(who, startAt, input)).body.error.alternatives;

  test('offers the six nearest other times, with the wanted barber where free', async () => {
    await desk.book(at('10:00'));
    const { a, b } = desk;
    expect(await alternatives(client, at('10:00'))).toEqual(
      [
        ['10:00', b],
        ['10:15', b],
        ['09:45', b],
        ['10:30', a],
        ['09:30', a],
        ['10:45', a],
      ].map(([clock, { id }]) => ({ startAt: at(clock), staffId: id })),
    );
  });

  test('offers a barber only their own column', async () => {
    await desk.book(at('10:00'));
    const places = await alternatives(desk.a.account, at('10:00'));
    expect(new Set(places.map(({ staffId }) => staffId))).toEqual(
      new Set([desk.a.id]),
    );
  });

  test('looks past a long holiday, but not past the membership', async () => {
    await desk.block(at('00:00', TODAY), at('00:00', '2027-02-25'), null);
    expect((await alternatives(client, at('10:00')))[0].startAt).toBe(
      at('09:00', '2027-02-25'),
    );
    expect(
      await alternatives(
        client,
        at('10:00'),
        await desk.cover({ validityDays: 14 }),
      ),
    ).toEqual([]);
  });
});

test('a client has at most five requests that no membership covers', async () => {
  const covered = await desk.cover();
  await desk.request(at('09:00'), covered);
  const requests = [];
  for (const hour of [10, 11, 12, 13, 14])
    requests.push(await desk.request(at(`${hour}:00`)));
  expect(await attempt(client, at('15:00'))).toBe('422 too_many_pending');
  expect(await attempt(client, at('15:00'), covered)).toBe('201');
  expect(await attempt(owner, at('16:00'))).toBe('201');
  await desk.act(requests[0], 'confirm');
  expect(await attempt(client, at('17:00'))).toBe('201');
});

describe('an idempotency key', () => {
  test('books once, however the repeats come', async () => {
    const input = { staffId: 'any', ...(await desk.cover()) };
    const send = () => desk.post(client, at('10:00'), input, keyed('one'));
    const answers = [...(await Promise.all([send(), send()])), await send()];
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    const [booking] = (await desk.calendar()).appointments;
    expect(answers.map(({ body }) => body.id)).toEqual(
      Array(3).fill(booking.id),
    );
    expect(await desk.pushes(owner)).toHaveLength(1);

    for (const action of ['confirm', 'confirm'])
      await desk.act(booking, action);
    expect(await desk.pushes()).toHaveLength(1);
    await standIn.api.setClock(at('10:30'));
    for (const action of ['complete', 'complete'])
      await desk.act(booking, action);
    expect(await desk.pushes()).toHaveLength(2);
    expect(await desk.visits(input)).toMatchObject({
      visitsUsed: 1,
      visitsReserved: 0,
    });
  });

  test('belongs to one request of one user, and is not spent by a refusal', async () => {
    expect(await attempt(client, at('08:00'), {}, keyed('one'))).toBe(
      '422 outside_hours',
    );
    expect(await attempt(client, at('10:00'), {}, keyed('one'))).toBe('201');
    expect(await attempt(client, at('11:00'), {}, keyed('one'))).toBe(
      '422 key_reused',
    );
    expect(await attempt(owner, at('11:00'), {}, keyed('one'))).toBe('201');
  });
});
