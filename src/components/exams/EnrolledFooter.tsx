import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWithdrawEnrolment } from '../../hooks/queries/useEnrolments';
import { useConfirmation } from '../../hooks/useConfirmation';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { RootNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import {
  getEnrolmentStage,
  isUnfinished,
} from '../../services/exams/enrolmentStage';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Columns } from '../Columns';
import { ConfirmDialog } from '../ConfirmDialog';

interface EnrolledFooterProps {
  enrolment: Schemas['Enrolment'];
  nowMs: number;
}

export function EnrolledFooter({
  enrolment,
  nowMs,
}: EnrolledFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const withdrawMutation = useWithdrawEnrolment();
  const { requestConfirmation, dialogProps } = useConfirmation();
  const stage = getEnrolmentStage(enrolment, nowMs);
  if (!isUnfinished(stage)) {
    return (
      <Button
        variant="secondary"
        label={t('exams.enrolled.seeResults')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Results' })}
      />
    );
  }

  async function withdrawEnrolment(): Promise<void> {
    if (await requestConfirmation()) {
      withdrawMutation.mutate(enrolment.id);
    }
  }

  const canWithdraw = stage !== 'running';
  return (
    <>
      {withdrawMutation.isError && (
        <Callout
          tone="error"
          message={getErrorMessage(withdrawMutation.error)}
        />
      )}
      <Banner
        icon={CircleCheck}
        tone="success"
        message={t('exams.enrolled.status')}
      />
      <Columns
        minColumnWidth={120}
        maxColumnCount={canWithdraw ? 2 : 1}
        gap={spacing.sm}
      >
        {canWithdraw && (
          <Button
            variant="secondary"
            label={t('exams.enrolled.withdraw')}
            isBusy={withdrawMutation.isPending}
            onPress={withdrawEnrolment}
            style={styles.button}
          />
        )}
        <Button
          label={t(`exams.actions.${stage}`)}
          onPress={() =>
            navigation.navigate('PreExam', { enrolmentId: enrolment.id })
          }
          style={styles.button}
        />
      </Columns>
      <ConfirmDialog
        {...dialogProps}
        icon={CalendarX}
        title={t('exams.enrolled.withdrawTitle')}
        message={t('exams.enrolled.withdrawMessage')}
        confirmLabel={t('exams.enrolled.confirmWithdrawal')}
        cancelLabel={t('exams.enrolled.stayEnrolled')}
        isDestructive
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
