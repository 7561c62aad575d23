import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { SignInForm } from './SignInForm';

interface SessionExpiredSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The sign-in form over a running test. */
export function SessionExpiredSheet({
  isVisible,
  onClose,
}: SessionExpiredSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAccount(state => state.isSessionExpired);
  return (
    <Sheet
      isVisible={isVisible && isSessionExpired}
      onClose={onClose}
      title={t('auth.expired.title')}
    >
      <AppText color="secondaryText">{t('auth.expired.duringTest')}</AppText>
      <SignInForm />
    </Sheet>
  );
}
