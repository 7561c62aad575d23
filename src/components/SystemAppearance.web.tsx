import { useEffect } from 'react';
import { usePreferencesStore } from '../store/preferencesStore';
import { useTheme } from '../theme';

/** Applies the chosen theme to scroll bars and pickers, and the language to screen readers. */
export function SystemAppearance(): null {
  const { isDark } = useTheme();
  const language = usePreferencesStore(state => state.language);
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [isDark, language]);
  return null;
}
