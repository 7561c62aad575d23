import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { Card } from '../Card';
import { CardHeader } from '../results/CardHeader';
import { numberQuestions } from '../review/numberedQuestions';
import { OutcomeGrid } from '../review/OutcomeGrid';

export function ReviewCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReview = (questionId?: string): void =>
    navigation.navigate('QuestionReview', {
      attemptId: stats.attemptId,
      questionId,
    });
  return (
    <Card>
      <CardHeader
        title={t('results.review.title')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('results.review.seeAllLabel'),
          onPress: openReview,
        }}
      />
      <OutcomeGrid questions={numberQuestions(stats)} onSelect={openReview} />
    </Card>
  );
}
