import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

type AttemptReview = Schemas['AttemptReview'];

const REVIEW_PATH = '/admin/proctoring/attempts/{id}';

/** The server audits each request, so there is exactly one for each time that the attempt is opened. */
export function useAttemptReview(
  attemptId: string,
): UseQueryResult<AttemptReview, unknown> {
  return useQuery({
    ...api.queryOptions('get', REVIEW_PATH, {
      params: { path: { id: attemptId } },
    }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns the function that stores the review with which the server answered a change. */
export function useSetAttemptReview(): (review: AttemptReview) => void {
  const queryClient = useQueryClient();
  return review => {
    const { queryKey } = api.queryOptions('get', REVIEW_PATH, {
      params: { path: { id: review.attemptId } },
    });
    queryClient.setQueryData(queryKey, review);
  };
}
