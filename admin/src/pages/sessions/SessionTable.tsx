import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import {
  ClassFilter,
  ExamFilter,
  SelectFilter,
} from '../../components/Filters';
import { NoMatches } from '../../components/NoMatches';
import { PagedTable } from '../../components/PagedTable';
import { usePaging } from '../../hooks/usePaging';
import {
  classLevelFilterSchema,
  hasActiveFilter,
  useUrlFilters,
} from '../../hooks/useUrlFilters';
import { listKeys, listOptions } from '../../utils/options';
import { PHASES, type SessionColumn } from './sessionColumns';

const REFETCH_INTERVAL_MS = 30_000;

const FILTER_SCHEMAS = {
  examId: z.uuid(),
  classLevel: classLevelFilterSchema,
  phase: z.enum(listKeys(PHASES)),
};

interface SessionTableProps {
  columns: SessionColumn[];
  hidesUpcoming?: boolean;
  emptyState: { icon: LucideIcon; title: string; message: string };
}

/** Each row links to the session's id under the current path. */
export function SessionTable({
  columns,
  hidesUpcoming,
  emptyState,
}: SessionTableProps): ReactElement {
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  const defaultPhase = hidesUpcoming ? 'started' : undefined;
  const sessionsQuery = api.useQuery(
    'get',
    '/admin/sessions',
    {
      params: {
        query: {
          ...filters,
          ...paging.query,
          phase: filters.phase ?? defaultPhase,
        },
      },
    },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS },
  );
  const phaseOptions = listOptions(PHASES).filter(
    ({ value }) => !(hidesUpcoming && value === 'upcoming'),
  );
  const scheduleButton = (
    <Button component={Link} to="/sessions/new">
      Schedule an exam
    </Button>
  );
  return (
    <PagedTable
      label="Sessions"
      query={sessionsQuery}
      paging={paging}
      columns={columns}
      getRowKey={session => session.id}
      getRowLink={session => session.id}
      toolbar={
        <>
          <ExamFilter
            value={filters.examId}
            onChange={examId => setFilters({ examId })}
          />
          <ClassFilter
            value={filters.classLevel}
            onChange={classLevel => setFilters({ classLevel })}
          />
          <SelectFilter
            label="Filter by status"
            allLabel="All statuses"
            options={phaseOptions}
            value={filters.phase}
            onChange={phase => setFilters({ phase })}
          />
        </>
      }
      emptyState={
        hasActiveFilter(filters) ? (
          <NoMatches title="No sessions match" />
        ) : (
          <EmptyState {...emptyState} action={scheduleButton} />
        )
      }
    />
  );
}
