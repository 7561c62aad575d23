import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { keyConventionSchema } from '../modules/papers/import/import.schemas.ts';
import type { FileError } from '../modules/papers/import/import.schemas.ts';
import {
  listErrors,
  listQuestions,
  readQuestionFile,
} from '../modules/papers/import/readQuestionFile.ts';

const USAGE = `Usage: questions:check FILE [--key ${keyConventionSchema.options.join('|')}] [--sheet NAME]`;

interface CheckReport {
  questions: { text: string; options: string[]; correctIndex: number }[];
  errors: FileError[];
}

async function checkQuestions(): Promise<CheckReport> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { key: { type: 'string' }, sheet: { type: 'string' } },
  });
  const [fileName] = positionals;
  const keyConvention = keyConventionSchema.optional().safeParse(values.key);
  if (!fileName || positionals.length > 1 || !keyConvention.success) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package directory; INIT_CWD is the caller's.
  const bytes = await readFile(
    path.resolve(process.env.INIT_CWD ?? '', fileName),
  );
  const file = await readQuestionFile(
    { fileName, bytes },
    { keyConvention: keyConvention.data, sheet: values.sheet },
  );
  const questions = listQuestions(file).map(
    ({ text, options, correctIndex }) => ({ text, options, correctIndex }),
  );
  return { questions, errors: listErrors(file) };
}

const report = await checkQuestions().catch((error: Error): CheckReport => ({
  questions: [],
  errors: [{ row: null, message: error.message }],
}));
process.stdout.write(`${JSON.stringify(report, null, 2)}\n`);
process.exitCode = report.errors.length > 0 ? 1 : 0;
