import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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

export type PaperRow = typeof papers.$inferSelect;
export type QuestionRow = typeof questions.$inferSelect;
