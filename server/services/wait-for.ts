import type { Context } from '../context';

/**
 * Reads until there is a value, once at first and again after each signal on
 * `topics`. Gives undefined when `signal` aborts first.
 */
export async function waitFor<Value>(
  context: Context,
  topics: string | string[],
  signal: AbortSignal,
  read: () => Promise<Value | undefined>,
): Promise<Value | undefined> {
  let wake = () => {};
  const onSignal = () => wake();
  const subscriptions = [topics]
    .flat()
    .map((topic) => context.signals.subscribe(topic, onSignal));
  signal.addEventListener('abort', onSignal);
  try {
    do {
      // Armed before the read, so that a change during it is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const value = await read();
      if (value !== undefined) return value;
      if (!signal.aborted) await woken;
    } while (!signal.aborted);
    return undefined;
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
    signal.removeEventListener('abort', onSignal);
  }
}
