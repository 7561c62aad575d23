import type { AttachedImage } from '../../../db/schema/index.ts';
import { ConflictError } from '../../../http/errors.ts';
import { recordAudit } from '../../audit/recordAudit.ts';
import type { EditorContext } from '../editor/changePaper.ts';
import { loadCorrectedPaper } from '../editor/editor.queries.ts';
import {
  listImageReferences,
  type FileQuestion,
  type ImageReference,
} from '../import/fileRows.ts';
import type { FileFormat } from '../import/import.schemas.ts';
import { getSectionName } from '../papers.queries.ts';

function toImageReference(
  image: AttachedImage | null = null,
): ImageReference | null {
  return image && { name: image.id, description: image.description };
}

/** Returns a paper's questions for export. The export holds the keys, so it is audited. */
export async function exportPaper(
  context: EditorContext,
  paperId: string,
  format: FileFormat,
): Promise<{ title: string; questions: FileQuestion[] }> {
  const { database } = context.dependencies;
  const paper = await loadCorrectedPaper(database, paperId);
  const questions = paper.questions.map(question => ({
    ...question,
    section: getSectionName(paper, question),
    image: toImageReference(question.image),
    optionImages: question.options.map((_, index) =>
      toImageReference(question.optionImages[index]),
    ),
  }));
  const isTextFormat = format === 'aiken' || format === 'gift';
  if (isTextFormat && questions.flatMap(listImageReferences).length > 0) {
    throw new ConflictError(
      'format_has_no_images',
      `format ${format} cannot hold the images of paper ${paperId}`,
    );
  }
  await recordAudit(database, context, {
    action: 'paper.exported',
    targetId: paperId,
    details: { title: paper.title, format },
  });
  return { title: paper.title, questions };
}
