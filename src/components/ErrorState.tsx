import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/errorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? TriangleAlert : WifiOff}
      badgeColor={isOnline ? 'orange' : 'navy'}
      title={t(isOnline ? 'errors.loadFailed' : 'errors.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('errors.notCached')}
      action={{
        label: t('common.retry'),
        icon: RotateCcw,
        isBusy: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
