import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Fabric mounts an update after its effects run, and a hidden or off-screen view cannot take the focus. */
const FOCUS_DELAY_MS = 300;

/** Gives a visible overlay the screen reader's focus and Android's back button. */
export function useOverlayFocus(
  overlayRef: RefObject<View | null>,
  isVisible: boolean,
  onClose: () => void,
): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const overlay = overlayRef.current;
    if (!isVisible || !overlay) {
      return undefined;
    }
    const focusTimer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(overlay, 'focus'),
      FOCUS_DELAY_MS,
    );
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => {
      clearTimeout(focusTimer);
      subscription.remove();
    };
  }, [isVisible, overlayRef]);
}
