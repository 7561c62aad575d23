import type { ApiClient, Schemas } from '../api';
import type { QueryDefinition } from '../papers/paperQueries';

export function defineStatsQuery(
  api: ApiClient,
  attemptId: string,
): QueryDefinition<Schemas['ResultStats']> {
  return {
    queryKey: ['results', 'stats', attemptId],
    queryFn: () =>
      api.get('/attempts/{id}/stats', { params: { id: attemptId } }),
  };
}
