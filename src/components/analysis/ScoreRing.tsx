import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { calculateFillRatio } from '../../utils/formatResult';
import { AppText } from '../AppText';

const SIZE = 108;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_LARGE_FIGURE_LENGTH = 3;

export function ScoreRing({
  score,
  maxScore,
}: {
  score: number;
  maxScore: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const figures = {
    score: formatNumber(score),
    maxScore: formatNumber(maxScore),
  };
  const arcLength = CIRCUMFERENCE * calculateFillRatio(score, maxScore);
  const circle = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.hero.scoreLabel', figures)}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.heroSurface} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={colors.heroFigure}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant={
          figures.score.length > MAX_LARGE_FIGURE_LENGTH ? 'figure' : 'display'
        }
        color="onHero"
        allowFontScaling={false}
      >
        {figures.score}
      </AppText>
      <AppText
        variant="caption"
        color="onHeroSecondary"
        allowFontScaling={false}
        style={styles.maximum}
      >
        {t('results.hero.outOf', figures)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  maximum: { marginTop: -5 },
});
