import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's default interval between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent briefly after an overlay closes, so that the second tap of a double tap presses nothing. */
export function TapGuard({
  isOverlayVisible,
}: {
  isOverlayVisible: boolean;
}): ReactElement | null {
  const [wasOverlayVisible, setWasOverlayVisible] = useState(false);
  useEffect(() => {
    if (isOverlayVisible === wasOverlayVisible) {
      return undefined;
    }
    const timer = setTimeout(
      () => setWasOverlayVisible(isOverlayVisible),
      isOverlayVisible ? 0 : DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isOverlayVisible, wasOverlayVisible]);

  return wasOverlayVisible && !isOverlayVisible ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
