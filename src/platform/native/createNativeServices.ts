import BootSplash from 'react-native-bootsplash';
import { getBrand, getModel, getVersion } from 'react-native-device-info';
import { createHttpClient } from '../httpClient';
import type { Services } from '../Services';
import { systemAppState } from '../systemAppState';
import { systemClock } from '../systemClock';
import { createNativeConnectivity } from './createNativeConnectivity';
import { keychainTokenStorage } from './keychainTokenStorage';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeFileStorage } from './nativeFileStorage';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';
import { openAppStore } from './openAppStore';
import { createNativeProctor } from './proctor/createNativeProctor';
import { createNativeNotifier } from './push/createNativeNotifier';
import { createNativePushGateway } from './push/createNativePushGateway';

export function createNativeServices(serverOrigin: string): Services {
  return {
    httpClient: createHttpClient(serverOrigin),
    tokenStorage: keychainTokenStorage,
    keyValueStorage: createNativeKeyValueStorage(),
    fileStorage: nativeFileStorage,
    connectivity: createNativeConnectivity(),
    appState: systemAppState,
    deviceClock: systemClock,
    device: { model: `${getBrand()} ${getModel()}`, appVersion: getVersion() },
    // A phone runs one instance of the app, so the lock is always free.
    playerLock: { acquireLock: async () => () => {} },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    proctor: createNativeProctor(),
    pushGateway: createNativePushGateway(),
    notifier: createNativeNotifier(),
    fileSharer: nativeFileSharer,
    startAppUpdate: openAppStore,
  };
}
