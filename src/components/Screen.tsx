import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  contentWidths,
  createThemedStyles,
  PAGE_GRADIENT_LOCATIONS,
  spacing,
  useBreakpoint,
  useTheme,
  type ContentWidth,
} from '../theme';
import { Gradient } from './Gradient';
import { DoodlePattern } from './illustrations/DoodlePattern';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from './KeyboardContainers';
import { OfflineBanner } from './OfflineBanner';
import { TitleBar, type TitleBarProps } from './TitleBar';
import {
  SidePaneWidthContext,
  ScreenLayoutContext,
  TabBarHeightContext,
} from './screenLayout';
import { useRefreshControl } from './useRefreshControl';

/** Keeps a focused field's error and the button after it above the keyboard. */
const KEYBOARD_CLEARANCE = 136;
/** Keeps a field's label visible above a view that is scrolled to. */
const LABEL_CLEARANCE = 64;

interface ScreenProps extends TitleBarProps {
  children: ReactNode;
  /** Replaces the title and back button. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** By default the footer is as wide as a form, so that no button spans a wide window. */
  footerWidth?: ContentWidth;
  background?: 'gradient' | 'doodles' | 'plain';
  width?: ContentWidth;
  /** False when the content scrolls itself, as `ScreenList` does. */
  isScrollable?: boolean;
  /** When it changes, the content remounts and is scrolled to the top. */
  contentKey?: string;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

export function Screen({
  children,
  header,
  footer,
  footerWidth = 'form',
  background = 'gradient',
  width = 'wide',
  isScrollable = true,
  contentKey,
  onRefresh,
  contentStyle,
  scrollViewRef: externalScrollViewRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoint();
  const availableWidth =
    useWindowDimensions().width - useContext(SidePaneWidthContext);
  const bottomInset = insets.bottom + (useContext(TabBarHeightContext) ?? 0);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = externalScrollViewRef ?? ownScrollViewRef;
  // Stays null in a browser, which scrolls a focused element into view itself.
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y - LABEL_CLEARANCE),
        }),
      );
    }
  }

  // Padding centres the content, so that the whole window scrolls it.
  const calculatePadding = (maxWidth: ContentWidth): number =>
    (isWide ? spacing.xxl : spacing.lg) +
    Math.max(
      insets.left,
      insets.right,
      (availableWidth - contentWidths[maxWidth]) / 2,
    );
  const paddingHorizontal = calculatePadding(width);
  const paddingTop = insets.top + (isWide ? spacing.xl : spacing.sm);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomInset);
  const contentWidth = availableWidth - 2 * paddingHorizontal;

  return (
    <ScreenLayoutContext
      value={{
        contentWidth,
        paddingHorizontal,
        paddingBottom,
        isScrollable,
        refreshControl,
        scrollToView,
      }}
    >
      <View role="main" style={styles.screen}>
        {background !== 'plain' && (
          <Gradient
            colors={colors.pageGradient}
            locations={PAGE_GRADIENT_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
        )}
        {background === 'doodles' && <DoodlePattern />}
        <View style={[styles.header, { paddingTop, paddingHorizontal }]}>
          {header ?? <TitleBar {...headerProps} />}
          <OfflineBanner />
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            key={contentKey}
            ref={scrollViewRef}
            innerViewRef={contentRef as RefObject<View>}
            tabIndex={0}
            bottomOffset={Math.max(
              KEYBOARD_CLEARANCE,
              footerHeight + spacing.xxl,
            )}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingHorizontal, paddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View
            key={contentKey}
            style={[
              styles.content,
              styles.fill,
              { paddingHorizontal },
              contentStyle,
            ]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: bottomInset }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingHorizontal: calculatePadding(footerWidth),
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </ScreenLayoutContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.plainPage, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
