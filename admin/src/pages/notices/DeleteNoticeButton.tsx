import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';

interface DeleteNoticeButtonProps {
  notice: Schemas['StaffNotice'];
  onDeleted(): Promise<void>;
}

export function DeleteNoticeButton({
  notice: { id, title, isPublished },
  onDeleted,
}: DeleteNoticeButtonProps): ReactElement {
  const [isConfirming, dialog] = useDisclosure();
  const deleteNotice = api.useMutation('delete', '/admin/notices/{id}', {
    // A refetch of this notice would fail, and the list refetches when it mounts.
    meta: { skipsInvalidation: true },
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button variant="default" c="red" onClick={dialog.open}>
        Delete notice…
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this notice?"
          submitLabel="Delete notice"
          cancelLabel="Keep it"
          isDestructive
          onSubmit={() =>
            deleteNotice.mutateAsync({ params: { path: { id } } })
          }
          onClose={dialog.close}
        >
          <Text>
            <b>{title}</b>{' '}
            {isPublished
              ? 'disappears from the app. Notifications that were already sent stay on students’ phones.'
              : 'will not be published.'}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
