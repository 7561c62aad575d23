import { useQueryClient } from '@tanstack/react-query';

/** Pull to refresh for a screen whose sections run their own queries. */
export function useRefetchAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
