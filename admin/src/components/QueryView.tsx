import { Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { getProblemMessage } from '../api/problemMessages';
import { formatTime } from '../utils/formatDate';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';
import { NotFoundPage } from './MessagePages';
import { CardSkeleton, PageSkeleton } from './Skeletons';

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
  const retryButton = (
    <Button
      variant="default"
      size="xs"
      loading={query.isFetching}
      onClick={() => query.refetch()}
    >
      Retry
    </Button>
  );
  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Callout tone="warning" action={retryButton}>
            Not updated since {formatTime(query.dataUpdatedAt)} IST.{' '}
            {getProblemMessage(query.error)}
          </Callout>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    const icon = hasErrorCode(query.error, 'not_found') ? SearchX : CloudOff;
    return (
      <div role="alert">
        <EmptyState
          icon={icon}
          color="red"
          title="This didn’t load"
          message={getProblemMessage(query.error)}
          action={retryButton}
        />
      </div>
    );
  }
  return skeleton;
}

/** A QueryView for the resource that the URL names. Its children render the whole Page. */
export function PageQueryView<Data>({
  query,
  children,
}: Omit<QueryViewProps<Data>, 'skeleton'>): ReactElement {
  if (
    query.data === undefined &&
    hasErrorCode(query.error, 'not_found', 'invalid_request')
  ) {
    return <NotFoundPage />;
  }
  return (
    <QueryView query={query} skeleton={<PageSkeleton />}>
      {children}
    </QueryView>
  );
}
