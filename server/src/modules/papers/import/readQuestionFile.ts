import { isUtf8 } from 'node:buffer';
import path from 'node:path';
import { MAX_QUESTION_COUNT, MAX_UPLOAD_BYTES } from '../paperLimits.ts';
import { UnreadableFileError } from '../UnreadableFileError.ts';
import {
  normalizeWhitespace,
  TOO_MANY_QUESTIONS_MESSAGE,
  type FileQuestion,
  type FileRow,
} from './fileRows.ts';
import type {
  FileError,
  FileFormat,
  KeyAmbiguity,
  KeyConvention,
  ReadOptions,
  TableLayout,
} from './import.schemas.ts';
import { AIKEN_ANSWER_LINE, readAiken } from './readAiken.ts';
import { readGift } from './readGift.ts';
import { hasCsvHeader, readCsv } from './table/readCsv.ts';
import { readTable } from './table/readTable.ts';
import { readXlsx } from './table/readXlsx.ts';
import { validateRow } from './validateRow.ts';

const SUPPORTED_EXTENSIONS = new Set([
  '.xlsx',
  '.csv',
  '.tsv',
  '.txt',
  '.aiken',
  '.gift',
  '',
]);
const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
const GIFT_ANSWER_BLOCK = /\{\s*([=~#}]|\/\/|(t|f|true|false)\s*[#}])/i;

export interface SourceFile {
  fileName: string;
  bytes: Buffer;
}

export interface QuestionFile {
  format: FileFormat | null;
  table: TableLayout | null;
  keyConvention: KeyConvention | null;
  keyAmbiguity: KeyAmbiguity | null;
  rows: FileRow[];
  /** Set when no row can be read until the author changes the file or an option. */
  fileError: FileError | null;
}

function decodeText(bytes: Buffer): string {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new UnreadableFileError(
      'The file is not UTF-8 text. In Excel, save it as .xlsx or "CSV UTF-8". In a text editor, choose the UTF-8 encoding.',
    );
  }
  return normalizeWhitespace(new TextDecoder().decode(bytes));
}

function detectTextFormat(extension: string, text: string): FileFormat {
  if (extension === '.gift') {
    return 'gift';
  }
  if (extension === '.csv' || extension === '.tsv' || hasCsvHeader(text)) {
    return 'csv';
  }
  if (extension === '.aiken' || AIKEN_ANSWER_LINE.test(text)) {
    return 'aiken';
  }
  if (GIFT_ANSWER_BLOCK.test(text)) {
    return 'gift';
  }
  throw new UnreadableFileError(
    'The text has no header row (CSV), no "ANSWER:" line (Aiken) and no answers in braces (GIFT).',
  );
}

async function parseFile(
  { fileName, bytes }: SourceFile,
  options: ReadOptions,
): Promise<Partial<QuestionFile>> {
  const extension = path.extname(fileName).toLowerCase();
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new UnreadableFileError('The file is larger than 5 MB.');
  }
  if (!SUPPORTED_EXTENSIONS.has(extension)) {
    throw new UnreadableFileError(
      `${extension} files are not supported. Save the questions as XLSX, CSV, Aiken or GIFT.`,
    );
  }
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return { format: 'xlsx', ...readTable(await readXlsx(bytes), options) };
  }
  if (extension === '.xlsx') {
    throw new UnreadableFileError(
      'The file is not an .xlsx workbook, or it has a password. Save it again as .xlsx, without a password.',
    );
  }

  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new UnreadableFileError('The file is empty.');
  }
  const format = detectTextFormat(extension, text);
  if (format === 'csv') {
    return { format, ...readTable([readCsv(text)], options) };
  }
  return {
    format,
    rows: format === 'aiken' ? readAiken(text) : readGift(text),
  };
}

async function validateRows(rows: FileRow[]): Promise<FileRow[]> {
  if (rows.length > MAX_QUESTION_COUNT) {
    throw new UnreadableFileError(TOO_MANY_QUESTIONS_MESSAGE);
  }
  const validatedRows: FileRow[] = [];
  for (const row of rows) {
    validatedRows.push(await validateRow(row));
  }
  return validatedRows;
}

/** Reads an XLSX, CSV, Aiken or GIFT file. Problems with the file are returned, not thrown. */
export async function readQuestionFile(
  file: SourceFile,
  options: ReadOptions = {},
): Promise<QuestionFile> {
  const emptyFile: QuestionFile = {
    format: null,
    table: null,
    keyConvention: null,
    keyAmbiguity: null,
    rows: [],
    fileError: null,
  };
  try {
    const parsedFile = { ...emptyFile, ...(await parseFile(file, options)) };
    if (parsedFile.rows.length === 0) {
      parsedFile.fileError ??= {
        row: null,
        message: 'The file has no questions.',
      };
    }
    return { ...parsedFile, rows: await validateRows(parsedFile.rows) };
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      const { row, message } = error;
      return { ...emptyFile, fileError: { row, message } };
    }
    throw error;
  }
}

export function listQuestions(file: QuestionFile): FileQuestion[] {
  return file.rows.flatMap(row => row.question ?? []);
}

export function listErrors(file: QuestionFile): FileError[] {
  if (file.fileError) {
    return [file.fileError];
  }
  return file.rows.flatMap(row =>
    row.question ? [] : { row: row.row, message: row.error },
  );
}
