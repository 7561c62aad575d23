import { useEffect, type ReactElement } from 'react';
import { Appearance, StatusBar } from 'react-native';
import { usePreferencesStore } from '../store/preferencesStore';
import { useTheme } from '../theme';

/** Applies the chosen theme to the status bar, keyboards and system dialogs. */
export function SystemAppearance(): ReactElement {
  const { isDark } = useTheme();
  const preference = usePreferencesStore(state => state.theme);
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
