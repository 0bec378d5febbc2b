/** The records that a request names. Those of another salon are not found. */
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { found } from '../../errors';
import { appointments, memberships, services } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { prepared } from '../../models/queries/prepared';
import { actorIn, type Caller } from '../access';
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

/** Who the caller is in the salon of an appointment. */
export async function actorAt(db: Db, caller: Caller, appointmentId: string) {
  const { salonId } = found(
    await db
      .select({ salonId: appointments.salonId })
      .from(appointments)
      .where(eq(appointments.id, appointmentId)),
  );
  return actorIn(caller, salonId);
}
