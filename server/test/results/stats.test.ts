import { describe, expect, it } from 'vitest';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { createPublishedCohort, getStats, sitExam } from './cohort.ts';

const server = await setUpServer();

/*
 * Numbers has 4 questions at +1 and -0.25; Achievers has 2 at +3 and -1.
 *
 *          answers   Numbers  Achievers  score  state      school
 * Asha     AAAA AA      4         6       10    Kerala     Hill View
 * Bala     AAB- AB      1.75      2        3.75 Karnataka  Green Valley
 * Chitra   -BAA BA      1.75      2        3.75 Karnataka  Lake Side
 * Dev      ABBB AA      0.25      6        6.25 Karnataka  Green Valley, spelt differently
 * Esha     BB-- B-     -0.5      -1       -1.5  Karnataka  Green Valley
 */
function publishWorkedCohort() {
  return createPublishedCohort(
    server,
    {
      marksWrong: -0.25,
      sections: [
        {
          name: 'Numbers',
          advice: 'Draw each fraction as a bar.',
          questions: [
            { topic: 'Addition', skill: 'recall' },
            { topic: 'Addition', skill: 'recall' },
            { topic: 'Fractions', skill: 'application' },
            { topic: 'Fractions', skill: 'application' },
          ],
        },
        {
          name: 'Achievers',
          marksCorrect: 3,
          marksWrong: -1,
          questions: [
            { topic: 'Patterns', skill: 'reasoning' },
            { topic: null, skill: 'reasoning' },
          ],
        },
      ],
    },
    {
      Asha: { answers: 'AAAAAA', state: 'Kerala', school: 'Hill View' },
      Bala: { answers: 'AAB-AB', timesSec: [30, 30, 6, 0, 30, 150] },
      Chitra: { answers: '-BAABA', school: 'Lake Side' },
      Dev: {
        answers: 'ABBBAA',
        school: 'green-valley  SCHOOL.',
        city: 'MYSURU',
      },
      Esha: 'BB--B-',
    },
  );
}

async function getBalaStats() {
  return getStats((await publishWorkedCohort()).candidates.Bala);
}

describe('a cohort with ties, negative marks and section marks', () => {
  it.each([
    ['score', { Asha: 10, Dev: 6.25, Bala: 3.75, Chitra: 3.75, Esha: -1.5 }],
    ['accuracy', { Asha: 100, Dev: 50, Bala: 60, Chitra: 60, Esha: 0 }],
    ['percentile', { Asha: 100, Dev: 80, Bala: 60, Chitra: 60, Esha: 20 }],
    ['rankNational', { Asha: 1, Dev: 2, Bala: 3, Chitra: 3, Esha: 5 }],
    ['rankState', { Asha: 1, Dev: 1, Bala: 2, Chitra: 2, Esha: 4 }],
    ['rankClass', { Asha: 1, Dev: 1, Bala: 2, Chitra: 1, Esha: 3 }],
  ] as const)('calculates %s', async (field, expected) => {
    const cohort = await publishWorkedCohort();

    expect(await cohort.collectStats(field)).toEqual(expected);
  });

  it('reports the counts, the cohort sizes, the topper and the average', async () => {
    expect(await getBalaStats()).toMatchObject({
      correct: 3,
      wrong: 2,
      unattempted: 1,
      maxScore: 10,
      cohortSizeNational: 5,
      cohortSizeState: 4,
      cohortSizeClass: 3,
      state: 'Karnataka',
      topperScore: 10,
      averageScore: 4.45,
    });
  });

  it('compares each section with its average', async () => {
    expect((await getBalaStats()).sectionScores).toMatchObject([
      {
        name: 'Numbers',
        score: 1.75,
        maxScore: 4,
        averageScore: expect.closeTo(1.45, 9),
      },
      {
        name: 'Achievers',
        score: 2,
        maxScore: 6,
        averageScore: expect.closeTo(3, 9),
      },
    ]);
  });

  it('bins the scores from the lowest negative one to the maximum', async () => {
    const { distribution } = await getBalaStats();

    expect(distribution[0]).toEqual({ fromScore: -2, toScore: -1, count: 1 });
    expect(distribution.map(({ count }) => count)).toEqual([
      1, 0, 0, 0, 0, 2, 0, 0, 1, 0, 0, 0, 1,
    ]);
  });

  it('calculates accuracy by topic and by skill', async () => {
    expect(await getBalaStats()).toMatchObject({
      topicScores: [
        {
          name: 'Addition',
          correct: 2,
          wrong: 0,
          unattempted: 0,
          accuracy: 100,
        },
        {
          name: 'Fractions',
          correct: 0,
          wrong: 1,
          unattempted: 1,
          accuracy: 0,
        },
        {
          name: 'Patterns',
          correct: 1,
          wrong: 0,
          unattempted: 0,
          accuracy: 100,
        },
      ],
      skillScores: [
        { name: 'recall', accuracy: 100 },
        { name: 'application', accuracy: 0 },
        { name: 'reasoning', accuracy: 50 },
      ],
    });
  });

  it('reviews each question against the cohort', async () => {
    const { questions } = await getBalaStats();

    expect(questions.map(({ outcome }) => outcome)).toEqual([
      'correct',
      'correct',
      'wrong',
      'skipped',
      'correct',
      'wrong',
    ]);
    expect(questions.map(({ marks }) => marks)).toEqual([
      1, 1, -0.25, 0, 3, -1,
    ]);
    expect(questions.map(({ correctPercent }) => correctPercent)).toEqual([
      60, 40, 40, 40, 60, 60,
    ]);
    expect(questions.map(({ averageTimeSec }) => averageTimeSec)).toEqual([
      30, 30, 24, 30, 30, 60,
    ]);
    expect(questions[2]).toMatchObject({
      chosenIndex: 1,
      correctIndex: 0,
      timeSpentSec: 6,
      explanation: 'Adding ten raises the tens digit by one.',
    });
  });

  it('finds the rushed, the slow and the easy questions among those missed', async () => {
    const { findings, questions } = await getBalaStats();

    expect(findings).toMatchObject({
      rushedQuestionIds: [questions[2]?.id],
      slowQuestionIds: [questions[5]?.id],
      easyMissedQuestionIds: [questions[5]?.id],
    });
  });

  it("gives the author's advice for the weak section as feedback", async () => {
    expect((await getBalaStats()).feedback).toBe(
      'Draw each fraction as a bar.',
    );
  });
});

it('ties scores that floating-point addition would separate', async () => {
  const sections = [0.1, 0.2, 0.3].map(marksCorrect => ({
    marksCorrect,
    questions: 1,
  }));
  const cohort = await sitExam(
    server,
    { sections },
    { Asha: 'AA-', Bala: '--A' },
  );

  await cohort.publishResults();

  expect(await cohort.collectStats('rankNational')).toEqual({
    Asha: 1,
    Bala: 1,
  });
});

it('ranks by the profile as it was at the start of the attempt', async () => {
  const cohort = await sitExam(server, 1, { Asha: 'A', Bala: 'B' });
  const { client, student } = cohort.candidates.Bala;
  await client.patch(`/students/${student.id}`, { state: 'Goa' }).expect(200);

  await cohort.publishResults();

  expect(await getStats(cohort.candidates.Bala)).toMatchObject({
    state: 'Karnataka',
    rankState: 2,
    rankClass: 2,
  });
});

it('reviews a shuffled paper in the order that the student saw', async () => {
  const cohort = await sitExam(
    server,
    { shuffleQuestions: true, sections: [{ questions: 12 }] },
    { Asha: 'A' },
  );
  const { client, attemptId } = cohort.candidates.Asha;
  await cohort.publishResults();

  const { questions } = await getStats({ client, attemptId });

  expect(questions.map(({ id }) => id)).toEqual(
    (await client.get(`/attempts/${attemptId}`)).body.questionOrder,
  );
});

it('scores and reviews the answer that replaced a synced one', async () => {
  const cohort = await sitExam(server, 1, {});
  const candidate = await enrolCandidate(server, cohort);
  await candidate.startAttempt();
  await candidate.saveResponses([candidate.createResponse(0, 0)]);
  await candidate.submitAttempt({
    responses: [candidate.createResponse(0, 1, '2027-01-17T04:30:01Z')],
  });

  await cohort.publishResults();

  expect(await getStats(candidate)).toMatchObject({
    score: 0,
    questions: [{ chosenIndex: 1, outcome: 'wrong' }],
  });
});

it("returns 404 for another student's attempt", async () => {
  const { candidates } = await publishWorkedCohort();

  const response = await candidates.Bala.client.get(
    `/attempts/${candidates.Asha.attemptId}/stats`,
  );

  expect(response.status).toBe(404);
});
