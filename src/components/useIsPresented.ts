import { useEffect, useState } from 'react';

/** Longer than an overlay's transition, and Android's default interval between the taps of a double tap. */
const EXIT_DURATION_MS = 300;

/** True from the opening of an overlay until its exit has ended. */
export function useIsPresented(isVisible: boolean): boolean {
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }
  useEffect(() => {
    if (isVisible || !isPresented) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPresented(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPresented, isVisible]);
  return isPresented;
}
