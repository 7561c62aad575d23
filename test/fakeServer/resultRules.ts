import type { Schemas } from '../../src/services/api';
import { calculateScore } from './attemptRules';
import { findOrRefuse } from './route';
import type { FakeAttempt, FakePaper, FakeState } from './state';

const NO_RANKS = {
  percentile: null,
  rankNational: null,
  rankState: null,
  rankClass: null,
  cohortSizeNational: null,
  cohortSizeState: null,
  cohortSizeClass: null,
  state: null,
};

/** The fake ranks nobody: every published exam has these ranks, unless `state.statsOverrides` replaces them. */
const FIXTURE_RANKS = {
  percentile: 94.2021858,
  rankNational: 1062,
  rankState: 87,
  rankClass: 2,
  cohortSizeNational: 18300,
  cohortSizeState: 1450,
  cohortSizeClass: 31,
  state: 'Karnataka',
  award: 'merit',
  resultVersion: 1,
} as const;

function reviewQuestions(
  paper: FakePaper,
  attempt: FakeAttempt,
): Schemas['ReviewQuestion'][] {
  return paper.solutions.map(({ questionId, correctIndex, explanation }) => {
    const {
      chosenIndex = null,
      markedForReview = false,
      timeSpentSec = 0,
    } = attempt.responses.find(
      response => response.questionId === questionId,
    ) ?? {};
    const { marksCorrect, marksWrong } = findOrRefuse(
      paper.sections,
      ({ questionIds }) => questionIds.includes(questionId),
    );
    const answeredOutcome = chosenIndex === correctIndex ? 'correct' : 'wrong';
    const outcome = chosenIndex === null ? 'skipped' : answeredOutcome;
    return {
      ...findOrRefuse(paper.questions, ({ id }) => id === questionId),
      correctIndex,
      correctIndexes: [correctIndex],
      explanation,
      rule: 'acceptOptions',
      correctionReason: null,
      chosenIndex,
      markedForReview,
      timeSpentSec,
      outcome,
      marks: { correct: marksCorrect, wrong: marksWrong, skipped: 0 }[outcome],
      correctPercent: null,
      averageTimeSec: null,
    };
  });
}

/** The problem code for a request of the attempt's stats, or null when its result is released. */
export function findRefusalCode(
  state: FakeState,
  attempt: FakeAttempt,
): string | null {
  if (attempt.kind === 'mock') {
    return attempt.finalizedAt ? null : 'attempt_not_submitted';
  }
  if (
    findOrRefuse(state.enrolments, ({ id }) => id === attempt.enrolmentId)
      .status !== 'resultPublished'
  ) {
    return 'results_not_published';
  }
  return state.disqualifiedAttemptIds.includes(attempt.id)
    ? 'attempt_disqualified'
    : null;
}

export function buildStats(
  state: FakeState,
  attempt: FakeAttempt,
): Schemas['ResultStats'] {
  const { id: attemptId, paperId, examId, examTitle, kind, title } = attempt;
  const paper = findOrRefuse(state.papers, ({ id }) => id === paperId);
  const questions = reviewQuestions(paper, attempt);
  const missedQuestionIds = questions
    .filter(({ outcome }) => outcome !== 'correct')
    .map(({ id }) => id);
  const correct = questions.length - missedQuestionIds.length;
  const wrong = questions.filter(({ outcome }) => outcome === 'wrong').length;
  return {
    attemptId,
    paperId,
    examId,
    examTitle,
    kind,
    title,
    examCode: findOrRefuse(state.exams, ({ id }) => id === examId).code,
    sessionId: paper.sessionId,
    classLevel: paper.classLevel,
    maxScore: paper.maxScore,
    formulas: paper.formulas,
    takenAt: attempt.startedAt,
    timeUsedSec: attempt.timeUsedSec ?? 0,
    score: calculateScore(state, attempt),
    correct,
    wrong,
    unattempted: missedQuestionIds.length - wrong,
    accuracy: correct && (correct * 100) / (correct + wrong),
    questions,
    topperScore: null,
    averageScore: null,
    distribution: [],
    sectionScores: [],
    topicScores: [],
    skillScores: [],
    feedback: '',
    findings: {
      summary: missedQuestionIds.length > 0 ? 'mixed' : 'fullScore',
      strength: null,
      weakSections: [],
      missedQuestionIds,
      rushedQuestionIds: [],
      slowQuestionIds: [],
      easyMissedQuestionIds: [],
    },
    revision: 0,
    previousScore: null,
    previousRankNational: null,
    isUnderReview: false,
    ...(kind === 'exam'
      ? FIXTURE_RANKS
      : { ...NO_RANKS, award: null, resultVersion: null }),
    ...state.statsOverrides.get(attemptId),
  };
}

/** Newest first. */
export function listReleasedStats(
  state: FakeState,
  studentId: string,
): Schemas['ResultStats'][] {
  return state.attempts
    .filter(
      attempt =>
        attempt.studentId === studentId && !findRefusalCode(state, attempt),
    )
    .map(attempt => buildStats(state, attempt))
    .reverse();
}

function findUnreleasedStatus(
  state: FakeState,
  { status, session, attemptId }: Schemas['Enrolment'],
): Schemas['ResultSummary']['status'] | null {
  if (status === 'submitted') {
    return session.resultsHeld ? 'held' : 'awaiting';
  }
  if (
    status === 'resultPublished' &&
    state.disqualifiedAttemptIds.includes(attemptId ?? '')
  ) {
    return 'disqualified';
  }
  return status === 'absent' ? 'absent' : null;
}

export function listResults(
  state: FakeState,
  studentId: string,
): Schemas['ResultSummary'][] {
  const unreleasedResults = state.enrolments.flatMap(
    (enrolment): Schemas['ResultSummary'][] => {
      const { id, attemptId, session, exam } = enrolment;
      const status = findUnreleasedStatus(state, enrolment);
      if (enrolment.studentId !== studentId || !status) {
        return [];
      }
      return [
        {
          id: attemptId ?? id,
          attemptId,
          sessionId: session.id,
          status,
          kind: 'exam',
          examId: exam.id,
          examCode: exam.code,
          examTitle: exam.title,
          title: exam.title,
          takenAt: session.startsAt,
          resultsAt: session.resultsAt,
          score: null,
          maxScore: null,
          accuracy: null,
          ...NO_RANKS,
        },
      ];
    },
  );
  const releasedResults = listReleasedStats(state, studentId).map(
    (stats): Schemas['ResultSummary'] => ({
      ...stats,
      id: stats.attemptId,
      status: stats.revision > 0 ? 'revised' : 'published',
      resultsAt:
        state.sessions.find(({ id }) => id === stats.sessionId)?.resultsAt ??
        null,
    }),
  );
  return [...unreleasedResults, ...releasedResults];
}

export function listMistakes(
  state: FakeState,
  studentId: string,
): Schemas['MistakeSet'][] {
  return listReleasedStats(state, studentId)
    .filter(
      (stats, index, all) =>
        all.findIndex(({ paperId }) => paperId === stats.paperId) === index,
    )
    .map(({ questions, ...stats }) => {
      const answers = state.practiceAnswers.filter(
        ({ attemptId }) => attemptId === stats.attemptId,
      );
      const openQuestions = questions.filter(
        ({ id, outcome, correctIndex }) =>
          outcome !== 'correct' &&
          !answers.some(
            ({ questionId, chosenIndex }) =>
              questionId === id && chosenIndex === correctIndex,
          ),
      );
      return { ...stats, questionIds: openQuestions.map(({ id }) => id) };
    })
    .filter(({ questionIds }) => questionIds.length > 0);
}
