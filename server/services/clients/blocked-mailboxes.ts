import { createHash } from 'node:crypto';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { blockedMailboxes, clientProfiles, users } from '../../models';
import { mailboxIn, mailboxOf } from '../../models/mailbox';
import type { SalonChange } from '../salon-change';

/** Salted with the salon, so that no list can be matched against another's. */
const hashOf = ({ salon }: SalonChange, email: string) =>
  createHash('sha256')
    .update(salon.id + mailboxOf(email))
    .digest('hex');

const isEntryOf = (change: SalonChange, email: string) =>
  and(
    eq(blockedMailboxes.salonId, change.salon.id),
    eq(blockedMailboxes.hash, hashOf(change, email)),
  );

export const isMailboxBlocked = async (change: SalonChange, email: string) =>
  (await change.tx.$count(blockedMailboxes, isEntryOf(change, email))) > 0;

/** The salon's clients whose account is on this address's mailbox. */
export const hasAccountAt = (
  salonId: SQLWrapper | string,
  email: SQLWrapper | string,
) =>
  sql`${clientProfiles.salonId} = ${salonId} and ${clientProfiles.userId} = any(array(
    select id from ${users} where ${mailboxIn(users.email)} = ${mailboxIn(email)}))`;

/** An account that joins from one of these is blocked from the start. */
export async function blockMailboxes(change: SalonChange, emails: string[]) {
  if (emails.length === 0) return;
  const salonId = change.salon.id;
  await change.tx
    .insert(blockedMailboxes)
    .values(emails.map((email) => ({ salonId, hash: hashOf(change, email) })))
    .onConflictDoNothing();
}

export async function unblockMailbox(change: SalonChange, email: string) {
  await change.tx.delete(blockedMailboxes).where(isEntryOf(change, email));
}
