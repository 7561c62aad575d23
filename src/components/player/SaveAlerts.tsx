import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasStorageFailure, useSaveStatus } from '../../hooks/useAttempt';
import { Banner } from '../Banner';
import { Callout } from '../Callout';
import { SignInPrompt } from './SignInPrompt';

export function SaveAlerts(): ReactElement {
  const { t } = useTranslation();
  const status = useSaveStatus();
  const hasStorageFailure = useHasStorageFailure();
  return (
    <>
      {hasStorageFailure && (
        <Callout tone="error" message={t('attempt.save.storageFailed')} />
      )}
      {/* The banner promises that answers are safe, which needs working storage. */}
      {status === 'offline' && !hasStorageFailure && (
        <Banner icon={WifiOff} message={t('attempt.save.offline')} />
      )}
      {status === 'refused' && (
        <Callout tone="error" message={t('attempt.save.refused')} />
      )}
      {status === 'signInRequired' && <SignInPrompt />}
    </>
  );
}
