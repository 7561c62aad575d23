import { randomUUID } from 'node:crypto';
import type { Response, Test } from 'supertest';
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
import type { ApiClient } from '../support/apiClient.ts';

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

export async function startAttempt(
  client: ApiClient,
  target: { paperId: string } | { enrolmentId: string },
): Promise<Response> {
  return client.post('/attempts', {
    id: randomUUID(),
    deviceId: randomUUID(),
    ...target,
  });
}
