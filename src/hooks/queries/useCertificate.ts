import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { retryRequest } from '../../services/api/retry';
import { showErrorToast } from '../../store/toastStore';
import { useApi, useServices } from '../useRuntime';

export function useShareCertificate({
  attemptId,
  examCode,
}: Schemas['ResultStats']): UseMutationResult<void, unknown, void> {
  const api = useApi();
  const { connectivity, fileSharer } = useServices();
  return useMutation({
    async mutationFn() {
      const base64 = await retryRequest(
        () => api.download(`/attempts/${attemptId}/certificate`),
        () => connectivity.isOnline(),
      );
      await fileSharer.shareFile({
        fileName: `padak-certificate-${examCode.toLowerCase()}.pdf`,
        mimeType: 'application/pdf',
        base64,
      });
    },
    onError: showErrorToast,
  });
}

export function useCertificateVerification(
  code: string,
): UseQueryResult<Schemas['CertificateVerification']> {
  const api = useApi();
  return useQuery({
    queryKey: ['certificateVerification', code],
    queryFn: () => api.get('/certificates/{code}', { params: { code } }),
    // A cached reply could call a superseded certificate valid.
    persister: undefined,
    gcTime: 0,
  });
}
