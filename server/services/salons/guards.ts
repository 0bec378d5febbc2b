import { and, eq, inArray } from 'drizzle-orm';
import { Refusal } from '../../errors';
import type { plans, services, staffMembers } from '../../models';
import type { SalonChange } from '../salon-change';

type SalonTable = typeof plans | typeof services | typeof staffMembers;

export async function requireRoom(
  { tx, salon }: SalonChange,
  table: SalonTable,
  limit: number,
) {
  const count = await tx.$count(table, eq(table.salonId, salon.id));
  if (count >= limit) throw new Refusal('limit_reached');
}

/** Another salon's id gets the same answer as one that does not exist. */
export async function requireOwnIds(
  { tx, salon }: SalonChange,
  table: SalonTable,
  ids: string[],
  path: string,
) {
  const known = await tx.$count(
    table,
    and(eq(table.salonId, salon.id), inArray(table.id, ids)),
  );
  if (known < ids.length) {
    throw new Refusal('not_found', { fields: { [path]: 'unknown_record' } });
  }
}
