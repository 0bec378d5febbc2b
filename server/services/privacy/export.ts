import { toIso } from '@barbershop/core';
import { eq, inArray } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import {
  appointments,
  blocks,
  memberships,
  payments,
  salons,
  services,
  sessions,
  staffMembers,
} from '../../models';
import {
  ITS_BARBER,
  ITS_SERVICE,
  namedColumns,
} from '../../models/queries/appointments';
import {
  findClient,
  profilesOfUser,
  type ClientRef,
} from '../../models/queries/clients';
import { correctionsOf } from '../../models/queries/corrections';
import { ownedBy, toMembership } from '../../models/queries/memberships';
import { staffRecordsOfUser } from '../../models/queries/staff';
import type { Caller } from '../access';
import { getProfile } from '../account/profile';
import { guestMailTo, notificationsOf } from '../notifications/inbox';

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

export async function exportAccount(context: Context, caller: Caller) {
  const { db, clock } = context;
  const profiles = await profilesOfUser(db, caller.id);
  const staff = await staffRecordsOfUser(db, caller.id);
  return {
    exportedAt: toIso(clock.now()),
    user: await getProfile(db, caller),
    signIns: await db
      .select({ createdAt: sessions.createdAt })
      .from(sessions)
      .where(eq(sessions.userId, caller.id)),
    salons: await salonsOf(db, [...profiles, ...staff]),
    ...(caller.role === 'client'
      ? {
          clientProfiles: profiles,
          ...(await clientRecords(context, idsOf(profiles))),
        }
      : {
          staffMembers: staff,
          ...(await workRecords(db, idsOf(staff))),
        }),
    notifications: await notificationsOf(context, caller.id),
  };
}

/** Only what this salon keeps: nothing of the client's account or other salons. */
export async function exportClient(context: Context, ref: ClientRef) {
  const client = await findClient(context.db, ref);
  return {
    exportedAt: toIso(context.clock.now()),
    salons: await salonsOf(context.db, [client]),
    clientProfiles: [client],
    ...(await clientRecords(context, [client.id])),
  };
}

function salonsOf(db: Db, records: { salonId: string }[]) {
  const { id, name, city, timeZone, currency } = salons;
  const salonIds = records.map(({ salonId }) => salonId);
  return db
    .select({ id, name, city, timeZone, currency })
    .from(salons)
    .where(inArray(id, salonIds));
}

async function clientRecords({ db, clock }: Context, profileIds: string[]) {
  const held = await db
    .select()
    .from(memberships)
    .where(ownedBy(...profileIds))
    .orderBy(memberships.position);
  const paid = await db
    .select()
    .from(payments)
    .where(inArray(payments.clientProfileId, profileIds))
    .orderBy(payments.createdAt);
  return {
    memberships: held.map((row) => toMembership(row, clock.now())),
    mail: await guestMailTo(db, profileIds),
    membershipCorrections: await correctionsOf(db, ownedBy(...profileIds)),
    payments: paid,
    appointments: await db
      .select({
        ...namedColumns,
        note: appointments.note,
        arrivedAt: appointments.arrivedAt,
      })
      .from(appointments)
      .innerJoin(services, ITS_SERVICE)
      .innerJoin(staffMembers, ITS_BARBER)
      .where(inArray(appointments.clientProfileId, profileIds))
      .orderBy(appointments.startAt),
  };
}

/** When they worked, and nothing about whom for: a deactivated barber can export too. */
async function workRecords(db: Db, staffIds: string[]) {
  const { staffId, startAt, endAt, status } = appointments;
  return {
    appointments: await db
      .select({ staffId, startAt, endAt, status, serviceName: services.name })
      .from(appointments)
      .innerJoin(services, ITS_SERVICE)
      .where(inArray(staffId, staffIds))
      .orderBy(startAt),
    blocks: await db
      .select({
        staffId: blocks.staffId,
        startAt: blocks.startAt,
        endAt: blocks.endAt,
        note: blocks.note,
      })
      .from(blocks)
      .where(inArray(blocks.staffId, staffIds))
      .orderBy(blocks.startAt),
  };
}
