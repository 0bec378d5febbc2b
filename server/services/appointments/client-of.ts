import type { BookingInput } from '@barbershop/core';
import { Refusal, found, invalidField } from '../../errors';
import { unerasedClient } from '../../models/queries/clients';
import { insertClient } from '../clients/create-client';
import type { SalonChange } from '../salon-change';

type Named = Pick<BookingInput, 'clientProfileId' | 'newClient' | 'noName'>;

/**
 * The client that a request names, or null for a walk-in with no name. One that
 * is added here is rolled back with the booking, should that be refused.
 */
export async function clientOf(
  change: SalonChange,
  { clientProfileId, newClient, noName }: Named,
) {
  if ([clientProfileId, newClient, noName].filter(Boolean).length !== 1)
    throw invalidField('clientProfileId', 'client_needed');
  if (newClient) return insertClient(change, newClient, 'newClient.');
  if (!clientProfileId) return null;
  const client = found(
    await unerasedClient(change.tx, change.salon.id, clientProfileId),
  );
  if (client.blocked) throw new Refusal('client_blocked');
  return client;
}
