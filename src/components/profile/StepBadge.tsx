import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

const STEP_COUNT = 2;

export function StepBadge({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('profile.step', { step, stepCount: STEP_COUNT })} />;
}
