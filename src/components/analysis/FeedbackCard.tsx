import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

interface FeedbackCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Green instead of amber. */
  isPositive?: boolean;
  children?: ReactNode;
}

export function FeedbackCard({
  icon,
  title,
  message,
  isPositive = false,
  children,
}: FeedbackCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const titleColor = isPositive ? 'success' : 'text';
  return (
    <Card variant="accent" style={[styles.card, isPositive && styles.positive]}>
      <View style={styles.header}>
        <Icon icon={icon} size={22} color={colors[titleColor]} />
        <AppText
          variant="label"
          color={titleColor}
          headingLevel={2}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10 },
  positive: {
    borderColor: colors.tones.success.background,
    backgroundColor: colors.tones.success.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
