import { beforeEach, expect, test } from 'vitest';
import { D, TODAY, at, invalidFields, openDesk } from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const find = (query = {}, who = desk.owner) =>
  desk.read('/find-time', { serviceIds: desk.cut.id, ...query }, who);
const gap = (barber, from, until, date = TODAY) => ({
  staffId: barber.id,
  startAt: at(from, date),
  freeUntil: at(until, date),
});

test('it lists the soonest gaps across the team, and each start can be booked', async () => {
  await desk.book(at('10:00', TODAY), { durationMin: 20 });
  await desk.book(at('11:00', TODAY));
  const { date, items } = await find();
  expect(date).toBe(TODAY);
  expect(items).toMatchObject([
    gap(desk.b, '10:00', '18:00'),
    {
      ...gap(desk.a, '10:20', '11:00'),
      starts: [at('10:20', TODAY), at('10:30', TODAY)],
    },
    gap(desk.a, '11:30', '18:00'),
  ]);
  for (const { startAt, staffId } of items)
    await desk.book(startAt, { staffId });
});

test('several services need their whole length, and a barber who performs them all', async () => {
  const beard = await desk.addBeard({ staffIds: [desk.a.id] });
  await desk.book(at('10:45', TODAY));
  const { items } = await find({ serviceIds: [desk.cut.id, beard.id] });
  expect(items).toMatchObject([gap(desk.a, '11:15', '18:00')]);
});

test('it narrows to a day or a barber, and a barber gets only their own gaps', async () => {
  expect((await find({ from: D, staffId: desk.b.id })).items).toMatchObject([
    gap(desk.b, '09:00', '18:00', D),
  ]);
  expect(
    (await find({ from: '2020-01-01' }, desk.a.account)).items,
  ).toMatchObject([gap(desk.a, '10:00', '18:00')]);
});

test.each([1, 8, 40])(
  'after %i full days it gives the next with room',
  async (days) => {
    const next = new Date(Date.parse(TODAY) + days * 86_400_000)
      .toISOString()
      .slice(0, 10);
    await desk.block(at('00:00', TODAY), at('17:25', next), null);
    expect(await find({ staffId: desk.a.id })).toMatchObject({
      date: next,
      items: [gap(desk.a, '17:25', '18:00', next)],
    });
  },
);

test('it finds the one gap that bookings, blocks and dated hours leave, or says that there is none', async () => {
  const query = { staffId: desk.a.id };
  await desk.block(at('00:00', TODAY), at('09:00'));
  await desk.block(at('24:00'), at('00:00', '2027-06-01'));
  await desk.book(at('09:00'), { durationMin: 480 });
  const last = await desk.book(at('17:00'), { durationMin: 35 });
  expect(await find(query)).toEqual({ date: null, items: [] });
  expect((await find({ ...query, durationMin: 25 })).items).toMatchObject([
    gap(desk.a, '17:35', '18:00', D),
  ]);
  expect(
    (await find({ ...query, appointmentId: last.id })).items,
  ).toMatchObject([gap(desk.a, '17:00', '18:00', D)]);
  await succeeds(
    desk.setHours(desk.a.id, D, [{ open: '09:00', close: '18:05' }], {
      openSalon: true,
    }),
  );
  expect((await find(query)).items).toMatchObject([
    gap(desk.a, '17:35', '18:05', D),
  ]);
});

test('a booking or a block that moves to another day frees the one and takes the other', async () => {
  const next = '2027-02-10';
  const firstStarts = () =>
    Promise.all(
      [D, next].map(
        async (from) =>
          (await find({ from, staffId: desk.a.id })).items[0].startAt,
      ),
    );
  const booking = await desk.book(at('09:00'));
  const block = await desk.block(at('09:30'), at('10:00'));
  expect(await firstStarts()).toEqual([at('10:00'), at('09:00', next)]);
  await desk.change(`/blocks/${block.id}`, {
    startAt: at('09:30', next),
    endAt: at('10:00', next),
  });
  expect(await firstStarts()).toEqual([at('09:30'), at('09:00', next)]);
  await desk.act(booking, 'reschedule', { startAt: at('09:00', next) });
  expect(await firstStarts()).toEqual([at('09:00'), at('10:00', next)]);
});

test.each([
  ['serviceIds.0', { serviceIds: '' }],
  ['from', { from: 'tomorrow' }],
  ['durationMin', { durationMin: 7 }],
])('bad input gets a message on %s', async (field, query) => {
  const request = desk.get('/find-time', { serviceIds: desk.cut.id, ...query });
  expect(await invalidFields(request)).toEqual([field]);
});
