import type { KeyboardShortcutsProps } from './keyboardShortcutsProps';

/** React Native delivers no key events outside a text input, so only the web version has shortcuts. */
export function KeyboardShortcuts(_props: KeyboardShortcutsProps): null {
  return null;
}
