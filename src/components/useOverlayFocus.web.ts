import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Gives a visible overlay the keyboard focus and Escape, and restores the focus afterwards. */
export function useOverlayFocus(
  overlayRef: RefObject<HTMLElement | null>,
  isVisible: boolean,
  onClose: () => void,
): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const overlay = overlayRef.current;
    if (!isVisible || !overlay) {
      return undefined;
    }

    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === 'Escape') {
        closeOverlay();
      }
    }

    const previousElement = document.activeElement as HTMLElement | null;
    overlay.focus();
    overlay.addEventListener('keydown', handleKeyDown);
    return () => {
      overlay.removeEventListener('keydown', handleKeyDown);
      previousElement?.focus();
    };
  }, [isVisible, overlayRef]);
}
