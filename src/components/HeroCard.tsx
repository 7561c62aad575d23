import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme } from '../theme';
import { Gradient } from './Gradient';

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The navy card. Its text uses `onHero`, `onHeroSecondary` and `heroFigure`. */
export function HeroCard({ children, style }: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <Gradient
        colors={colors.heroGradient}
        direction="diagonal"
        style={styles.gradient}
      />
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
}));
