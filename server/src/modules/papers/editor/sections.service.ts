import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { paperSections } from '../../../db/schema/index.ts';
import { ConflictError, ValidationError } from '../../../http/errors.ts';
import type { StoredPaper } from '../papers.queries.ts';
import type { SectionInput } from './editor.schemas.ts';

export const DEFAULT_SECTION_NAME = 'General';

/** Makes the paper's sections equal `sections`. A section that has questions cannot be removed. */
export async function replaceSections(
  transaction: Database,
  paper: Pick<StoredPaper, 'id' | 'sections' | 'questions'>,
  sections: SectionInput[],
): Promise<void> {
  const unlistedIds = new Set(paper.sections.map(({ id }) => id));
  for (const [position, { id, ...values }] of sections.entries()) {
    if (!id) {
      await transaction
        .insert(paperSections)
        .values({ ...values, position, paperId: paper.id });
    } else if (unlistedIds.delete(id)) {
      await transaction
        .update(paperSections)
        .set({ ...values, position })
        .where(eq(paperSections.id, id));
    } else {
      throw new ValidationError([
        {
          field: `sections.${position}.id`,
          message: `${id} is repeated or is not a section of paper ${paper.id}`,
        },
      ]);
    }
  }
  if (paper.questions.some(({ sectionId }) => unlistedIds.has(sectionId))) {
    throw new ConflictError(
      'section_not_empty',
      'sections omits a section that has questions',
    );
  }
  await transaction
    .delete(paperSections)
    .where(inArray(paperSections.id, [...unlistedIds]));
}
