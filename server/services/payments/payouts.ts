import { and, eq } from 'drizzle-orm';
import type { OnboardingRequest } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import { salons } from '../../models';
import { changeSalon } from '../salon-change';
import { asOutage, requireProcessor } from './require-processor';

export async function connectPayouts(
  context: Context,
  request: Omit<OnboardingRequest, 'accountId'>,
): Promise<{ url: string }> {
  const processor = requireProcessor(context);
  const isSalon = eq(salons.id, request.salonId);
  const salon = found(await context.db.select().from(salons).where(isSalon));
  if (salon.closedAt) throw new Refusal('salon_closed');
  const { accountId, url } = await processor
    .startOnboarding({
      ...request,
      accountId: salon.payoutAccountId,
    })
    .catch(asOutage(context));
  await changeSalon(context, salon.id, ({ tx }) =>
    tx
      .update(salons)
      .set({ payoutAccountId: accountId, payoutStatus: 'pending' })
      .where(and(isSalon, eq(salons.payoutStatus, 'none'))),
  );
  return { url };
}

export async function activatePayouts(
  context: Context,
  { salonId, accountId }: { salonId: string; accountId: string },
): Promise<void> {
  const hasAccount = and(
    eq(salons.id, salonId),
    eq(salons.payoutAccountId, accountId),
  );
  if ((await context.db.$count(salons, hasAccount)) === 0) return;
  await changeSalon(context, salonId, ({ tx }) =>
    tx.update(salons).set({ payoutStatus: 'active' }).where(hasAccount),
  );
}
