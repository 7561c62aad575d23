import { addMinutes, addSeconds } from 'date-fns';
import type { RequestBody } from '../../src/services/api';
import { isNewer } from '../../src/services/attempts/responses';
import { buildAttempt } from './fixtures';
import { FakeProblem, findOrRefuse } from './route';
import type { FakeAttempt, FakeState } from './state';

// Instants are ISO strings in UTC, so they compare as text.

type StartBody = RequestBody<'/attempts', 'post'>;
type SaveBody = RequestBody<'/attempts/{id}/responses', 'post'>;
type SubmitBody = RequestBody<'/attempts/{id}/submit', 'post'>;

const GRACE_MINUTES = 2;
const DEADLINE_TOLERANCE_SECONDS = 5;

function selectEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

function isHeldBy(attempt: FakeAttempt, deviceId: string): boolean {
  return attempt.kind === 'mock' || attempt.deviceId === deviceId;
}

function isStampedInTime(
  attempt: FakeAttempt,
  stamp: string,
  now: string,
): boolean {
  const graceEnd = addMinutes(attempt.deadline, GRACE_MINUTES).toISOString();
  return (
    (attempt.kind === 'mock' ? selectEarlier(stamp, now) : stamp) < graceEnd
  );
}

function endAttempt(
  state: FakeState,
  attempt: FakeAttempt,
  reason: SubmitBody['reason'],
  submittedAt: string,
): void {
  attempt.status = reason === 'manual' ? 'submitted' : 'autoSubmitted';
  attempt.submitReason = reason;
  attempt.submittedAt = submittedAt;
  attempt.timeUsedSec = Math.round(
    (Date.parse(submittedAt) - Date.parse(attempt.startedAt)) / 1000,
  );
  const enrolment = state.enrolments.find(
    ({ id }) => id === attempt.enrolmentId,
  );
  if (enrolment) {
    enrolment.status = 'submitted';
  }
}

/** The real server's periodic jobs: auto-submit, absence and publication. */
export function applyDueChanges(state: FakeState, now: string): void {
  for (const attempt of state.attempts) {
    if (attempt.status === 'inProgress' && attempt.deadline <= now) {
      endAttempt(state, attempt, 'deadline', attempt.deadline);
    }
  }
  for (const enrolment of state.enrolments) {
    if (
      enrolment.status === 'enrolled' &&
      enrolment.session.windowEndsAt <= now
    ) {
      enrolment.status = 'absent';
    }
    const { resultsAt, resultsHeld } = enrolment.session;
    if (enrolment.status === 'submitted' && resultsAt <= now && !resultsHeld) {
      enrolment.status = 'resultPublished';
    }
  }
}

function resumeExam(
  state: FakeState,
  attempt: FakeAttempt,
  body: StartBody,
  now: string,
): FakeAttempt {
  if (attempt.status !== 'inProgress') {
    throw new FakeProblem(409, 'already_attempted');
  }
  if (!isHeldBy(attempt, body.deviceId)) {
    if (!body.takeOver) {
      throw new FakeProblem(409, 'attempt_on_other_device');
    }
    state.replacedDevices.unshift({
      attemptId: attempt.id,
      deviceId: attempt.deviceId,
      replacedAt: now,
    });
    attempt.deviceId = body.deviceId;
  }
  return attempt;
}

export function startExam(
  state: FakeState,
  studentId: string,
  body: StartBody,
  now: string,
): FakeAttempt {
  const enrolment = findOrRefuse(
    state.enrolments,
    other => other.id === body.enrolmentId && other.studentId === studentId,
  );
  const existing = state.attempts.find(({ id }) => id === enrolment.attemptId);
  if (existing) {
    return resumeExam(state, existing, body, now);
  }
  if (now < enrolment.session.startsAt) {
    throw new FakeProblem(403, 'window_not_open');
  }
  if (now >= enrolment.session.windowEndsAt) {
    throw new FakeProblem(403, 'window_closed');
  }
  const attempt = buildAttempt(state, {
    id: body.id,
    deviceId: body.deviceId,
    studentId,
    enrolmentId: enrolment.id,
    startedAt: now,
  });
  state.attempts.push(attempt);
  Object.assign(enrolment, { status: 'started', attemptId: attempt.id });
  return attempt;
}

export function startMock(
  state: FakeState,
  studentId: string,
  body: StartBody,
  now: string,
): FakeAttempt {
  const { id, deviceId, paperId } = body;
  const existing = state.attempts
    .filter(other => other.studentId === studentId && other.paperId === paperId)
    .find(
      other =>
        other.id === id || (other.status === 'inProgress' && !body.startedAt),
    );
  if (existing) {
    return existing;
  }
  const startedAt = selectEarlier(body.startedAt ?? now, now);
  const attempt = buildAttempt(state, {
    id,
    deviceId,
    studentId,
    paperId,
    startedAt,
  });
  state.attempts.push(attempt);
  return attempt;
}

export function storeResponses(
  state: FakeState,
  attempt: FakeAttempt,
  { deviceId, responses }: SaveBody,
  now: string,
): void {
  const isHolder = isHeldBy(attempt, deviceId);
  const replacedAt = state.replacedDevices.find(
    device => device.attemptId === attempt.id && device.deviceId === deviceId,
  )?.replacedAt;

  for (const input of responses) {
    const response = {
      attemptId: attempt.id,
      markedForReview: false,
      timeSpentSec: 0,
      ...input,
    };
    const stored = attempt.responses.find(
      ({ questionId }) => questionId === input.questionId,
    );
    if (!attempt.questionOrder.includes(input.questionId)) {
      throw new FakeProblem(400, 'invalid_request');
    }
    if (!isHolder && !replacedAt) {
      throw new FakeProblem(409, 'attempt_on_other_device');
    }
    const isCounted =
      isNewer(response, stored) &&
      isStampedInTime(attempt, input.updatedAt, now) &&
      (isHolder || input.updatedAt < (replacedAt ?? ''));
    const isClosed = isHolder && attempt.finalizedAt !== null;
    if (
      isCounted &&
      isClosed &&
      input.chosenIndex !== (stored?.chosenIndex ?? null)
    ) {
      throw new FakeProblem(409, 'attempt_finalized');
    }
    if (isCounted && !isClosed) {
      attempt.responses = [
        ...attempt.responses.filter(other => other !== stored),
        response,
      ];
    }
  }
}

export function calculateScore(state: FakeState, attempt: FakeAttempt): number {
  const paper = findOrRefuse(state.papers, ({ id }) => id === attempt.paperId);
  return attempt.responses
    .filter(({ chosenIndex }) => chosenIndex !== null)
    .reduce((score, { questionId, chosenIndex }) => {
      const section = findOrRefuse(paper.sections, ({ questionIds }) =>
        questionIds.includes(questionId),
      );
      const { correctIndex } = findOrRefuse(
        paper.solutions,
        solution => solution.questionId === questionId,
      );
      return (
        score +
        (chosenIndex === correctIndex
          ? section.marksCorrect
          : section.marksWrong)
      );
    }, 0);
}

export function submitAttempt(
  state: FakeState,
  attempt: FakeAttempt,
  body: SubmitBody,
  now: string,
): void {
  storeResponses(state, attempt, { responses: [], ...body }, now);
  const hasTimeLeft =
    addSeconds(now, DEADLINE_TOLERANCE_SECONDS).toISOString() <
    attempt.deadline;
  const isStale =
    !isHeldBy(attempt, body.deviceId) ||
    body.submittedAt < (attempt.reopenedAt ?? '') ||
    (body.reason === 'deadline' && hasTimeLeft);
  if (attempt.finalizedAt || isStale) {
    return;
  }
  const reason = isStampedInTime(attempt, body.submittedAt, now)
    ? body.reason
    : 'deadline';
  endAttempt(
    state,
    attempt,
    reason,
    selectEarlier(
      reason === 'deadline' ? attempt.deadline : body.submittedAt,
      now,
    ),
  );
  attempt.finalizedAt = now;
  attempt.score =
    attempt.kind === 'mock' ? calculateScore(state, attempt) : null;
}
