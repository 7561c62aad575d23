import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useApi } from '../useRuntime';

export function useEnrolments(): UseQueryResult<Schemas['Enrolment'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['enrolments'],
    queryFn: async () => (await api.get('/enrolments')).items,
    // A session may have been rescheduled, or started on another device.
    refetchOnMount: 'always',
  });
}
