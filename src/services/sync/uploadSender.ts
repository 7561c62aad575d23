import type { QueryClient } from '@tanstack/react-query';
import type { FileStorage } from '../../platform/FileStorage';
import type { Schemas } from '../api';
import type { AuthSession } from '../api/authSession';
import { toLocalAttempt } from '../attempts/attemptState';
import type { AttemptStorage } from '../attempts/attemptStorage';
import { selectNewest } from '../attempts/responses';
import type { AttemptKey } from '../attempts/types';
import { invalidateAttemptQueries } from '../query/queryClient';
import type { ServerClock } from '../serverClock';
import { getSnapshotFileName } from './snapshotFiles';
import {
  filterByKind,
  listResponses,
  type ProctorEvent,
  type Upload,
  type UploadPayload,
} from './uploads';

export interface UploadSender {
  /**
   * Sends a batch from `selectNextUploads` and stores what the reply says of the attempt.
   * An empty batch is a heartbeat. Resolves to the uploads that can follow it.
   */
  sendBatch(key: AttemptKey, batch: Upload[]): Promise<UploadPayload[]>;
  removeFiles(uploads: Upload[]): Promise<void>;
}

interface SenderDependencies {
  authSession: AuthSession;
  attemptStorage: AttemptStorage;
  fileStorage: FileStorage;
  queryClient: QueryClient;
  clock: ServerClock;
  device: { deviceId: string; deviceModel: string };
}

export function createUploadSender({
  authSession: { createApi },
  attemptStorage,
  fileStorage,
  queryClient,
  clock,
  device: { deviceId, deviceModel },
}: SenderDependencies): UploadSender {
  async function storeReply(
    key: AttemptKey,
    sendRequest: () => Promise<Schemas['Attempt']>,
  ): Promise<void> {
    const attempt = await clock.trackRequest(sendRequest);
    await attemptStorage.updateAttempt(key, toLocalAttempt(attempt));
    invalidateAttemptQueries(queryClient);
  }

  async function sendAnswers(key: AttemptKey, batch: Upload[]): Promise<void> {
    const api = createApi(key.studentId);
    const params = { id: key.attemptId };
    const [start] = filterByKind(batch, 'start');
    const [submit] = filterByKind(batch, 'submit');
    const responses = selectNewest(listResponses(batch));

    if (start) {
      const { paperId, startedAt } = start;
      const body = { ...params, deviceId, deviceModel, paperId, startedAt };
      await storeReply(key, () => api.post('/attempts', { body }));
    } else if (submit) {
      const { submittedAt, reason } = submit;
      const body = { deviceId, submittedAt, reason, responses };
      await storeReply(key, () =>
        api.post('/attempts/{id}/submit', { params, body }),
      );
    } else {
      const body = { deviceId, responses };
      const reply = await clock.trackRequest(() =>
        api.post('/attempts/{id}/responses', { params, body }),
      );
      // A reopening clears `finalizedAt`, sets a new deadline and resets the background count.
      const stored = await attemptStorage.readAttempt(key);
      const mayBeReopened =
        stored?.finalizedAt ||
        (stored?.proctored && stored.deadline !== reply.deadline);
      await (reply.finalized || mayBeReopened
        ? storeReply(key, () => api.get('/attempts/{id}', { params }))
        : attemptStorage.updateAttempt(key, {
            deadline: reply.deadline,
            status: reply.status,
            deviceId: reply.deviceId,
          }));
    }
  }

  /** The reply's `backgroundCount` includes departures that a replaced device uploaded late. */
  async function sendProctorEvents(
    key: AttemptKey,
    events: ProctorEvent[],
  ): Promise<void> {
    const storedAtRequest = await attemptStorage.readAttempt(key);
    const { backgroundCount } = await createApi(key.studentId).post(
      '/proctor-events',
      { body: { attemptId: key.attemptId, deviceId, events } },
    );
    const stored = await attemptStorage.readAttempt(key);
    // A reopening during the request makes the reply's count obsolete.
    if (
      stored &&
      stored.reopenedAt === storedAtRequest?.reopenedAt &&
      backgroundCount > stored.backgroundCount
    ) {
      await attemptStorage.updateAttempt(key, { backgroundCount });
    }
  }

  async function sendSnapshot(
    { studentId }: AttemptKey,
    event: ProctorEvent,
  ): Promise<void> {
    const fileName = getSnapshotFileName(event);
    const body = await fileStorage.createUploadForm(fileName, 'image/jpeg');
    // Without a file, the app was killed after the upload and before the queue recorded it.
    if (body) {
      await createApi(studentId).post('/proctor-events/{id}/snapshot', {
        params: { id: event.id },
        body,
      });
      await fileStorage.removeFile(fileName);
    }
  }

  return {
    async sendBatch(key, batch) {
      const eventUploads = filterByKind(batch, 'proctorEvent');
      const [snapshot] = filterByKind(batch, 'snapshot');

      if (snapshot) {
        await sendSnapshot(key, snapshot.event);
      } else if (eventUploads.length > 0) {
        const events = eventUploads.map(({ event }) => event);
        await sendProctorEvents(key, events);
      } else {
        await sendAnswers(key, batch);
      }
      return eventUploads
        .filter(({ hasSnapshot }) => hasSnapshot)
        .map(({ event }) => ({ kind: 'snapshot', event }));
    },

    async removeFiles(uploads) {
      for (const { event } of filterByKind(
        uploads,
        'proctorEvent',
        'snapshot',
      )) {
        await fileStorage.removeFile(getSnapshotFileName(event));
      }
    },
  };
}
