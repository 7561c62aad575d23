import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../theme';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Announces the text as a heading. A screen has one heading of level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
