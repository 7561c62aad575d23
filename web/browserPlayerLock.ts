import type { PlayerLock } from '../src/platform/Services';

// After a reload, the previous page can hold its lock for a moment.
const LOCK_TIMEOUT_MS = 1500;
const LOCK_NAME_PREFIX = 'padak-player-';

/** Whether any tab has a test open. A service worker can call it too. */
export async function isPlayerOpen(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name?.startsWith(LOCK_NAME_PREFIX));
}

export const browserPlayerLock: PlayerLock = {
  acquireLock: attemptId =>
    new Promise(resolve => {
      navigator.locks
        .request(
          LOCK_NAME_PREFIX + attemptId,
          { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
          // The browser holds the lock until this promise settles or the tab closes.
          () => new Promise<void>(releaseLock => resolve(releaseLock)),
        )
        .catch(() => resolve(null));
    }),
};
