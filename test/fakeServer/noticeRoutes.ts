import type { Schemas } from '../../src/services/api';
import { defineFakeRoute, findOrRefuse } from './route';
import type { FakeState } from './state';

function listNotices(
  state: FakeState,
  student: Schemas['Student'],
): Schemas['Notice'][] {
  return state.notices
    .filter(
      ({ classLevel }) => !classLevel || classLevel === student.classLevel,
    )
    .map(notice => ({
      ...notice,
      isRead: state.noticeReads.has(`${student.id} ${notice.id}`),
    }))
    .reverse();
}

function findNotice(
  state: FakeState,
  student: Schemas['Student'],
  noticeId: string,
): Schemas['Notice'] {
  return findOrRefuse(listNotices(state, student), ({ id }) => id === noticeId);
}

export const noticeRoutes = [
  defineFakeRoute('get', '/notices', 'student', ({ state, student }) => {
    const items = listNotices(state, student);
    const unreadCount = items.filter(({ isRead }) => !isRead).length;
    return { items, unreadCount, nextCursor: null };
  }),

  defineFakeRoute(
    'get',
    '/notices/{id}',
    'student',
    ({ state, student, params }) => findNotice(state, student, params.id),
  ),

  defineFakeRoute(
    'post',
    '/notices/{id}/read',
    'student',
    ({ state, student, params }) => {
      const { id } = findNotice(state, student, params.id);
      state.noticeReads.add(`${student.id} ${id}`);
    },
  ),

  defineFakeRoute(
    'post',
    '/notices/read-all',
    'student',
    ({ state, student }) =>
      listNotices(state, student).forEach(({ id }) =>
        state.noticeReads.add(`${student.id} ${id}`),
      ),
  ),

  defineFakeRoute(
    'post',
    '/devices/push-token',
    'account',
    ({ account, body }) => {
      for (const student of account.students) {
        student.pushToken = body.subscription.token;
      }
    },
  ),

  defineFakeRoute(
    'get',
    '/account/upcoming-exams',
    'account',
    ({ state, account, now }) => ({
      items: state.enrolments
        .filter(
          ({ studentId, session }) =>
            session.startsAt > now &&
            account.students.some(({ id }) => id === studentId),
        )
        .map(({ id, studentId, exam, session }) => ({
          enrolmentId: id,
          studentId,
          examTitle: exam.title,
          startsAt: session.startsAt,
        })),
      nextCursor: null,
    }),
  ),
];
