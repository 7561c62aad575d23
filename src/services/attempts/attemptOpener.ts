import type { PlayerLock } from '../../platform/Services';
import type { AttemptLoader, LoadedAttempt } from './attemptLoader';
import type { AttemptKey } from './types';

export interface AttemptHandle {
  /** Resolves to false when another browser tab has the attempt open. */
  opened: Promise<boolean>;
  close(): void;
}

export interface AttemptOpener {
  openAttempt(key: AttemptKey): AttemptHandle;
  closeAll(): void;
}

interface Opening {
  attemptId: string;
  opened: Promise<boolean>;
  controller: AbortController;
}

/**
 * Keeps one attempt open: that of the newest handle that is not closed. Screens of the
 * same attempt share its lock and its load. `activateAttempt` returns its own clean-up.
 */
export function createAttemptOpener(
  loader: AttemptLoader,
  playerLock: PlayerLock,
  activateAttempt: (key: AttemptKey, loaded: LoadedAttempt) => () => void,
): AttemptOpener {
  let requestedKeys: AttemptKey[] = [];
  let current: Opening | null = null;

  async function loadAttempt(
    key: AttemptKey,
    controller: AbortController,
  ): Promise<boolean> {
    const { signal } = controller;
    const releaseLock = await playerLock.acquireLock(key.attemptId);
    let isOpen = false;
    try {
      const loaded = releaseLock && (await loader.loadAttempt(key));
      if (loaded && !signal.aborted) {
        signal.addEventListener('abort', activateAttempt(key, loaded));
        signal.addEventListener('abort', () => releaseLock());
        isOpen = true;
      }
      return isOpen;
    } finally {
      if (!isOpen) {
        controller.abort();
        releaseLock?.();
      }
    }
  }

  function switchToAttempt(key: AttemptKey): Promise<boolean> {
    if (
      current?.attemptId !== key.attemptId ||
      current.controller.signal.aborted
    ) {
      current?.controller.abort();
      const controller = new AbortController();
      const opened = loadAttempt(key, controller);
      current = { attemptId: key.attemptId, opened, controller };
    }
    return current.opened;
  }

  function switchToNewestRequest(): void {
    const key = requestedKeys[requestedKeys.length - 1];
    if (key) {
      switchToAttempt(key).catch(error =>
        console.warn(`Could not reopen attempt ${key.attemptId}`, error),
      );
    } else {
      current?.controller.abort();
    }
  }

  return {
    openAttempt(attemptKey) {
      const key = { ...attemptKey };
      requestedKeys.push(key);
      return {
        opened: switchToAttempt(key),
        close() {
          requestedKeys = requestedKeys.filter(other => other !== key);
          // Deferred, so that a screen replacing another finds the attempt still open.
          Promise.resolve().then(switchToNewestRequest);
        },
      };
    },
    closeAll() {
      requestedKeys = [];
      switchToNewestRequest();
    },
  };
}
