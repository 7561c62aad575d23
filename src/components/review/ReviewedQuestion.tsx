import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { formatDuration } from '../../utils/formatDuration';
import { formatPercent, formatSignedNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { ExplanationCard } from '../questions/ExplanationCard';
import { QuestionView } from '../questions/QuestionView';

interface ReviewedQuestionProps {
  stats: Schemas['ResultStats'];
  question: Schemas['ReviewQuestion'];
}

export function ReviewedQuestion({
  stats: { formulas, classLevel },
  question,
}: ReviewedQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { rule, correctionReason, correctPercent, averageTimeSec } = question;
  const duration = formatDuration(question.timeSpentSec);
  const comparisons = [
    correctPercent !== null &&
      t('results.review.correctShare', {
        share: formatPercent(correctPercent),
      }),
    averageTimeSec === null
      ? t('results.review.ownTime', { duration })
      : t('results.review.comparedTime', {
          duration,
          average: formatDuration(Math.round(averageTimeSec)),
        }),
  ];
  const details = [
    translateExamText(question.section),
    question.topic,
    t('results.review.marks', { marks: formatSignedNumber(question.marks) }),
  ];

  return (
    <>
      <QuestionView
        question={question}
        formulas={formulas}
        classLevel={classLevel}
        chosenIndex={question.chosenIndex}
        correctIndexes={
          rule === 'acceptOptions' ? question.correctIndexes : undefined
        }
      />
      {correctionReason !== null && (
        <Callout
          tone="info"
          title={t(`results.review.corrections.${rule}`)}
          message={correctionReason}
        />
      )}
      <ExplanationCard
        explanation={question.explanation}
        formulas={formulas}
        classLevel={classLevel}
      >
        <AppText variant="caption" color="secondaryText">
          {comparisons.filter(Boolean).join('\n')}
        </AppText>
      </ExplanationCard>
      <AppText variant="caption" color="secondaryText" align="center">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </>
  );
}
