import {
  Button,
  Group,
  SegmentedControl,
  Text,
  ThemeIcon,
} from '@mantine/core';
import { Megaphone, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { CellText } from '../../components/CellText';
import type { Column } from '../../components/DataTable';
import { DateTimeCell } from '../../components/DateTimeCell';
import { EmptyState } from '../../components/EmptyState';
import { ExamIcon } from '../../components/ExamLabel';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { StatusBadge } from '../../components/StatusBadge';
import { usePaging } from '../../hooks/usePaging';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { listKeys, listOptions } from '../../utils/options';
import { describeAudience, getNoticeStatus } from './noticeLabels';

const SOURCES = {
  staff: {
    label: 'Written by staff',
    emptyMessage: 'Tell students about dates, new mocks or a change of plan.',
  },
  automatic: {
    label: 'Automatic',
    emptyMessage:
      'Padak sends one when results publish or change, and when a session moves or is cancelled.',
  },
};

const FILTER_SCHEMAS = { source: z.enum(listKeys(SOURCES)) };

const COLUMNS: Column<Schemas['StaffNotice']>[] = [
  {
    header: 'Notice',
    kind: 'title',
    width: '50%',
    render: ({ title, body, exam }) => (
      <Group gap="sm" wrap="nowrap">
        {exam ? (
          <ExamIcon examCode={exam.code} />
        ) : (
          <ThemeIcon size={36} radius={11} variant="light" color="yellow">
            <Megaphone size={18} />
          </ThemeIcon>
        )}
        <CellText
          primary={title}
          secondary={
            <Text inherit lineClamp={1}>
              {body}
            </Text>
          }
          isBold
        />
      </Group>
    ),
  },
  { header: 'Audience', kind: 'text', render: describeAudience },
  {
    header: 'Time',
    width: 130,
    render: ({ publishedAt }) => <DateTimeCell instant={publishedAt} />,
  },
  {
    header: 'Status',
    render: notice => <StatusBadge {...getNoticeStatus(notice)} />,
  },
];

export function NoticeListPage(): ReactElement {
  const [{ source = 'staff' }, setFilters] = useUrlFilters(FILTER_SCHEMAS);
  const paging = usePaging();
  const noticesQuery = api.useQuery('get', '/admin/notices', {
    params: { query: { source, ...paging.query } },
  });
  return (
    <Page
      title="Notices"
      subtitle="Students read them in the app, and get each as a notification."
      actions={
        <Button
          component={Link}
          to="/notices/new"
          leftSection={<Plus size={16} />}
        >
          New notice
        </Button>
      }
    >
      <PagedTable
        label="Notices"
        query={noticesQuery}
        paging={paging}
        columns={COLUMNS}
        getRowKey={notice => notice.id}
        getRowLink={notice => `/notices/${notice.id}`}
        toolbar={
          <SegmentedControl
            aria-label="Filter by source"
            data={listOptions(SOURCES)}
            value={source}
            onChange={value => setFilters({ source: value })}
          />
        }
        emptyState={
          <EmptyState
            icon={Megaphone}
            title="No notices yet"
            message={SOURCES[source].emptyMessage}
            action={
              source === 'staff' && (
                <Button component={Link} to="/notices/new">
                  Write the first notice
                </Button>
              )
            }
          />
        }
      />
    </Page>
  );
}
