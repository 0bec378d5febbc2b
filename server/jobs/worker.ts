/** Runs one task in the background, never twice at once. */
export class Worker {
  private latest: Promise<unknown> = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;
  private interval: NodeJS.Timeout | undefined;
  private wakeAt = Infinity;
  private readonly stopping = new AbortController();

  constructor(
    private readonly task: (stopping: AbortSignal) => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Runs the task once more, after any run that is under way. */
  run(): Promise<void> {
    const { signal } = this.stopping;
    const result = this.latest.then(() =>
      signal.aborted ? undefined : this.task(signal),
    );
    this.latest = result.catch(() => {});
    return result;
  }

  /** Asks for a run within `delay` ms. All that ask before it starts share it. */
  wake(delay: number): void {
    const wakeAt = performance.now() + delay;
    if (wakeAt >= this.wakeAt || this.stopping.signal.aborted) return;
    this.wakeAt = wakeAt;
    clearTimeout(this.timer);
    this.timer = setTimeout(async () => {
      await this.latest;
      if (this.wakeAt !== wakeAt) return;
      this.wakeAt = Infinity;
      await this.run().catch(this.onError);
    }, delay).unref();
  }

  /** Runs now, and then every `period` ms. */
  repeat(period: number): void {
    this.wake(0);
    this.interval = setInterval(() => this.wake(0), period).unref();
  }

  /** Waits for a run that is under way. */
  async stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    clearInterval(this.interval);
    await this.latest;
  }
}
