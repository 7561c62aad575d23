import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionSkeleton } from '../../components/questions/QuestionSkeleton';
import { ResultGate } from '../../components/results/ResultGate';
import { QuestionReview } from '../../components/review/QuestionReview';
import { useResultStats } from '../../hooks/queries/useResults';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionReviewScreen({
  route,
}: RootScreenProps<'QuestionReview'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId, questionId } = route.params;
  const query = useResultStats(attemptId);
  return (
    <ResultGate
      title={t('results.review.title')}
      query={query}
      skeleton={<QuestionSkeleton />}
    >
      {stats => <QuestionReview stats={stats} initialQuestionId={questionId} />}
    </ResultGate>
  );
}
