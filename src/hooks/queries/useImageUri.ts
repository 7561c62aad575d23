import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useActiveStudent } from '../useAccount';
import { useRuntime } from '../useRuntime';

/** Images need the Student's token, so `Image` displays a downloaded copy. */
export function useImageUri(
  image: Schemas['QuestionImage'],
): UseQueryResult<string> {
  const { paperImages } = useRuntime();
  const studentId = useActiveStudent().id;
  return useQuery({
    queryKey: ['imageUri', image.id],
    queryFn: () => paperImages.getImageUri(studentId, image),
    staleTime: Infinity,
    // A local URI is valid only until the app restarts.
    persister: undefined,
  });
}
