import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import {
  createAttachedImage,
  createQuestionWithFormulas,
} from './paperHelpers.ts';

const { fixtures, signInNewStudent, signInStaff } = await setUpServer();

describe('GET /papers', () => {
  it("lists only the published practice papers of the student's class", async () => {
    await fixtures.createPaper({ title: 'Mock' });
    await fixtures.createPaper({ title: 'Sample', kind: 'sample' });
    await fixtures.createPaper({ title: 'Draft', publishedAt: null });
    await fixtures.createPaper({ title: 'Class 7', classLevel: 7 });
    await fixtures.createScheduledExam();
    const client = await signInNewStudent();

    const { body } = await client.get('/papers');

    expect(body.items.map(paper => paper.title)).toEqual(['Sample', 'Mock']);
  });

  it('filters by kind and exam', async () => {
    const { examId } = await fixtures.createPaper({ title: 'Expected' });
    await fixtures.createPaper({ examId, kind: 'sample' });
    await fixtures.createPaper();
    const client = await signInNewStudent();

    const { body } = await client.get(`/papers?kind=mock&examId=${examId}`);

    expect(body.items.map(paper => paper.title)).toEqual(['Expected']);
  });

  it('lists nothing for kind=exam', async () => {
    await fixtures.createScheduledExam();
    const client = await signInNewStudent();

    const { body } = await client.get('/papers?kind=exam');

    expect(body.items).toEqual([]);
  });
});

describe('GET /papers/:id', () => {
  it("resolves each section's marks and the maximum score", async () => {
    const paper = await fixtures.createPaper({
      marksWrong: -0.25,
      sections: [
        { name: 'Numbers', questions: 3 },
        { name: 'Challenge', marksCorrect: 2.5, questions: 2 },
      ],
    });
    const client = await signInNewStudent();

    const { body } = await client.get(`/papers/${paper.id}`);

    expect(body).toMatchObject({
      questionCount: 5,
      maxScore: 8,
      sections: [
        { name: 'Numbers', marksCorrect: 1, marksWrong: -0.25 },
        { name: 'Challenge', marksCorrect: 2.5, marksWrong: -0.25 },
      ],
    });
  });

  it.each(['sample', 'mock'])(
    'omits the key, the explanation and its formulas from a %s',
    async kind => {
      const paper = await fixtures.createPaper({
        kind,
        sections: [{ questions: [await createQuestionWithFormulas()] }],
      });
      const client = await signInNewStudent();

      const response = await client.get(`/papers/${paper.id}`);

      expect(Object.keys(response.body.formulas)).toEqual(['2x=14']);
      expect(response.text).not.toMatch(/correctIndex|explanation|x=7/);
    },
  );

  it.each([
    ['a draft', { publishedAt: null }],
    ["another class's paper", { classLevel: 7 }],
  ])('returns 404 for %s', async (_name, values) => {
    const paper = await fixtures.createPaper(values);
    const client = await signInNewStudent();

    const response = await client.get(`/papers/${paper.id}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'answers Accept-Encoding "%s" with encoding %s',
    async (accepted, expected) => {
      const paper = await fixtures.createPaper();
      const client = await signInNewStudent();

      const response = await client
        .get(`/papers/${paper.id}`)
        .set('Accept-Encoding', accepted);

      expect(response.headers['content-encoding']).toBe(expected);
      expect(response.body.questions).toHaveLength(10);
    },
  );

  it('serves an edit that was made after the paper was cached', async () => {
    const paper = await fixtures.createPaper();
    const client = await signInNewStudent();
    const author = await signInStaff('author');
    await client.get(`/papers/${paper.id}`);

    await author.put(
      `/admin/papers/${paper.id}/questions/${paper.questions[0].id}`,
      { ...paper.questions[0], text: 'Edited' },
    );
    const { body } = await client.get(`/papers/${paper.id}`);

    expect(body.questions[0].text).toBe('Edited');
  });
});

describe('GET /papers/:id/solutions', () => {
  it("returns a sample paper's keys, explanations and their formulas", async () => {
    const paper = await fixtures.createPaper({
      kind: 'sample',
      sections: [{ questions: [await createQuestionWithFormulas()] }],
    });
    const client = await signInNewStudent();

    const { body } = await client.get(`/papers/${paper.id}/solutions`);

    expect(body.solutions).toEqual([
      {
        questionId: paper.questions[0].id,
        correctIndex: 2,
        explanation: 'So $x=7$.',
      },
    ]);
    expect(Object.keys(body.formulas)).toEqual(['x=7']);
  });

  it.each([
    ['a mock', { kind: 'mock' }],
    ['a draft sample', { kind: 'sample', publishedAt: null }],
  ])('returns 404 for %s', async (_name, values) => {
    const paper = await fixtures.createPaper(values);
    const client = await signInNewStudent();

    const response = await client.get(`/papers/${paper.id}/solutions`);

    expect(response.status).toBe(404);
  });
});

it("serves an option's image at the URL in the paper", async () => {
  const optionImages = [null, await createAttachedImage(await signInStaff())];
  const paper = await fixtures.createPaper({
    sections: [{ questions: [{ optionImages }] }],
  });
  const client = await signInNewStudent();
  const { body } = await client.get(`/papers/${paper.id}`);

  const response = await client.get(
    body.questions[0].optionImages[1].url.replace('/api/v1', ''),
  );

  expect(response).toMatchObject({ status: 200, type: 'image/png' });
});
