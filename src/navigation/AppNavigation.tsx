import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExpiredPrompt } from '../components/account/SessionExpiredPrompt';
import { UpdateRequiredPrompt } from '../components/account/UpdateRequiredPrompt';
import { useAccount } from '../hooks/useAccount';
import { useTheme } from '../theme';
import { selectEntryRouteName } from './entryRoute';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';
import type { ScreenName } from './types';

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const entryRouteName = useAccount(selectEntryRouteName);
  const linking = useMemo(
    () => createLinking(entryRouteName),
    [entryRouteName],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.plainPage },
    };
  }, [colors, isDark]);

  function formatDocumentTitle(screenName: ScreenName = 'Home'): string {
    return `${t(`navigation.titles.${screenName}`)} · ${t('common.appName')}`;
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{
        formatter: (_options, route) =>
          formatDocumentTitle(route?.name as ScreenName | undefined),
      }}
    >
      <RootNavigator />
      <SessionExpiredPrompt />
      <UpdateRequiredPrompt />
    </NavigationContainer>
  );
}
