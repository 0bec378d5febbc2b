import {
  ANY_TIME,
  checkSlot,
  dateAt,
  scheduleOf,
  rangeOf,
  shiftDate,
  toIso,
  totalLength,
  needOfBooking,
} from '@barbershop/core';
import { expect, test } from 'vitest';
import { succeeds } from '../test/fixtures';
import { brokenInvariants } from '../test/invariants';
import { useStandIn } from '../test/stand-in';
import { loadSample } from '.';
import { LARGE, loadLargeSample } from './large';

const standIn = useStandIn();

async function signIn(role) {
  const { token, user } = await succeeds(
    standIn.api.post('/auth/demo', { role }),
  );
  const api = standIn.api.as(token);
  const [salon] = (await succeeds(api.get('/salons'))).items;
  const read = (path) => succeeds(api.get(`/salons/${salon.id}${path}`));
  return { api, user, salon, read };
}

/** The month around today, checked against every rule that bookings must keep. */
async function readLawfulMonth({ salon, read }) {
  const now = standIn.context.clock.now();
  const today = dateAt(now, salon.timeZone);
  const calendar = await read(
    `/calendar?from=${shiftDate(today, -14)}&to=${shiftDate(today, 16)}`,
  );
  const { staff, appointments, datedHours } = calendar;
  const schedule = scheduleOf(salon, calendar);
  const unlawful = appointments.filter((booking) => {
    const start = Date.parse(booking.startAt);
    const day = schedule.barberDayAt(booking.staffId, start);
    const need = {
      ...needOfBooking(booking, { ...ANY_TIME, flushStarts: true }),
      overtime: booking.overtime,
    };
    return (
      (booking.status !== 'cancelled' && checkSlot(day, need, start)) ||
      booking.updatedAt > toIso(now)
    );
  });
  expect(unlawful).toEqual([]);
  expect(new Set(appointments.map(({ status }) => status)).size).toBe(5);
  expect(appointments.some(({ extras }) => extras.length > 0)).toBe(true);
  expect(appointments.some(({ note }) => note)).toBe(true);
  expect(datedHours).toHaveLength(2);
  expect((await read('/workload')).toCall).toBeGreaterThan(0);
  expect(await brokenInvariants(standIn.context.db)).toEqual([]);
  const todays = appointments.filter(
    ({ startAt }) => dateAt(Date.parse(startAt), salon.timeZone) === today,
  );
  return {
    staff,
    todays,
    working: schedule.on(today).flatMap((day) => day.working),
  };
}

async function readRegulars() {
  const { rows } = await standIn.context.db.execute(`
    select
      sum(bookings - days)::int as "twiceADay",
      percentile_disc(0.5) within group (order by visits)::int as "usualVisits"
    from (
      select count(*) as bookings,
        count(distinct (start_at at time zone 'Europe/Warsaw')::date) as days,
        count(*) filter (where status = 'completed') as visits
      from appointments where client_profile_id is not null group by client_profile_id) clients`);
  return rows[0];
}

test.each([
  ['on a Monday morning', '2027-02-01T09:20:00Z'],
  ['just after midnight', '2027-06-11T22:01:00Z'],
  ['late on the Sunday that the clocks change', '2027-03-28T21:30:00Z'],
])('the small sample is lawful and alive when made %s', async (_when, now) => {
  await standIn.api.setClock(now);
  await loadSample(standIn.context, 'small');
  const owner = await signIn('owner');
  const { staff, todays, working } = await readLawfulMonth(owner);
  expect(staff.map(({ name }) => name)).toEqual([
    'Adam',
    'Bartek',
    'Celina',
    'Darek',
  ]);
  const fullness = totalLength(todays.map(rangeOf)) / totalLength(working);
  expect(fullness).toBeGreaterThan(0.5);
  expect(fullness).toBeLessThan(0.8);
  expect(todays.some(({ status }) => status === 'pending')).toBe(true);
  expect(todays.filter(({ overtime }) => overtime)).toHaveLength(2);

  const { requests, unsettled, stranded } = await owner.read('/workload');
  expect([5, 6, 7, 8]).toContain(requests);
  expect(unsettled).toBeLessThan(8);
  expect(stranded).toBe(0);
  expect(await readRegulars()).toEqual({
    twiceADay: 0,
    usualVisits: expect.toSatisfy((visits) => visits >= 4),
  });
  expect((await signIn('staff')).user.displayName).toBe('Bartek');

  const client = await signIn('client');
  const mine = async (path) =>
    (await succeeds(client.api.get(`/me/${path}`))).items;
  const [membership] = await mine('memberships');
  expect(membership).toMatchObject({
    status: 'active',
    visitsUsed: 2,
    visitsLeft: 2,
  });
  expect(await mine('appointments?when=upcoming')).toMatchObject([
    { status: 'confirmed', membershipId: membership.id },
  ]);

  const { rows: before } = await standIn.context.db.execute(
    'select id from notifications',
  );
  await standIn.api.runJobs();
  expect(await standIn.api.pushes(owner.user.id)).toEqual([]);
  await loadSample(standIn.context, 'large');
  const { rows: after } = await standIn.context.db.execute(
    'select id from notifications',
  );
  expect(after).toHaveLength(before.length);
  expect(
    (await standIn.context.db.execute('select id from salons')).rows,
  ).toHaveLength(1);
});

test('the large sample is lawful, and of the size that was asked for', async () => {
  const { db, clock } = standIn.context;
  await loadLargeSample(db, clock.now(), { ...LARGE, appointments: 10_000 });
  await loadLargeSample(db, clock.now(), {
    appointments: 500,
    barbers: 1,
    perDay: 5,
    clients: 50,
    branch: 1,
  });
  const { staff, todays } = await readLawfulMonth(await signIn('owner'));
  expect([staff.length, todays.length]).toEqual([12, 150]);
  const { rows } = await db.execute(
    'select count(*)::int as size from appointments',
  );
  expect(rows).toEqual([{ size: 10_500 }]);
});
