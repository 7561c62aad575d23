import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useIsTestOpen } from '../../hooks/useIsTestOpen';
import { useBreakpoint } from '../../theme';
import { Dialog } from '../Dialog';
import { SignInForm } from './SignInForm';
import { UnsentAnswersWarning } from './UnsentAnswersWarning';

/** Outside a test, an expired session must end in a sign-in or a sign-out, so the dialog cannot be dismissed. */
export function SessionExpiredPrompt(): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAccount(state => state.isSessionExpired);
  const signOut = useAccount(state => state.signOut);
  const isTestOpen = useIsTestOpen();
  const { isShort } = useBreakpoint();
  return (
    <Dialog
      isVisible={isSessionExpired && !isTestOpen}
      onClose={() => {}}
      icon={isShort ? undefined : LogIn}
      title={t('auth.expired.title')}
      message={t(
        isShort ? 'auth.expired.shortMessage' : 'auth.expired.message',
      )}
    >
      <UnsentAnswersWarning />
      <SignInForm
        link={{
          label: t('settings.signOut.device.action'),
          onPress: () => signOut(),
        }}
      />
    </Dialog>
  );
}
