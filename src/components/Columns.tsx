import {
  Children,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import { ScreenLayoutContext } from './screenLayout';

interface ColumnsProps {
  children: ReactNode;
  /** At 100% text size; it grows with the font scale. */
  minColumnWidth?: number;
  maxColumnCount?: number;
  gap?: number;
}

/** As many equal columns as fit. A child with `flexGrow: 1` fills its row's height. */
export function Columns({
  children,
  minColumnWidth = 320,
  maxColumnCount = 2,
  gap = spacing.md,
}: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useContext(ScreenLayoutContext);
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const gridWidth = measuredWidth || contentWidth + gap;
  const fittingCount = Math.floor(
    gridWidth / (minColumnWidth * fontScale + gap),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  // Rounded down, so that rounding in the layout never wraps the last column.
  const cellStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    padding: gap / 2,
    gap,
  } as const;
  return (
    <View
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[styles.grid, { margin: -gap / 2 }]}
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
