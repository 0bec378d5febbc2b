import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { LocalSignals, type Signals } from '../signals';

const CHANNEL = 'barbershop';
const RETRY_MS = 500;
const EVERY_TOPIC = '*';

/** Carries topics between processes with LISTEN and NOTIFY. */
export class PostgresSignals implements Signals {
  private readonly local = new LocalSignals();
  private readonly sender = randomUUID();
  private readonly unsent = new Set<string>();
  private client: pg.Client | null = null;
  private sending: Promise<void> | null = null;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly log: Logger,
  ) {}

  subscribe(topic: string, listener: () => void): () => void {
    return this.local.subscribe(topic, listener);
  }

  publish(topic: string): void {
    this.local.publish(topic);
    this.unsent.add(topic);
    this.sending ??= this.sendUnsent();
  }

  async connect(): Promise<void> {
    const client = new pg.Client(this.connection);
    client.on('error', () => this.lose(client));
    client.on('notification', ({ payload = '' }) => this.receive(payload));
    try {
      await client.connect();
      // A signal is worth nothing after a crash, so it need not wait for the disk.
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.closed) await client.end();
    else this.client = client;
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.sending;
    await this.client?.end();
  }

  private receive(payload: string): void {
    const [sender, topic] = payload.split(' ');
    if (sender === this.sender || !topic) return;
    if (topic === EVERY_TOPIC) this.local.publishAll();
    else this.local.publish(topic);
  }

  /** One statement carries all that was published while the last was on its way. */
  private async sendUnsent(): Promise<void> {
    await Promise.resolve();
    while (this.unsent.size > 0) {
      const { client } = this;
      const payloads = [...this.unsent].map(
        (topic) => `${this.sender} ${topic}`,
      );
      this.unsent.clear();
      await client
        ?.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
        .catch(() => this.lose(client));
    }
    this.sending = null;
  }

  private lose(client: pg.Client): void {
    if (this.client !== client) return;
    this.client = null;
    void client.end();
    this.log.warn('Lost the connection that listens for changes');
    this.reconnectSoon();
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    this.retry = setTimeout(async () => {
      try {
        await this.connect();
      } catch {
        return this.reconnectSoon();
      }
      // Signals were missed both ways meanwhile, so every waiter looks again.
      this.local.publishAll();
      this.publish(EVERY_TOPIC);
    }, RETRY_MS);
  }
}
