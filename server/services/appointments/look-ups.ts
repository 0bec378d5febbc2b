/** The records that a request names. Those of another salon are not found. */
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { found } from '../../errors';
import {
  appointments,
  clientProfiles,
  memberships,
  services,
} from '../../models';
import { placeIn, type Caller } from '../access';
import { ofSalon } from '../of-salon';
import { prepared } from '../prepared';
import type { SalonChange } from '../salon-change';

export type ServiceRow = typeof services.$inferSelect;

const WANTED = [sql.placeholder('salonId'), sql.placeholder('id')] as const;

const serviceQuery = prepared((db) =>
  db
    .select()
    .from(services)
    .where(ofSalon(services, ...WANTED))
    .prepare('service'),
);

const standingQuery = prepared((db) => {
  const { id, userId, erasedAt } = clientProfiles;
  return db
    .select({ id, userId, erasedAt })
    .from(clientProfiles)
    .where(ofSalon(clientProfiles, ...WANTED))
    .prepare('client_standing');
});

export const findService = async ({ tx, salon }: SalonChange, id: string) =>
  found(await serviceQuery(tx).execute({ salonId: salon.id, id }));

export const findMembership = async (
  { tx, salon }: SalonChange,
  id: string | null | undefined,
) =>
  id
    ? found(
        await tx
          .select()
          .from(memberships)
          .where(ofSalon(memberships, salon.id, id)),
      )
    : null;

/** Whether a client has an account, and whether they have been erased. */
export const findStanding = async ({ tx, salon }: SalonChange, id: string) =>
  found(await standingQuery(tx).execute({ salonId: salon.id, id }));

/** The caller's place in the salon of an appointment. */
export async function placeAt(db: Db, caller: Caller, appointmentId: string) {
  const { salonId } = found(
    await db
      .select({ salonId: appointments.salonId })
      .from(appointments)
      .where(eq(appointments.id, appointmentId)),
  );
  return placeIn(caller, salonId);
}
