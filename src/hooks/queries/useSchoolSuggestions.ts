import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api';
import { useDebouncedValue } from '../useDebouncedValue';
import { useApi } from '../useRuntime';

const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_MS = 300;

export function useSchoolSuggestions(
  state: Schemas['IndianState'] | undefined,
  text: string,
): Schemas['School'][] {
  const api = useApi();
  const search = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const query =
    state && search.length >= MIN_SEARCH_LENGTH ? { state, search } : null;
  const { data } = useQuery({
    queryKey: ['schools', query],
    queryFn: query ? () => api.get('/schools', { query }) : skipToken,
    placeholderData: keepPreviousData,
    persister: undefined,
  });
  return query && data ? data.items : [];
}
