import { useNavigation } from '@react-navigation/native';
import AppWindow from 'lucide-react-native/icons/app-window';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt, useOpenAttempt } from '../../hooks/useAttempt';
import type { RootNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import type { LocalAttempt } from '../../services/attempts/types';
import { showToast } from '../../store/toastStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingView } from '../LoadingView';
import { QuestionSkeleton } from '../questions/QuestionSkeleton';
import { Screen } from '../Screen';

interface AttemptGateProps {
  attemptId: string;
  /** The phase that `children` shows. */
  expectedPhase: 'playing' | 'submitted';
  children: (attempt: LocalAttempt, paper: Schemas['Paper']) => ReactNode;
}

/** Opens an attempt, and moves between the Player and Submitted screens as its phase changes. */
export function AttemptGate({
  attemptId,
  expectedPhase,
  children,
}: AttemptGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { status, error, retry } = useOpenAttempt(attemptId);
  const phase = useAttempt(state =>
    state.attempt?.id === attemptId ? state.phase : 'idle',
  );
  const attempt = useAttempt(state => state.attempt);
  const paper = useAttempt(state => state.paper);

  useEffect(() => {
    if (expectedPhase === 'playing' && phase === 'submitted') {
      navigation.replace('Submitted', { attemptId });
    } else if (expectedPhase === 'submitted' && phase === 'playing') {
      showToast(t('attempt.player.reopened'), 'info');
      navigation.replace('Player', { attemptId });
    }
  }, [attemptId, expectedPhase, navigation, phase, t]);

  if (phase === expectedPhase && attempt && paper) {
    return <>{children(attempt, paper)}</>;
  }

  const homeButton = {
    label: t('attempt.backToHome'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
  const enrolmentId = attempt?.enrolmentId;
  if (phase === 'takenOver' && enrolmentId) {
    return (
      <Screen hasBackButton={false}>
        <EmptyState
          icon={MonitorSmartphone}
          headingLevel={1}
          title={t('attempt.takenOver.title')}
          message={t('attempt.takenOver.message')}
          action={homeButton}
        >
          <Button
            label={t('attempt.takenOver.continueHere')}
            variant="secondary"
            onPress={() => navigation.replace('PreExam', { enrolmentId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (status === 'openElsewhere') {
    return (
      <Screen hasBackButton={false}>
        <EmptyState
          icon={AppWindow}
          headingLevel={1}
          title={t('attempt.otherTab.title')}
          message={t('attempt.otherTab.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        >
          <Button {...homeButton} variant="secondary" />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('attempt.title')} background="plain" width="reading">
      {status === 'failed' ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <LoadingView>
          <QuestionSkeleton />
        </LoadingView>
      )}
    </Screen>
  );
}
