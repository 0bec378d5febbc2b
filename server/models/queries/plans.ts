import { plans } from '..';
import type { Db } from '../../context';
import { found } from '../../errors';
import { ofSalon } from './of-salon';

export async function findPlan(db: Db, salonId: string, planId: string) {
  return found(
    await db
      .select()
      .from(plans)
      .where(ofSalon(plans, salonId, planId)),
  );
}
