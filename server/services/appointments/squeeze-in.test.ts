import { beforeEach, describe, expect, test } from 'vitest';
import {
  TODAY,
  at,
  invalidFields,
  openDesk,
  outcome,
} from '../../test/bookings';
import { everyDay } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const YES = { overtime: true };
const SHORT = { durationMin: 20 };
const isFlagged = async (booking) =>
  (await desk.detail(booking)).needsAttention;

describe('a flush start', () => {
  test('lets three 20-minute services fill an hour, and no other start is taken', async () => {
    const input = { serviceId: (await desk.addBeard()).id };
    for (const clock of ['12:00', '12:20', '12:40'])
      await desk.book(at(clock), input);
    expect(
      await invalidFields(desk.post(desk.owner, at('15:10'), input)),
    ).toEqual(['startAt']);
    expect((await desk.calendar()).appointments).toHaveLength(3);
  });

  test('is for staff, in that column, and never in a slot list', async () => {
    await desk.book(at('12:00'), SHORT);
    const inB = desk.post(desk.owner, at('12:20'), { staffId: desk.b.id });
    expect(await outcome(inB)).toBe('400 invalid');
    expect(await outcome(desk.post(desk.client, at('12:20')))).toBe(
      '400 invalid',
    );
    expect(await desk.starts({}, desk.owner)).not.toContain(at('12:20'));
    expect((await desk.book(at('12:20'), { staffId: 'any' })).staffId).toBe(
      desk.a.id,
    );
  });

  test("follows a block or a completed booking, but not a cancelled one or the booking's own end", async () => {
    await desk.block(at('13:00'), at('13:25'), null);
    const booking = await desk.book(at('13:25'));
    const onItself = desk.patch(booking, 'reschedule', {
      startAt: at('13:55'),
    });
    expect(await outcome(onItself)).toBe('400 invalid');
    await desk.act(booking, 'cancel', { byClient: true });
    expect(await outcome(desk.post(desk.owner, at('13:55')))).toBe(
      '400 invalid',
    );
    await desk.act(await desk.book(at('09:45', TODAY), SHORT), 'complete');
    await desk.book(at('10:05', TODAY));
  });
});

describe('overtime', () => {
  test('is refused with its minutes until staff say yes, and opens no time to clients', async () => {
    const block = await desk.block(at('17:45'), at('17:55'));
    const offered = await desk.starts();
    expect((await desk.post(desk.owner, at('17:45'))).body.error).toMatchObject(
      {
        code: 'outside_hours',
        overtime: { outsideMin: 15, blockedMin: 10, blockIds: [block.id] },
      },
    );
    expect(
      (await desk.post(desk.client, at('17:45'))).body.error.overtime,
    ).toBeUndefined();
    const booking = await desk.book(at('17:45'), YES);
    expect([booking.overtime, await isFlagged(booking)]).toEqual([true, false]);
    expect(await desk.starts()).toEqual(offered);
  });

  test('never overlaps a booking, and ends with the day', async () => {
    await desk.book(at('23:30'), YES);
    const { body } = await desk.post(desk.owner, at('23:15'), YES);
    expect([body.error.code, body.error.overtime]).toEqual([
      'slot_taken',
      undefined,
    ]);
    const overMidnight = desk.post(desk.owner, at('23:45'), {
      ...YES,
      staffId: desk.b.id,
    });
    expect(await outcome(overMidnight)).toBe('422 outside_hours');
  });

  test('is the last resort for any barber', async () => {
    await desk.block(at('12:00'), at('13:00'));
    expect(
      await desk.book(at('12:00'), { ...YES, staffId: 'any' }),
    ).toMatchObject({
      staffId: desk.b.id,
      overtime: false,
    });
  });

  test('is flagged only by something new in its way', async () => {
    const lunch = await desk.block(at('17:30'), at('17:55'));
    const booking = await desk.book(at('17:45'), YES);
    const flagAfter = async (path, input) => {
      await desk.change(path, input);
      return isFlagged(booking);
    };
    const [block, barber] = [`/blocks/${lunch.id}`, `/staff/${desk.a.id}`];
    expect(await flagAfter(block, { endAt: at('18:00') })).toBe(true);
    expect(await flagAfter(block, { endAt: at('17:50') })).toBe(false);
    expect(
      await flagAfter(barber, { workingHours: everyDay('09:00', '17:00') }),
    ).toBe(true);
    expect(await flagAfter(barber, { workingHours: everyDay('11:00') })).toBe(
      false,
    );
    await desk.block(at('18:00'), at('19:00'));
    expect(await isFlagged(booking)).toBe(true);
  });

  test('needs a new yes to grow or move, none to shrink, and comes back with an undo', async () => {
    const booking = await desk.book(at('17:45'), YES);
    const attempt = (action, input) =>
      outcome(desk.patch(booking, action, input));
    expect(await attempt('edit', { durationMin: 35 })).toBe(
      '422 outside_hours',
    );
    expect(await attempt('reschedule', { startAt: at('18:00') })).toBe(
      '422 outside_hours',
    );
    expect(await attempt('edit', SHORT)).toBe('200');
    const moved = await desk.act(booking, 'reschedule', {
      startAt: at('10:00'),
    });
    expect(moved.overtime).toBe(false);
    expect(await desk.act(booking, 'undo')).toMatchObject({
      overtime: true,
      needsAttention: false,
    });
  });

  test('can keep a flagged booking where it is', async () => {
    const booking = await desk.book(at('12:00'));
    await desk.block(at('12:00'), at('13:00'));
    expect((await desk.act(booking, 'edit', SHORT)).needsAttention).toBe(true);
    expect((await desk.act(booking, 'edit', YES)).needsAttention).toBe(false);
  });
});
