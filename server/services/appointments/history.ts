import { toIso, type HistoryEntry } from '@barbershop/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import type { Db } from '../../context';
import { found } from '../../errors';
import {
  RESTORED_FIELDS,
  SHOWN_IN_HISTORY,
  appointmentEvents,
  staffMembers,
} from '../../models';
import { preparedSql } from '../../models/queries/prepared';
import type { SalonChange } from '../salon-change';
import type { Deed, Step } from './write';

export type EventRow = typeof appointmentEvents.$inferSelect;

const insertEvents = preparedSql(
  'record_history',
  sql`insert into ${appointmentEvents}
    select * from json_populate_recordset(null::${appointmentEvents}, ${sql.placeholder('rows')}::text::json)`,
);

export function recordHistory(
  { tx, salon, now }: SalonChange,
  steps: readonly Step[],
  deed: Deed,
) {
  const rows = steps.map(({ before, after }) => ({
    appointment_id: after.id,
    version: after.version,
    action: deed.action,
    by: deed.by,
    actor_staff_id: deed.actorStaffId,
    before: before && pick(before, RESTORED_FIELDS),
    delay_min: deed.delayMin,
    moved_ids: deed.movedIds,
    salon_revision: salon.revision,
    at: toIso(now),
  }));
  return insertEvents(tx, { rows: JSON.stringify(rows) });
}

/** A booking's latest change, or its latest one of some kind. */
export const latestEvent = async (
  db: Db,
  appointmentId: string,
  action?: EventRow['action'],
): Promise<EventRow> =>
  found(
    await db
      .select()
      .from(appointmentEvents)
      .where(
        and(
          eq(appointmentEvents.appointmentId, appointmentId),
          action && eq(appointmentEvents.action, action),
        ),
      )
      .orderBy(desc(appointmentEvents.version))
      .limit(1),
  );

export async function readHistory(
  db: Db,
  appointmentId: string,
): Promise<HistoryEntry[]> {
  const { action, at, by, version, before, delayMin } = appointmentEvents;
  const actorName = staffMembers.name;
  const entries = await db
    .select({ action, at, by, actorName, version, before, delayMin })
    .from(appointmentEvents)
    .leftJoin(staffMembers, eq(staffMembers.id, appointmentEvents.actorStaffId))
    .where(eq(appointmentEvents.appointmentId, appointmentId))
    .orderBy(version);
  return entries.map((entry) => ({
    ...entry,
    before: entry.before && pick(entry.before, SHOWN_IN_HISTORY),
  }));
}
