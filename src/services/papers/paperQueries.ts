import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api';

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

export function definePaperQuery(
  api: ApiClient,
  id: string,
): QueryDefinition<Schemas['Paper']> {
  return {
    queryKey: ['paper', id],
    queryFn: () => api.get('/papers/{id}', { params: { id } }),
  };
}

export function defineSolutionsQuery(
  api: ApiClient,
  id: string,
): QueryDefinition<Schemas['PaperSolutions']> {
  return {
    queryKey: ['paperSolutions', id],
    queryFn: () => api.get('/papers/{id}/solutions', { params: { id } }),
  };
}
