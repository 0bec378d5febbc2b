import { getTableColumns, sql } from 'drizzle-orm';
import { mapValues, omit } from 'es-toolkit/object';
import type { Db } from '../../context';
import { appointments } from '../../models';
import type { AppointmentRow } from '../../models/queries/appointments';
import { prepared } from '../../models/queries/prepared';

const given = omit(getTableColumns(appointments), [
  'id',
  'version',
  'durationMin',
  'extraServiceIds',
  'overtime',
  'cancelledBy',
  'cancelReason',
  'freeCancellation',
  'arrivedAt',
  'previousStartAt',
]);

const insertQuery = prepared((db) =>
  db
    .insert(appointments)
    .values(mapValues(given, (_column, name) => sql.placeholder(name)))
    .returning()
    .prepare('insert_booking'),
);

export const insertBooking = (
  db: Db,
  booking: Pick<AppointmentRow, keyof typeof given>,
) => insertQuery(db).execute(booking);
