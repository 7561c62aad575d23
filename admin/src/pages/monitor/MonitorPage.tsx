import { Anchor, Button, Card, Group, Skeleton, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ClockPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Page } from '../../components/Page';
import { PageQueryView, QueryView } from '../../components/QueryView';
import { StatCard, StatGrid } from '../../components/StatCard';
import { StatusBadge } from '../../components/StatusBadge';
import { formatDate, formatDateTime, formatTime } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { formatSession } from '../../utils/formatSession';
import { joinParts } from '../../utils/formatText';
import { PHASES } from '../sessions/sessionColumns';
import { useRouteSession } from '../sessions/useRouteSession';
import { CandidateTable } from './CandidateTable';
import { StatusBar } from './SessionProgress';
import { ExtraTimeDialog } from './timeDialogs';
import { useMonitorCounts } from './useMonitorCounts';

type Session = Schemas['StaffExamSession'];

function describeDeadlines(
  { windowEndsAt, lastDeadline, extraMinutes }: Session,
  now: string,
): string {
  function formatInstant(instant: string): string {
    return formatDate(instant) === formatDate(now)
      ? `${formatTime(instant)} IST`
      : formatDateTime(instant);
  }

  return joinParts(
    `Last start ${formatInstant(windowEndsAt)}`,
    `Last finish ${formatInstant(lastDeadline)}`,
    extraMinutes > 0 && `${extraMinutes} min extra for everyone`,
  );
}

function MonitorSummary({ session }: { session: Session }): ReactElement {
  const countsQuery = useMonitorCounts(session.id);
  return (
    <QueryView
      query={countsQuery}
      skeleton={<Skeleton height={190} radius="lg" />}
    >
      {counts => (
        <>
          <StatGrid>
            <StatCard
              label="Enrolled"
              value={counts.enrolled}
              hint={
                counts.absent > 0
                  ? `${formatNumber(counts.absent)} absent`
                  : `${formatNumber(counts.notStarted)} not started`
              }
            />
            <StatCard
              label="In progress"
              value={counts.inProgress}
              hint="Connected and writing"
              color="blue"
            />
            <StatCard
              label="Disconnected"
              value={counts.disconnected}
              hint="Silent for 90 seconds"
              color={counts.disconnected > 0 ? 'red' : undefined}
            />
            <StatCard
              label="Submitted"
              value={counts.submitted}
              hint="Or out of time"
              color="green"
            />
            <StatCard
              label="Flagged"
              value={counts.flagged}
              hint="For proctoring review"
            />
          </StatGrid>
          <Card>
            <StatusBar counts={counts} height={14} />
            <Group justify="space-between" gap={4} mt="sm">
              <Text size="xs" c="dimmed">
                {describeDeadlines(session, counts.serverTime)} ·{' '}
                <Anchor component={Link} to={`/sessions/${session.id}`}>
                  Schedule
                </Anchor>
              </Text>
              <Text size="xs" c="dimmed">
                Updated {formatTime(counts.serverTime, { hasSeconds: true })}{' '}
                IST
              </Text>
            </Group>
          </Card>
        </>
      )}
    </QueryView>
  );
}

export function MonitorPage(): ReactElement {
  const sessionQuery = useRouteSession();
  const [isDialogOpen, dialog] = useDisclosure();
  return (
    <PageQueryView query={sessionQuery}>
      {session => (
        <Page
          title="Live monitor"
          subtitle={formatSession(session.exam.title, session)}
          parent={{ label: 'All sessions', to: '/monitor' }}
          status={<StatusBadge {...PHASES[session.phase]} />}
          actions={
            session.phase !== 'published' && (
              <Button
                leftSection={<ClockPlus size={18} />}
                onClick={dialog.open}
              >
                Extra time for everyone…
              </Button>
            )
          }
        >
          <MonitorSummary session={session} />
          <CandidateTable session={session} />
          {isDialogOpen && (
            <ExtraTimeDialog sessionId={session.id} onClose={dialog.close} />
          )}
        </Page>
      )}
    </PageQueryView>
  );
}
