import { eq } from 'drizzle-orm';
import { staffMembers } from '..';
import type { Db } from '../../context';

export type StaffRow = typeof staffMembers.$inferSelect;

/** Deactivated ones too, in the order in which their salons must be locked. */
export const staffRecordsOfUser = (db: Db, userId: string) =>
  db
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.userId, userId))
    .orderBy(staffMembers.salonId);
