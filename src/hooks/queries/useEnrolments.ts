import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode, type Schemas } from '../../services/api';
import { shouldRetry } from '../../services/api/retry';
import { logNotificationFailure } from '../notifications/logNotificationFailure';
import { useFirstPermissionRequest } from '../notifications/useNotificationPermission';
import { useApi } from '../useRuntime';

export function useEnrolments(): UseQueryResult<Schemas['Enrolment'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['enrolments'],
    queryFn: async () => (await api.get('/enrolments')).items,
    // A session may have been rescheduled, or started on another device.
    refetchOnMount: 'always',
  });
}

type EnrolmentMutation = UseMutationResult<void, unknown, string>;

/** `repeatCode` is the refusal that a retry gets when the first request succeeded and its reply was lost. */
function useEnrolmentMutation(
  sendRequest: (id: string) => Promise<unknown>,
  repeatCode: string,
): EnrolmentMutation {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id: string) {
      try {
        await sendRequest(id);
      } catch (error) {
        if (!hasErrorCode(error, repeatCode)) {
          throw error;
        }
      }
    },
    retry: shouldRetry,
    // The sessions list the enrolments that overlap them.
    onSuccess: () =>
      Promise.all(
        ['enrolments', 'sessions'].map(key =>
          queryClient.invalidateQueries({ queryKey: [key] }),
        ),
      ),
  });
}

export function useCreateEnrolment(): EnrolmentMutation {
  const api = useApi();
  const requestNotificationPermission = useFirstPermissionRequest();
  return useEnrolmentMutation(async sessionId => {
    await api.post('/enrolments', { body: { sessionId } });
    // Not awaited: the enrolment is shown while the system dialog is open.
    requestNotificationPermission().catch(logNotificationFailure);
  }, 'already_enrolled');
}

export function useWithdrawEnrolment(): EnrolmentMutation {
  const api = useApi();
  return useEnrolmentMutation(
    id => api.delete('/enrolments/{id}', { params: { id } }),
    'not_found',
  );
}
