export interface BufferedEvent<Value> {
  /** Ignores null. */
  emit(value: Value | null): void;
  subscribe(listener: (value: Value) => void): () => void;
}

/** Keeps the latest value that had no listener for the next one: a tap can arrive before the app has rendered. */
export function createBufferedEvent<Value>(): BufferedEvent<Value> {
  const listeners = new Set<(value: Value) => void>();
  let bufferedValue: Value | null = null;

  function emitValue(value: Value | null): void {
    if (value !== null) {
      bufferedValue = listeners.size === 0 ? value : null;
      listeners.forEach(listener => listener(value));
    }
  }

  return {
    emit: emitValue,
    subscribe(listener) {
      listeners.add(listener);
      emitValue(bufferedValue);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
