import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from './gradientProps';

const CSS_DIRECTIONS = {
  vertical: 'to bottom',
  horizontal: 'to right',
  diagonal: 'to bottom right',
};

export function Gradient({
  colors,
  locations,
  direction = 'vertical',
  style,
  children,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${CSS_DIRECTIONS[direction]}, ${stops.join(', ')})`;
  return <View style={[{ backgroundImage }, style]}>{children}</View>;
}
