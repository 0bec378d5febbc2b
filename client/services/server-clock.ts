/** Below this, a difference is the network's delay and not a wrong clock. */
const TOLERANCE_MS = 5000;

let skew = 0;
const listeners = new Set<() => void>();

/** The server's time, so that a device with a wrong clock shows the right day. */
export const serverClock = {
  now: () => Date.now() + skew,

  sync(serverTime: number) {
    const measured = serverTime - Date.now();
    if (Math.abs(measured - skew) < TOLERANCE_MS) return;
    skew = measured;
    for (const listener of listeners) listener();
  },

  onJump(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
