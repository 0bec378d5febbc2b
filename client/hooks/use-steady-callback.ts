import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and calls the latest `handler`, so that a memoised child stays as drawn. */
export function useSteadyCallback<Args extends unknown[]>(
  handler: (...args: Args) => void,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
