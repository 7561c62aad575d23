import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
        { name },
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
            <ListRow
              key={topic.name}
              title={topic.name}
              subtitle={t('results.feedback.topicMissed', {
                count: topic.missedQuestionIds.length,
              })}
              trailing={
                <Button
                  label={t('results.feedback.practise')}
                  accessibilityLabel={t('results.feedback.practiseTopic', {
                    name: topic.name,
                  })}
                  variant="secondary"
                  size="small"
                  onPress={() => onPractise(topic.missedQuestionIds)}
                />
              }
            />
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
