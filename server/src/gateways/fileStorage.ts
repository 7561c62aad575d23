import { writeFile } from 'node:fs';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createBoundedQueue } from '../http/overload.ts';

/** A disk that hangs can then occupy only two of libuv's four threads. */
const DISK_CONCURRENCY = 2;
const MAX_PENDING_OPERATION_COUNT = 200;

/** Private storage for snapshots, under keys that the server generates. Files leave only through authorized routes. */
export interface FileStorage {
  put(key: string, bytes: Uint8Array): Promise<void>;
  getBytes(key: string): Promise<Uint8Array>;
  exists(key: string): Promise<boolean>;
  /** Deletes every file under the directory `prefix`. */
  deleteAll(prefix: string): Promise<void>;
}

/** Bounds the threads, sockets and buffered uploads that a slow store can hold. */
export function limitConcurrency(
  storage: FileStorage,
  concurrency: number,
): FileStorage {
  const enqueueOperation = createBoundedQueue({
    name: 'file storage',
    concurrency,
    maxPendingCount: MAX_PENDING_OPERATION_COUNT,
  });
  return {
    put: (key, bytes) => enqueueOperation(() => storage.put(key, bytes)),
    getBytes: key => enqueueOperation(() => storage.getBytes(key)),
    exists: key => enqueueOperation(() => storage.exists(key)),
    deleteAll: prefix => enqueueOperation(() => storage.deleteAll(prefix)),
  };
}

// The callback version takes less CPU than that of node:fs/promises.
const writeBytes = promisify(writeFile);

function rethrowUnlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** Creates the directory only when it is missing, which is once per attempt. */
async function writeNewFile(
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeBytes(filePath, bytes).catch(
    async (error: NodeJS.ErrnoException) => {
      rethrowUnlessMissing(error);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeBytes(filePath, bytes);
    },
  );
}

/** A crash or a full disk can leave an empty file, which a repeated upload must replace. */
async function hasContent(filePath: string): Promise<boolean> {
  const stats = await stat(filePath).catch(rethrowUnlessMissing);
  return Boolean(stats?.size);
}

export function createDiskStorage(directory: string): FileStorage {
  const resolveKey = (key: string): string => path.join(directory, key);
  return limitConcurrency(
    {
      put: (key, bytes) => writeNewFile(resolveKey(key), bytes),
      getBytes: key => readFile(resolveKey(key)),
      exists: key => hasContent(resolveKey(key)),
      deleteAll: prefix =>
        rm(resolveKey(prefix), { recursive: true, force: true }),
    },
    DISK_CONCURRENCY,
  );
}
