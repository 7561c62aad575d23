import { createId } from '../../src/services/createId';
import { describeContract } from './describeContract';

const START_TIME = '2027-01-17T04:30:00.000Z';

describeContract('results', backend => {
  const paperValues = { marksWrong: -0.25, sections: [{ questions: 3 }] };

  /** Submits one right, one wrong and one skipped answer. */
  async function submitAttempt(api, paper, target) {
    const { id } = await api.post('/attempts', {
      body: { id: createId(), deviceId: 'phone', ...target },
    });
    const responses = [0, 1].map(index => ({
      questionId: paper.questions[index].id,
      chosenIndex: index,
      updatedAt: START_TIME,
    }));
    await api.post('/attempts/{id}/submit', {
      params: { id },
      body: {
        deviceId: 'phone',
        reason: 'manual',
        submittedAt: START_TIME,
        responses,
      },
    });
    return {
      api,
      paper,
      attemptId: id,
      getStats: () => api.get('/attempts/{id}/stats', { params: { id } }),
    };
  }

  async function submitMock() {
    const { api } = await backend.signInStudent();
    const paper = await backend.createPaper(paperValues);
    return submitAttempt(api, paper, { paperId: paper.id });
  }

  async function submitExam(sessionValues) {
    const { api, student } = await backend.signInStudent();
    const { enrolmentId, paper } = await backend.enrolInExam(student, {
      paper: paperValues,
      ...sessionValues,
    });
    const attempt = await submitAttempt(api, paper, { enrolmentId });
    await backend.runJobs();
    return attempt;
  }

  it('scores and reviews a mock', async () => {
    const { getStats } = await submitMock();

    expect(await getStats()).toMatchObject({
      score: 0.75,
      maxScore: 3,
      correct: 1,
      wrong: 1,
      unattempted: 1,
      accuracy: 50,
      percentile: null,
      award: null,
      questions: [
        { outcome: 'correct', marks: 1 },
        { outcome: 'wrong', marks: -0.25, chosenIndex: 1, correctIndexes: [0] },
        { outcome: 'skipped', marks: 0, chosenIndex: null },
      ],
    });
  });

  it('adds a mock to the progress', async () => {
    const { api, paper } = await submitMock();

    expect((await api.get('/progress')).items).toMatchObject([
      {
        examId: paper.examId,
        points: [{ score: 0.75, maxScore: 3, accuracy: 50 }],
      },
    ]);
  });

  it('removes a mistake that is answered correctly', async () => {
    const { api, paper, attemptId } = await submitMock();

    await api.post('/mistakes/answers', {
      body: {
        answers: [
          { attemptId, questionId: paper.questions[1].id, chosenIndex: 0 },
        ],
      },
    });

    expect((await api.get('/mistakes')).items).toMatchObject([
      { attemptId, questionIds: [paper.questions[2].id] },
    ]);
  });

  it.each([
    ['awaiting', {}],
    ['held', { resultsAt: START_TIME, resultsHeld: true }],
  ])('withholds a result that is %s', async (status, sessionValues) => {
    const { api, getStats } = await submitExam(sessionValues);

    await expect(getStats()).rejects.toMatchObject({
      status: 403,
      code: 'results_not_published',
    });
    expect((await api.get('/results')).items).toMatchObject([
      { status, score: null },
    ]);
  });

  it('publishes an exam at resultsAt', async () => {
    const { api, attemptId } = await submitExam({ resultsAt: START_TIME });

    expect((await api.get('/results')).items).toMatchObject([
      {
        id: attemptId,
        status: 'published',
        score: 0.75,
        rankNational: expect.any(Number),
      },
    ]);
    expect((await api.get('/enrolments')).items).toMatchObject([
      { status: 'resultPublished' },
    ]);
  });
});
