import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Gives a visible overlay the screen reader's focus and Android's back button. */
export function useOverlayFocus(
  overlayRef: RefObject<View | null>,
  isVisible: boolean,
  onClose: () => void,
): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (!isVisible || !overlayRef.current) {
      return undefined;
    }
    AccessibilityInfo.sendAccessibilityEvent(overlayRef.current, 'focus');
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isVisible, overlayRef]);
}
