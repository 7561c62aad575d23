import type { ReactElement, ReactNode } from 'react';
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

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 64;
/** The content moves this fraction of the finger's distance. */
const DRAG_RATIO = 0.35;

interface SwipeViewProps {
  /** Receives 1 for a swipe to the next question, and -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Goes inside a vertical scroll view, which keeps the vertical drags. */
export function SwipeView({ onSwipe, children }: SwipeViewProps): ReactElement {
  const translateX = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'question-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => translateX.set(event.translationX * DRAG_RATIO),
    onDeactivate: event => {
      translateX.set(withTiming(0, { duration: 120 }));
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
      <GestureDetector gesture={gesture} touchAction="pan-y">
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
