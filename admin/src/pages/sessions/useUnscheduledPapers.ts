import type { UseQueryResult } from '@tanstack/react-query';
import { api, MAX_PAGE_SIZE } from '../../api/client';
import type { Schemas } from '../../api/types';

/** The exam's papers that no session uses yet. */
export function useUnscheduledPapers(
  examId: string,
): UseQueryResult<Schemas['AdminPaperSummary'][], unknown> {
  return api.useQuery(
    'get',
    '/admin/papers',
    { params: { query: { examId, kind: 'exam', limit: MAX_PAGE_SIZE } } },
    {
      enabled: examId !== '',
      select: ({ items }) =>
        items.filter(({ sessionId }) => sessionId === null),
    },
  );
}
