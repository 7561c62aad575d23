import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  contentWidths,
  createThemedStyles,
  radius,
  spacing,
  useBreakpoint,
} from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SelectionScrollView } from './SelectionScrollView';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** A change scrolls the selected item back into view. */
  revealKey?: unknown;
}

/** The surface of a sheet: its title, close button, content and footer. */
export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
  revealKey,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isMedium } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        isMedium ? styles.panel : { paddingBottom: bottom + spacing.lg },
      ]}
    >
      <View style={styles.header}>
        <AppText variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {isScrollable ? (
        <SelectionScrollView
          revealKey={revealKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </SelectionScrollView>
      ) : (
        <View style={[styles.content, styles.listContent]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxHeight: '86%',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  panel: {
    maxWidth: contentWidths.form,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radius.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  listContent: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
