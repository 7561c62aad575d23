import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { sizes, spacing, useBreakpoint } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatScore } from '../../utils/formatResult';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

type ScoredAttempt = Schemas['AttemptSummary'] & { score: number };

interface MockRowProps {
  mock: Schemas['PaperSummary'];
  /** The student's attempts at `mock`, newest first. */
  attempts: Schemas['AttemptSummary'][];
}

function PastScores({ mock, attempts }: MockRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recentScoreCount = useBreakpoint().isCompact ? 1 : 2;
  const scoredAttempts = attempts.filter(
    (attempt): attempt is ScoredAttempt => attempt.score !== null,
  );
  const [bestAttempt] = [...scoredAttempts].sort(
    (first, second) => second.score - first.score,
  );
  if (!bestAttempt) {
    return null;
  }
  const recentAttempts = scoredAttempts
    .filter(attempt => attempt !== bestAttempt)
    .slice(0, recentScoreCount);
  return (
    <View style={styles.scores}>
      {[bestAttempt, ...recentAttempts].map(attempt => {
        const score = formatScore(attempt.score, mock.maxScore);
        return (
          <Touchable
            key={attempt.id}
            onPress={() =>
              navigation.navigate('Analysis', { attemptId: attempt.id })
            }
            style={styles.score}
          >
            {attempt === bestAttempt ? (
              <Badge tone="success" label={t('practice.best', { score })} />
            ) : (
              <Badge
                label={`${score} · ${formatShortDate(attempt.startedAt)}`}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export function MockRow({ mock, attempts }: MockRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfinishedAttempt = attempts.find(
    ({ finalizedAt }) => finalizedAt === null,
  );
  const isRetry = attempts.length > 0 && !unfinishedAttempt;
  const action = unfinishedAttempt
    ? {
        label: t('practice.resume'),
        onPress: () =>
          navigation.navigate('Player', { attemptId: unfinishedAttempt.id }),
      }
    : {
        label: t(isRetry ? 'practice.tryAgain' : 'practice.start'),
        onPress: () => navigation.navigate('MockStart', { paperId: mock.id }),
      };
  const title = translateExamText(mock.title);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={t('practice.mockSummary', {
          count: mock.questionCount,
          minutes: mock.durationMinutes,
        })}
        accessory={
          <Button
            {...action}
            accessibilityLabel={`${action.label}: ${title}`}
            size="small"
            variant={isRetry ? 'secondary' : 'primary'}
          />
        }
      />
      <PastScores mock={mock} attempts={attempts} />
    </View>
  );
}

const styles = StyleSheet.create({
  scores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -spacing.md,
  },
  score: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
