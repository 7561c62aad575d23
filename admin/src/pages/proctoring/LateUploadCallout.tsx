import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import {
  useReloadAttemptReview,
  useSetAttemptReview,
} from './useAttemptReview';

export function LateUploadCallout({
  review,
}: {
  review: Schemas['AttemptReview'];
}): ReactNode {
  const { attemptId, lateUpload, score } = review;
  const [isConfirming, dialog] = useDisclosure();
  const setAttemptReview = useSetAttemptReview();
  const reloadAttemptReview = useReloadAttemptReview();
  const restoreAnswers = api.useMutation(
    'post',
    '/admin/proctoring/attempts/{id}/restore-answers',
    {
      onSuccess: setAttemptReview,
      async onError(error) {
        if (hasErrorCode(error, 'late_upload_changed')) {
          await reloadAttemptReview(attemptId);
        }
      },
    },
  );
  if (!lateUpload) {
    return null;
  }
  const { changedAnswerCount, earlierScore, receivedAt } = lateUpload;
  if (changedAnswerCount === 0) {
    return (
      <Callout tone="info">
        The late upload no longer changes any answer.
      </Callout>
    );
  }
  return (
    <Callout
      tone="warning"
      title={`Score ${earlierScore} on time, ${score} with the late upload`}
    >
      {formatCount(changedAnswerCount, 'changed answer')} arrived on{' '}
      {formatDateTime(receivedAt)}. The server can’t tell when they were chosen.
      Clearing the attempt accepts them.
      <Button
        variant="default"
        size="xs"
        display="block"
        mt="xs"
        onClick={dialog.open}
      >
        Restore earlier answers…
      </Button>
      {isConfirming && (
        <ReasonDialog
          title="Restore the earlier answers?"
          submitLabel="Restore answers"
          isDestructive
          onSubmit={reason =>
            restoreAnswers.mutateAsync({
              params: { path: { id: attemptId } },
              body: { reason },
            })
          }
          onClose={dialog.close}
        >
          <Text>
            The late changes are discarded for good, and the score goes from{' '}
            <b>{score}</b> to <b>{earlierScore}</b>.
          </Text>
        </ReasonDialog>
      )}
    </Callout>
  );
}
