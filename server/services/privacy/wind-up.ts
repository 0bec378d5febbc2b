/**
 * Ends a salon whose owner has deleted their account. It goes in steps that can
 * be repeated. The owner stays on the team until the last, which marks it done.
 */
import { and, eq, gte, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import {
  appointments,
  blocks,
  clientProfiles,
  notifications,
  staffMembers,
  users,
} from '../../models';
import { IS_OPEN, anyOf } from '../../models/queries/appointments';
import { NOT_ERASED } from '../../models/queries/clients';
import { cancelBookings } from '../appointments/cancel-bookings';
import { BOOKINGS_PER_STEP, changeInSteps } from '../change-in-steps';
import {
  IS_PAST_USE,
  addressFarewells,
  deleteNotifications,
  forgetEveryoneIn,
} from '../notifications/forget';
import { changeSalon, type SalonChange } from '../salon-change';
import { anonymiseClients, anonymiseStaff } from './anonymise';
import { isAhead } from './erase-client';

const ROWS_PER_STEP = 100;
/** Each brings their whole history. */
const CLIENTS_PER_STEP = 10;

type SalonTable =
  | typeof appointments
  | typeof blocks
  | typeof clientProfiles
  | typeof notifications;

interface Ending {
  salonId: string;
  ownerId: string;
  deletedAt: string;
}

/** Of one owner or, for the job that finishes what a crash cut short, of all. */
export async function windUpSalons(
  context: Context,
  userId?: string,
): Promise<void> {
  const owners = await context.db
    .select({
      salonId: staffMembers.salonId,
      ownerId: staffMembers.id,
      deletedAt: users.deletedAt,
    })
    .from(staffMembers)
    .innerJoin(users, eq(users.id, staffMembers.userId))
    .where(
      and(
        eq(staffMembers.role, 'owner'),
        isNotNull(users.deletedAt),
        userId ? eq(users.id, userId) : undefined,
      ),
    );
  for (const { deletedAt, ...owner } of owners)
    if (deletedAt) await windUp(context, { ...owner, deletedAt });
}

async function windUp(
  context: Context,
  { salonId, ownerId, deletedAt }: Ending,
) {
  async function sweep(
    table: SalonTable,
    where: SQL | undefined,
    perStep: number,
    work: (change: SalonChange, some: SQL) => Promise<unknown>,
  ) {
    const records = await context.db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.salonId, salonId), where));
    await changeInSteps(context, { salonId, records, perStep }, (change, ids) =>
      work(change, anyOf(table.id, ids)),
    );
  }
  const cancel = (change: SalonChange, where: SQL) =>
    cancelBookings(change, where, {
      cancelledBy: 'salon',
      actorStaffId: ownerId,
      notify: true,
    });
  const tellsOfTheEnd = sql`(${eq(notifications.topic, 'cancelled')} and ${gte(notifications.sendAt, deletedAt)})`;

  await sweep(
    notifications,
    and(IS_PAST_USE, not(tellsOfTheEnd)),
    ROWS_PER_STEP,
    ({ tx }, some) => deleteNotifications(tx, some),
  );
  // While the clients are still linked, so that they hear of it.
  await sweep(
    appointments,
    and(IS_OPEN, isAhead(context.clock.now())),
    BOOKINGS_PER_STEP,
    cancel,
  );
  await sweep(notifications, undefined, ROWS_PER_STEP, async ({ tx }, some) => {
    await addressFarewells(tx, some);
    await forgetEveryoneIn(tx, some);
  });
  await sweep(clientProfiles, NOT_ERASED, CLIENTS_PER_STEP, anonymiseClients);
  await sweep(blocks, isNotNull(blocks.note), ROWS_PER_STEP, ({ tx }, some) =>
    tx.update(blocks).set({ note: null }).where(some),
  );
  // Barbers keep their access until here, so this takes whatever they did meanwhile.
  await changeSalon(context, salonId, async (change) => {
    await cancel(change, isAhead(change.now));
    await anonymiseClients(change);
    await anonymiseStaff(change);
  });
}
