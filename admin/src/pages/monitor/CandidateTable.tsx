import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { SearchInput, SelectFilter } from '../../components/Filters';
import { NoMatches } from '../../components/NoMatches';
import { PagedTable } from '../../components/PagedTable';
import { usePaging } from '../../hooks/usePaging';
import { hasActiveFilter, useUrlFilters } from '../../hooks/useUrlFilters';
import { listKeys, listOptions } from '../../utils/options';
import { listCandidateColumns } from './candidateColumns';
import { CANDIDATE_STATUSES } from './candidateStatuses';
import { ExtraTimeDialog, ReopenDialog } from './timeDialogs';
import { MONITOR_REFETCH_INTERVAL_MS } from './useMonitorCounts';

type Candidate = Schemas['Candidate'];

const STATUS_FILTERS = { ...CANDIDATE_STATUSES, flagged: { label: 'Flagged' } };
const FILTER_SCHEMAS = {
  search: z.string(),
  status: z.enum(listKeys(STATUS_FILTERS)),
};

function createActionColumn(
  onSelect: (candidate: Candidate) => void,
): Column<Candidate> {
  return {
    header: 'Actions',
    kind: 'actions',
    render: candidate =>
      candidate.status !== 'absent' && (
        <Button variant="default" size="xs" onClick={() => onSelect(candidate)}>
          {candidate.status === 'submitted' ? 'Reopen…' : 'Extra time…'}
        </Button>
      ),
  };
}

export function CandidateTable({
  session,
}: {
  session: Schemas['StaffExamSession'];
}): ReactElement {
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  // Held here and not in its row, which a poll can remove while the dialog is open.
  const [selectedCandidate, setSelectedCandidate] = useState<Candidate | null>(
    null,
  );
  const candidatesQuery = api.useQuery(
    'get',
    '/admin/sessions/{id}/candidates',
    {
      params: {
        path: { id: session.id },
        query: { ...filters, ...paging.query },
      },
    },
    {
      placeholderData: keepPreviousData,
      refetchInterval: MONITOR_REFETCH_INTERVAL_MS,
    },
  );
  const columns = listCandidateColumns(session.id);

  function closeDialog(): void {
    setSelectedCandidate(null);
  }

  function renderDialog(candidate: Candidate): ReactElement {
    return candidate.status === 'submitted' && candidate.attemptId ? (
      <ReopenDialog
        attemptId={candidate.attemptId}
        studentName={candidate.name}
        onClose={closeDialog}
      />
    ) : (
      <ExtraTimeDialog
        sessionId={session.id}
        candidate={candidate}
        onClose={closeDialog}
      />
    );
  }

  return (
    <>
      <PagedTable
        label="Candidates"
        query={candidatesQuery}
        paging={paging}
        columns={
          session.phase === 'published'
            ? columns
            : [...columns, createActionColumn(setSelectedCandidate)]
        }
        getRowKey={candidate => candidate.enrolmentId}
        toolbar={
          <>
            <SearchInput
              label="Search students"
              placeholder="Name, school, mobile number or email"
              value={filters.search}
              onChange={search => setFilters({ search })}
            />
            <SelectFilter
              label="Filter by status"
              allLabel="All statuses"
              options={listOptions(STATUS_FILTERS)}
              value={filters.status}
              onChange={status => setFilters({ status })}
            />
          </>
        }
        emptyState={
          hasActiveFilter(filters) ? (
            <NoMatches title="No students match" />
          ) : (
            <EmptyState
              icon={Users}
              title="Nobody has enrolled"
              message="Students appear here as they enrol from the app."
            />
          )
        }
      />
      {selectedCandidate && renderDialog(selectedCandidate)}
    </>
  );
}
