import { Button, Card, Divider, Group, Loader, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { ListPage } from '../api/types';
import type { Paging } from '../hooks/usePaging';
import { DataTable, type DataTableProps } from './DataTable';
import classes from './PagedTable.module.css';
import { QueryView } from './QueryView';
import { RowsSkeleton } from './Skeletons';

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: UseQueryResult<ListPage<Row>, unknown>;
  /** Omitted for a list that always fits one page. */
  paging?: Paging;
  /** Search and filters. */
  toolbar?: ReactNode;
  emptyState: ReactNode;
}

/** A card with a list query's table, in each of its states. */
export function PagedTable<Row>({
  query,
  paging,
  toolbar,
  emptyState,
  ...tableProps
}: PagedTableProps<Row>): ReactElement {
  const nextCursor = query.data?.nextCursor;
  return (
    <Card
      padding={0}
      className={classes.card}
      aria-busy={query.isPlaceholderData}
    >
      {toolbar && (
        <Group gap="xs" p="md" pb="xs" className={classes.toolbar}>
          {toolbar}
          {query.isPlaceholderData && <Loader size="xs" visibleFrom="xs" />}
        </Group>
      )}
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable {...tableProps} rows={items} />
          ) : (
            emptyState
          )
        }
      </QueryView>
      {paging && (paging.pageIndex > 0 || nextCursor) && (
        <>
          <Divider mt="auto" />
          <Group gap="xs" px="md" py="sm">
            <Text size="xs" c="dimmed" mr="auto">
              Page {paging.pageIndex + 1}
            </Text>
            <Button
              variant="default"
              size="xs"
              aria-label="Previous page"
              leftSection={<ChevronLeft size={16} />}
              disabled={paging.pageIndex === 0}
              onClick={paging.showPreviousPage}
            >
              Previous
            </Button>
            <Button
              variant="default"
              size="xs"
              aria-label="Next page"
              rightSection={<ChevronRight size={16} />}
              disabled={!nextCursor || query.isPlaceholderData}
              onClick={() => nextCursor && paging.showNextPage(nextCursor)}
            >
              Next
            </Button>
          </Group>
        </>
      )}
    </Card>
  );
}
