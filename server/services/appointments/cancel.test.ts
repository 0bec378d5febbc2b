import { randomUUID } from 'node:crypto';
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
let desk, covered;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  covered = await desk.cover();
});

const SOON = at('15:00', TODAY);
const ILL = { reason: 'Ill' };
const PHONED = { byClient: true };
const withdraw = (booking) => desk.act(booking, 'cancel', {}, desk.client);

describe('when the client phoned', () => {
  test('the cutoff applies, no reason is needed, and staff can undo it', async () => {
    const early = await desk.act(
      await desk.book(at('10:00'), covered),
      'cancel',
      PHONED,
    );
    const late = await desk.act(
      await desk.book(SOON, covered),
      'cancel',
      PHONED,
    );
    expect([early, late]).toMatchObject([
      { cancelledBy: 'client', visitState: 'released' },
      { cancelledBy: 'client', visitState: 'used' },
    ]);
    expect((await desk.act(late, 'undo')).membership).toMatchObject({
      visitsUsed: 0,
      visitsReserved: 1,
    });
  });

  test('it is refused if the visit was shown to come back and no longer does', async () => {
    const booking = await desk.book(SOON, covered);
    const input = { ...PHONED, terms: { visitReturns: true } };
    expect(await outcome(desk.patch(booking, 'cancel', input))).toBe(
      '422 terms_changed',
    );
  });
});

test.each([
  ['into the cutoff', [SOON], 'released'],
  ['into the cutoff and out again', [SOON, at('10:00', '2027-02-02')], 'used'],
])(
  'after the salon has moved a booking %s, a late cancellation leaves the visit as it should',
  async (_how, starts, visitState) => {
    const booking = await desk.book(at('10:00'), covered);
    for (const startAt of starts)
      await desk.act(booking, 'reschedule', { startAt });
    await standIn.api.setClock(
      new Date(Date.parse(starts.at(-1)) - 60_000).toISOString(),
    );
    expect((await withdraw(booking)).visitState).toBe(visitState);
  },
);

test('a change of barber alone does not make a late cancellation free', async () => {
  const booking = await desk.book(SOON, covered);
  await desk.act(booking, 'reschedule', { startAt: SOON, staffId: desk.b.id });
  expect((await withdraw(booking)).visitState).toBe('used');
});

describe('on two devices', () => {
  test('a cancellation repeats only for who made it', async () => {
    const booking = await desk.book(at('10:00'));
    const attempt = (who, input) =>
      outcome(desk.patch(booking, 'cancel', { ...ILL, ...input }, who));
    expect(await attempt(desk.a.account, { version: 1 })).toBe('200');
    expect(await attempt(desk.a.account, { version: 1 })).toBe('200');
    expect(await attempt(desk.owner, { version: 1 })).toBe('412 stale');
    expect(await attempt(desk.owner)).toBe('422 invalid_transition');
    expect(await attempt(desk.client)).toBe('422 invalid_transition');
  });

  test("repeating a colleague's completion offers no undo of it", async () => {
    const booking = await desk.book(at('09:00', TODAY));
    const complete = async (who) =>
      (await desk.act(booking, 'complete', { version: 1 }, who)).undoableUntil;
    expect(await complete(desk.a.account)).not.toBeNull();
    expect(await complete(desk.owner)).toBeNull();
  });

  test('an undo does not pass for done when it was a later change that was undone', async () => {
    const booking = await desk.book(at('10:00'));
    const { version } = await desk.act(booking, 'reschedule', {
      startAt: at('11:00'),
    });
    await desk.act(booking, 'cancel', ILL, desk.a.account);
    await desk.act(booking, 'undo', {}, desk.a.account);
    expect(await outcome(desk.patch(booking, 'undo', { version }))).toBe(
      '412 stale',
    );
    expect(await outcome(desk.patch(booking, 'undo'))).toBe(
      '422 invalid_transition',
    );
  });
});

describe('an overdue request', () => {
  let request;
  beforeEach(async () => {
    request = await desk.request(SOON, covered);
    await standIn.api.setClock(at('15:01', TODAY));
  });

  test('is left out of confirming many, and is confirmed singly with no message', async () => {
    const answer = await succeeds(
      desk.owner.api.post(`${desk.path}/requests/confirm`, {
        ids: [request.id],
      }),
    );
    expect(answer.skipped).toEqual([{ id: request.id, code: 'overdue' }]);
    const told = await desk.pushes();
    expect((await desk.act(request, 'confirm')).status).toBe('confirmed');
    expect(await desk.pushes()).toEqual(told);
  });

  test('can be withdrawn for free', async () => {
    expect((await withdraw(request)).visitState).toBe('released');
  });

  test("is cancelled as the salon's after 24 hours, and its visit released", async () => {
    const stateAt = async (clock) => {
      await standIn.api.setClock(at(clock, '2027-02-02'));
      await standIn.api.runJobs();
      return desk.detail(request);
    };
    expect((await stateAt('14:59')).status).toBe('pending');
    expect(await stateAt('15:00')).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'salon',
      membership: { visitsLeft: 5 },
    });
  });
});

test('many are cancelled with one reason, but for those that have changed', async () => {
  const [first, second, third] = [
    await desk.book(at('10:00'), covered),
    await desk.request(at('11:00')),
    await desk.book(at('12:00')),
  ];
  await desk.act(third, 'reschedule', { startAt: at('13:00') });
  const batch = {
    ids: [first.id, second.id, third.id],
    versions: { [third.id]: 1 },
  };
  const send = (input) =>
    desk.owner.api.post(`${desk.path}/stranded/cancel`, input);
  expect(await invalidFields(send(batch))).toEqual(['reason']);
  const expected = {
    cancelled: [first.id, second.id],
    skipped: [{ id: third.id, code: 'stale' }],
  };
  expect(await succeeds(send({ ...batch, ...ILL }))).toMatchObject(expected);
  expect(await succeeds(send({ ...batch, ...ILL }))).toMatchObject(expected);
  expect(await desk.detail(first)).toMatchObject({
    cancelReason: 'Ill',
    visitState: 'released',
    version: 2,
  });
});

test('a batch that takes several steps gets its whole answer again when repeated', async () => {
  const unknown = Array.from({ length: 60 }, () => randomUUID());
  const booking = await desk.book(at('10:00'), covered);
  const send = () =>
    desk.owner.api.post(
      `${desk.path}/stranded/cancel`,
      { ids: [...unknown, booking.id], ...ILL },
      { 'idempotency-key': 'many' },
    );
  const expected = {
    cancelled: [booking.id],
    skipped: unknown.map((id) => ({ id, code: 'not_found' })),
  };
  expect(await succeeds(send())).toEqual(expected);
  expect(await succeeds(send())).toEqual(expected);
  expect(await desk.detail(booking)).toMatchObject({
    visitState: 'released',
    version: 2,
  });
});
