import { api } from '../../api/client';
import type { Schemas } from '../../api/types';

export const IMAGE_TYPES = 'image/png,image/jpeg,image/webp,image/svg+xml';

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
