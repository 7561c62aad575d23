import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { formatPercent } from '../../utils/formatNumber';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../results/CardHeader';
import { getMeasureTone, ScoreBar } from './ScoreBar';

const COLLAPSED_TOPIC_COUNT = 5;

type AnswerCounts = Omit<Schemas['ResultStats']['topicScores'][number], 'name'>;

function countQuestions({ correct, wrong, unattempted }: AnswerCounts): number {
  return correct + wrong + unattempted;
}

function AccuracyBar({
  label,
  counts: { correct, wrong, accuracy },
}: {
  label: string;
  counts: AnswerCounts;
}): ReactElement {
  const { t } = useTranslation();
  const attempted = correct + wrong;
  const valueText =
    attempted === 0
      ? t('results.breakdown.notAttempted')
      : t('results.breakdown.answered', {
          correct,
          attempted,
          accuracy: formatPercent(accuracy),
        });
  return (
    <ScoreBar
      label={label}
      valueText={valueText}
      value={accuracy}
      maximum={100}
      tone={getMeasureTone(accuracy, 100)}
    />
  );
}

/** The topics with the most questions come first, because their sample is largest. */
export function TopicsCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = [...stats.topicScores].sort(
    (first, second) => countQuestions(second) - countQuestions(first),
  );
  const shownTopics = isExpanded
    ? topics
    : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  if (topics.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('results.breakdown.topics')} />
      {shownTopics.map(topic => (
        <AccuracyBar key={topic.name} label={topic.name} counts={topic} />
      ))}
      {shownTopics.length < topics.length && (
        <Button
          label={t('results.breakdown.showAll', { count: topics.length })}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function SkillsCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (stats.skillScores.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('results.breakdown.skills')} />
      {stats.skillScores.map(skill => (
        <AccuracyBar
          key={skill.name}
          label={t(`results.breakdown.skillNames.${skill.name}`)}
          counts={skill}
        />
      ))}
    </Card>
  );
}
