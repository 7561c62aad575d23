import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  filterByAttempt,
  filterByKind,
  hasUnsentAnswers,
} from '../services/sync/uploads';
import type { AttemptState } from '../store/attemptStore';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

export function useAttempt<Selection>(
  selector: (state: AttemptState) => Selection,
): Selection {
  return useStore(useRuntime().attemptStore, selector);
}

interface OpenResult {
  status: 'loading' | 'ready' | 'failed' | 'openElsewhere';
  error?: unknown;
}

/** Keeps the attempt in attemptStore while the caller is mounted. */
export function useOpenAttempt(
  attemptId: string,
): OpenResult & { retry: () => void } {
  const openAttempt = useAttempt(state => state.openAttempt);
  const isLoaded = useAttempt(state => state.attempt?.id === attemptId);
  const [failure, setFailure] = useState<OpenResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  const isOnline = useIsOnline();
  const isSessionExpired = useAccount(state => state.isSessionExpired);

  // A reconnect or a sign-in repeats a failed load; a loaded attempt stays loaded.
  useEffect(() => {
    let isCurrent = true;
    setFailure(null);
    const { opened, close } = openAttempt(attemptId);
    opened.then(
      isOpen => isCurrent && !isOpen && setFailure({ status: 'openElsewhere' }),
      error => isCurrent && setFailure({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      close();
    };
  }, [openAttempt, attemptId, retryCount, isOnline, isSessionExpired]);

  return isLoaded
    ? { status: 'ready', retry }
    : { ...(failure ?? { status: 'loading' }), retry };
}

export type SaveStatus =
  'saved' | 'saving' | 'offline' | 'signInRequired' | 'refused';

/** Describes whether the open attempt's answers have reached the server. */
export function useSaveStatus(): SaveStatus {
  const attemptId = useAttempt(state => state.attempt?.id);
  const isSessionExpired = useAccount(state => state.isSessionExpired);
  const isOnline = useIsOnline();

  return useStore(useRuntime().uploadQueue.store, queue => {
    const uploads = filterByAttempt(queue.uploads, attemptId);
    if (
      filterByKind(uploads, 'answer', 'submit').some(({ refusal }) => refusal)
    ) {
      return 'refused';
    }
    if (isSessionExpired) {
      return 'signInRequired';
    }
    if (!isOnline || (attemptId && queue.isFailing[attemptId])) {
      return 'offline';
    }
    return hasUnsentAnswers(uploads) ? 'saving' : 'saved';
  });
}

/** True while changes exist only in memory, because the device refused to store them. */
export function useHasStorageFailure(): boolean {
  return useStore(useRuntime().records.status, state => state.hasWriteFailure);
}
