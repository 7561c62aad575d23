import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../hooks/queries/useNotices';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { NoticeRow } from './NoticeRow';

const MAX_ROW_COUNT = 4;

/** The latest notices other than `currentNoticeId`. Renders nothing without one. */
export function OtherNotices({
  currentNoticeId,
}: {
  currentNoticeId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const notices = useNotices().data?.items ?? [];
  const otherNotices = notices.filter(({ id }) => id !== currentNoticeId);
  if (otherNotices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('notices.others')} />
      <ListCard>
        {otherNotices.slice(0, MAX_ROW_COUNT).map(notice => (
          <NoticeRow key={notice.id} notice={notice} hasExcerpt />
        ))}
      </ListCard>
    </>
  );
}
