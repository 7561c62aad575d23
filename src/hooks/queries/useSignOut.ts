import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../useAccount';
import { useApi } from '../useRuntime';

export type SignOutScope = 'device' | 'everywhere';

export function useSignOut(
  scope: SignOutScope,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const signOut = useAccount(state => state.signOut);
  return useMutation({
    async mutationFn() {
      if (scope === 'everywhere') {
        await api.post('/auth/logout-all');
      }
      await signOut();
    },
  });
}
