import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

/** At 100% text size. A tile that wraps fills its row. */
const MIN_TILE_WIDTH = 80;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const { navy, indigo, orange, teal } = colors.solid;
  const actions = [
    {
      label: t('home.practice'),
      icon: PencilLine,
      color: isDark ? indigo : navy,
      onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }),
    },
    {
      label: t('home.allExams'),
      icon: Award,
      color: orange,
      onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }),
    },
    {
      label: t('practice.mistakes'),
      icon: RotateCcw,
      color: teal,
      onPress: () => navigation.navigate('Mistakes'),
    },
  ];
  return (
    <View style={styles.tiles}>
      {actions.map(({ label, icon, color, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, { flexBasis }]}
        >
          <IconTile
            icon={icon}
            foreground={colors.onSolid}
            background={color}
            size={42}
            isRound
          />
          <AppText variant="smallLabel" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
