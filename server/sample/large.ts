/** Years of a busy salon. The rules place and count the bookings; SQL inserts them in bulk. */
import { randomUUID } from 'node:crypto';
import {
  DAY,
  LIMITS,
  STATUS_AFTER,
  covers,
  dateAt,
  datesBetween,
  moveVisit,
  shiftDate,
  toIso,
  visitStateAfter,
  type Membership,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../context';
import { appointments, memberships } from '../models';
import { asIso } from '../services/calendar/json-rows';
import { CANCEL_REASONS, hours } from './content';
import {
  blockLunches,
  bookedAt,
  diaryOf,
  drawOutcome,
  type Entry,
} from './diary';
import { foundSalon, type SampleSalon } from './found-salon';
import { insertMany } from './insert-many';
import { sellMemberships } from './memberships';
import { Random } from './random';

const BARBERS =
  'Adam Bartek Celina Darek Emil Franek Gosia Henryk Iga Janek Kuba Leon'.split(
    ' ',
  );

export interface SampleSize {
  /** The last of them is 60 days ahead, so more of them make a longer history. */
  appointments: number;
  /** At most 12. */
  barbers: number;
  /** At most 13 for each barber. */
  perDay: number;
  clients: number;
  /** Makes an ordinary salon with this number, in place of the sample. */
  branch?: number;
}

export const LARGE: SampleSize = {
  appointments: 100_000,
  barbers: 12,
  perDay: 150,
  clients: 5000,
};

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export async function loadLargeSample(tx: Db, now: number, size = LARGE) {
  const { branch, perDay } = size;
  const random = new Random(2027 + (branch ?? 0));
  const days = Math.ceil(size.appointments / perDay);
  const shop = await foundSalon(tx, now, {
    name: branch === undefined ? 'Large Sample Barbershop' : `Branch ${branch}`,
    branch,
    openingHours: hours(EVERY_DAY, '08:00', '20:00'),
    team: BARBERS.slice(0, size.barbers).map((name, index) => ({
      name,
      workingHours:
        index % 2 === 0
          ? hours(EVERY_DAY, '08:00', '18:00')
          : hours(EVERY_DAY, '10:00', '20:00'),
    })),
    clients: size.clients,
    accountEvery: 10,
    ageDays: days + 60,
  });
  const members = shop.clients.filter((_, index) => index % 25 === 0);
  const sold = await sellMemberships(shop, members);

  // One day short of the window's end, which falls in the middle of a day.
  const today = dateAt(now, shop.salon.timeZone);
  const last = shiftDate(today, LIMITS.bookingWindowDays - 1);
  const dates = datesBetween(shiftDate(last, 1 - days), last);
  const fill = diaryOf(shop, await blockLunches(shop, dates), random);
  const entries = dates.flatMap((date) => fill(date, () => perDay));
  const rows = entries
    .slice(-size.appointments)
    .map((entry) => rowOf(shop, entry, sold, random));
  await insertMany(tx, appointments, rows);
  await saveCounts(tx, sold);
  await writeHistory(shop);
}

/** Also moves the visit, in `sold`. */
function rowOf(
  { salon, now }: SampleSalon,
  entry: Entry,
  sold: Map<string, Membership>,
  random: Random,
): typeof appointments.$inferInsert {
  const { start, end, client, service, staffId } = entry;
  const createdAt = bookedAt(entry, now, random);
  const outcome = drawOutcome(entry, now, random);
  const isSoon = start > now && start < now + 14 * DAY;
  const isRequest = !outcome && isSoon && client.userId && random.chance(0.3);
  const isCancelled = outcome === 'cancel';

  const membership = sold.get(client.id);
  const isCovered =
    membership &&
    membership.createdAt < toIso(createdAt) &&
    covers(membership, { serviceId: service.id, start }, createdAt);
  const visitState = isCovered
    ? visitStateAfter(outcome ?? 'confirm', { isLateClientCancel: false })
    : null;
  if (isCovered)
    sold.set(client.id, moveVisit(membership, null, visitState, now));

  return {
    id: randomUUID(),
    salonId: salon.id,
    clientProfileId: client.id,
    staffId,
    serviceId: service.id,
    startAt: toIso(start),
    endAt: toIso(end),
    priceMinor: service.priceMinor,
    status: isRequest ? 'pending' : STATUS_AFTER[outcome ?? 'confirm'],
    membershipId: isCovered ? membership.id : null,
    visitState,
    cancelledBy: isCancelled ? 'salon' : null,
    cancelReason: isCancelled ? random.pick(CANCEL_REASONS) : null,
    source: isRequest ? 'client' : 'staff',
    version: outcome ? 2 : 1,
    announcedAt: toIso(createdAt),
    createdAt: toIso(createdAt),
    updatedAt: toIso(outcome && !isCancelled ? end : createdAt),
  };
}

async function saveCounts(tx: Db, sold: Map<string, Membership>) {
  for (const { id, visitsUsed, visitsReserved, status } of sold.values()) {
    await tx
      .update(memberships)
      .set({ visitsUsed, visitsReserved, status })
      .where(eq(memberships.id, id));
  }
}

/** Each booking's making and, where it has a second version, its end. */
async function writeHistory({ tx, salon }: SampleSalon) {
  await tx.execute(sql`
    insert into appointment_events
      (appointment_id, version, action, by, actor_staff_id, before, salon_revision, at)
    select id, step,
      case when step = 1 then 'create'
        when status = 'completed' then 'complete'
        when status = 'no_show' then 'no-show'
        else 'cancel' end,
      source,
      case when source = 'staff' then staff_id end,
      case when step = 2 then jsonb_build_object(
        'startAt', ${asIso(appointments.startAt)}, 'staffId', staff_id,
        'serviceId', service_id, 'status', 'confirmed', 'membershipId', membership_id) end,
      0,
      case when step = 1 then created_at else updated_at end
    from appointments, generate_series(1, version) step
    where salon_id = ${salon.id}`);
}
