import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/client';
import type { ListPage, Schemas } from '../../api/types';
import { usePaging, type Paging } from '../../hooks/usePaging';
import { useUrlFilters, type Filters } from '../../hooks/useUrlFilters';
import { listKeys } from '../../utils/options';
import { FLAG_TYPES } from './flags';

const PAGE_SIZE = 9;
const NAVIGATE_OPTIONS = { replace: true, preventScrollReset: true };

/** Without a status filter, the queue holds the attempts that are left to review. */
export const STATUS_FILTERS = {
  cleared: { label: 'Cleared' },
  disqualified: { label: 'Disqualified' },
  unflagged: { label: 'Not flagged' },
};

const FILTER_SCHEMAS = {
  status: z.enum(listKeys(STATUS_FILTERS)),
  flag: z.enum(listKeys(FLAG_TYPES)),
};

type QueueFilters = Filters<typeof FILTER_SCHEMAS>;

export interface ReviewQueue {
  query: UseQueryResult<ListPage<Schemas['ReviewQueueItem']>, unknown>;
  paging: Paging;
  filters: QueueFilters;
  selectedAttemptId: string | undefined;
  setFilters(changes: QueueFilters): void;
  getAttemptLink(attemptId: string): string;
  moveSelection(offset: number): void;
  /** Reloads the queue after a verdict, and selects the attempt that now follows. */
  selectNextAttempt(): Promise<void>;
}

export function useReviewQueue(sessionId: string): ReviewQueue {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const [{ attemptId: urlAttemptId, ...filters }, setParams] = useUrlFilters({
    ...FILTER_SCHEMAS,
    attemptId: z.uuid(),
  });
  const paging = usePaging(PAGE_SIZE);
  // A cached page could select an attempt that has left the queue.
  const query = api.useQuery(
    'get',
    '/admin/proctoring/sessions/{id}/queue',
    {
      params: {
        path: { id: sessionId },
        query: { ...filters, ...paging.query },
      },
    },
    { gcTime: 0 },
  );
  const attemptIds = query.data?.items.map(item => item.attemptId) ?? [];
  const selectedAttemptId = urlAttemptId ?? attemptIds[0];
  const selectedIndex = attemptIds.findIndex(
    attemptId => attemptId === selectedAttemptId,
  );

  function getAttemptLink(attemptId: string): string {
    return `?${new URLSearchParams({ ...Object.fromEntries(searchParams), attemptId })}`;
  }

  // The selection is stored in the URL, so that a refetch never replaces the attempt under review.
  const initialLink =
    selectedAttemptId && !urlAttemptId
      ? getAttemptLink(selectedAttemptId)
      : null;
  useEffect(() => {
    if (initialLink) {
      void navigate(initialLink, NAVIGATE_OPTIONS);
    }
  }, [initialLink, navigate]);

  return {
    query,
    paging,
    filters,
    selectedAttemptId,
    getAttemptLink,
    setFilters: changes => setParams({ ...changes, attemptId: undefined }),
    moveSelection(offset) {
      const attemptId = attemptIds[selectedIndex + offset];
      if (attemptId) {
        void navigate(getAttemptLink(attemptId), {
          ...NAVIGATE_OPTIONS,
          flushSync: true,
        });
      }
    },
    async selectNextAttempt() {
      const { data } = await query.refetch({ cancelRefetch: false });
      // The reviewer may have opened another attempt or page during the requests.
      if (
        new URLSearchParams(window.location.search).get('attemptId') !==
        selectedAttemptId
      ) {
        return;
      }
      const otherItems =
        data?.items.filter(item => item.attemptId !== selectedAttemptId) ?? [];
      const nextItem = otherItems[selectedIndex] ?? otherItems[0];
      if (nextItem) {
        await navigate(getAttemptLink(nextItem.attemptId), {
          ...NAVIGATE_OPTIONS,
          flushSync: true,
        });
      } else if (paging.pageIndex > 0) {
        setParams({ attemptId: undefined });
      }
    },
  };
}
