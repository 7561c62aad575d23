import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../platform/Services';
import type { Schemas } from '../services/api';
import type {
  AttemptLoader,
  ExamStart,
  LoadedAttempt,
} from '../services/attempts/attemptLoader';
import { startAttemptMonitor } from '../services/attempts/attemptMonitor';
import {
  createAttemptOpener,
  type AttemptHandle,
} from '../services/attempts/attemptOpener';
import {
  getProgress,
  orderQuestions,
  type AttemptProgress,
} from '../services/attempts/attemptState';
import type { AttemptStorage } from '../services/attempts/attemptStorage';
import {
  addTimeSpent,
  applyAnswer,
  createBlankResponse,
  mapByQuestion,
  type AnswerChange,
} from '../services/attempts/responses';
import type {
  AttemptKey,
  LocalAttempt,
  ResponseMap,
  SubmitReason,
} from '../services/attempts/types';
import { createStopwatch } from '../services/attempts/stopwatch';
import type { PaperImages } from '../services/papers/paperImages';
import type { ServerClock } from '../services/serverClock';
import { saveSnapshotFile } from '../services/sync/snapshotFiles';
import type { UploadQueue } from '../services/sync/uploadQueue';
import type { ProctorEvent } from '../services/sync/uploads';

interface OpenAttemptState extends AttemptProgress {
  attempt: LocalAttempt | null;
  paper: Schemas['Paper'] | null;
  /** In the order that this Student sees them. */
  questions: Schemas['Question'][];
  currentIndex: number;
  responses: ResponseMap;
  visited: Record<string, true | undefined>;
}

export interface AttemptState extends OpenAttemptState {
  /** The attempt that was running when the app was closed, until an attempt is opened. */
  resumableAttemptId: string | null;
  /** Closes the open attempt and looks for one that `studentId` can resume. */
  switchStudent(studentId: string | undefined): Promise<void>;
  startExam(start: ExamStart): Promise<LocalAttempt>;
  startMock(paperId: string): Promise<LocalAttempt>;
  openAttempt(attemptId: string): AttemptHandle;
  /** Ignores a `questionId` that is no longer current, because a press can end after a move. */
  chooseOption(optionIndex: number, questionId?: string): void;
  clearAnswer(): void;
  toggleMarkForReview(): void;
  goToQuestion(index: number): void;
  moveBy(step: number): void;
  submitAttempt(reason: SubmitReason): void;
  enqueueProctorEvent(
    event: ProctorEvent & { attemptId: string },
    jpegBase64?: string,
  ): Promise<void>;
}

export type AttemptStore = StoreApi<AttemptState>;

interface AttemptDependencies {
  services: Services;
  loader: AttemptLoader;
  attemptStorage: AttemptStorage;
  uploadQueue: UploadQueue;
  paperImages: PaperImages;
  clock: ServerClock;
  deviceId: string;
}

const IDLE_STATE: OpenAttemptState = {
  phase: 'idle',
  submission: null,
  attempt: null,
  paper: null,
  questions: [],
  currentIndex: 0,
  responses: {},
  visited: {},
};

export function createAttemptStore({
  services: { deviceClock, fileStorage, playerLock },
  loader,
  attemptStorage,
  uploadQueue,
  paperImages,
  clock,
  deviceId,
}: AttemptDependencies): AttemptStore {
  return createStore<AttemptState>((set, get) => {
    const opener = createAttemptOpener(loader, playerLock, activateAttempt);
    const stopwatch = createStopwatch(deviceClock);
    let activeStudentId: string | undefined;

    function getStudentId(): string {
      if (!activeStudentId) {
        throw new Error('attemptStore was used without an active Student');
      }
      return activeStudentId;
    }

    function getKey(attemptId: string): AttemptKey {
      return { studentId: getStudentId(), attemptId };
    }

    function getRunningAttempt(): LocalAttempt | null {
      return get().phase === 'playing' ? get().attempt : null;
    }

    function getCurrentQuestionId(): string | undefined {
      return get().questions[get().currentIndex]?.id;
    }

    function isOverdue({ deadline }: LocalAttempt): boolean {
      return clock.getTime() >= Date.parse(deadline);
    }

    function updateProgress(attempt = get().attempt): void {
      if (!attempt) {
        return;
      }
      const { uploads } = uploadQueue.store.getState();
      const { phase, submission } = getProgress(attempt, uploads, deviceId);
      const state = get();
      if (phase !== state.phase) {
        stopwatch.restart();
      }
      if (
        !shallow(attempt, state.attempt) ||
        phase !== state.phase ||
        !shallow(submission, state.submission)
      ) {
        set({ attempt, phase, submission });
      }
    }

    function activateAttempt(
      key: AttemptKey,
      loaded: LoadedAttempt,
    ): () => void {
      const { attempt, paper, currentIndex } = loaded;
      const questions = orderQuestions(paper, attempt.questionOrder);
      const responses = mapByQuestion(loaded.responses);
      // Leaving a question stores a response, so visits need no record of their own.
      const visited = Object.fromEntries(
        questions
          .filter(({ id }, index) => index === currentIndex || responses[id])
          .map(({ id }) => [id, true as const]),
      );
      set({
        paper,
        questions,
        currentIndex,
        responses,
        visited,
        resumableAttemptId: null,
      });
      updateProgress(attempt);

      const stopMonitor = startAttemptMonitor(clock, {
        checkDeadline() {
          const running = getRunningAttempt();
          if (running && isOverdue(running) && !clock.isSynchronizing()) {
            get().submitAttempt('deadline');
          }
        },
        sendHeartbeat() {
          if (!get().attempt?.finalizedAt) {
            uploadQueue.requestHeartbeat(key);
          }
        },
        downloadImages: () =>
          paperImages.downloadImages(key.studentId, questions),
      });
      uploadQueue.requestHeartbeat(key);

      return () => {
        stopMonitor();
        set(IDLE_STATE);
      };
    }

    /** Stores the current question's time spent, and `change` if there is one. */
    function saveCurrentResponse(change?: AnswerChange): void {
      const attempt = getRunningAttempt();
      const { questions, currentIndex, responses } = get();
      const question = questions[currentIndex];
      if (!attempt || !question || (change && isOverdue(attempt))) {
        return;
      }
      const elapsedSec = stopwatch.consumeSeconds(
        clock.getTime() - Date.parse(attempt.deadline),
      );

      const previous =
        responses[question.id] ??
        createBlankResponse(question.id, attempt.startedAt);
      const response = change
        ? applyAnswer(previous, change, elapsedSec, clock.getTime())
        : addTimeSpent(previous, elapsedSec);
      const key = getKey(attempt.id);
      attemptStorage.saveResponse(key, response);
      uploadQueue.enqueueUpload(key, {
        kind: change ? 'answer' : 'timeSpent',
        response,
      });
      set({ responses: { ...responses, [question.id]: response } });
    }

    uploadQueue.store.subscribe(() => updateProgress());
    attemptStorage.subscribeToAttempts((attemptId, changes) => {
      const { attempt } = get();
      if (attempt?.id === attemptId) {
        updateProgress({ ...attempt, ...changes });
        if (changes.reopenedAt && changes.reopenedAt !== attempt.reopenedAt) {
          uploadQueue.retryRefusedUploads(getKey(attemptId));
        }
      }
    });

    return {
      ...IDLE_STATE,
      resumableAttemptId: null,

      async switchStudent(studentId) {
        opener.closeAll();
        activeStudentId = studentId;
        set({ resumableAttemptId: null });
        if (studentId) {
          loader
            .removeOldAttempts(studentId)
            .catch(error =>
              console.warn('Could not remove old attempts', error),
            );
          const [attempt] = await loader.listUnfinishedAttempts(studentId);
          if (attempt && studentId === activeStudentId) {
            set({ resumableAttemptId: attempt.id });
          }
        }
      },

      startExam: start => loader.startExam(getStudentId(), start),
      startMock: paperId => loader.startMock(getStudentId(), paperId),
      openAttempt: attemptId => opener.openAttempt(getKey(attemptId)),

      chooseOption(chosenIndex, questionId = getCurrentQuestionId()) {
        if (questionId === getCurrentQuestionId()) {
          saveCurrentResponse({ chosenIndex });
        }
      },

      clearAnswer: () => saveCurrentResponse({ chosenIndex: null }),

      toggleMarkForReview() {
        const response = get().responses[getCurrentQuestionId() ?? ''];
        saveCurrentResponse({ markedForReview: !response?.markedForReview });
      },

      goToQuestion(index) {
        const attempt = getRunningAttempt();
        const { questions, visited } = get();
        const question = questions[index];
        if (attempt && question) {
          saveCurrentResponse();
          attemptStorage.saveCurrentIndex(getKey(attempt.id), index);
          set({
            currentIndex: index,
            visited: { ...visited, [question.id]: true },
          });
        }
      },

      moveBy: step => get().goToQuestion(get().currentIndex + step),

      submitAttempt(reason) {
        const attempt = getRunningAttempt();
        if (attempt) {
          saveCurrentResponse();
          uploadQueue.enqueueUpload(
            getKey(attempt.id),
            isOverdue(attempt)
              ? {
                  kind: 'submit',
                  reason: 'deadline',
                  submittedAt: attempt.deadline,
                }
              : {
                  kind: 'submit',
                  reason,
                  submittedAt: new Date(clock.getTime()).toISOString(),
                },
          );
        }
      },

      async enqueueProctorEvent({ attemptId, ...event }, jpegBase64) {
        const key = getKey(attemptId);
        const hasSnapshot =
          jpegBase64 !== undefined &&
          (await saveSnapshotFile(fileStorage, event, jpegBase64));
        uploadQueue.enqueueUpload(key, {
          kind: 'proctorEvent',
          event,
          hasSnapshot,
        });
      },
    };
  });
}
