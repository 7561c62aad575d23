import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useTheme } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../AppText';

const CHART_HEIGHT = 128;
const PLOT_TOP = 28;
const PLOT_BOTTOM = 84;
const BASELINE = 106;
const GRID_LINES = [PLOT_TOP, (PLOT_TOP + BASELINE) / 2, BASELINE];
const SIDE_MARGIN = 24;
const LABEL_WIDTH = 62;
/** The least range of the vertical axis, so that a small change does not look like a large one. */
const MIN_PERCENT_RANGE = 30;

export interface ProgressPoint {
  attemptId: string;
  takenAt: string;
  percent: number;
  isExam: boolean;
}

function layOutPoints(
  points: ProgressPoint[],
  width: number,
): (ProgressPoint & { x: number; y: number })[] {
  const percents = points.map(({ percent }) => percent);
  const highestPercent = Math.max(...percents);
  const lowestPercent = Math.min(...percents);
  const range = Math.max(MIN_PERCENT_RANGE, highestPercent - lowestPercent);
  const topPercent = (highestPercent + lowestPercent + range) / 2;
  return points.map((point, index) => ({
    ...point,
    x:
      points.length === 1
        ? width / 2
        : SIDE_MARGIN +
          (index * (width - 2 * SIDE_MARGIN)) / (points.length - 1),
    y:
      PLOT_TOP +
      ((topPercent - point.percent) / range) * (PLOT_BOTTOM - PLOT_TOP),
  }));
}

export function ProgressChart({
  points,
}: {
  points: ProgressPoint[];
}): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const markers = width > 0 ? layOutPoints(points, width) : [];
  const line = markers.map(({ x, y }) => `${x},${y}`).join(' ');
  const dateStep = Math.ceil(
    (points.length * LABEL_WIDTH) / Math.max(width, 1),
  );
  const description = points
    .map(
      ({ takenAt, percent }) =>
        `${formatShortDate(takenAt)}: ${formatPercent(percent)}`,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        {GRID_LINES.map(y => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        {markers.length > 1 && (
          <>
            <Polygon
              points={`${SIDE_MARGIN},${BASELINE} ${line} ${width - SIDE_MARGIN},${BASELINE}`}
              fill={colors.primary}
              fillOpacity={0.2}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.selectedBorder}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </>
        )}
        {markers.map(({ attemptId, x, y, isExam }) => (
          <Circle
            key={attemptId}
            cx={x}
            cy={y}
            r={5}
            fill={isExam ? colors.text : colors.surface}
            stroke={isExam ? colors.text : colors.selectedBorder}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {markers.map(({ attemptId, x, y, percent, takenAt }, index) => (
        <View
          key={attemptId}
          style={[styles.column, { left: x - LABEL_WIDTH / 2, top: y - 26 }]}
        >
          <AppText variant="tab" allowFontScaling={false}>
            {formatPercent(percent)}
          </AppText>
          {(markers.length - 1 - index) % dateStep === 0 && (
            <AppText
              variant="tab"
              color="secondaryText"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {formatShortDate(takenAt)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  column: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
