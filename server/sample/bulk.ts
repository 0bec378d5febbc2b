/** Bookings written straight to the tables. The rules place and count them; SQL inserts them. */
import { randomUUID } from 'node:crypto';
import {
  DAY,
  STATUS_AFTER,
  composeBooking,
  moveVisit,
  toIso,
  visitStateAfter,
  type Membership,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../context';
import { appointments, memberships } from '../models';
import { asIso } from '../models/queries/json-rows';
import { CANCEL_REASONS } from './content';
import { bookedAt, drawOutcome, paysFor, type Entry } from './diary';
import { insertMany } from '../models/queries/insert-many';
import type { Random } from './random';
import type { SampleSalon } from './set-up-salon';

/** For a salon that has no bookings yet. `sold` are its memberships, by client id. */
export async function bookInBulk(
  shop: SampleSalon,
  entries: readonly Entry[],
  sold: Map<string, Membership>,
  random: Random,
) {
  const rows = entries.map((entry) => rowOf(shop, entry, sold, random));
  await insertMany(shop.tx, appointments, rows);
  await saveCounts(shop.tx, sold);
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
  const isCovered = membership && paysFor(membership, entry, createdAt);
  const visitState = isCovered
    ? visitStateAfter(outcome ?? 'confirm', { isLateClientCancel: false })
    : null;
  if (isCovered)
    sold.set(client.id, moveVisit(membership, null, visitState, now));
  const { durationMin, ...contents } = composeBooking(
    service,
    entry.extras,
    Boolean(isCovered),
  );

  return {
    id: randomUUID(),
    salonId: salon.id,
    clientProfileId: client.id,
    staffId,
    serviceId: service.id,
    startAt: toIso(start),
    endAt: toIso(end),
    ...contents,
    note: entry.note ?? null,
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
