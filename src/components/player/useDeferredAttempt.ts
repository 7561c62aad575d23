import { startTransition, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { AttemptState } from '../../store/attemptStore';

/**
 * Like `useAttempt`, but updates in a background render, so that a tapped
 * option is painted first. Define `selector` outside the component.
 */
export function useDeferredAttempt<Selection>(
  selector: (state: AttemptState) => Selection,
): Selection {
  const { attemptStore } = useRuntime();
  const [selection, setSelection] = useState(() =>
    selector(attemptStore.getState()),
  );
  useEffect(() => {
    function updateSelection(): void {
      startTransition(() => setSelection(selector(attemptStore.getState())));
    }

    updateSelection();
    return attemptStore.subscribe(updateSelection);
  }, [attemptStore, selector]);
  return selection;
}
