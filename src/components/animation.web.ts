// A browser runs CSS animations itself, so the web version does not download reanimated.
import { StyleSheet, type ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export { View as AnimatedView } from 'react-native';

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return reducedMotionQuery.matches;
}

export function createAnimationStyle({
  animationName,
  ...settings
}: CSSAnimationProperties): ViewStyle {
  const style: ViewStyle = { ...settings, animationKeyframes: [animationName] };
  // react-native-web compiles keyframes only in a style sheet.
  return StyleSheet.create({ style }).style;
}
