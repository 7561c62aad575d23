import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, shadows } from '../../theme';
import { Medal } from './Medal';

/** The gold medal on a white tile, as on the app icon. */
export function Logo({ size = 104 }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.24 },
      ]}
    >
      <Medal size={size * 0.68} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.imageBackground,
    boxShadow: shadows.floating,
  },
}));
