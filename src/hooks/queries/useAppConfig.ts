import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../useRuntime';

const STALE_TIME_MS = 15 * 60_000;

export function useAppConfig(): UseQueryResult<Schemas['AppConfig']> {
  const api = useApi();
  return useQuery({
    queryKey: ['appConfig'],
    queryFn: () => api.get('/app-config'),
    staleTime: STALE_TIME_MS,
  });
}

/** True until the server says otherwise: it also refuses a mobile number itself. */
export function useIsSmsAvailable(): boolean {
  return useAppConfig().data?.smsAvailable ?? true;
}
