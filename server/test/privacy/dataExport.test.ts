import { beforeEach, expect, it } from 'vitest';
import { startCandidate } from '../proctoring/proctoringHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, fixtures } = server;
let candidate;

async function downloadExport() {
  const response = await candidate.client.get('/account/export').expect(200);
  const text = response.body.toString();
  return { text, body: JSON.parse(text) };
}

beforeEach(async () => {
  const exam = await fixtures.createScheduledExam({ proctored: true });
  candidate = await startCandidate(server, exam, {
    identifier: 'lakshmi@example.com',
  });
  await candidate.sendSnapshot();
  await candidate.submitAttempt(1);
  await startCandidate(server, exam, { name: 'Zoya Khan' });
});

it("holds the account's own students, with their consent", async () => {
  await fixtures.createStudent({
    accountId: candidate.student.accountId,
    name: 'Kabir Rao',
  });

  const { body } = await downloadExport();

  expect(body).toMatchObject({
    account: { identifier: 'lakshmi@example.com' },
    students: [
      { name: 'Ananya Rao', dob: '2015-06-14', consentVersion: '1' },
      { name: 'Kabir Rao', attempts: [] },
    ],
  });
});

it("holds a student's own enrolments, answers and proctor events", async () => {
  const { body } = await downloadExport();

  expect(body.students[0]).toMatchObject({
    enrolments: [{ examTitle: 'Mathematics Olympiad', status: 'submitted' }],
    attempts: [
      {
        deviceModel: 'Redmi 9A',
        answers: [{ chosenIndex: 0 }],
        proctorEvents: [{ type: 'snapshot', hasPhoto: true }],
      },
    ],
  });
});

it('holds no score, key or question of an unpublished exam', async () => {
  expect((await downloadExport()).text).not.toMatch(
    /score|correct|explanation|What is/i,
  );
});

it('holds no password hash', async () => {
  expect((await downloadExport()).text).not.toContain('argon2');
});

it('holds the result and the answered questions after publication', async () => {
  clock.setTime('2027-01-24T04:30:00Z');
  await server.runJobs();

  const { body } = await downloadExport();

  expect(body.students[0].attempts).toMatchObject([
    {
      result: { score: 1, maxScore: 10, rankNational: 1 },
      answers: [{ question: 'What is 1 + 10?', chosenOption: '11' }],
    },
  ]);
});
