import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExpiredPrompt } from '../components/account/SessionExpiredPrompt';
import { UpdateRequiredPrompt } from '../components/account/UpdateRequiredPrompt';
import { NotificationSync } from '../components/notices/NotificationSync';
import { useAccount } from '../hooks/useAccount';
import { useTheme } from '../theme';
import { AttemptResumption } from './AttemptResumption';
import { selectEntryRouteName } from './entryRoute';
import { createLinking } from './linking';
import { NotificationNavigation } from './NotificationNavigation';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList, ScreenName } from './types';

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const entryRouteName = useAccount(selectEntryRouteName);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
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
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      documentTitle={{
        formatter: (_options, route) =>
          formatDocumentTitle(route?.name as ScreenName | undefined),
      }}
    >
      <RootNavigator />
      {/* An earlier navigation would add no history entry, and a browser's Back would leave the site. */}
      {isReady && entryRouteName === 'Tabs' && (
        <AttemptResumption navigationRef={navigationRef} />
      )}
      {isReady && <NotificationNavigation navigationRef={navigationRef} />}
      <NotificationSync />
      <SessionExpiredPrompt />
      <UpdateRequiredPrompt />
    </NavigationContainer>
  );
}
