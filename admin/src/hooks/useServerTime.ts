import { api } from '../api/client';

const REFETCH_INTERVAL_MS = 60_000;

/** The server's time in epoch milliseconds, so that a wrong browser clock misstates no deadline. */
export function useServerTime(): number {
  const { data, dataUpdatedAt } = api.useQuery('get', '/time', undefined, {
    staleTime: REFETCH_INTERVAL_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const offsetMs = data ? Date.parse(data.serverTime) - dataUpdatedAt : 0;
  return Date.now() + offsetMs;
}
