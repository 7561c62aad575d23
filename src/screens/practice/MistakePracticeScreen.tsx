import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissedQuestionsPractice } from '../../components/mistakes/MissedQuestionsPractice';
import { QueryFallback } from '../../components/QueryView';
import { QuestionSkeleton } from '../../components/questions/QuestionSkeleton';
import { Screen } from '../../components/Screen';
import { combineQueries } from '../../hooks/queries/combineQueries';
import { useMistakeSets } from '../../hooks/queries/useMistakes';
import { useResultStatsById } from '../../hooks/queries/useResults';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';

export function MistakePracticeScreen({
  route,
}: RootScreenProps<'MistakePractice'>): ReactElement {
  const { t } = useTranslation();
  const { examId, attemptId } = route.params ?? {};
  const setsQuery = useMistakeSets(examId);
  // Fixed when first loaded, because each correct answer shrinks the query's data.
  const [mistakeSets, setMistakeSets] = useState<Schemas['MistakeSet'][]>();
  if (!mistakeSets && setsQuery.data) {
    setMistakeSets(
      setsQuery.data.filter(
        mistakeSet => !attemptId || mistakeSet.attemptId === attemptId,
      ),
    );
  }
  const statsQuery = combineQueries(
    useResultStatsById(
      mistakeSets?.map(mistakeSet => mistakeSet.attemptId) ?? [],
    ),
  );
  const title = t('navigation.titles.MistakePractice');

  if (!mistakeSets || !statsQuery.data) {
    return (
      <Screen title={title} background="plain" width="reading">
        <QueryFallback
          query={mistakeSets ? statsQuery : setsQuery}
          skeleton={<QuestionSkeleton />}
        />
      </Screen>
    );
  }
  return (
    <MissedQuestionsPractice
      title={title}
      results={Object.values(statsQuery.data)}
      questionIds={mistakeSets.flatMap(({ questionIds }) => questionIds)}
    />
  );
}
