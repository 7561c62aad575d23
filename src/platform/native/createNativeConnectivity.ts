import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../Services';

export function createNativeConnectivity(): Connectivity {
  const store = createStore<boolean>(() => true);

  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );

  return {
    isOnline: store.getState,
    subscribe: listener => store.subscribe(isOnline => listener(isOnline)),
  };
}
