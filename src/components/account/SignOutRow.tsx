import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut, type SignOutScope } from '../../hooks/queries/useSignOut';
import { getErrorMessage } from '../../i18n/errorMessage';
import { Callout } from '../Callout';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { UnsentAnswersWarning } from './UnsentAnswersWarning';

const ICONS = { device: LogOut, everywhere: MonitorSmartphone };

export function SignOutRow({
  scope = 'device',
}: {
  scope?: SignOutScope;
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMutation = useSignOut(scope);
  return (
    <>
      <ListRow
        icon={ICONS[scope]}
        title={t(`settings.signOut.${scope}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onHidden={signOutMutation.reset}
        icon={ICONS[scope]}
        title={t(`settings.signOut.${scope}.title`)}
        message={t(`settings.signOut.${scope}.message`)}
        confirmLabel={t('settings.signOut.confirm')}
        isBusy={signOutMutation.isPending}
        onConfirm={signOutMutation.mutate}
      >
        <UnsentAnswersWarning />
        {signOutMutation.isError && (
          <Callout
            tone="error"
            message={getErrorMessage(signOutMutation.error)}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
