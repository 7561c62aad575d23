import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from './ErrorState';
import { LoadingView } from './LoadingView';
import { ScreenLayoutContext } from './screenLayout';

/** The part of a react-query result that `QueryView` reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Merges queries into one whose `data` is defined once all of theirs is. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, query]) => query);
  const pendingStates = states.filter(query => query.data === undefined);
  const data = Object.fromEntries(
    entries.map(([name, query]) => [name, query.data]),
  );
  return {
    data: pendingStates.length === 0 ? (data as Data) : undefined,
    error: pendingStates.find(query => query.error)?.error,
    isFetching: states.some(query => query.isFetching),
    refetch: () => Promise.all(states.map(query => query.refetch())),
  };
}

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
