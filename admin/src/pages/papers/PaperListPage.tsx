import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { FileText, Plus, Upload } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { ExamLabel } from '../../components/ExamLabel';
import {
  ClassFilter,
  ExamFilter,
  SearchInput,
  SelectFilter,
} from '../../components/Filters';
import { NoMatches } from '../../components/NoMatches';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { usePaging } from '../../hooks/usePaging';
import { hasActiveFilter } from '../../hooks/useUrlFilters';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { joinParts } from '../../utils/formatText';
import { KIND_LABELS, KIND_OPTIONS } from './paperLabels';
import { PaperStatusBadge } from './PaperStatusBadge';
import { NewPaperDialog } from './settings/NewPaperDialog';
import { usePaperFilters } from './usePaperFilters';

const COLUMNS: Column<Schemas['AdminPaperSummary']>[] = [
  {
    header: 'Paper',
    kind: 'title',
    width: '38%',
    render: paper => (
      <ExamLabel
        examCode={paper.examCode}
        title={paper.title}
        subtitle={joinParts(
          paper.examTitle,
          formatClassLevel(paper.classLevel),
        )}
      />
    ),
  },
  {
    header: 'Type',
    width: 116,
    render: paper => (
      <CellText
        primary={KIND_LABELS[paper.kind]}
        secondary={paper.durationMinutes && `${paper.durationMinutes} min`}
      />
    ),
  },
  {
    header: 'Questions',
    align: 'right',
    render: paper => formatNumber(paper.questionCount),
  },
  {
    header: 'Marks',
    align: 'right',
    render: paper => formatNumber(paper.maxScore),
  },
  { header: 'Status', render: paper => <PaperStatusBadge paper={paper} /> },
  {
    header: 'Created',
    render: paper => formatDate(paper.createdAt),
  },
];

export function PaperListPage(): ReactElement {
  const { search } = useLocation();
  const [filters, setFilters] = usePaperFilters();
  const paging = usePaging();
  const [isCreating, newPaperDialog] = useDisclosure();
  const papersQuery = api.useQuery(
    'get',
    '/admin/papers',
    { params: { query: { ...filters, ...paging.query } } },
    { placeholderData: keepPreviousData },
  );

  const toolbar = (
    <>
      <SearchInput
        label="Search by title"
        value={filters.search}
        onChange={text => setFilters({ search: text })}
      />
      <ExamFilter
        value={filters.examId}
        onChange={examId => setFilters({ examId })}
      />
      <ClassFilter
        value={filters.classLevel}
        onChange={classLevel => setFilters({ classLevel })}
      />
      <SelectFilter
        label="Filter by type"
        allLabel="All types"
        options={KIND_OPTIONS}
        value={filters.kind}
        onChange={kind => setFilters({ kind })}
      />
      <SelectFilter
        label="Filter by status"
        allLabel="Any status"
        options={[
          { value: 'draft', label: 'Draft' },
          { value: 'published', label: 'Published' },
        ]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
    </>
  );
  const emptyState = hasActiveFilter(filters) ? (
    <NoMatches title="No papers match" />
  ) : (
    <EmptyState
      icon={FileText}
      title="No papers yet"
      message="Write a paper here, or import the questions that you already have."
      action={
        <Button onClick={newPaperDialog.open}>Write the first paper</Button>
      }
    />
  );

  return (
    <Page
      title="Papers"
      subtitle="Sample sets, mock tests and exam papers"
      actions={
        <>
          <Button
            variant="default"
            component={Link}
            to={{ pathname: '/papers/import', search }}
            leftSection={<Upload size={16} />}
          >
            Import questions
          </Button>
          <Button
            leftSection={<Plus size={16} />}
            onClick={newPaperDialog.open}
          >
            New paper
          </Button>
        </>
      }
    >
      <PagedTable
        label="Papers"
        query={papersQuery}
        paging={paging}
        columns={COLUMNS}
        getRowKey={paper => paper.id}
        getRowLink={paper => `/papers/${paper.id}`}
        toolbar={toolbar}
        emptyState={emptyState}
      />
      {isCreating && <NewPaperDialog onClose={newPaperDialog.close} />}
    </Page>
  );
}
