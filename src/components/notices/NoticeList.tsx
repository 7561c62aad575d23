import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { NoticeRow } from './NoticeRow';
import { PermissionCard } from './PermissionCard';

interface NoticeListProps {
  notices: Schemas['Notice'][];
  onEndReached: () => void;
}

export function NoticeList({
  notices,
  onEndReached,
}: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ScreenList
      data={notices}
      keyExtractor={notice => notice.id}
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <NoticeRow notice={item} hasExcerpt />
        </Card>
      )}
      ListHeaderComponent={<PermissionCard />}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title={t('notices.empty.title')}
          message={t('notices.empty.message')}
          action={{
            label: t('home.empty.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
          }}
        />
      }
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
