import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode, isClientError } from './ApiError';
import { api } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set on a mutation that changes no data, or that updates the cache itself. */
      skipsInvalidation?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 2;

export const currentStaffQueryOptions = api.queryOptions(
  'get',
  '/admin/auth/me',
);

export function createQueryClient(): QueryClient {
  /** The shell reads an expired session or a changed role from the current-staff query. */
  function refetchStaffIfRefused(error: unknown): void {
    if (hasErrorCode(error, 'unauthenticated', 'role_not_allowed')) {
      void queryClient.refetchQueries(
        {
          queryKey: currentStaffQueryOptions.queryKey,
          predicate: query =>
            !hasErrorCode(query.state.error, 'unauthenticated'),
        },
        { cancelRefetch: false },
      );
    }
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isClientError(error),
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: refetchStaffIfRefused }),
    mutationCache: new MutationCache({
      onError: refetchStaffIfRefused,
      onSuccess(_data, _variables, _result, mutation) {
        if (!mutation.meta?.skipsInvalidation) {
          void queryClient.invalidateQueries();
        }
      },
    }),
  });
  return queryClient;
}
