import type { ClientChange, ClientInput, SavedClient } from '@barbershop/core';
import { and, eq, ne, or } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { Refusal, found } from '../../errors';
import { clientProfiles } from '../../models';
import {
  findClient,
  nameColumns,
  storedPhone,
  type ClientRef,
  type ClientRow,
} from '../../models/queries/clients';
import { changeSalon, type SalonChange } from '../salon-change';
import { insertClient } from './create-client';

const MOST_HINTS = 5;

export function createClient(
  context: Context,
  salonId: string,
  input: ClientInput,
): Promise<SavedClient> {
  return changeSalon(context, salonId, async (change) =>
    withHints(change.tx, await insertClient(change, input)),
  );
}

export async function saveClient(
  { tx, salon }: SalonChange,
  ref: ClientRef,
  input: ClientChange,
): Promise<SavedClient> {
  const before = await findClient(tx, ref);
  if (before.erasedAt) throw new Refusal('invalid_transition');
  const saved = await tx
    .update(clientProfiles)
    .set({
      ...input,
      ...nameColumns(input.name ?? before.name),
      phone: storedPhone(input.phone, salon.country),
    })
    .where(eq(clientProfiles.id, before.id))
    .returning();
  return withHints(tx, found(saved));
}

async function withHints(db: Db, client: ClientRow): Promise<SavedClient> {
  const { id, salonId, phone, email } = client;
  const sharesDetails = or(
    phone ? eq(clientProfiles.phone, phone) : undefined,
    email ? eq(clientProfiles.email, email) : undefined,
  );
  const mayAlreadyExist = sharesDetails
    ? await db
        .select({ id: clientProfiles.id, name: clientProfiles.name })
        .from(clientProfiles)
        .where(
          and(
            eq(clientProfiles.salonId, salonId),
            ne(clientProfiles.id, id),
            sharesDetails,
          ),
        )
        .orderBy(clientProfiles.createdAt)
        .limit(MOST_HINTS)
    : [];
  return { ...client, mayAlreadyExist };
}
