import {
  canReserveAgain,
  toIso,
  undoDeadline,
  type AppointmentDetail,
  type HistoryEntry,
  type OwnAppointment,
} from '@barbershop/core';
import { eq } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import {
  appointmentEvents,
  appointments,
  clientProfiles,
  memberships,
  salons,
  services,
  staffMembers,
} from '../../models';
import {
  ITS_BARBER,
  ITS_CLIENT,
  ITS_MEMBERSHIP,
  ITS_SERVICE,
  calendarColumns,
  namedColumns,
} from '../../models/queries/appointments';
import { attendanceOf } from '../../models/queries/attendance';
import { toClientProfile } from '../../models/queries/clients';
import { toMembership } from '../../models/queries/memberships';
import { isClient, type Actor, type Caller, type StaffActor } from '../access';
import { checkReach, refuseIf } from './access';
import { actorAt } from './look-ups';

export async function getAppointment(
  { db, clock }: Context,
  caller: Caller,
  id: string,
) {
  return readAppointment(db, await actorAt(db, caller, id), id, clock.now());
}

/** `actor` must be in the appointment's salon. */
export async function readAppointment(
  db: Db,
  actor: Actor,
  id: string,
  now: number,
): Promise<AppointmentDetail | OwnAppointment> {
  if (!isClient(actor)) return readDetail(db, actor, id, now);
  const own = found(await ownAppointments(db).where(eq(appointments.id, id)));
  refuseIf(checkReach(actor, own));
  return own;
}

/** What a client may see. */
export function ownAppointments(db: Db) {
  const { name, timeZone, currency, cancelCutoffHours } = salons;
  return db
    .select({
      ...namedColumns,
      salon: { name, timeZone, currency, cancelCutoffHours },
    })
    .from(appointments)
    .innerJoin(services, ITS_SERVICE)
    .innerJoin(staffMembers, ITS_BARBER)
    .innerJoin(salons, eq(salons.id, appointments.salonId));
}

async function readDetail(
  db: Db,
  actor: StaffActor,
  id: string,
  now: number,
): Promise<AppointmentDetail> {
  const { client, membership, ...booking } = found(
    await db
      .select({
        ...calendarColumns(toIso(now)),
        staffName: staffMembers.name,
        client: clientProfiles,
        membership: memberships,
      })
      .from(appointments)
      .innerJoin(clientProfiles, ITS_CLIENT)
      .innerJoin(services, ITS_SERVICE)
      .innerJoin(staffMembers, ITS_BARBER)
      .leftJoin(memberships, ITS_MEMBERSHIP)
      .where(eq(appointments.id, id)),
  );
  refuseIf(checkReach(actor, booking));
  const history = await readHistory(db, id);
  const latest = history.find(({ version }) => version === booking.version);
  const mayUndo =
    latest?.before &&
    !client.erasedAt &&
    (!membership || canReserveAgain(membership, booking.visitState)) &&
    !checkReach(actor, { ...booking, ...latest.before });
  const deadline = mayUndo ? undoDeadline(latest, now) : null;
  return {
    ...booking,
    client: {
      ...toClientProfile(client),
      ...(await attendanceOf(db, client.id)),
    },
    membership: membership && toMembership(membership, now),
    history,
    undoableUntil: deadline === null ? null : toIso(deadline),
  };
}

function readHistory(db: Db, id: string): Promise<HistoryEntry[]> {
  const { action, at, by, version, before } = appointmentEvents;
  return db
    .select({ action, at, by, actorName: staffMembers.name, version, before })
    .from(appointmentEvents)
    .leftJoin(staffMembers, eq(staffMembers.id, appointmentEvents.actorStaffId))
    .where(eq(appointmentEvents.appointmentId, id))
    .orderBy(version);
}
