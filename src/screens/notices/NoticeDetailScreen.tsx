import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoticeArticle } from '../../components/notices/NoticeArticle';
import { OtherNotices } from '../../components/notices/OtherNotices';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useNotice, useNotices } from '../../hooks/queries/useNotices';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api';
import { useBreakpoint } from '../../theme';

export function NoticeDetailScreen({
  navigation,
  route,
}: RootScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { isMedium } = useBreakpoint();
  const { noticeId } = route.params;
  const noticeQuery = useNotice(noticeId);
  // The list holds each notice in full, so a listed notice also opens offline.
  const listedNotice = useNotices().data?.items.find(
    ({ id }) => id === noticeId,
  );
  const notice = noticeQuery.data ?? listedNotice;

  function renderContent(): ReactElement {
    if (hasErrorCode(noticeQuery.error, 'not_found', 'invalid_request')) {
      return (
        <EmptyState
          icon={BellOff}
          title={t('notices.missing.title')}
          message={t('notices.missing.message')}
          action={{
            label: t('notices.seeAll'),
            onPress: () => navigation.popTo('NoticeList'),
          }}
        />
      );
    }
    return notice ? (
      <>
        <NoticeArticle notice={notice} />
        {isMedium && <OtherNotices currentNoticeId={noticeId} />}
      </>
    ) : (
      <QueryFallback query={noticeQuery} skeleton={<Skeleton height={260} />} />
    );
  }

  return (
    <Screen
      title={t('navigation.titles.NoticeDetail')}
      width="reading"
      contentKey={noticeId}
      onRefresh={noticeQuery.refetch}
    >
      {renderContent()}
    </Screen>
  );
}
