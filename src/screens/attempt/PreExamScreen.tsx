import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExamEntry } from '../../components/proctoring/ExamEntry';
import { NotEnrolledNotice } from '../../components/proctoring/ExamEntryNotices';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import type { RootScreenProps } from '../../navigation/types';

export function PreExamScreen({
  route,
}: RootScreenProps<'PreExam'>): ReactElement {
  const { t } = useTranslation();
  const enrolmentsQuery = useEnrolments();
  const enrolment = enrolmentsQuery.data?.find(
    ({ id }) => id === route.params.enrolmentId,
  );
  if (enrolment) {
    return <ExamEntry key={enrolment.id} enrolment={enrolment} />;
  }

  const skeleton = (
    <>
      <Skeleton height={260} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('proctoring.preExam.title')}>
      <QueryView query={enrolmentsQuery} skeleton={skeleton}>
        {() => (enrolmentsQuery.isFetching ? skeleton : <NotEnrolledNotice />)}
      </QueryView>
    </Screen>
  );
}
