import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';

const WRITE_RETRY_DELAY_MS = 2000;

/**
 * JSON records over KeyValueStorage. Writes are applied in order, and those made in one
 * tick share a transaction. A failed write stays in memory, readable, and is retried.
 */
export interface RecordStorage {
  status: StoreApi<{ hasWriteFailure: boolean }>;
  readRecord<Value>(key: string): Promise<Value | undefined>;
  readRecords<Value>(keyPrefix: string): Promise<Value[]>;
  listKeys(keyPrefix?: string): Promise<string[]>;
  writeRecord(key: string, value: unknown): void;
  removeRecords(keys: string[]): void;
  /** Resolves when the writes made so far have succeeded or failed. */
  waitForWrites(): Promise<void>;
  dispose(): void;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const status = createStore(() => ({ hasWriteFailure: false }));
  /** A null value is a removal. */
  const unwritten = new Map<string, string | null>();
  let writeChain = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  async function applyChanges(
    changes: [string, string | null][],
    applyToStorage: () => Promise<void>,
  ): Promise<boolean> {
    if (changes.length === 0) {
      return true;
    }
    try {
      await applyToStorage();
    } catch {
      return false;
    }
    for (const [key, value] of changes) {
      if (unwritten.get(key) === value) {
        unwritten.delete(key);
      }
    }
    return true;
  }

  async function flushChanges(): Promise<void> {
    if (unwritten.size === 0) {
      return;
    }
    const changes = [...unwritten];
    const writes = changes.filter(
      (change): change is [string, string] => change[1] !== null,
    );
    const removals = changes.filter(([, value]) => value === null);

    const isWritten = await applyChanges(writes, () =>
      storage.setMany(Object.fromEntries(writes)),
    );
    // Removals also run after a failed write, because they free space.
    const isRemoved = await applyChanges(removals, () =>
      storage.removeMany(removals.map(([key]) => key)),
    );

    status.setState({ hasWriteFailure: !isWritten });
    clearTimeout(retryTimer);
    if (!(isWritten && isRemoved) && !isDisposed) {
      retryTimer = setTimeout(scheduleFlush, WRITE_RETRY_DELAY_MS);
    }
  }

  function scheduleFlush(): void {
    writeChain = writeChain.then(flushChanges);
  }

  /** Runs between flushes, so that no record is missing from both memory and storage. */
  function readInOrder<Result>(read: () => Promise<Result>): Promise<Result> {
    const result = writeChain.then(read);
    writeChain = Promise.allSettled([result]).then(() => {});
    return result;
  }

  function listKeys(keyPrefix = ''): Promise<string[]> {
    return readInOrder(async () => {
      const storedKeys = await storage.getAllKeys();
      return [...new Set([...storedKeys, ...unwritten.keys()])].filter(
        key => key.startsWith(keyPrefix) && unwritten.get(key) !== null,
      );
    });
  }

  function readValues<Value>(keys: string[]): Promise<Value[]> {
    return readInOrder(async () => {
      const stored = keys.length > 0 ? await storage.getMany(keys) : {};
      return keys.flatMap(key => {
        const json = unwritten.has(key) ? unwritten.get(key) : stored[key];
        return json ? [JSON.parse(json) as Value] : [];
      });
    });
  }

  return {
    status,
    listKeys,
    readRecord: async <Value>(key: string) =>
      (await readValues<Value>([key]))[0],
    readRecords: async keyPrefix => readValues(await listKeys(keyPrefix)),
    writeRecord(key, value) {
      unwritten.set(key, JSON.stringify(value));
      scheduleFlush();
    },
    removeRecords(keys) {
      keys.forEach(key => unwritten.set(key, null));
      scheduleFlush();
    },
    waitForWrites: () => writeChain,
    dispose() {
      isDisposed = true;
      clearTimeout(retryTimer);
    },
  };
}
