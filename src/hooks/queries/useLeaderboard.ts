import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ResponseBody, Schemas } from '../../services/api';
import { useApi } from '../useRuntime';

export type LeaderboardScope = 'national' | 'state';

export function useLeaderboard(
  sessionId: string,
  scope: LeaderboardScope,
): UseInfiniteQueryResult<Schemas['Leaderboard']> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['results', 'leaderboard', sessionId, scope],
    queryFn: ({ pageParam }) =>
      api.get('/sessions/{id}/leaderboard', {
        params: { id: sessionId },
        query: { scope, cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) =>
      pages.reduce((merged, page) => ({
        ...page,
        items: [...merged.items, ...page.items],
      })),
  });
}

export function useLatestToppers(): UseQueryResult<
  ResponseBody<'/toppers', 'get'>
> {
  const api = useApi();
  return useQuery({
    queryKey: ['results', 'toppers'],
    queryFn: () => api.get('/toppers'),
  });
}
