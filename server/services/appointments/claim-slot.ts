import {
  LIMITS,
  SLOT_STEP,
  checkAnyBarber,
  dateAt,
  datesBetween,
  distinctTimes,
  leastBusy,
  nearestPlaces,
  overtimeNeeded,
  rangeOfDates,
  shiftDate,
  toIso,
  type BarberDay,
  type BookingWindow,
  type PlaceRecord,
  type SlotNeed,
  type SlotRefusal,
} from '@barbershop/core';
import { and, count, eq, gte, lt, not } from 'drizzle-orm';
import { Refusal, found, invalidField } from '../../errors';
import { appointments } from '../../models';
import { hasStatus } from '../../models/queries/appointments';
import { loadSchedule } from '../../models/queries/load-schedule';
import { isClient, type Actor } from '../access';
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
): Promise<BarberDay> {
  const { tx, salon, now } = change;
  const { actor, need, start } = claim;
  const date = dateAt(start, salon.timeZone);
  const schedule = await loadSchedule(tx, salon, {
    from: date,
    to: date,
    staffId: columnFor(actor, claim.staffId),
    finishedBy: start % SLOT_STEP === 0 ? undefined : now,
  });
  const days = schedule.on(date);
  // For "any" barber, one who needs no overtime comes first.
  const inHours = checkAnyBarber(days, { ...need, overtime: false }, start);
  const { free, refusal } =
    inHours.refusal && need.overtime
      ? checkAnyBarber(days, need, start)
      : inHours;
  if (refusal) {
    const [overtime] = isClient(actor)
      ? []
      : days.flatMap((day) => overtimeNeeded(day, need, start) ?? []);
    const alternatives =
      refusal === 'slot_taken' ? await findAlternatives(change, claim) : [];
    throw refusalOfSlot(refusal, { overtime, alternatives });
  }
  const [chosen] =
    free.length > 1
      ? [leastBusy(free, await countBookings(change, date))]
      : free;
  return found(days.filter(({ barber }) => barber.id === chosen));
}

export function refusalOfSlot(
  code: SlotRefusal,
  { alternatives = [], overtime }: Refusal['details'] = {},
): Refusal {
  if (code === 'off_step') return invalidField('startAt', 'quarter_hour');
  return new Refusal(code, {
    overtime,
    ...(code === 'slot_taken' && { alternatives }),
  });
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
  const { overtime, keptUntil, ...wanted } = claim.need;
  const need = { ...wanted, window: claim.alternativesIn };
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
