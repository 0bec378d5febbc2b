import { MINUTE } from '@barbershop/core';
import { groupBy } from 'es-toolkit/array';
import type { Context } from '../../context';
import type { Channel } from '../../models';
import { Worker } from '../worker';
import { claim, endOfQueue, type Delivery } from './deliveries';
import { serveRecipient } from './serve-recipient';

/** Mail servers limit a sender's connections. */
const RECIPIENTS_AT_ONCE = 5;
/** After a mail to a staff member, their notices gather this long and go as one. */
export const BURST = MINUTE;
/** How long a message under way gets, once the server is told to stop. */
const DRAIN_MS = 10_000;

/** Empties one channel's outbox. Recipients are served side by side, so a slow one holds up no other. */
export class Courier {
  private readonly worker: Worker;
  private readonly serving = new Map<string, Promise<void>>();
  /** When each recipient's burst began. */
  private readonly bursts = new Map<string, number>();
  private readonly cutting = new AbortController();
  /** What is queued past this waits for the next wake, so that a rush of bookings is not chased. */
  private upTo: number | null = null;
  private hasNews = false;
  private servedCount = 0;

  constructor(
    private readonly context: Context,
    private readonly channel: Channel,
    private readonly onError: (error: unknown) => void,
  ) {
    this.worker = new Worker((stopping) => this.dispatch(stopping), onError);
  }

  wake(): void {
    this.hasNews = true;
    this.worker.wake(0);
  }

  /** Sends all that is due, bursts included, and waits until it has gone. */
  async run(): Promise<void> {
    this.hasNews = true;
    let servedBefore;
    do {
      await Promise.all(this.serving.values());
      servedBefore = this.servedCount;
      this.bursts.clear();
      await this.worker.run();
    } while (this.serving.size > 0 || this.servedCount > servedBefore);
  }

  async stop(): Promise<void> {
    const cut = setTimeout(() => this.cutting.abort(), DRAIN_MS);
    await this.worker.stop();
    await Promise.all(this.serving.values());
    clearTimeout(cut);
  }

  private async dispatch(stopping: AbortSignal) {
    const { context, channel, serving, bursts } = this;
    if (this.hasNews) {
      this.hasNews = false;
      this.upTo = await endOfQueue(context, channel);
    }
    const recipients = RECIPIENTS_AT_ONCE - serving.size;
    if (this.upTo === null || recipients === 0) return;
    for (const [id, start] of bursts)
      if (Math.abs(context.clock.now() - start) >= BURST) bursts.delete(id);
    const except = [...serving.keys(), ...bursts.keys()];
    const wanted = { channel, recipients, except, upTo: this.upTo };
    const claimed = await claim(context, wanted);
    const byRecipient = groupBy(claimed, ({ recipientId }) => recipientId);
    for (const [id, theirs] of Object.entries(byRecipient))
      serving.set(id, this.serve(id, theirs, stopping));
  }

  private async serve(id: string, claimed: Delivery[], stopping: AbortSignal) {
    const shutdown = { stopping, cutting: this.cutting.signal };
    const served = await serveRecipient(this.context, claimed, shutdown).catch(
      this.onError,
    );
    if (served?.startsBurst) this.bursts.set(id, this.context.clock.now());
    this.serving.delete(id);
    this.servedCount++;
    this.worker.wake(0);
  }
}
