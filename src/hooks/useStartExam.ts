import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createId } from '../services/createId';
import { discardProctoringRecord } from '../services/proctoring/proctoringRecord';
import { invalidateAttemptQueries } from '../services/query/queryClient';
import { useRuntime } from './useRuntime';

export interface ReferencePhoto {
  jpegBase64: string;
  takenAt: string;
}

interface StartRequest {
  takeOver: boolean;
  /** Null for an unproctored session. */
  photo: ReferencePhoto | null;
}

export type StartExamMutation = UseMutationResult<string, Error, StartRequest>;

/** Starts or takes over the enrolment's attempt, then queues the reference photo. */
export function useStartExam(
  enrolmentId: string,
  onStarted: (attemptId: string) => void,
): StartExamMutation {
  const { attemptStore, records, queryClient } = useRuntime();
  return useMutation({
    async mutationFn({ takeOver, photo }: StartRequest) {
      const { startExam, enqueueProctorEvent } = attemptStore.getState();
      const { id: attemptId } = await startExam({ enrolmentId, takeOver });
      if (takeOver) {
        discardProctoringRecord(records, attemptId);
      }
      if (photo) {
        await enqueueProctorEvent(
          {
            id: createId(),
            attemptId,
            type: 'referencePhoto',
            at: photo.takenAt,
          },
          photo.jpegBase64,
        );
      }
      return attemptId;
    },
    onSuccess: onStarted,
    // A refusal means that the enrolment has changed, and the screen follows its new status.
    onError: () => invalidateAttemptQueries(queryClient),
  });
}
