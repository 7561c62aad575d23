import { useEffect } from 'react';
import { useServices } from './useRuntime';

/** Keeps the screen awake and blocks screenshots while `isEnabled`. */
export function useScreenProtection(isEnabled: boolean): void {
  const { proctor } = useServices();
  useEffect(
    () => (isEnabled ? proctor.protectScreen() : undefined),
    [proctor, isEnabled],
  );
}
