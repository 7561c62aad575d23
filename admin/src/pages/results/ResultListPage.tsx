import { Badge } from '@mantine/core';
import { ChartColumn } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Page } from '../../components/Page';
import { PublicationBadge } from '../../components/PublicationBadge';
import {
  enrolledColumn,
  examColumn,
  startColumn,
  type SessionColumn,
} from '../sessions/sessionColumns';
import { SessionTable } from '../sessions/SessionTable';

function createStatusColumn(
  pendingRepublications: Schemas['PendingRepublication'][],
): SessionColumn {
  return {
    header: 'Status',
    render: session => {
      if (!session.hasAttempts) {
        return <Badge>No attempts</Badge>;
      }
      return pendingRepublications.some(
        ({ sessionId }) => sessionId === session.id,
      ) ? (
        <Badge color="red">Changes to republish</Badge>
      ) : (
        <PublicationBadge session={session} />
      );
    },
  };
}

export function ResultListPage(): ReactElement {
  const republicationsQuery = api.useQuery(
    'get',
    '/admin/pending-republications',
  );
  return (
    <Page
      title="Results"
      subtitle="Preview a session’s results, check its keys, and hold or republish them."
    >
      <SessionTable
        hidesUpcoming
        columns={[
          examColumn,
          startColumn,
          enrolledColumn,
          createStatusColumn(republicationsQuery.data?.items ?? []),
        ]}
        emptyState={{
          icon: ChartColumn,
          title: 'No results yet',
          message: 'A session appears here once it has started.',
        }}
      />
    </Page>
  );
}
