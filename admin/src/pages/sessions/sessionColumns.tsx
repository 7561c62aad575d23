import { Badge, Text } from '@mantine/core';
import type { Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { DateTimeCell } from '../../components/DateTimeCell';
import { ExamLabel } from '../../components/ExamLabel';
import {
  StatusBadge,
  type StatusAppearance,
} from '../../components/StatusBadge';
import { formatClassLevel } from '../../utils/classLevels';
import { formatNumber } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

export type SessionColumn = Column<Schemas['StaffExamSession']>;

export const PHASES: Record<Schemas['SessionPhase'], StatusAppearance> = {
  upcoming: { label: 'Upcoming', color: 'blue' },
  running: { label: 'Running', color: 'green' },
  ended: { label: 'Awaiting results', color: 'yellow' },
  published: { label: 'Published', color: 'gray' },
};

export const examColumn: SessionColumn = {
  header: 'Session',
  kind: 'title',
  render: ({ exam, classLevel, proctored }) => (
    <ExamLabel
      examCode={exam.code}
      title={exam.title}
      subtitle={joinParts(
        formatClassLevel(classLevel),
        !proctored && 'Unproctored',
      )}
    />
  ),
};

export const startColumn: SessionColumn = {
  header: 'Start',
  width: 130,
  render: ({ startsAt }) => <DateTimeCell instant={startsAt} />,
};

export const enrolledColumn: SessionColumn = {
  header: 'Enrolled',
  align: 'right',
  render: session => formatNumber(session.enrolmentCount),
};

export const paperColumn: SessionColumn = {
  header: 'Paper',
  kind: 'text',
  render: ({ paper }) =>
    paper?.publishedAt ? (
      <Text lineClamp={2}>{paper.title}</Text>
    ) : (
      <Badge color="red">{paper ? 'Paper is a draft' : 'No paper'}</Badge>
    ),
};

export const phaseColumn: SessionColumn = {
  header: 'Status',
  render: ({ phase }) => <StatusBadge {...PHASES[phase]} />,
};
