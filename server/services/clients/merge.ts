import {
  canMerge,
  mergedDetails,
  type Api,
  type BodyOf,
  type ClientProfile,
  type Locale,
} from '@barbershop/core';
import { eq } from 'drizzle-orm';
import { Refusal, found, invalidField } from '../../errors';
import {
  appointments,
  clientProfiles,
  memberships,
  mentions,
  payments,
} from '../../models';
import { findClient, type ClientRef } from '../../models/queries/clients';
import type { SalonChange } from '../salon-change';
import { forgetClientResults } from '../writes/forget';
import { requireTerms } from '../writes/terms';
import { passOnDuplicates } from './duplicates';

/** Whatever else refers to a client stops the deletion, so nothing is lost by being left out. */
const BELONGINGS = [appointments, memberships, payments];

/** Gives the record that is kept. */
export async function mergeRecords(
  change: SalonChange,
  ref: ClientRef,
  { fromId, terms }: BodyOf<Api['mergeClients']>,
  locale: Locale,
): Promise<ClientProfile> {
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
  await passOnMention(change, other.id, kept.id);
  await forgetClientResults(tx, ref.salonId, other.id);
  // First, since an account has one record in a salon.
  await tx.delete(clientProfiles).where(eq(clientProfiles.id, other.id));
  const merged = await tx
    .update(clientProfiles)
    .set(mergedDetails(kept, other, locale))
    .where(eq(clientProfiles.id, kept.id))
    .returning();
  return found(merged);
}

/** Notes that may name an erased person stay on the owner's list. */
async function passOnMention(
  { tx, salon }: SalonChange,
  fromId: string,
  keptId: string,
) {
  const [mention] = await tx
    .delete(mentions)
    .where(eq(mentions.recordId, fromId))
    .returning();
  if (!mention) return;
  await tx
    .insert(mentions)
    .values({ salonId: salon.id, kind: mention.kind, recordId: keptId })
    .onConflictDoNothing();
}
