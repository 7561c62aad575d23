import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRefusal } from '../api';
import type { AttemptKey } from '../attempts/types';
import type { ServerClock } from '../serverClock';
import { UPLOAD_KEY_PREFIX } from '../storage/localData';
import type { RecordStorage } from '../storage/recordStorage';
import {
  filterByAttempt,
  getUploadKey,
  isExpired,
  selectNextUploads,
  type Upload,
  type UploadChannel,
  type UploadPayload,
} from './uploads';
import type { UploadSender } from './uploadSender';
import { createUploadWorker, type UploadWorker } from './uploadWorker';

/** Changes made within this time share a request. */
const BATCH_DELAY_MS = 1000;
const MAX_BATCH_SIZE = 200;
/** Statuses that one invalid item can cause for its whole batch. */
const INVALID_BATCH_STATUSES = [400, 413, 422];

export interface UploadQueueState {
  /** Every upload on this device, those of signed-out Students included. */
  uploads: Upload[];
  /** By attempt id: whether the last request on the answers channel failed. */
  isFailing: Record<string, boolean>;
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  /** Adds the stored uploads: at start-up, and when another tab may have queued some. */
  loadUploads(): Promise<void>;
  enqueueUpload(attemptKey: AttemptKey, payload: UploadPayload): void;
  /** Sends a request even with nothing queued, to learn of a new deadline or a takeover. */
  requestHeartbeat(attemptKey: AttemptKey): void;
  /** Only the uploads of these Students are sent; the others wait for their sign-in. */
  setAuthorizedStudents(studentIds: string[]): void;
  sendPendingUploads(): void;
  retryRefusedUploads(attemptKey: AttemptKey): void;
  /** Records that the Student was told. Other refused uploads are retried at each start-up. */
  acknowledgeRefusals(studentId: string): void;
  dispose(): void;
}

export function createUploadQueue(
  records: RecordStorage,
  sender: UploadSender,
  clock: ServerClock,
): UploadQueue {
  const store = createStore<UploadQueueState>(() => ({
    uploads: [],
    isFailing: {},
  }));
  const uploadsByKey = new Map<string, Upload>();
  const workers = new Map<string, UploadWorker>();
  const isHeartbeatDue = new Map<string, boolean>();
  let authorizedStudentIds: string[] = [];

  function putUploads(uploads: Upload[]): void {
    uploads.forEach(upload => uploadsByKey.set(getUploadKey(upload), upload));
    store.setState({ uploads: [...uploadsByKey.values()] });
  }

  function persistUploads(uploads: Upload[]): void {
    uploads.forEach(upload =>
      records.writeRecord(getUploadKey(upload), upload),
    );
    putUploads(uploads);
  }

  function removeUploads(uploads: Upload[]): void {
    const keys = uploads.map(getUploadKey);
    keys.forEach(key => uploadsByKey.delete(key));
    records.removeRecords(keys);
    store.setState({ uploads: [...uploadsByKey.values()] });
  }

  async function removeExpiredUploads(): Promise<void> {
    const nowMs = clock.getTime();
    const expired = store
      .getState()
      .uploads.filter(upload => isExpired(upload, nowMs));
    if (expired.length > 0) {
      await sender.removeFiles(expired);
      removeUploads(expired);
    }
  }

  /** Rejects when the request is worth repeating. */
  async function sendBatch(
    attemptKey: AttemptKey,
    batch: Upload[],
  ): Promise<'accepted' | 'refused' | 'needsSplit'> {
    try {
      const followUps = await sender.sendBatch(attemptKey, batch);
      followUps.forEach(payload => enqueueUpload(attemptKey, payload));
      removeUploads(batch);
      return 'accepted';
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (batch.length > 1 && INVALID_BATCH_STATUSES.includes(error.status)) {
        return 'needsSplit';
      }
      const refusal = { code: error.code, isAcknowledged: false };
      putUploads(batch.map(upload => ({ ...upload, refusal })));
      return 'refused';
    }
  }

  async function drainChannel(
    attemptKey: AttemptKey,
    channel: UploadChannel,
  ): Promise<void> {
    const { studentId, attemptId } = attemptKey;
    let batchSize = MAX_BATCH_SIZE;

    while (authorizedStudentIds.includes(studentId)) {
      const uploads = filterByAttempt(store.getState().uploads, attemptId);
      const nextUploads = selectNextUploads(uploads, channel);
      const isDue =
        nextUploads.some(({ kind }) => kind !== 'timeSpent') ||
        (channel === 'answers' && isHeartbeatDue.get(attemptId));
      if (!isDue) {
        return;
      }

      const batch = nextUploads.slice(0, batchSize);
      const outcome = await sendBatch(attemptKey, batch);
      if (outcome === 'needsSplit') {
        batchSize = 1;
      }
      if (channel === 'answers') {
        // A heartbeat follows refused answers, to learn what became of the attempt.
        isHeartbeatDue.set(
          attemptId,
          outcome !== 'accepted' && batch.length > 0,
        );
      }
      // Only after a reply: an offline estimate of the time could be years off.
      await removeExpiredUploads();
    }
  }

  async function drainAnswers(attemptKey: AttemptKey): Promise<void> {
    const setFailing = (value: boolean): void =>
      store.setState(({ isFailing }) => ({
        isFailing: { ...isFailing, [attemptKey.attemptId]: value },
      }));
    try {
      await drainChannel(attemptKey, 'answers');
    } catch (error) {
      setFailing(true);
      throw error;
    }
    setFailing(false);
    getWorker(attemptKey, 'proctoring').scheduleRun(0);
  }

  function getWorker(
    { studentId, attemptId }: AttemptKey,
    channel: UploadChannel,
  ): UploadWorker {
    const workerKey = `${attemptId}/${channel}`;
    const worker =
      workers.get(workerKey) ??
      createUploadWorker(() =>
        channel === 'answers'
          ? drainAnswers({ studentId, attemptId })
          : drainChannel({ studentId, attemptId }, channel),
      );
    workers.set(workerKey, worker);
    return worker;
  }

  /** The answers channel starts the proctoring channel once it is empty. */
  function scheduleAttempt(attemptKey: AttemptKey, delayMs: number): void {
    if (authorizedStudentIds.includes(attemptKey.studentId)) {
      getWorker(attemptKey, 'answers').scheduleRun(delayMs);
    }
  }

  function enqueueUpload(attemptKey: AttemptKey, payload: UploadPayload): void {
    persistUploads([{ ...attemptKey, ...payload, queuedAt: clock.getTime() }]);
    if (payload.kind !== 'timeSpent') {
      scheduleAttempt(
        attemptKey,
        payload.kind === 'submit' ? 0 : BATCH_DELAY_MS,
      );
    }
  }

  function sendPendingUploads(): void {
    const uploadsByAttempt = new Map(
      store.getState().uploads.map(upload => [upload.attemptId, upload]),
    );
    uploadsByAttempt.forEach(upload => getWorker(upload, 'answers'));
    workers.forEach(worker => worker.scheduleRun(0));
  }

  return {
    store,
    enqueueUpload,
    sendPendingUploads,

    async loadUploads() {
      const stored = await records.readRecords<Upload>(UPLOAD_KEY_PREFIX);
      putUploads(
        stored
          .filter(upload => !uploadsByKey.has(getUploadKey(upload)))
          .sort((first, second) => first.queuedAt - second.queuedAt),
      );
    },

    requestHeartbeat(attemptKey) {
      isHeartbeatDue.set(attemptKey.attemptId, true);
      scheduleAttempt(attemptKey, 0);
    },

    setAuthorizedStudents(studentIds) {
      authorizedStudentIds = studentIds;
      sendPendingUploads();
    },

    retryRefusedUploads(attemptKey) {
      persistUploads(
        filterByAttempt(store.getState().uploads, attemptKey.attemptId)
          .filter(upload => upload.refusal)
          .map(upload => ({ ...upload, refusal: undefined })),
      );
      scheduleAttempt(attemptKey, 0);
    },

    acknowledgeRefusals(studentId) {
      persistUploads(
        store
          .getState()
          .uploads.filter(upload => upload.studentId === studentId)
          .flatMap(upload =>
            upload.refusal
              ? {
                  ...upload,
                  refusal: { ...upload.refusal, isAcknowledged: true },
                }
              : [],
          ),
      );
    },

    dispose() {
      authorizedStudentIds = [];
      workers.forEach(worker => worker.stop());
    },
  };
}
