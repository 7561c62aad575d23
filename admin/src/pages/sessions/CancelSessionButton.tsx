import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { formatCount } from '../../utils/formatNumber';
import { formatSession } from '../../utils/formatSession';
import { notifySuccess } from '../../utils/notify';

interface CancelSessionButtonProps {
  session: Schemas['StaffExamSession'];
  /** Called before the page is left. */
  onCancelled(): void;
}

export function CancelSessionButton({
  session,
  onCancelled,
}: CancelSessionButtonProps): ReactElement {
  const navigate = useNavigate();
  const [isConfirming, dialog] = useDisclosure();
  const cancelSession = api.useMutation('delete', '/admin/sessions/{id}', {
    // A refetch of this session would fail, and the list refetches when it mounts.
    meta: { skipsInvalidation: true },
    async onSuccess() {
      onCancelled();
      notifySuccess('The session has been cancelled.');
      await navigate('/sessions', { replace: true });
    },
  });
  return (
    <>
      <Button variant="default" c="red" onClick={dialog.open}>
        Cancel session…
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Cancel this session?"
          submitLabel="Cancel session"
          cancelLabel="Keep it"
          isDestructive
          onSubmit={() =>
            cancelSession.mutateAsync({ params: { path: { id: session.id } } })
          }
          onClose={dialog.close}
        >
          <Text>
            <b>{formatSession(session.exam.title, session)}</b> is removed for
            good. Its paper can be scheduled again.
          </Text>
          {session.enrolmentCount > 0 && (
            <Callout tone="warning">
              This also deletes{' '}
              {formatCount(session.enrolmentCount, 'enrolment')}. To postpone
              the exam instead, change its start.
            </Callout>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
