import { useHotkeys } from '@mantine/hooks';

/** Binds keys for the whole page. They are inactive in a form field and while a dialog or a menu is open. */
export function useShortcuts(
  handlersByKey: Record<string, (event: KeyboardEvent) => void>,
): void {
  useHotkeys(
    Object.entries(handlersByKey).map(([key, handleKey]) => [
      key,
      event => {
        if (!document.querySelector('[role="dialog"], [role="menu"]')) {
          event.preventDefault();
          handleKey(event);
        }
      },
      { preventDefault: false },
    ]),
  );
}
