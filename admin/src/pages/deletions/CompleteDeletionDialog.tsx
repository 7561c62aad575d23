import { Checkbox, List, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { notifySuccess } from '../../utils/notify';

interface CompleteDeletionDialogProps {
  request: Schemas['AdminDeletionRequest'];
  onClose(): void;
}

export function CompleteDeletionDialog({
  request: { id, scope, identifier, students },
  onClose,
}: CompleteDeletionDialogProps): ReactElement {
  const completeDeletion = api.useMutation(
    'post',
    '/admin/deletion-requests/{id}/complete',
    { onSuccess: () => notifySuccess('The data has been erased.') },
  );
  const form = useForm({
    initialValues: { isConfirmed: false },
    validate: { isConfirmed: isNotEmpty('Tick the box to continue.') },
  });
  return (
    <FormDialog
      title={`Erase the data of ${students.map(({ name }) => name).join(' and ') || identifier}?`}
      submitLabel="Erase data"
      isDestructive
      form={form}
      onSubmit={() =>
        completeDeletion.mutateAsync({ params: { path: { id } } })
      }
      onClose={onClose}
    >
      <List size="sm" spacing={4}>
        <List.Item>The profile, mock tests and certificates</List.Item>
        <List.Item>Proctoring events and snapshots</List.Item>
        {scope === 'account' && (
          <List.Item>The account {identifier}, with its sign-in</List.Item>
        )}
      </List>
      <Text c="dimmed">
        A ranked attempt stays as answers linked to nobody, so other students’
        ranks don’t move.
      </Text>
      <Checkbox
        label="I understand that this can’t be undone"
        {...form.getInputProps('isConfirmed', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
