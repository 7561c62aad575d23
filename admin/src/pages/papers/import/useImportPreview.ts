import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { fetchClient } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { createUploadRequest } from '../fileUploads';

export type ImportOptions = Schemas['ImportOptions'];
export type ImportPreview = Schemas['ImportPreview'];

/** `file` must not change while the caller is mounted: a File cannot be part of a query key. */
export function useImportPreview(
  file: File,
  options: ImportOptions,
): UseQueryResult<ImportPreview | undefined> {
  const fileKey = useId();
  return useQuery({
    queryKey: ['import-preview', fileKey, options],
    async queryFn({ signal }) {
      const { data } = await fetchClient.POST(
        '/admin/question-imports/preview',
        { ...createUploadRequest(file, { options }), signal },
      );
      return data;
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
