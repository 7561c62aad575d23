import type { Clock } from '../src/clock.ts';

export interface SettableClock extends Clock {
  setTime(time: Date | string): void;
  advanceSeconds(seconds: number): void;
}

/** A clock at a settable offset from `getBaseTimeMs`: `Date.now` makes it tick, and a constant stops it. */
export function createSettableClock(
  getBaseTimeMs: () => number,
): SettableClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(getBaseTimeMs() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - getBaseTimeMs();
    },
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}
