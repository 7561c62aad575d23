import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../theme';
import { AnimatedView, useReducedMotion } from './animation';

const TRANSITION_DURATION_MS = 200;

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
}

export function ProgressBar({
  label,
  value,
  maximum,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const durationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const fillStyle = {
    width: `${(value / Math.max(maximum, 1)) * 100}%`,
    transitionProperty: 'width',
    transitionDuration: `${durationMs}ms`,
  } as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={styles.track}
    >
      <AnimatedView style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  fill: {
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
