import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalAttempt } from '../../services/attempts/types';
import { spacing } from '../../theme';
import { formatTimestamp } from '../../utils/formatDate';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { useAnswerCounts } from './questionStatus';
import type { SubmissionStatus } from './SubmissionHeadline';

function ReceiptRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
});
