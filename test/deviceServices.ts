import { AxiosError } from 'axios';
import type { FileStorage } from '../src/platform/FileStorage';
import { createHttpClient } from '../src/platform/httpClient';
import type { KeyValueStorage } from '../src/platform/KeyValueStorage';
import type { Services } from '../src/platform/Services';
import type { TestDevice } from './testDevice';

type DeviceServices = Pick<
  Services,
  | 'httpClient'
  | 'tokenStorage'
  | 'keyValueStorage'
  | 'fileStorage'
  | 'connectivity'
  | 'appState'
  | 'deviceClock'
  | 'playerLock'
>;

/** In-memory storage, network and clocks for one run of the app on `device`. */
export function createDeviceServices(device: TestDevice): DeviceServices {
  const { backend, storedItems, storedFiles, lockedAttemptIds, processId } =
    device;

  /** After a kill, an operation has no effect and never settles. */
  async function runIfAlive<Result>(
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    return device.processId === processId ? operation() : new Promise(() => {});
  }

  function writeEntries(
    target: Map<string, string>,
    entries: Record<string, string>,
  ): Promise<void> {
    return runIfAlive(() => {
      if (device.isStorageFull) {
        throw new Error('The storage is full');
      }
      Object.entries(entries).forEach(([key, value]) => target.set(key, value));
    });
  }

  function removeEntries(
    target: Map<string, string>,
    keys: string[],
  ): Promise<void> {
    return runIfAlive(() => keys.forEach(key => target.delete(key)));
  }

  function setRefreshToken(refreshToken: string | undefined): Promise<void> {
    return runIfAlive(() => {
      device.refreshToken = refreshToken;
    });
  }

  function assertOnline(): Promise<void> {
    return runIfAlive(() => {
      if (!device.isOnline) {
        throw new AxiosError('The device is offline', AxiosError.ERR_NETWORK);
      }
    });
  }

  const keyValueStorage: KeyValueStorage = {
    getItem: async key => storedItems.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, storedItems.get(key) ?? null])),
    getAllKeys: async () => [...storedItems.keys()],
    setItem: (key, value) => writeEntries(storedItems, { [key]: value }),
    setMany: entries => writeEntries(storedItems, entries),
    removeItem: key => removeEntries(storedItems, [key]),
    removeMany: keys => removeEntries(storedItems, keys),
  };

  const fileStorage: FileStorage = {
    writeFile: (fileName, content) =>
      writeEntries(storedFiles, { [fileName]: content }),
    removeFile: fileName => removeEntries(storedFiles, [fileName]),
    readText: async fileName => storedFiles.get(fileName) ?? null,
    getUri: async fileName =>
      storedFiles.has(fileName) ? `file:///${fileName}` : null,
    listFiles: async () => [...storedFiles.keys()],
    async createUploadForm(fileName) {
      const base64 = storedFiles.get(fileName);
      if (base64 === undefined) {
        return null;
      }
      const form = new FormData();
      form.append('file', base64);
      return form;
    },
  };

  const httpClient = createHttpClient('http://localhost');
  httpClient.defaults.adapter = async config => {
    await assertOnline();
    return backend.adapter(config).finally(assertOnline);
  };

  return {
    httpClient,
    keyValueStorage,
    fileStorage,
    tokenStorage: {
      usesCookie: false,
      hasSession: async () => device.refreshToken !== undefined,
      getRefreshToken: async () => device.refreshToken,
      saveSession: ({ refreshToken }) => setRefreshToken(refreshToken),
      clearSession: () => setRefreshToken(undefined),
    },
    connectivity: {
      isOnline: () => device.isOnline,
      subscribe(listener) {
        device.connectivityListeners.add(listener);
        return () => device.connectivityListeners.delete(listener);
      },
    },
    appState: {
      subscribe(listener) {
        device.appStateListeners.add(listener);
        return () => device.appStateListeners.delete(listener);
      },
    },
    deviceClock: {
      getWallTime: () => backend.clock.getTime() + device.wallClockOffsetMs,
      getMonotonicTime: () => backend.clock.getTime() - device.sleepMs,
    },
    playerLock: {
      async acquireLock(attemptId) {
        if (lockedAttemptIds.has(attemptId)) {
          return null;
        }
        lockedAttemptIds.add(attemptId);
        return () => lockedAttemptIds.delete(attemptId);
      },
    },
  };
}
