import { createId } from '../../src/services/createId';
import { describeContract } from './describeContract';

describeContract('proctor events', backend => {
  async function startAttempt(proctored) {
    const { api, student } = await backend.signInStudent();
    const { enrolmentId } = await backend.enrolInExam(student, { proctored });
    const { id } = await api.post('/attempts', {
      body: { id: createId(), enrolmentId, deviceId: 'phone' },
    });
    const events = [
      {
        id: createId(),
        type: 'appBackgrounded',
        at: '2027-01-17T04:30:00.000Z',
      },
    ];
    return {
      sendDeparture: () =>
        api.post('/proctor-events', {
          body: { attemptId: id, deviceId: 'phone', events },
        }),
      readAttempt: () => api.get('/attempts/{id}', { params: { id } }),
    };
  }

  it('counts a repeated departure once', async () => {
    const { sendDeparture, readAttempt } = await startAttempt(true);
    await sendDeparture();

    expect(await sendDeparture()).toEqual({ backgroundCount: 1 });
    expect(await readAttempt()).toMatchObject({ backgroundCount: 1 });
  });

  it('refuses events of an unproctored session', async () => {
    const { sendDeparture } = await startAttempt(false);

    await expect(sendDeparture()).rejects.toMatchObject({
      status: 409,
      code: 'attempt_not_proctored',
    });
  });
});
