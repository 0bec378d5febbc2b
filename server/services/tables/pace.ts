import { setImmediate as yieldToRequests } from 'node:timers/promises';

const LONGEST_STRETCH_MS = 4;

/** For a long loop: awaiting what this gives lets other requests in every few milliseconds. */
export function pacer() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_STRETCH_MS) return;
    await yieldToRequests();
    since = performance.now();
  };
}
