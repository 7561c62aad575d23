import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PracticeList } from '../../components/practice/PracticeList';
import { combineQueries, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import { useExams } from '../../hooks/queries/useExams';
import { usePracticePapers } from '../../hooks/queries/usePractice';
import { useRefetchAll } from '../../hooks/queries/useRefetchAll';
import type { TabScreenProps } from '../../navigation/types';

export function PracticeScreen({
  navigation,
  route,
}: TabScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    exams: useExams(),
    enrolments: useEnrolments(),
    papers: usePracticePapers(),
  });
  const refetchAll = useRefetchAll();
  const skeleton = (
    <>
      <Skeleton height={36} width="75%" />
      <Skeleton height={170} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('navigation.titles.Practice')} onRefresh={refetchAll}>
      <QueryView query={query} skeleton={skeleton}>
        {practice => (
          <PracticeList
            {...practice}
            selectedExamId={route.params?.examId}
            onSelectExam={examId => navigation.setParams({ examId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
