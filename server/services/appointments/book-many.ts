/** Many bookings in a few statements, and with no message, as for an import. */
import {
  LIMITS,
  busyTimeOf,
  checkSlot,
  composeBooking,
  dateAt,
  overtimeNeeded,
  toIso,
  walkInWindow,
  type Overtime,
  type SlotRefusal,
} from '@barbershop/core';
import type { Db } from '../../context';
import { appointments } from '../../models';
import { loadSchedule } from '../../models/queries/load-schedule';
import type { SalonChange, SalonRow } from '../salon-change';
import type { ServiceRow } from './look-ups';
import { placedOn } from './placement';
import { followUp } from './write';

export interface WantedBooking {
  clientProfileId: string | null;
  staffId: string;
  services: readonly [main: ServiceRow, ...extras: ServiceRow[]];
  start: number;
  durationMin?: number;
  toPayMinor?: number;
  note?: string | null;
  overtime?: boolean;
  pending?: boolean;
  /** One that the caller has found to cover it. */
  membershipId?: string | null;
}

export interface Verdict {
  refusal: SlotRefusal | 'too_long' | null;
  /** Set when it is overtime, whether refused for that or accepted. */
  overtime: Overtime | null;
}

type Judged = Verdict & { row?: typeof appointments.$inferInsert };
type SalonHours = Pick<SalonRow, 'id' | 'timeZone' | 'openingHours'>;

/** Nobody has been told, so even a booking inside the reminder window gets its reminder. */
const NEVER = toIso(0);

/** In the order given: each that fits takes its time from those after it. */
export async function judgeMany(
  db: Db,
  salon: SalonHours,
  now: number,
  wanted: readonly WantedBooking[],
): Promise<Judged[]> {
  if (wanted.length === 0) return [];
  const starts = wanted.map(({ start }) => start);
  const window = walkInWindow(now, salon.timeZone);
  const schedule = await loadSchedule(db, salon, {
    from: dateAt(Math.min(...starts), salon.timeZone),
    to: dateAt(Math.max(...starts), salon.timeZone),
    finishedBy: now,
  });
  return wanted.map((booking, index): Judged => {
    const { start, overtime, membershipId } = booking;
    const [main, ...extras] = booking.services;
    const sums = composeBooking(main, extras, Boolean(membershipId));
    const { durationMin = sums.durationMin } = booking;
    if (durationMin > LIMITS.longestBookingMin)
      return { refusal: 'too_long', overtime: null };
    const need = {
      serviceId: main.id,
      extraServiceIds: extras.map(({ id }) => id),
      durationMin,
      overtime,
      window,
    };
    const day = schedule.barberDayAt(booking.staffId, start);
    const verdict = {
      refusal: checkSlot(day, need, start),
      overtime: overtimeNeeded(day, need, start),
    };
    if (!day || verdict.refusal) return verdict;

    const placed = placedOn(day, need, start);
    schedule.add(busyTimeOf({ ...placed, id: `${index}` }, 'appointment'));
    return {
      ...verdict,
      row: {
        ...placed,
        salonId: salon.id,
        clientProfileId: booking.clientProfileId,
        serviceId: main.id,
        extras: sums.extras,
        priceMinor: sums.priceMinor,
        toPayMinor: booking.toPayMinor ?? sums.toPayMinor,
        note: booking.note || null,
        status: booking.pending ? 'pending' : 'confirmed',
        membershipId,
        visitState: membershipId ? 'reserved' : null,
        source: 'staff',
        announcedAt: NEVER,
        createdAt: toIso(now),
        updatedAt: toIso(now),
      },
    };
  });
}

/** Books those that fit, and gives a verdict on each. */
export async function bookMany(
  change: SalonChange,
  actorStaffId: string,
  wanted: readonly WantedBooking[],
): Promise<Verdict[]> {
  const judged = await judgeMany(change.tx, change.salon, change.now, wanted);
  const rows = judged.flatMap(({ row }) => row ?? []);
  if (rows.length > 0) {
    const added = await change.tx.insert(appointments).values(rows).returning();
    await followUp(
      change,
      added.map((after) => ({ before: undefined, after })),
      { action: 'create', by: 'staff', actorStaffId, silent: true },
    );
  }
  return judged.map(({ refusal, overtime }) => ({ refusal, overtime }));
}
