import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import {
  definePaperQuery,
  defineSolutionsQuery,
} from '../../services/papers/paperQueries';
import { useApi } from '../useRuntime';
import { usePrefetchPapers } from './usePrefetchPapers';

/** Also stores the paper's images, so that a paper opened once works offline. */
export function usePaper(paperId: string): UseQueryResult<Schemas['Paper']> {
  const query = useQuery(definePaperQuery(useApi(), paperId));
  usePrefetchPapers(query.data && [query.data]);
  return query;
}

export function usePaperSolutions(
  paperId: string,
): UseQueryResult<Schemas['PaperSolutions']> {
  return useQuery(defineSolutionsQuery(useApi(), paperId));
}
