import { useCallback } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns a function that moves `step` questions, without re-rendering the caller on each move. */
export function useMoveBy(): (step: number) => void {
  const { attemptStore } = useRuntime();
  return useCallback(
    step => {
      const { currentIndex, goToQuestion } = attemptStore.getState();
      goToQuestion(currentIndex + step);
    },
    [attemptStore],
  );
}
