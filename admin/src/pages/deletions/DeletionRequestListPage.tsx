import { SegmentedControl } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { usePaging } from '../../hooks/usePaging';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { listKeys, listOptions } from '../../utils/options';
import { CompleteDeletionDialog } from './CompleteDeletionDialog';
import {
  CLOSED_REQUEST_COLUMNS,
  listPendingRequestColumns,
} from './deletionColumns';

const STATUSES = {
  pending: {
    label: 'Pending',
    emptyMessage: 'A guardian’s request appears here with its due date.',
  },
  completed: {
    label: 'Completed',
    emptyMessage: 'A completed request is kept here, without any name.',
  },
  withdrawn: {
    label: 'Withdrawn',
    emptyMessage: 'A guardian can withdraw a request until it is completed.',
  },
};

const FILTER_SCHEMAS = { status: z.enum(listKeys(STATUSES)) };

export function DeletionRequestListPage(): ReactElement {
  const [{ status = 'pending' }, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  const [selectedRequest, setSelectedRequest] = useState<
    Schemas['AdminDeletionRequest'] | null
  >(null);
  const requestsQuery = api.useQuery('get', '/admin/deletion-requests', {
    params: { query: { status, ...paging.query } },
  });
  return (
    <Page
      title="Deletion requests"
      subtitle="Each request must be completed within 30 days. Of the open ones, the most urgent come first."
    >
      <PagedTable
        label="Deletion requests"
        query={requestsQuery}
        paging={paging}
        columns={
          status === 'pending'
            ? listPendingRequestColumns(setSelectedRequest)
            : CLOSED_REQUEST_COLUMNS
        }
        getRowKey={request => request.id}
        toolbar={
          <SegmentedControl
            aria-label="Filter by status"
            data={listOptions(STATUSES)}
            value={status}
            onChange={value => setFilters({ status: value })}
          />
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            color="green"
            title={`No ${status} requests`}
            message={STATUSES[status].emptyMessage}
          />
        }
      />
      {selectedRequest && (
        <CompleteDeletionDialog
          request={selectedRequest}
          onClose={() => setSelectedRequest(null)}
        />
      )}
    </Page>
  );
}
