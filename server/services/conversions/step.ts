import { asc, desc, sql } from 'drizzle-orm';
import { appointments } from '../../models';
import type { Converted } from '../../models/conversions';

/** Few enough not to keep other salons waiting for the embedded database. */
export const ROWS_PER_STEP = 25;

/** Where the next step starts, or undefined after the last. */
export const lastOfStep = ({ [ROWS_PER_STEP - 1]: last }: Converted[]) =>
  last && { id: last.id, startAt: last.startAt };

/** Pages through bookings by their start. */
export function bookingsPast(
  after: Converted | undefined,
  latestFirst = false,
) {
  const { startAt, id } = appointments;
  return {
    where:
      after &&
      sql`(${startAt}, ${id}) ${sql.raw(latestFirst ? '<' : '>')} (${after.startAt}, ${after.id})`,
    order: [startAt, id].map(latestFirst ? desc : asc),
  };
}
