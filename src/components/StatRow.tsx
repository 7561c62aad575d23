import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';

const MIN_STAT_WIDTH = 60;

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures side by side, each above its label. They wrap when the text is enlarged. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const minWidth = MIN_STAT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.stat, { minWidth }]}
        >
          <AppText variant="heading" color={color} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
  stat: { flex: 1 },
});
