import { version } from '../package.json';
import { createHttpClient } from '../src/platform/httpClient';
import type { Connectivity, Services } from '../src/platform/Services';
import { systemAppState } from '../src/platform/systemAppState';
import { systemClock } from '../src/platform/systemClock';
import { browserFileSharer } from './browserFileSharer';
import { browserPlayerLock } from './browserPlayerLock';
import { cookieTokenStorage } from './cookieTokenStorage';
import { describeBrowser } from './describeBrowser';
import {
  createIndexedDbFileStorage,
  createIndexedDbKeyValueStorage,
} from './indexedDbStorage';
import { loadLatestVersion } from './loadLatestVersion';
import { createBrowserProctor } from './proctor/createBrowserProctor';
import { createBrowserNotifier } from './push/createBrowserNotifier';
import { createBrowserPushGateway } from './push/createBrowserPushGateway';

const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export function createBrowserServices(): Services {
  return {
    httpClient: createHttpClient(''),
    tokenStorage: cookieTokenStorage,
    keyValueStorage: createIndexedDbKeyValueStorage(),
    fileStorage: createIndexedDbFileStorage(),
    connectivity: browserConnectivity,
    appState: systemAppState,
    deviceClock: systemClock,
    device: {
      model: describeBrowser(navigator.userAgent),
      appVersion: version,
    },
    playerLock: browserPlayerLock,
    // The page's style sheet shows the splash screen only while the root is empty.
    hideSplashScreen: () => {},
    proctor: createBrowserProctor(),
    pushGateway: createBrowserPushGateway(),
    notifier: createBrowserNotifier(),
    fileSharer: browserFileSharer,
    startAppUpdate: loadLatestVersion,
  };
}
