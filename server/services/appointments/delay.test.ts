import { beforeEach, describe, expect, test } from 'vitest';
import {
  TODAY,
  at,
  invalidFields,
  openDesk,
  outcome,
} from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
const today = (clock) => at(clock, TODAY);
let desk, late, second, third, fourth;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  late = await desk.book(today('10:00'));
  second = await desk.book(today('10:30'), { durationMin: 25 });
  third = await desk.request(today('11:00'), await desk.cover());
  fourth = await desk.book(today('11:45'));
});

const span = ({ startAt, endAt }) => [startAt, endAt];
const spans = (...texts) => texts.map((text) => text.split('-').map(today));
const day = async () => (await desk.calendar(TODAY)).appointments.map(span);
const AS_BOOKED = spans(
  '10:00-10:30',
  '10:30-10:55',
  '11:00-11:30',
  '11:45-12:15',
);
const delay = async (input = {}) =>
  (await succeeds(desk.delay(late, { minutes: 15, ...input }))).items;

test('it pushes bookings up to the first gap that absorbs it, and tells each client once', async () => {
  const told = (await desk.pushes()).length;
  expect(await delay()).toMatchObject([
    { id: late.id },
    { id: second.id, status: 'confirmed' },
    { id: third.id, status: 'pending' },
  ]);
  expect(await day()).toEqual(
    spans('10:00-10:45', '10:45-11:10', '11:10-11:40', '11:45-12:15'),
  );
  const news = (await desk.pushes()).slice(told).map(({ refId }) => refId);
  expect(news.sort()).toEqual([second.id, third.id].sort());
  expect((await desk.detail(third)).history.at(-1)).toMatchObject({
    action: 'reschedule',
    delayMin: 15,
    before: { startAt: today('11:00') },
  });
});

test('a pushed client can cancel for free', async () => {
  await delay();
  expect((await desk.act(third, 'cancel', {}, desk.client)).visitState).toBe(
    'released',
  );
});

test('reaching a block or the end of the hours takes a yes, and changes nothing without', async () => {
  await desk.block(today('12:15'), today('12:45'));
  expect((await desk.delay(late, { minutes: 30 })).body.error).toMatchObject({
    code: 'slot_taken',
    overtime: { outsideMin: 0, blockedMin: 10 },
  });
  await succeeds(
    desk.setHours(desk.a.id, TODAY, [{ open: '09:00', close: '13:00' }]),
  );
  expect(await outcome(desk.delay(late, { minutes: 120 }))).toBe(
    '422 outside_hours',
  );
  expect(await day()).toEqual(AS_BOOKED);
  expect((await delay({ minutes: 30, overtime: true })).slice(2)).toMatchObject(
    [
      { id: third.id, overtime: false },
      { id: fourth.id, overtime: true, needsAttention: false },
    ],
  );
});

test('it can add the service that takes the minutes, and one undo takes that back too', async () => {
  const extraServiceIds = [(await desk.addBeard()).id];
  const [longer] = await delay({ minutes: 20, extraServiceIds });
  expect(longer).toMatchObject({
    extraServiceIds,
    durationMin: 50,
    toPayMinor: 10000,
  });
  expect(await desk.act(late, 'undo')).toMatchObject({
    extras: [],
    toPayMinor: 6000,
  });
});

test('it is refused when the moves are not those that were shown', async () => {
  const moves = [{ id: second.id, startAt: today('10:45') }];
  expect(await outcome(desk.delay(late, { minutes: 15, moves }))).toBe(
    '412 stale',
  );
  await delay({
    moves: [{ id: third.id, startAt: today('11:10') }, ...moves],
    version: 1,
  });
  expect(await outcome(desk.delay(late, { minutes: 15, version: 1 }))).toBe(
    '412 stale',
  );
});

test('it takes a confirmed booking, steps of 5 minutes, and no more than the day or the longest booking', async () => {
  for (const minutes of [0, 7, 125, -5, '10', undefined])
    expect(await invalidFields(desk.delay(late, { minutes }))).toEqual([
      'minutes',
    ]);
  expect(await outcome(desk.delay(third, { minutes: 5 }))).toBe(
    '422 invalid_transition',
  );
  const longest = await desk.book(at('09:00'), { durationMin: 480 });
  expect(await invalidFields(desk.delay(longest, { minutes: 5 }))).toEqual([
    'minutes',
  ]);
  const last = await desk.book(at('23:30'), { overtime: true });
  expect(await outcome(desk.delay(last, { minutes: 5, overtime: true }))).toBe(
    '422 outside_hours',
  );
});

describe('handing the next client over', () => {
  const toB = () => ({
    id: second.id,
    staffId: desk.b.id,
    startAt: today('10:30'),
  });

  test('spares the rest, and is undone with the delay', async () => {
    expect(await delay({ handOver: toB() })).toMatchObject([
      { id: late.id },
      toB(),
    ]);
    await desk.act(late, 'undo');
    expect((await desk.detail(second)).staffId).toBe(desk.a.id);
    expect(await day()).toEqual(AS_BOOKED);
  });

  test('is all or nothing, and not for a barber who has only their own column', async () => {
    const attempt = (handOver, who) =>
      outcome(desk.delay(late, { minutes: 15, handOver }, who));
    expect(await attempt(toB(), desk.a.account)).toBe('403 forbidden');
    expect(await attempt({ ...toB(), id: fourth.id })).toBe('412 stale');
    expect(await attempt({ ...toB(), staffId: desk.a.id })).toBe('400 invalid');
    await desk.block(today('10:30'), today('11:00'), desk.b.id);
    expect(await attempt(toB())).toBe('409 slot_taken');
    expect(await day()).toEqual(AS_BOOKED);
  });
});

describe('its undo', () => {
  test('restores the whole chain, once, and only from the late booking', async () => {
    const [{ version }] = await delay({ minutes: 60 });
    expect((await desk.detail(fourth)).undoableUntil).toBeNull();
    expect(await outcome(desk.patch(fourth, 'undo'))).toBe(
      '422 invalid_transition',
    );
    const undone = await desk.act(late, 'undo', { version });
    expect(await desk.act(late, 'undo', { version })).toEqual(undone);
    expect(await day()).toEqual(AS_BOOKED);
    expect((await desk.detail(third)).freeCancellation).toBe(false);
  });

  test('changes nothing once a pushed booking has changed, or a block has its old time', async () => {
    await delay({ minutes: 60 });
    const delayed = await day();
    await desk.block(today('11:50'), today('12:00'));
    expect(await outcome(desk.patch(late, 'undo'))).toBe('409 slot_taken');
    await desk.act(third, 'confirm');
    expect(await outcome(desk.patch(late, 'undo'))).toBe(
      '422 invalid_transition',
    );
    expect(await day()).toEqual(delayed);
  });
});
