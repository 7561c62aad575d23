import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

/** Android's default interval between the taps of a double tap, which also covers an overlay's slide. */
const SETTLE_DELAY_MS = 300;

/** True for a moment after an overlay opens or closes. */
export function useIsTransitioning(isVisible: boolean): boolean {
  // A store updates synchronously. A state update would wait for any background render.
  const [settledStore] = useState(() => createStore(() => ({ isVisible })));
  useEffect(() => {
    const timer = setTimeout(
      () => settledStore.setState({ isVisible }),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isVisible, settledStore]);
  return useStore(settledStore, state => state.isVisible) !== isVisible;
}
