import { toByteArray } from 'base64-js';
import type { Schemas } from '../../src/services/api';
import { findOwnAttempt } from './attemptRoutes';
import { defineFakeRoute, findOrRefuse } from './route';
import type { FakePaper } from './state';

/** A PNG of one pixel. */
export const FAKE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

function toPaper({
  solutions: _solutions,
  sessionId: _sessionId,
  ...paper
}: FakePaper): Schemas['Paper'] {
  return paper;
}

function toSummary({
  sections: _sections,
  questions: _questions,
  formulas: _formulas,
  ...summary
}: Schemas['Paper']): Schemas['PaperSummary'] {
  return summary;
}

export const paperRoutes = [
  defineFakeRoute('get', '/papers', 'student', ({ state, student, query }) => ({
    items: state.papers
      .filter(
        ({ kind, classLevel }) =>
          kind !== 'exam' && classLevel === student.classLevel,
      )
      .filter(({ kind }) => !query.kind || kind === query.kind)
      .filter(({ examId }) => !query.examId || examId === query.examId)
      .map(paper => toSummary(toPaper(paper))),
    nextCursor: null,
  })),

  defineFakeRoute('get', '/papers/{id}', 'student', ({ state, params }) =>
    toPaper(
      findOrRefuse(
        state.papers,
        ({ id, kind }) => id === params.id && kind !== 'exam',
      ),
    ),
  ),

  defineFakeRoute(
    'get',
    '/papers/{id}/solutions',
    'student',
    ({ state, params }) => {
      const { version, solutions, formulas } = findOrRefuse(
        state.papers,
        ({ id, kind }) => id === params.id && kind === 'sample',
      );
      return { paperId: params.id, version, solutions, formulas };
    },
  ),

  defineFakeRoute('get', '/papers/{id}/images/{imageId}', 'student', () =>
    toByteArray(FAKE_IMAGE_BASE64),
  ),

  defineFakeRoute(
    'get',
    '/attempts/{id}/paper',
    'student',
    ({ state, student, params }) => {
      const { paperId } = findOwnAttempt(state, student.id, params.id);
      return toPaper(findOrRefuse(state.papers, ({ id }) => id === paperId));
    },
  ),
];
