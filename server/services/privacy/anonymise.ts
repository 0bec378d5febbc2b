import { DELETED_CLIENT, FORMER_BARBER, toIso } from '@barbershop/core';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  or,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../../context';
import {
  appointments,
  blocks,
  clientProfiles,
  membershipCorrections,
  memberships,
  staffMembers,
} from '../../models';
import { NOT_ERASED, nameColumns } from '../../models/queries/clients';
import {
  forgetClientsInMessages,
  forgetStaffInMessages,
} from '../notifications/forget';
import type { SalonChange } from '../salon-change';
import { forgetSalonResults } from '../writes/forget';

/** Also takes them off the list of people to call. */
function clearBookingTexts(tx: Db, where: SQL | undefined) {
  const { cancelReason, note, previousStartAt } = appointments;
  return tx
    .update(appointments)
    .set({ cancelReason: null, note: null, previousStartAt: null })
    .where(
      and(where, or(...[cancelReason, note, previousStartAt].map(isNotNull))),
    );
}

/** Anonymises the salon's clients that match, or all of them. Their payments stay. */
export async function anonymiseClients(
  { tx, salon, now }: SalonChange,
  where?: SQL,
): Promise<void> {
  const isChosen = and(eq(clientProfiles.salonId, salon.id), NOT_ERASED, where);
  const ids = tx
    .select({ id: clientProfiles.id })
    .from(clientProfiles)
    .where(isChosen);
  await forgetClientsInMessages(tx, ids);
  await clearBookingTexts(tx, inArray(appointments.clientProfileId, ids));
  await tx
    .update(membershipCorrections)
    .set({ reason: null })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, membershipCorrections.membershipId),
        inArray(memberships.clientProfileId, ids),
      ),
    );
  await tx
    .update(clientProfiles)
    .set({
      ...nameColumns(DELETED_CLIENT),
      userId: null,
      phone: null,
      email: null,
      notes: '',
      erasedAt: toIso(now),
    })
    .where(isChosen);
}

/** Anonymises one staff member, or the whole team, and the notes on their blocks. */
export async function anonymiseStaff(
  { tx, salon }: SalonChange,
  staffId?: string,
): Promise<void> {
  const isChosen = (salonColumn: Column, staffColumn: Column) =>
    and(
      eq(salonColumn, salon.id),
      staffId ? eq(staffColumn, staffId) : undefined,
    );
  // A booking's history names barbers without their ids.
  await forgetSalonResults(tx, salon.id);
  await forgetStaffInMessages(tx, salon.id, staffId);
  await tx
    .update(staffMembers)
    .set({
      name: FORMER_BARBER,
      userId: null,
      email: null,
      invitation: null,
      active: false,
    })
    .where(isChosen(staffMembers.salonId, staffMembers.id));
  await tx
    .update(blocks)
    .set({ note: null })
    .where(
      and(isChosen(blocks.salonId, blocks.staffId), isNotNull(blocks.note)),
    );
  // With the whole team goes the salon, and so do the texts on bookings that have no client.
  if (!staffId)
    await clearBookingTexts(
      tx,
      and(
        eq(appointments.salonId, salon.id),
        isNull(appointments.clientProfileId),
      ),
    );
}
