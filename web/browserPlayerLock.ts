import type { PlayerLock } from '../src/platform/Services';

// After a reload, the previous page can hold its lock for a moment.
const LOCK_TIMEOUT_MS = 1500;

export const browserPlayerLock: PlayerLock = {
  acquireLock: attemptId =>
    new Promise(resolve => {
      navigator.locks
        .request(
          `padak-player-${attemptId}`,
          { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
          // The browser holds the lock until this promise settles or the tab closes.
          () => new Promise<void>(releaseLock => resolve(releaseLock)),
        )
        .catch(() => resolve(null));
    }),
};
