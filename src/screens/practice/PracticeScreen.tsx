import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { PracticeList } from '../../components/practice/PracticeList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import {
  ChipsSkeleton,
  ListSkeleton,
  Skeleton,
} from '../../components/Skeleton';
import { combineQueries } from '../../hooks/queries/combineQueries';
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
      <ChipsSkeleton />
      <Skeleton height={170} />
      <Columns>
        <ListSkeleton rowCount={2} />
        <ListSkeleton rowCount={2} />
      </Columns>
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
