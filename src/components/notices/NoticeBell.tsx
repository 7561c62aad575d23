import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../hooks/queries/useNotices';
import { IconButton } from '../IconButton';

export function NoticeBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotices().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      variant="outlined"
      label={
        unreadCount > 0
          ? t('notices.bellLabel', { unreadCount })
          : t('navigation.titles.NoticeList')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('NoticeList')}
    />
  );
}
