import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useActiveStudent } from '../useAccount';
import { useApi } from '../useRuntime';

const MAX_ATTEMPT_COUNT = 200;

export function usePracticePapers(): UseQueryResult<Schemas['PaperSummary'][]> {
  const api = useApi();
  const { classLevel } = useActiveStudent();
  return useQuery({
    queryKey: ['practicePapers', classLevel],
    queryFn: async () => (await api.get('/papers')).items,
  });
}

/** The latest mock attempts of one exam, newest first. */
export function useMockAttempts(
  examId: string,
): UseQueryResult<Schemas['AttemptSummary'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['attempts', 'mocks', examId],
    queryFn: async () =>
      (
        await api.get('/attempts', {
          query: { kind: 'mock', examId, limit: MAX_ATTEMPT_COUNT },
        })
      ).items,
  });
}
