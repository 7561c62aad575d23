import { hashKey, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import type { Services } from '../../platform/Services';
import { calculateRetryDelayMs, shouldRetry } from '../api/retry';
import { PAPER_CONTENT_KEY } from '../papers/paperQueries';
import { CACHE_KEY_PREFIX, createCacheStorage } from './cacheStorage';

const STALE_TIME_MS = 30_000;

/** Creates a client whose queries are persisted one by one and scoped to the active Student. */
export function createQueryClient(
  { keyValueStorage, fileStorage, connectivity, device }: Services,
  getActiveStudentId: () => string | undefined,
): QueryClient {
  const storage = createCacheStorage(keyValueStorage, fileStorage);
  storage
    .pruneEntries()
    .catch(error => console.warn('Could not prune the query cache', error));

  const persisterOptions = {
    storage,
    prefix: CACHE_KEY_PREFIX,
    buster: device.appVersion,
    // Expiry would use the device's clock, and a wrong date would empty the cache.
    maxAge: Infinity,
  };

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The hash is the key in memory and in storage, so no hook can omit the Student.
        queryKeyHashFn: queryKey =>
          hashKey([getActiveStudentId(), ...queryKey]),
        persister: createQueryPersister({
          ...persisterOptions,
          refetchOnRestore: 'always',
        }).persisterFn,
        staleTime: STALE_TIME_MS,
        // A paused query would never reach the persister.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          connectivity.isOnline() && shouldRetry(retryCount, error),
        retryDelay: calculateRetryDelayMs,
      },
      // A mutation retries only if it is idempotent and sets `retry: shouldRetry`.
      mutations: { networkMode: 'always', retryDelay: calculateRetryDelayMs },
    },
  });

  // Papers are large and carry a version, so a restored one is not downloaded again.
  queryClient.setQueryDefaults([PAPER_CONTENT_KEY], {
    persister: createQueryPersister({
      ...persisterOptions,
      refetchOnRestore: false,
    }).persisterFn,
  });
  return queryClient;
}

/** Refreshes the notices, and the schedules and results whose change a notice can announce. */
export function invalidateNoticeQueries(queryClient: QueryClient): void {
  invalidateAttemptQueries(queryClient);
  for (const rootKey of ['notices', 'sessions']) {
    queryClient.invalidateQueries({ queryKey: [rootKey] });
  }
}

/** Refreshes the lists that the start or the end of an attempt changes. */
export function invalidateAttemptQueries(queryClient: QueryClient): void {
  for (const rootKey of ['attempts', 'enrolments', 'results']) {
    queryClient.invalidateQueries({ queryKey: [rootKey] });
  }
}
