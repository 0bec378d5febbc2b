import { beforeEach, describe, expect, test } from 'vitest';
import { D, TODAY, at, openDesk, outcome } from '../../test/bookings';
import { everyDay, joinAsClient, openSalon } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const between = (starts, from, to) =>
  starts.filter((start) => start >= at(from) && start <= at(to));
const setHours = (workingHours) =>
  desk.change(`/staff/${desk.a.id}`, { workingHours });
const openAllDay = async (open, close) => {
  await desk.change('', { openingHours: everyDay(open, close) });
  await setHours(everyDay(open, close));
};

describe('free slots', () => {
  test('leave out every start that would touch a pending booking', async () => {
    await desk.request(at('10:00'));
    expect(between(await desk.starts(), '09:30', '10:30')).toEqual([
      at('09:30'),
      at('10:30'),
    ]);
  });

  test('need room for the whole service', async () => {
    await desk.book(at('10:30'));
    const starts = await desk.starts({ serviceId: desk.combo.id });
    expect(between(starts, '09:30', '11:00')).toEqual([
      at('09:30'),
      at('11:00'),
    ]);
  });

  test('run up to closing, midnight included', async () => {
    const combo = { serviceId: desk.combo.id };
    expect((await desk.starts(combo)).at(-1)).toBe(at('17:00'));
    await openAllDay('00:00', '24:00');
    expect((await desk.starts(combo)).at(-1)).toBe(at('23:00'));
    expect(await outcome(desk.post(desk.owner, at('23:30'), combo))).toBe(
      '422 outside_hours',
    );
  });

  test('keep out of the gap in a split shift, and span ranges that touch', async () => {
    const combo = { serviceId: desk.combo.id };
    await setHours([
      ...everyDay('09:00', '12:00'),
      ...everyDay('12:30', '18:00'),
    ]);
    expect(between(await desk.starts(combo), '11:00', '12:30')).toEqual([
      at('11:00'),
      at('12:30'),
    ]);
    await setHours([
      ...everyDay('09:00', '12:00'),
      ...everyDay('12:00', '18:00'),
    ]);
    expect(await desk.starts(combo)).toContain(at('11:30'));
  });

  test('start on the next quarter hour after an odd opening or booking', async () => {
    await setHours(everyDay('09:10', '18:00'));
    await desk.change(`/services/${desk.cut.id}`, { durationMin: 20 });
    await desk.book(at('09:15'));
    expect((await desk.starts())[0]).toBe(at('09:45'));
  });

  test('follow the wall clock on the day that it goes forward', async () => {
    await standIn.api.setClock('2027-03-20T09:00:00Z');
    await setHours([{ weekday: 7, open: '13:00', close: '18:00' }]);
    const starts = await desk.starts({ date: '2027-03-28' });
    expect([starts[0], starts.at(-1)]).toEqual([
      '2027-03-28T11:00:00.000Z',
      '2027-03-28T15:30:00.000Z',
    ]);
    await openAllDay('01:00', '04:00');
    expect(await desk.starts({ date: '2027-03-28' })).toHaveLength(7);
  });

  test('follow the wall clock around the day that it goes back', async () => {
    await standIn.api.setClock('2027-10-20T09:00:00Z');
    const firsts = [];
    for (const date of ['2027-10-30', '2027-10-31', '2027-11-02']) {
      firsts.push((await desk.starts({ date }))[0].slice(11, 16));
    }
    expect(firsts).toEqual(['07:00', '08:00', '08:00']);
  });

  test('start an hour ahead for clients and at the running quarter for staff', async () => {
    expect((await desk.starts({ date: TODAY }))[0]).toBe(at('11:00', TODAY));
    await standIn.api.setClock('2027-02-01T09:07:00Z');
    expect((await desk.starts({ date: TODAY }))[0]).toBe(at('11:15', TODAY));
    expect((await desk.starts({ date: TODAY }, desk.owner))[0]).toBe(
      at('10:00', TODAY),
    );
  });

  test('end exactly 60 times 24 hours ahead', async () => {
    for (const who of [desk.client, desk.owner]) {
      const starts = await desk.starts({ date: '2027-04-02' }, who);
      expect(starts.at(-1)).toBe('2027-04-02T09:00:00.000Z');
      expect(await desk.starts({ date: '2027-04-03' }, who)).toEqual([]);
    }
  });

  test('name the free barbers in team order', async () => {
    await desk.book(at('09:00'));
    const { items } = await desk.read('/slots', {
      serviceId: desk.cut.id,
      date: D,
    });
    expect(items.slice(1, 3)).toEqual([
      { startAt: at('09:15'), staffIds: [desk.b.id] },
      { startAt: at('09:30'), staffIds: [desk.a.id, desk.b.id] },
    ]);
  });

  test('can all be booked, and no other time can', async () => {
    await setHours([
      ...everyDay('09:00', '11:00'),
      ...everyDay('11:20', '13:00'),
    ]);
    await desk.book(at('09:45'));
    await desk.block(at('12:05'), at('12:20'));
    const listed = await desk.starts();
    const booked = [];
    for (let quarter = 0; quarter < 24; quarter++) {
      const start = new Date(Date.parse(at('08:00')) + quarter * 900_000);
      const { status, body } = await desk.post(
        desk.client,
        start.toISOString(),
      );
      if (status !== 201) continue;
      booked.push(body.startAt);
      await desk.act(body, 'cancel', {}, desk.client);
    }
    expect(booked).toEqual(listed);
    expect(booked).toHaveLength(6);
  });

  test("for a move use the booking's own length and its own place", async () => {
    const booking = await desk.book(at('10:00'), { serviceId: desk.combo.id });
    await desk.change(`/services/${desk.combo.id}`, { durationMin: 120 });
    const query = { serviceId: desk.combo.id, appointmentId: booking.id };
    const starts = await desk.starts(query, desk.owner);
    expect(starts).toContain(at('10:15'));
    expect(starts.at(-1)).toBe(at('17:00'));
    expect(
      await outcome(desk.get('/slots', { ...query, date: D }, desk.client)),
    ).toBe('403 forbidden');
  });

  test('of a retired service are only for those whose membership covers it', async () => {
    await desk.cover({ validityDays: 10 });
    const other = await joinAsClient(standIn.api, desk.salon);
    await desk.change(`/services/${desk.cut.id}`, { active: false });
    const query = { serviceId: desk.cut.id };
    const { items } = await desk.read('/open-days', query, desk.client);
    expect(items.at(-1)).toBe('2027-02-11');
    expect(await desk.starts({}, other)).toEqual([]);
    expect((await desk.read('/open-days', query, other)).items).toEqual([]);
  });

  test('show a barber only their own column', async () => {
    const query = { serviceId: desk.cut.id, date: D };
    const { items } = await desk.read('/slots', query, desk.b.account);
    expect(items[0].staffIds).toEqual([desk.b.id]);
    expect(
      await outcome(
        desk.get('/slots', { ...query, staffId: desk.a.id }, desk.b.account),
      ),
    ).toBe('403 forbidden');
  });

  test("are not found for another salon's service or barber", async () => {
    const other = await openSalon(standIn.api);
    const query = { serviceId: desk.cut.id, date: D };
    for (const foreign of [
      { serviceId: other.cut.id },
      { staffId: other.a.id },
    ]) {
      expect(await outcome(desk.get('/slots', { ...query, ...foreign }))).toBe(
        '404 not_found',
      );
    }
  });
});

test('open days are those of the window that have a free slot', async () => {
  await setHours([{ weekday: 2, open: '09:00', close: '09:30' }]);
  await desk.book(at('09:00'));
  await desk.block(at('00:00', '2027-02-20'), at('00:00', '2027-03-20'), null);
  const query = { serviceId: desk.cut.id };
  expect(
    (await desk.read('/open-days', { ...query, staffId: desk.a.id })).items,
  ).toEqual(['2027-02-02', '2027-02-16', '2027-03-23', '2027-03-30']);
  const { items } = await desk.read('/open-days', query, desk.client);
  expect([items[0], items.at(-1), items.length]).toEqual([
    TODAY,
    '2027-04-02',
    33,
  ]);
});
