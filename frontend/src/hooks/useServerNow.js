import { useEffect, useState } from 'react';
import { clockOffsetStore, getServerNow } from '../services/serverClock';
import { useOnForeground } from './useOnForeground';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the backend's time as a Date, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const [now, setNow] = useState(getServerNow);

  useOnForeground(() => setNow(getServerNow()));
  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = clockOffsetStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
