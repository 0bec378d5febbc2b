import {
  clockOfMinute,
  freeStretches,
  scheduleOf,
  shiftDate,
  staffWindow,
} from '@barbershop/core';
import { expect, test } from 'vitest';
import { Random } from '../../sample/random';
import { TODAY, at, openDesk } from '../../test/bookings';
import { addClient, grantMembership, succeeds } from '../../test/fixtures';
import { brokenInvariants } from '../../test/invariants';
import { SalonModel, endOf } from '../../test/salon-model';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

const STEPS = 600;
const STEPS_PER_MERGE = 40;
const iso = (minute) =>
  new Date(Date.parse(at('00:00', TODAY)) + minute * 60_000).toISOString();

/** Each step gives the server's answer and the model's, or nothing. */
function stepsOf(desk, beard, model, random, seen) {
  const services = { 30: desk.cut.id, 60: desk.combo.id };
  const anyQuarter = () => ({
    staffId: random.pick([desk.a.id, desk.b.id]),
    start: (Math.floor(model.now / 15) + random.between(-6, 14)) * 15,
  });
  /** At times the end of a booking or a block, which may be another barber's. */
  const anyPlace = () => {
    const neighbours = [...model.bookings.slice(-6), ...model.blocks];
    if (neighbours.length === 0 || random.chance(0.6)) return anyQuarter();
    return { ...anyQuarter(), start: endOf(random.pick(neighbours)) };
  };
  const anyTerms = (byStaff = true) => ({
    main: random.pick([30, 30, 60]),
    extra: byStaff && random.chance(0.3) ? beard.durationMin : 0,
    ownLength:
      byStaff && random.chance(0.3) ? random.between(3, 8) * 5 : undefined,
    membershipId: random.pick([
      null,
      ...[...model.memberships.keys()].slice(-2),
    ]),
  });
  const inputOf = ({ main, extra, ownLength, membershipId }) => ({
    serviceId: services[main],
    extraServiceIds: extra ? [beard.id] : undefined,
    durationMin: ownLength,
    membershipId,
  });
  const anyOvertime = () => random.chance(0.35) || undefined;

  /** Mostly a booking that was touched of late, as on a real day. */
  const recent = [];
  const onBooking = (step) => () => {
    const booking = random.pick(
      random.chance(0.7) ? recent.slice(-4) : model.bookings,
    );
    recent.push(booking);
    return step(booking);
  };

  function anyConfirmed(suits = (_booking) => true) {
    const fitting = model.bookings.filter(
      (one) => one.status === 'confirmed' && suits(one),
    );
    recent.push(random.pick(fitting.length > 0 ? fitting : model.bookings));
    return recent.at(-1);
  }

  const book = (who) => async () => {
    const byStaff = who !== desk.client;
    const terms = anyTerms(byStaff);
    const length = terms.ownLength ?? terms.main + terms.extra;
    const booking = { ...anyPlace(), ...terms, length, id: undefined };
    const overtime = byStaff ? anyOvertime() : undefined;
    const answer = await desk.post(who, iso(booking.start), {
      ...inputOf(terms),
      staffId: booking.staffId,
      overtime,
    });
    const expected = model.book(booking, !byStaff, overtime);
    booking.id = answer.body.id;
    if (!expected) recent.push(booking);
    return [answer, expected];
  };
  const cancel = (how, input, who = desk.owner) =>
    onBooking(async (booking) => [
      await desk.patch(booking, 'cancel', input, who),
      model.cancel(booking, how),
    ]);
  const delay = async (booking) => {
    const input = {
      minutes: random.between(1, 8) * 5,
      overtime: anyOvertime(),
    };
    return [
      await desk.delay(booking, input),
      model.delay(booking, input.minutes, input.overtime),
    ];
  };
  const simple = (action, expected) =>
    onBooking(async (booking) => [
      await desk.patch(booking, action),
      expected(booking),
    ]);

  return {
    walkIn: book(desk.owner),
    request: book(desk.client),
    cancel: cancel('salon', { reason: 'Ill' }),
    phoned: cancel('phoned', { byClient: true }),
    clientCancel: cancel('client', {}, desk.client),
    confirm: simple('confirm', (one) => model.confirm(one)),
    complete: simple('complete', (one) => model.settle(one, 'completed')),
    async noShow() {
      const booking = anyConfirmed(({ start }) => start <= model.now + 15);
      return [
        await desk.patch(booking, 'no-show'),
        model.settle(booking, 'no_show'),
      ];
    },
    undo: simple('undo', (one) => model.undo(one)),
    returnVisit: simple('return-visit', (one) => model.returnVisit(one)),
    move: onBooking(async (booking) => {
      const to = anyPlace();
      const input = {
        staffId: to.staffId,
        startAt: iso(to.start),
        overtime: anyOvertime(),
      };
      return [
        await desk.patch(booking, 'reschedule', input),
        model.move(booking, to, input.overtime),
      ];
    }),
    edit: onBooking(async (booking) => {
      const terms = anyTerms();
      const { extraServiceIds = [], ...fields } = inputOf(terms);
      const input = { ...fields, extraServiceIds, overtime: anyOvertime() };
      return [
        await desk.patch(booking, 'edit', input),
        model.edit(booking, terms, input.overtime),
      ];
    }),
    delay: onBooking(delay),
    delayInChair: () => delay(anyConfirmed()),
    /** Left to chance, a chain's undo would seldom come before another change. */
    async undoChain() {
      const late = anyConfirmed((one) =>
        model.bookings.some(
          ({ staffId, start, status }) =>
            status === 'confirmed' &&
            staffId === one.staffId &&
            Math.abs(start - endOf(one)) <= 10,
        ),
      );
      const delayed = await delay(late);
      if (delayed[1] || late.last.pushed.length === 0) return delayed;
      seen.add('an undone chain');
      await expectSameState(desk, model);
      return [await desk.patch(late, 'undo'), model.undo(late)];
    },
    async hours() {
      const staffId = random.pick([null, desk.a.id, desk.b.id]);
      const hours = [random.between(16, 22) * 30, random.between(28, 44) * 30];
      const isReset = random.chance(0.3);
      const [open, close] = hours.map(clockOfMinute);
      await succeeds(
        desk.setHours(staffId, TODAY, isReset ? null : [{ open, close }]),
      );
      model.hours.set(staffId, isReset ? undefined : hours);
    },
    async block() {
      if (model.blocks.length > 1) {
        const { id } = model.blocks.shift();
        await succeeds(desk.owner.api.delete(`${desk.path}/blocks/${id}`));
      }
      const block = { ...anyQuarter(), length: random.between(5, 50) };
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

/** A second record, with a booking on another day, is merged in. Nothing of the day may change. */
async function mergeTwin(desk, round) {
  const twin = await addClient(desk);
  const { id: membershipId } = await grantMembership(desk, twin.id);
  await desk.book(at('10:00', shiftDate(TODAY, round)), {
    clientProfileId: twin.id,
    membershipId,
  });
  const own = desk.client.clientProfile;
  const [kept, fromId] = round % 2 ? [twin.id, own.id] : [own.id, twin.id];
  await succeeds(
    desk.owner.api.post(`${desk.path}/clients/${kept}/merge`, { fromId }),
  );
  own.id = kept;
  const { appointments } = await desk.calendar(TODAY);
  expect(appointments.filter((one) => one.clientProfileId !== kept)).toEqual(
    [],
  );
}

const WEIGHTS = {
  walkIn: 6,
  request: 3,
  move: 5,
  undo: 6,
  cancel: 3,
  wait: 4,
  complete: 2,
  delayInChair: 3,
  edit: 2,
};

/** The server keeps days between searches, and must notice every change to them. */
async function expectSameGaps({ read, salon, cut }, calendar, { now }) {
  const window = staffWindow(Date.parse(iso(now)));
  const need = { serviceId: cut.id, durationMin: cut.durationMin, window };
  const gaps = freeStretches(scheduleOf(salon, calendar).on(TODAY), need);
  const { date, items } = await read('/find-time', { serviceIds: cut.id });
  expect(
    (date === TODAY ? items : []).map(({ starts }) => starts.map(Date.parse)),
  ).toEqual(gaps.map(({ starts }) => starts));
}

async function expectSameState(desk, model) {
  const byId = (records, view) =>
    Object.fromEntries(records.map((one) => [one.id, view(one)]));
  const calendar = await desk.calendar(TODAY);
  const { appointments } = calendar;
  expect(
    byId(appointments, (one) => [
      ...[one.staffId, one.startAt, one.endAt, one.status],
      ...[one.membershipId, one.visitState, one.needsAttention],
      ...[one.overtime, one.extras.length > 0],
    ]),
  ).toEqual(
    byId(model.bookings, (one) => [
      ...[one.staffId, iso(one.start), iso(one.start + one.length), one.status],
      ...[one.membershipId, one.visit, model.isFlagged(one)],
      ...[one.accepted.length > 0, one.extra > 0],
    ]),
  );
  await expectSameGaps(desk, calendar, model);
  // With the bookings equal, this makes the memberships' counts the model's too.
  expect(await brokenInvariants(standIn.context.db)).toEqual([]);
}

test.each([11, 2027, 90210])(
  'a random day goes as the rules say, with no overlap and no visit miscounted (seed %i)',
  async (seed) => {
    const desk = await openDesk(standIn.api, { cancelCutoffHours: 2 });
    const [model, random] = [new SalonModel(), new Random(seed)];
    const seen = new Set();
    const steps = stepsOf(desk, await desk.addBeard(), model, random, seen);
    const names = Object.keys(steps).flatMap((name) =>
      Array(WEIGHTS[name] ?? 1).fill(name),
    );
    for (let index = 0; index < STEPS; index++) {
      const name = model.bookings.length > 0 ? random.pick(names) : 'walkIn';
      const [answer, expected] = (await steps[name]()) ?? [];
      expect(answer?.body.error?.code, `step ${index}: ${name}`).toBe(expected);
      if (index > 0 && index % STEPS_PER_MERGE === 0)
        await mergeTwin(desk, index / STEPS_PER_MERGE);
      await expectSameState(desk, model);
      seen.add(name + (expected ? ` ${expected}` : ''));
      for (const { start, extra, accepted } of model.bookings) {
        if (start % 15) seen.add('a flush start');
        if (extra) seen.add('an extra');
        if (accepted.length > 0) seen.add('overtime');
      }
    }
    // The day must have met both sides of the rules to prove anything.
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...Object.keys(steps).filter((name) => name !== 'returnVisit'),
        ...[
          'a flush start',
          'an extra',
          'overtime',
          'walkIn invalid',
          'walkIn outside_hours',
          'walkIn slot_taken',
          'move slot_taken',
          'walkIn membership_not_valid',
        ],
      ]),
    );
  },
);
