import { Grid, Stack, Text, Timeline as MantineTimeline } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { SectionCard } from '../../components/SectionCard';
import { formatDateTime } from '../../utils/formatDate';
import { OfflineAnswersWarning } from './OfflineAnswersWarning';
import type { Timeline } from './schedule';

function TimelineSummary({ timeline }: { timeline: Timeline }): ReactElement {
  const milestones = [
    { label: 'Enrolment closes', instant: timeline.enrolmentClosesAt },
    { label: 'Students can start', instant: timeline.startsAt },
    { label: 'The start window closes', instant: timeline.windowEndsAt },
    { label: 'The last student’s time is up', instant: timeline.lastDeadline },
    ...(timeline.resultsAt === null
      ? []
      : [{ label: 'Results publish', instant: timeline.resultsAt }]),
  ].sort((first, second) => first.instant - second.instant);
  return (
    <>
      <MantineTimeline active={milestones.length} bulletSize={14} lineWidth={2}>
        {milestones.map(({ label, instant }) => (
          <MantineTimeline.Item key={label} title={label} fz="sm">
            <Text size="xs" c="dimmed">
              {formatDateTime(instant)}
            </Text>
          </MantineTimeline.Item>
        ))}
      </MantineTimeline>
      <OfflineAnswersWarning {...timeline} />
    </>
  );
}

interface SessionFormLayoutProps {
  timeline: Timeline | null;
  /** The submit button and its failure. */
  footer: ReactNode;
  children: ReactNode;
}

/** The fields, beside a timeline of the schedule that they describe. */
export function SessionFormLayout({
  timeline,
  footer,
  children,
}: SessionFormLayoutProps): ReactElement {
  return (
    <Grid align="flex-start">
      <Grid.Col span={{ base: 12, sm: 7, lg: 8 }}>
        <Stack>{children}</Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, sm: 5, lg: 4 }} pos="sticky" top={16}>
        <SectionCard title="Timeline">
          {timeline ? (
            <TimelineSummary timeline={timeline} />
          ) : (
            <Text c="dimmed">Enter the start to see how the day unfolds.</Text>
          )}
          {footer && <Stack gap="xs">{footer}</Stack>}
        </SectionCard>
      </Grid.Col>
    </Grid>
  );
}
