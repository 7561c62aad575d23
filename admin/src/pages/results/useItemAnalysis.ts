import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

/** A version never changes. Each new preview has a new id, and its predecessor is shown while it loads. */
export function useItemAnalysis(
  versionId: string,
): UseQueryResult<Schemas['ItemAnalysis'], unknown> {
  return api.useQuery(
    'get',
    '/admin/result-versions/{id}/item-analysis',
    { params: { path: { id: versionId } } },
    { staleTime: 'static', placeholderData: keepPreviousData },
  );
}
