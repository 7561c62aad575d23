import type { CaptureDevice, CaptureListener, Proctor } from './Proctor';

export interface CaptureSource {
  /** Rejects when the device cannot be opened. */
  open(listener: CaptureListener): Promise<void>;
  /** Also called after a failed `open`, to release whatever it had acquired. */
  close(): Promise<void>;
}

export interface CameraSource extends CaptureSource {
  takeSnapshot(): Promise<string>;
}

/** Runs each `open` and `close` after the previous one, so a slow `open` cannot outlive its `close`. */
function serializeSource(
  device: CaptureDevice,
  source: CaptureSource,
): (listener: CaptureListener) => () => void {
  let lastOperation = Promise.resolve();
  let stopPrevious: (() => void) | null = null;

  return listener => {
    let isStopped = false;
    const emitSignal: CaptureListener = signal => {
      if (!isStopped) {
        listener(signal);
      }
    };
    const enqueueOperation = (
      operation: () => Promise<void> | undefined,
    ): void => {
      lastOperation = lastOperation
        .then(operation)
        .catch(() =>
          emitSignal({ type: 'deviceState', device, isWorking: false }),
        );
    };
    const stopSource = (): void => {
      if (!isStopped) {
        isStopped = true;
        enqueueOperation(() => source.close());
      }
    };

    stopPrevious?.();
    stopPrevious = stopSource;
    enqueueOperation(() => (isStopped ? undefined : source.open(emitSignal)));
    return stopSource;
  };
}

/** Builds `Proctor.startCapture` from a platform's camera and microphone. */
export function combineCaptureSources(
  camera: CameraSource,
  microphone: CaptureSource,
): Proctor['startCapture'] {
  const startCamera = serializeSource('camera', camera);
  const startMicrophone = serializeSource('microphone', microphone);

  return listener => {
    const stopCamera = startCamera(listener);
    const stopMicrophone = startMicrophone(listener);
    return {
      takeSnapshot: () => camera.takeSnapshot(),
      stop() {
        stopCamera();
        stopMicrophone();
      },
    };
  };
}
