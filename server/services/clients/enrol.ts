import { toIso } from '@barbershop/core';
import { nameKey } from '@barbershop/core/name-key';
import { and, eq, isNull } from 'drizzle-orm';
import { found } from '../../errors';
import { clientProfiles } from '../../models';
import {
  nameColumns,
  namedInSalon,
  type ClientRow,
} from '../../models/queries/clients';
import type { UserRow } from '../../models/queries/users';
import type { SalonChange } from '../salon-change';
import { isMailboxBlocked } from './blocked-mailboxes';
import { markDuplicates } from './duplicates';

/**
 * The record of a user who joins. One that the salon has already becomes theirs
 * only on their verified address and their name: relatives share addresses, and
 * nobody has checked a phone.
 */
export async function enrol(
  change: SalonChange,
  user: UserRow,
): Promise<ClientRow> {
  const { tx, salon, now } = change;
  const blocked = await isMailboxBlocked(change, user.email);
  const [own, rival] = await tx
    .select()
    .from(clientProfiles)
    .where(
      and(
        namedInSalon(salon.id, nameKey(user.displayName)),
        eq(clientProfiles.email, user.email),
        isNull(clientProfiles.userId),
      ),
    )
    .limit(2);
  if (own && !rival) {
    return found(
      await tx
        .update(clientProfiles)
        .set({
          userId: user.id,
          phone: own.phone ?? user.phone,
          blocked: own.blocked || blocked,
        })
        .where(eq(clientProfiles.id, own.id))
        .returning(),
    );
  }
  const client = found(
    await tx
      .insert(clientProfiles)
      .values({
        ...nameColumns(user.displayName),
        salonId: salon.id,
        userId: user.id,
        phone: user.phone,
        email: user.email,
        blocked,
        createdAt: toIso(now),
      })
      .returning(),
  );
  await markDuplicates(change, client);
  return client;
}
