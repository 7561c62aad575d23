import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { QueryState } from '../hooks/queries/combineQueries';
import { ErrorState } from './ErrorState';
import { LoadingView } from './LoadingView';
import { ScreenLayoutContext } from './screenLayout';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The loading or failed state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton,
}: Omit<QueryViewProps<unknown>, 'children'>): ReactElement {
  const { isScrollable, paddingBottom } = useContext(ScreenLayoutContext);
  if (!query.error) {
    return <LoadingView>{skeleton}</LoadingView>;
  }
  const errorState = (
    <ErrorState
      error={query.error}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
    />
  );
  return isScrollable ? (
    errorState
  ) : (
    <ScrollView contentContainerStyle={[styles.error, { paddingBottom }]}>
      {errorState}
    </ScrollView>
  );
}

/** Shows cached data even when a refetch has failed. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    <>{children(query.data)}</>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
});
