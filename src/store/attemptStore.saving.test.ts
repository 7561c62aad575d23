import {
  advanceTime,
  getServerAnswers,
  startInExam,
} from '../../test/storeHarness';

const SAVE_ROUTE = 'POST /attempts/{id}/responses';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('syncs an answer within 5 seconds', async () => {
  const { app, attempt } = await startInExam();

  app.answerQuestion(0, 2);
  await advanceTime(5000);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
});

it('syncs within 5 seconds while answers keep changing', async () => {
  const { app, attempt } = await startInExam();

  for (let index = 0; index < 10; index++) {
    app.answerQuestion(index, 1);
    await advanceTime(500);
  }

  expect(getServerAnswers(attempt)).toMatchObject({ 0: 1 });
});

it('sends only the newest change of the changed question', async () => {
  const { app } = await startInExam();
  app.answerQuestion(0, 1);
  app.answerQuestion(1, 1);
  await advanceTime(5000);

  app.answerQuestion(1, 2);
  app.answerQuestion(1, 3);
  await advanceTime(5000);

  expect(app.listRequests(SAVE_ROUTE)[1].body.responses).toMatchObject([
    { chosenIndex: 3 },
  ]);
});

it('replaces a synced answer', async () => {
  const { app, attempt } = await startInExam();
  app.answerQuestion(0, 0);
  await advanceTime(5000);

  app.answerQuestion(0, 1);
  await advanceTime(5000);

  expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
});

it('clears a synced answer and keeps its mark for review', async () => {
  const { app, attempt } = await startInExam();
  app.answerQuestion(0, 1);
  app.attemptState.toggleMarkForReview();
  await advanceTime(5000);

  app.attemptState.clearAnswer();
  await advanceTime(5000);

  expect(attempt.responses).toMatchObject([
    { chosenIndex: null, markedForReview: true },
  ]);
});

it('sends the last answer with the submit', async () => {
  const { app, attempt } = await startInExam();

  app.answerQuestion(9, 3);
  app.attemptState.submitAttempt('manual');
  await advanceTime(0);

  expect(attempt.status).toBe('submitted');
  expect(getServerAnswers(attempt)).toEqual({ 9: 3 });
});

it('ignores an answer after the submit', async () => {
  const { app, attempt } = await startInExam();

  app.attemptState.submitAttempt('manual');
  app.answerQuestion(0, 1);
  await advanceTime(5000);

  expect(getServerAnswers(attempt)).toEqual({});
  expect(app.uploads).toEqual([]);
});

it('sends the time spent with the heartbeat, not with each move', async () => {
  const { app, attempt } = await startInExam();
  await advanceTime(12_000);

  app.attemptState.goToQuestion(1);
  await advanceTime(18_000);

  expect(app.listRequests(SAVE_ROUTE)).toHaveLength(1);
  expect(attempt.responses).toMatchObject([
    { chosenIndex: null, timeSpentSec: 12 },
  ]);
});

it('writes as much for an answer with 200 questions as with 10', async () => {
  async function measureWrittenLengths(questionCount) {
    const { app } = await startInExam({
      paper: { sections: [{ questions: questionCount }] },
    });
    app.device.setOnline(false);
    app.attemptState.questions.forEach((_question, index) =>
      app.answerQuestion(index, 0),
    );
    await advanceTime(0);
    const setMany = jest.spyOn(app.runtime.services.keyValueStorage, 'setMany');
    app.attemptState.chooseOption(1);
    await advanceTime(0);
    return setMany.mock.calls.map(call => JSON.stringify(call).length);
  }

  const [length] = await measureWrittenLengths(10);

  expect(await measureWrittenLengths(200)).toEqual([length]);
});

it('confirms the submit after the storage was erased during the exam', async () => {
  const { app } = await startInExam();
  app.device.storedItems.clear();

  app.attemptState.submitAttempt('manual');
  await advanceTime(0);

  expect(app.attemptState.submission).toMatchObject({ isConfirmed: true });
});

describe('after a kill', () => {
  it('uploads an answer that was chosen just before it', async () => {
    const { app, attempt } = await startInExam();

    app.answerQuestion(0, 2);
    await app.restart();

    expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
  });

  it.each([true, false])(
    'restores answers, visits and position (online: %s)',
    async isOnline => {
      const { app, attempt } = await startInExam();
      const [first, , third, , fifth] = attempt.questionOrder;
      app.device.setOnline(isOnline);
      app.answerQuestion(2, 1);
      app.attemptState.goToQuestion(4);

      await app.restart();

      expect(app.attemptState).toMatchObject({
        phase: 'playing',
        currentIndex: 4,
        responses: { [third]: { chosenIndex: 1 } },
      });
      expect(Object.keys(app.attemptState.visited)).toEqual([
        first,
        third,
        fifth,
      ]);
    },
  );

  it('downloads a truncated paper again', async () => {
    const { app, attempt } = await startInExam();
    app.device.storedFiles.set(`paper-${attempt.id}.json`, '{"id":');

    await app.restart();

    expect(app.attemptState.questions).toHaveLength(10);
  });

  it('confirms an offline submit only once the server has it', async () => {
    const { app, attempt } = await startInExam();
    app.device.setOnline(false);
    app.answerQuestion(0, 2);
    app.attemptState.submitAttempt('manual');
    await app.restart(2 * 3_600_000);
    await app.openAttempt(attempt.id);
    expect(app.attemptState).toMatchObject({
      phase: 'submitted',
      submission: { isConfirmed: false },
    });

    app.device.setOnline(true);
    await advanceTime(0);

    expect(app.attemptState.submission).toEqual({
      submittedAt: '2027-01-17T04:30:00.000Z',
      reason: 'manual',
      isConfirmed: true,
    });
    expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
  });

  it('removes an attempt that was finalized over a day ago', async () => {
    const { app, attempt } = await startInExam();
    app.answerQuestion(1, 2);
    app.attemptState.submitAttempt('manual');

    await app.restart(25 * 3_600_000);

    const names = [
      ...app.device.storedItems.keys(),
      ...app.device.storedFiles.keys(),
    ];
    expect(names.filter(name => name.includes(attempt.id))).toEqual([]);
  });
});

describe('with full storage', () => {
  it('reports the failed write', async () => {
    const { app } = await startInExam();
    app.device.isStorageFull = true;

    app.answerQuestion(0, 2);
    await advanceTime(0);

    expect(app.runtime.records.status.getState().hasWriteFailure).toBe(true);
  });

  it('still uploads the answer and confirms the submit', async () => {
    const { app, attempt } = await startInExam();
    app.device.isStorageFull = true;

    app.answerQuestion(0, 2);
    app.attemptState.submitAttempt('manual');
    await advanceTime(0);

    expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
    expect(app.attemptState.submission.isConfirmed).toBe(true);
  });

  it('writes the answer once there is space again', async () => {
    const { app, attempt } = await startInExam();
    app.device.setOnline(false);
    app.device.isStorageFull = true;
    app.answerQuestion(0, 2);
    await advanceTime(0);

    app.device.isStorageFull = false;
    await advanceTime(2000);
    await app.restart();

    expect(
      app.attemptState.responses[attempt.questionOrder[0]].chosenIndex,
    ).toBe(2);
  });
});
