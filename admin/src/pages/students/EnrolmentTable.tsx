import { Button, Card, Group } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { DataTable, type Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ExamLabel } from '../../components/ExamLabel';
import {
  StatusBadge,
  type StatusAppearance,
} from '../../components/StatusBadge';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';

type Enrolment = Schemas['AdminStudent']['enrolments'][number];

const ENROLMENT_STATUSES: Record<Enrolment['status'], StatusAppearance> = {
  enrolled: { label: 'Enrolled', color: 'blue' },
  started: { label: 'In progress', color: 'blue' },
  submitted: { label: 'Submitted', color: 'yellow' },
  absent: { label: 'Absent', color: 'gray' },
  resultPublished: { label: 'Published', color: 'green' },
};

function listColumns(studentId: string): Column<Enrolment>[] {
  return [
    {
      header: 'Session',
      kind: 'title',
      render: ({ examCode, examTitle, classLevel, startsAt }) => (
        <ExamLabel
          examCode={examCode}
          title={examTitle}
          subtitle={joinParts(
            formatClassLevel(classLevel),
            formatDate(startsAt),
          )}
        />
      ),
    },
    {
      header: 'Status',
      render: ({ status }) => <StatusBadge {...ENROLMENT_STATUSES[status]} />,
    },
    {
      header: 'Actions',
      kind: 'actions',
      render: ({ sessionId, attemptId }) => (
        <Group gap={4} wrap="nowrap" justify="flex-end">
          {attemptId && (
            <Button
              component={Link}
              to={`/proctoring/${sessionId}?attemptId=${attemptId}`}
              flex="none"
              variant="default"
              size="xs"
            >
              Review
            </Button>
          )}
          <Button
            component={Link}
            to={`/monitor/${sessionId}?search=${studentId}`}
            flex="none"
            variant="default"
            size="xs"
          >
            Monitor
          </Button>
        </Group>
      ),
    },
  ];
}

export function EnrolmentTable({
  student,
}: {
  student: Schemas['AdminStudent'];
}): ReactElement {
  if (student.enrolments.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No enrolments"
        message="This student hasn’t enrolled in an exam."
      />
    );
  }
  return (
    <Card.Section mb={-16}>
      <DataTable
        label="Enrolments"
        rows={student.enrolments}
        columns={listColumns(student.id)}
        getRowKey={enrolment => enrolment.id}
      />
    </Card.Section>
  );
}
