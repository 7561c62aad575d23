import {
  CAPTURE_DEVICES,
  type AppPresence,
  type CaptureDevice,
  type CaptureListener,
  type CaptureSignal,
  type DevicePermissions,
  type Proctor,
} from '../src/platform/Proctor';

/** A JPEG signature followed by the text "fake snapshot". */
export const FAKE_SNAPSHOT_BASE64 = '/9j/ZmFrZSBzbmFwc2hvdA==';

export interface FakeProctor extends Proctor {
  /** What a check or a request returns. Both are granted by default. */
  permissions: DevicePermissions;
  isScreenProtected: boolean;
  settingsOpenCount: number;
  previewRenderCount: number;
  isCapturing(): boolean;
  emitSignal(signal: CaptureSignal): void;
  emitPresence(presence: AppPresence): void;
}

/** Opens the devices that are granted, and then emits only what a test scripts. */
export function createFakeProctor(): FakeProctor {
  const presenceListeners = new Set<(presence: AppPresence) => void>();
  let activeCapture: { listener: CaptureListener } | null = null;

  function openDevice(device: CaptureDevice): void {
    Promise.resolve().then(() =>
      proctor.emitSignal({
        type: 'deviceState',
        device,
        isWorking: proctor.permissions[device] === 'granted',
      }),
    );
  }

  const proctor: FakeProctor = {
    permissions: { camera: 'granted', microphone: 'granted' },
    isScreenProtected: false,
    settingsOpenCount: 0,
    previewRenderCount: 0,
    isCapturing: () => activeCapture !== null,
    emitSignal: signal => activeCapture?.listener(signal),
    emitPresence: presence =>
      presenceListeners.forEach(listener => listener(presence)),

    checkPermissions: async () => ({ ...proctor.permissions }),
    requestPermissions: async () => ({ ...proctor.permissions }),
    async openSettings() {
      proctor.settingsOpenCount += 1;
    },
    subscribeToPresence(listener) {
      presenceListeners.add(listener);
      return () => presenceListeners.delete(listener);
    },
    startCapture(listener) {
      const capture = { listener };
      activeCapture = capture;
      CAPTURE_DEVICES.forEach(openDevice);
      return {
        takeSnapshot: async () => FAKE_SNAPSHOT_BASE64,
        reopenDevice: openDevice,
        stop() {
          if (activeCapture === capture) {
            activeCapture = null;
          }
        },
      };
    },
    protectScreen() {
      proctor.isScreenProtected = true;
      return () => {
        proctor.isScreenProtected = false;
      };
    },
    Preview() {
      proctor.previewRenderCount += 1;
      return null;
    },
  };
  return proctor;
}
