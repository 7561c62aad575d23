import {
  Anchor,
  Card,
  Group,
  Skeleton,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { capitalizeText, joinParts } from '../../utils/formatText';
import { describeFlag } from './flags';
import { LateUploadCallout } from './LateUploadCallout';
import { SnapshotTimeline } from './SnapshotTimeline';
import { useAttemptReview } from './useAttemptReview';
import type { ReviewQueue } from './useReviewQueue';
import { VerdictActions } from './VerdictActions';

const VERDICT_TONES = { cleared: 'success', disqualified: 'error' } as const;

function AttemptHeader({
  review,
}: {
  review: Schemas['AttemptReview'];
}): ReactElement {
  const {
    studentName,
    school,
    city,
    score,
    devices,
    snapshotCount,
    expectedSnapshotCount,
    flags,
  } = review;
  const deviceModels = devices
    .map(({ deviceModel }) => deviceModel ?? 'Unknown device')
    .join(', then ');
  return (
    <div>
      <Group justify="space-between" gap={4}>
        <Title order={2}>{studentName}</Title>
        <Text size="xs" c="dimmed">
          {joinParts(
            deviceModels,
            snapshotCount < expectedSnapshotCount
              ? `${snapshotCount} of ${formatCount(expectedSnapshotCount, 'snapshot')}`
              : formatCount(snapshotCount, 'snapshot'),
          )}
        </Text>
      </Group>
      <Group gap={4} mt={4}>
        <Text size="xs" c="dimmed" mr="auto">
          {joinParts(score !== null && `Score ${score}`, school, city)}
        </Text>
        {flags.map(flag => (
          <StatusBadge key={flag.type} {...describeFlag(flag)} />
        ))}
      </Group>
    </div>
  );
}

function VerdictCallout({
  review,
}: {
  review: Schemas['AttemptReview'];
}): ReactNode {
  if (!review.verdict) {
    return null;
  }
  const { verdict, reviewerName, reviewedAt, reason } = review.verdict;
  const isOutdated = review.reviewStatus === 'pending';
  return (
    <Callout
      tone={isOutdated ? 'warning' : VERDICT_TONES[verdict]}
      title={`${capitalizeText(verdict)} by ${reviewerName} on ${formatDateTime(reviewedAt)}`}
    >
      {reason}
      {isOutdated && (
        <Text fw={700}>That review didn’t include the newest flags.</Text>
      )}
    </Callout>
  );
}

function AttemptSkeleton(): ReactElement {
  return (
    <Stack role="progressbar" aria-label="Loading">
      <Skeleton height={48} width="45%" />
      <Skeleton height={230} />
      <Skeleton height={14} />
      <Skeleton height={64} mb={90} />
    </Stack>
  );
}

export function AttemptPanel({
  attemptId,
  queue,
}: {
  attemptId: string;
  queue: ReviewQueue;
}): ReactElement {
  const reviewQuery = useAttemptReview(attemptId);
  return (
    <Card component="section" aria-label="Attempt under review">
      <QueryView query={reviewQuery} skeleton={<AttemptSkeleton />}>
        {review => (
          <Stack gap="sm" flex={1} justify="space-between">
            <Stack gap="sm">
              <AttemptHeader review={review} />
              <VerdictCallout review={review} />
              <LateUploadCallout review={review} />
              {review.sharedAccountAttempts.map(other => (
                <Callout key={other.attemptId} tone="info">
                  <Anchor
                    component={Link}
                    to={queue.getAttemptLink(other.attemptId)}
                  >
                    {other.studentName}
                  </Anchor>{' '}
                  sat this session from the same account
                  {other.score !== null && `, and scored ${other.score}`}.
                </Callout>
              ))}
              <SnapshotTimeline review={review} />
            </Stack>
            <VerdictActions review={review} onNext={queue.selectNextAttempt} />
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}
