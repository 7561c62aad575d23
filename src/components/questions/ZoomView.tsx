import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  INITIAL_VIEWPORT,
  transformViewport,
  type ZoomViewProps,
} from './zoom';

/** Centres its content, to pinch and drag. */
export function ZoomView({ size, children, ref }: ZoomViewProps): ReactElement {
  const viewport = useSharedValue(INITIAL_VIEWPORT);

  function applyChange(scale: number, x: number, y: number): void {
    'worklet';
    viewport.set(transformViewport(viewport.get(), { scale, x, y }, size));
  }

  useImperativeHandle(ref, () => ({
    zoomBy: scaleChange => applyChange(scaleChange, 0, 0),
  }));

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event => applyChange(event.scaleChange, 0, 0),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: event => applyChange(1, event.changeX, event.changeY),
    }),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={animatedStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
