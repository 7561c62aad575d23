import { ActionIcon, Group } from '@mantine/core';
import { Flag } from 'lucide-react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { StatusBadge } from '../../components/StatusBadge';
import { StudentLink } from '../../components/StudentLink';
import { formatTime } from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';
import { SUBMIT_REASON_LABELS } from '../../utils/submitReasons';
import { CANDIDATE_STATUSES } from './candidateStatuses';

type CandidateColumn = Column<Schemas['Candidate']>;

const endColumn: CandidateColumn = {
  header: 'End (IST)',
  width: 88,
  render: ({ status, deadline, submittedAt, submitReason, extraMinutes }) => {
    const endsAt = submittedAt ?? deadline;
    return (
      <CellText
        primary={endsAt ? formatTime(endsAt) : '–'}
        secondary={joinParts(
          status === 'submitted' &&
            SUBMIT_REASON_LABELS[submitReason ?? 'deadline'],
          extraMinutes > 0 && `${extraMinutes} min extra`,
        )}
      />
    );
  },
};

export function listCandidateColumns(sessionId: string): CandidateColumn[] {
  return [
    {
      header: 'Student',
      kind: 'title',
      render: ({ studentId, name, identifier, school }) => (
        <CellText
          primary={<StudentLink id={studentId} name={name} />}
          secondary={joinParts(identifier, school)}
        />
      ),
    },
    {
      header: 'Status',
      render: ({ status, flagged, name, attemptId }) => (
        <Group gap={4} wrap="nowrap">
          <StatusBadge {...CANDIDATE_STATUSES[status]} />
          {flagged && (
            <ActionIcon
              component={Link}
              to={`/proctoring/${sessionId}?attemptId=${attemptId}`}
              variant="light"
              color="yellow"
              size={26}
              radius="xl"
              title={`Review the flags of ${name}`}
            >
              <Flag size={14} />
            </ActionIcon>
          )}
        </Group>
      ),
    },
    {
      header: 'Answers',
      align: 'right',
      render: ({ attemptId, answeredCount }) =>
        attemptId ? answeredCount : '–',
    },
    {
      header: 'Last seen (IST)',
      width: 128,
      render: ({ lastSeenAt, deviceModel }) => (
        <CellText
          primary={lastSeenAt ? formatTime(lastSeenAt) : '–'}
          secondary={deviceModel}
        />
      ),
    },
    endColumn,
  ];
}
