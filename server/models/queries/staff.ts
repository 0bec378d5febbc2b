import type { StaffMember } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import { staffMembers } from '..';
import type { Db } from '../../context';

export type StaffRow = typeof staffMembers.$inferSelect;

/** Without the e-mail address, which only the owner may see. */
export function toStaffMember(row: StaffRow): StaffMember {
  const { email, invitation, position, ...member } = row;
  return member;
}

export const toStaffMemberForOwner = (row: StaffRow): StaffMember => ({
  ...toStaffMember(row),
  email: row.email,
  invitation: row.invitation,
});

/** Deactivated ones too, in the order in which their salons must be locked. */
export const staffRecordsOfUser = (db: Db, userId: string) =>
  db
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.userId, userId))
    .orderBy(staffMembers.salonId);
