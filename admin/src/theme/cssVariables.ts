import { darken, lighten, type CSSVariablesResolver } from '@mantine/core';
import {
  darkColors,
  lightColors,
  PAGE_GRADIENT_LOCATIONS,
  type Colors,
  type Tone,
} from '../../../src/theme/colors';

const TONES_BY_COLOR_NAME: Record<string, Tone> = {
  gray: 'neutral',
  amber: 'accent',
  green: 'success',
  red: 'error',
  yellow: 'warning',
  blue: 'info',
};

function buildVariables(
  colors: Colors,
  adjustForHover: (color: string, amount: number) => string,
): Record<string, string> {
  const toneVariables = Object.entries(TONES_BY_COLOR_NAME).flatMap(
    ([name, tone]) => {
      const { foreground, background } = colors.tones[tone];
      return [
        [`--mantine-color-${name}-text`, foreground],
        [`--mantine-color-${name}-light`, background],
        [
          `--mantine-color-${name}-light-hover`,
          adjustForHover(background, 0.05),
        ],
        [`--mantine-color-${name}-light-color`, foreground],
      ];
    },
  );
  const pageGradientStops = PAGE_GRADIENT_LOCATIONS.map(
    (location, index) => `${colors.pageGradient[index]} ${location * 100}%`,
  );
  return {
    ...Object.fromEntries(toneVariables),
    '--mantine-color-anchor': colors.text,
    '--mantine-color-dimmed': colors.secondaryText,
    '--mantine-color-error': colors.error,
    '--mantine-color-placeholder': colors.secondaryText,
    '--padak-page': colors.plainPage,
    '--padak-page-gradient': `linear-gradient(${pageGradientStops.join()})`,
    '--padak-border': colors.border,
    '--padak-muted-surface': colors.mutedSurface,
    '--padak-selected-surface': colors.selectedSurface,
    '--padak-selected-border': colors.selectedBorder,
    '--padak-focus-ring': colors.text,
    '--padak-hero-gradient': `linear-gradient(120deg, ${colors.heroGradient.join()})`,
    '--padak-hero-figure': colors.heroFigure,
    '--padak-rail': colors.rail,
    '--padak-rail-hover': colors.heroSurface,
    '--padak-rail-text': colors.onHeroSecondary,
  };
}

/** Maps the app's colour tokens to Mantine's variables, and adds those that Mantine lacks. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildVariables(lightColors, darken),
  dark: buildVariables(darkColors, lighten),
});
