import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import {
  AnimatedView,
  createAnimationStyle,
  useReducedMotion,
} from './animation';
import { ListCard } from './ListCard';

const CHIP_WIDTHS = [64, 104, 88];
const PULSE_ANIMATION = createAnimationStyle({
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
});

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height = 14,
  width = '100%',
  borderRadius = radius.card,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedView
      style={[
        styles.block,
        { height, width, borderRadius },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

/** The shape of a `ChipGroup`. */
export function ChipsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {CHIP_WIDTHS.map(width => (
        <Skeleton
          key={width}
          width={width}
          height={36}
          borderRadius={radius.pill}
        />
      ))}
    </View>
  );
}

/** The shape of a `ListCard` whose rows have an icon tile and two lines. */
export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.skeleton },
  chips: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
