import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasStorageFailure, useSaveStatus } from '../../hooks/useAttempt';
import { Banner } from '../Banner';
import { Callout } from '../Callout';
import { SignInPrompt } from './SignInPrompt';

/** Shows `fallback` while saving works normally. */
export function SaveAlerts({
  fallback,
}: {
  fallback: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const status = useSaveStatus();
  const hasStorageFailure = useHasStorageFailure();
  if (!hasStorageFailure && (status === 'saved' || status === 'saving')) {
    return <>{fallback}</>;
  }
  return (
    <>
      {hasStorageFailure && (
        <Callout tone="error" message={t('attempt.save.storageFailed')} />
      )}
      {/* The banner promises that answers are safe, which needs working storage. */}
      {status === 'offline' && !hasStorageFailure && (
        <Banner
          icon={WifiOff}
          message={t('attempt.save.offline')}
          isSingleLine
        />
      )}
      {status === 'refused' && (
        <Callout tone="error" message={t('attempt.save.refused')} />
      )}
      {status === 'signInRequired' && <SignInPrompt />}
    </>
  );
}
