import { describeContract } from './describeContract';

const TOMORROW = '2027-01-18T04:30:00.000Z';

describeContract('the catalogue', backend => {
  it('returns the server time', async () => {
    expect(await backend.createApi().get('/time')).toEqual({
      serverTime: '2027-01-17T04:30:00.000Z',
    });
  });

  it('asks for confirmation before a class change withdraws enrolments', async () => {
    const { api, student } = await backend.signInStudent();
    await backend.enrolInExam(student, { startsAt: TOMORROW });

    await expect(
      api.patch('/students/{id}', {
        params: { id: student.id },
        body: { classLevel: 7 },
      }),
    ).rejects.toMatchObject({ status: 409, code: 'withdrawal_unconfirmed' });
  });

  it('lists the exams', async () => {
    const { api } = await backend.signInStudent();
    await backend.createExam({ code: 'RMO', minClass: 8 });

    expect(await api.get('/exams')).toMatchObject({
      items: [{ code: 'RMO', minClass: 8, maxClass: 10 }],
      nextCursor: null,
    });
  });

  it("lists only the sessions of the student's class", async () => {
    const { api } = await backend.signInStudent();
    await backend.createScheduledExam({ classLevel: 7 });
    await backend.createScheduledExam({ startsAt: TOMORROW });

    expect((await api.get('/sessions')).items).toMatchObject([
      {
        startsAt: TOMORROW,
        windowEndsAt: '2027-01-18T04:45:00.000Z',
        markingScheme: { questionCount: 10, maxScore: 10 },
      },
    ]);
  });

  it('enrols in a session', async () => {
    const { api } = await backend.signInStudent();
    const { session } = await backend.createScheduledExam({
      startsAt: TOMORROW,
    });

    expect(
      await api.post('/enrolments', { body: { sessionId: session.id } }),
    ).toMatchObject({ status: 'enrolled', attemptId: null });
  });

  it('refuses a second enrolment in a session', async () => {
    const { api } = await backend.signInStudent();
    const { session } = await backend.createScheduledExam({
      startsAt: TOMORROW,
    });
    const body = { sessionId: session.id };
    await api.post('/enrolments', { body });

    await expect(api.post('/enrolments', { body })).rejects.toMatchObject({
      status: 409,
      code: 'already_enrolled',
    });
  });

  it.each([
    ['class_not_eligible', { startsAt: TOMORROW, classLevel: 7 }],
    ['enrolment_closed', {}],
  ])('refuses an enrolment with %s', async (code, sessionValues) => {
    const { api } = await backend.signInStudent();
    const { session } = await backend.createScheduledExam(sessionValues);

    await expect(
      api.post('/enrolments', { body: { sessionId: session.id } }),
    ).rejects.toMatchObject({ status: 403, code });
  });

  it('withdraws an enrolment', async () => {
    const { api, student } = await backend.signInStudent();
    const { enrolmentId } = await backend.enrolInExam(student, {
      startsAt: TOMORROW,
    });

    await api.delete('/enrolments/{id}', { params: { id: enrolmentId } });

    expect((await api.get('/enrolments')).items).toEqual([]);
  });

  it('marks an enrolment absent when its window ends', async () => {
    const student = await backend.createStudent();
    await backend.enrolInExam(student);
    await backend.setTime('2027-01-17T04:45:00.000Z');
    const { api } = await backend.signInStudent(student);

    expect((await api.get('/enrolments')).items).toMatchObject([
      { status: 'absent' },
    ]);
  });

  it('lists practice papers and no exam paper', async () => {
    const { api } = await backend.signInStudent();
    await backend.createScheduledExam();
    await backend.createPaper();

    expect((await api.get('/papers')).items).toMatchObject([
      { kind: 'mock', questionCount: 10, durationMinutes: 30 },
    ]);
  });

  it('serves a paper without its key', async () => {
    const { api } = await backend.signInStudent();
    const { id } = await backend.createPaper();

    const paper = await api.get('/papers/{id}', { params: { id } });

    expect(paper.questions[0]).toMatchObject({
      text: 'What is 1 + 10?',
      options: ['11', '12', '13', '14'],
    });
    expect(JSON.stringify(paper)).not.toMatch(/correctIndex|explanation/);
  });

  it('does not serve an exam paper', async () => {
    const { api } = await backend.signInStudent();
    const { paper } = await backend.createScheduledExam();

    await expect(
      api.get('/papers/{id}', { params: { id: paper.id } }),
    ).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  it('serves the solutions of a sample set', async () => {
    const { api } = await backend.signInStudent();
    const { id } = await backend.createPaper({
      kind: 'sample',
      sections: [{ questions: [{ correctIndex: 2 }] }],
    });

    expect(
      await api.get('/papers/{id}/solutions', { params: { id } }),
    ).toMatchObject({ solutions: [{ correctIndex: 2 }] });
  });

  it('does not serve the solutions of a mock', async () => {
    const { api } = await backend.signInStudent();
    const { id } = await backend.createPaper();

    await expect(
      api.get('/papers/{id}/solutions', { params: { id } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
