import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInStaff } = await setUpServer();

async function readOverview() {
  const administrator = await signInStaff();
  return (await administrator.get('/admin/overview').expect(200)).body;
}

it('reports the readiness of each class of an exam', async () => {
  const { id: examId } = await fixtures.createExam({
    minClass: 6,
    maxClass: 7,
  });
  await fixtures.createPaper({ examId, publishedAt: null });
  const { session } = await fixtures.createScheduledExam({ examId });

  expect((await readOverview()).readiness).toMatchObject([
    {
      classLevel: 6,
      hasSyllabus: false,
      sample: null,
      mock: { isPublished: false },
      paper: { isPublished: true },
      sessionId: session.id,
    },
    {
      classLevel: 7,
      hasSyllabus: false,
      sample: null,
      mock: null,
      paper: null,
      sessionId: null,
    },
  ]);
});

it('lists the sessions that wait for a paper or a release', async () => {
  await fixtures.createSession();
  await fixtures.createScheduledExam({ paper: { publishedAt: null } });
  await fixtures.createScheduledExam({ resultsHeld: true });
  await fixtures.createScheduledExam();

  const { waitingSessions } = await readOverview();

  expect(waitingSessions.map(({ cause }) => cause)).toEqual([
    'paperMissing',
    'paperUnpublished',
    'resultsHeld',
  ]);
});
