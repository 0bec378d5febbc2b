import { FORMER_BARBER } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array';
import type { Db } from '../../context';
import {
  appointments,
  clientProfiles,
  memberships,
  salons,
  services,
  staffMembers,
  type BookingFacts,
  type BookingTopic,
} from '../../models';
import {
  ITS_BARBER,
  ITS_CLIENT,
  ITS_MEMBERSHIP,
  ITS_SERVICE,
  anyOf,
} from '../../models/queries/appointments';
import { prepared } from '../../models/queries/prepared';
import { CLIENT_AS_RECIPIENT, SALON_FACTS, queueNotices } from './queue';
import { isForStaff } from './topics';

export interface BookingNews {
  id: string;
  topic: BookingTopic;
  previousStartAt?: string;
  hasLeftMembership?: boolean;
}

const bookingsQuery = prepared((db) => {
  const { id, salonId, staffId, startAt, endAt, status, version } =
    appointments;
  return db
    .select({
      id,
      salonId,
      startAt,
      common: { ...SALON_FACTS, staffId, endAt, status, version },
      service: services.name,
      extras: appointments.extras,
      barber: staffMembers.name,
      clientName: clientProfiles.name,
      reason: appointments.cancelReason,
      toPayMinor: appointments.toPayMinor,
      membershipStatus: memberships.status,
      closedAt: salons.closedAt,
      client: CLIENT_AS_RECIPIENT,
      barberAndOwner: sql<string[]>`to_json(array(
        select told.user_id from ${staffMembers} told
        where told.salon_id = ${salonId} and told.active and told.user_id is not null
          and (told.role = 'owner' or told.id = ${staffId})))`,
    })
    .from(appointments)
    .innerJoin(salons, eq(salons.id, salonId))
    .innerJoin(services, ITS_SERVICE)
    .innerJoin(staffMembers, ITS_BARBER)
    .innerJoin(clientProfiles, ITS_CLIENT)
    .leftJoin(memberships, ITS_MEMBERSHIP)
    .where(anyOf(id, sql.placeholder('ids')))
    .prepare('bookings_to_announce');
});

type Booking = Awaited<
  ReturnType<ReturnType<typeof bookingsQuery>['execute']>
>[number];

const factsOf = (booking: Booking, news: BookingNews): BookingFacts => ({
  ...booking.common,
  services: [booking.service, ...booking.extras.map(({ name }) => name)],
  previousStartAt: news.previousStartAt,
  barber: booking.barber === FORMER_BARBER ? undefined : booking.barber,
  ...(isForStaff(news.topic) && { client: booking.clientName }),
  ...(news.hasLeftMembership && { toPayMinor: booking.toPayMinor }),
  ...((news.topic === 'cancelled' || news.topic === 'client_cancelled') && {
    reason: booking.reason ?? undefined,
  }),
  ...(news.topic === 'cancelled' && {
    isRefunded: booking.membershipStatus === 'refunded',
    hasSalonClosed: booking.closedAt !== null,
  }),
});

/** Call it once the bookings are written: each notice keeps what they are now. */
export async function queueBookingNotices(
  db: Db,
  allNews: readonly BookingNews[],
  now: number,
): Promise<void> {
  if (allNews.length === 0) return;
  const ids = allNews.map(({ id }) => id);
  const rows = await bookingsQuery(db).execute({ ids });
  const bookings = keyBy(rows, ({ id }) => id);
  const notices = allNews.flatMap((news) => {
    const { id: refId, topic } = news;
    const booking = bookings[refId];
    if (!booking) return [];
    const { salonId, startAt, client, barberAndOwner } = booking;
    const facts = factsOf(booking, news);
    const notice = { salonId, topic, refId, startAt, facts };
    const recipients = isForStaff(topic)
      ? barberAndOwner.map((userId) => ({ userId, recipientId: userId }))
      : [client];
    return recipients.map((recipient) => ({ ...notice, ...recipient }));
  });
  await queueNotices(db, notices, now);
}
