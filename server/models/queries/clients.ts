import { nameKey } from '@barbershop/core/name-key';
import { toE164 } from '@barbershop/core/phone';
import { foldForSearch } from '@barbershop/core/search';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { NAME_IN_SALON, clientProfiles } from '..';
import type { Db } from '../../context';
import { found, invalidField } from '../../errors';
import { ofSalon } from './of-salon';
import { prepared } from './prepared';

export type ClientRow = typeof clientProfiles.$inferSelect;

/** A client as a route's path names them. */
export interface ClientRef {
  salonId: string;
  itemId: string;
}

export const nameColumns = (name: string) => ({
  name,
  searchName: foldForSearch(name),
  nameKey: nameKey(name),
});

/** In E.164. A phone that is cleared or left out stays so. */
export function storedPhone(
  typed: string | null | undefined,
  country: string,
  path = 'phone',
) {
  if (!typed) return typed;
  const phone = toE164(typed, country);
  if (!phone) throw invalidField(path, 'phone_format');
  return phone;
}

export async function findClient(db: Db, { salonId, itemId }: ClientRef) {
  return found(
    await db
      .select()
      .from(clientProfiles)
      .where(ofSalon(clientProfiles, salonId, itemId)),
  );
}

export const isProfileOf = (userId: string, salonId: string) =>
  and(eq(clientProfiles.userId, userId), eq(clientProfiles.salonId, salonId));

/** In the order in which their salons must be locked. */
export const profilesOfUser = (db: Db, userId: string) =>
  db
    .select()
    .from(clientProfiles)
    .where(eq(clientProfiles.userId, userId))
    .orderBy(clientProfiles.salonId);

/** The salon's clients with one of these name keys, as a condition. */
export const namedInSalon = (salonId: string, ...keys: string[]) =>
  inArray(
    NAME_IN_SALON,
    keys.map((key) => salonId + key),
  );

export const NOT_ERASED = isNull(clientProfiles.erasedAt);

const { id, blocked, userId, email } = clientProfiles;

const unerasedClientQuery = prepared((db) =>
  db
    .select({ id, blocked, userId, email })
    .from(clientProfiles)
    .where(
      and(
        ofSalon(
          clientProfiles,
          sql.placeholder('salonId'),
          sql.placeholder('id'),
        ),
        NOT_ERASED,
      ),
    )
    .prepare('unerased_client'),
);

/** One row, or none for a client who is erased or belongs to another salon. */
export const unerasedClient = (db: Db, salonId: string, id: string) =>
  unerasedClientQuery(db).execute({ salonId, id });
