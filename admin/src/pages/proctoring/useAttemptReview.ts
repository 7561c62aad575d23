import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchClient } from '../../api/client';
import type { Schemas } from '../../api/types';

type AttemptReview = Schemas['AttemptReview'];

function getQueryKey(attemptId: string): QueryKey {
  return ['attemptReview', attemptId];
}

/** Takes no abort signal: a request that is cancelled and repeated would be audited twice. */
async function fetchAttemptReview(id: string): Promise<AttemptReview> {
  const { data, error } = await fetchClient.GET(
    '/admin/proctoring/attempts/{id}',
    { params: { path: { id } } },
  );
  if (error) {
    throw error;
  }
  return data;
}

/** The server audits each request, so there is exactly one for each time that the attempt is opened. */
export function useAttemptReview(
  attemptId: string,
): UseQueryResult<AttemptReview> {
  return useQuery({
    queryKey: getQueryKey(attemptId),
    queryFn: () => fetchAttemptReview(attemptId),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns the function that stores the review with which the server answered a change. */
export function useSetAttemptReview(): (review: AttemptReview) => void {
  const queryClient = useQueryClient();
  return review => {
    queryClient.setQueryData(getQueryKey(review.attemptId), review);
  };
}

/** Returns the function that opens an attempt again. The server then counts its present flags as seen. */
export function useReloadAttemptReview(): (attemptId: string) => Promise<void> {
  const setAttemptReview = useSetAttemptReview();
  return async attemptId =>
    setAttemptReview(await fetchAttemptReview(attemptId));
}
