import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Overrides the variant's label and icon colour. */
  color?: ColorName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  inverse: 'onInverse',
  danger: 'onSolid',
  text: 'text',
};

function getFillStyle(
  variant: ButtonVariant,
  isDisabled: boolean,
  colors: Colors,
): ViewStyle {
  if (variant === 'text') {
    return { paddingHorizontal: spacing.sm };
  }
  if (variant === 'secondary') {
    return {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    };
  }
  const fills = {
    primary: colors.primary,
    inverse: colors.inverseSurface,
    danger: colors.solid.red,
  };
  return {
    backgroundColor: isDisabled ? colors.disabledSurface : fills[variant],
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  color = LABEL_COLORS[variant],
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'secondaryText' : color;
  const iconColor = colors[labelColor];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        getFillStyle(variant, isDisabled, colors),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={iconColor} />}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={iconColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: 44, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
