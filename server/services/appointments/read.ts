import {
  canReserveAgain,
  toIso,
  undoDeadline,
  type AppointmentDetail,
  type OwnAppointment,
} from '@barbershop/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import {
  appointments,
  clientProfiles,
  memberships,
  salons,
  services,
  staffMembers,
} from '../../models';
import {
  IS_OPEN,
  ITS_BARBER,
  ITS_CLIENT,
  ITS_MEMBERSHIP,
  ITS_SERVICE,
  calendarColumns,
  namedColumns,
} from '../../models/queries/appointments';
import { attendanceOf } from '../../models/queries/attendance';
import { toMembership } from '../../models/queries/memberships';
import { isClient, type Actor, type Caller, type StaffActor } from '../access';
import { checkReach, inOwnColumn, refuseIf } from './access';
import { readHistory } from './history';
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
        ...calendarColumns,
        staffName: staffMembers.name,
        client: clientProfiles,
        membership: memberships,
      })
      .from(appointments)
      .leftJoin(clientProfiles, ITS_CLIENT)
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
    !client?.erasedAt &&
    (!membership || canReserveAgain(membership, booking.visitState)) &&
    !checkReach(actor, { ...booking, ...latest.before });
  const deadline = mayUndo ? undoDeadline(latest, now) : null;
  const later = Math.max(now, Date.parse(booking.startAt));
  return {
    ...booking,
    client: client && {
      ...client,
      ...(await attendanceOf(db, client.id)),
      nextBooking: await nextBooking(db, actor, client.id, later),
    },
    membership: membership && toMembership(membership, now),
    history,
    undoableUntil: deadline === null ? null : toIso(deadline),
  };
}

async function nextBooking(
  db: Db,
  actor: StaffActor,
  clientProfileId: string,
  after: number,
) {
  const { id, startAt } = appointments;
  const [next] = await db
    .select({ id, startAt })
    .from(appointments)
    .where(
      and(
        eq(appointments.clientProfileId, clientProfileId),
        gt(startAt, toIso(after)),
        IS_OPEN,
        inOwnColumn(actor),
      ),
    )
    .orderBy(startAt)
    .limit(1);
  return next ?? null;
}
