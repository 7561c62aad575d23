import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  attemptResults,
  attempts,
  enrolments,
  responses,
} from '../../src/db/schema/index.ts';
import { calculateSchoolKey } from '../../src/modules/enrolments/schoolKey.ts';
import { calculateDueResults } from '../../src/modules/results/publication/publication.jobs.ts';
import { setUpServer } from '../support/setUpServer.ts';

const { dependencies, fixtures } = await setUpServer();
const { database } = dependencies;

interface Candidate {
  state: string;
  school: string;
  /** One per question. Option 0 is correct. */
  chosenIndexes: (number | null)[];
}

/** In hundredths of a mark, so that the expected scores are exact integers. */
interface SectionMarks {
  correct: number;
  penalty: number;
}

const QUESTION_COUNT = 3;

const marksArbitrary = fc.array(
  fc.record({
    correct: fc.constantFrom(10, 20, 30, 100, 333),
    penalty: fc.constantFrom(0, 10, 33),
  }),
  {
    minLength: QUESTION_COUNT,
    maxLength: QUESTION_COUNT,
  },
);

const candidatesArbitrary = fc.array(
  fc.record({
    state: fc.constantFrom('Goa', 'Kerala', 'Punjab'),
    school: fc.constantFrom('Hill View', 'Lake Side'),
    chosenIndexes: fc.array(fc.constantFrom(0, 1, null), {
      minLength: QUESTION_COUNT,
      maxLength: QUESTION_COUNT,
    }),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

/** Inserts the attempts directly, publishes them, and returns the results in the order of `candidates`. */
async function publishCandidates(
  marks: SectionMarks[],
  candidates: Candidate[],
) {
  const sections = marks.map(({ correct, penalty }) => ({
    questions: 1,
    marksCorrect: correct / 100,
    marksWrong: -penalty / 100,
  }));
  const { session, paper } = await fixtures.createScheduledExam({
    paper: { sections },
  });
  const instant = session.startsAt;
  const rows = candidates.map(candidate => ({
    ...candidate,
    id: randomUUID(),
  }));
  await database.insert(enrolments).values(
    rows.map(row => ({
      ...row,
      sessionId: session.id,
      schoolKey: calculateSchoolKey({ ...row, city: 'Town' }),
      createdAt: instant,
    })),
  );
  await database.insert(attempts).values(
    rows.map(({ id }) => ({
      id,
      enrolmentId: id,
      paperId: paper.id,
      startedAt: instant,
      deadline: instant,
      lastSeenAt: instant,
    })),
  );
  await database.insert(responses).values(
    rows.flatMap(({ id, chosenIndexes }) =>
      paper.questions.map((question, index) => ({
        attemptId: id,
        questionId: question.id,
        chosenIndex: chosenIndexes[index],
        updatedAt: instant,
        timeSpentSec: 1,
        markedForReview: false,
      })),
    ),
  );
  await calculateDueResults(dependencies, session.resultsAt);
  const results = await database
    .select({ result: attemptResults })
    .from(attemptResults)
    .innerJoin(attempts, eq(attempts.id, attemptResults.attemptId))
    .where(eq(attempts.paperId, paper.id));
  return rows.map(
    ({ id }) => results.find(({ result }) => result.attemptId === id)?.result,
  );
}

function calculateExpectedResults(
  marks: SectionMarks[],
  candidates: Candidate[],
) {
  const scored = candidates.map(candidate => ({
    ...candidate,
    score: marks.reduce((total, { correct, penalty }, index) => {
      const chosenIndex = candidate.chosenIndexes[index];
      return chosenIndex === null
        ? total
        : total + (chosenIndex === 0 ? correct : -penalty);
    }, 0),
  }));
  return scored.map(({ score, state, school }) => {
    const stateCohort = scored.filter(other => other.state === state);
    const classCohort = stateCohort.filter(other => other.school === school);
    const calculateRank = (cohort: typeof scored) =>
      1 + cohort.filter(other => other.score > score).length;
    const percentile =
      (scored.filter(other => other.score <= score).length * 100) /
      scored.length;
    return {
      score: score / 100,
      percentile: expect.closeTo(percentile, 6),
      rankNational: calculateRank(scored),
      rankState: calculateRank(stateCohort),
      rankClass: calculateRank(classCohort),
      cohortSizeState: stateCohort.length,
      cohortSizeClass: classCohort.length,
      award: percentile >= 90 ? 'merit' : 'participation',
    };
  });
}

it(
  'calculates scores, percentiles, ranks and awards as their definitions do',
  { timeout: 120_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        marksArbitrary,
        candidatesArbitrary,
        async (marks, candidates) => {
          expect(await publishCandidates(marks, candidates)).toMatchObject(
            calculateExpectedResults(marks, candidates),
          );
        },
      ),
      { numRuns: 40 },
    );
  },
);

it('awards merit at exactly the 90th percentile', async () => {
  const marks = Array(QUESTION_COUNT).fill({ correct: 100, penalty: 0 });
  const answerSets = [
    [0, 0, 0],
    [0, 0, 1],
    [0, 1, 1],
    ...Array(7).fill([1, 1, 1]),
  ];

  const results = await publishCandidates(
    marks,
    answerSets.map(chosenIndexes => ({
      state: 'Goa',
      school: 'Hill View',
      chosenIndexes,
    })),
  );

  expect(results.slice(1, 3)).toMatchObject([
    { percentile: 90, award: 'merit' },
    { percentile: 80, award: 'participation' },
  ]);
});
