import { and, eq } from 'drizzle-orm';
import type { Db } from '../../context';
import { found } from '../../errors';
import { plans } from '../../models';

export async function findPlan(db: Db, salonId: string, planId: string) {
  return found(
    await db
      .select()
      .from(plans)
      .where(and(eq(plans.id, planId), eq(plans.salonId, salonId))),
  );
}
