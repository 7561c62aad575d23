import type { DeviceClock } from '../../platform/Services';

export interface Stopwatch {
  restart(): void;
  /** Returns the whole seconds not yet consumed, leaving out the last `overdueMs` if positive. */
  consumeSeconds(overdueMs: number): number;
}

/** Measures the time spent on a question. */
export function createStopwatch({ getMonotonicTime }: DeviceClock): Stopwatch {
  let countedUntilMs = getMonotonicTime();
  return {
    restart() {
      countedUntilMs = getMonotonicTime();
    },
    consumeSeconds(overdueMs) {
      const elapsedMs =
        getMonotonicTime() - countedUntilMs - Math.max(0, overdueMs);
      const elapsedSec = Math.max(0, Math.floor(elapsedMs / 1000));
      countedUntilMs += elapsedSec * 1000;
      return elapsedSec;
    },
  };
}
