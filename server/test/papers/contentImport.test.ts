import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { exams, papers, syllabi } from '../../src/db/schema/index.ts';
import { CONTENT_DIRECTORY } from '../../src/modules/papers/content/contentFiles.ts';
import { importStarterContent } from '../../src/modules/papers/content/importStarterContent.ts';
import { setUpServer } from '../support/setUpServer.ts';

const {
  fixtures,
  clock,
  dependencies: { database },
  signInNewStudent,
} = await setUpServer();

let contentDirectory;

function copyContent(relativePath) {
  return cp(
    path.join(CONTENT_DIRECTORY, relativePath),
    path.join(contentDirectory, relativePath),
    { recursive: true },
  );
}

function importContent() {
  return importStarterContent(database, clock.getNow(), contentDirectory);
}

beforeEach(async () => {
  contentDirectory = await mkdtemp(path.join(tmpdir(), 'padak-content-'));
  await copyContent('exams.json');
  await copyContent('math/class-06');
});

afterEach(() => rm(contentDirectory, { recursive: true }));

it('gives a student a published sample set and mock', async () => {
  await importContent();
  const client = await signInNewStudent();

  const { body } = await client.get('/papers');

  expect(body.items).toMatchObject([
    { kind: 'sample', questionCount: 5, durationMinutes: null },
    { kind: 'mock', questionCount: 15, durationMinutes: 30 },
  ]);
});

it('imports only the content that was added since the last run', async () => {
  await importContent();
  await copyContent('math/class-07');

  expect(await importContent()).toEqual(['math/class-07']);
});

it('imports once when two runs overlap', async () => {
  await Promise.all([importContent(), importContent()]);

  expect(await database.$count(exams)).toBe(8);
  expect(await database.$count(papers)).toBe(2);
});

it("keeps an administrator's edits", async () => {
  await importContent();
  await database.update(papers).set({ title: 'Edited' });
  await database.update(syllabi).set({ sections: [] });

  await importContent();

  expect(await database.select().from(papers)).toMatchObject([
    { title: 'Edited' },
    { title: 'Edited' },
  ]);
  expect(await database.select().from(syllabi)).toMatchObject([
    { sections: [] },
  ]);
});

it('does not restore what an administrator deleted', async () => {
  await importContent();
  await database.delete(papers);
  await database.delete(exams);

  await importContent();

  expect(await database.$count(exams)).toBe(0);
});

it('adds its papers to an exam that an administrator created with the same code', async () => {
  const { id: examId } = await fixtures.createExam({
    code: 'MATH',
    title: 'Our own title',
  });

  await importContent();

  expect(await database.select().from(exams)).toContainEqual(
    expect.objectContaining({ code: 'MATH', title: 'Our own title' }),
  );
  expect(await database.select().from(papers)).toMatchObject([
    { examId },
    { examId },
  ]);
});

it('names an invalid row and imports nothing of its class', async () => {
  await appendFile(
    path.join(contentDirectory, 'math/class-06/mock.csv'),
    'Challenge,,,No options\n',
  );

  await expect(importContent()).rejects.toThrow(/math\/class-06.*Row 17/);
  expect(await database.$count(papers)).toBe(0);
});
