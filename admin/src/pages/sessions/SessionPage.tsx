import { Button } from '@mantine/core';
import { Activity, ChartColumn, ScanFace } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { CardSkeleton } from '../../components/Skeletons';
import { StatusBadge } from '../../components/StatusBadge';
import { formatClassLevel } from '../../utils/classLevels';
import { formatCount } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { PHASES } from './sessionColumns';
import { SessionForm } from './SessionForm';
import { useRouteSession } from './useRouteSession';

interface SessionProps {
  session: Schemas['StaffExamSession'];
}

function SessionActions({
  session: { id, hasAttempts },
}: SessionProps): ReactElement {
  return (
    <>
      <Button
        component={Link}
        to={`/monitor/${id}`}
        variant="default"
        leftSection={<Activity size={16} />}
      >
        Monitor
      </Button>
      {hasAttempts && (
        <>
          <Button
            component={Link}
            to={`/proctoring/${id}`}
            variant="default"
            leftSection={<ScanFace size={16} />}
          >
            Review flags
          </Button>
          <Button
            component={Link}
            to={`/results/${id}`}
            variant="default"
            leftSection={<ChartColumn size={16} />}
          >
            See results
          </Button>
        </>
      )}
    </>
  );
}

function SessionCallout({
  session: { phase, hasAttempts, paper },
}: SessionProps): ReactNode {
  if (phase === 'published') {
    return (
      <Callout tone="info">
        The results are published, so this session can’t be changed.
      </Callout>
    );
  }
  if (hasAttempts) {
    return (
      <Callout tone="info">
        Students have started, so the paper, start, duration and proctoring are
        fixed. Give extra time in the live monitor.
      </Callout>
    );
  }
  return (
    !paper?.publishedAt && (
      <Callout tone="warning">
        Nobody can start until this session{' '}
        {paper ? 'has its paper published' : 'has a published paper'}.
      </Callout>
    )
  );
}

export function SessionPage(): ReactElement {
  const sessionQuery = useRouteSession();
  return (
    <PageQueryView query={sessionQuery}>
      {session => (
        <Page
          title={session.exam.title}
          subtitle={joinParts(
            formatClassLevel(session.classLevel),
            `${formatCount(session.enrolmentCount, 'student')} enrolled`,
          )}
          parent={{ label: 'Sessions', to: '/sessions' }}
          status={<StatusBadge {...PHASES[session.phase]} />}
          actions={<SessionActions session={session} />}
        >
          <SessionCallout session={session} />
          {/* The form copies its initial values once, so it must not start from a cached response. */}
          {sessionQuery.isFetchedAfterMount ? (
            <SessionForm session={session} />
          ) : (
            <CardSkeleton />
          )}
        </Page>
      )}
    </PageQueryView>
  );
}
