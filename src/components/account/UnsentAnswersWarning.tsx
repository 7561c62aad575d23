import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnsentAnswers } from '../../hooks/useUploads';
import { Callout } from '../Callout';

export function UnsentAnswersWarning(): ReactElement | null {
  const { t } = useTranslation();
  const hasUnsentAnswers = useHasUnsentAnswers();
  return hasUnsentAnswers ? (
    <Callout
      tone="warning"
      icon={CloudOff}
      title={t('settings.unsentAnswers.title')}
      message={t('settings.unsentAnswers.message')}
    />
  ) : null;
}
