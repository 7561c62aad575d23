import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { FeedbackCard } from './FeedbackCard';

interface WeakSectionCardProps {
  section: Schemas['WeakSection'];
  isWeakest: boolean;
  onPractise: (questionIds: string[]) => void;
}

function TopicRow({
  topic: { name, missedQuestionIds },
  onPractise,
}: Pick<WeakSectionCardProps, 'onPractise'> & {
  topic: Schemas['WeakSection']['topics'][number];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={t('results.feedback.topicMissed', {
        count: missedQuestionIds.length,
      })}
      accessory={
        <Button
          label={t('results.feedback.practise')}
          accessibilityLabel={t('results.feedback.practiseTopic', { name })}
          variant="secondary"
          size="small"
          onPress={() => onPractise(missedQuestionIds)}
        />
      }
    />
  );
}

export function WeakSectionCard({
  section,
  isWeakest,
  onPractise,
}: WeakSectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, advice, missedQuestionIds, easyMissedCount, topics } = section;
  const count = missedQuestionIds.length;
  const missedSentence = t('results.feedback.missed', { count });
  return (
    <FeedbackCard
      icon={Target}
      title={t(
        isWeakest
          ? 'results.feedback.weakestTitle'
          : 'results.feedback.alsoWeakTitle',
        { name: translateExamText(name) },
      )}
      message={
        easyMissedCount > 0
          ? `${missedSentence} ${t('results.feedback.easyMarks', { count: easyMissedCount })}`
          : missedSentence
      }
    >
      {advice ? <AppText>{advice}</AppText> : null}
      {topics.length > 0 && (
        <ListCard>
          {topics.map(topic => (
            <TopicRow key={topic.name} topic={topic} onPractise={onPractise} />
          ))}
        </ListCard>
      )}
      <Button
        label={t('results.feedback.practiseThese', { count })}
        variant="inverse"
        size="small"
        onPress={() => onPractise(missedQuestionIds)}
      />
    </FeedbackCard>
  );
}
