import { describe, expect, it, vi } from 'vitest';
import { paperSchema } from '../../src/modules/papers/papers.schemas.ts';
import { renderFormulas } from '../../src/modules/papers/tex/formulas.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { createSvg, startAttempt, uploadImage } from './paperHelpers.ts';

const {
  fixtures,
  signInStudent,
  signInNewStudent,
  signInStaff,
  anonymousClient,
} = await setUpServer();

async function createAttachedImage() {
  const { body } = await uploadImage(await signInStaff(), createSvg());
  return { ...body, description: 'A circle' };
}

async function createEnrolledStudent(question = {}) {
  const { session, paper } = await fixtures.createScheduledExam({
    paper: { sections: [{ questions: [question] }] },
  });
  const student = await fixtures.createStudent();
  const enrolment = await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  return {
    student,
    paper,
    enrolmentId: enrolment.id,
    client: await signInStudent(student),
  };
}

async function createQuestionWithFormulas() {
  return {
    text: 'Solve $2x=14$.',
    explanation: 'So $x=7$.',
    correctIndex: 2,
    formulas: await renderFormulas('$2x=14$ $x=7$'),
  };
}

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
    const { client } = await createEnrolledStudent();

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

describe('an exam paper', () => {
  it.each(['/papers/ID', '/papers/ID/solutions', '/attempts/ID/paper'])(
    'is not served by %s, even during the attempt',
    async path => {
      const { client, paper, enrolmentId } = await createEnrolledStudent();
      await startAttempt(client, { enrolmentId });

      const response = await client.get(path.replace('ID', paper.id));

      expect(response.status).toBe(404);
    },
  );

  it("is served through the student's attempt, without keys", async () => {
    const { client, enrolmentId } = await createEnrolledStudent(
      await createQuestionWithFormulas(),
    );
    const attempt = await startAttempt(client, { enrolmentId });

    const response = await client.get(`/attempts/${attempt.body.id}/paper`);

    expect(response.body.questions[0].text).toBe('Solve $2x=14$.');
    expect(response.text).not.toMatch(/correctIndex|explanation|x=7/);
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it("is not served through a sibling's attempt", async () => {
    const { client, student, enrolmentId } = await createEnrolledStudent();
    const attempt = await startAttempt(client, { enrolmentId });
    const sibling = await signInNewStudent({ accountId: student.accountId });

    const response = await sibling.get(`/attempts/${attempt.body.id}/paper`);

    expect(response.status).toBe(404);
  });

  it('is built once for a burst of requests', async () => {
    const { client, enrolmentId } = await createEnrolledStudent();
    const attempt = await startAttempt(client, { enrolmentId });
    const parsePaper = vi.spyOn(paperSchema, 'parse');

    const responses = await Promise.all(
      Array.from({ length: 30 }, () =>
        client.get(`/attempts/${attempt.body.id}/paper`),
      ),
    );

    expect(new Set(responses.map(response => response.text)).size).toBe(1);
    expect(parsePaper).toHaveBeenCalledTimes(1);
    parsePaper.mockRestore();
  });
});

describe('GET /papers/:id/images/:imageId', () => {
  it("serves an option's image at the URL in the paper", async () => {
    const optionImages = [null, await createAttachedImage()];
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

  it("serves an exam's image only after the student's own start", async () => {
    const image = await createAttachedImage();
    const { client, paper, enrolmentId } = await createEnrolledStudent({
      image,
    });
    const otherClient = await signInNewStudent();
    const path = `/papers/${paper.id}/images/${image.id}`;

    expect((await client.get(path)).status).toBe(404);
    await startAttempt(client, { enrolmentId });
    expect((await client.get(path)).status).toBe(200);
    expect((await otherClient.get(path)).status).toBe(404);
    expect((await anonymousClient.get(path)).status).toBe(401);
  });

  it("does not serve an exam's image under a mock's URL", async () => {
    const image = await createAttachedImage();
    const { client } = await createEnrolledStudent({ image });
    const mock = await fixtures.createPaper();

    const response = await client.get(`/papers/${mock.id}/images/${image.id}`);

    expect(response.status).toBe(404);
  });
});
