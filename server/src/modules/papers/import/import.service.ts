import path from 'node:path';
import { runTransaction, type Database } from '../../../db/database.ts';
import { ValidationError } from '../../../http/errors.ts';
import { recordAudit } from '../../audit/recordAudit.ts';
import { changePaper, type EditorContext } from '../editor/changePaper.ts';
import { loadAdminPaper } from '../editor/editor.queries.ts';
import type { AdminPaper, QuestionInput } from '../editor/editor.schemas.ts';
import { insertPaper } from '../editor/editor.service.ts';
import { buildQuestionValues } from '../editor/questions.service.ts';
import { findImages, type ImageSummary } from '../images/images.service.ts';
import { loadStoredPaper } from '../papers.queries.ts';
import type { Formulas } from '../papers.schemas.ts';
import { renderQuestionFormulas } from '../questionRules.ts';
import { appendQuestions, type ImportedQuestion } from './appendQuestions.ts';
import {
  listImageReferences,
  rejectRow,
  type FileRow,
  type ImageReference,
} from './fileRows.ts';
import type {
  ImportOptions,
  ImportPreview,
  ImportTarget,
} from './importRequest.schemas.ts';
import {
  listErrors,
  listQuestions,
  readQuestionFile,
  type QuestionFile,
  type SourceFile,
} from './readQuestionFile.ts';

const MAX_REPORTED_ERROR_COUNT = 20;

interface ResolvedFile extends QuestionFile {
  imagesById: Map<string, ImageSummary>;
  missingImageNames: string[];
}

/** A file names an image by the name of an upload, with or without a directory, or by its id, as an export does. */
function getImageId({ name }: ImageReference, options: ImportOptions): string {
  const fileName = path.win32.basename(name).toLowerCase();
  return (
    options.images?.findLast(image => image.fileName.toLowerCase() === fileName)
      ?.id ?? name
  );
}

/** Reads the file, and rejects each row that names an image that is not stored. */
async function readWithImages(
  database: Database,
  source: SourceFile,
  options: ImportOptions,
): Promise<ResolvedFile> {
  const file = await readQuestionFile(source, options);
  const references = listQuestions(file).flatMap(listImageReferences);
  const imagesById = await findImages(
    database,
    references.map(reference => getImageId(reference, options)),
  );
  const missingNames = new Set(
    references
      .filter(reference => !imagesById.has(getImageId(reference, options)))
      .map(({ name }) => name),
  );
  const rows = file.rows.map(fileRow => {
    const { row, question } = fileRow;
    const missingImage =
      question &&
      listImageReferences(question).find(({ name }) => missingNames.has(name));
    return missingImage
      ? rejectRow(
          row,
          question.text,
          `The image "${missingImage.name}" has not been uploaded.`,
        )
      : fileRow;
  });
  return { ...file, rows, imagesById, missingImageNames: [...missingNames] };
}

function toPreviewRow(fileRow: FileRow): ImportPreview['rows'][number] {
  if (!fileRow.question) {
    return fileRow;
  }
  const { row, question } = fileRow;
  const imageCount = listImageReferences(question).length;
  return {
    row,
    text: question.text,
    error: null,
    question: { ...question, imageCount },
  };
}

export async function previewImport(
  database: Database,
  source: SourceFile,
  options: ImportOptions,
): Promise<ImportPreview> {
  const file = await readWithImages(database, source, options);
  const formulas: Formulas = {};
  for (const question of listQuestions(file)) {
    const rendered = await renderQuestionFormulas({
      ...question,
      explanation: '',
    });
    Object.assign(formulas, rendered.formulas);
  }
  return { ...file, formulas, rows: file.rows.map(toPreviewRow) };
}

/** Reads a file into rows that are ready to insert. Throws a ValidationError that lists the invalid rows. */
export async function prepareImport(
  database: Database,
  source: SourceFile,
  options: ImportOptions,
): Promise<ImportedQuestion[]> {
  const file = await readWithImages(database, source, options);
  const fileQuestions = listQuestions(file);
  const errors = listErrors(file);
  if (
    fileQuestions.length === 0 ||
    (errors.length > 0 && !options.skipInvalidRows)
  ) {
    throw new ValidationError(
      errors.slice(0, MAX_REPORTED_ERROR_COUNT).map(({ row, message }) => ({
        field: 'file',
        message: row === null ? message : `Row ${row}: ${message}`,
      })),
      'invalid_question_file',
    );
  }

  const toImageInput = (
    reference: ImageReference | null,
  ): QuestionInput['image'] =>
    reference && {
      id: getImageId(reference, options),
      description: reference.description,
    };
  const importedQuestions: ImportedQuestion[] = [];
  for (const { section, ...question } of fileQuestions) {
    const input = {
      ...question,
      image: toImageInput(question.image),
      optionImages: question.optionImages.map(toImageInput),
    };
    importedQuestions.push({
      sectionName: section,
      values: await buildQuestionValues(input, file.imagesById),
    });
  }
  return importedQuestions;
}

/** Saves every question of the file, or none. */
export async function importQuestions(
  context: EditorContext,
  source: SourceFile,
  options: ImportOptions,
  target: ImportTarget,
): Promise<AdminPaper> {
  const { database } = context.dependencies;
  const importedQuestions = await prepareImport(database, source, options);
  const auditedChange = {
    action: 'paper.questionsImported',
    details: { questionCount: importedQuestions.length },
  } as const;
  if ('paperId' in target) {
    return changePaper(
      context,
      target.paperId,
      auditedChange,
      (transaction, paper) =>
        appendQuestions(transaction, paper, importedQuestions),
    );
  }
  return runTransaction(database, async transaction => {
    const paperId = await insertPaper(transaction, context, target.newPaper);
    await appendQuestions(
      transaction,
      await loadStoredPaper(transaction, paperId),
      importedQuestions,
    );
    await recordAudit(transaction, context, {
      action: auditedChange.action,
      targetId: paperId,
      details: { title: target.newPaper.title, ...auditedChange.details },
    });
    return loadAdminPaper(transaction, paperId);
  });
}
