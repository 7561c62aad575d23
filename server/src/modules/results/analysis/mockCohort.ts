import { and, eq, inArray, type SQL } from 'drizzle-orm';
import {
  definePreparedQuery,
  getFirstRow,
  type Database,
} from '../../../db/database.ts';
import {
  attempts,
  mockCohorts,
  mockResults,
  papers,
  type CohortTotals,
} from '../../../db/schema/index.ts';
import { sumMarks } from '../aggregation.ts';
import { countCandidates } from '../scoreStatistics.ts';
import { loadAnswerKey, type AnswerKey } from './answerKey.ts';
import {
  countAnswers,
  loadMarkedAnswers,
  type MarkedAnswer,
} from './markedAnswers.ts';

const MIN_COMPARISON_COUNT = 10;
const EMPTY_TOTALS: CohortTotals = { scoreCounts: [], totalsByQuestionId: {} };

interface MarkedMock {
  paperId: string;
  answers: MarkedAnswer[];
}

const selectCohort = definePreparedQuery<
  [paperId: string, studentId: string],
  { totals: CohortTotals; firstAttemptId: string | null }
>(
  'select_mock_cohort',
  `select totals, (
    select attempt_id from attempts
    join mock_results on mock_results.attempt_id = attempts.id
    where student_id = $2 and attempts.paper_id = mock_cohorts.paper_id and is_first_attempt
  ) as "firstAttemptId"
  from mock_cohorts
  where paper_id = $1`,
);

/** Adds one attempt to the totals, or with `sign` -1 subtracts it. */
function addToTotals(
  { scoreCounts, totalsByQuestionId }: CohortTotals,
  answers: MarkedAnswer[],
  sign: 1 | -1,
): CohortTotals {
  const score = sumMarks(answers, ({ marks }) => marks);
  const count =
    (scoreCounts.find(entry => entry.score === score)?.count ?? 0) + sign;
  const questionEntries = answers.map(
    ({ question, chosenIndex, timeSpentSec }) => {
      const totals = totalsByQuestionId[question.id] ?? {
        optionCounts: question.options.map(() => 0),
        timeSpentSec: 0,
        visitorCount: 0,
      };
      const nextTotals = {
        optionCounts: totals.optionCounts.map((optionCount, index) =>
          index === chosenIndex ? optionCount + sign : optionCount,
        ),
        timeSpentSec: totals.timeSpentSec + sign * timeSpentSec,
        visitorCount: totals.visitorCount + (timeSpentSec > 0 ? sign : 0),
      };
      return [question.id, nextTotals] as const;
    },
  );
  return {
    scoreCounts: [
      ...scoreCounts.filter(entry => entry.score !== score),
      { score, count },
    ]
      .filter(entry => entry.count > 0)
      .sort((first, second) => first.score - second.score),
    totalsByQuestionId: Object.fromEntries(questionEntries),
  };
}

async function loadMarkedMocks(
  database: Database,
  attemptFilter: SQL | undefined,
): Promise<MarkedMock[]> {
  const rows = await database
    .select({
      attemptId: attempts.id,
      paperId: papers.id,
      paperVersion: papers.version,
    })
    .from(attempts)
    .innerJoin(papers, eq(papers.id, attempts.paperId))
    .leftJoin(mockResults, eq(mockResults.attemptId, attempts.id))
    .where(attemptFilter)
    // Cohorts are locked in this order.
    .orderBy(papers.id);
  const mocks: MarkedMock[] = [];
  for (const { attemptId, ...paper } of rows) {
    const answerKey = await loadAnswerKey(database, {
      ...paper,
      versionId: null,
    });
    mocks.push({
      paperId: paper.paperId,
      answers: await loadMarkedAnswers(database, answerKey, attemptId),
    });
  }
  return mocks;
}

/** Creates the cohort when it is missing. The lock lasts until the transaction ends. */
async function lockCohortTotals(
  transaction: Database,
  paperId: string,
): Promise<CohortTotals> {
  const rows = await transaction
    .insert(mockCohorts)
    .values({ paperId, totals: EMPTY_TOTALS })
    .onConflictDoUpdate({ target: mockCohorts.paperId, set: { paperId } })
    .returning();
  return getFirstRow(rows).totals;
}

async function saveCohortTotals(
  transaction: Database,
  paperId: string,
  totals: CohortTotals,
): Promise<void> {
  await transaction
    .update(mockCohorts)
    .set({ totals })
    .where(eq(mockCohorts.paperId, paperId));
}

/** Releases the result of a mock. Call it once, in the transaction that finalizes and scores the attempt. */
export async function recordMockResult(
  transaction: Database,
  studentId: string,
  attemptId: string,
): Promise<void> {
  const { paperId, answers } = getFirstRow(
    await loadMarkedMocks(transaction, eq(attempts.id, attemptId)),
  );
  await lockCohortTotals(transaction, paperId);
  const { totals, firstAttemptId } = getFirstRow(
    await selectCohort(transaction, paperId, studentId),
  );
  const isFirstAttempt = firstAttemptId === null;
  const maxScore = sumMarks(answers, ({ marking }) => marking.maxMarks);
  await transaction
    .insert(mockResults)
    .values({ attemptId, maxScore, isFirstAttempt, ...countAnswers(answers) });
  if (isFirstAttempt) {
    await saveCohortTotals(
      transaction,
      paperId,
      addToTotals(totals, answers, 1),
    );
  }
}

/** For a completed deletion, before the students' attempts are deleted. */
export async function removeFromMockCohorts(
  transaction: Database,
  studentIds: string[],
): Promise<void> {
  const firstAttempts = await loadMarkedMocks(
    transaction,
    and(
      inArray(attempts.studentId, studentIds),
      eq(mockResults.isFirstAttempt, true),
    ),
  );
  for (const { paperId, answers } of firstAttempts) {
    await saveCohortTotals(
      transaction,
      paperId,
      addToTotals(await lockCohortTotals(transaction, paperId), answers, -1),
    );
  }
}

/** The other students' first attempts, or null while they are too few to compare with. */
export async function findMockPeers(
  database: Database,
  studentId: string,
  answerKey: AnswerKey,
  mock: MarkedMock & { attemptId: string },
): Promise<CohortTotals | null> {
  const { totals, firstAttemptId } = getFirstRow(
    await selectCohort(database, mock.paperId, studentId),
  );
  const peerCount = countCandidates(totals.scoreCounts) - 1;
  if (!firstAttemptId || peerCount < MIN_COMPARISON_COUNT) {
    return null;
  }
  const firstAnswers =
    firstAttemptId === mock.attemptId
      ? mock.answers
      : await loadMarkedAnswers(database, answerKey, firstAttemptId);
  return addToTotals(totals, firstAnswers, -1);
}
