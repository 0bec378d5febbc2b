import { toIso } from '@barbershop/core';
import { and } from 'drizzle-orm';
import type { Context } from '../../context';
import { IS_OPEN, endsAfter } from '../../models/queries/appointments';
import type { StaffActor } from '../access';
import { visibleTo } from '../appointments/access';
import { listForStaff } from '../appointments/lists';
import { matchesSearch } from '../clients/search-clients';

const MOST_SHOWN = 20;

/** Only open bookings are read, so the salon's history costs nothing. */
export async function searchBookings(
  { db, clock }: Context,
  actor: StaffActor,
  text: string,
) {
  const now = clock.now();
  const where = and(
    visibleTo(actor),
    IS_OPEN,
    endsAfter(toIso(now)),
    matchesSearch(actor.salonId, text),
  );
  const rows = await listForStaff(db, where, MOST_SHOWN + 1);
  return {
    items: rows.slice(0, MOST_SHOWN),
    hasMore: rows.length > MOST_SHOWN,
  };
}
