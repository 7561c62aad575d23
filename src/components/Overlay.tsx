import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../theme';
import { AnimatedView, useReducedMotion } from './animation';
import { Backdrop } from './Backdrop';
import { useIsTransitioning } from './useIsTransitioning';
import { useOverlayFocus } from './useOverlayFocus';

const TRANSITION_DURATION_MS = 200;

interface OverlayProps {
  label: string;
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Slides `children` over its parent. Unlike a modal's, they stay mounted and laid out,
 * so opening is fast. The caller makes the covered content inert.
 */
export function Overlay({
  label,
  isVisible,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const overlayRef = useRef<View>(null);
  const { isMedium } = useBreakpoint();
  const paddingTop = useSafeAreaInsets().top;
  const durationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const transitionDuration = `${durationMs}ms` as const;
  const isTransitioning = useIsTransitioning(isVisible);
  const isPresented = isVisible || isTransitioning;
  useOverlayFocus(overlayRef, isVisible, onClose);

  const fadeStyle = {
    opacity: isVisible ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration,
  } as const;
  const slideStyle = {
    transform: [{ translateY: isVisible ? '0%' : '100%' }],
    transitionProperty: 'transform',
    transitionDuration,
  } as const;
  return (
    <>
      <View
        ref={overlayRef}
        collapsable={false}
        role="dialog"
        aria-label={label}
        aria-modal={isVisible}
        aria-hidden={!isVisible}
        inert={!isPresented}
        tabIndex={-1}
        style={[styles.overlay, !isPresented && styles.hidden]}
      >
        <AnimatedView style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Backdrop onPress={onClose} />
        </AnimatedView>
        <AnimatedView
          style={[
            styles.container,
            isMedium ? styles.center : styles.bottom,
            { paddingTop },
            slideStyle,
          ]}
        >
          {children}
        </AnimatedView>
      </View>
      {/* Absorbs the second tap of a double tap that opened or closed the overlay. */}
      {isTransitioning && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  hidden: { pointerEvents: 'none' },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
