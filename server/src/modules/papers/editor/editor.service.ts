import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../../../db/database.ts';
import {
  exams,
  papers,
  paperSections,
  questions,
  type PaperRow,
} from '../../../db/schema/index.ts';
import { ConflictError, ValidationError } from '../../../http/errors.ts';
import { recordAudit, type Actor } from '../../audit/recordAudit.ts';
import { assertExamHasClass } from '../../exams/exams.service.ts';
import { truncateText } from '../import/fileRows.ts';
import {
  assertNotFrozen,
  changePaper,
  lockPaper,
  type EditorContext,
} from './changePaper.ts';
import { loadAdminPaper, loadCorrectedPaper } from './editor.queries.ts';
import {
  paperSettingsSchema,
  type AdminPaper,
  type PaperSettings,
  type PaperUpdate,
} from './editor.schemas.ts';
import { DEFAULT_SECTION_NAME, replaceSections } from './sections.service.ts';

/** Checks the exam and class, and clears the settings that do not apply to the paper's kind. */
async function validateSettings(
  transaction: Database,
  settings: PaperSettings,
): Promise<PaperSettings> {
  const { examId, classLevel, kind } = settings;
  // FOR SHARE blocks a concurrent deletion of the exam, or a change of its classes.
  const [exam] = await transaction
    .select()
    .from(exams)
    .where(eq(exams.id, examId))
    .for('share');
  if (!exam) {
    throw new ValidationError([
      { field: 'examId', message: `exam ${examId} was not found` },
    ]);
  }
  assertExamHasClass(exam, classLevel, 'classLevel');
  return {
    ...settings,
    durationMinutes: kind === 'mock' ? settings.durationMinutes : null,
    shuffleQuestions: kind === 'exam' && settings.shuffleQuestions,
  };
}

/** Inserts a draft that has no sections yet, and returns its id. */
export async function insertPaper(
  transaction: Database,
  actor: Actor,
  settings: PaperSettings,
): Promise<string> {
  const id = randomUUID();
  const values = await validateSettings(transaction, settings);
  await transaction
    .insert(papers)
    .values({ ...values, id, createdAt: actor.now });
  await recordAudit(transaction, actor, {
    action: 'paper.created',
    targetId: id,
    details: values,
  });
  return id;
}

export function createPaper(
  context: EditorContext,
  settings: PaperSettings,
): Promise<AdminPaper> {
  return runTransaction(context.dependencies.database, async transaction => {
    const paperId = await insertPaper(transaction, context, settings);
    await transaction
      .insert(paperSections)
      .values({ paperId, position: 0, name: DEFAULT_SECTION_NAME });
    return loadAdminPaper(transaction, paperId);
  });
}

export async function duplicatePaper(
  context: EditorContext,
  sourceId: string,
): Promise<AdminPaper> {
  const { database } = context.dependencies;
  const source = await loadCorrectedPaper(database, sourceId);
  const settings = paperSettingsSchema.parse({
    ...source,
    title: `${truncateText(source.title, 110)} (copy)`,
  });

  return runTransaction(database, async transaction => {
    const paperId = await insertPaper(transaction, context, settings);
    for (const section of source.sections) {
      const sectionId = randomUUID();
      await transaction
        .insert(paperSections)
        .values({ ...section, id: sectionId, paperId });
      const copies = source.questions
        .filter(question => question.sectionId === section.id)
        .map(question => ({
          ...question,
          id: randomUUID(),
          paperId,
          sectionId,
        }));
      if (copies.length > 0) {
        await transaction.insert(questions).values(copies);
      }
    }
    return loadAdminPaper(transaction, paperId);
  });
}

/** The values on which existing attempts depend. Titles, section names and advice are not among them. */
function listScoringValues(paper: PaperUpdate): unknown[] {
  return [
    paper.marksCorrect,
    paper.marksWrong,
    paper.durationMinutes,
    paper.shuffleQuestions,
    paper.sections.map(({ id, marksCorrect, marksWrong }) => [
      id,
      marksCorrect,
      marksWrong,
    ]),
  ];
}

function assertNotScheduled(paper: PaperRow): void {
  if (paper.sessionId) {
    throw new ConflictError(
      'paper_scheduled',
      `paper ${paper.id} belongs to session ${paper.sessionId}`,
    );
  }
}

function assertUnusedDraft(paper: PaperRow): void {
  assertNotFrozen(paper);
  assertNotScheduled(paper);
  if (paper.publishedAt) {
    throw new ConflictError(
      'paper_published',
      `paper ${paper.id} is published`,
    );
  }
}

export function updatePaper(
  context: EditorContext,
  paperId: string,
  update: PaperUpdate,
): Promise<AdminPaper> {
  const { settingsVersion, sections, ...settings } = update;
  return changePaper(
    context,
    paperId,
    { action: 'paper.updated', details: { ...settings, sections } },
    async (transaction, paper) => {
      if (settingsVersion !== paper.settingsVersion) {
        throw new ConflictError(
          'edit_conflict',
          `settingsVersion ${settingsVersion} is not the current ${paper.settingsVersion}`,
        );
      }
      const values = await validateSettings(transaction, settings);
      if (
        values.examId !== paper.examId ||
        values.classLevel !== paper.classLevel ||
        values.kind !== paper.kind
      ) {
        assertUnusedDraft(paper);
      }
      if (
        !isDeepStrictEqual(listScoringValues(update), listScoringValues(paper))
      ) {
        assertNotFrozen(paper);
      }
      await transaction
        .update(papers)
        .set({ ...values, settingsVersion: settingsVersion + 1 })
        .where(eq(papers.id, paperId));
      await replaceSections(transaction, paper, sections);
    },
  );
}

export function publishPaper(
  context: EditorContext,
  paperId: string,
): Promise<AdminPaper> {
  return changePaper(
    context,
    paperId,
    { action: 'paper.published' },
    async (transaction, paper) => {
      await transaction
        .update(papers)
        .set({ publishedAt: paper.publishedAt ?? context.now })
        .where(eq(papers.id, paperId));
    },
  );
}

export function unpublishPaper(
  context: EditorContext,
  paperId: string,
): Promise<AdminPaper> {
  return changePaper(
    context,
    paperId,
    { action: 'paper.unpublished' },
    async (transaction, paper) => {
      assertNotScheduled(paper);
      await transaction
        .update(papers)
        .set({ publishedAt: null })
        .where(eq(papers.id, paperId));
    },
  );
}

export function deletePaper(
  context: EditorContext,
  paperId: string,
): Promise<void> {
  return runTransaction(context.dependencies.database, async transaction => {
    const paper = await lockPaper(transaction, paperId);
    assertUnusedDraft(paper);
    await transaction.delete(papers).where(eq(papers.id, paperId));
    await recordAudit(transaction, context, {
      action: 'paper.deleted',
      targetId: paperId,
      details: { title: paper.title, questionCount: paper.questionCount },
    });
  });
}
