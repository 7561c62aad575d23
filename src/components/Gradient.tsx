import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './gradientProps';

const START_POINT = { x: 0, y: 0 };

const END_POINTS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};

/** iOS draws this library's view inside its padding, so a plain view takes the style and the children. */
export function Gradient({
  colors,
  locations,
  direction = 'vertical',
  style,
  children,
}: GradientProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <LinearGradient
        colors={colors}
        locations={locations}
        start={START_POINT}
        end={END_POINTS[direction]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
