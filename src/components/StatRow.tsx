import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures side by side, each above its label. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.stat}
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
  row: { flexDirection: 'row', gap: spacing.xs },
  stat: { flex: 1 },
});
