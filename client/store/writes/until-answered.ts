import { asApiError, offlineError } from '@/services/http';
import type { RootState } from '../index';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 8000;

/** Whoever waits for a write's answer. */
export interface Waiter {
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
  onUnanswered: () => void;
}

export const tokenOf = ({ session }: RootState) => session.credentials?.token;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const until = ({ subscribe }: Waiter, holds: () => boolean) =>
  new Promise<void>((resolve) => {
    const check = () => {
      if (!holds()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = subscribe(check);
    check();
  });

/** Makes an attempt that is safe to repeat, and repeats it for as long as its answer is lost. */
export async function untilAnswered<Answer>(
  waiter: Waiter,
  attempt: (isRepeat: boolean) => Promise<Answer>,
  isLost = (failure: unknown) => asApiError(failure).code === 'offline',
): Promise<Answer> {
  const isOnline = () => waiter.getState().connection.online;
  const token = tokenOf(waiter.getState());
  const sessionHasChanged = () => tokenOf(waiter.getState()) !== token;

  if (!isOnline()) throw offlineError();
  try {
    return await attempt(false);
  } catch (failure) {
    if (!isLost(failure)) throw failure;
  }
  waiter.onUnanswered();
  for (let ms = FIRST_PAUSE_MS; ; ms = Math.min(2 * ms, LONGEST_PAUSE_MS)) {
    await pause(ms);
    await until(waiter, () => isOnline() || sessionHasChanged());
    if (sessionHasChanged()) throw offlineError();
    try {
      return await attempt(true);
    } catch (failure) {
      // These say nothing about what became of the first attempt.
      const silent = ['offline', 'unavailable', 'rate_limited'];
      if (!silent.includes(asApiError(failure).code)) throw failure;
    }
  }
}
