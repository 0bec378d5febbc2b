import { beforeEach, expect, test } from 'vitest';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const undo = (booking, who) => outcome(desk.patch(booking, 'undo', {}, who));
const cancel = (booking) => desk.act(booking, 'cancel', { reason: 'Slip' });
const REFUSED = '422 invalid_transition';

test.each(['reschedule', 'cancel', 'complete', 'no-show'])(
  'undoing a %s restores a past booking and its last visit, and tells the client',
  async (action) => {
    const covered = await desk.cover({ visits: 1 });
    const booking = await desk.book(at('09:00', TODAY), covered);
    await desk.act(booking, action, {
      reason: 'Slip',
      startAt: at('12:00'),
      staffId: desk.b.id,
    });
    const told = (await desk.pushes()).length;
    expect(await desk.act(booking, 'undo')).toMatchObject({
      ...booking,
      version: 3,
      undoableUntil: null,
      membership: { status: 'active', visitsUsed: 0, visitsReserved: 1 },
    });
    expect(await desk.pushes()).toHaveLength(told + 1);
  },
);

test('a cancelled request comes back as a request', async () => {
  const booking = await cancel(await desk.request(at('10:00')));
  expect((await desk.act(booking, 'undo')).status).toBe('pending');
});

test('a membership that a move dropped comes back', async () => {
  const covered = await desk.cover({ validityDays: 8 });
  const booking = await desk.book(at('09:00'), covered);
  await desk.act(booking, 'reschedule', {
    startAt: at('12:00'),
    payInSalon: true,
  });
  expect(await desk.act(booking, 'undo')).toMatchObject({
    ...covered,
    visitState: 'reserved',
    membership: { visitsReserved: 1 },
  });
});

test('it lasts ten minutes', async () => {
  const first = await cancel(await desk.book(at('10:00')));
  const second = await cancel(await desk.book(at('11:00')));
  await standIn.api.setClock('2027-02-01T09:10:00.000Z');
  expect(await undo(first)).toBe('200');
  await standIn.api.setClock('2027-02-01T09:10:00.001Z');
  expect((await desk.detail(second)).undoableUntil).toBeNull();
  expect(await undo(second)).toBe(REFUSED);
});

test("a new booking, a later change and a client's cancellation cannot be undone", async () => {
  const booking = await desk.request(at('10:00'));
  expect(await undo(booking)).toBe(REFUSED);
  await desk.act(booking, 'reschedule', { startAt: at('11:00') });
  await desk.act(booking, 'confirm');
  expect(await undo(booking)).toBe(REFUSED);
  await desk.act(booking, 'cancel', {}, desk.client);
  expect((await desk.detail(booking)).undoableUntil).toBeNull();
  expect(await undo(booking)).toBe(REFUSED);
});

test('it is refused when a booking or a new block has taken the time', async () => {
  const first = await cancel(await desk.book(at('10:00')));
  const second = await cancel(await desk.book(at('12:00')));
  await desk.request(at('10:15'));
  await desk.block(at('12:15'), at('13:00'), null);
  const { status, body } = await desk.patch(first, 'undo');
  expect([status, body.error.alternatives.length]).toEqual([409, 6]);
  expect(await undo(second)).toBe('409 slot_taken');
});

test('it goes back under an older block or changed hours, flagged', async () => {
  const first = await desk.book(at('10:00'));
  const block = await desk.block(at('10:00'), at('11:00'));
  await desk.act(first, 'reschedule', { startAt: at('12:00') });
  await desk.change(`/blocks/${block.id}`, { note: 'Dentist' });
  expect((await desk.act(first, 'undo')).needsAttention).toBe(true);

  const second = await cancel(await desk.book(at('15:00')));
  await desk.change(`/staff/${desk.a.id}`, { workingHours: [] });
  expect((await desk.act(second, 'undo')).needsAttention).toBe(true);
});

test('it is refused when an older block has been stretched over the time since', async () => {
  const block = await desk.block(at('09:00'), at('10:00'));
  const booking = await cancel(await desk.book(at('10:00')));
  await desk.change(`/blocks/${block.id}`, { endAt: at('11:00') });
  expect(await undo(booking)).toBe('409 slot_taken');
});

test('it is refused when the visit has been spent or refunded', async () => {
  const last = await desk.cover({ visits: 1 });
  const first = await cancel(await desk.book(at('10:00'), last));
  await desk.book(at('12:00'), last);
  expect(await undo(first)).toBe('422 membership_not_valid');

  const refunded = await desk.cover();
  const second = await desk.book(at('14:00'), refunded);
  await succeeds(
    desk.owner.api.post(`/memberships/${refunded.membershipId}/refund`, {}),
  );
  expect(await undo(second)).toBe('422 membership_not_valid');
  expect((await desk.detail(second)).undoableUntil).toBeNull();
});

test("an erased client's booking stays cancelled", async () => {
  const booking = await desk.book(at('10:00'));
  await succeeds(
    desk.owner.api.delete(`${desk.path}/clients/${booking.clientProfileId}`),
  );
  expect(await desk.detail(booking)).toMatchObject({
    status: 'cancelled',
    undoableUntil: null,
  });
  expect(await undo(booking)).toBe(REFUSED);
});

test("a barber cannot undo into a colleague's column", async () => {
  const booking = await desk.book(at('10:00'));
  await desk.act(booking, 'reschedule', {
    startAt: at('10:00'),
    staffId: desk.b.id,
  });
  expect((await desk.detail(booking, desk.b.account)).undoableUntil).toBeNull();
  expect(await undo(booking, desk.b.account)).toBe('403 forbidden');
  expect(await undo(booking)).toBe('200');
});
