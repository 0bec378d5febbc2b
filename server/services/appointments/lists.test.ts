import { randomUUID } from 'node:crypto';
import { endpoints } from '@barbershop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { joinAsClient, succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const idsOf = (records) => records.map(({ id }) => id);
const listed = async (suffix, who) =>
  idsOf((await desk.read(suffix, {}, who)).items);
const send = (suffix, body, who = desk.owner) =>
  succeeds(who.api.post(desk.path + suffix, body));

describe('requests', () => {
  test('come soonest first, overdue ones included, with what decides them', async () => {
    await desk.act(await desk.book(at('09:00', TODAY)), 'no-show');
    const later = await desk.request(at('10:00'), { staffId: desk.b.id });
    const overdue = await desk.request(at('11:00', TODAY), await desk.cover());
    await standIn.api.setClock(at('09:00', '2027-02-03'));
    const page = await desk.read('/requests');
    expect(page).toStrictEqual(endpoints.listRequests.response.parse(page));
    expect(page.items).toMatchObject([
      {
        id: overdue.id,
        membershipName: 'Five visits',
        clientVisits: 0,
        clientNoShows: 1,
      },
      {
        id: later.id,
        membershipName: null,
        staffName: 'B',
        clientHasAccount: true,
      },
    ]);
    expect(await listed('/requests', desk.b.account)).toEqual([later.id]);
    expect((await desk.act(overdue, 'confirm')).status).toBe('confirmed');
  });

  test('are confirmed together, with a reason for each one skipped', async () => {
    const requests = [];
    for (const hour of [10, 11, 12, 13])
      requests.push(await desk.request(at(`${hour}:00`)));
    const [waiting, confirmed, cancelled, moved] = requests;
    const colleagues = await desk.request(at('10:00'), { staffId: desk.b.id });
    const unknown = { id: randomUUID() };
    await desk.act(confirmed, 'confirm');
    await desk.act(cancelled, 'cancel', {}, desk.client);
    await desk.act(moved, 'reschedule', { startAt: at('15:00') });
    const told = (await desk.pushes()).length;

    const ids = idsOf([...requests, colleagues, unknown]);
    const versions = { [waiting.id]: 1, [confirmed.id]: 1, [moved.id]: 1 };
    expect(
      await send('/requests/confirm', { ids, versions }, desk.a.account),
    ).toEqual({
      confirmed: [waiting.id, confirmed.id],
      skipped: [
        { id: cancelled.id, code: 'invalid_transition' },
        { id: moved.id, code: 'stale' },
        { id: colleagues.id, code: 'forbidden' },
        { id: unknown.id, code: 'not_found' },
      ],
    });
    expect(await listed('/requests')).toEqual([colleagues.id, moved.id]);
    expect((await desk.pushes()).slice(told)).toMatchObject([
      { refId: waiting.id },
    ]);
  });
});

test('ended visits are listed, and settled together', async () => {
  const covered = await desk.cover({ visits: 3 });
  const ended = [
    await desk.book(at('09:00', TODAY), covered),
    await desk.book(at('09:30', TODAY), covered),
  ];
  await desk.book(at('10:00', TODAY), covered);
  const coming = await desk.book(at('10:00'));
  expect(await listed('/unsettled')).toEqual(idsOf(ended));
  expect(await listed('/unsettled', desk.b.account)).toEqual([]);

  const ids = idsOf([...ended, coming]);
  expect(await send('/unsettled/settle', { ids, action: 'complete' })).toEqual({
    settled: idsOf(ended),
    skipped: [{ id: coming.id, code: 'invalid_transition' }],
  });
  expect(await listed('/unsettled')).toEqual([]);
  expect(await desk.visits(covered)).toMatchObject({
    visitsUsed: 2,
    visitsReserved: 1,
  });
  expect((await desk.act(ended[0], 'undo')).membership.visitsUsed).toBe(1);
});

describe("a client's appointments", () => {
  const mine = (query, who = desk.client) =>
    succeeds(who.api.get(`/me/appointments?${new URLSearchParams(query)}`));

  test('are split into upcoming and past, across their salons', async () => {
    const other = await openDesk(standIn.api);
    await succeeds(
      desk.client.api.post('/salons/join', { salonId: other.salon.id }),
    );
    const elsewhere = await succeeds(other.post(desk.client, at('09:00')));
    const running = await desk.book(at('10:00', TODAY));
    const ended = await desk.book(at('09:30', TODAY));
    const cancelled = await desk.act(await desk.book(at('12:00')), 'cancel', {
      reason: 'Ill',
    });

    const upcoming = await mine({ when: 'upcoming' });
    expect(upcoming).toStrictEqual(
      endpoints.listMyAppointments.response.parse(upcoming),
    );
    expect(idsOf(upcoming.items)).toEqual([running.id, elsewhere.id]);
    expect(idsOf((await mine({ when: 'past' })).items)).toEqual([
      cancelled.id,
      ended.id,
    ]);
    expect(idsOf((await mine({ salonId: other.salon.id })).items)).toEqual([
      elsewhere.id,
    ]);
    expect(
      (await mine({}, await joinAsClient(standIn.api, desk.salon))).items,
    ).toEqual([]);
  });

  test('come in pages that miss and repeat nothing, though starts tie', async () => {
    const booked = [await desk.book(at('09:00', '2027-02-02'))];
    for (let day = 1; day <= 26; day++) {
      const startAt = at('10:00', `2027-03-${String(day).padStart(2, '0')}`);
      for (const { id } of [desk.a, desk.b])
        booked.push(await desk.book(startAt, { staffId: id }));
    }
    for (const query of [{ when: 'upcoming' }, {}]) {
      const first = await mine(query);
      const second = await mine({ ...query, cursor: first.next });
      expect(second.next).toBeUndefined();
      expect(idsOf([...first.items, ...second.items]).sort()).toEqual(
        idsOf(booked).sort(),
      );
    }
    expect(
      await outcome(desk.client.api.get('/me/appointments?cursor=x')),
    ).toBe('400 invalid');
  });
});
