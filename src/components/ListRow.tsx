import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useBreakpoint, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  /** A control before `trailing`. With large text it moves under the subtitle. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  detail?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  detail,
  onPress,
  isDestructive = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useBreakpoint();
  const titleColor = isDestructive ? 'error' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={colors[titleColor]} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {detail ? <View style={styles.detail}>{detail}</View> : null}
        {hasLargeText && accessory ? (
          <View style={styles.detail}>{accessory}</View>
        ) : null}
      </View>
      {!hasLargeText && accessory}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {!trailing && <Icon icon={ChevronRight} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  detail: { flexDirection: 'row', marginTop: spacing.xs },
});
