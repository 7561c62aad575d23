import { Badge, Button, Group, Text } from '@mantine/core';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { StudentLink } from '../../components/StudentLink';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate, formatRelativeTime } from '../../utils/formatDate';

type DeletionRequest = Schemas['AdminDeletionRequest'];

const DUE_SOON_DAYS = 7;

function DueDate({ dueAt }: { dueAt: string }): ReactElement {
  const now = useServerTime();
  const remainingDays = dayjs(dueAt).diff(now, 'day', true);
  return (
    <Group gap="xs">
      {formatDate(dueAt)}
      {remainingDays < 0 ? (
        <Badge color="red">Overdue</Badge>
      ) : (
        <Badge color={remainingDays < DUE_SOON_DAYS ? 'yellow' : 'gray'}>
          {formatRelativeTime(dueAt, now)}
        </Badge>
      )}
    </Group>
  );
}

const scopeColumn: Column<DeletionRequest> = {
  header: 'Covers',
  render: ({ scope }) =>
    scope === 'account' ? 'The whole account' : 'One student',
};

const requestedColumn: Column<DeletionRequest> = {
  header: 'Requested',
  render: request => formatDate(request.requestedAt),
};

/** A closed request names nobody. */
export const CLOSED_REQUEST_COLUMNS: Column<DeletionRequest>[] = [
  {
    ...scopeColumn,
    kind: 'title',
    render: request => <b>{scopeColumn.render(request)}</b>,
  },
  requestedColumn,
  { header: 'Due', render: request => formatDate(request.dueAt) },
  {
    header: 'Closed',
    render: ({ closedAt }) => closedAt && formatDate(closedAt),
  },
];

export function listPendingRequestColumns(
  onComplete: (request: DeletionRequest) => void,
): Column<DeletionRequest>[] {
  return [
    {
      header: 'Students',
      kind: 'title',
      render: ({ students, identifier }) => {
        const links = students.map(({ id, name }) => (
          <Text key={id}>
            <StudentLink id={id} name={name} />
          </Text>
        ));
        return (
          <CellText
            primary={links.length > 0 ? links : 'No student profile'}
            secondary={identifier}
          />
        );
      },
    },
    scopeColumn,
    requestedColumn,
    { header: 'Due', render: request => <DueDate dueAt={request.dueAt} /> },
    {
      header: 'Actions',
      kind: 'actions',
      render: request => (
        <Button
          variant="default"
          size="xs"
          c="red"
          onClick={() => onComplete(request)}
        >
          Erase data…
        </Button>
      ),
    },
  ];
}
