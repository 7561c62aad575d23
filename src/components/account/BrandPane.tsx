import ChartColumn from 'lucide-react-native/icons/chart-column';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { IconTile } from '../IconTile';
import { Medal } from '../illustrations/Medal';

const FEATURES = [
  { name: 'practice', icon: PencilLine },
  { name: 'exams', icon: ShieldCheck },
  { name: 'results', icon: ChartColumn },
] as const;

/** Fills the left of a wide window that has no side rail. */
export function BrandPane({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="complementary" style={{ width }}>
      <HeroCard style={styles.pane}>
        <View style={styles.content}>
          <View style={styles.medals}>
            <Medal metal="silver" size={72} />
            <Medal size={104} />
            <Medal metal="bronze" size={72} />
          </View>
          <AppText variant="display" color="onHero">
            {t('auth.brand.headline')}
          </AppText>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <IconTile
                icon={icon}
                foreground={colors.heroFigure}
                background={colors.heroSurface}
              />
              <AppText
                variant="lead"
                color="onHeroSecondary"
                style={styles.featureText}
              >
                {t(`auth.brand.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    borderRadius: 0,
  },
  content: { width: '100%', maxWidth: 420, gap: spacing.xl },
  medals: { flexDirection: 'row', alignItems: 'flex-end' },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  featureText: { flex: 1 },
});
