import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalAttempt } from '../../services/attempts/types';
import { formatTimestamp } from '../../utils/formatDate';
import { formatDuration } from '../../utils/formatDuration';
import { ListCard } from '../ListCard';
import { ReceiptRow } from '../ReceiptRow';
import { useAnswerCounts } from './questionStatus';
import type { SubmissionStatus } from './SubmissionHeadline';

interface SubmissionReceiptProps {
  attempt: LocalAttempt;
  status: SubmissionStatus;
  submittedAt: string;
}

export function SubmissionReceipt({
  attempt,
  status,
  submittedAt,
}: SubmissionReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, questionCount } = useAnswerCounts();
  const elapsedSec = Math.round(
    (Date.parse(submittedAt) - Date.parse(attempt.startedAt)) / 1000,
  );
  return (
    <ListCard>
      <ReceiptRow
        label={t(
          status === 'confirmed'
            ? 'attempt.submitted.submittedAt'
            : 'attempt.submitted.finishedAt',
        )}
        value={formatTimestamp(submittedAt)}
      />
      {/* The device's count would include the refused answers. */}
      {status !== 'refused' && (
        <ReceiptRow
          label={t(`attempt.submitted.${status}.answerCount`)}
          value={t('attempt.countOfTotal', {
            number: answeredCount,
            total: questionCount,
          })}
        />
      )}
      <ReceiptRow
        label={t('attempt.submitted.timeUsed')}
        value={formatDuration(attempt.timeUsedSec ?? elapsedSec)}
      />
    </ListCard>
  );
}
