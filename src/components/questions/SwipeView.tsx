import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../theme';
import {
  ACTIVATION_DISTANCE,
  DRAG_RATIO,
  RETURN_DURATION_MS,
  SWIPE_DISTANCE,
  type SwipeViewProps,
} from './swipe';

/** Goes inside a vertical scroll view, which keeps the vertical drags. */
export function SwipeView({ onSwipe, children }: SwipeViewProps): ReactElement {
  const translateX = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'question-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => translateX.set(event.translationX * DRAG_RATIO),
    onDeactivate: event => {
      translateX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      if (!event.canceled && Math.abs(event.translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.content, animatedStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: spacing.md },
});
