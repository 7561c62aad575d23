import type { PlayerLock } from '../src/platform/Services';

// After a reload, the previous page can hold its lock for a moment.
const LOCK_TIMEOUT_MS = 1500;
const LOCK_NAME_PREFIX = 'padak-player-';

/** Whether any tab has a test open. A service worker can call it too. */
export async function isPlayerOpen(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name?.startsWith(LOCK_NAME_PREFIX));
}

function requestLock(
  attemptId: string,
  options: LockOptions,
): ReturnType<PlayerLock['acquireLock']> {
  return new Promise(resolve => {
    navigator.locks
      .request(LOCK_NAME_PREFIX + attemptId, options, lock =>
        // The browser holds the lock until this promise settles or the tab closes.
        lock
          ? new Promise<void>(releaseLock => resolve(releaseLock))
          : resolve(null),
      )
      .catch(() => resolve(null));
  });
}

export const browserPlayerLock: PlayerLock = {
  // The first request has no timeout, because on a busy phone a timeout can overtake the grant of a free lock.
  acquireLock: async attemptId =>
    (await requestLock(attemptId, { ifAvailable: true })) ??
    requestLock(attemptId, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }),
};
