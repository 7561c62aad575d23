import { describe, expect, it } from 'vitest';
import { auditEntries, keyCorrections } from '../../src/db/schema/index.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { openPaper } from './paperHelpers.ts';

const server = await setUpServer();
const { fixtures, clock, dependencies, signInStaff } = server;

const SETTINGS = {
  kind: 'mock',
  classLevel: 6,
  title: 'Practice',
  marksCorrect: 1,
  marksWrong: -0.25,
  durationMinutes: 30,
};

describe('creating and listing', () => {
  it('creates a draft with one section', async () => {
    const exam = await fixtures.createExam();
    const author = await signInStaff('author');

    const response = await author.post('/admin/papers', {
      ...SETTINGS,
      examId: exam.id,
    });

    expect(response).toMatchObject({
      status: 201,
      body: {
        ...SETTINGS,
        publishedAt: null,
        sections: [{ name: 'General' }],
        questions: [],
      },
    });
  });

  it.each([
    ['classLevel', 4],
    ['marksCorrect', 0],
    ['marksWrong', 1],
    ['marksWrong', -0.333],
    ['title', ' '],
    ['examId', '00000000-0000-4000-8000-000000000000'],
  ])('rejects %s %j', async (field, value) => {
    const exam = await fixtures.createExam({ minClass: 5 });
    const author = await signInStaff('author');

    const response = await author.post('/admin/papers', {
      ...SETTINGS,
      examId: exam.id,
      [field]: value,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });

  it.each(['status=draft', 'kind=sample', 'classLevel=3', 'search=100%25'])(
    'filters the list by %s',
    async query => {
      await fixtures.createPaper({ title: '100 questions' });
      const { author } = await openPaper(server, {
        title: '100% fun',
        kind: 'sample',
        classLevel: 3,
      });

      const { body } = await author.get(`/admin/papers?${query}`);

      expect(body.items).toMatchObject([
        { title: '100% fun', questionCount: 10 },
      ]);
    },
  );
});

describe('settings and sections', () => {
  it('reorders, renames and adds sections', async () => {
    const { author, path, paper } = await openPaper(server, {
      sections: [
        { questions: [{ text: 'First' }] },
        { questions: [{ text: 'Second' }] },
      ],
    });
    const sections = [
      { ...paper.sections[1], name: 'Challenge', marksCorrect: 3 },
      paper.sections[0],
      { name: 'New' },
    ];

    const { body } = await author.put(path, { ...paper, sections });

    expect(body).toMatchObject({
      maxScore: 4,
      sections: [{ name: 'Challenge' }, { name: 'Section 1' }, { name: 'New' }],
      questions: [{ text: 'Second' }, { text: 'First' }],
    });
  });

  it('refuses to remove a section that has questions', async () => {
    const { author, path, paper } = await openPaper(server);

    const response = await author.put(path, {
      ...paper,
      sections: [{ name: 'Other' }],
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'section_not_empty' },
    });
  });

  it("rejects another paper's section", async () => {
    const { author, path, paper } = await openPaper(server);
    const other = await openPaper(server, {
      sections: [{ name: 'Other', questions: 1 }],
    });

    const response = await author.put(path, {
      ...paper,
      sections: [...paper.sections, ...other.paper.sections],
    });

    expect(response.body.errors).toMatchObject([{ field: 'sections.1.id' }]);
  });

  it("refuses settings that would overwrite someone else's", async () => {
    const { author, path, paper } = await openPaper(server);
    await author.put(path, { ...paper, title: 'First edit' });

    const response = await author.put(path, { ...paper, marksCorrect: 2 });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict' },
    });
  });

  it('refuses to turn a published exam paper into a sample', async () => {
    const { author, path, paper } = await openPaper(server, {
      kind: 'exam',
      publishedAt: clock.getNow(),
    });

    const response = await author.put(path, { ...paper, kind: 'sample' });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'paper_published' },
    });
  });
});

describe('duplicating and deleting', () => {
  it('copies a frozen exam paper to an unscheduled draft with the corrected key', async () => {
    const { paper } = await fixtures.createScheduledExam({
      paper: {
        frozenAt: clock.getNow(),
        sections: [{ advice: 'Practise.', questions: 2 }],
      },
    });
    await dependencies.database.insert(keyCorrections).values({
      questionId: paper.questions[1].id,
      rule: 'acceptOptions',
      acceptedIndexes: [3],
      reason: 'Wrong key',
      correctedAt: clock.getNow(),
    });
    const author = await signInStaff('author');

    const { body } = await author.post(`/admin/papers/${paper.id}/duplicate`);

    expect(body).toMatchObject({
      title: 'Main paper (copy)',
      publishedAt: null,
      frozenAt: null,
      sessionId: null,
      sections: [{ advice: 'Practise.' }],
      questions: [{ correctIndex: 0 }, { correctIndex: 3 }],
    });
  });

  it('deletes a draft', async () => {
    const { author, path } = await openPaper(server);

    await author.delete(path);

    expect((await author.get(path)).status).toBe(404);
  });

  it('refuses to delete a published paper', async () => {
    const { author, path } = await openPaper(server, {
      publishedAt: clock.getNow(),
    });

    expect((await author.delete(path)).body.code).toBe('paper_published');
  });
});

it('audits every change and every export', async () => {
  const { author, path, paper } = await openPaper(server);
  const [question] = paper.questions;
  const questionPath = `${path}/questions/${question.id}`;

  await author.put(path, paper);
  await author.post(`${path}/questions`, question);
  await author.put(questionPath, question);
  await author.post(`${questionPath}/move`, {
    sectionId: question.sectionId,
    index: 1,
  });
  await author.delete(`${questionPath}?version=2`);
  await author.post(`${path}/publish`);
  await author.post(`${path}/unpublish`);
  await author.get(`${path}/export?format=csv`);
  await author.post(`${path}/duplicate`);
  await author.delete(path);

  const entries = await dependencies.database
    .select()
    .from(auditEntries)
    .orderBy(auditEntries.id);
  expect(entries.map(entry => entry.action)).toEqual([
    'paper.updated',
    'paper.questionAdded',
    'paper.questionUpdated',
    'paper.questionMoved',
    'paper.questionDeleted',
    'paper.published',
    'paper.unpublished',
    'paper.exported',
    'paper.created',
    'paper.deleted',
  ]);
});
