import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import { payments } from '../../models';
import { toPaidMembership } from '../../models/queries/memberships';
import { isClient, type Actor } from '../access';
import { asOutage, requireProcessor } from '../payments/require-processor';
import { changeSalon, type SalonChange } from '../salon-change';
import { openSale, planOnSale, type SaleRequest } from './sale';

async function openCardSale(change: SalonChange, request: SaleRequest) {
  const plan = await planOnSale(change, request);
  if (change.salon.payoutStatus !== 'active')
    throw new Refusal('payouts_inactive');
  return openSale(change, plan, request, { method: 'card', recordedBy: null });
}

/** Refuses if the membership went meanwhile, so that nobody learns its secret. */
async function attachIntent(
  { tx }: SalonChange,
  paymentId: string,
  processorIntentId: string,
) {
  return found(
    await tx
      .update(payments)
      .set({ processorIntentId })
      .where(and(eq(payments.id, paymentId), isNotNull(payments.membershipId)))
      .returning(),
  );
}

/**
 * The processor is called between two transactions. A repeat takes the same
 * path, and so finishes a purchase that was cut off between them.
 */
export async function buyMembership(
  context: Context,
  buyer: Actor,
  request: Omit<SaleRequest, 'clientProfileId'>,
) {
  if (!isClient(buyer)) throw new Refusal('forbidden');
  const { salonId, clientProfileId } = buyer;
  const processor = requireProcessor(context);
  const { sale, accountId } = await changeSalon(
    context,
    salonId,
    async (change) => {
      const sale = await openCardSale(change, { ...request, clientProfileId });
      const accountId = change.salon.payoutAccountId;
      if (accountId === null) throw new Refusal('payouts_inactive');
      return { sale, accountId };
    },
  );
  const { id: paymentId, amountMinor, currency } = sale.payment;
  const { intentId, clientSecret } = await processor
    .createIntent({
      paymentId,
      accountId,
      amountMinor,
      currency,
    })
    .catch(asOutage(context));
  const payment = await changeSalon(context, salonId, (change) =>
    attachIntent(change, paymentId, intentId),
  );
  return {
    membership: toPaidMembership({ ...sale, payment }, context.clock.now()),
    clientSecret,
  };
}
