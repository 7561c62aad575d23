import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AppText } from '../AppText';
import type { KeyboardShortcutsProps } from './keyboardShortcutsProps';

export function KeyboardShortcuts({
  actions,
  hint,
}: KeyboardShortcutsProps): ReactElement | null {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.code];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
    if (action && !hasModifier && !event.repeat && !isDialogOpen) {
      event.preventDefault();
      action();
    }
  });

  useEffect(() => {
    // The capture phase runs before a focused control can stop the event.
    const forwardKeyDown = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', forwardKeyDown, true);
    return () => document.removeEventListener('keydown', forwardKeyDown, true);
  }, []);

  return hint ? (
    <AppText variant="caption" color="secondaryText">
      {hint}
    </AppText>
  ) : null;
}
