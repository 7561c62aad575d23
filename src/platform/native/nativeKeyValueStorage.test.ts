import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';

const KEYS = Array.from({ length: 2000 }, (_, index) => `key${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, 'value']));

it('returns every value of a long read', async () => {
  const storage = createNativeKeyValueStorage();
  await storage.setMany(ENTRIES);

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

it.each(['getMany', 'removeMany'])(
  "keeps %s under SQLite's parameter limit",
  async method => {
    const spy = jest.spyOn(createAsyncStorage('padak'), method);

    await createNativeKeyValueStorage()[method](KEYS);

    expect(spy.mock.calls.map(([keys]) => keys.length)).toEqual([
      900, 900, 200,
    ]);
  },
);
