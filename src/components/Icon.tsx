import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, useTheme } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** A value from `useTheme().colors`. Defaults to the text colour. */
  color?: string;
}

/** A decorative icon: the control or text beside it carries the label. */
export const Icon = memo(
  ({ icon: Glyph, size = sizes.icon, color }: IconProps): ReactElement => {
    const { colors } = useTheme();
    return (
      <View aria-hidden>
        <Glyph size={size} color={color ?? colors.text} />
      </View>
    );
  },
);
