import { Badge } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ClassFilter, SearchInput } from '../../components/Filters';
import { NoMatches } from '../../components/NoMatches';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { PersonLabel } from '../../components/PersonLabel';
import { usePaging } from '../../hooks/usePaging';
import {
  classLevelFilterSchema,
  hasActiveFilter,
  useUrlFilters,
} from '../../hooks/useUrlFilters';
import { formatDate } from '../../utils/formatDate';

const FILTER_SCHEMAS = {
  search: z.string(),
  classLevel: classLevelFilterSchema,
};

const COLUMNS: Column<Schemas['AdminStudentSummary']>[] = [
  {
    header: 'Student',
    kind: 'title',
    width: '40%',
    render: ({ name, identifier }) => (
      <PersonLabel name={name} subtitle={identifier} />
    ),
  },
  { header: 'Class', render: student => student.classLevel },
  {
    header: 'School',
    kind: 'text',
    render: ({ school, city, state }) => (
      <CellText primary={school} secondary={`${city}, ${state}`} />
    ),
  },
  {
    header: 'Joined',
    render: ({ createdAt, deletionRequestId }) => (
      <CellText
        primary={formatDate(createdAt)}
        secondary={
          deletionRequestId && <Badge color="red">Deletion pending</Badge>
        }
      />
    ),
  },
];

export function StudentListPage(): ReactElement {
  const [filters, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  const studentsQuery = api.useQuery(
    'get',
    '/admin/students',
    { params: { query: { ...filters, ...paging.query } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Page
      title="Students"
      subtitle="Look up a student to see their exams or correct their class. The newest come first."
    >
      <PagedTable
        label="Students"
        query={studentsQuery}
        paging={paging}
        columns={COLUMNS}
        getRowKey={student => student.id}
        getRowLink={student => student.id}
        toolbar={
          <>
            <SearchInput
              label="Search students"
              placeholder="Name, school, mobile number or email"
              value={filters.search}
              onChange={search => setFilters({ search })}
            />
            <ClassFilter
              value={filters.classLevel}
              onChange={classLevel => setFilters({ classLevel })}
            />
          </>
        }
        emptyState={
          hasActiveFilter(filters) ? (
            <NoMatches title="No students match" />
          ) : (
            <EmptyState
              icon={Users}
              title="No students yet"
              message="Students appear here when they sign up in the app."
            />
          )
        }
      />
    </Page>
  );
}
