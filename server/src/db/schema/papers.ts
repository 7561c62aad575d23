import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Formulas } from '../../modules/papers/papers.schemas.ts';
import {
  defineIdColumn,
  defineInstantColumn,
  defineMarksColumn,
} from './columns.ts';
import { exams, examSessions } from './exams.ts';

export const paperKind = pgEnum('paper_kind', ['sample', 'mock', 'exam']);
export const questionSkill = pgEnum('question_skill', [
  'recall',
  'application',
  'reasoning',
]);

/** Personal data: no. */
export const papers = pgTable(
  'papers',
  {
    id: defineIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id),
    sessionId: uuid()
      .unique()
      .references(() => examSessions.id, { onDelete: 'set null' }),
    kind: paperKind().notNull(),
    classLevel: smallint().notNull(),
    title: text().notNull(),
    marksCorrect: defineMarksColumn().notNull(),
    marksWrong: defineMarksColumn().notNull(),
    /** A mock's duration. An exam paper takes its session's. */
    durationMinutes: integer(),
    shuffleQuestions: boolean().notNull().default(false),
    /** Increases with every change, and keys the cached content. */
    version: integer().notNull().default(1),
    /** Increases when the settings or sections change, to detect a concurrent edit. */
    settingsVersion: integer().notNull().default(1),
    /** Null for a draft. */
    publishedAt: defineInstantColumn(),
    /** Set by the first attempt. From then on the questions cannot change. */
    frozenAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    index('papers_class_index').on(table.classLevel, table.examId),
    check(
      'papers_marks_sign',
      sql`${table.marksCorrect} > 0 and ${table.marksWrong} <= 0`,
    ),
  ],
);

/** Personal data: no. */
export const paperSections = pgTable(
  'paper_sections',
  {
    id: defineIdColumn(),
    paperId: uuid()
      .notNull()
      .references(() => papers.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    /** Null inherits the paper's marks. */
    marksCorrect: defineMarksColumn(),
    marksWrong: defineMarksColumn(),
    advice: text().notNull().default(''),
  },
  table => [index('paper_sections_paper_index').on(table.paperId)],
);

const defineBytesColumn = customType<{ data: Buffer }>({
  dataType: () => 'bytea',
});

/** Personal data: no. Immutable, and small enough to be stored and backed up with the papers. */
export const questionImages = pgTable('question_images', {
  /** The SHA-256 digest of the uploaded file. */
  id: text().primaryKey(),
  contentType: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  bytes: defineBytesColumn().notNull(),
});

/** A row of `questionImages` as one question uses it. */
export interface AttachedImage {
  id: string;
  width: number;
  height: number;
  description: string;
}

/** Personal data: no. A paper's questions are ordered by section position, then by their own. */
export const questions = pgTable(
  'questions',
  {
    id: defineIdColumn(),
    paperId: uuid()
      .notNull()
      .references(() => papers.id, { onDelete: 'cascade' }),
    sectionId: uuid()
      .notNull()
      .references(() => paperSections.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    text: text().notNull(),
    options: text().array().notNull(),
    correctIndex: smallint().notNull(),
    explanation: text().notNull().default(''),
    topic: text(),
    skill: questionSkill(),
    image: jsonb().$type<AttachedImage>(),
    optionImages: jsonb()
      .$type<(AttachedImage | null)[]>()
      .notNull()
      .default([]),
    /** Rendered from the text, the options and the explanation. */
    formulas: jsonb().$type<Formulas>().notNull().default({}),
    /** Increases with every edit, to detect a concurrent one. */
    version: integer().notNull().default(1),
  },
  table => [
    index('questions_paper_index').on(table.paperId),
    index('questions_section_index').on(table.sectionId),
    check(
      'questions_option_count',
      sql`cardinality(${table.options}) between 2 and 5`,
    ),
    check(
      'questions_correct_index_range',
      sql`${table.correctIndex} between 0 and cardinality(${table.options}) - 1`,
    ),
  ],
);

/** Personal data: no. The starter content imported so far. A row outlives what it created, so a deletion is permanent. */
export const contentImports = pgTable('content_imports', {
  key: text().primaryKey(),
  importedAt: defineInstantColumn().notNull(),
});

export type PaperSectionRow = typeof paperSections.$inferSelect;
export type PaperRow = typeof papers.$inferSelect;
export type QuestionRow = typeof questions.$inferSelect;
