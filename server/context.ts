import type { KeyObject } from 'node:crypto';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { MailTransport } from './adapters/mail';
import type { PaymentProcessor } from './adapters/payment-processor';
import type { PushTransport } from './adapters/push';
import type { Signals } from './adapters/signals';
import type { Conditions } from './services/writes/conditions';

/** What `execute` gives with both drivers. */
interface Result<Row> {
  rows: Row[];
}

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** The database or a transaction on it, with either driver. */
export type Db = PgDatabase<Rows>;

/** Everything that a service reaches the outside world through. */
export interface Context {
  db: Db;
  clock: Clock;
  signals: Signals;
  mail: MailTransport;
  push: PushTransport;
  /** Null in live mode, which has no test processor. */
  processor: PaymentProcessor | null;
  /** Whether the sample salon may be signed in to. */
  demo: boolean;
  /** Off only in the stand-in. */
  rateLimits: boolean;
  /** Where the web app sends crash reports. */
  sentryDsn?: string;
  /** Where people reach the web app, with no slash at the end. Without it, mail has no links. */
  publicUrl?: string;
  /** Who may sign up as an owner, after the first. */
  owners: 'anyone' | string[];
  signingKey: KeyObject;
  log: Logger;
  /** Those of the write being served, until its first transaction commits. */
  conditions?: Conditions;
  /** Where `db` is a transaction, this collects the work that must wait for its commit. */
  afterCommit?: ((context: Context) => Promise<void>)[];
}
