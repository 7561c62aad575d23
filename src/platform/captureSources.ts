import type { CaptureDevice, CaptureListener, Proctor } from './Proctor';
import { createSerialQueue } from './serialQueue';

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
  const enqueueOperation = createSerialQueue();
  let stopPrevious: (() => void) | null = null;

  return listener => {
    let isStopped = false;
    const emitSignal: CaptureListener = signal => {
      if (!isStopped) {
        listener(signal);
      }
    };
    const reportFailure = (): void =>
      emitSignal({ type: 'deviceState', device, isWorking: false });
    const stopSource = (): void => {
      if (!isStopped) {
        isStopped = true;
        enqueueOperation(() => source.close()).catch(reportFailure);
      }
    };

    stopPrevious?.();
    stopPrevious = stopSource;
    enqueueOperation(async () => {
      if (!isStopped) {
        await source.open(emitSignal);
      }
    }).catch(reportFailure);
    return stopSource;
  };
}

/** Builds `Proctor.startCapture` from a platform's camera and microphone. */
export function combineCaptureSources(
  camera: CameraSource,
  microphone: CaptureSource,
): Proctor['startCapture'] {
  const startByDevice = {
    camera: serializeSource('camera', camera),
    microphone: serializeSource('microphone', microphone),
  };

  return listener => {
    const stopByDevice = {
      camera: startByDevice.camera(listener),
      microphone: startByDevice.microphone(listener),
    };
    return {
      takeSnapshot: () => camera.takeSnapshot(),
      reopenDevice(device) {
        stopByDevice[device] = startByDevice[device](listener);
      },
      stop() {
        stopByDevice.camera();
        stopByDevice.microphone();
      },
    };
  };
}
