import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../../api/client';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { SettingsFields } from './SettingsFields';
import { buildPaperSettings, useNewPaperForm } from './settingsValues';

export function NewPaperDialog({ onClose }: { onClose(): void }): ReactElement {
  const navigate = useNavigate();
  const form = useNewPaperForm();
  const createPaper = api.useMutation('post', '/admin/papers');
  return (
    <FormDialog
      title="New paper"
      submitLabel="Create draft"
      width={620}
      form={form}
      onClose={onClose}
      onSubmit={async values => {
        const paper = await createPaper.mutateAsync({
          body: buildPaperSettings(values),
        });
        await navigate(`/papers/${paper.id}`);
      }}
    >
      <SettingsFields form={form} />
    </FormDialog>
  );
}
