import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/useConfirmation';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before a back action closes a screen with unsaved changes. */
export function DiscardChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, dialogProps } = useConfirmation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await requestConfirmation()) {
      navigation.dispatch(data.action);
    }
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      icon={PencilLine}
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      isDestructive
    />
  );
}
