import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi, useRuntime } from '../useRuntime';

/** Whether another device holds the attempt. Never cached: the holder can change at any time. */
export function useIsHeldElsewhere(
  attemptId: string | null,
): UseQueryResult<boolean> {
  const api = useApi();
  const { deviceId } = useRuntime();
  return useQuery({
    queryKey: ['attempts', attemptId, 'holder'],
    queryFn: attemptId
      ? async () =>
          (await api.get('/attempts/{id}', { params: { id: attemptId } }))
            .deviceId !== deviceId
      : skipToken,
    persister: undefined,
    staleTime: 0,
    gcTime: 0,
  });
}
