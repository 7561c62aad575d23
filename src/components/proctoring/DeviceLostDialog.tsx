import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaptureDevice } from '../../platform/Proctor';
import type { ExamProctoring } from '../../services/proctoring/examProctoring';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { OpenSettingsButton } from './OpenSettingsButton';

const REMINDER_DELAY_MS = 5 * 60_000;
const DEVICE_ICONS = { camera: CameraOff, microphone: MicOff };

interface DeviceLostDialogProps {
  proctoring: ExamProctoring;
  device: CaptureDevice;
  isLost: boolean;
}

/** The student can dismiss it and keep answering. It reopens after a delay while `device` is lost. */
export function DeviceLostDialog({
  proctoring,
  device,
  isLost,
}: DeviceLostDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const restoreMutation = useMutation({
    mutationFn: proctoring.restoreDevices,
  });
  const dismissPrompt = (): void => setIsDismissed(true);

  useEffect(() => {
    if (!isDismissed) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setIsDismissed(false),
      isLost ? REMINDER_DELAY_MS : 0,
    );
    return () => clearTimeout(timeout);
  }, [isDismissed, isLost]);

  return (
    <Dialog
      isVisible={isLost && !isDismissed}
      icon={DEVICE_ICONS[device]}
      title={t(`proctoring.deviceLost.${device}.title`)}
      message={t(`proctoring.deviceLost.${device}.message`)}
      onClose={dismissPrompt}
      footer={
        <Button
          label={t('proctoring.deviceLost.dismiss')}
          variant="text"
          onPress={dismissPrompt}
        />
      }
    >
      <Button
        label={t(`proctoring.deviceLost.${device}.restore`)}
        isBusy={restoreMutation.isPending}
        onPress={() => restoreMutation.mutate()}
      />
      <OpenSettingsButton
        variant="secondary"
        onOpen={proctoring.excuseSettingsVisit}
      />
    </Dialog>
  );
}
