import type { ProfileInput, User } from '@barbershop/core';
import { eq, inArray } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { DEFAULT_COUNTRY, clientProfiles, salons, users } from '../../models';
import {
  isProfileOf,
  nameColumns,
  profilesOfUser,
  storedPhone,
} from '../../models/queries/clients';
import { toUser, type UserRow } from '../../models/queries/users';
import { salonIdsOf, type Caller } from '../access';
import { changeSalon } from '../salon-change';
import { inOneTransaction, isLiveUser, lockUser } from './transaction';

export async function getProfile(db: Db, caller: Caller): Promise<User> {
  return toUser(
    found(await db.select().from(users).where(isLiveUser(caller.id))),
  );
}

export function updateProfile(
  outer: Context,
  caller: Caller,
  input: ProfileInput,
): Promise<User> {
  return inOneTransaction(outer, async (context) => {
    const { db } = context;
    const before = await lockUser(db, caller.id);
    const after = found(
      await db
        .update(users)
        .set({
          ...input,
          phone: storedPhone(input.phone, await homeCountry(db, caller)),
          notifications: { ...before.notifications, ...input.notifications },
        })
        .where(eq(users.id, caller.id))
        .returning(),
    );
    await copyToClientProfiles(context, before, after);
    return toUser(after);
  });
}

/** Where a phone without a country code is taken to be. */
async function homeCountry(db: Db, caller: Caller): Promise<string> {
  const [salon] = await db
    .select({ country: salons.country })
    .from(salons)
    .where(inArray(salons.id, salonIdsOf(caller)))
    .orderBy(salons.createdAt, salons.id)
    .limit(1);
  return salon?.country ?? DEFAULT_COUNTRY;
}

/** Copies only what changed, so that a phone which the salon noted stays. */
async function copyToClientProfiles(
  context: Context,
  before: UserRow,
  { id, displayName, phone }: UserRow,
) {
  const changes = {
    ...(displayName !== before.displayName && nameColumns(displayName)),
    ...(phone !== before.phone && { phone }),
  };
  if (Object.keys(changes).length === 0) return;
  for (const { salonId } of await profilesOfUser(context.db, id)) {
    await changeSalon(context, salonId, ({ tx }) =>
      tx.update(clientProfiles).set(changes).where(isProfileOf(id, salonId)),
    );
  }
}
