import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServerTime } from '../../hooks/useServerTime';
import { OfflineAnswersWarning } from '../sessions/OfflineAnswersWarning';
import { PendingReviewWarning } from './PendingReviewWarning';
import { useSetSessionResults } from './useSessionResults';

interface PublishNowDialogProps {
  session: Schemas['StaffExamSession'];
  onClose(): void;
}

export function PublishNowDialog({
  session,
  onClose,
}: PublishNowDialogProps): ReactElement {
  const now = useServerTime();
  const updateSession = api.useMutation('patch', '/admin/sessions/{id}', {
    meta: { skipsInvalidation: true },
  });
  const releaseResults = api.useMutation(
    'post',
    '/admin/sessions/{id}/results/release',
    { onSuccess: useSetSessionResults() },
  );

  /** Results publish when their time has passed and they are not held. */
  async function publishResults(): Promise<void> {
    const params = { path: { id: session.id } };
    if (Date.parse(session.resultsAt) > now) {
      await updateSession.mutateAsync({
        params,
        body: { resultsAt: new Date(now).toISOString() },
      });
    }
    await releaseResults.mutateAsync({ params });
  }

  return (
    <ConfirmDialog
      title="Publish these results now?"
      submitLabel="Publish results"
      onSubmit={publishResults}
      onClose={onClose}
    >
      <Text>
        Students get their scores, ranks and the answer key. You can correct
        results afterwards, but not withdraw them.
      </Text>
      <PendingReviewWarning sessionId={session.id} />
      <OfflineAnswersWarning
        lastDeadline={Date.parse(session.lastDeadline)}
        resultsAt={now}
      />
    </ConfirmDialog>
  );
}
