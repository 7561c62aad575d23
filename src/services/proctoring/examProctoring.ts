import {
  CAPTURE_DEVICES,
  type AppPresence,
  type CaptureDevice,
  type CaptureSignal,
  type Proctor,
} from '../../platform/Proctor';
import type { Schemas } from '../api';
import { createId } from '../createId';
import type { RecordStorage } from '../storage/recordStorage';
import { createAbsenceRules } from './absenceRules';
import { createCaptureRules, type CaptureEvent } from './captureRules';
import {
  loadProctoringRecord,
  saveProctoringRecord,
  type ProctoredAttempt,
} from './proctoringRecord';

const EVALUATION_INTERVAL_MS = 1_000;
const DEVICE_RETRY_INTERVAL_MS = 30_000;
/** Face flags carry a photo for the reviewer. The limit keeps an hour's exam within 3 MB. */
const MAX_FLAG_PHOTO_COUNT = 10;

type ProctorEvent = Schemas['ProctorEvent'];

interface ExamProctoringOptions {
  proctor: Proctor;
  records: RecordStorage;
  attempt: ProctoredAttempt;
  getServerTimeMs(): number;
  getMonotonicTimeMs(): number;
  enqueueEvent(
    event: ProctorEvent & { attemptId: string },
    jpegBase64?: string,
  ): void;
  onBackgroundCount(backgroundCount: number): void;
  /** Null when both devices work. With both lost, `lostDevice` is the camera. */
  onLostDeviceChange(lostDevice: CaptureDevice | null): void;
}

export interface ExamProctoring {
  /** Asks for the permissions again, and reopens the lost devices. */
  restoreDevices(): Promise<void>;
  excuseSettingsVisit(): void;
  /** Raises the background count to `serverCount` if that is higher. */
  mergeBackgroundCount(serverCount: number): Promise<void>;
  stop(): void;
}

/** Connects a Proctor's signals to the flag rules, and the resulting events to the upload queue. */
export function startExamProctoring(
  options: ExamProctoringOptions,
): ExamProctoring {
  const { proctor, records, attempt, getServerTimeMs, enqueueEvent } = options;
  const lostDevices = new Set<CaptureDevice>();
  let backgroundCount = 0;
  let isRestored = false;
  let flagPhotoCount = 0;
  let isStopped = false;

  // Absences span sleep and restarts, which only server time covers.
  const absenceRules = createAbsenceRules({
    getTimeMs: getServerTimeMs,
    onAbsence: logAbsence,
  });
  const captureRules = createCaptureRules({
    getTimeMs: options.getMonotonicTimeMs,
    onEvent: logCaptureEvent,
    onDeviceLost(device) {
      lostDevices.add(device);
      reportLostDevice();
    },
  });
  const capture = proctor.startCapture(handleSignal);

  function createEvent(
    details: Pick<ProctorEvent, 'type' | 'level'>,
  ): ProctorEvent & { attemptId: string } {
    return {
      ...details,
      id: createId(),
      attemptId: attempt.id,
      at: new Date(getServerTimeMs()).toISOString(),
    };
  }

  function saveRecord(): void {
    if (isRestored) {
      saveProctoringRecord(records, attempt.id, {
        backgroundCount,
        reopenedAt: attempt.reopenedAt,
        checkpoint: isStopped ? null : absenceRules.getCheckpoint(),
      });
    }
  }

  async function restoreRecord(): Promise<void> {
    const record = await loadProctoringRecord(records, attempt);
    if (isStopped) {
      return;
    }
    isRestored = true;
    backgroundCount = record.backgroundCount;
    options.onBackgroundCount(backgroundCount);
    if (record.checkpoint) {
      absenceRules.restoreCheckpoint(record.checkpoint);
    }
    saveRecord();
  }

  function setBackgroundCount(count: number): void {
    backgroundCount = count;
    saveRecord();
    options.onBackgroundCount(count);
  }

  function logAbsence(): void {
    enqueueEvent(createEvent({ type: 'appBackgrounded' }));
    setBackgroundCount(backgroundCount + 1);
  }

  async function logCaptureEvent(details: CaptureEvent): Promise<void> {
    const event = createEvent(details);
    const isFaceFlag =
      event.type === 'noFace' || event.type === 'multipleFaces';
    if (isFaceFlag) {
      flagPhotoCount += 1;
    }
    const needsPhoto =
      event.type === 'snapshot' ||
      (isFaceFlag && flagPhotoCount <= MAX_FLAG_PHOTO_COUNT);
    // A failed photo still logs its event, and the reviewer sees that the photo is missing.
    enqueueEvent(
      event,
      needsPhoto
        ? await capture.takeSnapshot().catch(() => undefined)
        : undefined,
    );
  }

  function reportLostDevice(): void {
    options.onLostDeviceChange(
      CAPTURE_DEVICES.find(device => lostDevices.has(device)) ?? null,
    );
  }

  function handleSignal(signal: CaptureSignal): void {
    if (signal.type === 'deviceState' && signal.isWorking) {
      lostDevices.delete(signal.device);
      reportLostDevice();
    }
    captureRules.handleSignal(signal);
  }

  function reopenDevices(devices: CaptureDevice[]): void {
    if (!isStopped) {
      devices.forEach(device => capture.reopenDevice(device));
    }
  }

  /** Never shows a permission dialog, so it can run while the student is answering. */
  async function retryLostDevices(): Promise<void> {
    if (lostDevices.size > 0) {
      const permissions = await proctor.checkPermissions();
      reopenDevices(
        [...lostDevices].filter(device => permissions[device] === 'granted'),
      );
    }
  }

  function handlePresence(presence: AppPresence): void {
    captureRules.setBackgrounded(presence === 'background');
    absenceRules.handlePresence(presence);
    saveRecord();
    if (presence === 'foreground') {
      retryLostDevices();
    }
  }

  function evaluateRules(): void {
    captureRules.evaluateRules();
    absenceRules.evaluateRules();
    saveRecord();
  }

  // The questions are already visible, so a departure made while the record loads waits for it.
  const restoration = restoreRecord();
  const unsubscribeFromPresence = proctor.subscribeToPresence(presence =>
    restoration.then(() => handlePresence(presence)),
  );
  const evaluationInterval = setInterval(evaluateRules, EVALUATION_INTERVAL_MS);
  const retryInterval = setInterval(retryLostDevices, DEVICE_RETRY_INTERVAL_MS);

  return {
    async restoreDevices() {
      await absenceRules.excusePermissionDialog(() =>
        proctor.requestPermissions(),
      );
      reopenDevices([...lostDevices]);
    },
    excuseSettingsVisit() {
      absenceRules.excuseSettingsVisit();
      // iOS kills the app when a permission changes.
      saveRecord();
    },
    async mergeBackgroundCount(serverCount) {
      await restoration;
      if (!isStopped && serverCount > backgroundCount) {
        setBackgroundCount(serverCount);
      }
    },
    stop() {
      isStopped = true;
      clearInterval(evaluationInterval);
      clearInterval(retryInterval);
      unsubscribeFromPresence();
      capture.stop();
      saveRecord();
    },
  };
}
