import {
  startExam,
  startMock,
  storeResponses,
  submitAttempt,
} from './attemptRules';
import { defineFakeRoute, findOrRefuse } from './route';
import type { FakeAttempt, FakeState } from './state';

export function findOwnAttempt(
  state: FakeState,
  studentId: string,
  attemptId: string,
): FakeAttempt {
  return findOrRefuse(
    state.attempts,
    attempt => attempt.id === attemptId && attempt.studentId === studentId,
  );
}

export const attemptRoutes = [
  defineFakeRoute(
    'post',
    '/attempts',
    'student',
    ({ state, student, body, now }) => {
      const startAttempt = body.enrolmentId ? startExam : startMock;
      return { ...startAttempt(state, student.id, body, now), serverTime: now };
    },
  ),

  defineFakeRoute(
    'post',
    '/attempts/{id}/responses',
    'student',
    ({ state, student, params, body, now }) => {
      const attempt = findOwnAttempt(state, student.id, params.id);
      storeResponses(state, attempt, body, now);
      const { deadline, status, deviceId, finalizedAt } = attempt;
      return {
        serverTime: now,
        deadline,
        status,
        deviceId,
        finalized: finalizedAt !== null,
      };
    },
  ),

  defineFakeRoute(
    'post',
    '/attempts/{id}/submit',
    'student',
    ({ state, student, params, body, now }) => {
      const attempt = findOwnAttempt(state, student.id, params.id);
      submitAttempt(state, attempt, body, now);
      return { ...attempt, serverTime: now };
    },
  ),

  defineFakeRoute(
    'get',
    '/attempts/{id}',
    'student',
    ({ state, student, params, now }) => ({
      ...findOwnAttempt(state, student.id, params.id),
      serverTime: now,
    }),
  ),

  defineFakeRoute(
    'get',
    '/attempts',
    'student',
    ({ state, student, query }) => ({
      items: state.attempts
        .filter(({ studentId }) => studentId === student.id)
        .filter(({ kind }) => !query.kind || kind === query.kind)
        .filter(({ examId }) => !query.examId || examId === query.examId)
        .sort((first, second) =>
          second.startedAt.localeCompare(first.startedAt),
        )
        .map(
          ({
            responses: _responses,
            questionOrder: _questionOrder,
            ...summary
          }) => summary,
        ),
      nextCursor: null,
    }),
  ),
];
