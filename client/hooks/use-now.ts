import { MINUTE, dateAt } from '@barbershop/core';
import { useSyncExternalStore } from 'react';
import { serverClock } from '@/services/server-clock';

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, 1000);
  const stopListening = serverClock.onJump(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

const currentMinute = () => Math.floor(serverClock.now() / MINUTE) * MINUTE;

/** The server's time, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, currentMinute);

/** The salon's date, which changes at the salon's midnight. */
export const useToday = (zone: string) =>
  useSyncExternalStore(subscribe, () => dateAt(serverClock.now(), zone));
