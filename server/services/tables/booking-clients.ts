/** Whose booking a row is, and which of their memberships pays for it. */
import { coveringMemberships, toIso } from '@barbershop/core';
import type { Person } from '@barbershop/core/tables';
import { and } from 'drizzle-orm';
import type { Db } from '../../context';
import { memberships } from '../../models';
import {
  isRunning,
  ownedBy,
  type MembershipRow,
} from '../../models/queries/memberships';
import { settleDetails, type ImportRun } from './import-run';
import type { KnownClient } from './known-clients';
import type { TableBooking } from './read-bookings';

const MOST_OFFERED = 20;

function candidatesFor({ clients, table }: ImportRun, person: Person) {
  const same = clients.sameAs(person);
  const agrees = (client: KnownClient, field: 'phone' | 'email') =>
    !client[field] || !person[field] || client[field] === person[field];
  const fitting = (same.length > 0 ? same : clients.namesakesOf(person)).filter(
    (client) => agrees(client, 'phone') && agrees(client, 'email'),
  );
  // In a table with both columns, an empty cell tells namesakes apart too.
  const exact = fitting.filter(
    ({ phone, email }) =>
      table.has('phone') &&
      table.has('email') &&
      phone === person.phone &&
      email === person.email,
  );
  return [exact, fitting].find((list) => list.length > 0) ?? same;
}

/** Undefined when several clients fit, and the owner has not chosen. */
function chosenAmong(
  { input }: ImportRun,
  { row }: TableBooking,
  candidates: KnownClient[],
) {
  const answer = input.clients?.[row.line];
  if (answer === 'new' || candidates.length === 0) return 'new';
  return candidates.length === 1
    ? candidates[0]
    : candidates.find(({ id }) => id === answer);
}

/** Asks where several clients fit, and lists the row for as long as there is no answer. */
export function isClientClear(run: ImportRun, booking: TableBooking): boolean {
  const { client: person, row } = booking;
  if (!person) return true;
  const candidates = candidatesFor(run, person);
  if (candidates.length < 2) return true;
  run.tally.ask({
    about: 'clients',
    key: String(row.line),
    name: person.name,
    line: row.line,
    startAt: toIso(booking.start),
    // One that this table adds has no id yet for an answer to name.
    namesakes: candidates
      .slice(0, MOST_OFFERED)
      .flatMap(({ createdAt, ...client }) =>
        createdAt ? { ...client, createdAt } : [],
      ),
  });
  if (chosenAmong(run, booking, candidates)) return true;
  run.tally.list(row, { code: 'client_unclear', value: person.name });
  return false;
}

/** The client's id, after adding them if they are new; null for no name. */
export function takeClient(run: ImportRun, booking: TableBooking) {
  const { client: person } = booking;
  if (!person) return null;
  const chosen = chosenAmong(run, booking, candidatesFor(run, person)) ?? 'new';
  if (chosen !== 'new') {
    settleDetails(run, booking, chosen, person);
    return chosen.id;
  }
  run.tally.counts.newClients++;
  return run.clients.add(person).id;
}

/** The running memberships of an import's clients, less the visits that its rows have reserved. */
export class Balances {
  private readonly byClient = new Map<string, MembershipRow[]>();

  constructor(private readonly run: ImportRun) {}

  async load(db: Db, clientIds: string[]): Promise<void> {
    const ids = clientIds.filter((id) => !this.byClient.has(id));
    for (const id of ids) this.byClient.set(id, []);
    const rows = await db
      .select()
      .from(memberships)
      .where(and(ownedBy(...ids), isRunning(this.run.context.clock.now())));
    for (const row of rows) this.byClient.get(row.clientProfileId)?.push(row);
  }

  /** The id of the membership that pays for the booking, if one should and can. */
  reserve(booking: TableBooking, clientId: string | null) {
    const { context, input, tally } = this.run;
    const { prepaid, start, services, losses } = booking;
    const [membership] = coveringMemberships(
      this.byClient.get(clientId ?? '') ?? [],
      { serviceId: services[0].id, start },
      context.clock.now(),
    );
    if (prepaid && !membership) losses.push({ code: 'membership_missing' });
    if (prepaid === undefined && membership) tally.offers.useMemberships++;
    if (!membership || !(prepaid ?? input.useMemberships)) return null;
    membership.visitsReserved++;
    return membership.id;
  }
}
