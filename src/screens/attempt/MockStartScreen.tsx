import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { MockInstructions } from '../../components/player/MockInstructions';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { usePaper } from '../../hooks/queries/usePaper';
import { useAttempt } from '../../hooks/useAttempt';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessage';
import { translateExamText } from '../../i18n/examText';
import type { RootScreenProps } from '../../navigation/types';

export function MockStartScreen({
  navigation,
  route,
}: RootScreenProps<'MockStart'>): ReactElement {
  const { t } = useTranslation();
  const { paperId } = route.params;
  const isOnline = useIsOnline();
  const paperQuery = usePaper(paperId);
  const startMutation = useMutation({
    mutationFn: useAttempt(state => state.startMock),
  });

  function startMock(): void {
    startMutation.mutate(paperId, {
      onSuccess: attempt =>
        navigation.replace('Player', { attemptId: attempt.id }),
    });
  }

  const footer = (
    <>
      {startMutation.isError && (
        <Callout tone="error" message={getErrorMessage(startMutation.error)} />
      )}
      {!isOnline && (
        <AppText align="center">{t('attempt.mockStart.offlineNote')}</AppText>
      )}
      <Button
        label={t('attempt.mockStart.start')}
        isBusy={startMutation.isPending}
        onPress={startMock}
      />
    </>
  );

  return (
    <Screen
      title={
        paperQuery.data
          ? translateExamText(paperQuery.data.title)
          : t('navigation.titles.MockStart')
      }
      width="reading"
      footer={paperQuery.data && footer}
    >
      <QueryView
        query={paperQuery}
        skeleton={
          <>
            <Skeleton height={76} />
            <ListSkeleton />
          </>
        }
      >
        {paper => <MockInstructions paper={paper} />}
      </QueryView>
    </Screen>
  );
}
