import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

export const IMAGE_TYPES = 'image/png,image/jpeg,image/webp,image/svg+xml';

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

/** The generated types declare a file as a string, so the serializer adds the File itself. */
export function createUploadRequest<Fields extends object>(
  file: File,
  fields: Fields,
): { body: Fields & { file: string }; bodySerializer(): FormData } {
  return {
    body: { ...fields, file: file.name },
    bodySerializer() {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        formData.set(name, JSON.stringify(value));
      }
      formData.set('file', file);
      return formData;
    },
  };
}

export function useUploadImage(): (
  file: File,
) => Promise<Schemas['UploadedImage']> {
  const { mutateAsync } = api.useMutation('post', '/admin/question-images', {
    meta: { skipsInvalidation: true },
  });
  return file => mutateAsync(createUploadRequest(file, {}));
}
