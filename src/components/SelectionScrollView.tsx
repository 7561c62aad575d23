import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type RefCallback,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';

/** Room for a ring around the selected item. */
const SELECTION_MARGIN = spacing.xs;

const SelectionContext = createContext<RefCallback<View> | undefined>(
  undefined,
);

/** The `ref` of an item inside a `SelectionScrollView`. */
export function useSelectionRef(
  isSelected: boolean,
): RefCallback<View> | undefined {
  const setSelectedView = useContext(SelectionContext);
  return isSelected ? setSelectedView : undefined;
}

/** Scrolls its selected item into view when the selection, the layout or `revealKey` changes. */
export function SelectionScrollView({
  children,
  contentContainerStyle,
  revealKey,
  ...scrollViewProps
}: ScrollViewProps & { revealKey?: unknown }): ReactElement {
  const { horizontal } = scrollViewProps;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedViewRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, length: 0 });

  const revealSelection = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    selectedViewRef.current?.measureLayout(
      contentRef.current,
      (x, y, width, height) => {
        const [start, end] = horizontal ? [x, x + width] : [y, y + height];
        const { offset, length } = viewportRef.current;
        const isClipped =
          start - SELECTION_MARGIN < offset ||
          end + SELECTION_MARGIN > offset + length;
        if (length > 0 && isClipped) {
          scrollViewRef.current?.scrollTo({
            [horizontal ? 'x' : 'y']: Math.max(0, (start + end - length) / 2),
            animated: false,
          });
        }
      },
    );
  }, [horizontal]);
  useEffect(revealSelection, [revealKey, revealSelection]);

  const setSelectedView = useCallback(
    (view: View | null) => {
      selectedViewRef.current = view;
      revealSelection();
    },
    [revealSelection],
  );

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        viewportRef.current.offset = horizontal
          ? contentOffset.x
          : contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        viewportRef.current.length = horizontal ? layout.width : layout.height;
        revealSelection();
      }}
      onContentSizeChange={revealSelection}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <SelectionContext value={setSelectedView}>{children}</SelectionContext>
      </View>
    </ScrollView>
  );
}
