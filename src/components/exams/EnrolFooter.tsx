import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateEnrolment } from '../../hooks/queries/useEnrolments';
import { useActiveStudent } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';

interface EnrolFooterProps {
  exam: Schemas['Exam'];
  session: Schemas['ExamSession'] | undefined;
  nowMs: number;
}

export function EnrolFooter({
  exam,
  session,
  nowMs,
}: EnrolFooterProps): ReactElement {
  const { t } = useTranslation();
  const { classLevel } = useActiveStudent();
  const isOnline = useIsOnline();
  const enrolMutation = useCreateEnrolment();

  function getDisabledReason(): string | null {
    if (!isExamForClass(exam, classLevel)) {
      return t('exams.enrol.notEligible', {
        minClass: exam.minClass,
        maxClass: exam.maxClass,
      });
    }
    if (!session) {
      return t('exams.enrol.noSession');
    }
    if (nowMs >= Date.parse(session.enrolmentClosesAt)) {
      return t('errors.codes.enrolment_closed');
    }
    return isOnline ? null : t('common.needsInternet');
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {enrolMutation.isError && (
        <Callout tone="error" message={getErrorMessage(enrolMutation.error)} />
      )}
      {disabledReason !== null && (
        <AppText align="center">{disabledReason}</AppText>
      )}
      <Button
        label={t('exams.enrol.action')}
        isDisabled={disabledReason !== null}
        isBusy={enrolMutation.isPending}
        onPress={() => session && enrolMutation.mutate(session.id)}
      />
    </>
  );
}
