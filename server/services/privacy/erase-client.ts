import { toIso } from '@barbershop/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, clientProfiles } from '../../models';
import { findClient, type ClientRow } from '../../models/queries/clients';
import { ownedBy } from '../../models/queries/memberships';
import type { UserRow } from '../../models/queries/users';
import type { StaffActor } from '../access';
import { cancelBookings } from '../appointments/cancel-bookings';
import { discardUnpaid } from '../memberships/unpaid';
import { deleteMessagesTo } from '../notifications/forget';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { forgetClientResults } from '../writes/forget';
import { anonymiseClients } from './anonymise';
import { findMentions } from './find-mentions';

export const isAhead = (now: number) => gt(appointments.startAt, toIso(now));

/** The owner does it on request. A client's account stays, and can join again. */
export async function eraseClient(
  context: Context,
  { salonId, staffId }: StaffActor,
  itemId: string,
): Promise<void> {
  await changeSalon(context, salonId, async (change) => {
    const client = await findClient(change.tx, { salonId, itemId });
    if (client.erasedAt) return new NoChange(undefined);
    await cancelBookings(change, bookingsAhead(change, client), {
      cancelledBy: 'salon',
      actorStaffId: staffId,
      notify: false,
    });
    await forgetClient(change, client);
  });
  await discardUnpaid(context, ownedBy(itemId));
}

/** A client's part of deleting their account, in one salon. */
export async function leaveAsClient(
  change: SalonChange,
  client: ClientRow,
  account: UserRow,
): Promise<void> {
  await cancelBookings(change, bookingsAhead(change, client), {
    cancelledBy: 'client',
    actorStaffId: null,
    notify: true,
  });
  await forgetClient(change, client, account);
}

const bookingsAhead = ({ now }: SalonChange, client: ClientRow) =>
  and(eq(appointments.clientProfileId, client.id), isAhead(now));

async function forgetClient(
  change: SalonChange,
  client: ClientRow,
  account?: UserRow,
) {
  const { id, salonId } = client;
  await anonymiseClients(change, eq(clientProfiles.id, id));
  await forgetClientResults(change.tx, salonId, id);
  await findMentions(change, {
    names: [client.name, account?.displayName],
    phones: [client.phone, account?.phone],
    emails: [client.email, account?.email],
  });
  await deleteMessagesTo(change.tx, id);
}
