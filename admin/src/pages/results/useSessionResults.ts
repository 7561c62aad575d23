import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { notifyProblem } from '../../utils/notify';
import { needsPreview } from './resultVersions';

type SessionResults = Schemas['SessionResults'];

const RESULTS_PATH = '/admin/sessions/{id}/results';
const CALCULATING_REFETCH_INTERVAL_MS = 1000;
const IDLE_REFETCH_INTERVAL_MS = 30_000;

/** Returns the function that stores the results with which the server answered a change. */
export function useSetSessionResults(): (results: SessionResults) => void {
  const queryClient = useQueryClient();
  return results => {
    const { queryKey } = api.queryOptions('get', RESULTS_PATH, {
      params: { path: { id: results.session.id } },
    });
    queryClient.setQueryData(queryKey, results);
  };
}

interface SessionResultsState {
  query: UseQueryResult<SessionResults, unknown>;
  requestPreview(): void;
}

export function useSessionResults(id: string): SessionResultsState {
  const query = useQuery({
    ...api.queryOptions('get', RESULTS_PATH, { params: { path: { id } } }),
    refetchInterval: ({ state: { data } }) =>
      data && data.activity !== 'idle'
        ? CALCULATING_REFETCH_INTERVAL_MS
        : IDLE_REFETCH_INTERVAL_MS,
  });
  const { mutate: startPreview } = api.useMutation(
    'post',
    '/admin/sessions/{id}/results/preview',
    { onSuccess: useSetSessionResults(), onError: notifyProblem },
  );

  // Once per visit, and never during the exam, when each submit makes the preview stale again.
  const hasStartedPreview = useRef(false);
  const shouldStartPreview =
    query.isFetchedAfterMount &&
    query.isSuccess &&
    query.data.session.phase !== 'running' &&
    needsPreview(query.data);
  useEffect(() => {
    if (shouldStartPreview && !hasStartedPreview.current) {
      hasStartedPreview.current = true;
      startPreview({ params: { path: { id } } });
    }
  }, [id, shouldStartPreview, startPreview]);

  return {
    query,
    requestPreview: () => startPreview({ params: { path: { id } } }),
  };
}
