import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import {
  contentWidths,
  createThemedStyles,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../theme';
import { TABS } from './tabs';

const BAR_HEIGHT = 68;
const DISC_SIZE = 54;
const MAX_LABEL_SCALE = 1.2;

export const TAB_BAR_CLEARANCE = BAR_HEIGHT + spacing.md;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      style={[styles.container, { bottom: insets.bottom + spacing.md }]}
    >
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`navigation.titles.${name}`)}
            aria-selected={name === activeName}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === activeName ? (
              <View style={styles.disc}>
                <Icon icon={icon} size={24} color={colors.onInverse} />
              </View>
            ) : (
              <>
                <Icon icon={icon} size={22} />
                <AppText
                  variant="tab"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {t(`navigation.titles.${name}`)}
                </AppText>
              </>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: contentWidths.form,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    // On a dark page no shadow separates the bar from the cards under it.
    backgroundColor: isDark ? colors.mutedSurface : colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.hero,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
