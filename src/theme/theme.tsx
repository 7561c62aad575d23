import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferencesStore } from '../store/preferencesStore';
import { darkColors, lightColors, type Colors } from './colors';
import { typographyByLanguage, type Typography } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  typography: Typography;
}

const ThemeContext = createContext<Theme>({
  isDark: false,
  colors: lightColors,
  typography: typographyByLanguage.en,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore(state => state.theme);
  const language = usePreferencesStore(state => state.language);
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      typography: typographyByLanguage[language],
    }),
    [isDark, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
