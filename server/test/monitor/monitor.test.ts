import { expect, it } from 'vitest';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, fixtures } = server;

/** Asha has not started, Bela is answering on a second device, Chirag is disconnected and Dev has submitted. */
async function readMonitor(path, time = '2027-01-17T04:32:00Z') {
  const scheduledExam = await fixtures.createScheduledExam({ proctored: true });
  await enrolCandidate(server, scheduledExam, {
    name: 'Asha',
    identifier: '+919876543210',
  });
  const [bela, chirag, dev] = await Promise.all(
    ['Bela', 'Chirag', 'Dev'].map(name =>
      enrolCandidate(server, scheduledExam, { name }),
    ),
  );
  await Promise.all([
    bela.startAttempt({ deviceId: 'laptop' }),
    chirag.startAttempt(),
    dev.startAttempt(),
  ]);
  clock.setTime('2027-01-17T04:31:00Z');
  await bela.startAttempt({ takeOver: true });
  await bela.saveResponses([
    bela.createResponse(0, 1),
    bela.createResponse(1, null),
  ]);
  await dev.submitAttempt();
  clock.setTime(time);
  const administrator = await server.signInStaff();
  return (
    await administrator
      .get(`/admin/sessions/${scheduledExam.session.id}/${path}`)
      .expect(200)
  ).body;
}

it('counts the candidates by status', async () => {
  expect(await readMonitor('monitor')).toMatchObject({
    enrolled: 4,
    notStarted: 1,
    inProgress: 1,
    disconnected: 1,
    submitted: 1,
    absent: 0,
    flagged: 1,
  });
});

it('counts absences and overdue attempts before their jobs have run', async () => {
  expect(await readMonitor('monitor', '2027-01-17T05:30:00Z')).toMatchObject({
    absent: 1,
    submitted: 3,
  });
});

it('lists the candidates by name with their answer counts', async () => {
  expect((await readMonitor('candidates')).items).toMatchObject([
    { name: 'Asha', status: 'notStarted', answeredCount: 0 },
    { name: 'Bela', status: 'inProgress', answeredCount: 1 },
    { name: 'Chirag', status: 'disconnected', answeredCount: 0 },
    { name: 'Dev', status: 'submitted', answeredCount: 0 },
  ]);
});

it.each([
  ['status=disconnected', ['Chirag']],
  ['status=flagged', ['Bela']],
  ['search=HIR', ['Chirag']],
  ['search=98765%2043210', ['Asha']],
  ['search=%25', []],
])('filters the candidates by %s', async (query, expectedNames) => {
  const { items } = await readMonitor(`candidates?${query}`);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});
