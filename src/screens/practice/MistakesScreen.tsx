import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { MistakeList } from '../../components/mistakes/MistakeList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useMistakeSets } from '../../hooks/queries/useMistakes';
import type { RootScreenProps } from '../../navigation/types';

export function MistakesScreen({
  route,
  navigation,
}: RootScreenProps<'Mistakes'>): ReactElement {
  const { t } = useTranslation();
  const examId = route.params?.examId;
  const query = useMistakeSets(examId);
  const skeleton = (
    <>
      <Skeleton height={160} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen
      title={t('navigation.titles.Mistakes')}
      width="reading"
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {mistakeSets =>
          mistakeSets.length > 0 ? (
            <MistakeList
              mistakeSets={mistakeSets}
              onPractise={attemptId =>
                navigation.navigate('MistakePractice', { examId, attemptId })
              }
            />
          ) : (
            <EmptyState
              icon={Check}
              badgeColor="green"
              title={t('results.mistakes.emptyTitle')}
              message={t('results.mistakes.emptyMessage')}
              action={{
                label: t('results.list.startPractice'),
                onPress: () =>
                  navigation.popTo('Tabs', {
                    screen: 'Practice',
                    params: { examId },
                  }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
