import type { ImportInput, Locale } from '@barbershop/core';
import type { Line, Table } from '@barbershop/core/tables';
import type { Context, Db } from '../../context';
import { Refusal } from '../../errors';
import type { StaffActor } from '../access';
import {
  NoChange,
  changeSalon,
  type SalonChange,
  type SalonRow,
} from '../salon-change';
import type { Details, KnownClient, KnownClients } from './known-clients';
import { clearProgress, recordProgress } from './progress';
import type { Tally } from './tally';

/** One import, or its preview. */
export interface ImportRun {
  context: Context;
  actor: StaffActor;
  salon: SalonRow;
  input: ImportInput;
  locale: Locale;
  table: Table;
  tally: Tally;
  clients: KnownClients;
  pause: () => Promise<void>;
  stopping: AbortSignal;
}

/** A preview has no `change`, and so cannot write. */
export interface Step {
  db: Db;
  change?: SalonChange;
}

const PROGRESS_EVERY_MS = 400;

/**
 * Gives each batch a transaction of its own, so that no other request waits long.
 * Each decides under the salon's lock what is there already, so an import that is
 * cut off, or runs twice at once, adds nothing twice.
 */
export async function inSteps<Item>(
  { context, salon, input, tally, clients, stopping }: ImportRun,
  batches: Item[][],
  work: (batch: Item[], step: Step) => Promise<void>,
): Promise<void> {
  const { db } = context;
  const written = () => tally.counts.added + tally.offers.fillIn;
  let { revision } = salon;
  const commit = (batch: Item[]) =>
    changeSalon(context, salon.id, async (change) => {
      if (change.salon.revision - 1 !== revision) clients.forget();
      const before = written();
      await work(batch, { db: change.tx, change });
      const isIdle = written() === before;
      revision = change.salon.revision - Number(isIdle);
      return isIdle ? new NoChange(undefined) : undefined;
    });

  const progress = { salonId: salon.id, done: 0, total: batches.flat().length };
  let recordedAt = -Infinity;
  try {
    for (const batch of batches) {
      if (stopping.aborted) throw new Refusal('unavailable');
      await (input.preview ? work(batch, { db }) : commit(batch));
      progress.done += batch.length;
      if (input.preview || performance.now() - recordedAt < PROGRESS_EVERY_MS)
        continue;
      await recordProgress(db, progress);
      recordedAt = performance.now();
    }
  } finally {
    if (!input.preview) await clearProgress(db, salon.id);
  }
}

/** Fills a known client's empty fields if the owner agrees, and lists what the record does not take. */
export function settleDetails(
  { input, tally, clients }: ImportRun,
  { losses }: Line,
  client: KnownClient,
  given: { [Name in keyof Details]: string | null },
): void {
  const missing: Details = {};
  const dropped: string[] = [];
  for (const name of ['phone', 'email', 'notes'] as const) {
    const value = given[name];
    // A merge keeps a second phone or address in the notes.
    if (!value || client[name] === value || client.notes.includes(value))
      continue;
    const fits = !client[name] && !client.userId;
    if (fits) missing[name] = value;
    if (!fits || !input.fillIn) dropped.push(value);
  }
  if (dropped.length > 0)
    losses.push({ code: 'client_differs', value: dropped.join(', ') });
  if (Object.keys(missing).length === 0) return;
  tally.offers.fillIn++;
  if (input.fillIn) clients.fillIn(client, missing);
}
