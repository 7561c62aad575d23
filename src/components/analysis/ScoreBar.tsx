import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import {
  createThemedStyles,
  radius,
  spacing,
  useTheme,
  type Colors,
} from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { calculateFillRatio } from '../../utils/formatResult';
import {
  AnimatedView,
  createAnimationStyle,
  useReducedMotion,
} from '../animation';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';

const BAR_HEIGHT = 10;
const MIN_SUCCESS_RATIO = 0.7;

const GROW_ANIMATION = createAnimationStyle({
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: '600ms',
  animationTimingFunction: 'ease-out',
});

type BarTone = keyof Colors['barGradients'];

interface ScoreBarProps {
  label: string;
  valueText: string;
  value: number;
  maximum: number;
  tone: BarTone;
  /** Drawn as a tick across the bar. */
  average?: number | null;
}

export function getMeasureTone(value: number, maximum: number): BarTone {
  return calculateFillRatio(value, maximum) >= MIN_SUCCESS_RATIO
    ? 'success'
    : 'primary';
}

export function ScoreBar({
  label,
  valueText,
  value,
  maximum,
  tone,
  average = null,
}: ScoreBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const toPercent = (amount: number): DimensionValue =>
    `${calculateFillRatio(amount, maximum) * 100}%`;
  const averageText =
    average === null
      ? ''
      : `, ${t('results.sections.averageLabel', { average: formatNumber(average, 1) })}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText}${averageText}`}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="smallLabel">{valueText}</AppText>
      </View>
      <View style={styles.track}>
        <View style={{ width: toPercent(value) }}>
          <AnimatedView style={!isMotionReduced && GROW_ANIMATION}>
            <Gradient
              colors={colors.barGradients[tone]}
              direction="horizontal"
              style={styles.fill}
            />
          </AnimatedView>
        </View>
        {average !== null && (
          <View style={[styles.averageTick, { left: toPercent(average) }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.mutedSurface },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  averageTick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
