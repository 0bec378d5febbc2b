import { lastDayOf, visitsLeft, type EditedRecord } from '@barbershop/core';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import type { Db } from '../../context';
import { Refusal } from '../../errors';
import {
  blocks,
  clientProfiles,
  memberships,
  plans,
  salons,
  services,
  staffMembers,
  users,
} from '../../models';
import type { Seen } from './conditions';

export const checkVersion = (record: { version: number }, seen?: number) =>
  seen === undefined || seen === record.version ? null : 'stale';

/** Gives a record's version, and its fields as an edit names them. */
type Reader = (
  tx: Db,
  id: string,
) => Promise<({ version: number } & Record<string, unknown>)[]>;

const TABLES = {
  salons,
  staffMembers,
  services,
  plans,
  clientProfiles,
  blocks,
};

const rowOf =
  (table: keyof typeof TABLES): Reader =>
  (tx, id) =>
    tx.select().from(TABLES[table]).where(eq(TABLES[table].id, id));

const READERS: Record<EditedRecord, Reader> = {
  // The others are read under their salon's lock.
  user: (tx, id) =>
    tx.select().from(users).where(eq(users.id, id)).for('no key update'),
  salon: rowOf('salons'),
  staff: rowOf('staffMembers'),
  service: rowOf('services'),
  plan: rowOf('plans'),
  client: rowOf('clientProfiles'),
  block: rowOf('blocks'),
  async membership(tx, id) {
    const rows = await tx
      .select({ row: memberships, zone: salons.timeZone })
      .from(memberships)
      .innerJoin(salons, eq(salons.id, memberships.salonId))
      .where(eq(memberships.id, id));
    return rows.map(({ row, zone }) => ({
      version: row.version,
      visitsLeft: visitsLeft(row),
      lastDay: row.expiresAt && lastDayOf(row.expiresAt, zone),
    }));
  },
};

/**
 * Refuses an edit of a record that has changed since it was seen, with the present
 * values. The edit is tried first, so that only those who may make it learn them.
 */
export async function atSeenVersion<Result>(
  tx: Db,
  seen: Seen | undefined,
  edit: () => Promise<Result>,
): Promise<Result> {
  if (!seen) return edit();
  const [before] = await READERS[seen.record](tx, seen.id);
  const result = await edit();
  if (!before || !checkVersion(before, seen.version)) return result;
  throw new Refusal('stale', {
    current: pick(before, ['version', ...seen.fields]),
  });
}
