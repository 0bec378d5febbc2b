import { beforeEach, expect, test } from 'vitest';
import { D, at, invalidFields, openDesk, outcome } from '../../test/bookings';
import { everyDay, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api, { openingHours: everyDay().slice(0, 6) });
});

const SUNDAY = '2027-02-14';
const SHORT_DAY = [{ open: '10:00', close: '14:00' }];
const set = (...input) => succeeds(desk.setHours(...input));
const slotsOn = async (date) =>
  (await desk.read('/slots', { serviceId: desk.cut.id, date }, desk.client))
    .items;

test('opening the salon and a barber on one Sunday gives slots with them on that day only', async () => {
  await set(desk.a.id, SUNDAY, SHORT_DAY);
  expect(await slotsOn(SUNDAY)).toEqual([]);
  await set(null, SUNDAY, SHORT_DAY);
  const slots = await slotsOn(SUNDAY);
  expect([slots[0], slots.at(-1)]).toEqual([
    { startAt: at('10:00', SUNDAY), staffIds: [desk.a.id] },
    { startAt: at('13:30', SUNDAY), staffIds: [desk.a.id] },
  ]);
  const { items } = await desk.read(
    '/open-days',
    { serviceId: desk.cut.id },
    desk.client,
  );
  expect([SUNDAY, '2027-02-21'].filter((date) => items.includes(date))).toEqual(
    [SUNDAY],
  );
  await desk.request(at('10:00', SUNDAY));
});

test("the salon's hours can be widened in the same step", async () => {
  await set(desk.a.id, D, [{ open: '12:00', close: '20:00' }], {
    openSalon: true,
  });
  const salonHours = {
    staffId: null,
    date: D,
    ranges: [{ open: '09:00', close: '20:00' }],
  };
  const { datedHours } = await desk.calendar();
  expect(datedHours).toMatchObject([{ staffId: desk.a.id }, salonHours]);
  expect((await desk.read('/dated-hours')).items).toEqual(datedHours);
  expect((await desk.calendar(D, desk.b.account)).datedHours).toMatchObject([
    salonHours,
  ]);
  expect((await desk.starts()).at(-1)).toBe(at('19:30'));
});

test("a day off flags its bookings until the weekday's hours are restored", async () => {
  const booking = await desk.book(at('10:00'));
  await set(desk.a.id, D, []);
  expect((await desk.detail(booking)).needsAttention).toBe(true);
  await set(desk.a.id, D, null);
  expect((await desk.detail(booking)).needsAttention).toBe(false);
  expect((await desk.calendar()).datedHours).toEqual([]);
});

test('an old screen cannot overwrite newer hours, and a repeat succeeds', async () => {
  const { version } = await set(desk.a.id, D, SHORT_DAY, { version: 0 });
  expect((await set(desk.a.id, D, SHORT_DAY, { version: 0 })).version).toBe(
    version,
  );
  expect(await outcome(desk.setHours(desk.a.id, D, [], { version: 0 }))).toBe(
    '412 stale',
  );
  expect((await set(desk.a.id, D, null, { version })).version).toBe(0);
});

test.each([
  ['date', '2027-01-31', SHORT_DAY],
  ['date', '2027-02-30', SHORT_DAY],
  ['ranges', D, undefined],
  ['ranges.0.close', D, [{ open: '14:00', close: '10:00' }]],
  ['ranges.1.open', D, [...SHORT_DAY, { open: '13:00', close: '15:00' }]],
])('bad input gets a message on %s', async (field, date, ranges) => {
  expect(await invalidFields(desk.setHours(null, date, ranges))).toEqual([
    field,
  ]);
  expect((await desk.read('/dated-hours')).items).toEqual([]);
});
