/** Wakes the requests and jobs that wait on a topic, in every server process. */
export interface Signals {
  /** Call it after the commit. */
  publish(topic: string): void;
  /** Gives the function that stops listening. */
  subscribe(topic: string, listener: () => void): () => void;
}
