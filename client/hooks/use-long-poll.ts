import type { Endpoint, RequestOf, ResponseOf } from '@barbershop/core';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import type { ApiError } from '@/services/http';
import { onWake } from '@/services/wake-events';
import { baseQuery } from '@/store/api/base';
import { useOnline } from './use-online';

const RETRY_MS = 2000;

const pause = () => new Promise((resolve) => setTimeout(resolve, RETRY_MS));

const isInForeground = () => AppState.currentState !== 'background';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Holds one request open at a time while the app is online and in view. `requestAfter` gets
 * the previous answer, which outlives a lost connection so that nothing is missed.
 * It goes around RTK Query, which delays invalidation while any request is open.
 */
export function useLongPoll<E extends Endpoint>(
  endpoint: E,
  requestAfter: (previous: ResponseOf<E> | undefined) => RequestOf<E>,
  onAnswer: (
    answer: ResponseOf<E>,
    previous: ResponseOf<E> | undefined,
    request: RequestOf<E>,
  ) => void,
  onFailure?: (error: ApiError) => void,
) {
  const store = useStore();
  const online = useOnline();
  const last = useRef<ResponseOf<E>>(undefined);
  // A browser gives a host six connections, which a few hidden tabs would use up.
  const inForeground = useSyncExternalStore(onAppStateChange, isInForeground);

  const nextRequest = useEffectEvent(() => requestAfter(last.current));
  const ask = useEffectEvent((request: RequestOf<E>, signal: AbortSignal) =>
    baseQuery({ endpoint, request }, { ...store, signal }),
  );
  const receive = useEffectEvent(
    (answer: ResponseOf<E>, request: RequestOf<E>) => {
      onAnswer(answer, last.current, request);
      last.current = answer;
    },
  );

  const fail = useEffectEvent((error: ApiError) => onFailure?.(error));

  useEffect(() => {
    if (!online || !inForeground) return;
    async function poll(signal: AbortSignal) {
      while (!signal.aborted) {
        const request = nextRequest();
        const result = await ask(request, signal);
        if ('error' in result) {
          fail(result.error);
          await pause();
        } else if (!signal.aborted)
          receive(result.data as ResponseOf<E>, request);
      }
    }
    let running: AbortController | undefined;
    function restart() {
      running?.abort();
      running = new AbortController();
      void poll(running.signal);
    }
    restart();
    // A request that slept with the phone may be dead without having failed.
    const stopWaking = onWake(restart);
    return () => {
      stopWaking();
      running?.abort();
    };
  }, [online, inForeground]);
}
