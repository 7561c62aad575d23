import { Badge } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ScanFace } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, MAX_PAGE_SIZE } from '../../api/client';
import type { ListPage, Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ExamLabel } from '../../components/ExamLabel';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { PublicationBadge } from '../../components/PublicationBadge';
import { usePaging } from '../../hooks/usePaging';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';

const COLUMNS: Column<Schemas['ReviewSession']>[] = [
  {
    header: 'Session',
    kind: 'title',
    render: ({ examCode, examTitle, classLevel, startsAt, proctored }) => (
      <ExamLabel
        examCode={examCode}
        title={examTitle}
        subtitle={joinParts(
          formatClassLevel(classLevel),
          formatDate(startsAt),
          !proctored && 'Unproctored',
        )}
      />
    ),
  },
  {
    header: 'Attempts',
    align: 'right',
    render: session => formatNumber(session.attemptCount),
  },
  {
    header: 'Flagged',
    align: 'right',
    render: session => formatNumber(session.flaggedCount),
  },
  {
    header: 'Review',
    render: ({ pendingCount }) =>
      pendingCount > 0 ? (
        <Badge color="red">{formatNumber(pendingCount)} left</Badge>
      ) : (
        <Badge>None left</Badge>
      ),
  },
  {
    header: 'Results',
    render: session => <PublicationBadge session={session} />,
  },
];

/** Sessions with attempts left to review come first, in the order in which their results publish. */
function sortByUrgency({
  items,
  nextCursor,
}: ListPage<Schemas['ReviewSession']>): ListPage<Schemas['ReviewSession']> {
  const pendingSessions = items
    .filter(session => session.pendingCount > 0)
    .sort((first, second) => first.resultsAt.localeCompare(second.resultsAt));
  const reviewedSessions = items.filter(session => session.pendingCount === 0);
  return { items: [...pendingSessions, ...reviewedSessions], nextCursor };
}

export function ReviewSessionListPage(): ReactElement {
  const paging = usePaging(MAX_PAGE_SIZE);
  const sessionsQuery = api.useQuery(
    'get',
    '/admin/proctoring/sessions',
    { params: { query: paging.query } },
    { placeholderData: keepPreviousData, select: sortByUrgency },
  );
  return (
    <Page
      title="Proctoring"
      subtitle="Review each session’s flagged attempts before its results publish. The most urgent come first."
    >
      <PagedTable
        label="Sessions"
        query={sessionsQuery}
        paging={paging}
        columns={COLUMNS}
        getRowKey={session => session.id}
        getRowLink={session => session.id}
        emptyState={
          <EmptyState
            icon={ScanFace}
            title="Nothing to review yet"
            message="A session appears here once it has started."
          />
        }
      />
    </Page>
  );
}
