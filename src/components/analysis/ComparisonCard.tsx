import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { CardHeader } from '../results/CardHeader';
import { DistributionChart } from './DistributionChart';
import { ScoreBar } from './ScoreBar';

export function ComparisonCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { sessionId, topperScore, averageScore, score, maxScore } = stats;

  if (topperScore === null || averageScore === null) {
    return (
      <Card style={[styles.card, styles.tooEarly]}>
        <ListRow
          title={t('results.comparison.tooEarlyTitle')}
          subtitle={t('results.comparison.tooEarly')}
          leading={<IconTile icon={Users} {...colors.tones.info} />}
        />
      </Card>
    );
  }
  const leaderboardAction = sessionId
    ? {
        label: t('results.leaderboard.open'),
        onPress: () => navigation.navigate('Leaderboard', { sessionId }),
      }
    : undefined;
  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('results.comparison.title')}
        action={leaderboardAction}
      />
      <DistributionChart stats={stats} />
      <ScoreBar
        label={t('results.comparison.topper')}
        valueText={formatNumber(topperScore)}
        value={topperScore}
        maximum={maxScore}
        tone="strong"
      />
      <ScoreBar
        label={t('results.comparison.you')}
        valueText={formatNumber(score)}
        value={score}
        maximum={maxScore}
        tone="primary"
      />
      <ScoreBar
        label={t('results.comparison.average')}
        valueText={formatNumber(averageScore, 1)}
        value={averageScore}
        maximum={maxScore}
        tone="neutral"
      />
      {stats.kind === 'mock' && (
        <AppText variant="caption" color="secondaryText">
          {t('results.comparison.mockNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tooEarly: { justifyContent: 'center', paddingVertical: spacing.xs },
});
