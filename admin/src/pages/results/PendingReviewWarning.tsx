import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { Callout } from '../../components/Callout';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../utils/formatNumber';

export function PendingReviewWarning({
  sessionId,
}: {
  sessionId: string;
}): ReactNode {
  const summaryQuery = api.useQuery('get', '/admin/proctoring/sessions/{id}', {
    params: { path: { id: sessionId } },
  });
  return (
    <QueryView query={summaryQuery} skeleton={null}>
      {({ pendingCount }) =>
        pendingCount > 0 && (
          <Callout tone="warning">
            {formatCount(
              pendingCount,
              'flagged attempt has',
              'flagged attempts have',
            )}{' '}
            no verdict, and will be ranked.{' '}
            <Anchor component={Link} to={`/proctoring/${sessionId}`} fw={700}>
              Review flags
            </Anchor>
          </Callout>
        )
      }
    </QueryView>
  );
}
