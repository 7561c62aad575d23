import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../theme';
import { Divider } from './Divider';

interface ListCardSegmentProps {
  index: number;
  rowCount: number;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListCard`. The list needs `gap: 0`. */
export function ListCardSegment({
  index,
  rowCount,
  isHighlighted = false,
  children,
}: ListCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  highlighted: { backgroundColor: colors.selectedSurface },
}));
