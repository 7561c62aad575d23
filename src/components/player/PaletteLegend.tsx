import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { QUESTION_STATUSES, useStatusCounts } from './questionStatus';
import { StatusShape } from './StatusShape';

export function PaletteLegend({
  isHorizontal = false,
}: {
  isHorizontal?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const counts = useStatusCounts();
  return (
    <View style={styles.legend}>
      {QUESTION_STATUSES.map(status => (
        <View
          key={status}
          style={[
            styles.entry,
            isHorizontal ? styles.inlineEntry : styles.halfEntry,
          ]}
        >
          <StatusShape status={status} size={20} />
          <AppText variant="caption" style={styles.label}>
            <AppText variant="smallLabel">{counts[status]}</AppText>{' '}
            {t(`attempt.palette.statuses.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  halfEntry: { minWidth: '50%' },
  inlineEntry: { flexGrow: 1, paddingRight: spacing.sm },
  label: { flexShrink: 1 },
});
