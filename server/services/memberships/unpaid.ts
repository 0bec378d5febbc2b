import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships, payments } from '../../models';
import { changeSalon } from '../salon-change';
import { selectSales, type RecordedSale } from './sale';

const isUnpaid = eq(memberships.status, 'pending_payment');

/**
 * Cancels the intent, then deletes the membership and keeps its payment, as
 * failed. One that turns out to be paid stays, and waits for its event.
 */
async function discardOne(
  context: Context,
  { membership, payment }: RecordedSale,
): Promise<void> {
  const intentId = payment.processorIntentId;
  if (intentId && (await context.processor?.cancelIntent(intentId)) === 'paid')
    return;
  await changeSalon(context, membership.salonId, async ({ tx }) => {
    const deleted = await tx
      .delete(memberships)
      .where(and(eq(memberships.id, membership.id), isUnpaid))
      .returning({ id: memberships.id });
    if (deleted.length === 0) return;
    await tx
      .update(payments)
      .set({ status: 'failed' })
      .where(eq(payments.id, payment.id));
  });
}

/** Call it outside any transaction. One that fails is left for the 24-hour job. */
export async function discardUnpaid(context: Context, where: SQL | undefined) {
  const sales = await selectSales(context.db).where(and(isUnpaid, where));
  for (const sale of sales) {
    await discardOne(context, sale).catch((err) =>
      context.log.warn(
        { err, paymentId: sale.payment.id },
        'An unpaid membership could not be removed',
      ),
    );
  }
}
