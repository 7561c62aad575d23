import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { AttemptGate } from '../../components/player/AttemptGate';
import { SignInPrompt } from '../../components/player/SignInPrompt';
import {
  SubmissionHeadline,
  type SubmissionStatus,
} from '../../components/player/SubmissionHeadline';
import { SubmissionReceipt } from '../../components/player/SubmissionReceipt';
import { Screen } from '../../components/Screen';
import {
  useAttempt,
  useHasStorageFailure,
  useSaveStatus,
} from '../../hooks/useAttempt';
import { translateExamText } from '../../i18n/examText';
import type { RootNavigation, RootScreenProps } from '../../navigation/types';
import type { LocalAttempt } from '../../services/attempts/types';
import { formatDate } from '../../utils/formatDate';

function SubmittedActions({
  attempt,
  status,
}: {
  attempt: LocalAttempt;
  status: SubmissionStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isMock = attempt.kind === 'mock';
  return (
    <>
      {isMock && (
        <Button
          label={t('attempt.submitted.seeAnalysis')}
          isDisabled={!attempt.finalizedAt}
          onPress={() =>
            navigation.replace('Analysis', { attemptId: attempt.id })
          }
        />
      )}
      <Button
        label={t('attempt.backToHome')}
        variant={isMock ? 'secondary' : 'primary'}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      {status === 'refused' && !isMock && (
        <Button
          label={t('attempt.submitted.getHelp')}
          variant="secondary"
          onPress={() => navigation.navigate('Help')}
        />
      )}
    </>
  );
}

function SubmittedAttempt({
  attempt,
}: {
  attempt: LocalAttempt;
}): ReactElement | null {
  const { t } = useTranslation();
  const submission = useAttempt(state => state.submission);
  const saveStatus = useSaveStatus();
  const hasStorageFailure = useHasStorageFailure();
  if (!submission) {
    return null;
  }
  const deliveryStatus = submission.isConfirmed ? 'confirmed' : 'pending';
  const status = saveStatus === 'refused' ? 'refused' : deliveryStatus;
  return (
    <Screen
      hasBackButton={false}
      width="form"
      contentStyle={styles.content}
      footer={<SubmittedActions attempt={attempt} status={status} />}
    >
      <SubmissionHeadline
        status={status}
        reason={submission.reason}
        attemptTitle={translateExamText(attempt.title)}
      />
      {status === 'pending' && (
        <>
          {hasStorageFailure && (
            <Callout tone="error" message={t('attempt.save.storageFailed')} />
          )}
          {saveStatus === 'signInRequired' && <SignInPrompt />}
          {saveStatus === 'offline' && (
            <Callout
              tone="warning"
              icon={WifiOff}
              title={t('attempt.submitted.offlineTitle')}
              message={t('attempt.submitted.offlineMessage')}
            />
          )}
        </>
      )}
      <SubmissionReceipt
        attempt={attempt}
        status={status}
        submittedAt={submission.submittedAt}
      />
      {status === 'confirmed' && attempt.resultsAt !== null && (
        <Callout
          icon={Trophy}
          title={t('attempt.submitted.resultsTitle', {
            date: formatDate(attempt.resultsAt),
          })}
          message={t('attempt.submitted.resultsMessage')}
        />
      )}
    </Screen>
  );
}

export function SubmittedScreen({
  route,
}: RootScreenProps<'Submitted'>): ReactElement {
  return (
    <AttemptGate attemptId={route.params.attemptId} expectedPhase="submitted">
      {attempt => <SubmittedAttempt attempt={attempt} />}
    </AttemptGate>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
