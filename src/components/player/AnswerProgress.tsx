import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar';
import { useAnswerCounts } from './questionStatus';

export function AnswerProgress(): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, questionCount } = useAnswerCounts();
  return (
    <ProgressBar
      label={t('attempt.player.progress')}
      value={answeredCount}
      maximum={questionCount}
    />
  );
}
