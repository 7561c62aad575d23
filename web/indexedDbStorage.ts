import { toByteArray } from 'base64-js';
import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type { FileStorage } from '../src/platform/FileStorage';
import type { KeyValueStorage } from '../src/platform/KeyValueStorage';

const STORE_NAME = 'entries';

/** Browsers default to relaxed durability, which loses recent writes in a power cut. */
function createDurableStore(databaseName: string): UseStore {
  const withStore = createStore(databaseName, STORE_NAME);
  return (mode, callback) =>
    withStore('readonly', ({ transaction }) =>
      callback(
        transaction.db
          .transaction(STORE_NAME, mode, { durability: 'strict' })
          .objectStore(STORE_NAME),
      ),
    );
}

export function createIndexedDbKeyValueStorage(): KeyValueStorage {
  const store = createDurableStore('padak-records');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    async getMany(itemKeys) {
      const values = await getMany<string | undefined>(itemKeys, store);
      return Object.fromEntries(
        itemKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: itemKeys => delMany(itemKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}

export function createIndexedDbFileStorage(): FileStorage {
  const store = createDurableStore('padak-files');
  const objectUrls = new Map<string, string>();

  // Contents are stored as strings and bytes: Safari's private mode rejects Blobs.
  async function readBlob(
    fileName: string,
    type?: string,
  ): Promise<Blob | null> {
    const content = await get<BlobPart>(fileName, store);
    return content === undefined ? null : new Blob([content], { type });
  }

  function revokeObjectUrl(fileName: string): void {
    const objectUrl = objectUrls.get(fileName);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(fileName);
    }
  }

  return {
    async writeFile(fileName, content, encoding) {
      const value = encoding === 'base64' ? toByteArray(content) : content;
      await set(fileName, value, store);
      revokeObjectUrl(fileName);
    },

    readText: async fileName => (await get<string>(fileName, store)) ?? null,

    async getUri(fileName) {
      const blob = objectUrls.has(fileName) ? null : await readBlob(fileName);
      if (blob) {
        objectUrls.set(fileName, URL.createObjectURL(blob));
      }
      return objectUrls.get(fileName) ?? null;
    },

    async createUploadForm(fileName, mimeType) {
      const blob = await readBlob(fileName, mimeType);
      if (!blob) {
        return null;
      }
      const form = new FormData();
      form.append('file', blob, fileName);
      return form;
    },

    async removeFile(fileName) {
      await del(fileName, store);
      revokeObjectUrl(fileName);
    },

    listFiles: () => keys<string>(store),
  };
}
