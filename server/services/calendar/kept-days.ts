/**
 * Searches read up to two months of a salon, of which a change touches a day or
 * two. So days are kept in memory until the change log names them. Booking never
 * uses these: it reads under the salon's lock.
 */
import {
  datesBetween,
  overlaps,
  rangeOf,
  shiftDate,
  type BarberDay,
} from '@barbershop/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit/array';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { appointments, blocks, salonChanges } from '../../models';
import { REVISIONS_KEPT } from '../../models/queries/change-log';
import { loadSchedule } from '../../models/queries/load-schedule';
import { prepared } from '../../models/queries/prepared';
import type { SalonRow } from '../salon-change';

/** A dozen busy barbers take about 2 MB. */
const MOST_SALONS = 30;
/** Past this, reading the days again is no slower. */
const MOST_CHANGES = 200;
const MOST_DAYS_A_READ = 16;
const HOURS_TABLES = ['salons', 'staff_members', 'dated_hours'];

type Salon = Pick<SalonRow, 'id' | 'timeZone' | 'openingHours' | 'revision'>;
type Days = Map<string, BarberDay[]>;

/** By salon id, least recently used first. */
const kept = new Map<string, { revision: number; days: Days }>();

const changesQuery = prepared((db) =>
  db
    .select({
      tableName: salonChanges.tableName,
      id: salonChanges.recordId,
      booking: { startAt: appointments.startAt, endAt: appointments.endAt },
      block: { startAt: blocks.startAt, endAt: blocks.endAt },
    })
    .from(salonChanges)
    .leftJoin(appointments, eq(appointments.id, salonChanges.recordId))
    .leftJoin(blocks, eq(blocks.id, salonChanges.recordId))
    .where(
      and(
        eq(salonChanges.salonId, sql.placeholder('salonId')),
        gt(salonChanges.revision, sql.placeholder('since')),
      ),
    )
    .limit(MOST_CHANGES)
    .prepare('changed_times'),
);

async function unchangedDays(db: Db, salon: Salon): Promise<Days> {
  const { revision: since = Infinity, days } = kept.get(salon.id) ?? {};
  const behind = salon.revision - since;
  // A restore takes the revision back.
  if (!days || behind < 0 || behind > REVISIONS_KEPT / 2) return new Map();
  if (behind === 0) return days;

  const changes = await changesQuery(db).execute({ salonId: salon.id, since });
  if (
    changes.length === MOST_CHANGES ||
    changes.some(({ tableName }) => HOURS_TABLES.includes(tableName))
  ) {
    return new Map();
  }
  const ids = new Set(changes.map(({ id }) => id));
  const newTimes = changes
    .flatMap(({ booking, block }) => booking ?? block ?? [])
    .map(rangeOf);
  const isChanged = ({ whole, busyTimes, finished }: BarberDay) =>
    newTimes.some((time) => overlaps(time, whole)) ||
    [busyTimes, finished].some((list) => list.some(({ id }) => ids.has(id)));
  return new Map([...days].filter(([, team]) => !team.some(isChanged)));
}

/** Gives the function that reads one date, for one barber or all. Ask in date order. */
export async function keptDays(
  { db, clock }: Context,
  salon: Salon,
  staffId: string | undefined,
) {
  const days = await unchangedDays(db, salon);
  kept.delete(salon.id);
  kept.set(salon.id, { revision: salon.revision, days });
  for (const id of [...kept.keys()].slice(0, -MOST_SALONS)) kept.delete(id);
  const now = clock.now();
  for (const [date, [day]] of days)
    if (!day || day.whole.end < now) days.delete(date);

  // A search that needs a second day is likely to need more.
  let reach = 1;
  async function loadFrom(from: string) {
    const ahead = datesBetween(from, shiftDate(from, reach - 1));
    const missing = takeWhile(ahead, (date) => !days.has(date));
    reach = Math.min(reach * 4, MOST_DAYS_A_READ);
    const scope = { from, to: missing.at(-1) ?? from, finishedBy: now };
    const schedule = await loadSchedule(db, salon, scope);
    for (const date of missing) days.set(date, schedule.on(date));
    return schedule.on(from);
  }

  return async (date: string): Promise<BarberDay[]> => {
    const team = days.get(date) ?? (await loadFrom(date));
    if (!staffId) return team;
    return [found(team.filter(({ barber }) => barber.id === staffId))];
  };
}
