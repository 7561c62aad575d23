import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BACKGROUND_LIMIT,
  BACKGROUND_WARNING_COUNT,
} from '../../services/proctoring/absenceRules';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** Opens at the warning count, and again at each later departure before the limit. */
export function BackgroundWarningDialog({
  backgroundCount,
}: {
  backgroundCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const [acknowledgedCount, setAcknowledgedCount] = useState(0);
  const acknowledgeWarning = (): void => setAcknowledgedCount(backgroundCount);
  const remainingCount = BACKGROUND_LIMIT - backgroundCount;
  return (
    <Dialog
      isVisible={
        backgroundCount >= BACKGROUND_WARNING_COUNT &&
        backgroundCount !== acknowledgedCount &&
        remainingCount > 0
      }
      icon={TriangleAlert}
      title={t('proctoring.warning.title', { backgroundCount })}
      message={t('proctoring.warning.message', { count: remainingCount })}
      onClose={acknowledgeWarning}
      footer={
        <Button
          label={t('proctoring.warning.action')}
          onPress={acknowledgeWarning}
        />
      }
    />
  );
}
