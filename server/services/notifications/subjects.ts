/**
 * A notification stores ids only. Its names are read afresh each time, so that
 * erasing a person leaves no copy behind.
 */
import { and, eq, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  appointments,
  clientProfiles,
  memberships,
  notifications,
  salons,
  services,
  staffMembers,
  users,
  type NotificationTopic,
} from '../../models';
import {
  ITS_BARBER,
  ITS_CLIENT,
  ITS_SERVICE,
} from '../../models/queries/appointments';

const STAFF_TOPICS: NotificationTopic[] = ['requested', 'client_cancelled'];

export const isForStaff = (topic: NotificationTopic) =>
  STAFF_TOPICS.includes(topic);

/** A deactivated barber may no longer learn who booked what. */
const MAY_BE_READ = and(
  isNull(users.deletedAt),
  or(
    notInArray(notifications.topic, STAFF_TOPICS),
    sql`(select reader.active from ${staffMembers} reader
      where reader.user_id = ${notifications.userId} and reader.salon_id = ${notifications.salonId})`,
  ),
);

export const selectSubjects = (db: Db, where: SQL | undefined) =>
  db
    .select({
      notification: notifications,
      recipient: {
        email: users.email,
        locale: users.locale,
        pushTokens: users.pushTokens,
        settings: users.notifications,
      },
      salon: { name: salons.name, timeZone: salons.timeZone },
      booking: {
        status: appointments.status,
        startAt: appointments.startAt,
        cancelReason: appointments.cancelReason,
      },
      serviceName: services.name,
      barberName: staffMembers.name,
      clientName: clientProfiles.name,
      membership: {
        status: memberships.status,
        planSnapshot: memberships.planSnapshot,
        visitsTotal: memberships.visitsTotal,
        visitsUsed: memberships.visitsUsed,
        visitsReserved: memberships.visitsReserved,
        expiresAt: memberships.expiresAt,
      },
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(salons, eq(salons.id, notifications.salonId))
    .leftJoin(appointments, eq(appointments.id, notifications.refId))
    .leftJoin(services, ITS_SERVICE)
    .leftJoin(staffMembers, ITS_BARBER)
    .leftJoin(clientProfiles, ITS_CLIENT)
    .leftJoin(
      memberships,
      eq(
        memberships.id,
        sql`coalesce(${appointments.membershipId}, ${notifications.refId})`,
      ),
    )
    .where(and(where, MAY_BE_READ));

export type Subject = Awaited<ReturnType<typeof selectSubjects>>[number];
