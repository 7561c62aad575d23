import type { DeviceClock } from '../platform/Services';
import type { ApiClient } from './api';
import { DEVICE_KEY_PREFIX } from './storage/localData';
import type { RecordStorage } from './storage/recordStorage';

const TICK_KEY = `${DEVICE_KEY_PREFIX}clockTick`;

/** The server's time and the device's wall time at one instant. */
interface Tick {
  serverTime: number;
  wallTime: number;
}

export interface ServerClock {
  /** Epoch milliseconds: the last server time plus the monotonic time since. */
  getTime(): number;
  /** Sends a request and sets the clock from its reply. */
  trackRequest<Reply extends { serverTime: string }>(
    sendRequest: () => Promise<Reply>,
  ): Promise<Reply>;
  /** Persists the current time as the base of an offline estimate. */
  saveTick(): void;
  /** At start-up: estimates the time from the last tick, and asks the server without waiting. */
  restoreTime(): Promise<void>;
  /** The monotonic clock may stop in the background, so a return estimates the time and resynchronizes. */
  setForeground(isForeground: boolean): void;
  /** Asks the server for the time. Never rejects. */
  synchronizeTime(): Promise<void>;
  /** True while the server's reply may still replace an estimate. */
  isSynchronizing(): boolean;
  /** Calls `listener` when the time jumps by a second or more. */
  subscribeToCorrection(listener: () => void): () => void;
}

export function createServerClock(
  api: ApiClient,
  { getMonotonicTime, getWallTime }: DeviceClock,
  records: RecordStorage,
): ServerClock {
  let monotonicOffsetMs = getWallTime() - getMonotonicTime();
  let lastTick: Tick = { serverTime: getWallTime(), wallTime: getWallTime() };
  let isEstimate = true;
  let isForeground = true;
  let resumeCount = 0;
  let pendingRequestCount = 0;
  const correctionListeners = new Set<() => void>();

  function getTime(): number {
    return Math.round(getMonotonicTime() + monotonicOffsetMs);
  }

  function setTime(timeMs: number): void {
    const correctionMs = Math.abs(timeMs - getTime());
    monotonicOffsetMs = timeMs - getMonotonicTime();
    if (correctionMs >= 1000) {
      correctionListeners.forEach(listener => listener());
    }
  }

  function saveTick(): void {
    // A tick taken after a sleep would hide the sleep's duration from the estimate.
    if (isForeground) {
      lastTick = { serverTime: getTime(), wallTime: getWallTime() };
      records.writeRecord(TICK_KEY, lastTick);
    }
  }

  function estimateTime(): number {
    return lastTick.serverTime + Math.max(0, getWallTime() - lastTick.wallTime);
  }

  async function trackRequest<Reply extends { serverTime: string }>(
    sendRequest: () => Promise<Reply>,
  ): Promise<Reply> {
    const sentAtMs = getMonotonicTime();
    const resumeCountAtSend = resumeCount;
    const reply = await sendRequest();
    if (resumeCountAtSend !== resumeCount) {
      // The reply may have waited through a sleep of unknown length.
      return reply;
    }
    const roundTripMs = getMonotonicTime() - sentAtMs;
    const serverTime = Date.parse(reply.serverTime);
    // The true time is at most one round trip after serverTime. A clock inside that
    // range is kept, so that a slow reply does not move the timer backwards.
    const leadMs = getTime() - serverTime;
    if (isEstimate || leadMs < 0 || leadMs > roundTripMs) {
      setTime(serverTime);
    }
    isEstimate = false;
    saveTick();
    return reply;
  }

  async function synchronizeTime(): Promise<void> {
    pendingRequestCount += 1;
    // On failure the current time stands until the next reply.
    await trackRequest(() => api.get('/time')).catch(() => {});
    pendingRequestCount -= 1;
  }

  return {
    getTime,
    trackRequest,
    saveTick,
    synchronizeTime,
    isSynchronizing: () => pendingRequestCount > 0,
    setForeground(value) {
      isForeground = value;
      if (isForeground) {
        resumeCount += 1;
        setTime(Math.max(getTime(), estimateTime()));
        synchronizeTime();
      }
    },
    subscribeToCorrection(listener) {
      correctionListeners.add(listener);
      return () => correctionListeners.delete(listener);
    },
    async restoreTime() {
      lastTick = (await records.readRecord<Tick>(TICK_KEY)) ?? lastTick;
      setTime(estimateTime());
      synchronizeTime();
    },
  };
}
