import type { AxiosAdapter } from 'axios';

/** What a device needs of the fake server or of the real one. */
export interface TestBackend {
  adapter: AxiosAdapter;
  /** The true time, which the device's clocks follow. */
  clock: { getTime(): number };
}

/** A simulated phone: the state that outlasts a run of the app. */
export interface TestDevice {
  backend: TestBackend;
  storedItems: Map<string, string>;
  storedFiles: Map<string, string>;
  refreshToken?: string;
  /** Makes every write to key-value and file storage fail. */
  isStorageFull: boolean;
  /** The error of the user-set clock. */
  wallClockOffsetMs: number;
  /** The total time for which the monotonic clock stood still. */
  sleepMs: number;
  isOnline: boolean;
  connectivityListeners: Set<(isOnline: boolean) => void>;
  appStateListeners: Set<(isForeground: boolean) => void>;
  lockedAttemptIds: Set<string>;
  /** Incremented by `killApp`; services from an earlier process stop responding. */
  processId: number;
  setOnline(isOnline: boolean): void;
  setAppState(state: 'active' | 'background'): void;
  killApp(): void;
}

export function createTestDevice(backend: TestBackend): TestDevice {
  const device: TestDevice = {
    backend,
    storedItems: new Map(),
    storedFiles: new Map(),
    isStorageFull: false,
    wallClockOffsetMs: 0,
    sleepMs: 0,
    isOnline: true,
    connectivityListeners: new Set(),
    appStateListeners: new Set(),
    lockedAttemptIds: new Set(),
    processId: 0,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      device.connectivityListeners.forEach(listener => listener(isOnline));
    },
    setAppState(state) {
      device.appStateListeners.forEach(listener =>
        listener(state === 'active'),
      );
    },
    killApp() {
      device.processId += 1;
      device.lockedAttemptIds = new Set();
    },
  };
  return device;
}
