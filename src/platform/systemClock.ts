import type { DeviceClock } from './Services';

// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number };

export const systemClock: DeviceClock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
