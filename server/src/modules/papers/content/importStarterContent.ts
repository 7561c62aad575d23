import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import {
  contentImports,
  exams,
  papers,
  syllabi,
} from '../../../db/schema/index.ts';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { ExamInput } from '../../exams/exams.schemas.ts';
import { assertPublishable } from '../editor/changePaper.ts';
import { loadAdminPaper } from '../editor/editor.queries.ts';
import { insertPaper } from '../editor/editor.service.ts';
import { replaceSections } from '../editor/sections.service.ts';
import { createImageRow, insertImage } from '../images/images.service.ts';
import { appendQuestions } from '../import/appendQuestions.ts';
import { prepareImport } from '../import/import.service.ts';
import type { ImportOptions } from '../import/importRequest.schemas.ts';
import { loadStoredPaper } from '../papers.queries.ts';
import {
  CONTENT_DIRECTORY,
  listClassContent,
  readExamDefinitions,
  readFigures,
  readManifest,
  readSourceFile,
  type ClassContent,
} from './contentFiles.ts';

// Rasterizing the figures is most of an import's work, and runs on libuv's four threads.
const IMPORT_CONCURRENCY = 4;

const STARTER_PAPERS = [
  { kind: 'sample', title: 'Sample questions' },
  { kind: 'mock', title: 'Mock test 1' },
] as const;

async function importExam(
  transaction: Database,
  definition: ExamInput,
  now: Date,
): Promise<void> {
  const [exam] = await transaction
    .insert(exams)
    .values(definition)
    .onConflictDoNothing()
    .returning();
  if (exam) {
    await recordAudit(
      transaction,
      { staff: null, now },
      { action: 'exam.created', targetId: exam.id, details: definition },
    );
  }
}

async function importFigures(
  transaction: Database,
  content: ClassContent,
): Promise<ImportOptions['images']> {
  const figures = await Promise.all(
    (await readFigures(content)).map(async ({ fileName, bytes }) => ({
      fileName,
      image: await createImageRow(bytes),
    })),
  );
  // In id order, so that concurrent imports that share figures cannot deadlock.
  figures.sort((first, second) =>
    first.image.id.localeCompare(second.image.id),
  );
  for (const { image } of figures) {
    await insertImage(transaction, image);
  }
  return figures.map(({ fileName, image }) => ({ fileName, id: image.id }));
}

async function importClassContent(
  transaction: Database,
  examId: string,
  content: ClassContent,
  now: Date,
): Promise<void> {
  const { classLevel, directory } = content;
  const { syllabus, sections, ...settings } = await readManifest(content);
  await transaction
    .insert(syllabi)
    .values({ examId, classLevel, sections: syllabus })
    .onConflictDoNothing();
  const images = await importFigures(transaction, content);

  for (const { kind, title } of STARTER_PAPERS) {
    const source = await readSourceFile(directory, `${kind}.csv`);
    const questions = await prepareImport(transaction, source, { images });
    const id = await insertPaper(
      transaction,
      { staff: null, now },
      { ...settings, examId, classLevel, kind, title, shuffleQuestions: false },
    );
    await replaceSections(
      transaction,
      await loadStoredPaper(transaction, id),
      sections,
    );
    await appendQuestions(
      transaction,
      await loadStoredPaper(transaction, id),
      questions,
    );
    assertPublishable(await loadAdminPaper(transaction, id));
    await transaction
      .update(papers)
      .set({ publishedAt: now })
      .where(eq(papers.id, id));
  }
}

/**
 * Imports the exams, syllabi, sample sets and mocks that were never imported before, and returns their keys.
 * Nothing is imported twice, so an administrator's edits and deletions are permanent.
 */
export async function importStarterContent(
  database: PooledDatabase,
  now: Date,
  contentDirectory = CONTENT_DIRECTORY,
): Promise<string[]> {
  const previousImports = await database.select().from(contentImports);
  const importedKeys: string[] = [];

  async function importOnce(
    key: string,
    runImport: (transaction: Database) => Promise<void>,
  ): Promise<void> {
    if (previousImports.some(row => row.key === key)) {
      return;
    }
    await runTransaction(database, async transaction => {
      // A concurrent import of the same key blocks this insert until it commits.
      const insertedRows = await transaction
        .insert(contentImports)
        .values({ key, importedAt: now })
        .onConflictDoNothing()
        .returning();
      if (insertedRows.length > 0) {
        await runImport(transaction);
        importedKeys.push(key);
      }
    }).catch((error: Error) => {
      throw new Error(`content ${key} was not imported: ${error.message}`, {
        cause: error,
      });
    });
  }

  const classImports: (() => Promise<void>)[] = [];
  for (const definition of await readExamDefinitions(contentDirectory)) {
    await importOnce(definition.code.toLowerCase(), transaction =>
      importExam(transaction, definition, now),
    );
    const [exam] = await database
      .select()
      .from(exams)
      .where(eq(exams.code, definition.code));
    if (!exam) {
      continue;
    }
    for (const content of listClassContent(contentDirectory, exam)) {
      classImports.push(() =>
        importOnce(content.key, transaction =>
          importClassContent(transaction, exam.id, content, now),
        ),
      );
    }
  }
  await pLimit(IMPORT_CONCURRENCY).map(classImports, runImport => runImport());
  return importedKeys.sort();
}
