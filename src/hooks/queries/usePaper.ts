import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import {
  definePaperQuery,
  defineSolutionsQuery,
} from '../../services/papers/paperQueries';
import { useApi } from '../useRuntime';

export function usePaper(paperId: string): UseQueryResult<Schemas['Paper']> {
  return useQuery(definePaperQuery(useApi(), paperId));
}

export function usePaperSolutions(
  paperId: string,
): UseQueryResult<Schemas['PaperSolutions']> {
  return useQuery(defineSolutionsQuery(useApi(), paperId));
}
