import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../store/toastStore';
import {
  contentWidths,
  createThemedStyles,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { KeyboardStickyView } from './KeyboardContainers';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 124;
const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const toast = useToastStore(state => state.toast);
  const textColor = toast?.tone === 'error' ? 'onSolid' : 'onInverse';
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - spacing.lg }}
      style={[styles.host, { bottom }]}
    >
      {toast && (
        <View
          accessible
          role="alert"
          style={[styles.toast, toast.tone === 'error' && styles.errorToast]}
        >
          <Icon icon={ICONS[toast.tone]} color={colors[textColor]} />
          <AppText variant="label" color={textColor} style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: contentWidths.form,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.solid.red },
  message: { flex: 1 },
}));
