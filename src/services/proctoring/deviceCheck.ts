import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  CAPTURE_DEVICES,
  type Capture,
  type CaptureDevice,
  type CaptureSignal,
  type DevicePermissions,
  type PermissionStatus,
  type Proctor,
} from '../../platform/Proctor';
import { SILENCE_DBFS } from '../../platform/audioLevel';

const OPEN_TIMEOUT_MS = 15_000;

/** `failed` is a permitted device that does not open, usually because another app holds it. */
export type DeviceProblem = Exclude<PermissionStatus, 'granted'> | 'failed';

export type DeviceStatus = 'checking' | 'working' | DeviceProblem;

export interface DeviceCheckState extends Record<CaptureDevice, DeviceStatus> {
  isCapturing: boolean;
  faceCount: number | null;
  levelDbfs: number;
}

export interface DeviceCheck {
  store: StoreApi<DeviceCheckState>;
  /** Asks for the permissions and opens the devices, until the returned function is called. */
  startCheck(): () => void;
  retryCheck(): Promise<void>;
  takeSnapshot(): Promise<string>;
}

const INITIAL_STATE: DeviceCheckState = {
  camera: 'checking',
  microphone: 'checking',
  isCapturing: false,
  faceCount: null,
  levelDbfs: SILENCE_DBFS,
};

export function isDeviceProblem(status: DeviceStatus): status is DeviceProblem {
  return status !== 'checking' && status !== 'working';
}

export function createDeviceCheck(proctor: Proctor): DeviceCheck {
  const store = createStore(() => INITIAL_STATE);
  let capture: Capture | null = null;
  let openTimeout: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequesting = false;

  function handleSignal(signal: CaptureSignal): void {
    if (signal.type === 'deviceState') {
      store.setState(state => {
        const status = state[signal.device];
        // A missing permission explains a failure better than `failed` does.
        const failureStatus = isDeviceProblem(status) ? status : 'failed';
        return {
          [signal.device]: signal.isWorking ? 'working' : failureStatus,
        };
      });
    } else if (signal.type === 'faceCount') {
      store.setState({ faceCount: signal.faceCount });
    } else {
      store.setState({ levelDbfs: signal.levelDbfs });
    }
  }

  function failUnopenedDevices(): void {
    for (const device of CAPTURE_DEVICES) {
      if (store.getState()[device] === 'checking') {
        store.setState({ [device]: 'failed' });
      }
    }
  }

  function closeDevices(): void {
    clearTimeout(openTimeout);
    capture?.stop();
    capture = null;
    store.setState(INITIAL_STATE);
  }

  function openDevices({ camera, microphone }: DevicePermissions): void {
    if (!isRunning) {
      return;
    }
    closeDevices();
    const isCapturing = camera === 'granted' || microphone === 'granted';
    store.setState({
      isCapturing,
      camera: camera === 'granted' ? 'checking' : camera,
      microphone: microphone === 'granted' ? 'checking' : microphone,
    });
    if (isCapturing) {
      capture = proctor.startCapture(handleSignal);
      openTimeout = setTimeout(failUnopenedDevices, OPEN_TIMEOUT_MS);
    }
  }

  async function requestDevices(): Promise<void> {
    if (isRequesting) {
      return;
    }
    isRequesting = true;
    closeDevices();
    try {
      openDevices(await proctor.requestPermissions());
    } catch {
      failUnopenedDevices();
    } finally {
      isRequesting = false;
    }
  }

  /** On a return from the settings, opens a device that has become usable. It shows no dialog. */
  async function recheckDevices(): Promise<void> {
    const permissions = await proctor.checkPermissions();
    const state = store.getState();
    if (
      CAPTURE_DEVICES.some(
        device =>
          permissions[device] === 'granted' && isDeviceProblem(state[device]),
      )
    ) {
      openDevices(permissions);
    }
  }

  return {
    store,
    retryCheck: requestDevices,
    startCheck() {
      isRunning = true;
      requestDevices();
      const unsubscribe = proctor.subscribeToPresence(presence => {
        if (presence === 'foreground') {
          recheckDevices();
        }
      });
      return () => {
        isRunning = false;
        unsubscribe();
        closeDevices();
      };
    },
    async takeSnapshot() {
      if (!capture) {
        throw new Error(
          `takeSnapshot needs a working camera, but its status is ${store.getState().camera}`,
        );
      }
      return capture.takeSnapshot();
    },
  };
}
