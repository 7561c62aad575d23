import type {
  AppPresence,
  CaptureSignal,
  Proctor,
} from '../../platform/Proctor';
import type { Schemas } from '../api';
import { createId } from '../createId';
import type { RecordStorage } from '../storage/recordStorage';
import { createAbsenceRules, type AbsenceCheckpoint } from './absenceRules';
import { createCaptureRules, type CaptureEvent } from './captureRules';

const EVALUATION_INTERVAL_MS = 1_000;
const CAMERA_RETRY_INTERVAL_MS = 30_000;
/** Face flags carry a photo for the reviewer. The limit keeps an hour's exam within 3 MB. */
const MAX_FLAG_PHOTO_COUNT = 10;

type ProctorEvent = Schemas['ProctorEvent'];

interface ProctoredAttempt {
  id: string;
  /** The server's count, which includes other devices but not this device's unsent events. */
  backgroundCount: number;
  reopenedAt: string | null;
}

interface ProctoringRecord extends Omit<ProctoredAttempt, 'id'> {
  /** Null after an orderly stop, when the time until the next start is not an absence. */
  checkpoint: AbsenceCheckpoint | null;
}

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
  onCameraChange(isCameraLost: boolean): void;
}

export interface ExamProctoring {
  /** Asks for the permissions again, and reopens the devices. */
  restoreCamera(): Promise<void>;
  excuseSettingsVisit(): void;
  /** Raises the background count to `serverCount` if that is higher. */
  mergeBackgroundCount(serverCount: number): Promise<void>;
  stop(): void;
}

function getRecordKey(attemptId: string): string {
  return `proctoring/${attemptId}`;
}

/** Merges this device's record with the server's count. A reopening discards the record. */
export async function loadProctoringRecord(
  records: RecordStorage,
  { id, backgroundCount, reopenedAt }: ProctoredAttempt,
): Promise<ProctoringRecord> {
  // With unreadable storage, proctoring continues from the server's count.
  const record = await records
    .readRecord<ProctoringRecord>(getRecordKey(id))
    .catch(() => undefined);
  return record && record.reopenedAt === reopenedAt
    ? {
        ...record,
        backgroundCount: Math.max(record.backgroundCount, backgroundCount),
      }
    : { backgroundCount, reopenedAt, checkpoint: null };
}

/** For a takeover: the time that the student spent on the other device is not an absence. */
export function discardProctoringRecord(
  records: RecordStorage,
  attemptId: string,
): void {
  records.removeRecords([getRecordKey(attemptId)]);
}

/** Connects a Proctor's signals to the flag rules, and the resulting events to the upload queue. */
export function startExamProctoring(
  options: ExamProctoringOptions,
): ExamProctoring {
  const { proctor, records, attempt, getServerTimeMs, enqueueEvent } = options;
  let backgroundCount = 0;
  let isRestored = false;
  let flagPhotoCount = 0;
  let isCameraLost = false;
  let isStopped = false;

  // Absences span sleep and restarts, which only server time covers.
  const absenceRules = createAbsenceRules({
    getTimeMs: getServerTimeMs,
    onAbsence: logAbsence,
  });
  const captureRules = createCaptureRules({
    getTimeMs: options.getMonotonicTimeMs,
    onEvent: logCaptureEvent,
  });
  let capture = proctor.startCapture(handleSignal);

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
      const record: ProctoringRecord = {
        backgroundCount,
        reopenedAt: attempt.reopenedAt,
        checkpoint: isStopped ? null : absenceRules.getCheckpoint(),
      };
      records.writeRecord(getRecordKey(attempt.id), record);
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
    } else if (event.type === 'cameraLost') {
      setCameraLost(true);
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

  function setCameraLost(value: boolean): void {
    isCameraLost = value;
    options.onCameraChange(value);
  }

  function handleSignal(signal: CaptureSignal): void {
    if (
      signal.type === 'deviceState' &&
      signal.device === 'camera' &&
      signal.isWorking
    ) {
      setCameraLost(false);
    }
    captureRules.handleSignal(signal);
  }

  function restartCapture(): void {
    if (isCameraLost && !isStopped) {
      capture = proctor.startCapture(handleSignal);
    }
  }

  /** Never shows a permission dialog, so it can run while the student is answering. */
  async function retryLostCamera(): Promise<void> {
    if (
      isCameraLost &&
      (await proctor.checkPermissions()).camera === 'granted'
    ) {
      restartCapture();
    }
  }

  function handlePresence(presence: AppPresence): void {
    captureRules.setBackgrounded(presence === 'background');
    absenceRules.handlePresence(presence);
    saveRecord();
    if (presence === 'foreground') {
      retryLostCamera();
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
  const retryInterval = setInterval(retryLostCamera, CAMERA_RETRY_INTERVAL_MS);

  return {
    async restoreCamera() {
      await absenceRules.excusePermissionDialog(() =>
        proctor.requestPermissions(),
      );
      restartCapture();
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
