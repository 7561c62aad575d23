import type { ReactElement } from 'react';
import { api } from '../../api/client';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { CardSkeleton } from '../../components/Skeletons';
import { StatusBadge } from '../../components/StatusBadge';
import { useRouteParam } from '../../hooks/useRouteParam';
import { formatDateTime } from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';
import { NoticeForm } from './NoticeForm';
import { describeAudience, getNoticeStatus } from './noticeLabels';

export function NoticePage(): ReactElement {
  const id = useRouteParam('noticeId');
  const noticeQuery = api.useQuery('get', '/admin/notices/{id}', {
    params: { path: { id } },
  });
  return (
    <PageQueryView query={noticeQuery}>
      {notice => (
        <Page
          title="Edit notice"
          subtitle={joinParts(
            describeAudience(notice),
            formatDateTime(notice.publishedAt),
          )}
          parent={{ label: 'Notices', to: '/notices' }}
          status={<StatusBadge {...getNoticeStatus(notice)} />}
        >
          {/* The form copies its initial values once, so it must not start from a cached response. */}
          {noticeQuery.isFetchedAfterMount ? (
            <NoticeForm key={id} notice={notice} />
          ) : (
            <CardSkeleton />
          )}
        </Page>
      )}
    </PageQueryView>
  );
}
