/** A booking is on the to-call list while it keeps the start that its client still expects. */
import { toIso } from '@barbershop/core';
import { and, isNull, sql } from 'drizzle-orm';
import { appointments, clientProfiles } from '../../models';
import { CAN_BE_REACHED } from '../../models/client-reach';
import { ITS_CLIENT } from '../../models/queries/appointments';
import { NOT_ERASED } from '../../models/queries/clients';
import { ofSalon } from '../../models/queries/of-salon';
import type { SalonChange } from '../salon-change';

const { previousStartAt, startAt } = appointments;

/** The new `previousStartAt` of a booking that the salon cancels, or moves to `movedTo`. */
export const startToCallAbout = (now: number, movedTo: string | null = null) =>
  sql<string | null>`case
    when greatest(${previousStartAt}, ${startAt}, ${movedTo}::timestamptz) > ${toIso(now)}
      and exists (select from ${clientProfiles}
        where ${ITS_CLIENT} and ${NOT_ERASED} and not ${CAN_BE_REACHED})
    then coalesce(${previousStartAt}, ${startAt}) end`;

// The list is about a booking and no change to it, so these two keep its version.

/** For a booking whose message turned out not to reach the client. */
export async function addToCall(
  { tx, salon }: SalonChange,
  appointmentId: string,
  oldStartAt?: string | null,
): Promise<void> {
  await tx
    .update(appointments)
    .set({ previousStartAt: oldStartAt ?? sql`${startAt}` })
    .where(
      and(
        ofSalon(appointments, salon.id, appointmentId),
        isNull(previousStartAt),
      ),
    );
}

export async function markCalled(
  { tx, salon }: SalonChange,
  appointmentId: string,
): Promise<void> {
  await tx
    .update(appointments)
    .set({ previousStartAt: null })
    .where(ofSalon(appointments, salon.id, appointmentId));
}
