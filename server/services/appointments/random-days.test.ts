import { expect, test } from 'vitest';
import { Random } from '../../sample/random';
import { TODAY, at, openDesk } from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { brokenInvariants } from '../../test/invariants';
import { SalonModel } from '../../test/salon-model';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

const STEPS = 600;
const iso = (minute) =>
  new Date(Date.parse(at('00:00', TODAY)) + minute * 60_000).toISOString();

/** Each step gives the server's answer and the model's, or nothing. */
function stepsOf(desk, model, random) {
  const services = { 30: desk.cut.id, 60: desk.combo.id };
  const anyPlace = () => ({
    staffId: random.pick([desk.a.id, desk.b.id]),
    start: (Math.floor(model.now / 15) + random.between(-6, 14)) * 15,
  });
  const anyTerms = () => ({
    length: random.pick([30, 30, 60]),
    membershipId: random.pick([
      null,
      ...[...model.memberships.keys()].slice(-2),
    ]),
  });

  /** Mostly a booking that was touched of late, as on a real day. */
  const recent = [];
  const onBooking = (step) => () => {
    const booking = random.pick(
      random.chance(0.7) ? recent.slice(-4) : model.bookings,
    );
    recent.push(booking);
    return step(booking);
  };

  const book = (who) => async () => {
    const booking = { ...anyPlace(), ...anyTerms(), id: undefined };
    const { staffId, start, length, membershipId } = booking;
    const answer = await desk.post(who, iso(start), {
      staffId,
      membershipId,
      serviceId: services[length],
    });
    const expected = model.book(booking, who === desk.client);
    booking.id = answer.body.id;
    if (!expected) recent.push(booking);
    return [answer, expected];
  };
  const cancel = (who) =>
    onBooking(async (booking) => [
      await desk.patch(booking, 'cancel', { reason: 'Ill' }, who),
      model.cancel(booking, who === desk.client),
    ]);
  const simple = (action, expected) =>
    onBooking(async (booking) => [
      await desk.patch(booking, action),
      expected(booking),
    ]);

  return {
    walkIn: book(desk.owner),
    request: book(desk.client),
    cancel: cancel(desk.owner),
    clientCancel: cancel(desk.client),
    confirm: simple('confirm', (one) => model.confirm(one)),
    complete: simple('complete', (one) => model.settle(one, 'completed')),
    noShow: simple('no-show', (one) => model.settle(one, 'no_show')),
    undo: simple('undo', (one) => model.undo(one)),
    returnVisit: simple('return-visit', (one) => model.returnVisit(one)),
    move: onBooking(async (booking) => {
      const to = anyPlace();
      const input = { staffId: to.staffId, startAt: iso(to.start) };
      return [
        await desk.patch(booking, 'reschedule', input),
        model.move(booking, to),
      ];
    }),
    edit: onBooking(async (booking) => {
      const terms = anyTerms();
      const input = {
        serviceId: services[terms.length],
        membershipId: terms.membershipId,
      };
      return [
        await desk.patch(booking, 'edit', input),
        model.edit(booking, terms),
      ];
    }),
    async block() {
      if (model.blocks.length > 1) {
        const { id } = model.blocks.shift();
        await succeeds(desk.owner.api.delete(`${desk.path}/blocks/${id}`));
      }
      const block = { ...anyPlace(), length: random.between(5, 50) };
      if (random.chance(0.2)) block.staffId = null;
      const { start, length, staffId } = block;
      const { id } = await desk.block(iso(start), iso(start + length), staffId);
      model.block({ ...block, id });
    },
    async wait() {
      model.now += random.between(1, 13);
      await standIn.api.setClock(iso(model.now));
    },
    async sell() {
      const visits = random.between(1, 4);
      model.memberships.set(
        (await desk.cover({ visits })).membershipId,
        visits,
      );
    },
  };
}

const WEIGHTS = {
  walkIn: 6,
  request: 3,
  move: 5,
  undo: 6,
  cancel: 3,
  wait: 4,
  complete: 2,
};

async function expectSameState(desk, model) {
  const byId = (records, view) =>
    Object.fromEntries(records.map((one) => [one.id, view(one)]));
  const { appointments } = await desk.calendar(TODAY);
  expect(
    byId(appointments, (one) => [
      ...[one.staffId, one.startAt, one.endAt, one.status],
      ...[one.membershipId, one.visitState, one.needsAttention],
    ]),
  ).toEqual(
    byId(model.bookings, (one) => [
      ...[one.staffId, iso(one.start), iso(one.start + one.length), one.status],
      ...[one.membershipId, one.visit, model.isFlagged(one)],
    ]),
  );
  // With the bookings equal, this makes the memberships' counts the model's too.
  expect(await brokenInvariants(standIn.context.db)).toEqual([]);
}

test.each([11, 2027, 90210])(
  'a random day goes as the rules say, with no overlap and no visit miscounted (seed %i)',
  async (seed) => {
    const desk = await openDesk(standIn.api, { cancelCutoffHours: 2 });
    const [model, random] = [new SalonModel(), new Random(seed)];
    const steps = stepsOf(desk, model, random);
    const names = Object.keys(steps).flatMap((name) =>
      Array(WEIGHTS[name] ?? 1).fill(name),
    );
    const seen = new Set();
    for (let index = 0; index < STEPS; index++) {
      const name = model.bookings.length > 0 ? random.pick(names) : 'walkIn';
      const [answer, expected] = (await steps[name]()) ?? [];
      expect(answer?.body.error?.code, `step ${index}: ${name}`).toBe(expected);
      await expectSameState(desk, model);
      seen.add(name + (expected ? ` ${expected}` : ''));
    }
    // The day must have met both sides of the rules to prove anything.
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...Object.keys(steps).filter((name) => name !== 'returnVisit'),
        ...[
          'walkIn slot_taken',
          'move slot_taken',
          'walkIn membership_not_valid',
        ],
      ]),
    );
  },
);
