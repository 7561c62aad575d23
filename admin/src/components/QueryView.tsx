import { Button, Card } from '@mantine/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { CloudOff, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { getProblemMessage } from '../api/problemMessages';
import { formatTime } from '../utils/formatDate';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';
import { NotFoundPage } from './MessagePages';
import { Page } from './Page';
import classes from './QueryView.module.css';
import { CardSkeleton, PageSkeleton } from './Skeletons';

interface FailedQueryProps {
  query: UseQueryResult<unknown, unknown>;
}

function StaleWarning({ query }: FailedQueryProps): ReactElement {
  const queryClient = useQueryClient();

  /** Includes the queries whose warnings this one hides. */
  function refetchFailedQueries(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  return (
    <Callout
      tone="warning"
      className={classes.staleWarning}
      action={
        <Button
          variant="default"
          size="xs"
          loading={query.isFetching}
          onClick={refetchFailedQueries}
        >
          Retry
        </Button>
      }
    >
      Not updated since {formatTime(query.dataUpdatedAt)} IST.{' '}
      {getProblemMessage(query.error)}
    </Callout>
  );
}

function LoadFailure({ query }: FailedQueryProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        icon={hasErrorCode(query.error, 'not_found') ? SearchX : CloudOff}
        color="red"
        title="This didn’t load"
        message={getProblemMessage(query.error)}
        action={
          <Button loading={query.isFetching} onClick={() => query.refetch()}>
            Retry
          </Button>
        }
      />
    </div>
  );
}

export function LoadFailurePage({ query }: FailedQueryProps): ReactElement {
  return (
    <Page title="Something went wrong">
      <Card>
        <LoadFailure query={query} />
      </Card>
    </Page>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, failed and loaded states. A failed refetch keeps the content mounted, under a warning. */
export function QueryView<Data>({
  query,
  skeleton = <CardSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        {query.isError && <StaleWarning query={query} />}
        {children(query.data)}
      </>
    );
  }
  return query.isError ? <LoadFailure query={query} /> : skeleton;
}

/** A QueryView for the resource that the URL names. Its children render the whole Page. */
export function PageQueryView<Data>({
  query,
  children,
}: Omit<QueryViewProps<Data>, 'skeleton'>): ReactElement {
  if (query.isLoadingError) {
    return hasErrorCode(query.error, 'not_found', 'invalid_request') ? (
      <NotFoundPage />
    ) : (
      <LoadFailurePage query={query} />
    );
  }
  return (
    <QueryView query={query} skeleton={<PageSkeleton />}>
      {children}
    </QueryView>
  );
}
