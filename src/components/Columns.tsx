import {
  Children,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useBreakpoint } from '../theme';
import { ScreenLayoutContext } from './screenLayout';

interface ColumnsProps {
  children: ReactNode;
  /** At 100% text size; it grows with the font scale. */
  minColumnWidth?: number;
  maxColumnCount?: number;
  /** By default a wide window has more space between columns than between rows. */
  gap?: number;
}

/** As many equal columns as fit. A child with `flexGrow: 1` fills its row's height. */
export function Columns({
  children,
  minColumnWidth = 320,
  maxColumnCount = 2,
  gap,
}: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useContext(ScreenLayoutContext);
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const { isWide } = useBreakpoint();
  const rowGap = gap ?? spacing.md;
  const columnGap = gap ?? (isWide ? spacing.xl : spacing.md);
  const gridWidth = measuredWidth || contentWidth + columnGap;
  const fittingCount = Math.floor(
    gridWidth / (minColumnWidth * fontScale + columnGap),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  // Rounded down, so that rounding in the layout never wraps the last column.
  const cellStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    paddingHorizontal: columnGap / 2,
    paddingVertical: rowGap / 2,
    rowGap,
  } as const;
  return (
    <View
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[
        styles.grid,
        { marginHorizontal: -columnGap / 2, marginVertical: -rowGap / 2 },
      ]}
    >
      {Children.map(Children.toArray(children), child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
