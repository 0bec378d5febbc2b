import { eq, getTableColumns, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit/object';
import type { Db } from '../../context';
import { appointments } from '../../models';
import type { AppointmentRow } from '../../models/queries/appointments';
import { prepared } from '../../models/queries/prepared';

const { id, version, stranded, cancelledBy, cancelReason, ...given } =
  getTableColumns(appointments);

export const byKey = prepared((db) =>
  db
    .select()
    .from(appointments)
    .where(eq(appointments.requestKey, sql.placeholder('requestKey')))
    .prepare('booking_by_key'),
);

const insertQuery = prepared((db) =>
  db
    .insert(appointments)
    .values(mapValues(given, (_column, name) => sql.placeholder(name)))
    .onConflictDoNothing({ target: appointments.requestKey })
    .returning()
    .prepare('insert_booking'),
);

/** Gives no row when the request's key is taken. */
export const insertBooking = (
  db: Db,
  booking: Pick<AppointmentRow, keyof typeof given>,
) => insertQuery(db).execute(booking);
