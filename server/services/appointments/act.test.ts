import { endpoints } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { joinAsClient, openSalon } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk, owner, client;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
  ({ owner, client } = desk);
});

const attempt = (...request) => outcome(desk.patch(...request));
const REFUSED = '422 invalid_transition';
const ILL = { reason: 'Ill' };

describe('status changes', () => {
  test.each([
    ['pending', [], ['confirm', 'cancel', 'reschedule', 'edit']],
    [
      'confirmed',
      ['confirm'],
      ['confirm', 'cancel', 'complete', 'no-show', 'reschedule', 'edit'],
    ],
    ['completed', ['confirm', 'complete'], ['complete']],
    ['no-show', ['confirm', 'no-show'], ['no-show']],
    ['cancelled', ['cancel'], ['cancel']],
  ])(
    'a %s booking takes only its own actions',
    async (_status, steps, allowed) => {
      const actions = [
        'confirm',
        'cancel',
        'complete',
        'no-show',
        'reschedule',
        'edit',
      ];
      const outcomes = {};
      for (const [index, action] of actions.entries()) {
        const date = `2027-02-1${index}`;
        const booking = await desk.request(at('10:00', date));
        await standIn.api.setClock(at('10:00', date));
        for (const step of steps) await desk.act(booking, step, ILL);
        const input = {
          ...ILL,
          startAt: at('12:00', date),
          serviceId: desk.combo.id,
        };
        outcomes[action] = await attempt(booking, action, input);
      }
      expect(outcomes).toEqual(
        Object.fromEntries(
          actions.map((action) => [
            action,
            allowed.includes(action) ? '200' : REFUSED,
          ]),
        ),
      );
    },
  );

  test('a visit cannot be settled before it starts', async () => {
    const booking = await desk.book(at('10:15', TODAY));
    expect(await attempt(booking, 'complete')).toBe(REFUSED);
    expect(await attempt(booking, 'no-show')).toBe(REFUSED);
  });

  test('the salon cancels with a reason, which the client sees', async () => {
    const booking = await desk.book(at('10:00'));
    for (const reason of [undefined, '  ', 'x'.repeat(501)]) {
      const { body } = await desk.patch(booking, 'cancel', { reason });
      expect(Object.keys(body.error.fields)).toEqual(['reason']);
    }
    await desk.act(booking, 'cancel', ILL);
    expect(await desk.detail(booking, client)).toMatchObject({
      cancelledBy: 'salon',
      cancelReason: 'Ill',
    });
  });

  test('a client cancels until the start, and staff hear of it', async () => {
    const [first, second] = [
      await desk.book(at('10:00')),
      await desk.book(at('11:00')),
    ];
    await standIn.api.setClock(at('10:00'));
    expect(await attempt(first, 'cancel', {}, client)).toBe(REFUSED);
    expect(await desk.act(second, 'cancel', {}, client)).toMatchObject({
      cancelledBy: 'client',
    });
    expect(await desk.pushes(desk.a.account)).toMatchObject([
      { refId: second.id },
    ]);
    expect(await desk.pushes(owner)).toHaveLength(1);
  });
});

describe('versions and repeats', () => {
  test('an action on an old version is refused', async () => {
    const booking = await desk.request(at('10:00'));
    await desk.act(booking, 'reschedule', { startAt: at('11:00'), version: 1 });
    expect(await attempt(booking, 'confirm', { version: 1 })).toBe('412 stale');
    expect(await attempt(booking, 'complete', { version: 1 })).toBe(
      '412 stale',
    );
    expect(await attempt(booking, 'confirm', { version: 2 })).toBe('200');
  });

  test('a retry of any action succeeds, and changes and sends nothing', async () => {
    let booking = await desk.request(at('13:00', TODAY), await desk.cover());
    await standIn.api.setClock(at('12:00', TODAY));
    const steps = [
      ['confirm'],
      ['reschedule', { startAt: at('12:00', TODAY), staffId: desk.b.id }],
      ['edit', { serviceId: desk.combo.id }],
      ['cancel', ILL],
      ['undo'],
      ['complete'],
      ['undo'],
      ['no-show'],
      ['return-visit'],
    ];
    for (const [action, input] of steps) {
      const send = desk.act.bind(null, booking, action, {
        ...input,
        version: booking.version,
      });
      booking = await send();
      const { revision } = await desk.calendar();
      expect(await send()).toEqual(booking);
      expect((await desk.calendar()).revision).toBe(revision);
    }
    expect(await desk.pushes()).toHaveLength(steps.length);
  });
});

describe('a move', () => {
  test('keeps the id, status, length and last visit, and can overlap its old place', async () => {
    const covered = await desk.cover({ visits: 1 });
    const booking = await desk.request(at('10:00'), {
      ...covered,
      serviceId: desk.combo.id,
    });
    await desk.change(`/services/${desk.combo.id}`, {
      durationMin: 90,
      active: false,
    });
    expect(
      await desk.act(booking, 'reschedule', { startAt: at('10:15') }),
    ).toMatchObject({
      id: booking.id,
      status: 'pending',
      endAt: at('11:15'),
      membership: { visitsReserved: 1, visitsLeft: 0 },
    });
  });

  test("tells the client the time on the salon's clock", async () => {
    const booking = await desk.request(at('14:00'));
    await desk.act(booking, 'reschedule', { startAt: at('10:00') });
    expect((await desk.pushes())[0].body).toContain('10:00');
  });

  test('goes no further back than the running quarter hour', async () => {
    const booking = await desk.book(at('10:00'));
    await standIn.api.setClock('2027-02-01T09:07:00Z');
    expect(
      await attempt(booking, 'reschedule', { startAt: at('09:45', TODAY) }),
    ).toBe('422 outside_window');
    expect(
      await attempt(booking, 'reschedule', { startAt: at('10:00', TODAY) }),
    ).toBe('200');
  });

  test('to another barber is for the owner', async () => {
    const booking = await desk.book(at('10:00'));
    const toB = { startAt: at('10:00'), staffId: desk.b.id };
    expect(await attempt(booking, 'reschedule', toB, desk.a.account)).toBe(
      '403 forbidden',
    );
    expect(
      await attempt(
        booking,
        'reschedule',
        { startAt: at('11:00') },
        desk.a.account,
      ),
    ).toBe('200');
    expect((await desk.act(booking, 'reschedule', toB)).staffName).toBe('B');
  });

  test("to the membership's expiry needs a switch to paying in the salon", async () => {
    const covered = await desk.cover({ validityDays: 8 });
    const booking = await desk.book(at('09:00'), covered);
    const startAt = at('10:00');
    expect(await attempt(booking, 'reschedule', { startAt })).toBe(
      '422 membership_not_valid',
    );
    expect(
      await desk.act(booking, 'reschedule', { startAt, payInSalon: true }),
    ).toMatchObject({
      membershipId: null,
      visitState: null,
    });
    expect((await desk.visits(covered)).visitsLeft).toBe(5);
  });

  test('cannot carry a refunded visit into the future', async () => {
    const covered = await desk.cover();
    const booking = await desk.book(at('09:00', TODAY), covered);
    await owner.api.post(`/memberships/${covered.membershipId}/refund`, {});
    expect(await attempt(booking, 'reschedule', { startAt: at('10:00') })).toBe(
      '422 membership_not_valid',
    );
  });
});

describe('reading a booking', () => {
  const [staffView, clientView] = endpoints.getAppointment.response.options;

  test('gives staff the client, the membership and who did what', async () => {
    await desk.change(`/clients/${client.clientProfile.id}`, {
      notes: 'Low fade',
    });
    await desk.act(await desk.book(at('09:00', TODAY)), 'complete');
    const booking = await desk.request(at('10:00'), await desk.cover());
    await desk.act(booking, 'confirm', {}, desk.a.account);
    await standIn.api.setClock('2027-02-02T12:00:00Z');
    await desk.act(booking, 'reschedule', { startAt: at('11:00') });

    const detail = await desk.detail(booking, desk.a.account);
    expect(detail).toStrictEqual(staffView.parse(detail));
    expect(detail).toMatchObject({
      client: { notes: 'Low fade', visits: 1, noShows: 0 },
      membership: { visitsLeft: 4 },
      undoableUntil: '2027-02-02T12:10:00.000Z',
      history: [
        { action: 'create', by: 'client', actorName: null, before: null },
        { action: 'confirm', actorName: 'A', at: '2027-02-01T09:00:00.000Z' },
        {
          action: 'reschedule',
          actorName: 'Olga Owner',
          before: { startAt: at('10:00') },
        },
      ],
    });
  });

  test('gives a client their own view, without notes or history', async () => {
    const booking = await desk.book(at('10:00'));
    for (const view of [
      await desk.detail(booking, client),
      await desk.act(booking, 'cancel', {}, client),
    ]) {
      expect(view).toStrictEqual(clientView.parse(view));
    }
  });

  test('is closed to other barbers, and hidden from other clients and salons', async () => {
    const booking = await desk.book(at('10:00'));
    for (const [who, expected] of [
      [desk.b.account, '403 forbidden'],
      [await joinAsClient(standIn.api, desk.salon), '404 not_found'],
      [(await openSalon(standIn.api)).owner, '404 not_found'],
    ]) {
      expect(await outcome(who.api.get(`/appointments/${booking.id}`))).toBe(
        expected,
      );
      expect(await attempt(booking, 'confirm', {}, who)).toBe(expected);
      expect(await attempt(booking, 'cancel', ILL, who)).toBe(expected);
    }
    for (const action of [
      'confirm',
      'complete',
      'no-show',
      'edit',
      'undo',
      'reschedule',
    ]) {
      expect(
        await attempt(booking, action, { startAt: at('10:00') }, client),
      ).toBe('403 forbidden');
    }
  });
});
