import {
  LIMITS,
  checkAnyBarber,
  dateAt,
  datesBetween,
  distinctTimes,
  leastBusy,
  nearestPlaces,
  rangeOfDates,
  shiftDate,
  toIso,
  type BookingWindow,
  type PlaceRecord,
  type SlotNeed,
} from '@barbershop/core';
import { and, count, eq, gte, lt, not } from 'drizzle-orm';
import { Refusal, found } from '../../errors';
import { appointments } from '../../models';
import { hasStatus } from '../../models/queries/appointments';
import { loadSchedule } from '../../models/queries/load-schedule';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { columnFor } from './access';

const ALTERNATIVES = 6;

/** Days to either side. Most searches end with the first, which is the cheapest. */
const REACHES = [0, 7, LIMITS.bookingWindowDays];

interface Claim {
  actor: Actor;
  need: SlotNeed;
  start: number;
  /** An id, or "any". */
  staffId: string;
  /** Where to look for other times when this one is taken. */
  alternativesIn: BookingWindow;
}

/** The barber who takes the booking at that time. Throws why nobody can. */
export async function claimSlot(
  change: SalonChange,
  claim: Claim,
): Promise<string> {
  const { tx, salon } = change;
  const date = dateAt(claim.start, salon.timeZone);
  const schedule = await loadSchedule(tx, salon, {
    from: date,
    to: date,
    staffId: columnFor(claim.actor, claim.staffId),
  });
  const { free, refusal } = checkAnyBarber(
    schedule.on(date),
    claim.need,
    claim.start,
  );
  if (refusal === 'slot_taken') throw await slotTaken(change, claim);
  if (refusal) throw new Refusal(refusal);
  if (free.length === 1) return found(free);
  return leastBusy(free, await countBookings(change, date)) ?? found(free);
}

async function countBookings({ tx, salon }: SalonChange, date: string) {
  const { start, end } = rangeOfDates(date, date, salon.timeZone);
  const rows = await tx
    .select({ staffId: appointments.staffId, bookings: count() })
    .from(appointments)
    .where(
      and(
        eq(appointments.salonId, salon.id),
        gte(appointments.startAt, toIso(start)),
        lt(appointments.startAt, toIso(end)),
        not(hasStatus('cancelled')),
      ),
    )
    .groupBy(appointments.staffId);
  return new Map(rows.map(({ staffId, bookings }) => [staffId, bookings]));
}

export const slotTaken = async (change: SalonChange, claim: Claim) =>
  new Refusal('slot_taken', {
    alternatives: await findAlternatives(change, claim),
  });

async function findAlternatives(
  { tx, salon }: SalonChange,
  claim: Claim,
): Promise<PlaceRecord[]> {
  const date = dateAt(claim.start, salon.timeZone);
  const need = { ...claim.need, window: claim.alternativesIn };
  let places: PlaceRecord[] = [];
  for (const reach of REACHES) {
    const [from, to] = [shiftDate(date, -reach), shiftDate(date, reach)];
    const staffId = columnFor(claim.actor);
    const schedule = await loadSchedule(tx, salon, { from, to, staffId });
    places = distinctTimes(
      nearestPlaces(schedule, need, claim, datesBetween(from, to)),
    )
      .slice(0, ALTERNATIVES)
      .map(({ start, staffId }) => ({ startAt: toIso(start), staffId }));
    if (places.length === ALTERNATIVES) break;
  }
  return places;
}
