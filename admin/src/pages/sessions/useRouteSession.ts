import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useRouteParam } from '../../hooks/useRouteParam';

const REFETCH_INTERVAL_MS = 30_000;

/** The session that the route's `sessionId` names. It is polled, because its phase changes with time. */
export function useRouteSession(): UseQueryResult<
  Schemas['StaffExamSession'],
  unknown
> {
  const id = useRouteParam('sessionId');
  return api.useQuery(
    'get',
    '/admin/sessions/{id}',
    { params: { path: { id } } },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}
