/** The changes to a client that can block them, and so reach their bookings and purchases. */
import type {
  Api,
  BodyOf,
  ClientChange,
  ClientProfile,
  Locale,
  SavedClient,
} from '@barbershop/core';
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
import { mergeRecords } from '../clients/merge';
import { saveClient } from '../clients/save-client';
import { discardUnpaid } from '../memberships/unpaid';
import { changeSalon, type SalonChange } from '../salon-change';

/** Staff can edit the address on a card, so an account's own comes first. */
async function addressOf(
  { tx }: SalonChange,
  { userId, email }: ClientProfile,
) {
  const [account] = userId
    ? await tx.select().from(users).where(eq(users.id, userId))
    : [];
  return account?.email ?? email;
}

/** Carries a block, or its lifting, to the client's mailbox. Gives the ids of the clients concerned. */
async function spreadBlock(change: SalonChange, client: ClientProfile) {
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

/** Spreads a block and cancels the requests under it. Gives the ids of the blocked clients. */
async function enforceBlock(
  change: SalonChange,
  { staffId }: StaffActor,
  client: ClientProfile,
) {
  const ids = await spreadBlock(change, client);
  await cancelBookings(
    change,
    and(hasStatus('pending'), anyOf(appointments.clientProfileId, ids)),
    { cancelledBy: 'salon', actorStaffId: staffId, notify: true },
  );
  return ids;
}

/** Unpaid purchases go after the commit, since the processor is called for them. */
async function changeClient<Client>(
  context: Context,
  salonId: string,
  work: (
    change: SalonChange,
  ) => Promise<{ client: Client; blockedIds?: string[] }>,
) {
  const { client, blockedIds } = await changeSalon(context, salonId, work);
  if (blockedIds) await discardUnpaid(context, ownedBy(...blockedIds));
  return client;
}

export function updateClient(
  context: Context,
  actor: StaffActor,
  itemId: string,
  input: ClientChange,
): Promise<SavedClient> {
  const { salonId } = actor;
  if (input.blocked !== undefined) permitted(actor, 'manageClientData');
  return changeClient(context, salonId, async (change) => {
    const client = await saveClient(change, { salonId, itemId }, input);
    if (input.blocked)
      return { client, blockedIds: await enforceBlock(change, actor, client) };
    if (input.blocked === false) await spreadBlock(change, client);
    // Any barber can type an address, so it blocks no account that has joined already.
    if (client.blocked && !client.userId && input.email)
      await blockMailboxes(change, [input.email]);
    return { client };
  });
}

export function mergeClients(
  context: Context,
  actor: StaffActor,
  { itemId, ...input }: BodyOf<Api['mergeClients']> & { itemId: string },
  locale: Locale,
): Promise<ClientProfile> {
  const { salonId } = actor;
  return changeClient(context, salonId, async (change) => {
    const client = await mergeRecords(
      change,
      { salonId, itemId },
      input,
      locale,
    );
    if (!client.blocked) return { client };
    return { client, blockedIds: await enforceBlock(change, actor, client) };
  });
}
