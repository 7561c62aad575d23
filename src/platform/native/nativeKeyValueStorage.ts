import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

// Before Android 12, SQLite accepts at most 999 parameters in a statement.
const MAX_KEY_COUNT = 900;

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_KEY_COUNT) },
    (_, index) =>
      keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );
}

export function createNativeKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('padak');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    setMany: entries => storage.setMany(entries),
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(
        splitKeys(keys).map(chunk => storage.getMany(chunk)),
      );
      return Object.assign({}, ...results);
    },
    async removeMany(keys) {
      await Promise.all(
        splitKeys(keys).map(chunk => storage.removeMany(chunk)),
      );
    },
  };
}
