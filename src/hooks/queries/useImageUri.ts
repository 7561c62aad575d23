import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useActiveStudent } from '../useAccount';
import { useRuntime } from '../useRuntime';

const IMAGE_URI_KEY = 'imageUri';

/** Images need the Student's token, so `Image` displays a downloaded copy. */
export function useImageUri(
  image: Schemas['QuestionImage'],
): UseQueryResult<string> {
  const { paperImages } = useRuntime();
  const studentId = useActiveStudent().id;
  return useQuery({
    queryKey: [IMAGE_URI_KEY, image.id],
    queryFn: () => paperImages.getImageUri(studentId, image),
    staleTime: Infinity,
    // A local URI is valid only until the app restarts.
    persister: undefined,
  });
}

export function retryFailedImages(queryClient: QueryClient): void {
  queryClient.refetchQueries({
    queryKey: [IMAGE_URI_KEY],
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}
