import { Anchor, Button, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ScrollText } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { DateTimeCell } from '../../components/DateTimeCell';
import { DetailList } from '../../components/DetailList';
import { Dialog } from '../../components/dialogs/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { usePaging } from '../../hooks/usePaging';
import { hasActiveFilter, useUrlFilters } from '../../hooks/useUrlFilters';
import { parseIstInputValue } from '../../utils/formatDate';
import { AUDIT_FILTER_SCHEMAS, AuditFilters } from './AuditFilters';
import {
  describeAction,
  describeTarget,
  getTargetPath,
  listDetails,
} from './auditLabels';

type AuditEntry = Schemas['AuditEntry'];

function EntrySummary({ entry }: { entry: AuditEntry }): ReactElement {
  const target = describeTarget(entry);
  const targetPath = getTargetPath(entry);
  const { reason } = entry.details;
  const targetLink = target && targetPath && (
    <Anchor component={Link} to={targetPath} c="dimmed">
      {target}
    </Anchor>
  );
  return (
    <>
      <CellText
        primary={describeAction(entry.action)}
        secondary={targetLink || target}
        isBold
      />
      {typeof reason === 'string' && <Text size="xs">“{reason}”</Text>}
    </>
  );
}

function listColumns(
  onShowDetails: (entry: AuditEntry) => void,
): Column<AuditEntry>[] {
  return [
    {
      header: 'When',
      width: 150,
      render: ({ at }) => <DateTimeCell instant={at} hasSeconds />,
    },
    {
      header: 'Who',
      kind: 'text',
      render: ({ staff }) => (
        <CellText
          primary={staff?.name ?? 'Padak'}
          secondary={staff?.email ?? 'A job or a server command'}
        />
      ),
    },
    {
      header: 'What',
      kind: 'title',
      width: '40%',
      render: entry => <EntrySummary entry={entry} />,
    },
    {
      header: 'Details',
      kind: 'actions',
      render: entry =>
        listDetails(entry.details).length > 0 && (
          <Button
            variant="default"
            size="xs"
            onClick={() => onShowDetails(entry)}
          >
            Details
          </Button>
        ),
    },
  ];
}

/** A date input reports the years 0002, 0020 and 0202 while 2027 is typed; those select no range. */
function getDayRange(date: string | undefined): { from?: string; to?: string } {
  return date?.startsWith('2')
    ? {
        from: parseIstInputValue(`${date}T00:00`),
        to: parseIstInputValue(`${date}T24:00`),
      }
    : {};
}

export function AuditLogPage(): ReactElement {
  const [filters, setFilters] = useUrlFilters(AUDIT_FILTER_SCHEMAS);
  const paging = usePaging();
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const { date, ...otherFilters } = filters;
  const entriesQuery = api.useQuery(
    'get',
    '/admin/audit-entries',
    {
      params: {
        query: { ...otherFilters, ...getDayRange(date), ...paging.query },
      },
    },
    { placeholderData: keepPreviousData },
  );
  return (
    <Page
      title="Audit log"
      subtitle="Every change by staff, and every look at a student’s snapshots. The newest come first."
    >
      <PagedTable
        label="Audit log"
        query={entriesQuery}
        paging={paging}
        columns={listColumns(setOpenEntry)}
        getRowKey={entry => entry.id}
        toolbar={<AuditFilters filters={filters} onChange={setFilters} />}
        emptyState={
          hasActiveFilter(filters) ? (
            <NoMatches title="No entries match" />
          ) : (
            <EmptyState
              icon={ScrollText}
              title="Nothing has happened yet"
              message="Each change appears here with who made it, when and why."
            />
          )
        }
      />
      {openEntry && (
        <Dialog
          title={describeAction(openEntry.action)}
          onClose={() => setOpenEntry(null)}
        >
          <DetailList details={listDetails(openEntry.details)} />
        </Dialog>
      )}
    </Page>
  );
}
