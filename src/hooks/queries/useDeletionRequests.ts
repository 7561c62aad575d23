import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useAccount } from '../useAccount';
import { useApi } from '../useRuntime';

export function useDeletionStatus(
  receiptCode: string,
): UseQueryResult<Schemas['DeletionReceipt']> {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionStatus', receiptCode],
    queryFn: () =>
      api.post('/deletion-requests/status', { body: { receiptCode } }),
    staleTime: 0,
  });
}

export function useWithdrawDeletion(): UseMutationResult<
  void,
  Error,
  Schemas['DeletionRequest']
> {
  const api = useApi();
  const reloadAccount = useAccount(state => state.reloadAccount);
  return useMutation({
    // The account is reloaded after a refusal too: another device may have withdrawn the request.
    mutationFn: ({ id }) =>
      api
        .delete('/deletion-requests/{id}', { params: { id } })
        .finally(reloadAccount),
    onSuccess(_result, { receiptCode }) {
      const { deletionReceipt, setDeletionReceipt } =
        usePreferencesStore.getState();
      if (deletionReceipt === receiptCode) {
        setDeletionReceipt(null);
      }
    },
  });
}
