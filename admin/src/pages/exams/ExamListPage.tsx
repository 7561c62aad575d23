import { Badge, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Award, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ExamLabel } from '../../components/ExamLabel';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { formatClassRange } from '../../utils/classLevels';
import { joinParts } from '../../utils/formatText';
import { notifySuccess } from '../../utils/notify';
import { ExamDialog } from './ExamDialog';

const COLUMNS: Column<Schemas['Exam']>[] = [
  {
    header: 'Exam',
    kind: 'title',
    width: 340,
    render: exam => (
      <ExamLabel
        examCode={exam.code}
        title={exam.title}
        subtitle={joinParts(exam.code, exam.subject)}
      />
    ),
  },
  {
    header: 'Classes',
    render: exam => <Badge>{formatClassRange(exam)}</Badge>,
  },
  {
    header: 'Description',
    kind: 'text',
    render: exam => (
      <Text size="xs" c="dimmed" lineClamp={2}>
        {exam.description}
      </Text>
    ),
  },
];

export function ExamListPage(): ReactElement {
  const [isDialogOpen, dialog] = useDisclosure();
  const examsQuery = api.useQuery('get', '/admin/exams');
  const createExam = api.useMutation('post', '/admin/exams', {
    onSuccess: exam => notifySuccess(`${exam.title} has been added.`),
  });
  return (
    <Page
      title="Exams"
      subtitle="The catalogue that students browse. Open an exam to edit its syllabus."
      actions={
        <Button leftSection={<Plus size={18} />} onClick={dialog.open}>
          New exam
        </Button>
      }
    >
      <PagedTable
        label="Exams"
        query={examsQuery}
        columns={COLUMNS}
        getRowKey={exam => exam.id}
        getRowLink={exam => `/exams/${exam.id}`}
        emptyState={
          <EmptyState
            icon={Award}
            title="No exams yet"
            message="Papers and sessions belong to an exam, so begin with one."
            action={<Button onClick={dialog.open}>Add the first exam</Button>}
          />
        }
      />
      {isDialogOpen && (
        <ExamDialog
          onSubmit={body => createExam.mutateAsync({ body })}
          onClose={dialog.close}
        />
      )}
    </Page>
  );
}
