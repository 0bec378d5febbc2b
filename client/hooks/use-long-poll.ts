import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { onWake } from '@/services/wake-events';
import { useOnline } from './use-online';

const RETRY_MS = 2000;

interface Poll<Answer> {
  unwrap(): Promise<Answer>;
  abort(): void;
}

/**
 * Holds one request open at a time while the app is online. `ask` gets the
 * previous answer, which outlives a lost connection so that nothing is missed.
 */
export function useLongPoll<Answer>(
  ask: (previous: Answer | undefined) => Poll<Answer>,
  onAnswer: (answer: Answer, previous: Answer | undefined) => void,
) {
  const online = useOnline();
  const last = useRef<Answer>(undefined);
  const [wakes, setWakes] = useState(0);
  const start = useEffectEvent(() => ask(last.current));
  const receive = useEffectEvent((answer: Answer) => {
    onAnswer(answer, last.current);
    last.current = answer;
  });

  // A request that slept with the phone may be dead without having failed.
  useEffect(() => onWake(() => setWakes((count) => count + 1)), []);

  useEffect(() => {
    if (!online) return;
    let stopped = false;
    let poll: Poll<Answer>;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const next = () => {
      poll = start();
      poll.unwrap().then(
        (answer) => {
          if (stopped) return;
          receive(answer);
          next();
        },
        () => {
          if (!stopped) retry = setTimeout(next, RETRY_MS);
        },
      );
    };
    next();
    return () => {
      stopped = true;
      clearTimeout(retry);
      poll.abort();
    };
  }, [online, wakes]);
}
