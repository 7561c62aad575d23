import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

interface HeroCardProps {
  children: ReactNode;
  /** Drawn large and faint in the top right corner. */
  watermark?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** The navy card. Its text uses `onHero`, `onHeroSecondary` and `heroFigure`. */
export function HeroCard({
  children,
  watermark,
  style,
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <Gradient
        colors={colors.heroGradient}
        direction="diagonal"
        style={styles.gradient}
      />
      {watermark && (
        <View style={styles.watermark}>
          <Icon icon={watermark} size={124} color={colors.onHero} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.solid.navy,
    overflow: 'hidden',
  },
  // In a browser an unpositioned child, such as an SVG, is painted below z-index 0.
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
  watermark: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    opacity: 0.1,
    transform: [{ rotate: '12deg' }],
  },
}));
