import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, sizes, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** Keeps one height at any width and font scale, by shrinking the text. */
  isSingleLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A slim status line, announced when it appears. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  isSingleLine = false,
  style,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().colors.tones[tone];
  useAnnouncement(message);
  return (
    <View
      accessible
      role="status"
      style={[
        styles.banner,
        isSingleLine && styles.singleLine,
        { backgroundColor: background },
        style,
      ]}
    >
      <Icon icon={icon} size={16} color={foreground} />
      <AppText
        variant="smallLabel"
        numberOfLines={isSingleLine ? 1 : undefined}
        adjustsFontSizeToFit={isSingleLine}
        maxFontSizeMultiplier={1.5}
        style={[styles.message, { color: foreground }]}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  singleLine: { height: sizes.banner, paddingVertical: 0 },
  message: { flexShrink: 1 },
});
