/** Wakes the requests and jobs that wait on a topic, in every server process. */
export interface Signals {
  /** Call it after the commit. */
  publish(topic: string): void;
  /** Gives the function that stops listening. */
  subscribe(topic: string, listener: () => void): () => void;
}

/** Reaches this process only, which is all that the embedded database has. */
export class LocalSignals implements Signals {
  private readonly listeners = new Map<string, Set<() => void>>();

  publish(topic: string): void {
    const listeners = this.listeners.get(topic);
    if (!listeners) return;
    // The writer's answer goes out before the readers that it wakes can queue ahead of it.
    setImmediate(() => [...listeners].forEach((listener) => listener()));
  }

  subscribe(topic: string, listener: () => void): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0)
        this.listeners.delete(topic);
    };
  }

  publishAll(): void {
    for (const topic of this.listeners.keys()) this.publish(topic);
  }
}
