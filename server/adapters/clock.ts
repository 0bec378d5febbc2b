export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Runs with the system's clock until it is stopped at some instant. */
export class StoppableClock implements Clock {
  private stoppedAt: number | null = null;

  now(): number {
    return this.stoppedAt ?? Date.now();
  }

  stopAt(instant: number | null): void {
    this.stoppedAt = instant;
  }
}
