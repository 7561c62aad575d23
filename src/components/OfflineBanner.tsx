import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner icon={WifiOff} message={t('common.offline')} />
  );
}
