import { definePreparedQuery, type Database } from '../../../db/database.ts';
import {
  ForbiddenError,
  NotFoundError,
  type HttpError,
} from '../../../http/errors.ts';
import { buildAnswersSql } from '../../attempts/responses.queries.ts';
import {
  ACTIVE_STUDENT_ID_SQL,
  loadActiveStudent,
  type RequestedStudent,
} from '../../students/activeStudent.ts';
import { groupItems, sumBy, sumMarks } from '../aggregation.ts';
import {
  buildReleasedResultsSql,
  type ReleasedResult,
} from '../releasedResults.queries.ts';
import type { AnswerCounts, ResultOverview } from '../results.schemas.ts';
import { loadAnswerKey, type AnswerKey } from './answerKey.ts';
import {
  compareAnswers,
  compareScore,
  type ComparedAnswer,
} from './comparison.ts';
import { buildFindings } from './findings.ts';
import {
  countAnswers,
  markAnswers,
  type StoredAnswer,
} from './markedAnswers.ts';
import { findMockPeers } from './mockCohort.ts';

export interface AttemptAnalysis {
  overview: ResultOverview;
  answerKey: AnswerKey;
  /** In the order that the student saw. */
  shownAnswers: ComparedAnswer[];
}

const selectResultWithAnswers = definePreparedQuery<
  [accountSessionId: string, studentId: string | null, attemptId: string],
  ReleasedResult & { answers: StoredAnswer[] }
>(
  'select_result_with_answers',
  `select *, ${buildAnswersSql('$3')} as answers
  from (${buildReleasedResultsSql(`(${ACTIVE_STUDENT_ID_SQL})`)} and attempts.id = $3) as released`,
);

const selectUnreleasedAttempt = definePreparedQuery<
  [studentId: string, attemptId: string],
  { isMock: boolean; isDisqualified: boolean | null }
>(
  'select_unreleased_attempt',
  `select enrolment_id is null as "isMock",
    (select is_disqualified from published_results where attempt_id = attempts.id) as "isDisqualified"
  from attempts
  where student_id = $1 and id = $2`,
);

async function createUnreleasedError(
  database: Database,
  studentId: string,
  attemptId: string,
): Promise<HttpError> {
  const [attempt] = await selectUnreleasedAttempt(
    database,
    studentId,
    attemptId,
  );
  if (!attempt) {
    return new NotFoundError('attempt', attemptId);
  }
  if (attempt.isMock) {
    return new ForbiddenError(
      'attempt_not_submitted',
      `attempt ${attemptId} is not finalized`,
    );
  }
  return attempt.isDisqualified
    ? new ForbiddenError(
        'attempt_disqualified',
        `attempt ${attemptId} is disqualified`,
      )
    : new ForbiddenError(
        'results_not_published',
        `the result of attempt ${attemptId} is not published`,
      );
}

function scoreSections(
  allAnswers: ComparedAnswer[],
): ResultOverview['sectionScores'] {
  return groupItems(allAnswers, ({ question }) => question.section).map(
    ([name, answers]) => ({
      name,
      score: sumMarks(answers, ({ marks }) => marks),
      maxScore: sumMarks(answers, ({ marking }) => marking.maxMarks),
      averageScore: answers[0].averages
        ? sumBy(answers, ({ averages }) => averages?.marks ?? 0)
        : null,
      ...countAnswers(answers),
    }),
  );
}

function countAnswersBy<Name>(
  allAnswers: ComparedAnswer[],
  getName: (answer: ComparedAnswer) => Name | null,
): (AnswerCounts & { name: Name })[] {
  const countedAnswers = allAnswers.filter(
    ({ outcome }) => outcome !== 'dropped',
  );
  return groupItems(countedAnswers, getName).map(([name, answers]) => ({
    name,
    ...countAnswers(answers),
  }));
}

/** Reads the attempt's own rows and stored totals, so its cost does not depend on the size of the cohort. */
export async function analyzeAttempt(
  database: Database,
  requestedStudent: RequestedStudent,
  attemptId: string,
): Promise<AttemptAnalysis> {
  const [result] = await selectResultWithAnswers(
    database,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    attemptId,
  );
  if (!result) {
    const student = await loadActiveStudent(database, requestedStudent);
    throw await createUnreleasedError(database, student.id, attemptId);
  }
  const answerKey = await loadAnswerKey(database, result);
  const markedAnswers = markAnswers(
    answerKey,
    result.answers,
    result.lateAnswers,
  );
  const cohort =
    answerKey.publishedCohort ??
    (await findMockPeers(database, result.studentId, answerKey, {
      attemptId,
      paperId: result.paperId,
      answers: markedAnswers,
    }));
  const answers = compareAnswers(markedAnswers, cohort);
  const shownAnswers =
    result.questionIndexes?.flatMap(index => answers[index] ?? []) ?? answers;
  const findings = buildFindings(shownAnswers, answerKey.sections);
  const overview = {
    ...result,
    ...countAnswers(answers),
    ...compareScore(result, cohort),
    sectionScores: scoreSections(answers),
    topicScores: countAnswersBy(answers, ({ question }) => question.topic),
    skillScores: countAnswersBy(answers, ({ question }) => question.skill),
    findings,
    feedback: findings.weakSections
      .map(({ advice }) => advice)
      .filter(Boolean)
      .join('\n\n'),
  };
  return { overview, answerKey, shownAnswers };
}
