import type { AxiosInstance } from 'axios';
import type { FileSharer } from './FileSharer';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { Proctor } from './Proctor';
import type { PushGateway } from './PushGateway';
import type { TokenStorage } from './TokenStorage';

/** Whether the device has a network connection; the server may still be unreachable. */
export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AppStateSource {
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface DeviceClock {
  /** Epoch milliseconds. The user can change this clock. */
  getWallTime(): number;
  /** Milliseconds that never decrease, but may stop while the device sleeps. */
  getMonotonicTime(): number;
}

export interface PlayerLock {
  /** Resolves to the release function, or to null while another tab holds the lock. */
  acquireLock(attemptId: string): Promise<(() => void) | null>;
}

export interface StoreUrls {
  androidStoreUrl: string | null;
  iosStoreUrl: string | null;
}

/** Everything that differs between platforms. Each entry point passes one to App. */
export interface Services {
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  appState: AppStateSource;
  deviceClock: DeviceClock;
  device: { model: string; appVersion: string };
  playerLock: PlayerLock;
  hideSplashScreen(): void;
  proctor: Proctor;
  pushGateway: PushGateway;
  notifier: Notifier;
  fileSharer: FileSharer;
  /** Opens the app's store page on a phone, and loads the latest version in a browser. */
  startAppUpdate(storeUrls: StoreUrls): Promise<void>;
}
