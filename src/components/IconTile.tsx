import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../theme';
import { Icon } from './Icon';

interface IconTileProps extends ColorPair {
  icon: LucideIcon;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  foreground,
  background,
  size = 48,
  isRound = false,
}: IconTileProps): ReactElement {
  const borderRadius = size * (isRound ? 0.5 : 0.28);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
