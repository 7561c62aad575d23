import { and, eq, ne, notBetween, type SQL } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  exams,
  examSessions,
  papers,
  syllabi,
  type ExamRow,
} from '../../db/schema/index.ts';
import {
  ConflictError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import type { ExamInput, Syllabus } from './exams.schemas.ts';

export function listExams(database: Database): Promise<ExamRow[]> {
  return database.select().from(exams).orderBy(exams.displayOrder);
}

export async function loadExam(
  database: Database,
  examId: string,
): Promise<ExamRow> {
  const [exam] = await database
    .select()
    .from(exams)
    .where(eq(exams.id, examId));
  if (!exam) {
    throw new NotFoundError('exam', examId);
  }
  return exam;
}

export function isClassEligible(
  { minClass, maxClass }: ExamRow,
  classLevel: number,
): boolean {
  return minClass <= classLevel && classLevel <= maxClass;
}

export function assertExamHasClass(
  exam: ExamRow,
  classLevel: number,
  field: string,
): void {
  if (!isClassEligible(exam, classLevel)) {
    throw new ValidationError([
      {
        field,
        message: `classLevel ${classLevel} is outside ${exam.minClass}..${exam.maxClass}`,
      },
    ]);
  }
}

async function assertCodeUnused(
  database: Database,
  code: string,
  ownExamId?: string,
): Promise<void> {
  const otherExamCount = await database.$count(
    exams,
    and(eq(exams.code, code), ownExamId ? ne(exams.id, ownExamId) : undefined),
  );
  if (otherExamCount > 0) {
    throw new ConflictError(
      'exam_code_taken',
      `code ${code} belongs to another exam`,
    );
  }
}

/** Counts the exam's papers and sessions; with `keptClasses`, only those outside that range. */
async function countDependents(
  database: Database,
  examId: string,
  keptClasses?: Pick<ExamRow, 'minClass' | 'maxClass'>,
): Promise<number> {
  const buildFilter = (
    table: typeof papers | typeof examSessions,
  ): SQL | undefined =>
    and(
      eq(table.examId, examId),
      keptClasses &&
        notBetween(
          table.classLevel,
          keptClasses.minClass,
          keptClasses.maxClass,
        ),
    );
  return (
    (await database.$count(papers, buildFilter(papers))) +
    (await database.$count(examSessions, buildFilter(examSessions)))
  );
}

export function createExam(
  database: PooledDatabase,
  actor: Actor,
  input: ExamInput,
): Promise<ExamRow> {
  return runTransaction(database, async transaction => {
    await assertCodeUnused(transaction, input.code);
    const exam = getFirstRow(
      await transaction.insert(exams).values(input).returning(),
    );
    await recordAudit(transaction, actor, {
      action: 'exam.created',
      targetId: exam.id,
      details: input,
    });
    return exam;
  });
}

export function updateExam(
  database: PooledDatabase,
  actor: Actor,
  examId: string,
  input: ExamInput,
): Promise<ExamRow> {
  return runTransaction(database, async transaction => {
    await loadExam(transaction, examId);
    await assertCodeUnused(transaction, input.code, examId);
    if ((await countDependents(transaction, examId, input)) > 0) {
      throw new ConflictError(
        'exam_classes_in_use',
        `exam ${examId} has papers or sessions outside ${input.minClass}..${input.maxClass}`,
      );
    }
    await recordAudit(transaction, actor, {
      action: 'exam.updated',
      targetId: examId,
      details: input,
    });
    return getFirstRow(
      await transaction
        .update(exams)
        .set(input)
        .where(eq(exams.id, examId))
        .returning(),
    );
  });
}

export function deleteExam(
  database: PooledDatabase,
  actor: Actor,
  examId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const { code, title } = await loadExam(transaction, examId);
    if ((await countDependents(transaction, examId)) > 0) {
      throw new ConflictError(
        'exam_in_use',
        `exam ${examId} has papers or sessions`,
      );
    }
    await transaction.delete(exams).where(eq(exams.id, examId));
    await recordAudit(transaction, actor, {
      action: 'exam.deleted',
      targetId: examId,
      details: { code, title },
    });
  });
}

export async function listSyllabi(
  database: Database,
  examId: string,
): Promise<Syllabus[]> {
  await loadExam(database, examId);
  return database
    .select()
    .from(syllabi)
    .where(eq(syllabi.examId, examId))
    .orderBy(syllabi.classLevel);
}

/** A syllabus that has not been written has no sections. */
export async function loadSyllabus(
  database: Database,
  examId: string,
  classLevel: number,
): Promise<Syllabus> {
  const examSyllabi = await listSyllabi(database, examId);
  return (
    examSyllabi.find(syllabus => syllabus.classLevel === classLevel) ?? {
      examId,
      classLevel,
      sections: [],
    }
  );
}

export function saveSyllabus(
  database: PooledDatabase,
  actor: Actor,
  syllabus: Syllabus,
): Promise<Syllabus> {
  const { examId, classLevel, sections } = syllabus;
  return runTransaction(database, async transaction => {
    const exam = await loadExam(transaction, examId);
    assertExamHasClass(exam, classLevel, 'classLevel');
    await transaction
      .insert(syllabi)
      .values(syllabus)
      .onConflictDoUpdate({
        target: [syllabi.examId, syllabi.classLevel],
        set: { sections },
      });
    await recordAudit(transaction, actor, {
      action: 'syllabus.saved',
      targetId: examId,
      details: { title: exam.title, classLevel },
    });
    return syllabus;
  });
}
