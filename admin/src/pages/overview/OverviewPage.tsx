import { Button, Card } from '@mantine/core';
import { Award } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { StatCard, StatGrid } from '../../components/StatCard';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDateTime } from '../../utils/formatDate';
import { PendingTasksCard } from './PendingTasksCard';
import { ReadinessGrid } from './ReadinessGrid';
import { isFullyReady } from './readinessSteps';

function NoExams(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={Award}
        title="Start your first season"
        message="Add an exam, then its syllabus, papers and sessions. This page will track what is left."
        action={
          <Button component={Link} to="/exams">
            Set up exams
          </Button>
        }
      />
    </Card>
  );
}

export function OverviewPage(): ReactElement {
  const now = useServerTime();
  const overviewQuery = api.useQuery('get', '/admin/overview');
  const examsQuery = api.useQuery('get', '/admin/exams');
  const { data } = overviewQuery;
  return (
    <Page title="Overview" subtitle={formatDateTime(now)}>
      <StatGrid>
        <StatCard label="Students" value={data?.studentCount} />
        <StatCard
          label="Upcoming enrolments"
          value={data?.upcomingEnrolmentCount}
        />
        <StatCard
          label="In an exam now"
          value={data?.attemptsInProgressCount}
        />
        <StatCard
          label="Exam classes ready"
          value={
            data &&
            `${data.readiness.filter(isFullyReady).length} of ${data.readiness.length}`
          }
        />
      </StatGrid>
      <QueryView query={overviewQuery}>
        {overview => (
          <>
            <PendingTasksCard overview={overview} />
            <QueryView query={examsQuery}>
              {({ items }) =>
                items.length > 0 ? (
                  <ReadinessGrid exams={items} readiness={overview.readiness} />
                ) : (
                  <NoExams />
                )
              }
            </QueryView>
          </>
        )}
      </QueryView>
    </Page>
  );
}
