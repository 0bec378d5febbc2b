import { toIso, type JoinedSalon } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { salons } from '../../models';
import type { StaffPlace } from '../access';
import { changeSalon } from '../salon-change';
import { toJoinedSalon } from './salon-record';

export function closeSalon(
  context: Context,
  owner: StaffPlace,
): Promise<JoinedSalon> {
  return changeSalon(context, owner.salonId, async ({ tx, salon, now }) => {
    const closedAt = salon.closedAt ?? toIso(now);
    await tx.update(salons).set({ closedAt }).where(eq(salons.id, salon.id));
    return toJoinedSalon({ ...salon, closedAt }, owner);
  });
}
