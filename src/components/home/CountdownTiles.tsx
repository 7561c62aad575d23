import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { padTwoDigits } from '../../utils/formatDate';
import { splitDuration } from '../../utils/formatDuration';
import { AppText } from '../AppText';

export function CountdownTiles({
  remainingSec,
}: {
  remainingSec: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = splitDuration(remainingSec);
  const units =
    parts.days > 0
      ? (['days', 'hours', 'minutes'] as const)
      : (['hours', 'minutes', 'seconds'] as const);
  return (
    <View accessible style={styles.tiles}>
      {units.map(unit => (
        <View key={unit} style={styles.tile}>
          <AppText variant="figure" color="heroFigure">
            {padTwoDigits(parts[unit])}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {t(`home.units.${unit}`, { count: parts[unit] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.heroSurface,
  },
}));
