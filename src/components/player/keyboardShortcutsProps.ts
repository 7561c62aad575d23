export interface KeyboardShortcutsProps {
  /** Keyed by `KeyboardEvent.code`, which is the same in a Hindi layout. */
  actions: Partial<Record<string, () => void>>;
  hint?: string;
}
