import type { DeviceClock } from '../../platform/Services';

export interface Stopwatch {
  restart(): void;
  /** Returns the whole seconds not yet taken, leaving out the last `overdueMs` if positive. */
  takeSeconds(overdueMs: number): number;
}

/** Measures the time spent on a question. */
export function createStopwatch({ getMonotonicTime }: DeviceClock): Stopwatch {
  let takenUntil = getMonotonicTime();
  return {
    restart() {
      takenUntil = getMonotonicTime();
    },
    takeSeconds(overdueMs) {
      const elapsedMs =
        getMonotonicTime() - takenUntil - Math.max(0, overdueMs);
      const elapsedSec = Math.max(0, Math.floor(elapsedMs / 1000));
      takenUntil += elapsedSec * 1000;
      return elapsedSec;
    },
  };
}
