import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../hooks/queries/useNotices';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { NoticeRow } from './NoticeRow';

const MAX_ROW_COUNT = 2;

/** Renders nothing until there is a notice. */
export function LatestNotices(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useNotices().data?.items ?? [];
  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('notices.latest')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('notices.seeAll'),
          onPress: () => navigation.navigate('NoticeList'),
        }}
      />
      <ListCard>
        {notices.slice(0, MAX_ROW_COUNT).map(notice => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </ListCard>
    </>
  );
}
