import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import {
  examInputSchema,
  syllabusSectionsSchema,
  type ExamInput,
} from '../../exams/exams.schemas.ts';
import {
  paperSettingsSchema,
  sectionInputsSchema,
} from '../editor/editor.schemas.ts';
import type { SourceFile } from '../import/readQuestionFile.ts';

export const CONTENT_DIRECTORY = fileURLToPath(
  new URL('../../../../content', import.meta.url),
);

const manifestSchema = paperSettingsSchema
  .pick({ marksCorrect: true, marksWrong: true, durationMinutes: true })
  .extend({
    syllabus: syllabusSectionsSchema,
    sections: sectionInputsSchema,
  });

type Manifest = z.output<typeof manifestSchema>;

/** The content of one exam and class. */
export interface ClassContent {
  /** The directory relative to the content directory, such as `math/class-06`. */
  key: string;
  classLevel: number;
  directory: string;
}

async function readJsonFile(...segments: string[]): Promise<unknown> {
  return JSON.parse(await readFile(path.join(...segments), 'utf8'));
}

export async function readExamDefinitions(
  contentDirectory: string,
): Promise<ExamInput[]> {
  return z
    .array(examInputSchema)
    .parse(await readJsonFile(contentDirectory, 'exams.json'));
}

/** Lists the classes of `exam` that have a manifest. */
export function listClassContent(
  contentDirectory: string,
  exam: ExamInput,
): ClassContent[] {
  return Array.from(
    { length: exam.maxClass - exam.minClass + 1 },
    (_, index) => {
      const classLevel = exam.minClass + index;
      const key = `${exam.code.toLowerCase()}/class-${String(classLevel).padStart(2, '0')}`;
      return { key, classLevel, directory: path.join(contentDirectory, key) };
    },
  ).filter(({ directory }) =>
    existsSync(path.join(directory, 'manifest.json')),
  );
}

export async function readManifest(content: ClassContent): Promise<Manifest> {
  return manifestSchema.parse(
    await readJsonFile(content.directory, 'manifest.json'),
  );
}

export async function readSourceFile(
  directory: string,
  fileName: string,
): Promise<SourceFile> {
  return { fileName, bytes: await readFile(path.join(directory, fileName)) };
}

export async function readFigures(
  content: ClassContent,
): Promise<SourceFile[]> {
  const directory = path.join(content.directory, 'figures');
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return Promise.all(
    fileNames
      .filter(fileName => !fileName.startsWith('.'))
      .map(fileName => readSourceFile(directory, fileName)),
  );
}
