import { randomUUID } from 'node:crypto';
import { and, eq, gte, ne, sql } from 'drizzle-orm';
import type { IntentRequest } from '../adapters/payment-processor';
import type { Db } from '../context';
import { found, invalidField, Refusal } from '../errors';
import { processorIntents as intents } from '../models';
import { recordEvent } from './events';

const TEST_CARDS = new Map<string, 'succeeded' | 'failed'>([
  ['4242424242424242', 'succeeded'],
  ['4000000000000002', 'failed'],
]);

export async function createIntent(
  db: Db,
  { paymentId: reference, ...terms }: IntentRequest,
) {
  return found(
    await db
      .insert(intents)
      .values({
        ...terms,
        reference,
        clientSecret: randomUUID(),
        status: 'open',
      })
      // An update that changes nothing, so that a repeat returns the first row.
      .onConflictDoUpdate({ target: intents.reference, set: { reference } })
      .returning({ intentId: intents.id, clientSecret: intents.clientSecret }),
  );
}

/** The card number goes no further than this function. */
export async function confirmIntent(
  db: Db,
  secret: string,
  cardNumber: string,
) {
  const outcome = TEST_CARDS.get(cardNumber.replace(/[\s-]/g, ''));
  if (!outcome) throw invalidField('cardNumber', 'test_cards_only');
  return db.transaction(async (tx) => {
    const { id, status } = found(
      await tx
        .select()
        .from(intents)
        .where(eq(intents.clientSecret, secret))
        .for('update'),
    );
    if (status === 'cancelled') throw new Refusal('payment_cancelled');
    if (status === 'succeeded') return status;
    // A declined intent stays open, for another card.
    if (outcome === 'succeeded')
      await tx
        .update(intents)
        .set({ status: outcome })
        .where(eq(intents.id, id));
    await recordEvent(tx, { type: `payment_${outcome}`, intentId: id });
    return outcome;
  });
}

export async function cancelIntent(db: Db, intentId: string) {
  const cancelled = await db
    .update(intents)
    .set({ status: 'cancelled' })
    .where(and(eq(intents.id, intentId), ne(intents.status, 'succeeded')))
    .returning({ id: intents.id });
  return cancelled.length > 0 ? 'cancelled' : 'paid';
}

export async function refundIntent(
  db: Db,
  intentId: string,
  amountMinor: number,
) {
  const refunded = await db
    .update(intents)
    .set({
      refundedMinor: sql`coalesce(${intents.refundedMinor}, ${amountMinor})`,
    })
    .where(
      and(
        eq(intents.id, intentId),
        eq(intents.status, 'succeeded'),
        gte(intents.amountMinor, amountMinor),
      ),
    )
    .returning({ id: intents.id });
  if (refunded.length === 0)
    throw new Error('No such amount was paid on this intent');
}
