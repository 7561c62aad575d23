import { Group, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { SelectFilter } from '../../components/Filters';
import { NoMatches } from '../../components/NoMatches';
import { PagedTable } from '../../components/PagedTable';
import { StatusBadge } from '../../components/StatusBadge';
import { hasActiveFilter } from '../../hooks/useUrlFilters';
import { listOptions } from '../../utils/options';
import { describeFlag, FLAG_TYPES } from './flags';
import { STATUS_FILTERS, type ReviewQueue } from './useReviewQueue';
import { useShortcuts } from './useShortcuts';

const COLUMNS: Column<Schemas['ReviewQueueItem']>[] = [
  { header: 'Student', render: item => <b>{item.studentName}</b> },
  { header: 'Score', render: item => item.score ?? '–' },
  {
    header: 'Main flag',
    render: ({ flags: [mainFlag, ...otherFlags] }) => (
      <Group gap={4} wrap="nowrap" mih={26}>
        {mainFlag ? <StatusBadge {...describeFlag(mainFlag)} /> : '–'}
        {otherFlags.length > 0 && (
          <Text size="xs" c="dimmed">
            +{otherFlags.length}
          </Text>
        )}
      </Group>
    ),
  },
];

export function ReviewQueueTable({
  queue,
}: {
  queue: ReviewQueue;
}): ReactElement {
  const { filters, setFilters } = queue;
  useShortcuts({
    j: () => queue.moveSelection(1),
    k: () => queue.moveSelection(-1),
  });
  return (
    <PagedTable
      label="Review queue"
      query={queue.query}
      paging={queue.paging}
      isCompact
      columns={COLUMNS}
      getRowKey={item => item.attemptId}
      getRowLink={item => queue.getAttemptLink(item.attemptId)}
      selectedRowKey={queue.selectedAttemptId}
      toolbar={
        <>
          <SelectFilter
            label="Filter by verdict"
            allLabel="To review"
            options={listOptions(STATUS_FILTERS)}
            value={filters.status}
            onChange={status => setFilters({ status })}
          />
          <SelectFilter
            label="Filter by flag"
            allLabel="All flags"
            options={listOptions(FLAG_TYPES)}
            value={filters.flag}
            onChange={flag => setFilters({ flag })}
          />
        </>
      }
      emptyState={
        hasActiveFilter(filters) ? (
          <NoMatches title="No attempts match" />
        ) : (
          <EmptyState
            icon={CircleCheck}
            color="green"
            title="Nothing left to review"
            message="Every flagged attempt has a verdict."
          />
        )
      }
    />
  );
}
