import {
  CAPTURE_DEVICES,
  type CaptureDevice,
  type CaptureSignal,
} from '../../platform/Proctor';
import {
  createSustainedCondition,
  type SustainedCondition,
} from './sustainedCondition';

export const LOUD_AUDIO_DBFS = -20;
const LOUD_AUDIO_MS = 3_000;
const NO_FACE_MS = 10_000;
const DEVICE_LOST_MS = 3_000;
const DEVICE_OPEN_TIMEOUT_MS = 15_000;
const RELEASE_MS = 2_000;
const SNAPSHOT_INTERVAL_MS = 60_000;
/** Exposure has settled by then, and restarting the app each minute cannot avoid snapshots. */
const FIRST_SNAPSHOT_DELAY_MS = 5_000;

export type CaptureEvent =
  | { type: 'snapshot' | 'noFace' | 'multipleFaces' | 'cameraLost' }
  | { type: 'loudAudio'; level: number };

interface CaptureRulesOptions {
  getTimeMs(): number;
  onEvent(event: CaptureEvent): void;
  onDeviceLost(device: CaptureDevice): void;
}

export interface CaptureRules {
  handleSignal(signal: CaptureSignal): void;
  /** A phone suspends capture in the background, which is not a lost device. */
  setBackgrounded(isBackgrounded: boolean): void;
  /** Applies the rules to the latest signals. Call it about once a second. */
  evaluateRules(): void;
}

/** Derives proctor events from device states, face counts and audio levels. */
export function createCaptureRules({
  getTimeMs,
  onEvent,
  onDeviceLost,
}: CaptureRulesOptions): CaptureRules {
  const startedAtMs = getTimeMs();
  let nextSnapshotAtMs = startedAtMs + FIRST_SNAPSHOT_DELAY_MS;
  let isBackgrounded = false;
  // Null means that no signal has arrived: a detector that is still loading flags nobody.
  const isWorkingByDevice: Record<CaptureDevice, boolean | null> = {
    camera: null,
    microphone: null,
  };
  let faceCount: number | null = null;
  let levelDbfs = -Infinity;

  const noFace = createSustainedCondition({
    holdMs: NO_FACE_MS,
    releaseMs: RELEASE_MS,
    onSustained: () => onEvent({ type: 'noFace' }),
  });
  const multipleFaces = createSustainedCondition({
    holdMs: 0,
    releaseMs: RELEASE_MS,
    onSustained: () => onEvent({ type: 'multipleFaces' }),
  });
  const loudAudio = createSustainedCondition({
    holdMs: LOUD_AUDIO_MS,
    releaseMs: RELEASE_MS,
    onSustained: () => onEvent({ type: 'loudAudio', level: levelDbfs }),
  });
  const lossByDevice = {
    camera: createLossCondition('camera'),
    microphone: createLossCondition('microphone'),
  };

  function createLossCondition(device: CaptureDevice): SustainedCondition {
    return createSustainedCondition({
      holdMs: DEVICE_LOST_MS,
      releaseMs: 0,
      onSustained() {
        onDeviceLost(device);
        if (device === 'camera') {
          onEvent({ type: 'cameraLost' });
        }
      },
    });
  }

  function evaluateRules(): void {
    const nowMs = getTimeMs();
    noFace.recordSample(faceCount === 0, nowMs);
    multipleFaces.recordSample(faceCount !== null && faceCount > 1, nowMs);
    loudAudio.recordSample(levelDbfs > LOUD_AUDIO_DBFS, nowMs);
    if (!isBackgrounded) {
      const isOpening = nowMs - startedAtMs < DEVICE_OPEN_TIMEOUT_MS;
      for (const device of CAPTURE_DEVICES) {
        const isWorking = isWorkingByDevice[device] ?? isOpening;
        lossByDevice[device].recordSample(!isWorking, nowMs);
      }
    }
    if (isWorkingByDevice.camera && nowMs >= nextSnapshotAtMs) {
      nextSnapshotAtMs = nowMs + SNAPSHOT_INTERVAL_MS;
      onEvent({ type: 'snapshot' });
    }
  }

  function handleSignal(signal: CaptureSignal): void {
    if (signal.type === 'faceCount') {
      faceCount = signal.faceCount;
    } else if (signal.type === 'audioLevel') {
      levelDbfs = signal.levelDbfs;
    } else if (signal.device === 'camera') {
      isWorkingByDevice.camera = signal.isWorking;
      faceCount = null;
    } else {
      isWorkingByDevice.microphone = signal.isWorking;
      levelDbfs = -Infinity;
    }
    evaluateRules();
  }

  function setBackgrounded(value: boolean): void {
    if (value !== isBackgrounded) {
      isBackgrounded = value;
      // Samples can pause in the background, so the last ones no longer describe the present.
      faceCount = null;
      levelDbfs = -Infinity;
      for (const device of CAPTURE_DEVICES) {
        lossByDevice[device].restartTimer(getTimeMs());
      }
      evaluateRules();
    }
  }

  return { handleSignal, setBackgrounded, evaluateRules };
}
