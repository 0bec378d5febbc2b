import { and, eq, or, sql } from 'drizzle-orm';
import { clientProfiles, staffMembers } from '../../models';
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import { prepared } from '../../models/queries/prepared';
import { queueNotifications } from '../notifications/queue';
import type { SalonChange } from '../salon-change';
import type { Deed } from './write';

const CLIENT_TOPICS = {
  create: 'booked',
  confirm: 'confirmed',
  reschedule: 'moved',
  cancel: 'cancelled',
  complete: 'completed',
  'no-show': 'no_show',
  edit: 'edited',
  undo: 'restored',
  'return-visit': 'visit_returned',
  delay: null,
  arrive: null,
  'not-arrived': null,
} as const satisfies Record<Deed['action'], string | null>;

/** Gives the accounts to tell about one booking. */
type Audience = (booking: AppointmentRow) => (string | null | undefined)[];

/** Tells the other side: staff of what a client did, and a client of the rest. */
export async function announce(
  change: SalonChange,
  bookings: readonly AppointmentRow[],
  { action, by }: Deed,
): Promise<void> {
  const staffTopic = action === 'create' ? 'requested' : 'client_cancelled';
  const topic = by === 'client' ? staffTopic : CLIENT_TOPICS[action];
  if (!topic) return;
  const findAudience = by === 'client' ? barberAndOwner : theClient;
  const audience = await findAudience(change, bookings);
  await queueNotifications(
    change,
    bookings.flatMap((booking) =>
      audience(booking).flatMap((userId) =>
        userId
          ? [{ userId, topic, refId: booking.id, startAt: booking.startAt }]
          : [],
      ),
    ),
  );
}

const accountsQuery = prepared((db) =>
  db
    .select({ id: clientProfiles.id, userId: clientProfiles.userId })
    .from(clientProfiles)
    .where(anyOf(clientProfiles.id, sql.placeholder('ids')))
    .prepare('accounts_of_clients'),
);

async function theClient(
  { tx }: SalonChange,
  bookings: readonly AppointmentRow[],
): Promise<Audience> {
  const ids = bookings.flatMap(({ clientProfileId }) => clientProfileId ?? []);
  const clients = await accountsQuery(tx).execute({ ids });
  const accounts = new Map(clients.map(({ id, userId }) => [id, userId]));
  return ({ clientProfileId: id }) => [id && accounts.get(id)];
}

async function barberAndOwner(
  { tx, salon }: SalonChange,
  bookings: readonly AppointmentRow[],
): Promise<Audience> {
  const { id, role, userId, active, salonId } = staffMembers;
  const ids = bookings.map(({ staffId }) => staffId);
  const team = await tx
    .select({ id, role, userId })
    .from(staffMembers)
    .where(
      and(eq(salonId, salon.id), active, or(eq(role, 'owner'), anyOf(id, ids))),
    );
  return (booking) =>
    team
      .filter((one) => one.role === 'owner' || one.id === booking.staffId)
      .map((one) => one.userId);
}
