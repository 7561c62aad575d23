import { createId } from '../../src/services/createId';
import { describeContract } from './describeContract';

function toInstant(time) {
  return `2027-01-17T${time}.000Z`;
}

describeContract('attempts', backend => {
  function createAttemptClient(api, paper, source) {
    const params = { id: createId() };
    const buildResponse = ([questionIndex, chosenIndex, time]) => ({
      questionId: paper.questions[questionIndex]?.id ?? createId(),
      chosenIndex,
      updatedAt: toInstant(time),
    });
    return {
      start: values =>
        api.post('/attempts', {
          body: { ...params, ...source, deviceId: 'first', ...values },
        }),
      save: (responses, deviceId = 'first') =>
        api.post('/attempts/{id}/responses', {
          params,
          body: { deviceId, responses: responses.map(buildResponse) },
        }),
      submit: (time, { responses = [], ...values } = {}) =>
        api.post('/attempts/{id}/submit', {
          params,
          body: {
            deviceId: 'first',
            reason: 'manual',
            submittedAt: toInstant(time),
            responses: responses.map(buildResponse),
            ...values,
          },
        }),
      read: () => api.get('/attempts/{id}', { params }),
    };
  }

  /** The window closes at 04:35, and an attempt started now ends at 04:35. */
  async function createExamClient() {
    const { api, student } = await backend.signInStudent();
    const { enrolmentId, paper } = await backend.enrolInExam(student, {
      windowMinutes: 5,
      durationMinutes: 5,
    });
    return createAttemptClient(api, paper, { enrolmentId });
  }

  async function startExam() {
    const client = await createExamClient();
    await client.start();
    return client;
  }

  async function createMockClient(values) {
    const { api } = await backend.signInStudent();
    const paper = await backend.createPaper(values);
    return createAttemptClient(api, paper, { paperId: paper.id });
  }

  it('gives a start in the last second the whole duration', async () => {
    const client = await createExamClient();
    await backend.setTime(toInstant('04:34:59'));

    expect(await client.start()).toMatchObject({
      kind: 'exam',
      status: 'inProgress',
      deadline: toInstant('04:39:59'),
      finalizedAt: null,
    });
  });

  it.each([
    ['04:29:59', 'window_not_open'],
    ['04:35:00', 'window_closed'],
  ])('refuses a start at %s with %s', async (time, code) => {
    const client = await createExamClient();
    await backend.setTime(toInstant(time));

    await expect(client.start()).rejects.toMatchObject({ status: 403, code });
  });

  it('resumes the attempt in progress, with its responses', async () => {
    const client = await createExamClient();
    const { id } = await client.start();
    await client.save([[0, 2, '04:30:10']]);

    expect(await client.start({ id: createId() })).toMatchObject({
      id,
      responses: [{ chosenIndex: 2 }],
    });
  });

  it('refuses a second attempt', async () => {
    const client = await startExam();
    await client.submit('04:30:00');

    await expect(client.start({ id: createId() })).rejects.toMatchObject({
      status: 409,
      code: 'already_attempted',
    });
  });

  it('answers a heartbeat with the deadline and the holder', async () => {
    const client = await startExam();

    expect(await client.save([])).toEqual({
      serverTime: toInstant('04:30:00'),
      deadline: toInstant('04:35:00'),
      status: 'inProgress',
      deviceId: 'first',
      finalized: false,
    });
  });

  it('keeps a Clear when an older batch arrives after it', async () => {
    const client = await startExam();

    await client.save([[0, null, '04:30:20']]);
    await client.save([[0, 1, '04:30:10']]);

    expect((await client.read()).responses).toMatchObject([
      { chosenIndex: null },
    ]);
  });

  it('refuses a response to a question of another paper', async () => {
    const client = await startExam();

    await expect(client.save([[99, 0, '04:30:10']])).rejects.toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });

  it('auto-submits an overdue attempt without finalizing it', async () => {
    const client = await startExam();
    await backend.setTime(toInstant('04:36:00'));

    expect(await client.read()).toMatchObject({
      status: 'autoSubmitted',
      finalizedAt: null,
    });
  });

  it('stores a late upload only if it was stamped within the grace period', async () => {
    const client = await startExam();
    await backend.setTime(toInstant('04:40:00'));

    await client.save([
      [0, 1, '04:36:59'],
      [1, 2, '04:37:00'],
    ]);

    expect((await client.read()).responses).toMatchObject([{ chosenIndex: 1 }]);
  });

  it.each([
    ['04:34:00', 'submitted'],
    ['04:37:00', 'autoSubmitted'],
  ])('makes a queued manual submit stamped %s %s', async (time, status) => {
    const client = await startExam();
    await backend.setTime(toInstant('04:40:00'));

    expect(await client.submit(time)).toMatchObject({
      status,
      finalizedAt: toInstant('04:40:00'),
      score: null,
    });
  });

  it('stores the responses of an early deadline submit and leaves the attempt open', async () => {
    const client = await startExam();

    const attempt = await client.submit('04:35:00', {
      reason: 'deadline',
      responses: [[0, 3, '04:30:10']],
    });

    expect(attempt).toMatchObject({
      status: 'inProgress',
      finalizedAt: null,
      responses: [{ chosenIndex: 3 }],
    });
  });

  it('accepts a repeated submit', async () => {
    const client = await startExam();
    const responses = [[0, 3, '04:30:00']];
    const attempt = await client.submit('04:30:00', { responses });

    expect(await client.submit('04:30:00', { responses })).toEqual(attempt);
  });

  it('refuses an answer change after finalization', async () => {
    const client = await startExam();
    await client.submit('04:30:00');

    await expect(client.save([[0, 1, '04:30:10']])).rejects.toMatchObject({
      status: 409,
      code: 'attempt_finalized',
    });
  });

  it('refuses a second device without takeOver', async () => {
    const client = await startExam();

    await expect(client.start({ deviceId: 'second' })).rejects.toMatchObject({
      status: 409,
      code: 'attempt_on_other_device',
    });
  });

  it("counts the first device's responses only up to the takeover", async () => {
    const client = await startExam();
    await backend.setTime(toInstant('04:32:00'));
    await client.start({ deviceId: 'second', takeOver: true });

    await client.save([
      [0, 1, '04:31:59'],
      [1, 2, '04:32:01'],
    ]);

    expect(await client.read()).toMatchObject({
      deviceId: 'second',
      responses: [{ chosenIndex: 1 }],
    });
  });

  it('does not finalize on a submit from a replaced device', async () => {
    const client = await startExam();
    await client.start({ deviceId: 'second', takeOver: true });

    expect(await client.submit('04:30:00')).toMatchObject({
      status: 'inProgress',
      finalizedAt: null,
    });
  });

  it('scores a mock at submit', async () => {
    const client = await createMockClient({ marksCorrect: 4, marksWrong: -1 });
    await client.start();
    await backend.setTime(toInstant('04:31:00'));

    const attempt = await client.submit('04:31:00', {
      responses: [
        [0, 0, '04:30:10'],
        [1, 0, '04:30:20'],
        [2, 1, '04:30:30'],
        [3, null, '04:30:40'],
      ],
    });

    expect(attempt).toMatchObject({
      status: 'submitted',
      score: 7,
      timeUsedSec: 60,
    });
  });

  it.each([
    ['04:20:00', '04:50:00'],
    ['06:30:00', '05:00:00'],
  ])(
    'gives a mock that started offline at %s the deadline %s',
    async (startTime, deadlineTime) => {
      const client = await createMockClient();

      expect(
        await client.start({ startedAt: toInstant(startTime) }),
      ).toMatchObject({ deadline: toInstant(deadlineTime) });
    },
  );
});
