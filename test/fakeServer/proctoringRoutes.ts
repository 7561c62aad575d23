import { findOwnAttempt } from './attemptRoutes';
import { defineFakeRoute, FakeProblem, findOrRefuse } from './route';

export const proctoringRoutes = [
  defineFakeRoute(
    'post',
    '/proctor-events',
    'student',
    ({ state, student, body: { attemptId, events } }) => {
      const attempt = findOwnAttempt(state, student.id, attemptId);
      if (!attempt.proctored) {
        throw new FakeProblem(409, 'attempt_not_proctored');
      }
      for (const event of events) {
        if (!state.proctorEvents.some(({ id }) => id === event.id)) {
          state.proctorEvents.push({ ...event, attemptId, hasSnapshot: false });
          attempt.backgroundCount += Number(event.type === 'appBackgrounded');
        }
      }
      return { backgroundCount: attempt.backgroundCount };
    },
  ),
  defineFakeRoute(
    'post',
    '/proctor-events/{id}/snapshot',
    'student',
    ({ state, params }) => {
      findOrRefuse(
        state.proctorEvents,
        ({ id }) => id === params.id,
      ).hasSnapshot = true;
    },
  ),
];
