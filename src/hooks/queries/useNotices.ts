import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { shouldRetry } from '../../services/api/retry';
import { useApi } from '../useRuntime';

const PAGE_SIZE = 20;

export function useNotices(options?: {
  refetchOnMount: 'always';
}): UseInfiniteQueryResult<Schemas['NoticeList']> {
  const api = useApi();
  return useInfiniteQuery({
    ...options,
    queryKey: ['notices'],
    queryFn: ({ pageParam }) =>
      api.get('/notices', { query: { cursor: pageParam, limit: PAGE_SIZE } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // A notice that is published between two requests makes the pages overlap.
    select: ({ pages }) =>
      pages.reduce((merged, page) => ({
        ...page,
        items: [
          ...merged.items,
          ...page.items.filter(
            ({ id }) => !merged.items.some(notice => notice.id === id),
          ),
        ],
      })),
  });
}

export function useNotice(id: string): UseQueryResult<Schemas['Notice']> {
  const api = useApi();
  return useQuery({
    queryKey: ['notices', id],
    queryFn: () => api.get('/notices/{id}', { params: { id } }),
  });
}

function useReadMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, unknown, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    retry: shouldRetry,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notices'] }),
  });
}

export function useMarkNoticeRead(): UseMutationResult<
  unknown,
  unknown,
  string
> {
  const api = useApi();
  return useReadMutation(id =>
    api.post('/notices/{id}/read', { params: { id } }),
  );
}

export function useMarkAllNoticesRead(): UseMutationResult<
  unknown,
  unknown,
  void
> {
  const api = useApi();
  return useReadMutation(() => api.post('/notices/read-all'));
}
