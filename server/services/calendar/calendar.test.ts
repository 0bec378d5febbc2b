import { endpoints } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { D, TODAY, at, openDesk, outcome } from '../../test/bookings';
import { openSalon } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const idsOf = (records) => records.map(({ id }) => id);

describe('the calendar', () => {
  test('has the team, and the bookings and blocks of its dates in time order', async () => {
    const late = await desk.book(at('17:30'));
    const early = await desk.request(at('09:00'), { staffId: desk.b.id });
    await desk.act(late, 'cancel', { reason: 'Ill' });
    await desk.book(at('09:00', '2027-02-10'));
    const holiday = await desk.block(
      at('18:00', '2027-02-08'),
      at('09:00'),
      null,
    );
    await desk.block(at('00:00', '2027-02-10'), at('09:00', '2027-02-10'));

    const calendar = await desk.calendar();
    expect(calendar).toStrictEqual(
      endpoints.getCalendar.response.parse(calendar),
    );
    expect(calendar.staff.map(({ name }) => name)).toEqual([
      'Olga Owner',
      'A',
      'B',
    ]);
    expect(calendar.staff[1]).not.toHaveProperty('email');
    expect(calendar.blocks).toEqual([holiday]);
    expect(calendar.appointments).toEqual([
      {
        ...early,
        note: null,
        arrivedAt: null,
        overtime: false,
        previousStartAt: null,
        clientReachable: true,
        clientName: 'Celina Client',
        serviceName: 'Cut',
        needsAttention: false,
      },
      expect.objectContaining({ id: late.id, status: 'cancelled', version: 2 }),
    ]);
  });

  test('shows a booking as its own route does, in every field', async () => {
    await standIn.api.setClock('2027-02-01T09:00:00.120Z');
    const booking = await desk.book(at('09:00'), await desk.cover());
    await desk.act(booking, 'cancel', { reason: '{"Żółć" : \\ ill}' });
    const { appointments } = endpoints.getCalendar.response.shape;
    expect((await desk.calendar()).appointments).toStrictEqual(
      appointments.parse([await desk.detail(booking)]),
    );
  });

  test("cuts days at the salon's midnight", async () => {
    const far = await openDesk(standIn.api, { timeZone: 'Pacific/Auckland' });
    const booking = await far.book('2027-02-08T20:00:00.000Z');
    expect(idsOf((await far.calendar(D)).appointments)).toEqual([booking.id]);
    expect((await far.calendar('2027-02-08')).appointments).toEqual([]);
  });

  test('carries any name intact', async () => {
    const name = 'Żółć "Ł" \\ O\'Neil 💈 +00:00';
    await desk.book(at('09:00'), {
      clientProfileId: undefined,
      newClient: { name },
    });
    expect((await desk.calendar()).appointments[0].clientName).toBe(name);
  });

  test("shows a barber their own column and the salon's blocks", async () => {
    await desk.book(at('09:00'));
    const own = await desk.book(at('09:00'), { staffId: desk.b.id });
    await desk.block(at('12:00'), at('13:00'));
    const meeting = await desk.block(at('14:00'), at('15:00'), null);
    const { staff, appointments, blocks } = await desk.calendar(
      D,
      desk.b.account,
    );
    expect([staff, appointments, blocks].map(idsOf)).toEqual([
      [desk.b.id],
      [own.id],
      [meeting.id],
    ]);
  });

  test('is closed to clients and outsiders, and spans 31 days at most', async () => {
    const other = await openSalon(standIn.api);
    const ask = (to, who) =>
      outcome(desk.get('/calendar', { from: TODAY, to }, who));
    expect(await ask(D, desk.client)).toBe('403 forbidden');
    expect(await ask(D, other.owner)).toBe('404 not_found');
    expect(await ask('2027-03-03', desk.owner)).toBe('200');
    expect(await ask('2027-03-04', desk.owner)).toBe('400 invalid');
  });
});

test('the workload counts what waits in the columns that the caller sees', async () => {
  await desk.request(at('09:00'));
  await desk.request(at('09:00'), { staffId: desk.b.id });
  await desk.request(at('12:00', TODAY));
  await desk.book(at('09:30', TODAY));
  await desk.book(at('10:00', TODAY));
  await desk.block(at('09:00'), at('10:00'), desk.b.id);
  expect(await desk.read('/workload')).toEqual({
    requests: 3,
    requestsByDate: { [TODAY]: 1, [D]: 2 },
    stranded: 1,
    unsettled: 1,
    toCall: 0,
  });
  expect(await desk.read('/workload', {}, desk.b.account)).toEqual({
    requests: 1,
    requestsByDate: { [D]: 1 },
    stranded: 1,
    unsettled: 0,
    toCall: 0,
  });
});
