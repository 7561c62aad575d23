import type { Schemas } from '../api';
import { filterByAttempt, filterByKind, type Upload } from '../sync/uploads';
import type { LocalAttempt, SubmitReason } from './types';

export interface Submission {
  submittedAt: string;
  reason: SubmitReason;
  /** False while the submit is only on this device. */
  isConfirmed: boolean;
}

export interface AttemptProgress {
  phase: 'idle' | 'playing' | 'submitted' | 'takenOver';
  submission: Submission | null;
}

export function toLocalAttempt({
  responses: _responses,
  serverTime: _serverTime,
  ...attempt
}: Schemas['Attempt']): LocalAttempt {
  return attempt;
}

/**
 * Derives the phase from the server's last reply and the queue. A stale submit leaves
 * the queue without finalizing the attempt, which returns the phase to `playing`.
 */
export function getProgress(
  attempt: LocalAttempt,
  uploads: Upload[],
  deviceId: string,
): AttemptProgress {
  if (attempt.finalizedAt) {
    const submission = {
      submittedAt: attempt.submittedAt ?? attempt.deadline,
      reason: attempt.submitReason ?? 'deadline',
      isConfirmed: true,
    };
    return { phase: 'submitted', submission };
  }
  if (attempt.enrolmentId && attempt.deviceId !== deviceId) {
    return { phase: 'takenOver', submission: null };
  }
  const [submit] = filterByKind(filterByAttempt(uploads, attempt.id), 'submit');
  if (submit) {
    const { submittedAt, reason } = submit;
    const submission = { submittedAt, reason, isConfirmed: false };
    return { phase: 'submitted', submission };
  }
  return { phase: 'playing', submission: null };
}

export function orderQuestions(
  paper: Schemas['Paper'],
  questionOrder: string[],
): Schemas['Question'][] {
  const questionsById = new Map(
    paper.questions.map(question => [question.id, question]),
  );
  return questionOrder.flatMap(id => questionsById.get(id) ?? []);
}

/** The server's reply to the queued start replaces these values. */
export function createOfflineMock(
  id: string,
  paper: Schemas['Paper'],
  deviceId: string,
  startedAtMs: number,
): LocalAttempt {
  const durationMs = (paper.durationMinutes ?? 0) * 60_000;
  return {
    id,
    deviceId,
    kind: 'mock',
    paperId: paper.id,
    examId: paper.examId,
    title: paper.title,
    questionOrder: paper.questions.map(question => question.id),
    status: 'inProgress',
    startedAt: new Date(startedAtMs).toISOString(),
    deadline: new Date(startedAtMs + durationMs).toISOString(),
    proctored: false,
    backgroundCount: 0,
    enrolmentId: null,
    submittedAt: null,
    submitReason: null,
    finalizedAt: null,
    reopenedAt: null,
    resultsAt: null,
    score: null,
    timeUsedSec: null,
  };
}
