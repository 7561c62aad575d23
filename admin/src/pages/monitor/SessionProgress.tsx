import { Progress, Skeleton, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatNumber } from '../../utils/formatNumber';
import { CANDIDATE_STATUSES } from './candidateStatuses';
import { useMonitorCounts } from './useMonitorCounts';

const STARTED_STATUSES = ['submitted', 'inProgress', 'disconnected'] as const;

/** The list polls every running session, so it polls less often than one session's page. */
const LIST_REFETCH_INTERVAL_MS = 30_000;

export function StatusBar({
  counts,
  height,
}: {
  counts: Schemas['MonitorCounts'];
  height: number;
}): ReactElement {
  return (
    <Progress.Root size={height} radius="xl">
      {STARTED_STATUSES.map(status => (
        <Progress.Section
          key={status}
          aria-label={CANDIDATE_STATUSES[status].label}
          value={(100 * counts[status]) / Math.max(counts.enrolled, 1)}
          color={`${CANDIDATE_STATUSES[status].color}.5`}
        />
      ))}
    </Progress.Root>
  );
}

export function SessionProgress({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { data: counts, isError } = useMonitorCounts(
    sessionId,
    LIST_REFETCH_INTERVAL_MS,
  );
  if (isError) {
    return (
      <Text size="xs" c="red">
        Running. Its counts didn’t load.
      </Text>
    );
  }
  if (!counts) {
    return <Skeleton height={28} />;
  }
  return (
    <Stack gap={6}>
      <StatusBar counts={counts} height={8} />
      <Text size="xs" c="dimmed">
        {formatNumber(counts.inProgress)} in progress ·{' '}
        <Text span inherit c={counts.disconnected > 0 ? 'red' : undefined}>
          {formatNumber(counts.disconnected)} disconnected
        </Text>
      </Text>
    </Stack>
  );
}
