import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { createSvg, uploadImage } from './paperHelpers.ts';

const { fixtures, clock, signInStaff } = await setUpServer();

const HEADER = 'Section,Question,A,B,Answer,Image,Image description';
const VALID_ROW = 'Algebra,Find $x^2$.,4,9,B,,';
const INVALID_ROW = 'Algebra,No key,4,9,,,';
const IMAGE_ROW =
  'Shapes,Name it.,Circle,Square,A,figures/Circle.svg,A round shape';

async function sendFile(path, lines, fields = {}) {
  const author = await signInStaff('author');
  const request = author
    .post(path)
    .attach('file', Buffer.from(lines.join('\n')), 'questions.csv');
  Object.entries(fields).forEach(([name, value]) =>
    request.field(name, JSON.stringify(value)),
  );
  return request;
}

async function createSettings() {
  const exam = await fixtures.createExam();
  return {
    examId: exam.id,
    kind: 'exam',
    classLevel: 6,
    title: 'Imported',
    marksCorrect: 1,
    marksWrong: 0,
  };
}

async function importFile(lines, options = {}, paperId?) {
  const target = paperId ? { paperId } : { newPaper: await createSettings() };
  return sendFile('/admin/question-imports', lines, { options, target });
}

async function countPapers() {
  const author = await signInStaff('author');
  return (await author.get('/admin/papers')).body.items.length;
}

async function importFileWithImage() {
  const { body: image } = await uploadImage(await signInStaff(), createSvg());
  return importFile([HEADER, VALID_ROW, IMAGE_ROW], {
    images: [{ fileName: 'circle.svg', id: image.id }],
  });
}

describe('preview', () => {
  it("reports each row's outcome and saves nothing", async () => {
    const { body } = await sendFile('/admin/question-imports/preview', [
      HEADER,
      VALID_ROW,
      INVALID_ROW,
      IMAGE_ROW,
    ]);

    expect(body).toMatchObject({
      format: 'csv',
      keyConvention: 'letter',
      missingImageNames: ['figures/Circle.svg'],
      rows: [
        {
          row: 2,
          error: null,
          question: { section: 'Algebra', correctIndex: 1 },
        },
        { row: 3, error: 'The answer is missing.' },
        {
          row: 4,
          error: 'The image "figures/Circle.svg" has not been uploaded.',
        },
      ],
    });
    expect(await countPapers()).toBe(0);
  });

  it('names an options field that is not JSON', async () => {
    const author = await signInStaff('author');

    const response = await author
      .post('/admin/question-imports/preview')
      .attach('file', Buffer.from(HEADER), 'a.csv')
      .field('options', '{');

    expect(response).toMatchObject({
      status: 400,
      body: { errors: [{ field: 'options' }] },
    });
  });

  it('returns 413 for a file over 5 MB', async () => {
    const response = await sendFile('/admin/question-imports/preview', [
      'a'.repeat(5 * 1024 * 1024 + 1),
    ]);

    expect(response.status).toBe(413);
  });
});

describe('import', () => {
  it('creates a draft with the sections, formulas and images of the file', async () => {
    const { body } = await importFileWithImage();

    expect(body).toMatchObject({
      publishedAt: null,
      sections: [{ name: 'Algebra' }, { name: 'Shapes' }],
      questions: [
        { correctIndex: 1 },
        { image: { width: 100, description: 'A round shape' } },
      ],
    });
    expect(Object.keys(body.formulas)).toEqual(['x^2']);
  });

  it("audits an import into a new paper with the paper's title", async () => {
    await importFile([HEADER, VALID_ROW]);
    const administrator = await signInStaff();

    const { body } = await administrator.get(
      '/admin/audit-entries?action=paper.questionsImported',
    );

    expect(body.items).toMatchObject([
      { details: { title: 'Imported', questionCount: 1 } },
    ]);
  });

  it('saves nothing when one row is invalid', async () => {
    const { body } = await importFile([HEADER, VALID_ROW, INVALID_ROW]);

    expect(body.errors).toEqual([
      { field: 'file', message: 'Row 3: The answer is missing.' },
    ]);
    expect(await countPapers()).toBe(0);
  });

  it('saves nothing when the save fails after the paper was inserted', async () => {
    const rows = Array.from(
      { length: 21 },
      (_, index) => `Part ${index},Which?,4,9,B,,`,
    );

    const { body } = await importFile([HEADER, ...rows]);

    expect(body.code).toBe('too_many_sections');
    expect(await countPapers()).toBe(0);
  });

  it('leaves out invalid rows on request', async () => {
    const { body } = await importFile([HEADER, VALID_ROW, INVALID_ROW], {
      skipInvalidRows: true,
    });

    expect(body.questionCount).toBe(1);
  });

  it('refuses an ambiguous key, even when invalid rows may be skipped', async () => {
    const { body } = await importFile(
      ['Question,A,B,C,Answer', 'Carbon?,C,Ca,Co,C'],
      { skipInvalidRows: true },
    );

    expect(body.detail).toContain('The answers are ambiguous');
  });

  it('saves 2,000 questions', async () => {
    const { body } = await importFile([
      HEADER,
      ...Array(2000).fill('Algebra,Which?,4,9,B,,'),
    ]);

    expect(body.questionCount).toBe(2000);
  });

  it('appends to the section of the same name, ignoring case', async () => {
    const paper = await fixtures.createPaper({
      sections: [{ name: 'ALGEBRA', questions: [{ text: 'Existing' }] }],
    });

    const { body } = await importFile([HEADER, VALID_ROW], {}, paper.id);

    expect(body).toMatchObject({
      sections: [{ name: 'ALGEBRA' }],
      questions: [{ text: 'Existing' }, { text: 'Find $x^2$.' }],
    });
  });

  it("replaces a new paper's unused default section", async () => {
    const author = await signInStaff('author');
    const { body: paper } = await author.post(
      '/admin/papers',
      await createSettings(),
    );

    const { body } = await importFile([HEADER, VALID_ROW], {}, paper.id);

    expect(body.sections).toMatchObject([{ name: 'Algebra' }]);
  });

  it('refuses a frozen paper', async () => {
    const paper = await fixtures.createPaper({ frozenAt: clock.getNow() });

    const { body } = await importFile([HEADER, VALID_ROW], {}, paper.id);

    expect(body.code).toBe('paper_frozen');
  });
});

describe('export', () => {
  async function exportPaper(paperId, format) {
    const author = await signInStaff('author');
    return author.get(`/admin/papers/${paperId}/export?format=${format}`);
  }

  it('round-trips a paper with its images', async () => {
    const { body: original } = await importFileWithImage();
    const exported = await exportPaper(original.id, 'csv');

    const { body: copy } = await importFile([exported.text]);

    expect(copy.questions[1].image).toEqual(original.questions[1].image);
    expect((await exportPaper(copy.id, 'csv')).text).toBe(exported.text);
  });

  it('refuses a format that would lose the images', async () => {
    const { body: paper } = await importFileWithImage();

    expect((await exportPaper(paper.id, 'gift')).body.code).toBe(
      'format_has_no_images',
    );
  });

  it('derives a safe file name from the title', async () => {
    const paper = await fixtures.createPaper({ title: '../"Mock"\r\n1' });

    const { headers } = await exportPaper(paper.id, 'csv');

    expect(headers['content-disposition']).toMatch(
      /^attachment; filename="?Mock-1\.csv"?$/,
    );
  });
});
