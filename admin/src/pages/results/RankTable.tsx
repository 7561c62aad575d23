import { Badge, Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { SearchInput, SelectFilter } from '../../components/Filters';
import { PagedTable } from '../../components/PagedTable';
import { StudentLink } from '../../components/StudentLink';
import { usePaging } from '../../hooks/usePaging';
import { hasActiveFilter, useUrlFilters } from '../../hooks/useUrlFilters';
import { formatNumber, formatPercentile } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { listKeys, listOptions } from '../../utils/options';

type CandidateResult = Schemas['CandidateResult'];

const SHOW_FILTERS = {
  changed: { label: 'Changed in this version' },
  underReview: { label: 'Late upload to review' },
  disqualified: { label: 'Disqualified' },
};

const FILTER_SCHEMAS = {
  search: z.string(),
  show: z.enum(listKeys(SHOW_FILTERS)),
};

function formatOptionalNumber(value: number | null): string {
  return value === null ? '–' : formatNumber(value);
}

function RevisedNumber({
  value,
  previousValue,
}: {
  value: number | null;
  previousValue: number | null;
}): ReactElement {
  return (
    <CellText
      primary={formatOptionalNumber(value)}
      secondary={
        previousValue !== null &&
        previousValue !== value &&
        `was\u00A0${formatNumber(previousValue)}`
      }
      isBold
    />
  );
}

function renderStatus({ status, award }: CandidateResult): ReactNode {
  if (status === 'ranked') {
    return award === 'merit' ? (
      <Badge color="green">Merit</Badge>
    ) : (
      <Badge>Ranked</Badge>
    );
  }
  return (
    <Badge color={status === 'disqualified' ? 'red' : 'yellow'}>
      {SHOW_FILTERS[status].label}
    </Badge>
  );
}

const COLUMNS: Column<CandidateResult>[] = [
  {
    header: 'Rank',
    render: result => (
      <RevisedNumber
        value={result.rankNational}
        previousValue={result.previousRankNational}
      />
    ),
  },
  {
    header: 'Student',
    kind: 'title',
    render: ({ studentId, studentName, school, city, state }) => (
      <CellText
        primary={
          studentId && studentName ? (
            <StudentLink id={studentId} name={studentName} />
          ) : (
            'Deleted student'
          )
        }
        secondary={joinParts(school, city, state)}
      />
    ),
  },
  {
    header: 'Score',
    align: 'right',
    render: result => (
      <RevisedNumber
        value={result.score}
        previousValue={result.previousScore}
      />
    ),
  },
  {
    header: 'Percentile',
    align: 'right',
    render: ({ percentile }) =>
      percentile === null ? '–' : formatPercentile(percentile),
  },
  {
    header: 'State rank',
    align: 'right',
    render: result => formatOptionalNumber(result.rankState),
  },
  {
    header: 'Class rank',
    align: 'right',
    render: result => formatOptionalNumber(result.rankClass),
  },
  { header: 'Status', render: renderStatus },
];

export function RankTable({ versionId }: { versionId: string }): ReactElement {
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  const ranksQuery = api.useQuery(
    'get',
    '/admin/result-versions/{id}/candidates',
    {
      params: {
        path: { id: versionId },
        query: { ...filters, ...paging.query },
      },
    },
    // A replaced preview is deleted, so refetching it would fail.
    { staleTime: 'static', gcTime: 0, placeholderData: keepPreviousData },
  );
  return (
    <PagedTable
      label="Ranks"
      query={ranksQuery}
      paging={paging}
      columns={COLUMNS}
      getRowKey={result => result.attemptId}
      toolbar={
        <>
          <SearchInput
            label="Search by name"
            value={filters.search}
            onChange={search => setFilters({ search })}
          />
          <SelectFilter
            label="Filter by status"
            allLabel="All students"
            options={listOptions(SHOW_FILTERS)}
            value={filters.show}
            onChange={show => setFilters({ show })}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No students match"
          message="Only attempts that have ended are listed."
          action={
            hasActiveFilter(filters) && (
              <Button
                variant="default"
                onClick={() =>
                  setFilters({ search: undefined, show: undefined })
                }
              >
                Clear filters
              </Button>
            )
          }
        />
      }
    />
  );
}
