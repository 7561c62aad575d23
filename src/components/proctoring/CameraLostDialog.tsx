import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamProctoring } from '../../services/proctoring/examProctoring';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { OpenSettingsButton } from './OpenSettingsButton';

const REMINDER_DELAY_MS = 5 * 60_000;

interface CameraLostDialogProps {
  proctoring: ExamProctoring;
  isCameraLost: boolean;
}

/** The student can dismiss it and keep answering. It returns until the camera does. */
export function CameraLostDialog({
  proctoring,
  isCameraLost,
}: CameraLostDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const restoreMutation = useMutation({ mutationFn: proctoring.restoreCamera });
  const dismissPrompt = (): void => setIsDismissed(true);

  useEffect(() => {
    if (!isDismissed) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setIsDismissed(false),
      isCameraLost ? REMINDER_DELAY_MS : 0,
    );
    return () => clearTimeout(timeout);
  }, [isDismissed, isCameraLost]);

  return (
    <Dialog
      isVisible={isCameraLost && !isDismissed}
      icon={CameraOff}
      title={t('proctoring.cameraLost.title')}
      message={t('proctoring.cameraLost.message')}
      onClose={dismissPrompt}
    >
      <Button
        label={t('proctoring.cameraLost.restore')}
        isBusy={restoreMutation.isPending}
        onPress={() => restoreMutation.mutate()}
      />
      <OpenSettingsButton
        variant="secondary"
        onOpen={proctoring.excuseSettingsVisit}
      />
      <Button
        label={t('proctoring.cameraLost.dismiss')}
        variant="text"
        onPress={dismissPrompt}
      />
    </Dialog>
  );
}
