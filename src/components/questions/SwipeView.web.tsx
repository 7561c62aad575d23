import {
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  ACTIVATION_DISTANCE,
  DRAG_RATIO,
  RETURN_DURATION_MS,
  SWIPE_DISTANCE,
  type SwipeViewProps,
} from './swipe';

const RETURN_TRANSITION = {
  transform: 'none',
  transitionProperty: 'transform',
  transitionDuration: `${RETURN_DURATION_MS}ms`,
};

/** Uses pointer events, so that the web version does not download gesture-handler. */
export function SwipeView({ onSwipe, children }: SwipeViewProps): ReactElement {
  const startXRef = useRef<number | null>(null);
  const [dragDistance, setDragDistance] = useState<number | null>(null);

  function startDrag(event: PointerEvent): void {
    // React also bubbles the events of a modal that a child renders in a portal.
    const isInside = event.currentTarget.contains(event.target as Node);
    if (isInside && event.isPrimary && event.button === 0) {
      startXRef.current = event.clientX;
    }
  }

  function updateDrag(event: PointerEvent): void {
    if (startXRef.current === null || !event.isPrimary) {
      return;
    }
    const distance = event.clientX - startXRef.current;
    if (dragDistance !== null || Math.abs(distance) >= ACTIVATION_DISTANCE) {
      // The capture redirects the click that would choose the option under the pointer.
      event.currentTarget.setPointerCapture(event.pointerId);
      setDragDistance(distance);
    }
  }

  function resetDrag(): void {
    startXRef.current = null;
    setDragDistance(null);
  }

  function finishDrag(event: PointerEvent): void {
    const distance = event.clientX - (startXRef.current ?? event.clientX);
    resetDrag();
    if (event.isPrimary && Math.abs(distance) >= SWIPE_DISTANCE) {
      onSwipe(-Math.sign(distance));
    }
  }

  const dragStyle =
    dragDistance === null
      ? RETURN_TRANSITION
      : { transform: [{ translateX: dragDistance * DRAG_RATIO }] };

  return (
    <div
      onPointerDown={startDrag}
      onPointerMove={updateDrag}
      onPointerUp={finishDrag}
      onPointerCancel={resetDrag}
      onPointerLeave={resetDrag}
      style={AREA_STYLE}
    >
      <View style={[styles.content, dragStyle]}>{children}</View>
    </div>
  );
}

const AREA_STYLE: CSSProperties = {
  flexGrow: 1,
  flexShrink: 0,
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
