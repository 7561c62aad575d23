import { asc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  papers,
  paperSections,
  questions,
  type PaperRow,
  type PaperSectionRow,
  type QuestionRow,
} from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';

export const paperSummaryColumns = {
  ...getTableColumns(papers),
  questionCount:
    sql`(select count(*) from questions where questions.paper_id = papers.id)`.mapWith(
      Number,
    ),
  maxScore: sql`(
    select coalesce(sum(coalesce(paper_sections.marks_correct, papers.marks_correct)), 0)
    from questions
    join paper_sections on paper_sections.id = questions.section_id
    where questions.paper_id = papers.id
  )`.mapWith(Number),
};

/** A paper with its keys and explanations. Sections and questions are in paper order. */
export interface StoredPaper extends PaperRow {
  questionCount: number;
  maxScore: number;
  sections: PaperSectionRow[];
  questions: QuestionRow[];
}

/** Runs several statements: call it under the paper's row lock, or through `runReadOnlyTransaction`. */
export async function loadStoredPaper(
  transaction: Database,
  paperId: string,
): Promise<StoredPaper> {
  const [paper] = await transaction
    .select(paperSummaryColumns)
    .from(papers)
    .where(eq(papers.id, paperId));
  if (!paper) {
    throw new NotFoundError('paper', paperId);
  }
  return {
    ...paper,
    sections: await transaction
      .select()
      .from(paperSections)
      .where(eq(paperSections.paperId, paperId))
      .orderBy(asc(paperSections.position)),
    questions: await transaction
      .select(getTableColumns(questions))
      .from(questions)
      .innerJoin(paperSections, eq(paperSections.id, questions.sectionId))
      .where(eq(questions.paperId, paperId))
      .orderBy(asc(paperSections.position), asc(questions.position)),
  };
}

export function getSectionName(
  paper: StoredPaper,
  question: QuestionRow,
): string {
  return paper.sections.find(({ id }) => id === question.sectionId)?.name ?? '';
}

export function mergeFormulas(paper: StoredPaper): QuestionRow['formulas'] {
  return Object.fromEntries(
    paper.questions.flatMap(({ formulas }) => Object.entries(formulas)),
  );
}
