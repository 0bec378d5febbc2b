import { moveVisit, type VisitState } from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import { memberships, notifications } from '../../models';
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import type { MembershipRow } from '../../models/queries/memberships';
import { queueMembershipNotices } from '../notifications/membership-notices';
import type { SalonChange } from '../salon-change';
import type { Step } from './write';

const stateOn = (
  membershipId: string,
  booking: AppointmentRow | undefined,
): VisitState | null =>
  booking?.membershipId === membershipId ? booking.visitState : null;

const membershipsMovedBy = ({ before, after }: Step) =>
  [before?.membershipId, after.membershipId].flatMap((id) =>
    id && stateOn(id, before) !== stateOn(id, after) ? [id] : [],
  );

/** Brings the counts of memberships in line with their changed bookings. */
export async function moveVisits(change: SalonChange, steps: readonly Step[]) {
  const ids = steps.flatMap(membershipsMovedBy);
  if (ids.length === 0) return;
  const rows = await change.tx
    .select()
    .from(memberships)
    .where(anyOf(memberships.id, ids));
  for (const row of rows) {
    const { visitsUsed, visitsReserved, status } = steps.reduce(
      (membership, { before, after }) =>
        moveVisit(
          membership,
          stateOn(row.id, before),
          stateOn(row.id, after),
          change.now,
        ),
      row,
    );
    await change.tx
      .update(memberships)
      .set({ visitsUsed, visitsReserved, status })
      .where(eq(memberships.id, row.id));
    if (status === 'exhausted') await announceExhausted(change, row);
  }
}

/** Once only, however often an undo brings the last visit back. */
async function announceExhausted(
  { tx, now }: SalonChange,
  { id }: MembershipRow,
) {
  const topic = 'membership_exhausted';
  const told = await tx.$count(
    notifications,
    and(eq(notifications.refId, id), eq(notifications.topic, topic)),
  );
  if (told === 0) await queueMembershipNotices(tx, topic, [id], now);
}
