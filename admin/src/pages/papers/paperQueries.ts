import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

export type Paper = Schemas['AdminPaper'];

export function usePaper(paperId: string): UseQueryResult<Paper, unknown> {
  return api.useQuery('get', '/admin/papers/{id}', {
    params: { path: { id: paperId } },
  });
}

interface PaperMutationOptions {
  onSuccess(paper: Paper): void;
  onError(): void;
}

/** For a mutation that returns the paper: shows the result at once, and after a refusal loads what changed. */
export function usePaperMutationOptions(paperId: string): PaperMutationOptions {
  const queryClient = useQueryClient();
  const { queryKey } = api.queryOptions('get', '/admin/papers/{id}', {
    params: { path: { id: paperId } },
  });
  return {
    onSuccess(paper) {
      queryClient.setQueryData(queryKey, paper);
    },
    onError() {
      void queryClient.invalidateQueries({ queryKey });
    },
  };
}
