import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BACKGROUND_LIMIT,
  BACKGROUND_WARNING_COUNT,
} from '../../services/proctoring/absenceRules';
import type { ExamProctoring } from '../../services/proctoring/examProctoring';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { OpenSettingsButton } from './OpenSettingsButton';

const CAMERA_REMINDER_DELAY_MS = 5 * 60_000;

interface ProctoringDialogProps {
  proctoring: ExamProctoring;
  backgroundCount: number;
  isCameraLost: boolean;
}

/** One dialog for both messages, because iOS presents only one modal at a time. */
export function ProctoringDialog({
  proctoring,
  backgroundCount,
  isCameraLost,
}: ProctoringDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const [acknowledgedCount, setAcknowledgedCount] = useState(0);
  const [isCameraPromptDismissed, setIsCameraPromptDismissed] = useState(false);
  const [isRestoring, startRestoring] = useTransition();

  useEffect(() => {
    if (!isCameraPromptDismissed) {
      return undefined;
    }
    const timeout = setTimeout(
      () => setIsCameraPromptDismissed(false),
      isCameraLost ? CAMERA_REMINDER_DELAY_MS : 0,
    );
    return () => clearTimeout(timeout);
  }, [isCameraPromptDismissed, isCameraLost]);

  const remainingCount = BACKGROUND_LIMIT - backgroundCount;
  if (
    backgroundCount >= BACKGROUND_WARNING_COUNT &&
    remainingCount > 0 &&
    backgroundCount !== acknowledgedCount
  ) {
    const acknowledgeWarning = (): void =>
      setAcknowledgedCount(backgroundCount);
    return (
      <Dialog
        isVisible
        icon={TriangleAlert}
        title={t('proctoring.warning.title', { backgroundCount })}
        message={t('proctoring.warning.message', { count: remainingCount })}
        onClose={acknowledgeWarning}
      >
        <Button
          label={t('proctoring.warning.action')}
          onPress={acknowledgeWarning}
        />
      </Dialog>
    );
  }

  if (isCameraLost && !isCameraPromptDismissed) {
    const dismissPrompt = (): void => setIsCameraPromptDismissed(true);
    return (
      <Dialog
        isVisible
        icon={CameraOff}
        title={t('proctoring.cameraLost.title')}
        message={t('proctoring.cameraLost.message')}
        onClose={dismissPrompt}
      >
        <Button
          label={t('proctoring.cameraLost.restore')}
          isBusy={isRestoring}
          onPress={() => startRestoring(proctoring.restoreCamera)}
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
  return null;
}
