import { beforeEach, expect, test } from 'vitest';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { addClient, grantMembership, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, offline, booking;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  offline = {
    clientProfileId: (await addClient(desk, { phone: '500000001' })).id,
  };
  booking = await desk.book(at('10:00'), offline);
});

const move = (clock, moved = booking) =>
  desk.act(moved, 'reschedule', { startAt: at(clock) });
const cancel = (cancelled = booking) =>
  desk.act(cancelled, 'cancel', { reason: 'Ill' });

/** The old and the new start of each row. */
async function toCall(who = desk.owner) {
  const { items } = await desk.read('/to-call', {}, who);
  expect((await desk.read('/workload', {}, who)).toCall).toBe(items.length);
  return items.map(({ previousStartAt, startAt }) => [
    previousStartAt,
    startAt,
  ]);
}

test('a moved booking keeps the time that its client expects, until it is ticked', async () => {
  const seen = await move('11:00');
  await move('12:00');
  expect(await toCall()).toEqual([[at('10:00'), at('12:00')]]);
  expect(await toCall(desk.b.account)).toEqual([]);
  const tick = (input, who) =>
    outcome(desk.patch(booking, 'called', input, who));
  expect(await tick({ version: seen.version })).toBe('412 stale');
  expect(await tick({}, desk.b.account)).toBe('403 forbidden');
  expect([await tick({}), await tick({})]).toEqual(['200', '200']);
  expect(await toCall()).toEqual([]);
});

test('it leaves when both times have passed', async () => {
  await move('09:00');
  await standIn.api.setClock(at('09:45'));
  expect(await toCall()).toHaveLength(1);
  await standIn.api.setClock(at('10:00'));
  expect(await toCall()).toEqual([]);
});

test('an undo takes it off, or back on when the client has been called meanwhile', async () => {
  await cancel();
  expect(await toCall()).toEqual([[at('10:00'), at('10:00')]]);
  await desk.act(booking, 'undo');
  expect(await toCall()).toEqual([]);
  await move('11:00');
  await desk.act(booking, 'called');
  await desk.act(booking, 'undo');
  expect(await toCall()).toEqual([[at('11:00'), at('10:00')]]);
});

test('a refund lists the bookings that it cancels', async () => {
  const { id } = await grantMembership(desk, offline.clientProfileId);
  await desk.book(at('14:00'), { ...offline, membershipId: id });
  await succeeds(desk.owner.api.post(`/memberships/${id}/refund`, {}));
  expect(await toCall()).toEqual([[at('14:00'), at('14:00')]]);
});

test('a client with an account is called only when their updates are off', async () => {
  const own = await move('15:00', await desk.book(at('14:00')));
  expect(await toCall()).toEqual([]);
  await succeeds(
    desk.client.api.patch('/me', { notifications: { bookingUpdates: false } }),
  );
  await move('16:00', own);
  expect(await toCall()).toEqual([[at('15:00'), at('16:00')]]);
});

test('nobody is called who gets a mail, has no name, is waiting, phoned, is past or is erased', async () => {
  const { id } = await addClient(desk, { email: 'walter@example.com' });
  await cancel(await desk.book(at('12:00'), { clientProfileId: id }));
  await cancel(
    await desk.book(at('12:00'), { noName: true, clientProfileId: undefined }),
  );
  await cancel(await desk.book(at('09:00', TODAY), offline));
  await move(
    '13:00',
    await desk.act(await desk.book(at('12:00'), offline), 'arrive'),
  );
  await desk.act(await move('11:00'), 'cancel', { byClient: true });
  expect(await toCall()).toEqual([]);
  await move('16:00', await desk.book(at('15:00'), offline));
  await succeeds(
    desk.owner.api.delete(`${desk.path}/clients/${offline.clientProfileId}`),
  );
  expect(await toCall()).toEqual([]);
});
