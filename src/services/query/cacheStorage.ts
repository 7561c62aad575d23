import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { FileStorage } from '../../platform/FileStorage';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { createId } from '../createId';

export const CACHE_KEY_PREFIX = 'cache';

// Android has failed at 2 MB in a row and 6 MB in total. These limits keep the cache
// near 2 MB, so that it never takes the space that answers need.
const MAX_INLINE_LENGTH = 4000;
const MAX_ENTRY_COUNT = 500;

interface CacheEntry {
  savedAt: number;
  value?: string;
  fileName?: string;
}

export interface CacheStorage extends AsyncStorage {
  /** Removes the least recently saved entries beyond the limit. */
  pruneEntries(): Promise<void>;
}

/** Stores a short value in its row, and a long one in a file that the row names. */
export function createCacheStorage(
  storage: KeyValueStorage,
  fileStorage: FileStorage,
): CacheStorage {
  async function readEntry(key: string): Promise<CacheEntry | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  }

  async function removeItem(key: string): Promise<void> {
    const entry = await readEntry(key);
    await storage.removeItem(key);
    if (entry?.fileName) {
      await fileStorage.removeFile(entry.fileName);
    }
  }

  return {
    removeItem,

    async getItem(key) {
      const entry = await readEntry(key);
      return entry?.fileName
        ? fileStorage.readText(entry.fileName)
        : entry?.value;
    },

    async setItem(key, value) {
      const entry: CacheEntry = {
        savedAt: Date.now(),
        fileName: (await readEntry(key))?.fileName,
      };
      if (entry.fileName || value.length > MAX_INLINE_LENGTH) {
        entry.fileName ??= `cache-${createId()}.json`;
        await fileStorage.writeFile(entry.fileName, value, 'utf8');
      } else {
        entry.value = value;
      }
      await storage.setItem(key, JSON.stringify(entry));
    },

    async pruneEntries() {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(CACHE_KEY_PREFIX),
      );
      if (keys.length <= MAX_ENTRY_COUNT) {
        return;
      }
      const entries = await Promise.all(
        keys.map(async key => ({
          key,
          savedAt: (await readEntry(key))?.savedAt ?? 0,
        })),
      );
      entries.sort((first, second) => second.savedAt - first.savedAt);
      await Promise.all(
        entries.slice(MAX_ENTRY_COUNT).map(({ key }) => removeItem(key)),
      );
    },
  };
}
