import type { MembershipCorrection } from '@barbershop/core';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { membershipCorrections, memberships, staffMembers } from '..';
import type { Db } from '../../context';

const { position, actorStaffId, ...recorded } = getTableColumns(
  membershipCorrections,
);

/** Those of the memberships that meet the condition, oldest first. */
export const correctionsOf = (
  db: Db,
  ofMemberships: SQL,
): Promise<MembershipCorrection[]> =>
  db
    .select({ ...recorded, actorName: staffMembers.name })
    .from(membershipCorrections)
    .innerJoin(memberships, eq(memberships.id, recorded.membershipId))
    .innerJoin(staffMembers, eq(staffMembers.id, actorStaffId))
    .where(ofMemberships)
    .orderBy(position);
