import { useEffect, useState } from 'react';
import { useServerClock } from './useRuntime';

/** Returns the server time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const clock = useServerClock();
  const [nowMs, setNowMs] = useState(clock.getTime);

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getTime());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribe = clock.subscribeToCorrection(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return nowMs;
}
