import type { Test } from 'supertest';
import type { PaperValues } from '../../dev/fixtures.ts';
import type { AttachedImage, QuestionRow } from '../../src/db/schema/index.ts';
import type { AdminPaper } from '../../src/modules/papers/editor/editor.schemas.ts';
import type { FileQuestion } from '../../src/modules/papers/import/fileRows.ts';
import type {
  FileError,
  ReadOptions,
} from '../../src/modules/papers/import/import.schemas.ts';
import {
  listErrors,
  listQuestions,
  readQuestionFile,
  type QuestionFile,
} from '../../src/modules/papers/import/readQuestionFile.ts';
import { renderFormulas } from '../../src/modules/papers/tex/formulas.ts';
import type { ApiClient } from '../support/apiClient.ts';
import type { TestServer } from '../support/testServer.ts';

interface ReadResult extends QuestionFile {
  questions: FileQuestion[];
  keys: number[];
  errors: FileError[];
}

export async function readFile(
  fileName: string,
  content: string[] | Buffer,
  options?: ReadOptions,
): Promise<ReadResult> {
  const bytes = Array.isArray(content)
    ? Buffer.from(content.join('\n'))
    : content;
  const file = await readQuestionFile({ fileName, bytes }, options);
  const questions = listQuestions(file);
  const keys = questions.map(question => question.correctIndex);
  return { ...file, questions, keys, errors: listErrors(file) };
}

export function readCsv(
  lines: string[],
  options?: ReadOptions,
): Promise<ReadResult> {
  return readFile('questions.csv', lines, options);
}

export function createSvg(
  content = '<circle cx="50" cy="30" r="20"/>',
): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 100 60">${content}</svg>`,
  );
}

export function uploadImage(client: ApiClient, bytes: Buffer): Test {
  return client.post('/admin/question-images').attach('file', bytes, 'figure');
}

export async function createAttachedImage(
  author: ApiClient,
): Promise<AttachedImage> {
  const { body } = await uploadImage(author, createSvg());
  return { ...body, description: 'A circle' };
}

/** The formula `x=7` occurs only in the explanation. */
export async function createQuestionWithFormulas(): Promise<
  Partial<QuestionRow>
> {
  return {
    text: 'Solve $2x=14$.',
    explanation: 'So $x=7$.',
    correctIndex: 2,
    formulas: await renderFormulas('$2x=14$ $x=7$'),
  };
}

/** Creates a paper, by default a draft, and reads it as a new author. */
export async function openPaper(
  server: TestServer,
  values: PaperValues = {},
): Promise<{ author: ApiClient; path: string; paper: AdminPaper }> {
  const { id } = await server.fixtures.createPaper({
    publishedAt: null,
    ...values,
  });
  const author = await server.signInStaff('author');
  const path = `/admin/papers/${id}`;
  return { author, path, paper: (await author.get(path)).body };
}
