import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.ts';
import { questions } from '../../src/db/schema/index.ts';
import { lockPaper } from '../../src/modules/papers/editor/changePaper.ts';
import { freezePaper } from '../../src/modules/papers/paperFreeze.ts';
import { waitForBlockedConnections } from '../support/blockedConnections.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { createSvg, openPaper, uploadImage } from './paperHelpers.ts';

const server = await setUpServer();
const { clock, signInNewStudent } = server;
const { database } = server.dependencies;

async function openFirstQuestion() {
  const { author, path, paper } = await openPaper(server, {
    publishedAt: clock.getNow(),
    sections: [
      { questions: [{ text: 'One' }, { text: 'Two' }, { text: 'Three' }] },
      { questions: [{ text: 'Four' }] },
    ],
  });
  const [question] = paper.questions;
  return {
    author,
    path,
    paper,
    question,
    questionPath: `${path}/questions/${question.id}`,
  };
}

async function startMock(paperId) {
  const client = await signInNewStudent();
  return client.post('/attempts', {
    id: randomUUID(),
    deviceId: 'phone',
    paperId,
  });
}

function listTexts(paper) {
  return paper.questions.map(question => question.text);
}

describe('editing', () => {
  it('appends a question to its section and renders its TeX', async () => {
    const { author, path, question } = await openFirstQuestion();

    const { body } = await author.post(`${path}/questions`, {
      ...question,
      text: 'Find $x^2$.',
    });

    expect(listTexts(body)).toEqual([
      'One',
      'Two',
      'Three',
      'Find $x^2$.',
      'Four',
    ]);
    expect(Object.keys(body.formulas)).toEqual(['x^2']);
  });

  it('accepts an option that is only an image', async () => {
    const { author, question, questionPath } = await openFirstQuestion();
    const { body: image } = await uploadImage(author, createSvg());

    const { body } = await author.put(questionPath, {
      ...question,
      options: ['', 'None'],
      optionImages: [{ id: image.id, description: 'A circle' }],
    });

    expect(body.questions[0].optionImages).toEqual([
      { id: image.id, width: 100, height: 60, description: 'A circle' },
      null,
    ]);
  });

  it.each([
    ['text', { text: ' ' }],
    ['options', { options: ['only'] }],
    ['options.1', { options: ['a', ''] }],
    ['options.0', { options: ['$\\href{x}{y}$', 'b'] }],
    ['explanation', { explanation: '$\\frac{1}$' }],
    ['correctIndex', { options: ['a', 'b'], correctIndex: 2 }],
    ['image', { image: { id: 'a'.repeat(64), description: 'Unknown' } }],
  ])('rejects an invalid %s', async (field, values) => {
    const { author, question, questionPath } = await openFirstQuestion();

    const response = await author.put(questionPath, { ...question, ...values });

    expect(response).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });

  it.each([
    [0, 1, ['Two', 'One', 'Three', 'Four']],
    [1, 0, ['Two', 'Three', 'One', 'Four']],
    [1, 99, ['Two', 'Three', 'Four', 'One']],
  ])(
    'moves a question to section %i, index %i',
    async (sectionIndex, index, expectedTexts) => {
      const { author, paper, questionPath } = await openFirstQuestion();

      const { body } = await author.post(`${questionPath}/move`, {
        sectionId: paper.sections[sectionIndex].id,
        index,
      });

      expect(listTexts(body)).toEqual(expectedTexts);
    },
  );

  it("returns 404 for another paper's question", async () => {
    const { author, path } = await openFirstQuestion();
    const { question } = await openFirstQuestion();

    const response = await author.put(
      `${path}/questions/${question.id}`,
      question,
    );

    expect(response.status).toBe(404);
  });
});

describe('concurrent edits', () => {
  it('saves one of two edits of the same question and refuses the other', async () => {
    const { author, question, questionPath } = await openFirstQuestion();

    const responses = await Promise.all(
      ['Mine', 'Yours'].map(text =>
        author.put(questionPath, { ...question, text }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it('saves edits of different questions', async () => {
    const { author, path, paper } = await openFirstQuestion();

    await Promise.all(
      paper.questions.map(question =>
        author.put(`${path}/questions/${question.id}`, {
          ...question,
          text: `${question.text}!`,
        }),
      ),
    );

    expect(listTexts((await author.get(path)).body)).toEqual([
      'One!',
      'Two!',
      'Three!',
      'Four!',
    ]);
  });

  it('refuses to delete a question that someone else has changed', async () => {
    const { author, question, questionPath } = await openFirstQuestion();
    await author.put(questionPath, { ...question, text: 'Improved' });

    const response = await author.delete(`${questionPath}?version=1`);

    expect(response.body.code).toBe('edit_conflict');
  });
});

describe('the first attempt', () => {
  it('freezes the questions, their order and the marks', async () => {
    const { author, path, paper, question, questionPath } =
      await openFirstQuestion();
    await startMock(paper.id);

    const responses = await Promise.all([
      author.post(`${path}/questions`, question),
      author.put(questionPath, question),
      author.delete(`${questionPath}?version=1`),
      author.post(`${questionPath}/move`, {
        sectionId: question.sectionId,
        index: 1,
      }),
      author.put(path, { ...paper, marksCorrect: 2 }),
      author.put(path, { ...paper, sections: paper.sections.toReversed() }),
      author.delete(path),
    ]);

    expect(responses.map(response => response.body.code)).toEqual(
      Array(7).fill('paper_frozen'),
    );
  });

  it('leaves the title and the advice editable', async () => {
    const { author, path, paper } = await openFirstQuestion();
    await startMock(paper.id);
    const sections = paper.sections.map(section => ({
      ...section,
      advice: 'Draw it.',
    }));

    const { body } = await author.put(path, {
      ...paper,
      title: 'Renamed',
      sections,
    });

    expect(body).toMatchObject({
      title: 'Renamed',
      sections: [{ advice: 'Draw it.' }, { advice: 'Draw it.' }],
    });
  });

  it('refuses an edit that arrives while the start is uncommitted', async () => {
    const { author, paper, question, questionPath } = await openFirstQuestion();

    const { pendingEdit } = await runTransaction(
      database,
      async transaction => {
        await freezePaper(transaction, paper.id, clock.getNow());
        const request = Promise.resolve(author.put(questionPath, question));
        await waitForBlockedConnections(database, 1);
        return { pendingEdit: request };
      },
    );

    expect((await pendingEdit).body.code).toBe('paper_frozen');
  });

  it('includes an edit that was uncommitted when the start arrived', async () => {
    const { paper, question } = await openFirstQuestion();

    const { pendingStart } = await runTransaction(
      database,
      async transaction => {
        await lockPaper(transaction, paper.id);
        await transaction.insert(questions).values({
          ...question,
          id: undefined,
          paperId: paper.id,
          position: 3,
        });
        const request = startMock(paper.id);
        await waitForBlockedConnections(database, 1);
        return { pendingStart: request };
      },
    );

    expect((await pendingStart).body.questionOrder).toHaveLength(5);
  });
});
