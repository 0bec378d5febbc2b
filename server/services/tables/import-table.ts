import {
  TABLE_BYTES,
  type ImportInput,
  type ImportReport,
  type Locale,
} from '@barbershop/core';
import { readTable, type Table } from '@barbershop/core/tables';
import type { Context } from '../../context';
import { invalidField, tableTooLarge } from '../../errors';
import { findSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';
import { importBookings } from './import-bookings';
import { importClients } from './import-clients';
import { KnownClients } from './known-clients';
import { pacer } from './pace';
import { Tally } from './tally';

/** A guess is for the preview, where the owner sees it. */
const knowsNames = (table: Table) =>
  !table.layout.isGuess &&
  (table.has('name') || table.has('firstName') || table.has('lastName'));

export async function importTable(
  context: Context,
  actor: StaffActor,
  input: ImportInput,
  { locale, stopping }: { locale: Locale; stopping: AbortSignal },
): Promise<ImportReport> {
  if (Buffer.byteLength(input.text) > TABLE_BYTES) throw tableTooLarge();
  const pause = pacer();
  const table = await readTable(input, pause);
  if (table === 'table_large') throw tableTooLarge();
  if (typeof table === 'string') throw invalidField('text', table);
  if (!input.preview && !knowsNames(table))
    throw invalidField('columns', 'table_columns');

  const tally = new Tally(table, locale);
  await (input.kind === 'clients' ? importClients : importBookings)({
    ...{ context, actor, input, locale, table, tally, pause, stopping },
    salon: await findSalon(context.db, actor.salonId),
    clients: new KnownClients(),
  });
  return tally.report();
}
