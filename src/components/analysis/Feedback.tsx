import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { Button } from '../Button';
import { numberQuestions } from '../review/numberedQuestions';
import { FeedbackCard } from './FeedbackCard';
import { WeakSectionCard } from './WeakSectionCard';

/** Renders the server's findings: praise first, then what to practise. */
export function Feedback({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary, strength, weakSections, missedQuestionIds } = stats.findings;
  const count = missedQuestionIds.length;

  function practiseQuestions(questionIds: string[]): void {
    const questionNumbers = numberQuestions(stats, questionIds).map(
      ({ number }) => number,
    );
    navigation.navigate('QuestionPractice', {
      attemptId: stats.attemptId,
      questionNumbers: questionNumbers.join('-'),
    });
  }

  if (summary === 'fullScore') {
    return (
      <FeedbackCard
        icon={Trophy}
        title={t('results.feedback.fullScoreTitle')}
        message={t('results.feedback.fullScore')}
        isPositive
      />
    );
  }
  return (
    <>
      {strength && (
        <FeedbackCard
          icon={Sparkles}
          title={t('results.feedback.strengthTitle', {
            name: translateExamText(strength.name),
          })}
          message={t('results.feedback.strength', strength)}
          isPositive
        />
      )}
      {(summary !== 'mixed' || weakSections.length === 0) && (
        <FeedbackCard
          icon={Sprout}
          title={t(`results.feedback.${summary}Title`)}
          message={t(`results.feedback.${summary}`, { count })}
          isPositive={weakSections.length > 0}
        >
          {weakSections.length === 0 && (
            <Button
              label={t('results.feedback.practiseThese', { count })}
              variant="inverse"
              size="small"
              onPress={() => practiseQuestions(missedQuestionIds)}
            />
          )}
        </FeedbackCard>
      )}
      {weakSections.map((section, index) => (
        <WeakSectionCard
          key={section.name}
          section={section}
          isWeakest={index === 0}
          onPractise={practiseQuestions}
        />
      ))}
    </>
  );
}
