import type { StaffMember } from '@barbershop/core';
import type { staffMembers } from '../../models';

export type StaffRow = typeof staffMembers.$inferSelect;

/** Without the e-mail address, which only the owner may see. */
export function toStaffMember(row: StaffRow): StaffMember {
  const { email, invitationDueAt, position, ...member } = row;
  return member;
}

export const toStaffMemberForOwner = (row: StaffRow): StaffMember => ({
  ...toStaffMember(row),
  email: row.email,
});
