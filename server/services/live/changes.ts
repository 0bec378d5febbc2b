import {
  LIMITS,
  REFETCHED,
  canWorkColumn,
  packWorkload,
  type ChangesQuery,
  type Refetched,
  type SalonChanges,
} from '@barbershop/core';
import { difference, uniq } from 'es-toolkit/array';
import type { Context } from '../../context';
import { actorIn, permitted, type Caller, type StaffActor } from '../access';
import { callerOf } from '../auth/authenticate';
import { readWorkload } from '../calendar/workload';
import { salonTopic } from '../salon-change';
import { waitFor } from '../wait-for';
import { readBlocks, readBookings } from './changed-records';
import { readNews, type News } from './news';

/** Past this many records, loading again is no dearer. */
const MOST_RECORDS = LIMITS.batch + 50;

/** A write to any other table puts everything in doubt. */
const REFETCHED_AFTER = new Map<string, readonly Refetched[]>([
  ['appointments', []],
  ['blocks', []],
  ['client_profiles', ['clients']],
  ['erasures', ['notifications']],
  ['memberships', ['memberships']],
  ['mentions', ['clients']],
  ['payments', ['memberships']],
  ['plans', ['plans']],
  ['dated_hours', ['calendar', 'salon']],
  ['salons', ['calendar', 'salon']],
  ['services', ['calendar', 'salon']],
  ['staff_members', ['calendar', 'salon', 'notifications']],
]);

/** Answers once there is news after `since`, or with none when `signal` aborts. */
export async function waitForChanges(
  context: Context,
  { sessionId }: Caller,
  { salonId, ...asked }: ChangesQuery & { salonId: string },
  signal: AbortSignal,
): Promise<SalonChanges> {
  const read = () => readNews(context, salonId, asked);
  const awaited = await waitFor(context, salonTopic(salonId), signal, () =>
    read().then((news) =>
      news.revision !== asked.since ||
      news.entries?.length !== 0 ||
      signal.aborted
        ? news
        : undefined,
    ),
  );
  const news = awaited ?? (await read());
  // Access may have ended, or the role changed, while the request was held.
  const caller = await callerOf(context.db, sessionId);
  const actor = permitted(actorIn(caller, salonId), 'workCalendar');
  return describe(context, actor, news);
}

async function describe(
  { db }: Context,
  actor: StaffActor,
  { revision, mark, now, entries: logged }: News,
): Promise<SalonChanges> {
  const isWhole =
    logged && new Set(logged.map(({ id }) => id)).size <= MOST_RECORDS;
  const entries = isWhole ? logged : [];
  const idsIn = (tables: string[], among = entries) =>
    uniq(
      among.flatMap(({ table, id }) =>
        id && tables.includes(table) ? id : [],
      ),
    );

  const clientIds = idsIn(['client_profiles', 'memberships']);
  const ids = idsIn(['appointments']);
  const bookings = await readBookings(db, actor, { ids, clientIds, now });
  const blocks = await readBlocks(db, actor, idsIn(['blocks']));
  const wereInView = idsIn(
    ['appointments', 'blocks'],
    entries.filter(({ staffId }) => !staffId || canWorkColumn(actor, staffId)),
  );
  const areInView = [...bookings.appointments, ...blocks].map(({ id }) => id);
  const refetched = isWhole
    ? entries.flatMap(({ table }) => REFETCHED_AFTER.get(table) ?? REFETCHED)
    : REFETCHED;
  return {
    revision,
    mark,
    ...bookings,
    blocks,
    removed: difference(wereInView, areInView),
    workload: packWorkload(await readWorkload(db, actor, now)),
    refetch: uniq(refetched),
  };
}
