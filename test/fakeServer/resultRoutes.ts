import { toByteArray } from 'base64-js';
import { findOwnAttempt } from './attemptRoutes';
import {
  buildStats,
  findRefusalCode,
  listMistakes,
  listReleasedStats,
  listResults,
} from './resultRules';
import { defineFakeRoute, FakeProblem, findOrRefuse } from './route';

/** The header of a PDF file. */
export const FAKE_PDF_BASE64 = 'JVBERi0xLjMK';

export const resultRoutes = [
  defineFakeRoute(
    'get',
    '/attempts/{id}/stats',
    'student',
    ({ state, student, params }) => {
      const attempt = findOwnAttempt(state, student.id, params.id);
      const refusalCode = findRefusalCode(state, attempt);
      if (refusalCode) {
        throw new FakeProblem(403, refusalCode);
      }
      return buildStats(state, attempt);
    },
  ),

  defineFakeRoute(
    'get',
    '/results',
    'student',
    ({ state, student, query }) => ({
      items: listResults(state, student.id).filter(
        ({ kind }) => !query.kind || kind === query.kind,
      ),
      nextCursor: null,
    }),
  ),

  defineFakeRoute('get', '/progress', 'student', ({ state, student }) => {
    const results = listReleasedStats(state, student.id).reverse();
    const exams = state.exams.map(({ id, code, title }) => ({
      examId: id,
      examCode: code,
      examTitle: title,
      points: results.filter(({ examId }) => examId === id),
    }));
    return {
      items: exams.filter(({ points }) => points.length > 0),
      nextCursor: null,
    };
  }),

  defineFakeRoute('get', '/mistakes', 'student', ({ state, student }) => ({
    items: listMistakes(state, student.id),
    nextCursor: null,
  })),

  defineFakeRoute('post', '/mistakes/answers', 'student', ({ state, body }) => {
    state.practiceAnswers.push(...body.answers);
  }),

  defineFakeRoute(
    'get',
    '/sessions/{id}/leaderboard',
    'student',
    ({ state, params, query }) =>
      findOrRefuse(
        state.leaderboards,
        ({ sessionId, scope }) =>
          sessionId === params.id && scope === (query.scope ?? 'national'),
      ),
  ),

  defineFakeRoute('get', '/toppers', 'student', ({ state }) => {
    const leaderboard = state.leaderboards.find(
      ({ scope }) => scope === 'national',
    );
    return {
      leaderboard: leaderboard
        ? { ...leaderboard, items: leaderboard.items.slice(0, 3) }
        : null,
    };
  }),

  defineFakeRoute('get', '/attempts/{id}/certificate', 'student', () =>
    toByteArray(FAKE_PDF_BASE64),
  ),

  defineFakeRoute(
    'get',
    '/certificates/{code}',
    'public',
    ({ state, params }) =>
      findOrRefuse(state.certificates, ({ code }) => code === params.code),
  ),
];
