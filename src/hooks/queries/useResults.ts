import {
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import type { Schemas } from '../../services/api';
import { defineStatsQuery } from '../../services/results/resultQueries';
import { useApi, useServerClock } from '../useRuntime';

type ResultSummary = Schemas['ResultSummary'];

/** More than a student can sit in ten school years. */
const MAX_EXAM_COUNT = 200;
const OVERDUE_REFETCH_DELAY_MS = 30_000;

/** The delay until the next awaited result is due, or false when none is awaited. */
function calculateRefetchDelayMs(
  results: ResultSummary[],
  nowMs: number,
): number | false {
  const delaysMs = results.flatMap(({ status, resultsAt }) =>
    status === 'awaiting' && resultsAt ? [Date.parse(resultsAt) - nowMs] : [],
  );
  return (
    delaysMs.length > 0 &&
    Math.max(
      OVERDUE_REFETCH_DELAY_MS,
      Math.min(millisecondsInHour, ...delaysMs),
    )
  );
}

export function useExamResults(): UseQueryResult<ResultSummary[]> {
  const api = useApi();
  const clock = useServerClock();
  return useQuery({
    queryKey: ['results', 'exams'],
    queryFn: async () =>
      (
        await api.get('/results', {
          query: { kind: 'exam', limit: MAX_EXAM_COUNT },
        })
      ).items,
    refetchInterval: query =>
      calculateRefetchDelayMs(query.state.data ?? [], clock.getTime()),
  });
}

export function useMockResults(): UseInfiniteQueryResult<ResultSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['results', 'mocks'],
    queryFn: ({ pageParam }) =>
      api.get('/results', { query: { kind: 'mock', cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useResultStats(
  attemptId: string,
): UseQueryResult<Schemas['ResultStats']> {
  return useQuery(defineStatsQuery(useApi(), attemptId));
}

export function useResultStatsById(
  attemptIds: string[],
): Record<string, UseQueryResult<Schemas['ResultStats']>> {
  const api = useApi();
  const queries = useQueries({
    queries: attemptIds.map(attemptId => defineStatsQuery(api, attemptId)),
  });
  return Object.fromEntries(
    queries.map((query, index) => [attemptIds[index], query]),
  );
}

export function useProgress(): UseQueryResult<Schemas['ExamProgress'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['results', 'progress'],
    queryFn: async () => (await api.get('/progress')).items,
  });
}
