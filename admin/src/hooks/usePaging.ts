import { useSearchParams } from 'react-router';

export const CURSOR_PARAM = 'cursor';

export interface Paging {
  /** Spread into the request's query. */
  query: { cursor?: string; limit: number };
  pageIndex: number;
  showNextPage(nextCursor: string): void;
  showPreviousPage(): void;
}

/** Keeps the cursor of each visited page in the URL, so that Back and a reload return to the same page. */
export function usePaging(pageSize = 25): Paging {
  const [searchParams, setSearchParams] = useSearchParams();
  const cursors = searchParams.get(CURSOR_PARAM)?.split(',') ?? [];

  function setCursors(nextCursors: string[]): void {
    const nextParams = new URLSearchParams(searchParams);
    if (nextCursors.length > 0) {
      nextParams.set(CURSOR_PARAM, nextCursors.join(','));
    } else {
      nextParams.delete(CURSOR_PARAM);
    }
    setSearchParams(nextParams, { replace: true });
  }

  return {
    query: { cursor: cursors.at(-1), limit: pageSize },
    pageIndex: cursors.length,
    showNextPage: nextCursor => setCursors([...cursors, nextCursor]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}
