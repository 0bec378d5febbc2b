import {
  canMerge,
  mergedDetails,
  type Api,
  type BodyOf,
  type ClientProfile,
  type Locale,
} from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import {
  appointments,
  clientProfiles,
  memberships,
  payments,
  users,
} from '../../models';
import { findClient, type ClientRef } from '../../models/queries/clients';
import { changeSalon, type SalonChange } from '../salon-change';
import { forgetClientResults } from '../writes/forget';
import { requireTerms } from '../writes/terms';
import { blockMailboxes } from './blocked-mailboxes';
import { passOnDuplicates } from './duplicates';

/** Whatever else refers to a client stops the deletion, so nothing is lost by being left out. */
const BELONGINGS = [appointments, memberships, payments];

async function blockAccount(change: SalonChange, { userId }: ClientProfile) {
  if (!userId) return;
  const { email } = found(
    await change.tx.select().from(users).where(eq(users.id, userId)),
  );
  await blockMailboxes(change, [email]);
}

export function mergeClients(
  context: Context,
  ref: ClientRef,
  { fromId, terms }: BodyOf<Api['mergeClients']>,
  locale: Locale,
): Promise<ClientProfile> {
  return changeSalon(context, ref.salonId, async (change) => {
    const { tx } = change;
    const kept = await findClient(tx, ref);
    const other = await findClient(tx, { ...ref, itemId: fromId });
    if (kept.id === other.id) throw invalidField('fromId', 'merge_self');
    if (kept.erasedAt || other.erasedAt) throw new Refusal('not_found');
    if (!canMerge(kept, other)) throw new Refusal('both_have_accounts');
    requireTerms(terms, {
      keptVersion: kept.version,
      fromVersion: other.version,
    });

    for (const table of BELONGINGS) {
      await tx
        .update(table)
        .set({ clientProfileId: kept.id })
        .where(eq(table.clientProfileId, other.id));
    }
    await passOnDuplicates(tx, other.id, kept.id);
    await forgetClientResults(tx, ref.salonId, other.id);
    // First, since an account has one record in a salon.
    await tx.delete(clientProfiles).where(eq(clientProfiles.id, other.id));
    const merged = await tx
      .update(clientProfiles)
      .set(mergedDetails(kept, other, locale))
      .where(eq(clientProfiles.id, kept.id))
      .returning();
    if (kept.blocked || other.blocked)
      await blockAccount(change, found(merged));
    return found(merged);
  });
}
