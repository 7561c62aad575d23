import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'primary' | 'muted';
}

export function Avatar({
  name,
  size = 36,
  variant = 'primary',
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[variant], { width: size, height: size }]}
    >
      <AppText
        variant="label"
        color={variant === 'primary' ? 'onPrimary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.primary },
  muted: { backgroundColor: colors.mutedSurface },
}));
