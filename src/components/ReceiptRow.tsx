import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface ReceiptRowProps {
  label: string;
  value: string;
}

/** A row of a `ListCard`. With too little room, `value` wraps under `label`. */
export function ReceiptRow({ label, value }: ReceiptRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
});
