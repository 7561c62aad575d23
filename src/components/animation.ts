import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style can hold CSS transitions and the result of `createAnimationStyle`. */
export const AnimatedView = Animated.View;

/** Give each duration as a string with its unit: a browser reads a number as a length. */
export function createAnimationStyle(
  animation: CSSAnimationProperties,
): CSSAnimationProperties {
  return animation;
}
