import { countBy } from 'es-toolkit/array';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { at, keyed, openDesk, outcome } from '../../test/bookings';
import { brokenInvariants } from '../../test/invariants';
import {
  describeWithPostgres,
  scratchPostgres,
  startServerProcess,
} from '../../test/processes';
import { openDatabase } from '../../adapters/database';
import { createLog } from '../../adapters/log';
import { START_OF_TESTS } from '../../test/stand-in';

const RACERS = 50;
const ROUNDS = Array.from({ length: 10 }, (_, round) => `2027-02-1${round}`);

describeWithPostgres('two server processes on one PostgreSQL', () => {
  let scratch, database, servers, desk;

  beforeAll(async () => {
    scratch = await scratchPostgres();
    servers = await Promise.all(
      [1, 2].map(() => startServerProcess({ database: scratch.url })),
    );
    for (const { api } of servers) await api.setClock(START_OF_TESTS);
    database = await openDatabase(scratch.url, createLog('error'));
  });
  beforeEach(async () => {
    desk = await openDesk(servers[0].api);
  });
  afterEach(async () => {
    expect(await brokenInvariants(database.db)).toEqual([]);
    const { rows } = await database.db.execute(
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    );
    expect(rows).toEqual([{ deadlocks: 0 }]);
  });
  afterAll(async () => {
    await Promise.all([
      ...servers.map((server) => server.stop()),
      database.close(),
    ]);
    await scratch.drop();
  });

  /** Racers take turns between the two processes. */
  const via = (racer, who = desk.owner) => ({
    ...who,
    api: servers[racer % 2].api.as(who.token),
  });
  const race = async (count, send) =>
    countBy(
      await Promise.all(
        Array.from({ length: count }, (_, racer) => outcome(send(racer))),
      ),
      (result) => result,
    );

  test('give one slot to one of 50', async () => {
    for (const date of ROUNDS) {
      expect(
        await race(RACERS, (racer) => desk.post(via(racer), at('10:00', date))),
      ).toEqual({
        '201': 1,
        '409 slot_taken': 49,
      });
      expect((await desk.calendar(date)).appointments).toHaveLength(1);
    }
  });

  test('give overlapping slots to one of 50, and reserve only that visit', async () => {
    const input = {
      serviceId: desk.combo.id,
      ...(await desk.cover({ visits: 50 })),
    };
    const clocks = ['10:00', '10:15', '10:30'];
    for (const date of ROUNDS) {
      const send = (racer) =>
        desk.post(via(racer, desk.client), at(clocks[racer % 3], date), input);
      expect(await race(RACERS, send)).toEqual({
        '201': 1,
        '409 slot_taken': 49,
      });
    }
    expect((await desk.visits(input)).visitsReserved).toBe(ROUNDS.length);
  });

  test('give "any" barber to one racer for each barber', async () => {
    for (const date of ROUNDS) {
      const send = (racer) =>
        desk.post(via(racer), at('10:00', date), { staffId: 'any' });
      expect(await race(RACERS, send)).toEqual({
        '201': 2,
        '409 slot_taken': 48,
      });
    }
  });

  test('let one of 50 moves into a slot', async () => {
    const bookings = [];
    for (let racer = 0; racer < RACERS; racer++) {
      bookings.push(
        await desk.book(
          at(`1${racer % 5}:00`, `2027-03-1${Math.floor(racer / 5)}`),
        ),
      );
    }
    for (const date of ROUNDS) {
      const send = (racer) =>
        desk.patch(
          bookings[racer],
          'reschedule',
          { startAt: at('10:00', date) },
          via(racer),
        );
      expect(await race(RACERS, send)).toEqual({
        '200': 1,
        '409 slot_taken': 49,
      });
    }
  });

  test("give a membership's last visit to one of 50", async () => {
    for (let round = 0; round < ROUNDS.length; round++) {
      const covered = await desk.cover({ visits: 1 });
      const clock = `${String(9 + Math.floor(round / 2)).padStart(2, '0')}:${round % 2 ? 30 : '00'}`;
      const send = (racer) =>
        desk.post(
          via(racer, desk.client),
          at(clock, `2027-02-${String(2 + (racer % 25)).padStart(2, '0')}`),
          {
            ...covered,
            staffId: 'any',
          },
        );
      expect(await race(RACERS, send)).toEqual({
        '201': 1,
        '422 membership_not_valid': 49,
      });
    }
  });

  test('book once for one idempotency key, and count a completion once', async () => {
    const covered = await desk.cover();
    const startAt = '2027-02-01T09:00:00Z';
    const book = (racer) =>
      desk.post(via(racer), startAt, covered, keyed('once'));
    expect(await race(RACERS, book)).toEqual({ '201': RACERS });
    const [booking, ...others] = (await desk.calendar('2027-02-01'))
      .appointments;
    expect(others).toEqual([]);
    const complete = (racer) =>
      desk.patch(booking, 'complete', { version: 1 }, via(racer));
    expect(await race(RACERS, complete)).toEqual({ '200': RACERS });
    expect((await desk.visits(covered)).visitsUsed).toBe(1);
  });

  test('refuse a booking that races a block, or keep it flagged', async () => {
    for (const [round, date] of ROUNDS.entries()) {
      const day = {
        staffId: null,
        startAt: at('00:00', date),
        endAt: at('24:00', date),
      };
      const results = await race(9, (racer) =>
        racer === round % 9
          ? via(racer).api.post(`${desk.path}/blocks`, day)
          : desk.post(
              via(racer),
              at(`${String(9 + racer).padStart(2, '0')}:00`, date),
            ),
      );
      const { appointments } = await desk.calendar(date);
      expect(results['201']).toBe(appointments.length + 1);
      expect(results['201'] + (results['409 slot_taken'] ?? 0)).toBe(9);
      expect(appointments.filter((booking) => !booking.needsAttention)).toEqual(
        [],
      );
    }
  });

  test('apply one of many delays, beside walk-ins that want the same gap', async () => {
    for (const date of ROUNDS) {
      const late = await desk.book(at('10:00', date));
      await desk.book(at('10:30', date));
      const results = await race(10, (racer) =>
        racer % 3
          ? desk.delay(late, { minutes: 10, version: 1 }, via(racer))
          : desk.post(via(racer), at('11:00', date)),
      );
      expect(results).toMatchObject({ '200': 1, '412 stale': 5 });
      const { appointments } = await desk.calendar(date);
      const starts = ['10:00', '10:40', ...(results['201'] ? ['11:10'] : [])];
      expect(appointments.map(({ startAt }) => startAt)).toEqual(
        starts.map((clock) => at(clock, date)),
      );
    }
  });

  test('wake the calendars that wait on the other one', async () => {
    for (const [round, date] of ROUNDS.entries()) {
      const { revision } = await desk.calendar();
      const waiting = desk.read('/changes', { since: revision }, via(round));
      // A later request through the same process gives the first time to be held.
      await desk.calendar(date, via(round));
      await desk.post(via(round + 1), at('10:00', date));
      // Had it waited out its time, it would answer with the revision it last read.
      expect(await waiting).toMatchObject({
        revision: revision + 1,
        appointments: [{ startAt: at('10:00', date) }],
      });
    }
  });
});
