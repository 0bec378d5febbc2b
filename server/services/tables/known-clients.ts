import { randomUUID } from 'node:crypto';
import { toIso } from '@barbershop/core';
import type { ClientLine, Person } from '@barbershop/core/tables';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../context';
import { clientProfiles } from '../../models';
import {
  NOT_ERASED,
  nameColumns,
  namedInSalon,
} from '../../models/queries/clients';
import { insertMany } from '../../models/queries/insert-many';
import { blockMailboxes } from '../clients/blocked-mailboxes';
import type { SalonChange } from '../salon-change';

export interface KnownClient extends Person {
  id: string;
  userId: string | null;
  notes: string;
  blocked: boolean;
  mail: boolean;
  /** Null for one that this import adds. */
  createdAt: string | null;
}

export type Details = Partial<Record<'phone' | 'email' | 'notes', string>>;
type NewClient = Person &
  Partial<Pick<ClientLine, 'notes' | 'blocked' | 'mail'>>;

export const hasContact = ({ phone, email }: Person) => Boolean(phone ?? email);

const contactKeys = ({ nameKey, phone, email }: Person) =>
  [phone, email].flatMap((contact) =>
    contact ? `${nameKey}\ncontact ${contact}` : [],
  );
const noContactKey = ({ nameKey }: Person) => `${nameKey}\nno contact`;
const notesKey = ({ nameKey, notes }: Person & { notes: string }) =>
  `${nameKey}\nnotes ${notes}`;

const keysOf = (client: KnownClient) =>
  hasContact(client)
    ? [client.nameKey, ...contactKeys(client)]
    : [client.nameKey, noContactKey(client), notesKey(client)];

class ClientIndex extends Map<string, Set<KnownClient>> {
  file(client: KnownClient) {
    for (const key of keysOf(client))
      this.set(key, (this.get(key) ?? new Set()).add(client));
  }

  remove(client: KnownClient) {
    for (const key of keysOf(client)) this.get(key)?.delete(client);
  }
}

/**
 * The salon's clients whose names an import has met, with those that it adds.
 * A preview never saves, and so sees the same clients as the import will.
 */
export class KnownClients {
  private readonly all = new ClientIndex();
  /** Those that no row has been taken for yet. */
  private readonly unclaimed = new ClientIndex();
  private readonly claimedIds = new Set<string>();
  private readonly loadedNames = new Set<string>();
  private readonly unsaved = new Set<KnownClient>();
  private readonly filled = new Set<KnownClient>();

  /** For when someone else has changed the salon. */
  forget(): void {
    this.all.clear();
    this.unclaimed.clear();
    this.loadedNames.clear();
  }

  async load(db: Db, salonId: string, people: Person[]): Promise<void> {
    const names = people
      .map(({ nameKey }) => nameKey)
      .filter((key) => !this.loadedNames.has(key));
    if (names.length === 0) return;
    const rows = await db
      .select()
      .from(clientProfiles)
      .where(and(namedInSalon(salonId, ...names), NOT_ERASED))
      .orderBy(clientProfiles.createdAt, clientProfiles.id);
    for (const key of names) this.loadedNames.add(key);
    for (const row of rows) this.file(row);
  }

  namesakesOf({ nameKey }: Person): KnownClient[] {
    return [...(this.all.get(nameKey) ?? [])];
  }

  /** Those with the person's name and also their phone or address. */
  sameAs(person: Person): KnownClient[] {
    const each = contactKeys(person).flatMap((key) => [
      ...(this.all.get(key) ?? []),
    ]);
    return [...new Set(each)];
  }

  claim(client: KnownClient): void {
    this.claimedIds.add(client.id);
    this.unclaimed.remove(client);
  }

  unclaimedWithNoContact(person: Person): KnownClient | undefined {
    return this.firstUnclaimed(noContactKey(person));
  }

  /** The one who is most like a row that has no contact. */
  unclaimedNamesake(line: ClientLine): KnownClient | undefined {
    return (
      this.firstUnclaimed(notesKey(line)) ??
      this.unclaimedWithNoContact(line) ??
      this.firstUnclaimed(line.nameKey)
    );
  }

  add(person: NewClient): KnownClient {
    const { name, nameKey, phone, email, notes = '' } = person;
    const client = {
      ...{ id: randomUUID(), userId: null, createdAt: null },
      ...{ name, nameKey, phone, email, notes },
      blocked: person.blocked ?? false,
      mail: person.mail ?? true,
    };
    this.unsaved.add(client);
    this.file(client);
    return client;
  }

  fillIn(client: KnownClient, details: Details): void {
    this.all.remove(client);
    this.unclaimed.remove(client);
    this.file(Object.assign(client, details));
    if (!this.unsaved.has(client)) this.filled.add(client);
  }

  async save(change: SalonChange): Promise<void> {
    const { tx, salon, now } = change;
    const rows = [...this.unsaved].map(
      ({ id, name, phone, email, notes, blocked, mail }) => ({
        ...{ id, phone, email, notes, ...nameColumns(name) },
        blocked,
        mail,
        salonId: salon.id,
        createdAt: toIso(now),
      }),
    );
    await insertMany(tx, clientProfiles, rows);
    await blockMailboxes(
      change,
      rows.flatMap(({ blocked, email }) => (blocked && email) || []),
    );
    for (const { id, phone, email, notes } of this.filled) {
      await tx
        .update(clientProfiles)
        .set({ phone, email, notes })
        .where(eq(clientProfiles.id, id));
    }
    this.unsaved.clear();
    this.filled.clear();
  }

  private firstUnclaimed(key: string) {
    const [first] = this.unclaimed.get(key) ?? [];
    return first;
  }

  private file(client: KnownClient) {
    this.all.file(client);
    if (!this.claimedIds.has(client.id)) this.unclaimed.file(client);
  }
}
