import { expect, it } from 'vitest';
import { createExamCandidate, startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, fixtures, signInStaff } = server;

async function scheduleSessions(values) {
  const exam = await fixtures.createExam({ minClass: 5 });
  const administrator = await signInStaff();
  return administrator.post('/admin/sessions', {
    examId: exam.id,
    classes: [{ classLevel: 6 }],
    startsAt: '2027-02-07T10:00:00+05:30',
    durationMinutes: 60,
    resultsAt: '2027-02-21T10:00:00+05:30',
    proctored: true,
    ...values,
  });
}

it('schedules several classes with the default window and end of enrolment', async () => {
  const response = await scheduleSessions({
    classes: [{ classLevel: 5 }, { classLevel: 6 }],
  });

  const defaults = {
    windowMinutes: 15,
    enrolmentClosesAt: '2027-02-07T04:30:00.000Z',
  };
  expect(response.body.items).toMatchObject([
    { classLevel: 5, ...defaults },
    { classLevel: 6, ...defaults },
  ]);
});

it('schedules no class when one is not eligible', async () => {
  const response = await scheduleSessions({
    classes: [{ classLevel: 6 }, { classLevel: 4 }],
  });

  const administrator = await signInStaff();
  expect(response.body.errors).toMatchObject([
    { field: 'classes.1.classLevel' },
  ]);
  expect((await administrator.get('/admin/sessions')).body.items).toEqual([]);
});

it('refuses a resultsAt at the last deadline plus the grace period', async () => {
  expect(
    await scheduleSessions({ resultsAt: '2027-02-07T11:17:00+05:30' }),
  ).toMatchObject({
    status: 400,
    body: { code: 'results_too_early', errors: [{ field: 'resultsAt' }] },
  });
});

it.each([
  ['2027-02-09T11:16:00+05:30', true],
  ['2027-02-09T11:17:00+05:30', false],
])(
  'reports for resultsAt %s that offline answers may be missed: %s',
  async (resultsAt, expected) => {
    expect(
      (await scheduleSessions({ resultsAt })).body.items[0]
        .mayMissOfflineAnswers,
    ).toBe(expected);
  },
);

it('refuses a window that has already ended', async () => {
  expect(
    (await scheduleSessions({ startsAt: '2026-02-07T10:00:00+05:30' })).body
      .code,
  ).toBe('window_in_past');
});

it('attaches an exam paper of the same exam and class', async () => {
  const { id, examId } = await fixtures.createPaper({ kind: 'exam' });

  expect(
    (
      await scheduleSessions({
        examId,
        classes: [{ classLevel: 6, paperId: id }],
      })
    ).body.items,
  ).toMatchObject([{ paper: { id } }]);
});

it('refuses a mock as the paper', async () => {
  const { id, examId } = await fixtures.createPaper();

  expect(
    (
      await scheduleSessions({
        examId,
        classes: [{ classLevel: 6, paperId: id }],
      })
    ).body.code,
  ).toBe('paper_not_available');
});

it('moves the end of enrolment with a rescheduled start', async () => {
  const session = await fixtures.createSession();
  const administrator = await signInStaff();

  const response = await administrator.patch(`/admin/sessions/${session.id}`, {
    startsAt: '2027-01-18T04:30:00Z',
  });

  expect(response.body.enrolmentClosesAt).toBe('2027-01-18T04:30:00.000Z');
});

it('refuses to move a start to a window that has already ended', async () => {
  const session = await fixtures.createSession();
  const administrator = await signInStaff();

  expect(
    await administrator.patch(`/admin/sessions/${session.id}`, {
      startsAt: '2026-01-18T04:30:00Z',
    }),
  ).toMatchObject({ status: 400, body: { code: 'window_in_past' } });
});

it('returns absent students to enrolled when the window is widened', async () => {
  const { client, session } = await createExamCandidate(server);
  clock.setTime('2027-01-17T04:50:00Z');
  await server.runJobs();
  const administrator = await signInStaff();

  await administrator
    .patch(`/admin/sessions/${session.id}`, { windowMinutes: 30 })
    .expect(200);

  expect((await client.get('/enrolments')).body.items).toMatchObject([
    { status: 'enrolled' },
  ]);
});

it.each([
  [10, { status: 400, body: { code: 'window_too_short' } }],
  [11, { status: 200 }],
])(
  'answers a window of %i minutes, with an open attempt that started at minute 10, with %j',
  async (windowMinutes, expected) => {
    const { session, startAttempt } = await createExamCandidate(server);
    clock.setTime('2027-01-17T04:40:00Z');
    await startAttempt();
    const administrator = await signInStaff();

    expect(
      await administrator.patch(`/admin/sessions/${session.id}`, {
        windowMinutes,
      }),
    ).toMatchObject(expected);
  },
);

it.each([
  { durationMinutes: 30 },
  { proctored: true },
  { startsAt: '2027-01-18T04:30:00Z' },
  { paperId: null },
])('refuses %o after the first start', async changes => {
  const { session } = await startExamAttempt(server);
  const administrator = await signInStaff();

  expect(
    await administrator.patch(`/admin/sessions/${session.id}`, changes),
  ).toMatchObject({ status: 409, body: { code: 'session_started' } });
});

it('removes the enrolments of a cancelled session', async () => {
  const { client, session } = await createExamCandidate(server);
  const administrator = await signInStaff();

  await administrator.delete(`/admin/sessions/${session.id}`).expect(204);

  expect((await client.get('/enrolments')).body.items).toEqual([]);
});

it('refuses to cancel a session after the first start', async () => {
  const { session } = await startExamAttempt(server);
  const administrator = await signInStaff();

  expect(
    await administrator.delete(`/admin/sessions/${session.id}`),
  ).toMatchObject({ status: 409, body: { code: 'session_started' } });
});

it.each([
  ['2027-01-17T04:29:59Z', 'upcoming'],
  ['2027-01-17T05:44:59Z', 'running'],
  ['2027-01-17T05:45:00Z', 'ended'],
])('lists a session at %s under the phase %s', async (time, phase) => {
  await createExamCandidate(server);
  clock.setTime(time);
  const administrator = await signInStaff();

  expect(
    (await administrator.get(`/admin/sessions?phase=${phase}`)).body.items,
  ).toMatchObject([{ phase, enrolmentCount: 1 }]);
});
