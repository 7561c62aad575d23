import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api';

export const PAPER_CONTENT_KEY = 'paperContent';

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export function definePaperQuery(
  api: ApiClient,
  id: string,
): QueryDefinition<Schemas['Paper']> {
  return {
    queryKey: [PAPER_CONTENT_KEY, id, 'questions'],
    queryFn: () => api.get('/papers/{id}', { params: { id } }),
  };
}

export function defineSolutionsQuery(
  api: ApiClient,
  id: string,
): QueryDefinition<Schemas['PaperSolutions']> {
  return {
    queryKey: [PAPER_CONTENT_KEY, id, 'solutions'],
    queryFn: () => api.get('/papers/{id}/solutions', { params: { id } }),
  };
}
