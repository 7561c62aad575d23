import { buildEnrolment } from './fixtures';
import { defineFakeRoute, FakeProblem, findOrRefuse } from './route';

export const examRoutes = [
  defineFakeRoute('get', '/exams', 'account', ({ state }) => ({
    items: state.exams,
    nextCursor: null,
  })),

  defineFakeRoute(
    'get',
    '/exams/{id}/syllabus',
    'student',
    ({ state, student, params, query }) => {
      const examId = findOrRefuse(state.exams, ({ id }) => id === params.id).id;
      const classLevel = query.classLevel ?? student.classLevel;
      return (
        state.syllabi.find(
          syllabus =>
            syllabus.examId === examId && syllabus.classLevel === classLevel,
        ) ?? { examId, classLevel, sections: [] }
      );
    },
  ),

  defineFakeRoute(
    'get',
    '/sessions',
    'student',
    ({ state, student, query, now }) => ({
      items: state.sessions
        .filter(
          ({ classLevel, windowEndsAt }) =>
            classLevel === student.classLevel && now < windowEndsAt,
        )
        .filter(({ examId }) => !query.examId || examId === query.examId)
        .sort((first, second) => first.startsAt.localeCompare(second.startsAt)),
      nextCursor: null,
    }),
  ),

  defineFakeRoute('get', '/enrolments', 'student', ({ state, student }) => ({
    items: state.enrolments
      .filter(({ studentId }) => studentId === student.id)
      .sort((first, second) =>
        first.session.startsAt.localeCompare(second.session.startsAt),
      ),
    nextCursor: null,
  })),

  defineFakeRoute(
    'post',
    '/enrolments',
    'student',
    ({ state, student, body, now }) => {
      const enrolment = buildEnrolment(state, now, {
        studentId: student.id,
        ...body,
      });
      if (enrolment.session.classLevel !== student.classLevel) {
        throw new FakeProblem(403, 'class_not_eligible');
      }
      if (now >= enrolment.session.enrolmentClosesAt) {
        throw new FakeProblem(403, 'enrolment_closed');
      }
      if (
        state.enrolments.some(
          ({ studentId, sessionId }) =>
            studentId === student.id && sessionId === body.sessionId,
        )
      ) {
        throw new FakeProblem(409, 'already_enrolled');
      }
      state.enrolments.push(enrolment);
      return enrolment;
    },
  ),

  defineFakeRoute(
    'delete',
    '/enrolments/{id}',
    'student',
    ({ state, student, params }) => {
      const enrolment = findOrRefuse(
        state.enrolments,
        ({ id, studentId }) => id === params.id && studentId === student.id,
      );
      if (enrolment.status !== 'enrolled') {
        throw new FakeProblem(409, 'enrolment_started');
      }
      state.enrolments = state.enrolments.filter(other => other !== enrolment);
    },
  ),
];
