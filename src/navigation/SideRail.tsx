import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Logo } from '../components/illustrations/Logo';
import { Touchable } from '../components/Touchable';
import { useActiveStudent } from '../hooks/useAccount';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../theme';
import { TABS } from './tabs';
import type { RootNavigation } from './types';

export const RAIL_WIDTH = 224;
const MAX_LABEL_SCALE = 1.5;

export function SideRail(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const student = useActiveStudent();
  const navigation = useNavigation<RootNavigation>();
  const activeName = useNavigationState(
    state => getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Home',
  );
  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      style={[
        styles.rail,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.identity}>
        <Logo size={40} />
        <AppText variant="subtitle" color="onHero">
          {t('common.appName')}
        </AppText>
      </View>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'onPrimary' : 'onHero';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.popTo('Tabs', { screen: name })}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon icon={icon} color={colors[color]} />
              <AppText
                variant={isActive ? 'button' : 'lead'}
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.text}
              >
                {t(`navigation.titles.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.identity}>
        <Avatar name={student.name} size={40} />
        <View style={styles.text}>
          <AppText variant="label" color="onHero" numberOfLines={1}>
            {student.name}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {t('common.classLevel', { classLevel: student.classLevel })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    width: RAIL_WIDTH,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.rail,
  },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  tabs: { flex: 1, gap: spacing.xs },
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  activeTab: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
