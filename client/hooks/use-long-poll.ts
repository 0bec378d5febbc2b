import type { Endpoint, RequestOf, ResponseOf } from '@barbershop/core';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { onWake } from '@/services/wake-events';
import { baseQuery } from '@/store/api/base';
import { useOnline } from './use-online';

const RETRY_MS = 2000;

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
  ) => void,
) {
  const store = useStore();
  const online = useOnline();
  const last = useRef<ResponseOf<E>>(undefined);
  const [wakes, setWakes] = useState(0);
  // A browser gives a host six connections, which a few hidden tabs would use up.
  const inForeground = useSyncExternalStore(onAppStateChange, isInForeground);

  const ask = useEffectEvent((signal: AbortSignal) =>
    baseQuery(
      { endpoint, request: requestAfter(last.current) },
      { ...store, signal },
    ),
  );
  const receive = useEffectEvent((answer: ResponseOf<E>) => {
    onAnswer(answer, last.current);
    last.current = answer;
  });

  // A request that slept with the phone may be dead without having failed.
  useEffect(() => onWake(() => setWakes((count) => count + 1)), []);

  useEffect(() => {
    if (!online || !inForeground) return;
    const stop = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function poll() {
      const result = await ask(stop.signal);
      if (stop.signal.aborted) return;
      if ('error' in result) {
        retry = setTimeout(poll, RETRY_MS);
        return;
      }
      receive(result.data as ResponseOf<E>);
      void poll();
    }
    void poll();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [online, inForeground, wakes]);
}
