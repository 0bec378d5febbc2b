import { toIso, type JoinedSalon } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships, salons } from '../../models';
import type { StaffActor } from '../access';
import { discardUnpaid } from '../memberships/unpaid';
import { changeSalon } from '../salon-change';
import { toJoinedSalon } from './salon-record';

export async function closeSalon(
  context: Context,
  owner: StaffActor,
): Promise<JoinedSalon> {
  const closed = await changeSalon(
    context,
    owner.salonId,
    async ({ tx, salon, now }) => {
      const closedAt = salon.closedAt ?? toIso(now);
      await tx.update(salons).set({ closedAt }).where(eq(salons.id, salon.id));
      return toJoinedSalon({ ...salon, closedAt }, owner);
    },
  );
  await discardUnpaid(context, eq(memberships.salonId, owner.salonId));
  return closed;
}
