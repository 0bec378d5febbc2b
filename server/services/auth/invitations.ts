import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { staffMembers, users } from '../../models';
import type { StaffRow } from '../../models/queries/staff';
import type { Caller } from '../access';
import { inOneTransaction, lockUser } from '../account/transaction';
import { changeSalon } from '../salon-change';

/**
 * Gives a barber the staff records that invite their address. Only the barber's
 * own request does this: an owner's would show that the address has an account.
 */
export async function acceptInvitations(
  outer: Context,
  account: Pick<Caller, 'id' | 'role'>,
): Promise<StaffRow[]> {
  if (account.role !== 'staff') return [];
  const isOpen = isNull(staffMembers.userId);
  const invitations = await outer.db
    .select({ id: staffMembers.id, salonId: staffMembers.salonId })
    .from(staffMembers)
    .innerJoin(users, eq(users.email, staffMembers.email))
    .where(and(eq(users.id, account.id), isOpen))
    .orderBy(staffMembers.salonId);
  if (invitations.length === 0) return [];
  return inOneTransaction(outer, async (context) => {
    const user = await lockUser(context.db, account.id);
    const isForUser = and(isOpen, eq(staffMembers.email, user.email));
    const accepted: StaffRow[] = [];
    for (const { id, salonId } of invitations) {
      const rows = await changeSalon(context, salonId, ({ tx }) =>
        tx
          .update(staffMembers)
          .set({ userId: user.id })
          .where(and(eq(staffMembers.id, id), isForUser))
          .returning(),
      );
      accepted.push(...rows);
    }
    return accepted;
  });
}
