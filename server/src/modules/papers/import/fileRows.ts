import { MAX_QUESTION_COUNT } from '../paperLimits.ts';
import type { Skill } from '../papers.schemas.ts';

export const TOO_MANY_QUESTIONS_MESSAGE = `The file has more than ${MAX_QUESTION_COUNT.toLocaleString('en-IN')} questions. Split it into smaller files.`;

/** An image as a question file names it: a file name, or the id of a stored image. */
export interface ImageReference {
  name: string;
  description: string;
}

/** A question as the import reads it and the export writes it. */
export interface FileQuestion {
  section: string | null;
  topic: string | null;
  skill: Skill | null;
  text: string;
  image: ImageReference | null;
  options: string[];
  optionImages: (ImageReference | null)[];
  correctIndex: number;
  explanation: string;
}

/** `row` is a spreadsheet row number, or a question's first line in a text file. */
export type FileRow =
  | { row: number; question: FileQuestion }
  | { row: number; question: null; text: string; error: string };

export function acceptRow(
  row: number,
  fields: Partial<FileQuestion> &
    Pick<FileQuestion, 'text' | 'options' | 'correctIndex'>,
): FileRow {
  const question = {
    section: null,
    topic: null,
    skill: null,
    image: null,
    optionImages: fields.options.map(() => null),
    explanation: '',
    ...fields,
  };
  return { row, question };
}

export function rejectRow(row: number, text: string, error: string): FileRow {
  return { row, question: null, text: truncateText(text, 200), error };
}

export function truncateText(text: string, maxLength = 60): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '')}…`
    : text;
}

export function listImageReferences(question: FileQuestion): ImageReference[] {
  return [question.image, ...question.optionImages].filter(
    image => image !== null,
  );
}

/** Text pasted from a web page has no-break spaces, at which a phone cannot wrap a line. */
export function normalizeWhitespace(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}
