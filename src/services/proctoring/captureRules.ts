import type { CaptureSignal } from '../../platform/Proctor';
import { createSustainedCondition } from './sustainedCondition';

export const LOUD_AUDIO_DBFS = -20;
const LOUD_AUDIO_MS = 3_000;
const NO_FACE_MS = 10_000;
const CAMERA_LOST_MS = 3_000;
const CAMERA_OPEN_TIMEOUT_MS = 15_000;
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
}

export interface CaptureRules {
  handleSignal(signal: CaptureSignal): void;
  /** A phone suspends capture in the background, which is not a lost camera. */
  setBackgrounded(isBackgrounded: boolean): void;
  /** Applies the rules to the latest signals. Call it about once a second. */
  evaluateRules(): void;
}

/** Derives proctor events from camera state, face counts and audio levels. */
export function createCaptureRules({
  getTimeMs,
  onEvent,
}: CaptureRulesOptions): CaptureRules {
  const startedAtMs = getTimeMs();
  let nextSnapshotAtMs = startedAtMs + FIRST_SNAPSHOT_DELAY_MS;
  let isBackgrounded = false;
  // Null means that no signal has arrived: a detector that is still loading flags nobody.
  let isCameraWorking: boolean | null = null;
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
  const cameraLost = createSustainedCondition({
    holdMs: CAMERA_LOST_MS,
    releaseMs: 0,
    onSustained: () => onEvent({ type: 'cameraLost' }),
  });

  function evaluateRules(): void {
    const nowMs = getTimeMs();
    noFace.recordSample(faceCount === 0, nowMs);
    multipleFaces.recordSample(faceCount !== null && faceCount > 1, nowMs);
    loudAudio.recordSample(levelDbfs > LOUD_AUDIO_DBFS, nowMs);
    if (!isBackgrounded) {
      const isOpening = nowMs - startedAtMs < CAMERA_OPEN_TIMEOUT_MS;
      cameraLost.recordSample(!(isCameraWorking ?? isOpening), nowMs);
    }
    if (isCameraWorking && nowMs >= nextSnapshotAtMs) {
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
      isCameraWorking = signal.isWorking;
      faceCount = null;
    } else {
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
      cameraLost.restartTimer(getTimeMs());
      evaluateRules();
    }
  }

  return { handleSignal, setBackgrounded, evaluateRules };
}
