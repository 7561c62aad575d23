import { and, eq, notInArray } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../../db/database.ts';
import { papers, paperSections, questions } from '../../../db/schema/index.ts';
import { ConflictError } from '../../../http/errors.ts';
import { assertNotFrozen } from '../editor/changePaper.ts';
import {
  assertQuestionCapacity,
  getNextPosition,
  type QuestionValues,
} from '../editor/questions.service.ts';
import { DEFAULT_SECTION_NAME } from '../editor/sections.service.ts';
import { MAX_SECTION_COUNT } from '../paperLimits.ts';
import type { StoredPaper } from '../papers.queries.ts';

export interface ImportedQuestion {
  sectionName: string | null;
  values: QuestionValues;
}

/**
 * Appends each question to the section that it names, ignoring case, and creates the missing sections.
 * Questions that name none go to the paper's last section.
 */
export async function appendQuestions(
  transaction: Database,
  paper: StoredPaper,
  importedQuestions: ImportedQuestion[],
): Promise<void> {
  assertNotFrozen(paper);
  assertQuestionCapacity(paper, importedQuestions.length);
  const sections = [...paper.sections];

  async function resolveSectionId(name: string): Promise<string> {
    const existingSection = sections.find(
      section => section.name.toLowerCase() === name.toLowerCase(),
    );
    if (existingSection) {
      return existingSection.id;
    }
    if (sections.length >= MAX_SECTION_COUNT) {
      throw new ConflictError(
        'too_many_sections',
        `section "${name}" exceeds the limit of ${MAX_SECTION_COUNT} sections`,
      );
    }
    const position = (sections.at(-1)?.position ?? -1) + 1;
    const section = getFirstRow(
      await transaction
        .insert(paperSections)
        .values({ paperId: paper.id, name, position })
        .returning(),
    );
    sections.push(section);
    return section.id;
  }

  const defaultName = paper.sections.at(-1)?.name ?? DEFAULT_SECTION_NAME;
  const nextPositions = new Map<string, number>();
  const rows: (typeof questions.$inferInsert)[] = [];
  for (const { sectionName, values } of importedQuestions) {
    const sectionId = await resolveSectionId(sectionName ?? defaultName);
    const position =
      nextPositions.get(sectionId) ?? getNextPosition(paper, sectionId);
    nextPositions.set(sectionId, position + 1);
    rows.push({ ...values, paperId: paper.id, sectionId, position });
  }
  await transaction.insert(questions).values(rows);

  // A section that a new paper starts with, and that the file does not use, would prevent publishing.
  if (paper.questionCount === 0 && paper.settingsVersion === 1) {
    await transaction
      .delete(paperSections)
      .where(
        and(
          eq(paperSections.paperId, paper.id),
          notInArray(paperSections.id, [...nextPositions.keys()]),
        ),
      );
  }
  if (sections.length > paper.sections.length) {
    await transaction
      .update(papers)
      .set({ settingsVersion: paper.settingsVersion + 1 })
      .where(eq(papers.id, paper.id));
  }
}
