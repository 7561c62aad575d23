import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useServices } from '../useRuntime';

export function useDataDownload(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { fileSharer } = useServices();
  return useMutation({
    async mutationFn() {
      const base64 = await api.download('/account/export');
      await fileSharer.shareFile({
        fileName: 'padak-data.json',
        mimeType: 'application/json',
        base64,
      });
    },
  });
}
