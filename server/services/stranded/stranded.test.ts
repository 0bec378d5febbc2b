import { beforeEach, describe, expect, test } from 'vitest';
import { TODAY, at, openDesk } from '../../test/bookings';
import { everyDay, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const flags = async (date) =>
  (await desk.calendar(date)).appointments.map(
    ({ needsAttention }) => needsAttention,
  );
const stranded = async (who) => (await desk.read('/stranded', {}, who)).items;
const proposals = async (who) =>
  (await stranded(who)).map(({ proposal }) => proposal);
const place = (barber, ...time) => ({
  staffId: barber.id,
  startAt: at(...time),
});
const resolve = (changes, who = desk.owner) =>
  who.api.post(`${desk.path}/stranded/resolve`, { changes });
const dayOff = () => desk.block(at('00:00'), at('24:00'));

describe('a booking stays, flagged', () => {
  beforeEach(async () => {
    await desk.book(at('09:00'));
    await desk.request(at('12:00'));
  });

  test('for as long as a block lies over it', async () => {
    const { id } = await desk.block(at('09:15'), at('12:00'));
    expect(await flags()).toEqual([true, false]);
    await desk.change(`/blocks/${id}`, {
      startAt: at('09:30'),
      endAt: at('12:05'),
    });
    expect(await flags()).toEqual([false, true]);
    await desk.block(at('12:00'), at('13:00'), null);
    await succeeds(desk.owner.api.delete(`${desk.path}/blocks/${id}`));
    expect(await flags()).toEqual([false, true]);
  });

  test.each([
    [
      'opening hours',
      () => '',
      { openingHours: everyDay('10:00') },
      { openingHours: everyDay() },
    ],
    [
      'working hours',
      () => `/staff/${desk.a.id}`,
      { workingHours: everyDay('10:00') },
      { workingHours: everyDay() },
    ],
  ])('while %s leave it out', async (_cause, pathOf, change, back) => {
    await desk.change(pathOf(), change);
    expect(await flags()).toEqual([true, false]);
    await desk.change(pathOf(), back);
    expect(await flags()).toEqual([false, false]);
  });

  test('by no change of time zone, which keeps its wall time', async () => {
    await desk.book(at('17:45'), { overtime: true });
    await desk.change('', { timeZone: 'Europe/London' });
    expect(await flags()).toEqual([false, false, false]);
  });

  test('when its barber is deactivated, until it is moved, cancelled or settled', async () => {
    await desk.book(at('15:00'));
    await desk.change(`/staff/${desk.a.id}`, { active: false });
    const [first, second, third] = await stranded();
    expect([first.status, second.status]).toEqual(['confirmed', 'pending']);
    await desk.act(first, 'reschedule', place(desk.b, '09:00'));
    await desk.act(second, 'confirm');
    expect(await flags()).toEqual([false, true, true]);
    await desk.act(third, 'cancel', { reason: 'Left' });
    await standIn.api.setClock(at('12:30'));
    expect(await flags()).toEqual([false, true, false]);
    await desk.act(second, 'complete');
    expect(await flags()).toEqual([false, false, false]);
    expect(await stranded()).toEqual([]);
  });
});

describe('proposals', () => {
  test('keep the time with a colleague where they can, and are otherwise the nearest', async () => {
    await desk.book(at('09:00'), {
      staffId: desk.b.id,
      serviceId: desk.combo.id,
    });
    await desk.book(at('09:30'));
    await desk.book(at('10:00'));
    await dayOff();
    expect(await proposals()).toEqual([
      place(desk.b, '10:30'),
      place(desk.b, '10:00'),
    ]);
  });

  test("keep to a barber's own column when the barber asks", async () => {
    await desk.book(at('17:00'));
    await desk.book(at('17:30'));
    await desk.book(at('10:00'), { staffId: desk.b.id });
    await desk.block(at('00:00'), at('24:00'), null);
    expect(await proposals(desk.a.account)).toEqual([
      place(desk.a, '09:00', '2027-02-10'),
      place(desk.a, '09:30', '2027-02-10'),
    ]);
  });

  test("stay within the membership's life, and may be none", async () => {
    await desk.book(at('09:30'), await desk.cover({ validityDays: 8 }));
    await desk.block(at('00:00', '2027-02-03'), at('24:00'), null);
    expect(await proposals()).toEqual([place(desk.a, '17:30', '2027-02-02')]);
    await desk.block(at('00:00', TODAY), at('24:00'), null);
    expect(await proposals()).toEqual([null]);
  });
});

describe('resolving', () => {
  let moves, cancellation;
  beforeEach(async () => {
    await desk.book(at('09:00'));
    await desk.book(at('10:00'));
    await desk.book(at('11:00'), {
      clientProfileId: undefined,
      newClient: { name: 'Jan', phone: '500000001' },
    });
    await dayOff();
    const items = await stranded();
    cancellation = { id: items.pop().id, action: 'cancel', reason: 'A is ill' };
    moves = items.map(({ id, version, proposal }) => ({
      id,
      version,
      action: 'reschedule',
      ...proposal,
    }));
  });

  test('applies every change once, and says whom to call', async () => {
    const told = (await desk.pushes()).length;
    const answer = await succeeds(resolve([...moves, cancellation]));
    expect(answer.items).toMatchObject([
      { staffName: 'B', clientHasAccount: true, needsAttention: false },
      { staffName: 'B', clientHasAccount: true },
      {
        status: 'cancelled',
        clientHasAccount: false,
        clientPhone: '+48500000001',
      },
    ]);
    expect(await succeeds(resolve([...moves, cancellation]))).toEqual(answer);
    expect(await desk.pushes()).toHaveLength(told + 2);
    expect(await stranded()).toEqual([]);
  });

  test('applies none when one is refused, and names that one', async () => {
    const before = await desk.calendar();
    const clash = { ...moves[1], startAt: moves[0].startAt };
    const { body } = await resolve([cancellation, moves[0], clash]);
    expect(body.error).toMatchObject({
      code: 'slot_taken',
      appointmentId: clash.id,
    });
    const byBarber = await resolve([cancellation, ...moves], desk.a.account);
    expect(byBarber.body.error).toMatchObject({
      code: 'forbidden',
      appointmentId: moves[0].id,
    });
    expect(await desk.calendar()).toEqual(before);
  });
});
