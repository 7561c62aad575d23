import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { openPaper } from './paperHelpers.ts';

const server = await setUpServer();
const { fixtures, clock, signInStaff, signInNewStudent } = server;

it('shows a published paper to students', async () => {
  const { author, path } = await openPaper(server);
  const student = await signInNewStudent();

  await author.post(`${path}/publish`);

  expect((await student.get('/papers')).body.items).toHaveLength(1);
});

it('hides an unpublished paper from students', async () => {
  const { author, path } = await openPaper(server, {
    publishedAt: clock.getNow(),
  });
  const student = await signInNewStudent();

  await author.post(`${path}/unpublish`);

  expect((await student.get('/papers')).body.items).toEqual([]);
});

it.each([
  ['A mock test needs a duration.', { durationMinutes: null }],
  [
    'Two options are the same.',
    { sections: [{ questions: [{ options: ['1', '1'] }] }] },
  ],
  [
    'A published paper has at most 200 questions.',
    { sections: [{ questions: 201 }] },
  ],
])('refuses to publish: %s', async (detail, values) => {
  const { author, path } = await openPaper(server, values);

  const response = await author.post(`${path}/publish`);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'paper_not_publishable', detail },
  });
  expect((await author.get(path)).body.publishedAt).toBeNull();
});

it('refuses an edit that would leave a published paper invalid', async () => {
  const { author, path, paper } = await openPaper(server, {
    publishedAt: clock.getNow(),
    sections: [{ questions: 1 }],
  });

  const { body } = await author.delete(
    `${path}/questions/${paper.questions[0].id}?version=1`,
  );

  expect(body.detail).toBe('The section "Section 1" has no questions.');
});

it('warns when a practice paper has a question of an upcoming exam', async () => {
  await fixtures.createScheduledExam({
    paper: { sections: [{ questions: 1 }] },
  });

  const { paper } = await openPaper(server);

  expect(paper.problems).toEqual([
    {
      severity: 'warning',
      message: expect.stringContaining('Publishing reveals its answer'),
      questionIds: [paper.questions[0].id],
    },
  ]);
});

it('refuses to unpublish the paper of a session', async () => {
  const { paper } = await fixtures.createScheduledExam();
  const author = await signInStaff('author');

  const response = await author.post(`/admin/papers/${paper.id}/unpublish`);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'paper_scheduled' },
  });
});
