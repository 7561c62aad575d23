import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import type { LocalAttempt } from '../../services/attempts/types';
import { formatNumber } from '../../utils/formatNumber';
import type { ModalControls } from '../AppModal';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { StatRow } from '../StatRow';
import { useAnswerCounts } from './questionStatus';

export function SubmitDialog({
  kind,
  ...controls
}: ModalControls & Pick<LocalAttempt, 'kind'>): ReactElement {
  const { t } = useTranslation();
  const submitAttempt = useAttempt(state => state.submitAttempt);
  const { answeredCount, unansweredCount, markedCount } = useAnswerCounts();
  const isComplete = unansweredCount === 0;
  const summary = isComplete
    ? t('attempt.submit.allAnswered')
    : t('attempt.submit.unanswered', { count: unansweredCount });
  return (
    <ConfirmDialog
      {...controls}
      icon={isComplete ? Send : CircleAlert}
      tone={isComplete ? 'success' : 'warning'}
      title={t(`attempt.submit.title.${kind}`)}
      message={`${summary} ${t('attempt.submit.isFinal')}`}
      confirmLabel={t(`attempt.submit.confirm.${kind}`)}
      cancelLabel={t('attempt.submit.cancel')}
      onConfirm={() => submitAttempt('manual')}
    >
      <Card>
        <StatRow
          stats={[
            {
              value: formatNumber(answeredCount),
              label: t('attempt.submit.counts.answered'),
              color: 'success',
            },
            {
              value: formatNumber(unansweredCount),
              label: t('attempt.submit.counts.unanswered'),
              color: isComplete ? 'text' : 'error',
            },
            {
              value: formatNumber(markedCount),
              label: t('attempt.submit.counts.marked'),
              color: 'marked',
            },
          ]}
        />
      </Card>
    </ConfirmDialog>
  );
}
