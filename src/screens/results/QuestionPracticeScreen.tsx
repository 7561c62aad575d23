import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissedQuestionsPractice } from '../../components/mistakes/MissedQuestionsPractice';
import { QuestionSkeleton } from '../../components/questions/QuestionSkeleton';
import { ResultGate } from '../../components/results/ResultGate';
import { useResultStats } from '../../hooks/queries/useResults';
import type { RootScreenProps } from '../../navigation/types';

/** Practises the questions that one piece of feedback names. */
export function QuestionPracticeScreen({
  route,
}: RootScreenProps<'QuestionPractice'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId, questionNumbers } = route.params;
  const query = useResultStats(attemptId);
  const title = t('navigation.titles.QuestionPractice');
  return (
    <ResultGate title={title} query={query} skeleton={<QuestionSkeleton />}>
      {stats => (
        <MissedQuestionsPractice
          title={title}
          results={[stats]}
          questionIds={questionNumbers
            .split('-')
            .flatMap(number => stats.questions[Number(number) - 1]?.id ?? [])}
        />
      )}
    </ResultGate>
  );
}
