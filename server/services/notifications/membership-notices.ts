import { visitsLeft } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  clientProfiles,
  memberships,
  payments,
  salons,
  type MembershipTopic,
} from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { CLIENT_AS_RECIPIENT, SALON_FACTS, queueNotices } from './queue';

/** Call it once the memberships are written: each notice keeps what they are now. */
export async function queueMembershipNotices(
  db: Db,
  topic: MembershipTopic,
  ids: readonly string[],
  now: number,
): Promise<void> {
  const rows = await db
    .select({
      membership: memberships,
      salonFacts: SALON_FACTS,
      client: CLIENT_AS_RECIPIENT,
      refundedMinor: payments.refundedMinor,
    })
    .from(memberships)
    .innerJoin(salons, eq(salons.id, memberships.salonId))
    .innerJoin(
      clientProfiles,
      eq(clientProfiles.id, memberships.clientProfileId),
    )
    .leftJoin(payments, eq(payments.id, memberships.paymentId))
    .where(anyOf(memberships.id, ids))
    .orderBy(memberships.id);
  const notices = rows.map(({ membership, client, ...row }) => ({
    ...client,
    topic,
    salonId: membership.salonId,
    refId: membership.id,
    startAt: membership.expiresAt,
    facts: {
      ...row.salonFacts,
      plan: membership.planSnapshot.name,
      visitsLeft: visitsLeft(membership),
      refundedMinor: row.refundedMinor ?? 0,
    },
  }));
  await queueNotices(db, notices, now);
}
