import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

export const MONITOR_REFETCH_INTERVAL_MS = 10_000;

export function useMonitorCounts(
  sessionId: string,
  refetchIntervalMs = MONITOR_REFETCH_INTERVAL_MS,
): UseQueryResult<Schemas['MonitorCounts'], unknown> {
  return api.useQuery(
    'get',
    '/admin/sessions/{id}/monitor',
    { params: { path: { id: sessionId } } },
    { refetchInterval: refetchIntervalMs },
  );
}
