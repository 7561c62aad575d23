import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { SignInForm } from './SignInForm';

interface SessionExpiredSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** The sign-in form over a running test. */
export function SessionExpiredSheet({
  visible,
  onClose,
}: SessionExpiredSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAccount(state => state.isSessionExpired);
  return (
    <Sheet
      isVisible={visible && isSessionExpired}
      onClose={onClose}
      title={t('auth.expired.title')}
    >
      <AppText color="secondaryText">{t('auth.expired.duringTest')}</AppText>
      <SignInForm />
    </Sheet>
  );
}
