import type { QueryClient } from '@tanstack/react-query';
import type { Connectivity } from '../../platform/Services';
import { isRefusal, type RequestBody, type Schemas } from '../api';
import type { AuthSession } from '../api/authSession';
import { retryRequest } from '../api/retry';
import { createId } from '../createId';
import { definePaperQuery } from '../papers/paperQueries';
import { invalidateAttemptQueries } from '../query/queryClient';
import type { ServerClock } from '../serverClock';
import type { UploadQueue } from '../sync/uploadQueue';
import { filterByAttempt, filterByKind, listResponses } from '../sync/uploads';
import { createOfflineMock, getProgress, toLocalAttempt } from './attemptState';
import type { AttemptStorage } from './attemptStorage';
import { isNewer, mapByQuestion, selectNewest } from './responses';
import type { AttemptKey, LocalAttempt, QuestionResponse } from './types';

/** How long a finalized attempt stays on the device, for the Submitted screen. */
const FINALIZED_RETENTION_MS = 24 * 60 * 60 * 1000;

export interface ExamStart {
  enrolmentId: string;
  takeOver?: boolean;
}

export interface LoadedAttempt {
  attempt: LocalAttempt;
  paper: Schemas['Paper'];
  responses: QuestionResponse[];
  currentIndex: number;
}

/** Starts attempts and brings them onto the device. A start resumes an unfinished attempt. */
export interface AttemptLoader {
  startExam(studentId: string, start: ExamStart): Promise<LocalAttempt>;
  startMock(studentId: string, paperId: string): Promise<LocalAttempt>;
  /** Uses the network only for what the device does not have. */
  loadAttempt(key: AttemptKey): Promise<LoadedAttempt>;
  /** Resolves to the attempts that can be continued on this device, exams first. */
  listUnfinishedAttempts(studentId: string): Promise<LocalAttempt[]>;
  removeOldAttempts(studentId: string): Promise<void>;
}

interface LoaderDependencies {
  authSession: AuthSession;
  attemptStorage: AttemptStorage;
  uploadQueue: UploadQueue;
  queryClient: QueryClient;
  clock: ServerClock;
  connectivity: Connectivity;
  device: { deviceId: string; deviceModel: string };
}

export function createAttemptLoader({
  authSession: { createApi },
  attemptStorage,
  uploadQueue,
  queryClient,
  clock,
  connectivity: { isOnline },
  device,
}: LoaderDependencies): AttemptLoader {
  /** Merges the server's attempt with the device's, and queues what the server lacks. */
  async function downloadAttempt(
    studentId: string,
    sendRequest: () => Promise<Schemas['Attempt']>,
  ): Promise<LocalAttempt> {
    // After a sign-out only the queue holds the unsent responses. It is read first,
    // because one acknowledged during the request may be missing from the reply.
    const earlierUploads = uploadQueue.store.getState().uploads;
    const reply = await clock.trackRequest(sendRequest);
    const key = { studentId, attemptId: reply.id };
    const queued = filterByAttempt(earlierUploads, reply.id);
    const serverResponses = mapByQuestion(reply.responses);
    const responses = selectNewest([
      ...reply.responses,
      ...listResponses(queued),
      ...(await attemptStorage.readResponses(key)),
    ]);

    responses.forEach(response => attemptStorage.saveResponse(key, response));
    if (!reply.finalizedAt) {
      responses
        .filter(response =>
          isNewer(response, serverResponses[response.questionId]),
        )
        .forEach(response =>
          uploadQueue.enqueueUpload(key, { kind: 'answer', response }),
        );
      // Likewise, the reply may predate a submit that was acknowledged meanwhile.
      filterByKind(queued, 'submit').forEach(({ submittedAt, reason }) =>
        uploadQueue.enqueueUpload(key, { kind: 'submit', submittedAt, reason }),
      );
      uploadQueue.retryRefusedUploads(key);
    }
    const attempt = toLocalAttempt(reply);
    attemptStorage.saveAttempt(studentId, attempt);
    invalidateAttemptQueries(queryClient);
    return attempt;
  }

  function requestStart(
    studentId: string,
    start: Omit<RequestBody<'/attempts', 'post'>, 'deviceId'>,
  ): Promise<LocalAttempt> {
    return downloadAttempt(studentId, () =>
      createApi(studentId).post('/attempts', { body: { ...start, ...device } }),
    );
  }

  function loadMockPaper(
    studentId: string,
    paperId: string,
  ): Promise<Schemas['Paper']> {
    return queryClient.ensureQueryData(
      definePaperQuery(createApi(studentId), paperId),
    );
  }

  async function startMockOffline(
    key: AttemptKey,
    paperId: string,
  ): Promise<LocalAttempt> {
    const paper = await loadMockPaper(key.studentId, paperId);
    await attemptStorage.savePaper(key, paper);
    const attempt = createOfflineMock(
      key.attemptId,
      paper,
      device.deviceId,
      clock.getTime(),
    );
    attemptStorage.saveAttempt(key.studentId, attempt);
    uploadQueue.enqueueUpload(key, {
      kind: 'start',
      paperId,
      startedAt: attempt.startedAt,
    });
    return attempt;
  }

  async function downloadPaper(
    key: AttemptKey,
    attempt: LocalAttempt,
  ): Promise<Schemas['Paper']> {
    const requestPaper = (): Promise<Schemas['Paper']> =>
      createApi(key.studentId).get('/attempts/{id}/paper', {
        params: { id: attempt.id },
      });
    const paper = attempt.enrolmentId
      ? await retryRequest(requestPaper, isOnline)
      : await requestPaper().catch(() =>
          loadMockPaper(key.studentId, attempt.paperId),
        );
    await attemptStorage.savePaper(key, paper);
    return paper;
  }

  async function listUnfinishedAttempts(
    studentId: string,
  ): Promise<LocalAttempt[]> {
    const attempts = await attemptStorage.listAttempts(studentId);
    const { uploads } = uploadQueue.store.getState();
    return attempts
      .filter(
        attempt =>
          getProgress(attempt, uploads, device.deviceId).phase === 'playing',
      )
      .sort(
        (first, second) =>
          Number(!first.enrolmentId) - Number(!second.enrolmentId) ||
          Date.parse(second.startedAt) - Date.parse(first.startedAt),
      );
  }

  return {
    listUnfinishedAttempts,

    async startExam(studentId, { enrolmentId, takeOver }) {
      const unfinished = (await listUnfinishedAttempts(studentId)).find(
        attempt => attempt.enrolmentId === enrolmentId,
      );
      if (unfinished && !takeOver) {
        return unfinished;
      }
      const start = { id: createId(), enrolmentId, takeOver };
      return retryRequest(() => requestStart(studentId, start), isOnline);
    },

    async startMock(studentId, paperId) {
      const unfinished = (await listUnfinishedAttempts(studentId)).find(
        attempt => attempt.paperId === paperId,
      );
      if (unfinished) {
        return unfinished;
      }
      const attemptId = createId();
      try {
        return await requestStart(studentId, { id: attemptId, paperId });
      } catch (error) {
        if (isRefusal(error)) {
          throw error;
        }
        return startMockOffline({ studentId, attemptId }, paperId);
      }
    },

    async loadAttempt(key) {
      const { studentId, attemptId: id } = key;
      const requestAttempt = (): Promise<Schemas['Attempt']> =>
        createApi(studentId).get('/attempts/{id}', { params: { id } });

      await uploadQueue.loadUploads();
      const attempt =
        (await attemptStorage.readAttempt(key)) ??
        (await retryRequest(
          () => downloadAttempt(studentId, requestAttempt),
          isOnline,
        ));
      return {
        paper:
          (await attemptStorage.readPaper(key)) ??
          (await downloadPaper(key, attempt)),
        responses: await attemptStorage.readResponses(key),
        currentIndex: await attemptStorage.readCurrentIndex(key),
        // An upload may have updated the attempt while the paper loaded.
        attempt: (await attemptStorage.readAttempt(key)) ?? attempt,
      };
    },

    async removeOldAttempts(studentId) {
      const cutoffMs = clock.getTime() - FINALIZED_RETENTION_MS;
      for (const { id, finalizedAt } of await attemptStorage.listAttempts(
        studentId,
      )) {
        if (finalizedAt && Date.parse(finalizedAt) < cutoffMs) {
          await attemptStorage.removeAttempt({ studentId, attemptId: id });
        }
      }
    },
  };
}
