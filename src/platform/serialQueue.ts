type Operation = () => Promise<void>;

/** Returns a function that starts each operation after the previous one has succeeded or failed. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let lastOperation = Promise.resolve();
  return operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
