import { and, asc, desc, eq, ilike, isNotNull, isNull, sql } from 'drizzle-orm';
import {
  getFirstRow,
  queryRows,
  runReadOnlyTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import {
  exams,
  papers,
  questionMarkings,
  syllabi,
  type QuestionRow,
} from '../../../db/schema/index.ts';
import { buildContainsPattern } from '../../../db/search.ts';
import { loadPage, type Page } from '../../../http/pagination.ts';
import {
  loadStoredPaper,
  mergeFormulas,
  paperSummaryColumns,
  type StoredPaper,
} from '../papers.queries.ts';
import type {
  AdminPaper,
  AdminPaperSummary,
  PaperFilter,
} from './editor.schemas.ts';
import { findPaperProblems } from './paperProblems.ts';

const examColumns = { examCode: exams.code, examTitle: exams.title };

export function listAdminPapers(
  database: Database,
  filter: PaperFilter,
): Promise<Page<AdminPaperSummary>> {
  const { examId, classLevel, kind, status, search } = filter;
  return loadPage(filter, (limit, offset) =>
    database
      .select({ ...paperSummaryColumns, ...examColumns })
      .from(papers)
      .innerJoin(exams, eq(exams.id, papers.examId))
      .where(
        and(
          examId ? eq(papers.examId, examId) : undefined,
          classLevel ? eq(papers.classLevel, classLevel) : undefined,
          kind ? eq(papers.kind, kind) : undefined,
          status === 'draft' ? isNull(papers.publishedAt) : undefined,
          status === 'published' ? isNotNull(papers.publishedAt) : undefined,
          search
            ? ilike(papers.title, buildContainsPattern(search))
            : undefined,
        ),
      )
      .orderBy(
        desc(papers.createdAt),
        asc(exams.displayOrder),
        asc(papers.classLevel),
        asc(papers.kind),
        asc(papers.id),
      )
      .limit(limit)
      .offset(offset),
  );
}

/** Finds the questions that a practice paper shares with an exam paper whose results are not published. */
async function findExposedQuestionIds(
  transaction: Database,
  paper: StoredPaper,
): Promise<string[]> {
  const isCounterpart =
    paper.kind === 'exam'
      ? sql`papers.kind <> 'exam' and papers.published_at is not null`
      : sql`papers.kind = 'exam' and exam_sessions.results_published_at is null`;
  const rows = await queryRows<{ id: string }>(
    transaction,
    sql`
      with counterparts as materialized (
        select distinct text, options, image ->> 'id' as image_id
        from questions
        join papers on papers.id = questions.paper_id
        left join exam_sessions on exam_sessions.id = papers.session_id
        where ${isCounterpart}
      )
      select distinct questions.id
      from questions
      join counterparts
        on counterparts.text = questions.text
        and counterparts.options @> questions.options
        and counterparts.image_id is not distinct from questions.image ->> 'id'
      where questions.paper_id = ${paper.id}`,
  );
  return rows.map(({ id }) => id);
}

export async function loadAdminPaper(
  transaction: Database,
  paperId: string,
): Promise<AdminPaper> {
  const paper = await loadStoredPaper(transaction, paperId);
  const { syllabus, ...exam } = getFirstRow(
    await transaction
      .select({ ...examColumns, syllabus: syllabi.sections })
      .from(exams)
      .leftJoin(
        syllabi,
        and(
          eq(syllabi.examId, exams.id),
          eq(syllabi.classLevel, paper.classLevel),
        ),
      )
      .where(eq(exams.id, paper.examId)),
  );
  return {
    ...paper,
    ...exam,
    formulas: mergeFormulas(paper),
    syllabusTopics: [...new Set(syllabus?.flatMap(({ topics }) => topics))],
    problems: findPaperProblems(
      paper,
      await findExposedQuestionIds(transaction, paper),
    ),
  };
}

async function applyKeyCorrections(
  transaction: Database,
  paper: StoredPaper,
): Promise<QuestionRow[]> {
  const { questionId, acceptedIndexes } = questionMarkings;
  const markings = await transaction
    .select({ questionId, acceptedIndexes })
    .from(questionMarkings)
    .where(eq(questionMarkings.paperId, paper.id));
  const keysByQuestionId = new Map(
    markings.map(marking => [marking.questionId, marking.acceptedIndexes]),
  );
  return paper.questions.map(question => {
    const keys = keysByQuestionId.get(question.id) ?? [];
    return keys.includes(question.correctIndex)
      ? question
      : { ...question, correctIndex: keys[0] ?? question.correctIndex };
  });
}

/** Loads a paper with its key corrections applied, so that a copy or an export does not repeat a known mistake. */
export function loadCorrectedPaper(
  database: PooledDatabase,
  paperId: string,
): Promise<StoredPaper> {
  return runReadOnlyTransaction(database, async transaction => {
    const paper = await loadStoredPaper(transaction, paperId);
    return {
      ...paper,
      questions: await applyKeyCorrections(transaction, paper),
    };
  });
}
