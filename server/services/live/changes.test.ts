import { REFETCHED, unpackWorkload } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { salonChanges } from '../../models';
import { REVISIONS_KEPT } from '../../models/queries/change-log';
import { TODAY, at, openDesk, outcome } from '../../test/bookings';
import { succeeds } from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';
import { authenticate } from '../auth/authenticate';
import { changeSalon } from '../salon-change';
import { waitForChanges } from './changes';

const standIn = useStandIn();
let desk;
beforeEach(async () => {
  desk = await openDesk(standIn.api);
});

const NOTHING = { appointments: [], blocks: [], removed: [], refetch: [] };
const LOAD_AGAIN = { ...NOTHING, refetch: REFETCHED };

async function position(who = desk.owner) {
  const { revision, mark } = await desk.read('/changes', { since: -1 }, who);
  return { since: revision, mark };
}

async function changesBy(work, who = desk.owner) {
  const before = await position(who);
  await work();
  return desk.read('/changes', before, who);
}

/** Gives the poll once the server holds it. */
async function held(who = desk.owner) {
  const before = await position(who);
  const subscribe = vi.spyOn(standIn.context.signals, 'subscribe');
  subscribe.mockClear();
  const waiting = desk.get('/changes', before, who);
  await expect.poll(() => subscribe.mock.calls.length).toBe(1);
  return { ...before, waiting };
}

describe('waiting for changes', () => {
  test('answers at once without a revision, or with another one', async () => {
    const { revision } = await desk.calendar();
    expect(await desk.read('/changes')).toEqual({ revision });
    for (const since of [revision - 1, revision + 5])
      expect(await desk.read('/changes', { since })).toMatchObject({
        revision,
      });
  });

  test('is held through a refusal and a repeat, and ends with a change', async () => {
    const booking = await desk.book(at('10:00'));
    const { since, waiting } = await held();
    await desk.post(desk.owner, at('10:00'));
    await desk.act(booking, 'confirm');
    const { id } = await desk.book(at('11:00'));
    expect(await succeeds(waiting)).toMatchObject({
      revision: since + 1,
      appointments: [{ id }],
    });
  });

  test('gives the same revision when its time is up', async () => {
    const { context } = standIn;
    const asked = { salonId: desk.salon.id, ...(await position()) };
    const caller = await authenticate(context, desk.owner.token);
    expect(
      await waitForChanges(context, caller, asked, AbortSignal.abort()),
    ).toMatchObject({ ...NOTHING, revision: asked.since });
  });

  test('tells nothing to someone who lost access while it was held', async () => {
    const ofA = await held(desk.a.account);
    const ofB = await held(desk.b.account);
    await succeeds(desk.a.account.api.post('/auth/logout'));
    await desk.change(`/staff/${desk.b.id}`, { active: false });
    expect(await outcome(ofA.waiting)).toBe('401 unauthenticated');
    expect(await outcome(ofB.waiting)).toBe('404 not_found');
  });
});

describe('the changes', () => {
  test('carry one booking as the calendar gives it, with the counts, in 2 kB', async () => {
    const covered = await desk.cover({ visits: 9, validityDays: 90 });
    for (const date of ['02-02', '02-16', '03-02', '03-16', '04-01'])
      await desk.request(at('10:00', `2027-${date}`), covered);
    const changes = await changesBy(() => desk.request(at('10:00'), covered));
    expect(changes.appointments).toEqual((await desk.calendar()).appointments);
    expect(changes.queued).toMatchObject([{ queues: ['requests'] }]);
    expect(changes.refetch).toEqual(['memberships']);
    expect(unpackWorkload(changes.workload)).toEqual(
      await desk.read('/workload'),
    );
    expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThan(2000);
  });

  test('carry a block with the flags that it causes, and its removal', async () => {
    const { id } = await desk.book(at('10:00'));
    const blocked = await changesBy(() => desk.block(at('10:00'), at('11:00')));
    expect(blocked).toMatchObject({
      appointments: [{ id, needsAttention: true }],
      blocks: (await desk.calendar()).blocks,
      refetch: [],
    });
    const [block] = blocked.blocks;
    expect(
      await changesBy(() =>
        desk.owner.api.delete(`${desk.path}/blocks/${block.id}`),
      ),
    ).toMatchObject({
      appointments: [{ id, needsAttention: false }],
      blocks: [],
      removed: [block.id],
    });
  });

  test("carry a client's bookings after a rename or an erasure, but not after a note", async () => {
    const { id, clientProfileId } = await desk.book(at('09:00', TODAY));
    const card = `/clients/${clientProfileId}`;
    expect(
      await changesBy(() => desk.change(card, { notes: 'Tea' })),
    ).toMatchObject({
      appointments: [],
      clientIds: [clientProfileId],
      refetch: ['clients'],
    });
    expect(
      await changesBy(() => desk.change(card, { name: 'Celina Nowa' })),
    ).toMatchObject({
      appointments: [{ id, clientName: 'Celina Nowa' }],
    });
    expect(
      await changesBy(() => desk.owner.api.delete(desk.path + card)),
    ).toMatchObject({
      appointments: [{ id, clientName: 'Deleted client' }],
      refetch: expect.arrayContaining(['clients', 'notifications']),
    });
  });

  test('name the calendar after a service is renamed', async () => {
    const { refetch } = await changesBy(() =>
      desk.change(`/services/${desk.cut.id}`, { name: 'Trim' }),
    );
    expect(refetch).toEqual(['calendar', 'salon']);
  });

  test('carry a visit that has ended since the last answer', async () => {
    const { id } = await desk.book(at('10:00', TODAY));
    await desk.book(at('10:30', TODAY));
    expect(
      await changesBy(() => standIn.api.setClock(at('10:30', TODAY))),
    ).toMatchObject({
      queued: [{ id, queues: ['unsettled'] }],
      workload: { unsettled: 1 },
    });
  });

  test("hold nothing of a colleague's column, and remove what moves there", async () => {
    const { a, b } = desk;
    const own = await desk.book(at('10:00'));
    const elsewhere = await changesBy(async () => {
      await desk.act(
        await desk.request(at('12:00'), { staffId: b.id }),
        'confirm',
      );
      const { id } = await desk.block(at('14:00'), at('15:00'), b.id);
      await desk.owner.api.delete(`${desk.path}/blocks/${id}`);
    }, a.account);
    expect(elsewhere).toMatchObject({
      ...NOTHING,
      queuedClients: [],
      clientIds: [own.clientProfileId],
    });
    const move = { startAt: own.startAt, staffId: b.id };
    expect(
      await changesBy(() => desk.act(own, 'reschedule', move), a.account),
    ).toMatchObject({ ...NOTHING, removed: [own.id] });
  });

  test('come with the answer to a write that asks, and with its refusal', async () => {
    const { since, mark } = await position();
    const asking = {
      headers: { 'changes-since': `${desk.salon.id}:${since}:${mark}` },
    };
    const { body } = await desk.post(desk.owner, at('10:00'), {}, asking);
    const salonChanges = await desk.read('/changes', { since, mark });
    expect(body.salonChanges).toEqual(salonChanges);
    expect(await desk.post(desk.owner, at('10:00'), {}, asking)).toMatchObject({
      status: 409,
      body: { salonChanges },
    });
    expect(
      await succeeds(desk.post(desk.client, at('11:00'), {}, asking)),
    ).not.toHaveProperty('salonChanges');
  });
});

describe('the answer says to load again', () => {
  test('after a gap that the log no longer covers', async () => {
    const { db } = standIn.context;
    const changes = await changesBy(async () => {
      await desk.book(at('09:00'));
      await db.execute(
        sql`update salons set revision = revision + ${REVISIONS_KEPT}`,
      );
      for (let change = 0; change < 10; change++)
        await desk.change(`/clients/${desk.client.clientProfile.id}`, {
          notes: `${change}`,
        });
    });
    expect(changes).toMatchObject(LOAD_AGAIN);
    expect(await db.$count(salonChanges)).toBe(10);
  });

  test('after a very large change', async () => {
    const changes = await changesBy(() =>
      changeSalon(standIn.context, desk.salon.id, ({ tx, salon }) =>
        tx.execute(sql`insert into client_profiles (salon_id, name, search_name, name_key, created_at)
          select ${salon.id}, n, n, n, now() from generate_series(1, 300) n`),
      ),
    );
    expect(changes).toMatchObject(LOAD_AGAIN);
  });

  test('after a restore, also once the revision has caught up', async () => {
    const { since, mark } = await position();
    const ofAnotherDatabase = mark.replace(/^\w+/, '00000000');
    for (const query of [
      { since: since + 1 },
      { since, mark: ofAnotherDatabase },
    ])
      expect(await desk.read('/changes', query)).toMatchObject(LOAD_AGAIN);
  });
});
