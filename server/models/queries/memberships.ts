import {
  membershipStatusAt,
  toIso,
  visitsLeft,
  type Membership,
  type PaidMembership,
} from '@barbershop/core';
import { and, desc, gt, inArray, lt, ne } from 'drizzle-orm';
import { memberships, type payments } from '..';
import type { Db } from '../../context';

export type MembershipRow = typeof memberships.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;

export function toMembership(row: MembershipRow, now: number): Membership {
  return {
    ...row,
    status: membershipStatusAt(row, now),
    visitsLeft: visitsLeft(row),
  };
}

interface Sale {
  membership: MembershipRow;
  payment: PaymentRow | null;
}

export const toPaidMembership = (
  { membership, payment }: Sale,
  now: number,
): PaidMembership => ({
  ...toMembership(membership, now),
  payment,
});

/** The memberships that `membershipStatusAt` calls active, as a condition. */
export const isRunning = (now: number) =>
  and(
    inArray(memberships.status, ['active', 'expired']),
    gt(memberships.expiresAt, toIso(now)),
    lt(memberships.visitsUsed, memberships.visitsTotal),
  );

/** The memberships of these clients, as a condition. */
export const ownedBy = (...clientProfileIds: string[]) =>
  inArray(memberships.clientProfileId, clientProfileIds);

/** Those that a client has paid for, newest first. */
export const membershipsOf = (db: Db, clientProfileId: string) =>
  db
    .select()
    .from(memberships)
    .where(
      and(ownedBy(clientProfileId), ne(memberships.status, 'pending_payment')),
    )
    .orderBy(desc(memberships.position));
