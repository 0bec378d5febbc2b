import { beforeEach, describe, expect, test } from 'vitest';
import {
  D,
  TODAY,
  at,
  invalidFields,
  openDesk,
  outcome,
} from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, beard, withBeard;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  beard = await desk.addBeard({ staffIds: [desk.a.id] });
  withBeard = { extraServiceIds: [beard.id] };
});

const sums = ({ durationMin, priceMinor, toPayMinor }) => [
  durationMin,
  priceMinor,
  toPayMinor,
];
const NO_NAME = { noName: true, clientProfileId: undefined };

describe('extra services', () => {
  test('add up, a membership pays for the main one, and the client sees the same', async () => {
    const covered = await desk.cover();
    const booking = await desk.book(at('10:00'), { ...withBeard, ...covered });
    expect(sums(booking)).toEqual([50, 10000, 4000]);
    expect((await desk.visits(covered)).visitsReserved).toBe(1);
    expect(await desk.detail(booking, desk.client)).toMatchObject({
      ...withBeard,
      endAt: at('10:50'),
      toPayMinor: 4000,
      extras: [{ name: 'Beard', priceMinor: 4000 }],
    });
  });

  test('shift a length and an amount set by hand, and another main service starts afresh', async () => {
    const booking = await desk.book(at('09:45', TODAY), {
      durationMin: 35,
      toPayMinor: 5000,
    });
    const edit = async (input) => sums(await desk.act(booking, 'edit', input));
    expect(await edit(withBeard)).toEqual([55, 10000, 9000]);
    await desk.change(`/services/${beard.id}`, {
      priceMinor: 9900,
      durationMin: 45,
    });
    expect(await edit(await desk.cover())).toEqual([55, 10000, 3000]);
    expect(await edit({ serviceId: desk.combo.id })).toEqual([80, 14000, 4000]);
    expect(await edit({ extraServiceIds: [] })).toEqual([60, 10000, 0]);
  });

  test('need a barber who performs them all, also in a move', async () => {
    const toB = { staffId: desk.b.id };
    const refused = desk.post(desk.owner, at('10:00'), {
      ...withBeard,
      ...toB,
    });
    expect(await outcome(refused)).toBe('422 staff_unavailable');
    await desk.book(at('09:00'));
    const booking = await desk.book(at('10:00'), {
      ...withBeard,
      staffId: 'any',
    });
    expect(booking.staffId).toBe(desk.a.id);
    const move = desk.patch(booking, 'reschedule', {
      startAt: at('10:00'),
      ...toB,
    });
    expect(await outcome(move)).toBe('422 staff_unavailable');
  });

  test('that are retired stay where they are booked, and cannot be added', async () => {
    const booking = await desk.book(at('10:00'), withBeard);
    await desk.change(`/services/${beard.id}`, { active: false });
    await desk.act(booking, 'edit', { ...withBeard, durationMin: 60 });
    expect(await outcome(desk.post(desk.owner, at('12:00'), withBeard))).toBe(
      '422 service_unavailable',
    );
  });
});

test('a switch to paying in the salon, and its undo, change the amount to pay', async () => {
  const booking = await desk.book(at('10:00'), {
    ...withBeard,
    ...(await desk.cover()),
  });
  const move = { startAt: at('12:00'), payInSalon: true };
  expect((await desk.act(booking, 'reschedule', move)).toPayMinor).toBe(10000);
  expect(sums(await desk.act(booking, 'undo'))).toEqual([50, 10000, 4000]);
});

test('the longest booking is still found in its last minutes', async () => {
  const booking = await desk.book(at('09:00'), { durationMin: 480 });
  expect(await desk.starts()).toEqual(
    ['17:00', '17:15', '17:30'].map((clock) => at(clock)),
  );
  await standIn.api.setClock(at('16:55'));
  const { items } = await succeeds(
    desk.client.api.get('/me/appointments?when=upcoming'),
  );
  expect(items).toMatchObject([{ id: booking.id }]);
});

test('a booking cannot grow into the next one, even as overtime', async () => {
  const booking = await desk.book(at('10:00'));
  await desk.book(at('10:30'));
  const longer = desk.patch(booking, 'edit', {
    durationMin: 35,
    overtime: true,
  });
  expect(await outcome(longer)).toBe('409 slot_taken');
});

test('bad input gets a message on its field, and changes nothing', async () => {
  const booking = await desk.book(at('10:00'));
  const long = await desk.addBeard({ name: 'Colour', durationMin: 240 });
  const longer = await desk.addBeard({ name: 'Perm', durationMin: 240 });
  const before = await desk.calendar();
  for (const [input, field = Object.keys(input)[0]] of [
    ...[10, 33, 485, 30.5, '30'].map((durationMin) => [{ durationMin }]),
    ...[-1, 0.5, 1e12].map((toPayMinor) => [{ toPayMinor }]),
    [{ note: 'x'.repeat(501) }],
    [{ overtime: 'yes' }],
    [{ extraServiceIds: [desk.cut.id] }],
    [{ extraServiceIds: [beard.id, beard.id] }],
    [{ extraServiceIds: Array.from({ length: 5 }, () => crypto.randomUUID()) }],
    [{ extraServiceIds: [long.id, longer.id] }, 'durationMin'],
  ]) {
    expect(
      await invalidFields(desk.post(desk.owner, at('12:00'), input)),
    ).toEqual([field]);
    expect(await invalidFields(desk.patch(booking, 'edit', input))).toEqual([
      field,
    ]);
  }
  expect(
    await invalidFields(desk.post(desk.owner, at('12:00'), { noName: true })),
  ).toEqual(['clientProfileId']);
  expect(await desk.calendar()).toEqual(before);
});

test('a client can send nothing that is for staff', async () => {
  const inputs = [
    withBeard,
    { durationMin: 30 },
    { toPayMinor: 0 },
    { note: 'Hi' },
    { overtime: true },
    { noName: true },
  ];
  for (const input of inputs)
    expect(await outcome(desk.post(desk.client, at('10:00'), input))).toBe(
      '403 forbidden',
    );
});

test('an arrival and a note send nothing, and are hidden from the client', async () => {
  const booking = await desk.book(at('10:00', TODAY));
  const told = await desk.pushes();
  await desk.act(booking, 'edit', { note: '✂️'.repeat(250) });
  await desk.act(booking, 'arrive');
  await desk.act(booking, 'not-arrived');
  await desk.act(booking, 'arrive');
  expect(await desk.act(booking, 'arrive', { version: 1 })).toMatchObject({
    arrivedAt: at('10:00', TODAY),
    status: 'confirmed',
    version: 5,
  });
  expect(await desk.pushes()).toEqual(told);
  const own = await desk.detail(booking, desk.client);
  expect([own.note, own.arrivedAt]).toEqual([undefined, undefined]);
  const moved = await desk.act(booking, 'reschedule', { startAt: at('10:00') });
  expect(moved.arrivedAt).toBeNull();
});

describe('a walk-in with no name', () => {
  test('adds no client, and is on the calendar and in the lists', async () => {
    const clients = await desk.read('/clients');
    const booking = await desk.book(at('09:00', TODAY), NO_NAME);
    const row = {
      id: booking.id,
      clientProfileId: null,
      clientName: 'Walk-in',
      clientReachable: false,
    };
    expect((await desk.calendar(TODAY)).appointments).toMatchObject([row]);
    expect((await desk.read('/unsettled')).items).toMatchObject([row]);
    expect(await desk.read('/clients')).toEqual(clients);
    await desk.act(booking, 'no-show');
    expect(await desk.act(booking, 'undo')).toMatchObject({
      ...row,
      client: null,
    });
  });

  test('can be given a client later, once, also when it is completed', async () => {
    const booking = await desk.book(at('09:00', TODAY), NO_NAME);
    await desk.act(booking, 'complete');
    const named = await desk.act(booking, 'edit', {
      newClient: { name: 'Igor' },
    });
    expect(named.client).toMatchObject({ name: 'Igor', visits: 1 });
    const clientProfileId = desk.client.clientProfile.id;
    expect(
      await outcome(desk.patch(booking, 'edit', { clientProfileId })),
    ).toBe('422 invalid_transition');
  });

  test("uses a membership only together with its holder's name", async () => {
    const covered = await desk.cover();
    const booking = await desk.book(at('10:00'), NO_NAME);
    expect(await outcome(desk.patch(booking, 'edit', covered))).toBe(
      '422 membership_not_valid',
    );
    const clientProfileId = desk.client.clientProfile.id;
    await desk.act(booking, 'edit', { ...covered, clientProfileId });
    expect((await desk.visits(covered)).visitsReserved).toBe(1);
  });
});

test("a client's other bookings that day are named, and do not stop another", async () => {
  const first = await desk.request(at('10:00'));
  await desk.act(await desk.book(at('12:00')), 'cancel', { byClient: true });
  await desk.book(at('10:00', '2027-02-10'));
  const sameDay = async (who) =>
    (
      await desk.read(
        `/clients/${first.clientProfileId}/same-day`,
        { date: D },
        who,
      )
    ).items;
  const times = { startAt: at('10:00'), endAt: at('10:30') };
  expect(await sameDay(desk.owner)).toEqual([
    { ...times, id: first.id, staffName: 'A', serviceName: 'Cut' },
  ]);
  expect(await sameDay(desk.b.account)).toEqual([
    { ...times, id: null, staffName: null, serviceName: null },
  ]);
  await desk.request(at('10:00'), { staffId: desk.b.id });
});
