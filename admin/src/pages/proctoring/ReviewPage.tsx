import { Group, Kbd } from '@mantine/core';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { PublicationBadge } from '../../components/PublicationBadge';
import { PageQueryView } from '../../components/QueryView';
import { CardSkeleton } from '../../components/Skeletons';
import { StatCard, StatGrid } from '../../components/StatCard';
import { useRouteParam } from '../../hooks/useRouteParam';
import { formatSession } from '../../utils/formatSession';
import { AttemptPanel } from './AttemptPanel';
import classes from './Review.module.css';
import { ReviewQueueTable } from './ReviewQueueTable';
import { useReviewQueue } from './useReviewQueue';

const SHORTCUTS = [
  { keys: ['C'], action: 'Clear and next' },
  { keys: ['D'], action: 'Disqualify' },
  { keys: ['J', 'K'], action: 'Next and previous student' },
  { keys: ['←', '→'], action: 'Snapshots' },
];

function ShortcutLegend(): ReactElement {
  return (
    <Group
      visibleFrom="sm"
      justify="flex-end"
      gap="lg"
      fz="xs"
      c="dimmed"
      mt={-4}
    >
      {SHORTCUTS.map(({ keys, action }) => (
        <Group key={action} gap={6}>
          {keys.map(key => (
            <Kbd key={key}>{key}</Kbd>
          ))}
          {action}
        </Group>
      ))}
    </Group>
  );
}

export function ReviewPage(): ReactElement {
  const sessionId = useRouteParam('sessionId');
  const summaryQuery = api.useQuery('get', '/admin/proctoring/sessions/{id}', {
    params: { path: { id: sessionId } },
  });
  const queue = useReviewQueue(sessionId);
  const attemptId = queue.selectedAttemptId;
  return (
    <PageQueryView query={summaryQuery}>
      {summary => (
        <Page
          title="Proctoring review"
          subtitle={formatSession(summary.examTitle, summary)}
          status={<PublicationBadge session={summary} />}
        >
          <StatGrid>
            <StatCard label="Attempts" value={summary.attemptCount} />
            <StatCard label="Flagged" value={summary.flaggedCount} />
            <StatCard label="Left to review" value={summary.pendingCount} />
            <StatCard
              label="Flagged in the top 100"
              value={summary.flaggedTopCount}
            />
          </StatGrid>
          {summary.resultsPublishedAt && (
            <Callout tone="info">
              These results are published. A new verdict reaches students when
              an administrator republishes them.
            </Callout>
          )}
          <div className={classes.layout}>
            <ReviewQueueTable queue={queue} />
            {attemptId ? (
              <AttemptPanel
                key={attemptId}
                attemptId={attemptId}
                queue={queue}
              />
            ) : (
              queue.query.isPending && <CardSkeleton />
            )}
          </div>
          {attemptId && <ShortcutLegend />}
        </Page>
      )}
    </PageQueryView>
  );
}
