import {
  LIMITS,
  LONGEST_BOOKING,
  dateAt,
  isStranded,
  overlaps,
  rangeOf,
  rangeOfDates,
  toIso,
  type Range,
} from '@barbershop/core';
import { and, eq, gte, lt, min, not, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { appointments, flagChecks } from '../../models';
import { IS_OPEN, anyOf } from '../../models/queries/appointments';
import { loadSchedule } from '../../models/queries/load-schedule';
import { prepared } from '../../models/queries/prepared';
import { readSalon } from '../../models/queries/read-salon';
import type { SalonChange } from '../salon-change';

/** More than can start at one instant, so that every step gets further. */
const BOOKINGS_PER_STEP = LIMITS.staffPerSalon + 20;

type Check = typeof flagChecks.$inferSelect;

const checksQuery = prepared((db) =>
  db
    .select()
    .from(flagChecks)
    .where(eq(flagChecks.salonId, sql.placeholder('salonId')))
    .prepare('flag_checks'),
);

/**
 * One step of flagging the bookings that no longer fit, and of clearing those
 * that fit again, soonest first. True while there are more: a long absence
 * touches thousands, and other salons must get their turn in between.
 */
export async function flagStranded(change: SalonChange): Promise<boolean> {
  const { tx, now } = change;
  const salonId = change.salon.id;
  const checks = await checksQuery(tx).execute({ salonId });
  if (checks.length === 0) return false;

  // The change may have been to the salon's own hours or zone.
  const salon = await readSalon(tx, salonId);
  const zone = salon.timeZone;
  const bookings = await nextBookings(change, checks, zone);
  const [first, last] = [bookings.at(0), bookings.at(-1)];
  if (first && last) {
    const schedule = await loadSchedule(tx, salon, {
      from: dateAt(first.start, zone),
      to: dateAt(last.start, zone),
      staffId: sharedColumn(checks),
    });
    // A booking that is over is flagged only by a change that names its time.
    const isNamed = (booking: Range & { staffId: string }) =>
      checks.some((check) => {
        const time = timeOf(check, zone);
        const isInColumn =
          (check.staffId ?? booking.staffId) === booking.staffId;
        return isInColumn && time && overlaps(time, booking);
      });
    const wrong = bookings.filter((booking) => {
      const day = schedule.barberDayAt(booking.staffId, booking.start);
      if (isStranded(day, booking) === booking.stranded) return false;
      return booking.stranded || booking.end > now || isNamed(booking);
    });
    await flip(tx, wrong);
  }

  const ofSalon = eq(flagChecks.salonId, salonId);
  if (!last || bookings.length < BOOKINGS_PER_STEP) {
    await tx.delete(flagChecks).where(ofSalon);
    return false;
  }
  await tx.update(flagChecks).set({ resumeAt: last.startAt }).where(ofSalon);
  return true;
}

function timeOf({ startAt, endAt, date }: Check, zone: string): Range | null {
  if (date) return rangeOfDates(date, date, zone);
  return startAt && endAt ? rangeOf({ startAt, endAt }) : null;
}

function sharedColumn(checks: readonly Check[]): string | undefined {
  const [column, ...others] = new Set(checks.map(({ staffId }) => staffId));
  return column && others.length === 0 ? column : undefined;
}

async function nextBookings(
  change: SalonChange,
  checks: readonly Check[],
  zone: string,
) {
  const ahead = { start: await earliestConcern(change), end: Infinity };
  const ranges = checks.map((check) => {
    const { start, end } = timeOf(check, zone) ?? ahead;
    const earliest = start - LONGEST_BOOKING;
    return {
      from: check.resumeAt ? Date.parse(check.resumeAt) : earliest,
      end,
    };
  });
  const from = Math.min(...ranges.map((range) => range.from));
  const until = Math.max(...ranges.map((range) => range.end));
  const column = sharedColumn(checks);
  const { id, staffId, serviceId, startAt, endAt, stranded } = appointments;
  const { extraServiceIds, acceptedOvertime } = appointments;
  const rows = await change.tx
    .select({
      ...{ id, staffId, serviceId, extraServiceIds },
      ...{ startAt, endAt, acceptedOvertime, stranded },
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.salonId, change.salon.id),
        IS_OPEN,
        gte(startAt, toIso(from)),
        until === Infinity ? undefined : lt(startAt, toIso(until)),
        column ? eq(staffId, column) : undefined,
      ),
    )
    .orderBy(startAt)
    .limit(BOOKINGS_PER_STEP);
  return rows.map((row) => ({ ...row, ...rangeOf(row) }));
}

/** Now, or the start of a past booking that is still flagged and may fit again. */
async function earliestConcern({ tx, salon, now }: SalonChange) {
  const [flagged] = await tx
    .select({ startAt: min(appointments.startAt) })
    .from(appointments)
    .where(and(eq(appointments.salonId, salon.id), appointments.stranded));
  return Math.min(now, flagged?.startAt ? Date.parse(flagged.startAt) : now);
}

async function flip(tx: Db, bookings: readonly { id: string }[]) {
  if (bookings.length === 0) return;
  const ids = bookings.map(({ id }) => id);
  await tx
    .update(appointments)
    .set({ stranded: not(appointments.stranded) })
    .where(anyOf(appointments.id, ids));
}
