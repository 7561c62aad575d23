import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { formatPercentile } from '../../utils/formatResult';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { RankTiles } from '../results/RankTiles';
import { ScoreRing } from './ScoreRing';

/** Below this percentile, the sentence encourages instead of spelling the comparison out. */
const MIN_COMPARED_PERCENTILE = 25;
const MIN_TEXT_WIDTH = 130;

function describeResult(
  t: TFunction,
  { percentile, correct, wrong, unattempted, findings }: Schemas['ResultStats'],
): { headline: string; message: string } {
  if (percentile === null) {
    return {
      headline: t('results.hero.correctCount', {
        correct,
        total: correct + wrong + unattempted,
      }),
      message: t(
        findings.summary === 'fullScore'
          ? 'results.hero.mockPerfect'
          : 'results.hero.mockDone',
      ),
    };
  }
  const headline = t('results.hero.percentile', {
    percentile: formatPercentile(percentile),
  });
  if (percentile < MIN_COMPARED_PERCENTILE || correct === 0) {
    return { headline, message: t('results.hero.encouragement') };
  }
  return {
    headline,
    message:
      percentile === 100
        ? t('results.hero.top')
        : t('results.hero.comparison', { share: Math.floor(percentile) }),
  };
}

export function ScoreHero({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoint();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { headline, message } = describeResult(t, stats);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.summary}>
        <ScoreRing score={stats.score} maxScore={stats.maxScore} />
        <View style={[styles.text, { flexBasis }]}>
          <AppText
            variant={isCompact ? 'button' : 'subtitle'}
            color="onHero"
            headingLevel={2}
          >
            {headline}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <RankTiles result={stats} isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 14 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
