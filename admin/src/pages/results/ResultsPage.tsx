import { Anchor, Button, Card } from '@mantine/core';
import { BadgeCheck, ChartColumn } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { CardSkeleton } from '../../components/Skeletons';
import { useRouteParam } from '../../hooks/useRouteParam';
import { formatDateTime } from '../../utils/formatDate';
import { formatSession } from '../../utils/formatSession';
import { OfflineAnswersWarning } from '../sessions/OfflineAnswersWarning';
import { FirstPublication } from './FirstPublication';
import { PendingReviewWarning } from './PendingReviewWarning';
import { PublicationBanner } from './PublicationBanner';
import { Republication } from './Republication';
import { ResultTabs } from './ResultTabs';
import {
  hasUnpublishedResults,
  listViewableVersions,
  needsPreview,
} from './resultVersions';
import { useSessionResults } from './useSessionResults';

interface ResultsProps {
  results: Schemas['SessionResults'];
}

function Publication({ results }: ResultsProps): ReactElement {
  const { session, activity } = results;
  const [currentVersion] = results.versions;
  if (activity === 'publishing') {
    return (
      <PublicationBanner
        title="Publishing…"
        message="Every student’s result changes at the same moment. You can leave this page."
      />
    );
  }
  if (!currentVersion?.publishedAt) {
    return (
      <>
        <FirstPublication session={session} />
        <PendingReviewWarning sessionId={session.id} />
        {!session.resultsHeld && (
          <OfflineAnswersWarning
            lastDeadline={Date.parse(session.lastDeadline)}
            resultsAt={Date.parse(session.resultsAt)}
          />
        )}
      </>
    );
  }
  if (hasUnpublishedResults(results)) {
    return <Republication results={results} />;
  }
  return (
    <PublicationBanner
      icon={BadgeCheck}
      title={`Version ${currentVersion.version} is live`}
      message={`Published on ${formatDateTime(currentVersion.publishedAt)}. Nothing has changed since.`}
    />
  );
}

function PreviewStatus({
  results,
  onRequestPreview,
}: ResultsProps & { onRequestPreview(): void }): ReactNode {
  if (results.activity === 'previewing') {
    return <Callout tone="info">Calculating the preview…</Callout>;
  }
  if (needsPreview(results) && listViewableVersions(results).length === 0) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title="No preview yet"
          message="A preview covers the attempts that have ended so far. Students don’t see it."
          action={
            <Button onClick={onRequestPreview}>Calculate a preview</Button>
          }
        />
      </Card>
    );
  }
  return (
    needsPreview(results) && (
      <Callout tone="info">
        {results.preview
          ? `Attempts or verdicts have changed since the preview of ${formatDateTime(results.preview.calculatedAt)}.`
          : 'A preview covers the attempts that have ended so far.'}{' '}
        <Anchor component="button" fw={700} onClick={onRequestPreview}>
          Calculate a preview
        </Anchor>
      </Callout>
    )
  );
}

function ResultDetails({ results }: ResultsProps): ReactNode {
  const [newestVersion] = listViewableVersions(results);
  return newestVersion ? (
    <ResultTabs results={results} newestVersion={newestVersion} />
  ) : (
    results.activity !== 'idle' && <CardSkeleton />
  );
}

export function ResultsPage(): ReactElement {
  const { query, requestPreview } = useSessionResults(
    useRouteParam('sessionId'),
  );
  return (
    <PageQueryView query={query}>
      {results => (
        <Page
          title="Results"
          subtitle={formatSession(results.session.exam.title, results.session)}
          parent={{ label: 'All sessions', to: '/results' }}
        >
          {results.session.hasAttempts ? (
            <>
              <Publication results={results} />
              <PreviewStatus
                results={results}
                onRequestPreview={requestPreview}
              />
              <ResultDetails results={results} />
            </>
          ) : (
            <Card>
              <EmptyState
                icon={ChartColumn}
                title="Nobody has sat this session"
                message="Results appear once an attempt has ended."
                action={
                  <Button
                    component={Link}
                    to={`/sessions/${results.session.id}`}
                    variant="default"
                  >
                    Open the session
                  </Button>
                }
              />
            </Card>
          )}
        </Page>
      )}
    </PageQueryView>
  );
}
