import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type Colors } from '../../theme';

interface MedalProps {
  size?: number;
  metal?: keyof Colors['medal'];
}

export function Medal({ size = 40, metal = 'gold' }: MedalProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M15 2h12l9 23H24z" fill={colors.solid.indigo} />
        <Path d="M49 2H37l-9 23h12z" fill={colors.heroGradient[1]} />
        <Circle cx={32} cy={41} r={21} fill={colors.medalRim[metal]} />
        <Circle cx={32} cy={41} r={15.5} fill={colors.medal[metal]} />
        <Path
          d="m32 31 3 6.4 7 .9-5.1 4.8 1.3 6.9-6.2-3.4-6.2 3.4 1.3-6.9-5.1-4.8 7-.9z"
          fill={colors.solid.navy}
        />
      </Svg>
    </View>
  );
}
