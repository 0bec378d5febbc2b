import { toIso } from '@barbershop/core';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments, clientProfiles } from '../../models';
import {
  BY_START,
  IS_OPEN,
  endsAfter,
} from '../../models/queries/appointments';
import type { StaffActor } from '../access';
import { visibleTo } from '../appointments/access';
import { listForStaff } from '../appointments/lists';
import { matchesSearch } from '../clients/search-clients';

const MOST_SHOWN = 20;

/** Only bookings ahead are read, so the salon's history costs nothing. */
export async function searchBookings(
  { db, clock }: Context,
  actor: StaffActor,
  text: string,
) {
  // Without `array`, the planner would try the search on every booking ahead.
  const clients = sql`array(select id from ${clientProfiles} where ${matchesSearch(actor.salonId, text)})`;
  const soonest = db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        sql`${appointments.clientProfileId} = any(${clients})`,
        sql`(${visibleTo(actor)}) is true`,
        IS_OPEN,
        endsAfter(toIso(clock.now())),
      ),
    )
    .orderBy(...BY_START)
    .limit(MOST_SHOWN + 1);
  const where = sql`${appointments.id} = any(array${soonest})`;
  const rows = await listForStaff(db, where, MOST_SHOWN + 1);
  return {
    items: rows.slice(0, MOST_SHOWN),
    hasMore: rows.length > MOST_SHOWN,
  };
}
