import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import type { QuestionStatus } from './questionStatus';

const BORDER_WIDTH = 1;
const RING_OFFSET = 4;

/** Corner radii as fractions of the shape's size. */
const CORNER_RATIOS: Record<QuestionStatus, { top: number; bottom: number }> = {
  notVisited: { top: 0.2, bottom: 0.2 },
  visited: { top: 0.14, bottom: 0.45 },
  answered: { top: 0.45, bottom: 0.14 },
  marked: { top: 0.5, bottom: 0.5 },
  answeredMarked: { top: 0.5, bottom: 0.5 },
};

function getCornerStyle(
  status: QuestionStatus,
  size: number,
  offset: number,
): ViewStyle {
  const { top, bottom } = CORNER_RATIOS[status];
  return {
    borderTopLeftRadius: size * top + offset,
    borderTopRightRadius: size * top + offset,
    borderBottomLeftRadius: size * bottom + offset,
    borderBottomRightRadius: size * bottom + offset,
  };
}

interface StatusShapeProps {
  status: QuestionStatus;
  size: number;
  isCurrent?: boolean;
  children?: ReactNode;
}

/** Each status has its own shape, so that colour is never the only cue. */
export function StatusShape({
  status,
  size,
  isCurrent = false,
  children,
}: StatusShapeProps): ReactElement {
  const styles = useStyles();
  const dotSize = Math.max(10, size * 0.38);
  return (
    <View
      style={[
        styles.shape,
        styles[status],
        { width: size, height: size, ...getCornerStyle(status, size, 0) },
      ]}
    >
      {isCurrent && (
        <View
          style={[styles.ring, getCornerStyle(status, size, RING_OFFSET)]}
        />
      )}
      {children}
      {status === 'answeredMarked' && (
        <View style={[styles.dot, { width: dotSize, height: dotSize }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  notVisited: {
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  visited: { backgroundColor: colors.solid.orange },
  answered: { backgroundColor: colors.solid.green },
  marked: { backgroundColor: colors.solid.purple },
  answeredMarked: { backgroundColor: colors.solid.purple },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET - BORDER_WIDTH,
    borderWidth: 2,
    borderColor: colors.text,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.answeredDot,
  },
}));
