import { LIMITS, type Api, type BodyOf } from '@barbershop/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import { memberships, plans, salons, services } from '../../models';
import { findPlan } from '../../models/queries/plans';
import { isClient, type Actor } from '../access';
import { discardUnpaid } from '../memberships/unpaid';
import { changeSalon } from '../salon-change';
import { requireOwnIds, requireRoom } from '../salons/guards';

export async function listPlans({ db }: Context, actor: Actor) {
  const isOnSale = and(eq(plans.active, true), isNull(salons.closedAt));
  const rows = await db
    .select({ plan: plans })
    .from(plans)
    .innerJoin(salons, eq(salons.id, plans.salonId))
    .where(
      and(
        eq(plans.salonId, actor.salonId),
        isClient(actor) ? isOnSale : undefined,
      ),
    )
    .orderBy(plans.position);
  return { items: rows.map(({ plan }) => plan) };
}

export const createPlan = (
  context: Context,
  salonId: string,
  input: BodyOf<Api['createPlan']>,
) =>
  changeSalon(context, salonId, async (change) => {
    await requireOwnIds(change, services, input.serviceIds, 'serviceIds');
    await requireRoom(change, plans, LIMITS.plansPerSalon);
    const rows = await change.tx
      .insert(plans)
      .values({ ...input, salonId })
      .returning();
    return found(rows);
  });

export const updatePlan = (
  context: Context,
  salonId: string,
  planId: string,
  input: BodyOf<Api['updatePlan']>,
) =>
  changeSalon(context, salonId, async (change) => {
    const { name } = await findPlan(change.tx, salonId, planId);
    if (input.serviceIds)
      await requireOwnIds(change, services, input.serviceIds, 'serviceIds');
    const rows = await change.tx
      .update(plans)
      // The name keeps an empty change from being an empty statement.
      .set({ name, ...input })
      .where(eq(plans.id, planId))
      .returning();
    return found(rows);
  });

/** A declined or abandoned purchase is not a sale, and goes with the plan. */
export async function deletePlan(
  context: Context,
  salonId: string,
  planId: string,
): Promise<void> {
  const isOfPlan = eq(memberships.planId, planId);
  const { soldCount } = await findPlan(context.db, salonId, planId);
  if (soldCount > 0) throw new Refusal('plan_has_sales');
  await discardUnpaid(context, isOfPlan);
  await changeSalon(context, salonId, async ({ tx }) => {
    if ((await tx.$count(memberships, isOfPlan)) > 0)
      throw new Refusal('plan_has_sales');
    await tx.delete(plans).where(eq(plans.id, planId));
  });
}
