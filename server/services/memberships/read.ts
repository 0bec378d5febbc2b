import {
  LIMITS,
  field,
  toIso,
  unusedShare,
  type Api,
  type QueryOf,
} from '@barbershop/core';
import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Db } from '../../context';
import { found, Refusal } from '../../errors';
import { appointments, clientProfiles, memberships } from '../../models';
import { correctionsOf } from '../../models/queries/corrections';
import { IS_OPEN } from '../../models/queries/appointments';
import {
  isRunning,
  ownedBy,
  toMembership,
  toPaidMembership,
  type MembershipRow,
} from '../../models/queries/memberships';
import { actorIn, isClient, ownProfileIds, type Caller } from '../access';
import { decodeCursor, pageOf } from '../paging';
import { selectSales, type RecordedSale } from './sale';

const POSITION = z.tuple([z.int()]);
const EXPIRY_AND_ID = z.tuple([z.iso.datetime().regex(/^2/), field.id]);

/** Staff see any membership of their salon, and a client only their own. */
export async function findVisibleSale(
  { db }: Context,
  caller: Caller,
  membershipId: string,
) {
  const sale = found(
    await selectSales(db).where(eq(memberships.id, membershipId)),
  );
  const { salonId, clientProfileId } = sale.membership;
  const actor = actorIn(caller, salonId);
  if (isClient(actor) && actor.clientProfileId !== clientProfileId)
    throw new Refusal('not_found');
  return { sale, actor };
}

export async function proposedRefund(
  db: Db,
  membership: MembershipRow,
  now: number,
) {
  const started = await db.$count(
    appointments,
    and(
      eq(appointments.membershipId, membership.id),
      IS_OPEN,
      lte(appointments.startAt, toIso(now)),
    ),
  );
  return unusedShare(membership, started);
}

export const withCorrections = async (
  db: Db,
  sale: RecordedSale,
  now: number,
) => ({
  ...toPaidMembership(sale, now),
  corrections: await correctionsOf(db, eq(memberships.id, sale.membership.id)),
});

export async function getMembership(
  context: Context,
  caller: Caller,
  membershipId: string,
) {
  const { sale } = await findVisibleSale(context, caller, membershipId);
  const now = context.clock.now();
  const unusedMinor = await proposedRefund(context.db, sale.membership, now);
  return { ...(await withCorrections(context.db, sale, now)), unusedMinor };
}

export async function listMyMemberships(
  { db, clock }: Context,
  caller: Caller,
  { salonId, cursor }: QueryOf<Api['listMyMemberships']>,
) {
  const actors = salonId ? [actorIn(caller, salonId)] : caller.actors;
  const profileIds = ownProfileIds(actors);
  const before = decodeCursor(cursor, POSITION);
  const rows = await selectSales(db)
    .where(
      and(
        ownedBy(...profileIds),
        before && lt(memberships.position, before[0]),
      ),
    )
    .orderBy(desc(memberships.position))
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, ({ membership }) => [
    membership.position,
  ]);
  return {
    ...page,
    items: page.items.map((sale) => toPaidMembership(sale, clock.now())),
  };
}

/** Those that expire first come first. */
export async function listSalonMemberships(
  { db, clock }: Context,
  salonId: string,
  cursor: string | undefined,
) {
  const now = clock.now();
  const { expiresAt, id } = memberships;
  const after = decodeCursor(cursor, EXPIRY_AND_ID);
  const rows = await db
    .select({ membership: memberships, clientName: clientProfiles.name })
    .from(memberships)
    .innerJoin(
      clientProfiles,
      eq(clientProfiles.id, memberships.clientProfileId),
    )
    .where(
      and(
        eq(memberships.salonId, salonId),
        isRunning(now),
        after && sql`(${expiresAt}, ${id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(expiresAt, id)
    .limit(LIMITS.pageSize + 1);
  return pageOf(
    rows.map(({ membership, clientName }) => ({
      ...toMembership(membership, now),
      clientName,
    })),
    LIMITS.pageSize,
    (item) => [item.expiresAt, item.id],
  );
}
