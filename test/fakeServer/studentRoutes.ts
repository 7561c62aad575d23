import { buildStudent } from './fixtures';
import { defineFakeRoute, FakeProblem, findOrRefuse } from './route';

const MAX_STUDENT_COUNT = 5;

export const studentRoutes = [
  defineFakeRoute('post', '/students', 'account', ({ account, body, now }) => {
    if (account.students.length >= MAX_STUDENT_COUNT) {
      throw new FakeProblem(409, 'student_limit_reached');
    }
    const { consentNoticeVersion, ...profile } = body;
    if (consentNoticeVersion !== '1') {
      throw new FakeProblem(409, 'consent_outdated');
    }
    const student = buildStudent(account.id, now, profile);
    account.students.push(student);
    return student;
  }),

  defineFakeRoute(
    'patch',
    '/students/{id}',
    'account',
    ({ state, account, params, body }) => {
      const student = findOrRefuse(
        account.students,
        ({ id }) => id === params.id,
      );
      const { withdrawEnrolments, ...changes } = body;
      if (changes.classLevel && changes.classLevel !== student.classLevel) {
        const unstarted = state.enrolments.filter(
          ({ studentId, status }) =>
            studentId === student.id && status === 'enrolled',
        );
        if (student.classLocked) {
          throw new FakeProblem(403, 'class_locked');
        }
        if (unstarted.length > 0 && !withdrawEnrolments) {
          throw new FakeProblem(409, 'withdrawal_unconfirmed');
        }
        state.enrolments = state.enrolments.filter(
          enrolment => !unstarted.includes(enrolment),
        );
      }
      return Object.assign(student, changes);
    },
  ),

  defineFakeRoute('get', '/schools', 'account', ({ state, query }) => ({
    items: state.accounts
      .flatMap(({ students }) => students.slice(0, 1))
      .filter(student => student.state === query.state)
      .filter(({ school }) =>
        school.toLowerCase().includes(query.search.toLowerCase()),
      )
      .map(({ school, city }) => ({ school, city })),
    nextCursor: null,
  })),
];
