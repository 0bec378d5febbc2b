import type { ClientChange, SavedClient } from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, clientProfiles, users } from '../../models';
import { anyOf, hasStatus } from '../../models/queries/appointments';
import { ownedBy } from '../../models/queries/memberships';
import { permitted, type StaffActor } from '../access';
import { cancelBookings } from '../appointments/cancel-bookings';
import {
  blockMailboxes,
  hasAccountAt,
  unblockMailbox,
} from '../clients/blocked-mailboxes';
import { saveClient } from '../clients/save-client';
import { discardUnpaid } from '../memberships/unpaid';
import { changeSalon, type SalonChange } from '../salon-change';

/** Staff can edit the address on a card, so an account's own comes first. */
async function addressOf({ tx }: SalonChange, { userId, email }: SavedClient) {
  const [account] = userId
    ? await tx.select().from(users).where(eq(users.id, userId))
    : [];
  return account?.email ?? email;
}

/** Carries a block, or its lifting, to the client's mailbox. Gives the ids of the clients concerned. */
async function spreadBlock(change: SalonChange, client: SavedClient) {
  const email = await addressOf(change, client);
  if (!email) return [client.id];
  if (client.blocked) await blockMailboxes(change, [email]);
  else await unblockMailbox(change, email);
  const others = await change.tx
    .update(clientProfiles)
    .set({ blocked: client.blocked })
    .where(hasAccountAt(client.salonId, email))
    .returning({ id: clientProfiles.id });
  return [client, ...others].map(({ id }) => id);
}

export async function updateClient(
  context: Context,
  actor: StaffActor,
  itemId: string,
  input: ClientChange,
): Promise<SavedClient> {
  const { salonId, staffId } = actor;
  const setsBlock = input.blocked !== undefined;
  if (setsBlock) permitted(actor, 'manageClientData');
  const { client, ids } = await changeSalon(
    context,
    salonId,
    async (change) => {
      const client = await saveClient(change, { salonId, itemId }, input);
      const ids = setsBlock ? await spreadBlock(change, client) : [];
      if (input.blocked) {
        await cancelBookings(
          change,
          and(hasStatus('pending'), anyOf(appointments.clientProfileId, ids)),
          { cancelledBy: 'salon', actorStaffId: staffId, notify: true },
        );
      }
      return { client, ids };
    },
  );
  if (input.blocked) await discardUnpaid(context, ownedBy(...ids));
  return client;
}
