import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/types';
import { showToast } from '../../store/toastStore';
import { ConfirmDialog } from '../ConfirmDialog';

/** Blocks going back, and closes any screen that a link opens above the exam. */
export function ExamExitGuard({ attemptId }: { attemptId: string }): null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  usePreventRemove(true, () =>
    showToast(t('attempt.player.exitBlocked'), 'info'),
  );
  useEffect(() => {
    if (!isFocused) {
      navigation.popTo('Player', { attemptId });
    }
  }, [attemptId, isFocused, navigation]);
  return null;
}

/** Asks for confirmation before going back. */
export function MockExitGuard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={LogOut}
      title={t('attempt.leave.title')}
      message={t('attempt.leave.message')}
      confirmLabel={t('attempt.leave.confirm')}
      cancelLabel={t('attempt.submit.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
