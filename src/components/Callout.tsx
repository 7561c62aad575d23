import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted note. With the `error` tone it is announced as an alert. */
export function Callout({
  message,
  title,
  tone = 'accent',
  icon = tone === 'error' ? CircleAlert : Info,
  children,
  style,
}: CalloutProps): ReactElement {
  const { foreground, background } = useTheme().colors.tones[tone];
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: background }, style]}
    >
      <View style={styles.row}>
        <Icon icon={icon} size={22} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="label" style={{ color: foreground }}>
              {title}
            </AppText>
          ) : null}
          <AppText style={{ color: foreground }}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.md, padding: 14, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
