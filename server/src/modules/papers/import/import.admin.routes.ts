import { z } from 'zod';
import type { UploadedFile } from '../../../http/input.ts';
import { defineRoute } from '../../../http/route.ts';
import { adminPaperSchema, PAPER_ROLES } from '../editor/editor.schemas.ts';
import { MAX_UPLOAD_BYTES } from '../paperLimits.ts';
import { importQuestions, previewImport } from './import.service.ts';
import {
  importOptionsSchema,
  importPreviewSchema,
  importTargetSchema,
} from './importRequest.schemas.ts';
import type { SourceFile } from './readQuestionFile.ts';

/** A multipart body carries an object as JSON text. */
function parseJsonField(value: unknown, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
}

function toSourceFile(file: UploadedFile): SourceFile {
  return { fileName: file.originalname, bytes: file.buffer };
}

const upload = { field: 'file', maxBytes: MAX_UPLOAD_BYTES };
const optionsField = z
  .preprocess(parseJsonField, importOptionsSchema)
  .optional();

export const importAdminRoutes = [
  defineRoute({
    operationId: 'previewQuestionImport',
    method: 'post',
    path: '/admin/question-imports/preview',
    summary:
      "Read a question file and report each row's outcome, without saving",
    access: PAPER_ROLES,
    upload,
    body: z.object({ options: optionsField }),
    response: importPreviewSchema,
    handle: ({ dependencies, file, body }) =>
      previewImport(
        dependencies.database,
        toSourceFile(file),
        body.options ?? {},
      ),
  }),
  defineRoute({
    operationId: 'importQuestions',
    method: 'post',
    path: '/admin/question-imports',
    summary:
      'Save all the questions of a file to a new or existing paper, or none',
    access: PAPER_ROLES,
    upload,
    body: z.object({
      options: optionsField,
      target: z.preprocess(parseJsonField, importTargetSchema),
    }),
    status: 201,
    response: adminPaperSchema,
    handle: ({ file, body, ...context }) =>
      importQuestions(
        context,
        toSourceFile(file),
        body.options ?? {},
        body.target,
      ),
  }),
];
