import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  radius,
  spacing,
  useTheme,
  type Tone,
} from '../theme';
import { AppModal, type ModalControls } from './AppModal';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface DialogProps extends ModalControls {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

export function Dialog({
  title,
  message,
  icon,
  tone = 'warning',
  children,
  footer,
  ...controls
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <AppModal label={title} position="center" {...controls}>
      <View onAccessibilityEscape={controls.onClose} style={styles.dialog}>
        <ScrollView
          // A keyboard can scroll only what takes focus.
          tabIndex={contentHeight > visibleHeight ? 0 : undefined}
          onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.summary}>
            {icon && (
              <View style={styles.icon}>
                <IconTile
                  icon={icon}
                  size={56}
                  isRound
                  {...colors.tones[tone]}
                />
              </View>
            )}
            <AppText variant="subtitle" align="center" headingLevel={2}>
              {title}
            </AppText>
            {message ? (
              <AppText variant="lead" color="secondaryText" align="center">
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '86%',
    paddingVertical: spacing.xl,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The bottom padding leaves room for the last button's focus ring.
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: 2 },
  footer: { marginTop: spacing.md },
  summary: { gap: spacing.md, marginBottom: spacing.sm },
  icon: { alignSelf: 'center' },
}));
