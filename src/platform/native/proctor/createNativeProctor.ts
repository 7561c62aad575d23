import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { CaptureProtection } from 'react-native-capture-protection';
import { openSettings } from 'react-native-permissions';
import { combineCaptureSources } from '../../captureSources';
import type { AppPresence, Proctor } from '../../Proctor';
import { createSerialQueue } from '../../serialQueue';
import { systemAppState } from '../../systemAppState';
import { createNativeCamera } from './nativeCamera';
import { createNativeMicrophone } from './nativeMicrophone';
import { checkPermissions, requestPermissions } from './nativePermissions';

/** `systemAppState` omits iOS's `inactive`, so a call banner or Control Centre is not leaving the app. */
function subscribeToPresence(
  listener: (presence: AppPresence) => void,
): () => void {
  return systemAppState.subscribe(isForeground =>
    listener(isForeground ? 'foreground' : 'background'),
  );
}

function createScreenProtector(): Proctor['protectScreen'] {
  // On iOS each change is several native calls in turn, so the next change waits for it.
  const enqueueChange = createSerialQueue();

  return () => {
    activateKeepAwake();
    enqueueChange(() => CaptureProtection.prevent());
    return () => {
      deactivateKeepAwake();
      enqueueChange(() => CaptureProtection.allow());
    };
  };
}

export function createNativeProctor(): Proctor {
  const camera = createNativeCamera();
  return {
    checkPermissions,
    requestPermissions,
    openSettings: () => openSettings('application'),
    subscribeToPresence,
    startCapture: combineCaptureSources(camera, createNativeMicrophone()),
    protectScreen: createScreenProtector(),
    Preview: camera.Preview,
  };
}
