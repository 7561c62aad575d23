import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfig } from '../../hooks/queries/useAppConfig';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsTestOpen } from '../../hooks/useIsTestOpen';
import { useServices } from '../../hooks/useRuntime';
import { isOlderVersion } from '../../utils/version';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/**
 * A download can outlast an exam's start window, so a student can postpone the update
 * until the app next returns to the foreground.
 */
export function UpdateRequiredPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { appState, device, startAppUpdate } = useServices();
  const config = useAppConfig().data;
  const isTestOpen = useIsTestOpen();
  const isOnline = useIsOnline();
  const [isPostponed, setIsPostponed] = useState(false);
  useEffect(() => appState.subscribe(() => setIsPostponed(false)), [appState]);

  if (!config || !isOlderVersion(device.appVersion, config.minimumAppVersion)) {
    return null;
  }
  return (
    <Dialog
      isVisible={isOnline && !isTestOpen && !isPostponed}
      onClose={() => {}}
      icon={CircleArrowUp}
      tone="info"
      title={t('settings.update.title')}
      message={t('settings.update.message')}
      footer={
        <>
          <Button
            label={t('settings.update.action')}
            onPress={() => startAppUpdate(config)}
          />
          <Button
            variant="text"
            label={t('settings.update.postpone')}
            onPress={() => setIsPostponed(true)}
          />
        </>
      }
    />
  );
}
