import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { CardHeader } from '../results/CardHeader';
import { numberQuestions } from '../review/numberedQuestions';
import { OutcomeGrid } from '../review/OutcomeGrid';

const FINDING_TYPES = [
  { name: 'rushed', field: 'rushedQuestionIds', icon: Zap, tone: 'warning' },
  { name: 'slow', field: 'slowQuestionIds', icon: Hourglass, tone: 'info' },
  {
    name: 'easy',
    field: 'easyMissedQuestionIds',
    icon: Lightbulb,
    tone: 'success',
  },
] as const;

export function TimeCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { attemptId, findings } = stats;
  const foundTypes = FINDING_TYPES.filter(
    ({ field }) => findings[field].length > 0,
  );
  const isMostlySkipped = stats.unattempted > stats.correct + stats.wrong;
  if (foundTypes.length === 0 && isMostlySkipped) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <CardHeader title={t('results.time.title')} />
      {foundTypes.length === 0 && (
        <ListRow
          title={t('results.time.steadyTitle')}
          subtitle={t('results.time.steady')}
          leading={
            <IconTile icon={Timer} size={40} {...colors.tones.success} />
          }
        />
      )}
      {foundTypes.map(({ name, field, icon, tone }) => (
        <View key={name}>
          <ListRow
            title={t(`results.time.${name}.title`)}
            subtitle={t(`results.time.${name}.advice`)}
            leading={<IconTile icon={icon} size={40} {...colors.tones[tone]} />}
          />
          <OutcomeGrid
            questions={numberQuestions(stats, findings[field])}
            onSelect={questionId =>
              navigation.navigate('QuestionReview', { attemptId, questionId })
            }
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
