import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { notifySuccess } from '../../utils/notify';
import { ExamDialog } from './ExamDialog';

export function ExamActions({ exam }: { exam: Schemas['Exam'] }): ReactElement {
  const navigate = useNavigate();
  const [isEditing, editDialog] = useDisclosure();
  const [isDeleting, deleteDialog] = useDisclosure();
  const params = { path: { id: exam.id } };
  const updateExam = api.useMutation('put', '/admin/exams/{id}', {
    onSuccess: () => notifySuccess('The exam has been saved.'),
  });
  const deleteExam = api.useMutation('delete', '/admin/exams/{id}', {
    async onSuccess() {
      notifySuccess(`${exam.title} has been deleted.`);
      await navigate('/exams', { replace: true });
    },
  });
  return (
    <>
      <Button variant="default" c="red" onClick={deleteDialog.open}>
        Delete…
      </Button>
      <Button
        variant="default"
        leftSection={<Pencil size={16} />}
        onClick={editDialog.open}
      >
        Edit details
      </Button>
      {isEditing && (
        <ExamDialog
          exam={exam}
          onSubmit={body => updateExam.mutateAsync({ params, body })}
          onClose={editDialog.close}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${exam.title}?`}
          submitLabel="Delete exam"
          isDestructive
          onSubmit={() => deleteExam.mutateAsync({ params })}
          onClose={deleteDialog.close}
        >
          Its syllabus for every class is deleted too. An exam with papers or
          sessions can’t be deleted.
        </ConfirmDialog>
      )}
    </>
  );
}
