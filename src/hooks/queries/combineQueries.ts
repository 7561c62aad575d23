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
