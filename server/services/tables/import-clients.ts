import {
  headingOf,
  readClientLine,
  type ClientLine,
} from '@barbershop/core/tables';
import { chunk, partition } from 'es-toolkit/array';
import { inSteps, settleDetails, type ImportRun } from './import-run';
import { hasContact, type KnownClient } from './known-clients';

/** The search indexes can take a millisecond for each. */
const ROWS_PER_STEP = 20;

/** An import overwrites nothing, so the owner must hear of a block or a stop on mail that it leaves out. */
function listKeptSwitches(
  { locale }: ImportRun,
  line: ClientLine,
  client: KnownClient,
) {
  const list = (column: 'blocked' | 'mail') =>
    line.losses.push({
      code: 'switch_differs',
      value: headingOf(column, locale),
    });
  if (line.blocked && !client.blocked) list('blocked');
  if (!line.mail && client.mail) list('mail');
}

export async function importClients(run: ImportRun): Promise<void> {
  const { table, tally, clients, salon } = run;
  const lines: ClientLine[] = [];
  for (const row of table.rows) {
    await run.pause();
    const line = readClientLine(table, row, salon.country);
    if ('code' in line) tally.list(row, line);
    else lines.push(line);
  }
  const [withContact, nameOnly] = partition(lines, hasContact);
  const bareNames = new Set(nameOnly.map(({ nameKey }) => nameKey));

  /** Where no contact tells namesakes apart, each record stands for one row. */
  function namesakeFor(line: ClientLine) {
    if (!hasContact(line)) return clients.unclaimedNamesake(line);
    if (bareNames.has(line.nameKey)) return undefined;
    return clients.unclaimedWithNoContact(line);
  }

  function take(line: ClientLine) {
    const same = clients.sameAs(line);
    const known = same[0] ?? namesakeFor(line);
    for (const client of [...same, known ?? clients.add(line)])
      clients.claim(client);
    if (!known)
      return tally.added(line, () => [line.name, line.phone, line.email]);
    settleDetails(run, line, known, line);
    listKeptSwitches(run, line, known);
    tally.existing(line);
  }

  // The surest matches go first, so that the order of the rows changes nothing.
  const batches = chunk([...withContact, ...nameOnly], ROWS_PER_STEP);
  await inSteps(run, batches, async (batch, { db, change }) => {
    await clients.load(db, salon.id, batch);
    batch.forEach(take);
    if (change) await clients.save(change);
  });
}
