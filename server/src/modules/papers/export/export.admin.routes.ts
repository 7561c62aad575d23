import type { Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { PAPER_ROLES } from '../editor/editor.schemas.ts';
import type { FileQuestion } from '../import/fileRows.ts';
import { fileFormatSchema, type FileFormat } from '../import/import.schemas.ts';
import { exportPaper } from './export.service.ts';
import { TEMPLATE_QUESTIONS } from './templateQuestions.ts';
import { FILE_TYPES, writeQuestionFile } from './writeQuestionFile.ts';

const formatQuerySchema = z.object({
  format: fileFormatSchema.default('xlsx'),
});

async function sendQuestionFile(
  response: Response,
  title: string,
  questions: FileQuestion[],
  format: FileFormat,
): Promise<void> {
  const bytes = await writeQuestionFile(questions, format);
  const { extension, contentType } = FILE_TYPES[format];
  const baseName = title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'paper';
  response.attachment(`${baseName}.${extension}`).type(contentType).send(bytes);
}

export const exportAdminRoutes = [
  defineRoute({
    operationId: 'getQuestionTemplate',
    method: 'get',
    path: '/admin/question-imports/template',
    summary: 'Download a question file with two examples',
    access: PAPER_ROLES,
    query: formatQuerySchema,
    produces: 'application/octet-stream',
    handle: ({ query, response }) =>
      sendQuestionFile(
        response,
        'Padak question template',
        TEMPLATE_QUESTIONS,
        query.format,
      ),
  }),
  defineRoute({
    operationId: 'exportPaper',
    method: 'get',
    path: '/admin/papers/:id/export',
    summary:
      "Download a paper's questions and keys in a format that the import reads",
    access: PAPER_ROLES,
    priority: 'low',
    params: idParamsSchema,
    query: formatQuerySchema,
    produces: 'application/octet-stream',
    async handle({ params, query, response, ...context }) {
      const { title, questions } = await exportPaper(
        context,
        params.id,
        query.format,
      );
      await sendQuestionFile(response, title, questions, query.format);
    },
  }),
];
